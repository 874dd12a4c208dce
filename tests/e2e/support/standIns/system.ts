import { done, never, reject, unimplemented } from './native';

export function systemStandIns(phone) {
  phone.online = true;
  phone.clipboard = '';
  /** How the user answers a native confirm, given its options. */
  phone.confirm = () => true;

  const isIos = phone.platform === 'ios';
  const androidOnly = isIos ? unimplemented : done;

  return {
    App: { minimizeApp: androidOnly, exitApp: androidOnly, getState: () => ({ isActive: true }) },
    Network: { getStatus: () => ({ connected: phone.online, connectionType: phone.online ? 'wifi' : 'none' }) },
    Browser: {
      open: ({ url }) => (isIos && !/^https?:/.test(url) ? reject('Unable to display URL') : undefined),
    },
    Clipboard: { write: ({ string }) => void (phone.clipboard = string ?? reject('No data provided')) },
    Dialog: { confirm: async (options) => ({ value: await phone.confirm(options) }) },
    // Android answers only when the user comes back.
    NativeSettings: { open: isIos ? () => ({ status: true }) : never },
    StatusBar: { setStyle: done, setBackgroundColor: done },
    SystemBars: { setStyle: done },
    Keyboard: { hide: done, setAccessoryBarVisible: isIos ? done : unimplemented },
    PrivacyScreen: { enable: () => ({ success: true }) },
  };
}
