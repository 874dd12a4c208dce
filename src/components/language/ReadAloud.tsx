import { stopCircleOutline, volumeHighOutline } from 'ionicons/icons';
import { useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { hasVoice, speak, stopSpeaking } from '../../utils/device/speaker';
import { languageOf } from '../../utils/text/languages';
import { toast } from '../shell/dialogs';
import { useWording } from '../state/useWording';

/** Only a Yes is kept, since a voice may turn up later. */
const voiced = new Set<string>();

function useHasVoice(locale: string): boolean {
  const [found, setFound] = useState<string>();
  useEffect(() => {
    if (voiced.has(locale)) return;
    void hasVoice(locale).then((has) => {
      if (!has) return;
      voiced.add(locale);
      setFound(locale);
    });
  }, [locale]);
  return found === locale || voiced.has(locale);
}

/** `text` gives bundled text only, and a new `subject` ends it. Hidden where the device has no voice for the language. */
export function ReadAloud({ subject, text }: { subject?: string; text: () => string }) {
  const { t, language } = useWording();
  const { locale } = languageOf(language);
  const available = useHasVoice(locale);
  const [speaking, setSpeaking] = useState(false);
  useEffect(() => stopSpeaking, [locale, subject]);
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
