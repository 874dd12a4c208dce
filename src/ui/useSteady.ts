import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and calls the latest one. Ionic's parts are slow to render, and need not for a new handler. */
export function useSteady<Values extends unknown[]>(handler: (...values: Values) => void): (...values: Values) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...values) => latest.current(...values), []);
}
