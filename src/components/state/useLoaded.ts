import { useEffect, useEffectEvent, useState } from 'react';

const cache = new Map<string, unknown>();

/**
 * Loads bundled content once per key; undefined until it is there. A failure goes to the error screen.
 * Suspense is not used, because React holds its fallback for 300 ms.
 */
export function useLoaded<Value>(key: string, load: () => Promise<Value>): Value | undefined {
  const [, rerender] = useState<unknown>();
  const loadLatest = useEffectEvent(load);
  const isCached = cache.has(key);
  useEffect(() => {
    if (isCached) return;
    loadLatest().then(
      (value) => {
        cache.set(key, value);
        rerender(key);
      },
      (error: unknown) =>
        rerender(() => {
          throw error;
        }),
    );
  }, [key, isCached]);
  return cache.get(key) as Value | undefined;
}
