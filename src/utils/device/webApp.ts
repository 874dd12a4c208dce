import { createStore } from 'zustand/vanilla';
import { completeOfflineCopy, offlineCopy } from './offlineCopy';
import { isPhone } from './platform';

/** `ready`: a new version has been fetched. `needed`: this one's files are gone, so that only a reload helps. */
export const newVersion = createStore<'none' | 'ready' | 'needed'>(() => 'none');

let registration: ServiceWorkerRegistration | undefined;

/** The page that a reload would get, from the server or the offline copy. */
const fetchPage = (): Promise<string | undefined> =>
  fetch('/', { cache: 'no-store' })
    .then((response) => (response.ok ? response.text() : undefined))
    .catch(() => undefined);

export const canReload = async (): Promise<boolean> => (await fetchPage()) !== undefined;

async function checkVersion(): Promise<void> {
  const running = document.querySelector('script[type="module"][src]')?.getAttribute('src') ?? '';
  if ((await fetchPage())?.includes(running) === false) newVersion.setState('needed', true);
}

export function startNewVersion(): void {
  const waiting = registration?.waiting;
  if (waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  } else {
    location.reload();
  }
}

async function keepForOffline(language: () => string): Promise<void> {
  registration = await navigator.serviceWorker.register('/sw.js');
  const offer = () => {
    if (registration?.waiting && registration.active && newVersion.getState() === 'none')
      newVersion.setState('ready', true);
  };
  const watch = () => registration?.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', watch);
  watch();
  offer();
  const { controller } = navigator.serviceWorker;
  if (controller) await completeOfflineCopy(controller, language);
  else if (registration.installing) offlineCopy.setState('forms', true);
}

/** Makes the web app work offline. A new version is fetched in the background, and never reloads a page unasked. */
export function startWebApp(language: () => string): void {
  if (isPhone || !import.meta.env.PROD) return;
  window.addEventListener('vite:preloadError', () => void checkVersion());
  if (!('serviceWorker' in navigator)) return;

  // Whatever a lost connection has cut off goes on when it is back, and at the next start.
  const keep = () => {
    keepForOffline(language).catch(() => console.warn('The app could not be kept for offline use.'));
  };
  window.addEventListener('online', keep);
  navigator.serviceWorker.addEventListener('controllerchange', keep);
  // Later than the first screen, so that caching does not compete with it.
  setTimeout(keep, 1000);
}
