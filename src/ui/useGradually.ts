import { startTransition, useEffect, useState } from 'react';

/** The first items of a list that may be long, and as many again with each frame, so that the screen never freezes. */
export function useGradually<Item>(items: readonly Item[], atOnce: number): Item[] {
  const [count, setCount] = useState(atOnce);
  const isWhole = count >= items.length;
  useEffect(() => {
    if (isWhole) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + atOnce)));
    return () => cancelAnimationFrame(frame);
  }, [count, atOnce, isWhole]);
  return items.slice(0, count);
}
