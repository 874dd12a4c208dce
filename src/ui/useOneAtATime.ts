import { useRef } from 'react';

/** An action gives `'left'` once it has left the page, which then takes no further one. */
type Action = (() => Promise<void>) | (() => Promise<'left' | undefined>);

/** Ignores an action while another is under way, as on a second tap before the first has shown anything. */
export function useOneAtATime(): (action: Action) => Promise<void> {
  const isTaken = useRef(false);
  return async (action) => {
    if (isTaken.current) return;
    isTaken.current = true;
    let outcome;
    try {
      outcome = await action();
    } finally {
      isTaken.current = outcome === 'left';
    }
  };
}
