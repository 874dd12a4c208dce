import { isPhone } from './platform';

/** On the web, call this straight from a tap, or the popup blocker stops it. */
export async function openUrl(url: string): Promise<void> {
  if (isPhone) {
    const { Browser } = await import('@capacitor/browser');
    await Browser.open({ url });
  } else {
    // The plugin's web half would hand the other site a reference to this window.
    window.open(url, '_blank', 'noopener,noreferrer');
  }
}
