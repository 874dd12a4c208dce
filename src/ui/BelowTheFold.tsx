import { startTransition, useEffect, useState, type ReactNode } from 'react';

let hasDrawnOnce = false;

/** What cannot be in sight when the app starts is drawn after the first frame. Later pages have it at once. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [isDue, setIsDue] = useState(hasDrawnOnce);
  useEffect(() => {
    if (isDue) {
      hasDrawnOnce = true;
      return;
    }
    const idle = setTimeout(() => startTransition(() => setIsDue(true)), 100);
    return () => clearTimeout(idle);
  }, [isDue]);
  return isDue && children;
}
