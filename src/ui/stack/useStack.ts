import { NavContext } from '@ionic/react';
import { use, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useLocation, useParams } from 'react-router-dom';

/** Only within a tab does Ionic always go back through the browser's history. Otherwise it leaves dead entries there. */
const ONLY_TAB = '';

/** Keeps Ionic's stack and the browser's history in step. */
export function useBrowserHistory(): void {
  const { routeInfo, setCurrentTab, navigate } = use(NavContext);
  const { pathname, search } = useLocation();
  useLayoutEffect(() => {
    if (routeInfo) setCurrentTab(ONLY_TAB, routeInfo);
  }, [routeInfo, setCurrentTab]);

  // Ionic takes the browser's Forward for Back.
  const isAstray = routeInfo?.pathname !== pathname;
  useEffect(() => {
    if (isAstray) navigate(pathname + search, 'root', 'replace');
  }, [isAstray, pathname, search, navigate]);
}

export interface StackMoves {
  open: (path: string) => void;
  replace: (path: string) => void;
  /** `parent` serves when the page was opened by its address. */
  back: (parent: string) => void;
  /** Goes back to a page, however far down it lies. */
  backTo: (path: string) => void;
}

export function useStack(): StackMoves {
  const context = use(NavContext);
  const latest = useRef(context);
  useLayoutEffect(() => void (latest.current = context));
  return useMemo(() => {
    const beneath = () => latest.current.routeInfo?.pushedByRoute;
    return {
      open: (path) => latest.current.navigate(path, 'forward', 'push'),
      replace: (path) =>
        path === beneath() ? latest.current.goBack() : latest.current.navigate(path, 'forward', 'replace'),
      back: (parent) => latest.current.goBack(parent),
      backTo: (path) => (path === beneath() ? latest.current.goBack() : latest.current.navigate(path, 'back', 'pop')),
    };
  }, []);
}

export const useRouteParam = (name: string): string => useParams<Record<string, string | undefined>>()[name] ?? '';

export const useRoutePath = (): string => useLocation().pathname;

export const useRouteQuery = (): string => useLocation().search;
