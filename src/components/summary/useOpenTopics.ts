import { useCallback, useEffect, useState } from 'react';
import { useKept } from '../../ui/stack/pageContext';

/** Drawing all of a family's answers at once would freeze a cheap phone for seconds. */
const OPENED_AT_A_TIME = 4;

/** Which of the topics are unfolded. `keys` are in the order of the page, and "all" unfolds them from the top. */
export function useOpenTopics(keys: string[], openAtFirst: string[]) {
  const [open, setOpen] = useKept('open topics', openAtFirst);
  const [waiting, setWaiting] = useState<string[]>([]);
  useEffect(() => {
    if (waiting.length === 0) return;
    const frame = requestAnimationFrame(() => setWaiting((before) => before.slice(OPENED_AT_A_TIME)));
    return () => cancelAnimationFrame(frame);
  }, [waiting]);

  const toggle = useCallback(
    (key: string, isOpen: boolean) => {
      const others = open.filter((one) => one !== key);
      setOpen(isOpen ? [...others, key] : others);
      setWaiting((before) => before.filter((one) => one !== key));
    },
    [open, setOpen],
  );

  const shut = keys.filter((key) => !open.includes(key));
  const isAllOpen = shut.length === 0;
  function toggleAll(): void {
    setOpen(isAllOpen ? [] : keys);
    setWaiting(shut.slice(OPENED_AT_A_TIME));
  }

  return { isOpen: (key: string) => open.includes(key) && !waiting.includes(key), isAllOpen, toggle, toggleAll };
}
