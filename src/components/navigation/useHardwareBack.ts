import type { BackButtonEvent } from '@ionic/react';
import { useEffect, useEffectEvent } from 'react';

/** Above the router's own handler and below an open alert's. */
const PRIORITY = 10;

export function useHardwareBack(goBack: () => void): void {
  const goBackLatest = useEffectEvent(goBack);
  useEffect(() => {
    const register = (event: Event) => (event as BackButtonEvent).detail.register(PRIORITY, () => goBackLatest());
    document.addEventListener('ionBackButton', register);
    return () => document.removeEventListener('ionBackButton', register);
  }, []);
}
