import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { button, mainAction } from './app';

export const PASSWORD = 'grüne Tür am Hof';

export const password = (page) => page.getByLabel('Password', { exact: true });

export async function openBackupPage(page) {
  await button(page, 'Settings').click();
  await button(page, 'Backup file').click();
}

export async function lock(page) {
  await password(page).fill(PASSWORD);
  await page.getByLabel('Password again').fill(PASSWORD);
  await mainAction(page).click();
  await expect(page.getByText('The file is ready, but not yet saved.')).toBeVisible({ timeout: 30_000 });
}

export async function download(page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Save or send the file').click()]);
  expect(file.suggestedFilename()).toBe('Antragshilfe-2027-01-05.age');
  return readFileSync(await file.path());
}

/** Under the name and type that a messenger gives it. */
export async function choose(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Open a backup file/).click()]);
  await chooser.setFiles({ name: 'DOC-20270105-WA0003.bin', mimeType: 'application/pdf', buffer });
}

export async function unlock(page, buffer, typed = PASSWORD) {
  await choose(page, buffer);
  await password(page).fill(typed);
  await button(page, 'Open the file').click();
}
