import { isPhone } from './platform';

type Voice = Pick<SpeechSynthesisVoice, 'lang' | 'localService'>;

const loadPlugin = () => import('@capacitor-community/text-to-speech');
const voiceListDelayMs = 1000;

/** Ends the wait for the text being read. */
let endReading: (() => void) | undefined;

/** Browsers fill their list of voices some time after it is first asked for. */
function browserVoicesListed(): Promise<unknown> {
  return new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, speechSynthesis.getVoices().length > 0 ? 0 : voiceListDelayMs);
  });
}

async function listVoices(): Promise<Voice[]> {
  if (!isPhone) {
    if (!('speechSynthesis' in window)) return [];
    await browserVoicesListed();
  }
  const { TextToSpeech } = await loadPlugin();
  return (await TextToSpeech.getSupportedVoices()).voices;
}

const baseLanguage = (tag: string) => tag.split(/[-_]/)[0];

/** Only voices on the device count, because any other sends the text to a server. */
async function findVoice(lang: string): Promise<{ voice: number; lang: string } | undefined> {
  const voices = await listVoices();
  const index = voices.findIndex((voice) => voice.localService && baseLanguage(voice.lang) === baseLanguage(lang));
  const found = voices[index];
  return found && { voice: index, lang: found.lang };
}

export function hasVoice(lang: string): Promise<boolean> {
  // Android rejects when it has no speech engine.
  return findVoice(lang).then(Boolean, () => false);
}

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
