import { startApp } from './pages/startApp';

void startApp(document.querySelector('#root') ?? document.body);
