import { userData } from '../../storage/appData';
import { currentWording } from '../../storage/texts';
import type { ToastAction } from '../../ui/overlays';
import { openUrl } from '../../utils/device/browser';
import { copyText } from '../../utils/device/clipboard';
import { isOnline } from '../../utils/device/network';
import { GERMAN } from '../../utils/text/translator';
import { translatorUrl } from '../../utils/text/webTranslator';
import { confirm, copy, saved, toast } from '../shell/dialogs';

const open = (url: string) => openUrl(url).catch(() => toast(currentWording.getState().t('links.failed')));

/** Behind a VPN a phone may report no connection though it has one, so the message lets the user go on. */
async function ifOnline(proceed: () => Promise<void>, ...otherActions: ToastAction[]): Promise<void> {
  const { t } = currentWording.getState();
  if (await isOnline()) return proceed();
  toast(t('links.offline'), ...otherActions, { text: t('links.tryAnyway'), handler: () => void proceed() });
}

export function openLink(url: string): Promise<void> {
  const { t } = currentWording.getState();
  const question = {
    title: t('links.leaving'),
    message: t('links.opens', { site: new URL(url).host }),
    ok: t('common.continue'),
  };
  const askAndOpen = async () => {
    if (await confirm(question)) await open(url);
  };
  return ifOnline(askAndOpen, { text: t('links.copyAddress'), handler: () => copy(url) });
}

const handOver = (text: string, from: string, to: string, agree: () => Promise<boolean>): Promise<void> =>
  ifOnline(async () => {
    if (!(await agree())) return;
    await copyText(text).then(
      () => open(translatorUrl(text, from, to)),
      () => toast(currentWording.getState().t('common.copyFailed')),
    );
  });

const notice = (message: string) => {
  const { t } = currentWording.getState();
  return confirm({ title: t('translate.noticeTitle'), message, ok: t('common.continue') });
};

/** For the app's own German texts only: never an answer, a name or a title. */
export function translateBundled(text: string): Promise<void> {
  const { translateTarget, translateNoticeAccepted } = userData.state.getState().settings;
  return handOver(text, GERMAN, translateTarget, async () => {
    if (translateNoticeAccepted) return true;
    const agreed = await notice(currentWording.getState().t('translate.notice'));
    if (agreed) void saved(userData.updateSettings({ translateNoticeAccepted: true }));
    return agreed;
  });
}

/** Shows what would be sent, every time. */
export const translateOwnText = (text: string): Promise<void> =>
  handOver(text, 'auto', GERMAN, () => notice(`${currentWording.getState().t('translate.ownNotice')}\n\n${text}`));
