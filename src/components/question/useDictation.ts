import { useEffect, useRef, useState } from 'react';
import { dictate, type DictationProblem } from '../../utils/device/dictation';
import { stopSpeaking } from '../../utils/device/speaker';

interface Session {
  stop: AbortController;
  /** Whether its words still belong in the field. */
  wanted: boolean;
}

/** Adds what is heard to `text` as it comes, so that Next saves what the field shows. */
export function useDictation(text: string, onText: (text: string) => void) {
  const [listening, setListening] = useState(false);
  const [problem, setProblem] = useState<DictationProblem>();
  const session = useRef<Session>(undefined);

  // Words that arrive after the question has changed, or after the user began to type, are dropped.
  useEffect(() => {
    const abandon = () => {
      if (!session.current) return;
      session.current.wanted = false;
      session.current.stop.abort();
    };
    document.addEventListener('beforeinput', abandon);
    return () => {
      document.removeEventListener('beforeinput', abandon);
      abandon();
    };
  }, []);

  /** Listens once `mayStart` has agreed. */
  async function start(language: string, mayStart: () => Promise<boolean>): Promise<void> {
    if (session.current) return;
    const own: Session = { stop: new AbortController(), wanted: true };
    session.current = own;
    const write = (heard: string | undefined) => {
      if (heard && own.wanted) onText(`${text.trimEnd()} ${heard}`.trimStart());
    };
    const onListening = (heard: string) => {
      setListening(true);
      write(heard);
    };
    try {
      setProblem(undefined);
      if (!(await mayStart())) return;
      stopSpeaking();
      const result = await dictate({ language, stop: own.stop.signal, onListening });
      write(result.text);
      setProblem(result.problem);
    } finally {
      session.current = undefined;
      setListening(false);
    }
  }

  return { listening, problem, start, stop: () => session.current?.stop.abort() };
}
