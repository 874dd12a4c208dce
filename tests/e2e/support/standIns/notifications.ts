import { done, never, reject, unimplemented } from './native';

export function notificationStandIns(phone) {
  /** `pending` maps ids to scheduled notifications. */
  const notifications = (phone.notifications = { permission: 'prompt', userAllows: true, pending: new Map() });
  const permission = () => ({ display: notifications.permission });

  function requestPermissions() {
    if (notifications.permission === 'prompt') {
      notifications.permission = notifications.userAllows ? 'granted' : 'denied';
    }
    return permission();
  }

  return {
    LocalNotifications: {
      checkPermissions: permission,
      requestPermissions,
      schedule({ notifications: wanted }) {
        if (requestPermissions().display !== 'granted') {
          reject('Notifications are not enabled on this device.', 'OS-PLUG-LNOT-0005');
        }
        // Exact is the default, and without that permission Android leaves the app for a settings screen.
        if (phone.platform === 'android' && wanted.some((one) => one.isExactNotification !== false)) return never();
        for (const notification of wanted) notifications.pending.set(notification.id, notification);
        return { notifications: wanted.map(({ id }) => ({ id })) };
      },
      cancel({ notifications: unwanted }) {
        if (!unwanted?.length) reject('Must provide notifications array as notifications option.');
        for (const { id } of unwanted) notifications.pending.delete(id);
      },
      cancelAll: () => notifications.pending.clear(),
      getPending: () => ({ notifications: [...notifications.pending.values()] }),
      removeAllDeliveredNotifications: done,
      createChannel: phone.platform === 'ios' ? unimplemented : done,
    },
  };
}
