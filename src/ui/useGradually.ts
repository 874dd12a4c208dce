import { startTransition, useEffect, useState } from 'react';

const MORE_EACH_FRAME = 4;

/** The first items of a list that may be long, and then more with each frame, so that the screen never freezes. */
export function useGradually<Item>(items: readonly Item[], atOnce: number): Item[] {
  const [count, setCount] = useState(atOnce);
  const isWhole = count >= items.length;
  useEffect(() => {
    if (isWhole) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + MORE_EACH_FRAME)));
    return () => cancelAnimationFrame(frame);
  }, [count, isWhole]);
  return items.slice(0, count);
}
