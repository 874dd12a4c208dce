import { isPhone } from './platform';

/**
 * Makes the web app work offline. A new version is fetched in the background and waits
 * until every window of the app is closed, so it never reloads a page in use.
 */
export function startWebApp(): void {
  if (isPhone || !import.meta.env.PROD || !('serviceWorker' in navigator)) return;

  // Later than the first screen, so that caching does not compete with it.
  const register = () =>
    navigator.serviceWorker.register('/sw.js').catch(() => console.warn('The app could not be kept for offline use.'));
  setTimeout(() => void register(), 1000);

  // Some browsers put this to the user as a question, which makes sense only once the app is in use.
  window.addEventListener('click', () => void navigator.storage.persist(), { once: true });
}
