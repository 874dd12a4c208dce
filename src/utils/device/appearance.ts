import { isPhone } from './platform';

/** Fits the app to the phone. A browser does all of this itself. */
export function startAppearance(): void {
  if (isPhone) void import('./phoneAppearance').then(({ startPhoneAppearance }) => startPhoneAppearance());
}
