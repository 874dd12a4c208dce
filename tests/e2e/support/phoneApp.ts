import { expect } from '@playwright/test';
import { acceptedSettings, button, field, heading, NOW, startForm } from './app';
import { emulatePhone } from './phone';

/** Starts the phone app on the tests' day, and accepts the disclaimer, which also seals the settings. */
export async function openPhoneApp(page, platform, settings = {}) {
  const phone = await emulatePhone(page, platform);
  phone.preferences.set('formatVersion', '2');
  phone.preferences.set('settings', JSON.stringify({ ...acceptedSettings, ...settings, disclaimerAcceptedAt: null }));
  await page.clock.setFixedTime(NOW);
  await phone.launch();
  await button(page, 'I understand').click();
  await expect(heading(page)).toHaveText('Antragshilfe');
  return phone;
}

/** Starts a Kindergeld draft, whose first screen asks for the name and whose second for the birth date and place. */
export async function openFirstQuestion(page, platform, settings = {}) {
  const phone = await openPhoneApp(page, platform, settings);
  await startForm(page, 'kindergeld');
  return phone;
}

export const draftOnHome = (page) => page.getByRole('button', { name: /05\.01\.2027.*\d %/ });

/** Force-quits the app, starts it and taps the only draft. */
export async function reopenDraft(page, phone) {
  await phone.launch();
  await draftOnHome(page).click();
  await expect(page.locator('[data-screen]')).toBeVisible();
}

/** Runs an action and waits until the save that it causes has reached its last write. */
export async function untilSaved(phone, action) {
  const before = phone.preferences.get('drafts');
  await action();
  await expect.poll(() => phone.preferences.get('drafts')).not.toBe(before);
}

export const firstName = (page) => field(page, 'firstName');
