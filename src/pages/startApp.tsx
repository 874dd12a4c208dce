import { createRoot } from 'react-dom/client';
import { toast } from '../components/shell/dialogs';
import { userData } from '../storage/appData';
import { StoreRefusal } from '../storage/errors';
import { keepRemindersInStep } from '../storage/reminders';
import { currentWording, loadPacks, switchLanguage } from '../storage/texts';
import { startAppearance } from '../utils/device/appearance';
import { isPhone } from '../utils/device/platform';
import { startWebApp } from '../utils/device/webApp';
import { languageOf, preferredLanguage } from '../utils/text/languages';
import { App } from './App';
import { NoTextsPage } from './NoTextsPage';

function followLanguage(): Promise<void> {
  const { language } = userData.state.getState().settings;
  return switchLanguage((language ? languageOf(language) : preferredLanguage(navigator.languages)).code);
}

export async function startApp(container: HTMLElement): Promise<void> {
  startAppearance();

  const failure = await userData.load().then(
    () => undefined,
    (error: unknown) => (error instanceof StoreRefusal ? ('newer' as const) : ('read' as const)),
  );
  const hasTexts = await followLanguage().then(
    () => true,
    () => false,
  );
  createRoot(container).render(hasTexts ? <App failure={failure} /> : <NoTextsPage />);
  if (!hasTexts) return;

  userData.state.subscribe((now, before) => {
    if (now.settings.language === before.settings.language) return;
    followLanguage().catch(() => toast(currentWording.getState().t('links.offline')));
  });
  // Another window of the web app has written, perhaps while this page waited in the browser's history.
  const loadAgain = () => void userData.load().catch(() => undefined);
  window.addEventListener('storage', loadAgain);
  window.addEventListener('pageshow', ({ persisted }) => persisted && loadAgain());

  // What must still work if the connection drops before the web app is kept for offline use.
  setTimeout(() => void loadPacks(['info', 'glossary']).catch(() => undefined), 50);
  startWebApp();
  // Drafts that could not be read keep their reminders.
  if (isPhone && !failure) keepRemindersInStep();
  // Files that were shared just before the app was ended.
  if (isPhone) import('../utils/device/shareFiles').then((files) => files.removeExportedFiles()).catch(() => undefined);
}
