import { getConfig, type BackButtonEvent } from '@ionic/react';
import { useEffect, useEffectEvent } from 'react';
import { mayMove } from '../motion';
import { usePage } from './pageContext';

/** Above the router's own handler and below an open alert's. */
const PRIORITY = 10;

/** Android's Back. The swipe on iOS always leaves the page, so it is for pages where Back does no more than that. */
export function useHardwareBack(goBack: () => void, { swipe = false } = {}): void {
  const { isCurrent } = usePage();
  const goBackLatest = useEffectEvent(goBack);
  const maySwipe = swipe && mayMove();
  useEffect(() => {
    if (!isCurrent) return;
    getConfig()?.set('swipeBackEnabled', maySwipe && document.documentElement.classList.contains('ios'));
    const register = (event: Event) => (event as BackButtonEvent).detail.register(PRIORITY, () => goBackLatest());
    document.addEventListener('ionBackButton', register);
    return () => document.removeEventListener('ionBackButton', register);
  }, [isCurrent, maySwipe]);
}
