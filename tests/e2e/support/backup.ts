import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { NOW, button, mainAction, householdDraft } from './app';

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

/** Under the name and type that a messenger gives it. A large file is given by its path. */
export async function choose(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Open a backup file/).click()]);
  const named = { name: 'DOC-20270105-WA0003.bin', mimeType: 'application/pdf', buffer };
  await chooser.setFiles(typeof buffer === 'string' ? buffer : named);
}

export async function unlock(page, buffer, typed = PASSWORD) {
  await choose(page, buffer);
  await password(page).fill(typed);
  await button(page, 'Open the file').click();
}

/** Gives the file that a phone's share sheet got. */
export async function share(page, phone) {
  const before = phone.shared.length;
  await button(page, 'Save or send the file').click();
  await expect.poll(() => phone.shared.length, { timeout: 60_000 }).toBe(before + 1);
  return phone.shared.at(-1)[0].bytes;
}

/** A document as a backup holds it, for the household of `storedDraft`. */
export function documentOf(id, bytes, fields = {}) {
  const content = new Blob([bytes], { type: 'image/jpeg' });
  const label = { householdId: 'household', kind: 'proof', purpose: 'payslip', order: 0, pages: 1, createdAt: NOW };
  return { id, ...label, type: content.type, size: content.size, content, ...fields };
}

/** What a backup holds, as plain JSON. */
export async function readable({ drafts, documents }) {
  const read = await Promise.all(documents.map(async (one) => ({ ...one, content: await one.content.text() })));
  return JSON.parse(JSON.stringify({ drafts, documents: read }));
}

export const twoHouseholds = () =>
  Promise.all([
    householdDraft('couple-two-children', 'jobcenter-first', { title: 'Familie <b>Yıldız</b>', status: 'complete' }),
    householdDraft('widow', 'grundsicherung', { title: 'Mutter' }),
  ]);
