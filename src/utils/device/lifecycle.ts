import { App } from '@capacitor/app';
import { isPhone, platform } from './platform';

function onPhoneBackground(listener: () => void): () => void {
  // From its app switcher, iOS can end an app that was only made inactive and never paused.
  const subscription =
    platform === 'ios'
      ? App.addListener('appStateChange', ({ isActive }) => {
          if (!isActive) listener();
        })
      : App.addListener('pause', listener);
  return () => void subscription.then((handle) => handle.remove());
}

function onPageHidden(listener: () => void): () => void {
  const subscription = new AbortController();
  const whenHidden = () => {
    if (document.hidden) listener();
  };
  document.addEventListener('visibilitychange', whenHidden, { signal: subscription.signal });
  window.addEventListener('pagehide', listener, { signal: subscription.signal });
  return () => subscription.abort();
}

/** Calls the listener at the last sure moment before the app may be ended. Returns how to stop. */
export const onBackground = isPhone ? onPhoneBackground : onPageHidden;

/** Calls the listener whenever a phone brings the app back, such as from its settings. */
export function onResume(listener: () => void): void {
  void App.addListener('resume', listener);
}

/** What Back does on an Android app's first screen. Pending writes still finish. */
export function leaveApp(): void {
  if (platform === 'android') void App.minimizeApp();
}
