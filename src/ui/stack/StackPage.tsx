import { IonPage, useIonRouter } from '@ionic/react';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { mayMove } from '../motion';
import { PageContext } from './pageContext';

interface Props {
  pathname: string;
  children: (search: string) => ReactNode;
}

/** Ionic's own events say nothing when a swipe is given up, but its class always tells. */
function useIsCovered() {
  const page = useRef<HTMLElement>(null);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    const element = page.current;
    if (!element) return;
    const observer = new MutationObserver(() => setIsCovered(element.classList.contains('ion-page-hidden')));
    observer.observe(element, { attributeFilter: ['class'] });
    return () => observer.disconnect();
  }, []);
  return { page, isCovered };
}

/** One page of the stack. It is empty while another covers it, so it holds no answers and no save renders it. */
export function StackPage({ pathname, children }: Props) {
  const { routeInfo } = useIonRouter();
  const { page, isCovered } = useIsCovered();
  const isCurrent = routeInfo.pathname === pathname;

  // Ionic ignores a Back from a page that has not appeared yet, and then goes on to hide the page beneath.
  useLayoutEffect(() => {
    if (!isCurrent) page.current?.classList.remove('ion-page-invisible');
  }, [isCurrent, page]);

  // Back returns to the same visit; opening the page again begins another.
  const newVisit = () => ({ id: routeInfo.id, search: routeInfo.search, kept: new Map<string, unknown>() });
  const [visit, setVisit] = useState(newVisit);
  if (isCurrent && visit.id !== routeInfo.id) setVisit(newVisit());
  const state = useMemo(() => ({ isCurrent, kept: visit.kept }), [isCurrent, visit]);

  return (
    <IonPage ref={page} inert={!isCurrent}>
      <PageContext key={visit.id} value={state}>
        {!isCovered && (isCurrent || mayMove()) && children(visit.search)}
      </PageContext>
    </IonPage>
  );
}
