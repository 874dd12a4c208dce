import { micOutline, stopCircleOutline } from 'ionicons/icons';
import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { openAppSettings } from '../../utils/device/appSettings';
import { isPhone } from '../../utils/device/platform';
import { confirm, saved, toast } from '../shell/dialogs';
import { useSettings } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { useDictation } from './useDictation';

interface Props {
  /** What the field holds. */
  text: string;
  /** Gets that text with the dictated words added. */
  onText: (text: string) => void;
}

function Microphone({ text, onText }: Props) {
  const { t } = useWording();
  const { dictationLanguage, voiceNoticeAccepted } = useSettings();
  const { listening, problem, start, stop } = useDictation(text, onText);

  async function agreesToThirdParty(): Promise<boolean> {
    if (voiceNoticeAccepted) return true;
    const agreed = await confirm({
      title: t('dictation.notice.title'),
      message: t('dictation.notice.message'),
      ok: t('dictation.notice.continue'),
    });
    if (agreed) void saved(userData.updateSettings({ voiceNoticeAccepted: true }));
    return agreed;
  }

  const openSettings = () => void openAppSettings().catch(() => toast(t('dictation.settingsFailed')));

  return (
    <>
      <Button
        look={listening ? 'danger' : 'quiet'}
        icon={listening ? stopCircleOutline : micOutline}
        onClick={listening ? stop : () => void start(dictationLanguage, agreesToThirdParty)}
      >
        {t(listening ? 'dictation.stop' : 'dictation.start')}
      </Button>
      <div role="status">
        {listening && <Notice tone="warning">{t('dictation.listening')}</Notice>}
        {problem && (
          <Notice tone="warning">
            <p>{t(`dictation.${problem}`)}</p>
            {problem === 'denied' && <Button onClick={openSettings}>{t('dictation.openSettings')}</Button>}
          </Notice>
        )}
      </div>
    </>
  );
}

/** The plugin has no web half, so a browser shows nothing. */
export function Dictation(props: Props) {
  const { voiceEnabled } = useSettings();
  return isPhone && voiceEnabled ? <Microphone {...props} /> : null;
}
