import { createRoot } from 'react-dom/client';
import { toast } from '../components/shell/dialogs';
import { userData } from '../storage/appData';
import { openStore } from '../storage/openStore';
import { currentWording, loadPacks, switchLanguage } from '../storage/texts';
import { startAppearance } from '../utils/device/appearance';
import { watchEviction } from '../utils/device/eviction';
import { onResume } from '../utils/device/lifecycle';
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

  const failure = await openStore();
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

  // What must still work if the connection drops before the web app is kept for offline use.
  setTimeout(() => void loadPacks(['info', 'glossary']).catch(() => undefined), 50);
  startWebApp(() => currentWording.getState().language);
  watchEviction();
  // Drafts that could not be read keep their reminders.
  if (isPhone && !failure)
    void import('../components/dates/reminders').then(({ keepRemindersInStep }) => keepRemindersInStep());
  const { awaitedPhoto } = userData.state.getState().settings;
  if (awaitedPhoto)
    void import('../components/proofs/restorePhoto').then((photos) => photos.restorePhoto(awaitedPhoto));
  if (isPhone) {
    const check = () =>
      void import('../components/shell/checkPhoneStorage').then(({ checkPhoneStorage }) => checkPhoneStorage());
    check();
    onResume(check);
  }
}
