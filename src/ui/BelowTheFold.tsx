import { useEffect, type ReactNode } from 'react';
import { useAfterFirstFrame } from './afterFirstFrame';

let hasDrawnOnce = false;

/** What cannot be in sight when the app starts is drawn after the first frame. Later pages have it at once. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const isDue = useAfterFirstFrame(hasDrawnOnce);
  useEffect(() => {
    hasDrawnOnce ||= isDue;
  }, [isDue]);
  return isDue && children;
}
