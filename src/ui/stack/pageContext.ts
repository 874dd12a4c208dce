import { createContext, use, useCallback, useEffect, useState } from 'react';

export interface PageState {
  /** The page is on top, and not one that slides away or shows beneath a swipe. */
  isCurrent: boolean;
  /** What outlasts the page's content while another page covers it. */
  kept: Map<string, unknown>;
}

export const PageContext = createContext<PageState>({ isCurrent: true, kept: new Map() });

export const usePage = (): PageState => use(PageContext);

/** Like `useState`, but still there after Back. It is for how a page was left, never for a draft's answers. */
export function useKept<Value>(key: string, initial: Value): [Value, (value: Value) => void] {
  const { kept } = usePage();
  const [value, setValue] = useState(() => (kept.has(key) ? (kept.get(key) as Value) : initial));
  // The first value counts as kept too, since `initial` may be another by the time of Back.
  useEffect(() => void kept.set(key, value), [kept, key, value]);
  const keep = useCallback(
    (next: Value) => {
      kept.set(key, next);
      setValue(next);
    },
    [kept, key],
  );
  return [value, keep];
}
