import { never, reject } from './native';

function androidRecognition(speech) {
  const permission = () => ({ speechRecognition: speech.microphone });
  return {
    checkPermissions: permission,
    requestPermissions() {
      if (speech.microphone === 'prompt') speech.microphone = speech.userAllows ? 'granted' : 'prompt-with-rationale';
      return permission();
    },
    available: () => ({ available: speech.available }),
    start({ popup }) {
      if (!speech.available) reject('Speech recognition service is not available.', 'UNAVAILABLE');
      if (speech.microphone !== 'granted') reject('Missing permission');
      // The plugin starts the activity unchecked, and the bridge rethrows on the app's own thread.
      if (popup && !speech.hasPopup) {
        speech.hasCrashed = true;
        return never();
      }
      speech.listening = true;
      return new Promise((resolve, fail) => {
        speech.say = (text) => resolve({ matches: [text, 'a worse match'] });
        // The popup's result code: 0 for cancelled, 1 for no match, 4 for a network error.
        speech.end = (resultCode = 0) => fail(new Error(popup ? String(resultCode) : 'No speech input'));
        if (!popup) speech.finish = () => (speech.finalResult ? speech.say(speech.finalResult) : speech.end());
      }).finally(() => (speech.listening = false));
    },
    stop() {
      speech.finish?.();
      return never();
    },
  };
}

function iosRecognition(speech, emit) {
  const answer = (state) => (state !== 'prompt' ? state : speech.userAllows ? 'granted' : 'denied');
  speech.say = (text) => emit('partialResults', { matches: [text] });
  speech.end = () => {
    speech.listening = false;
    return emit('listeningState', { status: 'stopped' });
  };
  return {
    // Answers for the phone's language, whichever is dictated.
    available: () => ({ available: speech.available && speech.languages.includes(speech.phoneLanguage) }),
    getSupportedLanguages: () => ({ languages: speech.languages }),
    // Ignores the microphone.
    checkPermissions: () => ({ speechRecognition: speech.recognition }),
    requestPermissions() {
      speech.recognition = answer(speech.recognition);
      if (speech.recognition !== 'granted') return { speechRecognition: speech.recognition };
      speech.microphone = answer(speech.microphone);
      return { speechRecognition: speech.microphone };
    },
    async start({ partialResults }) {
      if (speech.listening) reject('Ongoing speech recognition');
      if (speech.recognition !== 'granted') reject('Missing permission');
      speech.microphone = answer(speech.microphone);
      if (speech.microphone !== 'granted') reject('User denied access to microphone');
      speech.listening = true;
      await emit('listeningState', { status: 'started' });
      if (!partialResults) await never();
    },
    async stop() {
      if (!speech.listening) return;
      await speech.end();
      if (speech.finalResult) await speech.say(speech.finalResult);
    },
  };
}

function textToSpeech(phone) {
  /** `{ text, lang, voice, finish }` while a text is being read. */
  phone.reading = undefined;
  phone.speechEngineStarted = true;
  phone.voices = ['de-DE', 'en-GB'].map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true }));

  function stop() {
    // Android forgets the call that it stops; iOS resolves it.
    if (phone.platform === 'ios') phone.reading?.finish();
    phone.reading = undefined;
  }
  return {
    stop: async () => stop(),
    // Android's engine has no list of voices before it has started.
    async getSupportedVoices() {
      if (!phone.speechEngineStarted) reject('Attempt to invoke interface method on a null object reference');
      return { voices: phone.voices };
    },
    speak({ text, lang, voice }) {
      if (!phone.voices.some((voice) => voice.lang === lang)) reject('This language is not supported.');
      stop();
      return new Promise((finish) => (phone.reading = { text, lang, voice, finish }));
    },
  };
}

export function speechStandIns(phone) {
  /** While `listening`, `say(text)` is the user speaking and `end()` is the system ending the dictation. */
  const speech = (phone.speech = {
    available: true,
    hasPopup: true,
    hasCrashed: false,
    languages: ['de-DE', 'en-GB', 'uk-UA'],
    phoneLanguage: 'en-GB',
    microphone: 'prompt',
    recognition: 'prompt',
    userAllows: true,
    listening: false,
    /** What is reported after the microphone has closed. */
    finalResult: undefined,
  });
  const emit = (eventName, data) => phone.emit('SpeechRecognition', eventName, data);

  return {
    SpeechRecognition: phone.platform === 'ios' ? iosRecognition(speech, emit) : androidRecognition(speech),
    TextToSpeech: textToSpeech(phone),
  };
}
