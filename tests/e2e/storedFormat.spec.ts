import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { DISCLAIMER_VERSION } from '../../src/interfaces/settings';
import { decryptBackup } from '../../src/storage/backup/encryption';
import { migrateDrafts } from '../../src/storage/migrations/migrateDrafts';
import { button, field, NOW, openApp, storedValue } from './support/app';
import { download, lock, PASSWORD, readable, share, unlock } from './support/backup';
import { storeFiles, storeInFormat1 } from './support/database';
import { emulatePhone, platforms } from './support/phone';

// The releases that began each format wrote these fixtures. Every later release must read them as they are.
const fixture = (format, name) => readFileSync(`tests/fixtures/format-${format}/${name}`);
const json = (format, name) => JSON.parse(fixture(format, name));
const bytesOf = (files) => Object.entries(files).map(([name, base64]) => [name, Buffer.from(base64, 'base64')]);

/** How format 1's answers are converted is tested in tests/migration. */
function contentsOf(format) {
  if (format === 2) return json(2, 'contents.json');
  const former = json(1, 'drafts.json').map((one) => ({ ...one, draft: { ...one.draft, householdId: one.draft.id } }));
  return JSON.parse(JSON.stringify({ drafts: migrateDrafts(former, []), documents: [] }));
}

async function acceptNewerDisclaimer(page, format) {
  const { disclaimerVersion } = JSON.parse(json(format, 'plain.json').settings);
  if (disclaimerVersion !== DISCLAIMER_VERSION) await button(page, 'I understand').click();
}

async function expectEverything(page, format, takeFile) {
  const expected = contentsOf(format);
  await expect(page.locator('[data-draft-id]')).toHaveCount(expected.drafts.length);
  await expect(page.getByText('Some saved data was damaged')).toBeHidden();
  await page.goto('/backup/all');
  await lock(page);
  expect(await readable(await decryptBackup(new Blob([await takeFile(page)]), PASSWORD))).toEqual(expected);

  const { draft, answers } = expected.drafts[0];
  const { value } = answers.find(({ questionId, entryId }) => questionId === 'firstName' && entryId === 'applicant');
  await page.goto(`/draft/${draft.id}/edit?question=firstName&entry=applicant`);
  await expect(field(page, 'firstName').first()).toHaveValue(value);
}

for (const format of [1, 2]) {
  test(`a browser’s data in format ${format} is read`, async ({ page }) => {
    await openApp(page, { values: format === 1 ? {} : json(2, 'plain.json') });
    if (format === 1) await storeInFormat1(page, json(1, 'plain.json'));
    else await storeFiles(page, Object.fromEntries(bytesOf(json(2, 'plainFiles.json')).map(([n, b]) => [n, [...b]])));
    await page.reload();
    await acceptNewerDisclaimer(page, format);
    await expectEverything(page, format, download);
    const left = await page.evaluate(() => ({ ...localStorage }));
    expect(left).toEqual(format === 1 ? { 'CapacitorStorage.formatVersion': '2' } : {});
  });

  for (const platform of platforms) {
    test(`sealed data in format ${format} is read on ${platform}`, async ({ page }) => {
      const phone = await emulatePhone(page, platform);
      const { preferences, keychain, files = {} } = json(format, 'sealed.json');
      phone.preferences = new Map(Object.entries(preferences));
      phone.keychain = new Map(Object.entries(keychain));
      for (const [path, bytes] of bytesOf(files)) phone.files.set(path, bytes);
      await page.clock.setFixedTime(NOW);
      await phone.launch();
      await acceptNewerDisclaimer(page, format);
      await expectEverything(page, format, () => share(page, phone));
    });
  }

  test(`a backup file in format ${format} is read`, async ({ page }) => {
    await openApp(page, { path: '/backup' });
    await unlock(page, fixture(format, 'backup.age'));
    await button(page, 'Add drafts').click();
    await expectEverything(page, format, download);
  });
}

test('a backup of format 1 adds nothing to the migrated drafts that it was made of', async ({ page }) => {
  await openApp(page, { values: {} });
  await storeInFormat1(page, json(1, 'plain.json'));
  await page.goto('/backup');
  await acceptNewerDisclaimer(page, 1);
  await unlock(page, fixture(1, 'backup.age'));
  await expect(page.getByText('Already on this device')).toHaveCount(2, { timeout: 30_000 });
});

test('a page of version 1.0.0 that is still open asks for an update and writes nothing', async ({ page, context }) => {
  const build = process.env.ANTRAGSHILFE_1_0_0;
  test.skip(!build, 'Set ANTRAGSHILFE_1_0_0 to the dist folder of that release.');
  const old = await context.newPage();
  await old.route('**/*', (route) => {
    const path = join(build, new URL(route.request().url()).pathname);
    return route.fulfill({ path: /\.\w+$/.test(path) && existsSync(path) ? path : join(build, 'index.html') });
  });
  await old.clock.setFixedTime(NOW);
  await old.goto('/');
  await button(old, 'I understand').click();
  await old.locator('[data-template-id="kindergeld"]').click();
  await button(old, 'Start').click();
  await old.getByLabel(/first name/i).fill('Olena');
  await button(old, 'Save and exit').click();
  await old.locator('[data-draft-id] button').first().click();
  await old.getByLabel(/first name/i).fill('Too late');
  const id = new URL(old.url()).pathname.split('/')[2];

  await page.goto('/');
  await acceptNewerDisclaimer(page, 1);
  await expect(page.locator('[data-draft-id]')).toHaveCount(1);
  // Headless windows never lose the focus.
  await page.evaluate(() => {
    document.hasFocus = () => false;
    dispatchEvent(new Event('blur'));
  });
  await old.locator('ion-footer .primary').click();
  await expect(old.getByRole('alert')).toContainText('Please update the app');
  await old.reload();
  await expect(old.getByRole('heading', { level: 1 })).toHaveText('Please update the app');
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({ 'CapacitorStorage.formatVersion': '2' });
  await page.reload();
  expect(await storedValue(page, id, 'firstName')).toBe('Olena');
});
