import { stopCircleOutline, volumeHighOutline } from 'ionicons/icons';
import { useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { hasVoice, speak, stopSpeaking } from '../../utils/device/speaker';
import { languageOf } from '../../utils/text/languages';
import { toast } from '../shell/dialogs';
import { useLoaded } from '../state/useLoaded';
import { useWording } from '../state/useWording';

/** `text` gives bundled text only. Hidden where the device has no voice for the language. */
export function ReadAloud({ text }: { text: () => string }) {
  const { t, language } = useWording();
  const { locale } = languageOf(language);
  const available = useLoaded(`voice ${locale}`, () => hasVoice(locale));
  const [speaking, setSpeaking] = useState(false);
  useEffect(() => stopSpeaking, [locale]);
  if (!available) return null;

  const start = () => {
    setSpeaking(true);
    void speak(text(), locale)
      .catch(() => toast(t('speech.failed')))
      .finally(() => setSpeaking(false));
  };
  return (
    <Button
      look="quiet"
      icon={speaking ? stopCircleOutline : volumeHighOutline}
      onClick={speaking ? stopSpeaking : start}
    >
      {t(speaking ? 'speech.stop' : 'speech.read')}
    </Button>
  );
}
