import { isPhone, platform } from './platform';

export interface Notification {
  at: Date;
  title: string;
  body: string;
}

/** iOS keeps no more than this many for an app. */
const MOST_PENDING = 64;

// The module is returned, not the plugin: its proxy looks like a promise that never settles.
const loadPlugin = () => import('@capacitor/local-notifications');

/** Shows the phone's question if it has not been answered for good. Gives whether notifications are allowed. */
export async function askToNotify(): Promise<boolean> {
  const { LocalNotifications } = await loadPlugin();
  return (await LocalNotifications.requestPermissions()).display === 'granted';
}

/** Makes these the only notifications to come; the first ones win. Gives false if the phone allows none. */
export async function replaceNotifications(wanted: readonly Notification[]): Promise<boolean> {
  const { LocalNotifications } = await loadPlugin();
  await LocalNotifications.cancelAll();
  // Scheduling would ask for the permission by itself, and only a tap may do that.
  if ((await LocalNotifications.checkPermissions()).display !== 'granted') return false;
  const notifications = wanted.slice(0, MOST_PENDING).map(({ at, title, body }) => ({
    // Android replaces a shown notification when its id is scheduled again, so the id is the minute it is due.
    id: Math.floor(at.getTime() / 60_000),
    title,
    body,
    // iOS is silent without a name, and plays its usual sound for one that is no file. Android needs none.
    ...(platform === 'ios' && { sound: 'default' }),
    schedule: { at, allowWhileIdle: true },
    // Exact is the default, and sends Android users to a settings screen.
    isExactNotification: false,
  }));
  if (notifications.length > 0) await LocalNotifications.schedule({ notifications });
  return true;
}

/** Removes those to come and those already shown. */
export async function clearNotifications(): Promise<void> {
  if (!isPhone) return;
  const { LocalNotifications } = await loadPlugin();
  await LocalNotifications.cancelAll();
  await LocalNotifications.removeAllDeliveredNotifications();
}
