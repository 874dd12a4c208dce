import { userData } from '../../storage/appData';
import { currentWording, switchLanguage } from '../../storage/texts';
import { canReload } from '../../utils/device/webApp';
import { GERMAN } from '../../utils/text/translator';
import { TRANSLATION_TARGETS } from '../../utils/text/webTranslator';
import { saved, toast } from '../shell/dialogs';

/** A language is kept only once its texts are there, or the next start would have nothing to show. */
export async function chooseLanguage(language: string, isRetry = false): Promise<void> {
  // German is what "Translate" sends, so it is never the target.
  const isTarget = language !== GERMAN && language in TRANSLATION_TARGETS;
  const keep = () => saved(userData.updateSettings({ language, ...(isTarget && { translateTarget: language }) }));
  try {
    await switchLanguage(language);
    await keep();
  } catch {
    if (isRetry && (await canReload()) && (await keep())) {
      location.reload();
      return;
    }
    const { t } = currentWording.getState();
    toast(t('links.offline'), { text: t('common.retry'), handler: () => void chooseLanguage(language, true) });
  }
}
