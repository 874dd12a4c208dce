import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { decryptBackup, encryptBackup } from '../../src/storage/backup/encryption';
import { alert, button, heading, mainAction, openApp, stored, storedDraft, toast } from './support/app';
import {
  choose,
  documentOf,
  download,
  lock,
  openBackupPage,
  password,
  PASSWORD,
  share,
  twoHouseholds,
  unlock,
} from './support/backup';
import { openPhoneApp } from './support/phoneApp';
import { breakStorage, storedKeys } from './support/storage';

const QUICK = 2;

const asStored = (value) => JSON.parse(JSON.stringify(value));
const fileOf = async (drafts, documents = []) =>
  Buffer.from(await (await encryptBackup({ drafts, documents }, PASSWORD, QUICK)).arrayBuffer());
const named = (id, firstName) => storedDraft('kindergeld', { id, title: id }, [['firstName', firstName, 'applicant']]);
async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('export, Delete all data and import restore every draft exactly', async ({ page }) => {
  const drafts = await twoHouseholds();
  await openApp(page, { drafts });
  await openBackupPage(page);
  await expect(heading(page)).toHaveText('Backup file');
  await expectAccessible(page);
  await button(page, 'Make a backup file').click();
  await expect(page.getByText('Drafts in the file: 2')).toBeVisible();
  await expectAccessible(page);
  await lock(page);
  const file = await download(page);

  await page.goto('/settings');
  await button(page, 'Delete all data').click();
  await button(alert(page), 'Continue').click();
  await button(alert(page), 'Delete').click();
  await button(page, 'I understand').click();
  await openBackupPage(page);
  await expect(button(page, 'Make a backup file')).toBeHidden();
  await unlock(page, file, `${PASSWORD.normalize('NFD')} `);
  await expect(page.getByRole('listitem')).toContainText(['Familie <b>Yıldız</b>', 'Mutter'], { timeout: 30_000 });
  await expectAccessible(page);
  expect(await stored(page, 'drafts')).toBeNull();

  await button(page, 'Add drafts').click();
  await expect(toast(page)).toContainText('Drafts added: 2');
  await expect(page.locator('[data-draft-id]')).toHaveCount(2);
  expect(await stored(page, 'drafts')).toEqual(asStored(drafts.map(({ draft }) => draft)));
  for (const { draft, answers } of drafts) expect(await stored(page, `answers:${draft.id}`)).toEqual(asStored(answers));
});

test('a Summary saves its own draft alone, behind a password typed twice', async ({ page }) => {
  await openApp(page, { drafts: [await named('A', 'Olena'), await named('B', 'Omar')], path: '/draft/B/summary' });
  await button(page, 'Save as a backup file').click();
  await password(page).fill('short');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  await password(page).fill(PASSWORD);
  await password(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('The two passwords are not the same.');
  await expect(password(page)).toHaveAttribute('type', 'password');
  await page.getByLabel('Show password').check();
  await expect(password(page)).toHaveAttribute('type', 'text');
  await lock(page);
  const file = await download(page);
  await button(page, 'Back').click();
  await expect(heading(page)).toHaveText('Summary');

  await page.goto('/backup');
  await unlock(page, file);
  await expect(page.getByRole('listitem')).toHaveText([/^B.*Already on this device/], { timeout: 30_000 });
  await expect(mainAction(page)).toHaveText('Go to Home');
});

test('an import overwrites nothing', async ({ page }) => {
  await openApp(page, { drafts: [await named('A', 'Olena'), await named('B', 'Omar')], path: '/backup' });
  await unlock(page, await fileOf([await named('A', 'Olena'), await named('B', 'Umar'), await named('C', 'Mia')]));
  await expect(page.getByRole('listitem')).toContainText(['Already on', 'Both will be kept', 'Will be added']);
  await button(page, 'Add drafts').dblclick();
  await expect(page.locator('[data-draft-id]')).toHaveCount(4);
  const names = (await stored(page, 'drafts')).map(
    async ({ id, title }) => `${title}: ${(await stored(page, `answers:${id}`))[0].value}`,
  );
  expect(await Promise.all(names)).toEqual(['A: Olena', 'B: Omar', 'B (copy): Umar', 'C: Mia']);
});

test('an import that does not fit adds nothing', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await breakStorage(page, 'put', 'answers:widow.*', 'QuotaExceededError');
  const before = await storedKeys(page);
  await unlock(page, await fileOf([await named('A', 'Olena'), ...(await twoHouseholds())]));
  await button(page, 'Add drafts').click();
  await expect(page.getByRole('alert')).toContainText('The storage is full');
  expect(await stored(page, 'drafts')).toEqual([]);
  expect(await storedKeys(page)).toEqual(before);
});

test('each bad file gets its own message', async ({ page }) => {
  const file = await fileOf([await named('A', 'Olena')]);
  const message = page.getByRole('alert');
  await openApp(page, { path: '/backup' });

  await choose(page, Buffer.from('%PDF-1.7'));
  await expect(message).toContainText('not a backup file');
  writeFileSync(test.info().outputPath('large'), file);
  truncateSync(test.info().outputPath('large'), 500_000_001);
  await choose(page, test.info().outputPath('large'));
  await expect(message).toContainText('at most 500 MB');
  await choose(page, Buffer.from(file.toString('latin1').replace(` ${QUICK}\n`, ' 30\n'), 'latin1'));
  await expect(message).toContainText('not a backup file');
  await unlock(page, file.subarray(0, -1));
  await expect(message).toContainText('incomplete or damaged');
  await button(page, 'Back').click();
  await unlock(page, readFileSync('tests/fixtures/newer-format.age'));
  await expect(message).toContainText('newer version');
  await button(page, 'Back').click();

  const crowd = Array.from({ length: 5000 }, (_, n) => n.toString(36)).join();
  await unlock(page, await fileOf([await storedDraft('kindergeld', {}, [['people', crowd]])]));
  await expect(message).toContainText('at most 40 entries');
  await button(page, 'Back').click();

  await unlock(page, file, 'Grüne Tür am Hof');
  await expect(message).toContainText('This password does not fit');
  await password(page).fill(PASSWORD);
  await password(page).press('Enter');
  await expect(heading(page)).toHaveText('Drafts in the file: 1');
});

for (const [platform, pages] of [
  ['web', 300],
  ['android', 12],
]) {
  test(`${pages} pages go into a backup and come out whole, on ${platform}`, async ({ page }) => {
    const contents = Array.from({ length: pages }, (_, n) => randomBytes(n === 0 ? 7_000_000 : 300_000));
    const documents = contents.map((bytes, order) => documentOf(`page-${order}`, bytes, { order }));
    writeFileSync(test.info().outputPath('in.age'), await fileOf([await named('A', 'Olena')], documents));
    const phone = platform === 'web' ? await openApp(page) : await openPhoneApp(page, platform);
    await openBackupPage(page);
    await unlock(page, test.info().outputPath('in.age'));
    await expect(page.getByText(`Documents to add: ${pages}`)).toBeVisible({ timeout: 60_000 });
    await button(page, 'Add drafts').click();
    await expect(toast(page)).toContainText('Drafts added: 1', { timeout: 60_000 });
    for (const sealed of phone?.files.values() ?? []) expect(sealed.includes(contents[1].subarray(0, 16))).toBe(false);

    await page.goto('/backup/all');
    await expect(page.getByLabel(/With photos and documents \(\d+ MB/)).toBeChecked();
    await lock(page);
    const made = await decryptBackup(new Blob([await (phone ? share(page, phone) : download(page))]), PASSWORD);
    const same = made.documents.map(async ({ content }, n) =>
      contents[n].equals(Buffer.from(await content.arrayBuffer())),
    );
    expect(await Promise.all(same)).toEqual(contents.map(() => true));
  });
}

test('a phone’s full disk is named, and the same file finishes the import later', async ({ page }) => {
  const phone = await openPhoneApp(page, 'android');
  await openBackupPage(page);
  await unlock(page, await fileOf([await named('A', 'Olena')], [documentOf('page', 'A proof')]));
  const makeRoom = phone.fail(
    'Filesystem.writeFile',
    "'writeFile' failed with: write failed: ENOSPC",
    'OS-PLUG-FILE-0013',
  );
  await button(page, 'Add drafts').click();
  await expect(page.getByRole('alert')).toContainText('The storage is full');
  makeRoom();
  await button(page, 'Add drafts').click();
  await expect(page.locator('[data-draft-id]')).toHaveCount(1);
  expect(phone.files.size).toBe(1);
});

test('an adviser saves one household, and may leave out its documents', async ({ page }) => {
  const client = (id, applicantName) => storedDraft('kindergeld', { id, householdId: id, applicantName });
  await openApp(page, { path: '/backup' });
  const drafts = [await client('A', 'Olena'), await client('B', 'Omar')];
  await unlock(page, await fileOf(drafts, [documentOf('page', 'A proof', { householdId: 'B' })]));
  await button(page, 'Add drafts').click();
  await expect(toast(page)).toContainText('Drafts added: 2');
  await page.goto('/backup/all');
  await page.getByLabel('Whose drafts?').selectOption('Omar');
  await page.getByLabel(/With photos/).uncheck();
  await lock(page);
  const made = await decryptBackup(new Blob([await download(page)]), PASSWORD);
  expect(made).toMatchObject({ drafts: [{ draft: { id: 'B' } }], documents: [] });
});

test('a browser that may evict the data asks for a backup once there is real work', async ({ page }) => {
  const notice = page.getByText('This browser may delete your drafts');
  await page.addInitScript(() => {
    navigator.storage.persist = navigator.storage.persisted = async () => 'isKept' in sessionStorage;
  });
  await openApp(page, { drafts: [await storedDraft('kindergeld', { progress: 5 })] });
  await expect(notice).toBeHidden();
  await openApp(page, { drafts: await twoHouseholds() });
  await expect(notice).toBeVisible();

  await page.evaluate(() => {
    async function prompt() {
      sessionStorage.isKept = 'yes';
      dispatchEvent(new Event('appinstalled'));
    }
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install the app').click();
  await expect(notice).toBeHidden();

  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await button(page, 'Save as a backup file').click();
  await lock(page);
  await download(page);
  await expect.poll(async () => (await stored(page, 'settings')).evictionSettledAt).toBeTruthy();
  await button(page, 'Back').click();
  await expect(notice).toBeHidden();
});
