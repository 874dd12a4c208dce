import { SpeechRecognition } from '@capacitor-community/speech-recognition';
import { onBackground } from './lifecycle';
import { isOnline } from './network';
import { platform } from './platform';
import { SystemScreens } from './systemScreens';

export type DictationProblem = 'denied' | 'offline' | 'unavailable' | 'noLanguage' | 'nothingHeard';

/** Neither is set when the user cancelled. */
export interface DictationResult {
  text?: string;
  problem?: DictationProblem;
}

export interface DictationOptions {
  /** A locale such as `de-DE`. */
  language: string;
  /** Closes the microphone. Android's popup has its own controls. */
  stop: AbortSignal;
  /** Not with Android's popup: the microphone is open, and this has been heard so far. */
  onListening: (heard: string) => void;
}

/** iOS has no silence detection. */
const silenceLimitMs = 8000;
/** After the microphone closes, iOS may still correct or add the last words. */
const lastWordsMs = 1000;

// The plugin's errors have messages but no codes.
const androidCancelled = '0';
const androidNoMatch = ['1', 'No match', 'No speech input'];
const permissionErrors = ['Missing permission', 'Insufficient permissions', 'User denied access to microphone'];

/** Some phones have a speech service but no popup, and the plugin ends the app if it is asked for one there. */
async function listenOnAndroid({ language, stop, onListening }: DictationOptions): Promise<string> {
  const { value: popup } = await SystemScreens.hasDictationPopup();
  if (stop.aborted) return '';
  const heard = SpeechRecognition.start({ language, partialResults: false, popup });
  if (popup) return (await heard).matches?.[0] ?? '';
  // The plugin's stop() never settles; the words come through start().
  const close = () => void SpeechRecognition.stop();
  stop.addEventListener('abort', close);
  onListening('');
  const stopWatching = onBackground(close);
  try {
    return (await heard).matches?.[0] ?? '';
  } finally {
    stop.removeEventListener('abort', close);
    stopWatching();
  }
}

async function listenOnIos({ language, stop, onListening }: DictationOptions): Promise<string> {
  if (stop.aborted) return '';
  let heard = '';
  let isOpen = false;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let close!: () => void;
  const closed = new Promise<void>((resolve) => (close = resolve));
  const keepListening = () => {
    clearTimeout(silence);
    silence = setTimeout(close, silenceLimitMs);
    onListening(heard);
  };

  stop.addEventListener('abort', close);
  const subscriptions = await Promise.all([
    SpeechRecognition.addListener('partialResults', ({ matches }) => {
      heard = matches[0] || heard;
      if (isOpen) keepListening();
    }),
    SpeechRecognition.addListener('listeningState', ({ status }) => {
      if (status === 'stopped' && isOpen) close();
    }),
  ]);
  try {
    await SpeechRecognition.start({ language, partialResults: true });
    isOpen = true;
    keepListening();
    // Not earlier, because the system's own permission question also makes the app inactive.
    await closed.finally(onBackground(close));
    isOpen = false;
    await SpeechRecognition.stop();
    await new Promise((resolve) => setTimeout(resolve, lastWordsMs));
    return heard;
  } finally {
    clearTimeout(silence);
    await Promise.all(subscriptions.map((subscription) => subscription.remove()));
  }
}

async function hasPermission(): Promise<boolean> {
  if ((await SpeechRecognition.checkPermissions()).speechRecognition === 'granted') return true;
  return (await SpeechRecognition.requestPermissions()).speechRecognition === 'granted';
}

/** Offline is only blamed after a failure, because many phones recognise speech without a connection. */
async function unlessOffline(problem: DictationProblem): Promise<DictationResult> {
  return { problem: (await isOnline().catch(() => true)) ? problem : 'offline' };
}

/** On iOS `available()` answers for the phone's language, and with a language it lacks the phone would listen in vain. */
async function obstacleTo(language: string): Promise<DictationResult | undefined> {
  if (platform !== 'ios')
    return (await SpeechRecognition.available()).available ? undefined : unlessOffline('unavailable');
  const languages = (await SpeechRecognition.getSupportedLanguages()).languages as string[];
  return languages.some((one) => one.replace('_', '-') === language) ? undefined : { problem: 'noLanguage' };
}

async function listen(options: DictationOptions): Promise<DictationResult> {
  try {
    if (!(await hasPermission())) return { problem: 'denied' };
    const obstacle = await obstacleTo(options.language);
    if (obstacle) return obstacle;
    const text = (await (platform === 'ios' ? listenOnIos : listenOnAndroid)(options)).trim();
    if (text) return { text };
    return options.stop.aborted ? {} : await unlessOffline('nothingHeard');
  } catch (error) {
    const { message } = error as Error;
    if (message === androidCancelled || options.stop.aborted) return {};
    if (permissionErrors.includes(message)) return { problem: 'denied' };
    return unlessOffline(androidNoMatch.includes(message) ? 'nothingHeard' : 'unavailable');
  }
}

let latest: { stop: AbortController; result: Promise<DictationResult> } | undefined;

/** Listens once, on a phone, and never rejects. An earlier dictation is ended first, so that their words cannot mix. */
export function dictate(options: DictationOptions): Promise<DictationResult> {
  const stop = new AbortController();
  if (options.stop.aborted) return Promise.resolve({});
  options.stop.addEventListener('abort', () => stop.abort());
  latest?.stop.abort();
  const result = Promise.resolve(latest?.result).then(() => listen({ ...options, stop: stop.signal }));
  latest = { stop, result };
  return result;
}
