import { Capacitor } from '@capacitor/core';

export const platform = Capacitor.getPlatform() as 'android' | 'ios' | 'web';

/** True in the Android and iOS apps, false in any browser. */
export const isPhone = Capacitor.isNativePlatform();
