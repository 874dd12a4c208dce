import { createContext, use, useCallback, useState } from 'react';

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
  const keep = useCallback(
    (next: Value) => {
      kept.set(key, next);
      setValue(next);
    },
    [kept, key],
  );
  return [value, keep];
}
