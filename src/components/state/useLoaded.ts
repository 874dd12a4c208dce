import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

const cache = new Map<string, unknown>();

/** Told when something that a page needs has not loaded. */
export const LoadFailure = createContext<() => void>(() => undefined);

/**
 * Loads bundled content once per key; undefined until it is there. A failure is put to the user, who can try again,
 * unless the page can do without and passes `onFailure`. Suspense is not used, because React holds its fallback for 300 ms.
 */
export function useLoaded<Value>(key: string, load: () => Promise<Value>, onFailure?: () => void): Value | undefined {
  const [, rerender] = useState<string>();
  const loadLatest = useEffectEvent(load);
  const report = use(LoadFailure);
  const fail = useEffectEvent(onFailure ?? report);
  const isCached = cache.has(key);
  useEffect(() => {
    if (isCached) return;
    loadLatest().then(
      (value) => {
        cache.set(key, value);
        rerender(key);
      },
      () => fail(),
    );
  }, [key, isCached]);
  return cache.get(key) as Value | undefined;
}
