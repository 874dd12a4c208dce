import { never, reject } from './native';

function androidRecognition(speech) {
  const permission = () => ({ speechRecognition: speech.microphone });
  return {
    checkPermissions: permission,
    requestPermissions() {
      if (speech.microphone === 'prompt') speech.microphone = speech.userAllows ? 'granted' : 'prompt-with-rationale';
      return permission();
    },
    start() {
      if (!speech.available) reject('Speech recognition service is not available.', 'UNAVAILABLE');
      if (speech.microphone !== 'granted') reject('Missing permission');
      speech.listening = true;
      return new Promise((resolve, fail) => {
        speech.say = (text) => resolve({ matches: [text, 'a worse match'] });
        // The popup's result code: 0 for cancelled, 1 for no match, 4 for a network error.
        speech.end = (resultCode = 0) => fail(new Error(String(resultCode)));
      }).finally(() => (speech.listening = false));
    },
    stop: never,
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
  /** `{ text, finish }` while a text is being read. */
  phone.reading = undefined;
  phone.voices = ['de-DE', 'en-GB'].map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true }));

  function stop() {
    // Android forgets the call that it stops; iOS resolves it.
    if (phone.platform === 'ios') phone.reading?.finish();
    phone.reading = undefined;
  }
  return {
    stop: async () => stop(),
    getSupportedVoices: () => ({ voices: phone.voices }),
    speak({ text, lang }) {
      if (!phone.voices.some((voice) => voice.lang === lang)) reject('This language is not supported.');
      stop();
      return new Promise((finish) => (phone.reading = { text, finish }));
    },
  };
}

export function speechStandIns(phone) {
  /** While `listening`, `say(text)` is the user speaking and `end()` is the system ending the dictation. */
  const speech = (phone.speech = {
    available: true,
    microphone: 'prompt',
    recognition: 'prompt',
    userAllows: true,
    listening: false,
    /** What iOS reports after the microphone has closed. */
    finalResult: undefined,
  });
  const emit = (eventName, data) => phone.emit('SpeechRecognition', eventName, data);

  return {
    SpeechRecognition: {
      available: () => ({ available: speech.available }),
      ...(phone.platform === 'ios' ? iosRecognition(speech, emit) : androidRecognition(speech)),
    },
    TextToSpeech: textToSpeech(phone),
  };
}
