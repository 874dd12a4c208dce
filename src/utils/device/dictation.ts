import { SpeechRecognition } from '@capacitor-community/speech-recognition';
import { onBackground } from './lifecycle';
import { isOnline } from './network';
import { platform } from './platform';

export type DictationProblem = 'denied' | 'offline' | 'unavailable' | 'nothingHeard';

/** Neither is set when the user cancelled. */
export interface DictationResult {
  text?: string;
  problem?: DictationProblem;
}

export interface DictationOptions {
  /** A locale such as `de-DE`. */
  language: string;
  /** Closes the microphone on iOS. Android's popup has its own controls. */
  stop: AbortSignal;
  /** iOS only: the microphone is open, and this has been heard so far. */
  onListening: (heard: string) => void;
}

/** iOS has no silence detection, and with a language it lacks it would listen for ever. */
const silenceLimitMs = 8000;
/** After the microphone closes, iOS may still correct or add the last words. */
const lastWordsMs = 1000;

// The plugin's errors have messages but no codes.
const androidCancelled = '0';
const androidNoMatch = '1';
const permissionErrors = ['Missing permission', 'User denied access to microphone'];

async function listenInPopup({ language, stop }: DictationOptions): Promise<string> {
  if (stop.aborted) return '';
  const { matches } = await SpeechRecognition.start({ language, partialResults: false, popup: true });
  return matches?.[0] ?? '';
}

async function listenInApp({ language, stop, onListening }: DictationOptions): Promise<string> {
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

async function listen(options: DictationOptions): Promise<DictationResult> {
  try {
    if (!(await hasPermission())) return { problem: 'denied' };
    if (!(await SpeechRecognition.available()).available) return await unlessOffline('unavailable');
    const text = (await (platform === 'ios' ? listenInApp : listenInPopup)(options)).trim();
    if (text) return { text };
    return options.stop.aborted ? {} : await unlessOffline('nothingHeard');
  } catch (error) {
    const { message } = error as Error;
    if (message === androidCancelled) return {};
    if (permissionErrors.includes(message)) return { problem: 'denied' };
    return unlessOffline(message === androidNoMatch ? 'nothingHeard' : 'unavailable');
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
