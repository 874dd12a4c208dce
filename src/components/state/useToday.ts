import { useSyncExternalStore } from 'react';
import { today } from '../../utils/text/format';

/** A timer set for midnight would miss a clock that is corrected, and a device that sleeps. */
const LOOK_EVERY_MS = 5000;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', onChange);
  return () => {
    clearInterval(timer);
    document.removeEventListener('visibilitychange', onChange);
  };
}

/** Today's date as `YYYY-MM-DD`. The screen renders again when it changes. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
