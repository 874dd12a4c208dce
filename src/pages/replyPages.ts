export { ChangedPage } from './ChangedPage';
export { NewLetterPage } from './NewLetterPage';
export { NoMoneyPage } from './NoMoneyPage';
export { WritePage } from './WritePage';
