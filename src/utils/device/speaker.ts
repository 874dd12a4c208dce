import { isPhone } from './platform';

type Voice = Pick<SpeechSynthesisVoice, 'lang' | 'localService' | 'default'>;

const loadPlugin = () => import('@capacitor-community/text-to-speech');
const VOICE_LIST_TRIES = 10;
const VOICE_LIST_PAUSE_MS = 500;

/** Ends the wait for the text being read. */
let endReading: (() => void) | undefined;

/** Until its speech engine has started, a browser lists no voice and Android rejects, just as without an engine. */
async function listVoices(): Promise<Voice[]> {
  const { TextToSpeech } = await loadPlugin();
  for (let tries = 1; ; tries++) {
    const { voices } = await TextToSpeech.getSupportedVoices().catch(() => ({ voices: [] }));
    if (voices.length > 0 || tries === VOICE_LIST_TRIES) return voices;
    await new Promise((resolve) => setTimeout(resolve, VOICE_LIST_PAUSE_MS));
  }
}

const baseLanguage = (tag: string) => tag.split(/[-_]/)[0];

/**
 * A language counts only with a voice on the device. A phone is told just the language, and reads with the voice that
 * its user has set. A browser is told the voice, since it might otherwise take one on a server.
 */
async function findVoice(lang: string): Promise<{ voice?: number; lang: string } | undefined> {
  const voices = await listVoices();
  const local = voices.filter((voice) => voice.localService && baseLanguage(voice.lang) === baseLanguage(lang));
  const found = local.find((voice) => voice.default) ?? local.find((voice) => voice.lang === lang) ?? local[0];
  return found && { voice: isPhone ? undefined : voices.indexOf(found), lang: found.lang };
}

export const hasVoice = (lang: string): Promise<boolean> => findVoice(lang).then(Boolean, () => false);

/** Resolves when the text has been read, stopped or replaced by another. */
export function speak(text: string, lang: string): Promise<void> {
  endReading?.();
  return new Promise((resolve, reject) => {
    // Once stopped, the plugin's own call never settles on Android and rejects on the web.
    const end = () => resolve();
    endReading = end;
    findVoice(lang)
      .then(async (voice) => {
        if (!voice) throw new Error(`No voice for ${lang} on this device`);
        const { TextToSpeech } = await loadPlugin();
        if (endReading === end) await TextToSpeech.speak({ text, ...voice });
      })
      .then(resolve, reject);
  });
}

export function stopSpeaking(): void {
  if (!endReading) return;
  endReading();
  endReading = undefined;
  // It rejects only where there is no speech engine, and so nothing to stop.
  loadPlugin()
    .then(({ TextToSpeech }) => TextToSpeech.stop())
    .catch(() => undefined);
}
