import { startTransition, useEffect, useState } from 'react';

const SETTLED_MS = 100;

/** Puts off what a new screen can be shown without. Returns how to cancel. */
export function afterFirstFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, SETTLED_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** False until the component has been on screen, unless it is `dueAtOnce`. */
export function useAfterFirstFrame(dueAtOnce = false): boolean {
  const [isDue, setIsDue] = useState(dueAtOnce);
  useEffect(() => (isDue ? undefined : afterFirstFrame(() => startTransition(() => setIsDue(true)))), [isDue]);
  return isDue;
}
