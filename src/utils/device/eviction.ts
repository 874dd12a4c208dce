import { createStore } from 'zustand/vanilla';
import { isPhone } from './platform';

interface Eviction {
  /** The browser may delete the app's data when it runs short of room, or after some days without a visit. */
  isPossible: boolean;
  /** Where the browser offers it. Safari does not, and an app on its Home Screen starts without the tab's data. */
  install?: () => void;
}

export const eviction = createStore<Eviction>(() => ({ isPossible: false }));

export function watchEviction(): void {
  if (isPhone) return;
  const note = (isKept: boolean) => eviction.setState({ isPossible: !isKept });
  // WebKit on Linux has no storage manager, and so promises nothing.
  if (!('storage' in navigator)) {
    note(false);
    return;
  }
  const askToKeep = () => void navigator.storage.persist().then(note);
  void navigator.storage.persisted().then(note);
  // Some browsers put this to the user as a question, which makes sense only once the app is in use.
  addEventListener('click', askToKeep, { once: true });
  addEventListener('appinstalled', askToKeep);
  addEventListener('beforeinstallprompt', (offer) => {
    function install(): void {
      eviction.setState({ install: undefined });
      void (offer as Event & { prompt(): Promise<unknown> }).prompt();
    }
    eviction.setState({ install });
  });
}
