import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { decryptBackup } from '../../src/storage/backup/encryption';
import { button, field, openApp } from './support/app';
import { download, lock, openBackupPage, PASSWORD, unlock } from './support/backup';
import { platforms } from './support/phone';
import { openPhoneApp } from './support/phoneApp';

// Version 1.0.0 wrote these fixtures. Every later release must read them as they are.
const fixture = (name) => readFileSync(`tests/fixtures/format-1/${name}`);
const json = (name) => JSON.parse(fixture(name));

async function expectEveryDraft(page, takeFile) {
  await expect(page.locator('[data-draft-id]')).toHaveCount(2);
  await expect(page.getByText('Some saved data was damaged')).toBeHidden();
  await openBackupPage(page);
  await button(page, 'Make a backup file').click();
  await lock(page);
  expect(await decryptBackup(new Blob([await takeFile(page)]), PASSWORD)).toEqual(json('drafts.json'));

  await page.goto('/');
  await button(page, /^Kindergeld 04/).click();
  await expect(field(page, 'firstName')).toHaveValue('Mar’iana');
}

test('a browser’s data in format 1 is read', async ({ page }) => {
  await openApp(page, { values: json('plain.json') });
  await expectEveryDraft(page, download);
});

for (const platform of platforms) {
  test(`sealed data in format 1 is read on ${platform}`, async ({ page }) => {
    const phone = await openPhoneApp(page, platform);
    for (const [place, values] of Object.entries(json('sealed.json'))) {
      for (const [key, value] of Object.entries(values)) phone[place].set(key, value);
    }
    await phone.launch();
    await expectEveryDraft(page, async () => {
      await button(page, 'Save or send the file').click();
      await expect.poll(() => phone.shared.length).toBe(1);
      return phone.shared[0][0].bytes;
    });
  });
}

test('a backup file in format 1 is read', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await unlock(page, fixture('backup.age'));
  await button(page, 'Add drafts').click();
  await expectEveryDraft(page, download);
});
