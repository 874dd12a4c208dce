import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { textOf } from '../pdf/support/readPdf';
import { button, field, heading, mainAction, next, NOW, startForm } from './support/app';
import { unlock } from './support/backup';
import { answerAsHousehold } from './support/driver';
import { printFile } from './support/handIn';
import { emulatePhone, platforms } from './support/phone';
import { draftOnHome, firstName, openFirstQuestion, reopenDraft } from './support/phoneApp';

async function savedName(page, platform) {
  const phone = await openFirstQuestion(page, platform);
  await firstName(page).fill('Olena');
  await button(page, 'Save and exit').click();
  await expect(draftOnHome(page)).toBeVisible();
  return phone;
}

for (const platform of platforms) {
  test.describe(platform, () => {
    test('a whole application stays sealed on the phone, and Delete all data leaves nothing', async ({
      page,
      baseURL,
    }) => {
      const phone = await emulatePhone(page, platform);
      const [requests, errors] = [[], []];
      page.context().on('request', (request) => requests.push(request.url()));
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
      await page.clock.setFixedTime(NOW);
      await phone.launch();
      await expect(page.getByText('stored only on this phone, encrypted')).toBeVisible();
      await button(page, 'I understand').click();
      await startForm(page, 'kindergeld');
      await answerAsHousehold(page, 'couple-two-children', 'kindergeld');
      await button(page, 'Mark complete').click();
      await expect(page.getByText('nothing has been sent yet')).toBeVisible();

      await phone.launch();
      await draftOnHome(page).click();
      await button(page, 'Copy all').click();
      await expect.poll(() => phone.clipboard).toContain('Şule');
      await page.getByRole('button', { name: /^Hand in/ }).click();
      expect(await textOf((await printFile(page, phone)).bytes)).toMatch(/Şule.*Mia/s);

      const written = phone.callsTo('Preferences.set');
      expect(written.map(({ key }) => key.split(':')[0])).toEqual(
        expect.arrayContaining(['settings', 'drafts', 'answers']),
      );
      for (const { value } of written) {
        expect(value).toMatch(/^sealed1:[\da-f-]{36}:[\w+/]{16}:[\w+/]+=*$/);
        expect(Buffer.from(value.split(':')[3], 'base64').toString()).not.toMatch(/Şule|questionId|kindergeld/);
      }
      expect(await page.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);
      expect(requests.filter((url) => !url.replace(/^blob:/, '').startsWith(baseURL))).toEqual([]);
      expect(phone.calls.filter(({ plugin }) => ['CapacitorHttp', 'Browser'].includes(plugin))).toEqual([]);

      await phone.launch();
      await button(page, 'Settings').click();
      await button(page, 'Delete all data').click();
      await expect(button(page, 'I understand')).toBeVisible();
      await expect.poll(() => [phone.preferences.size, phone.keychain.size, phone.files.size]).toEqual([0, 0, 0]);
      expect(errors).toEqual([]);
    });

    test('a key that cannot be read just now is retried, and nothing changes', async ({ page }) => {
      const phone = await savedName(page, platform);
      const before = [new Map(phone.preferences), new Map(phone.keychain)];
      phone.keychainLocked = true;
      await phone.launch();
      await expect(heading(page)).toHaveText('Your data cannot be read just now');
      expect([phone.preferences, phone.keychain]).toEqual(before);

      phone.keychainLocked = false;
      await button(page, 'Try again').click();
      await draftOnHome(page).click();
      await expect(firstName(page)).toHaveValue('Olena');
    });

    test('data whose key is gone is explained and kept, and the app can be used again', async ({ page }) => {
      const phone = await savedName(page, platform);
      const before = new Map(phone.preferences);
      phone.keychain.clear();
      await phone.launch();
      await expect(page.getByRole('alert')).toContainText('its key is not on this device');
      await button(page, 'I understand').click();
      await button(page, 'Close').click();
      await startForm(page, 'kindergeld');
      await field(page, 'lastName').fill('Kowal');
      await next(page);

      await reopenDraft(page, phone);
      await expect(field(page, 'birthDate')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);
      const keys = [...phone.preferences.keys()];
      for (const [key, sealed] of before) {
        const isKept =
          phone.preferences.get(key) === sealed || keys.some((other) => other.startsWith(`setAside:${key}:`));
        expect(isKept, key).toBe(true);
      }
    });

    test('Delete all data deletes the answers even if the notifications and files fail', async ({ page }) => {
      const phone = await savedName(page, platform);
      ['LocalNotifications.cancelAll', 'Filesystem.rmdir'].forEach((call) => phone.fail(call));
      await button(page, 'Settings').click();
      await button(page, 'Delete all data').click();
      await expect(button(page, 'I understand')).toBeVisible();
      await expect(page.locator('ion-toast')).toBeVisible();
      expect([phone.preferences.size, phone.keychain.size]).toEqual([0, 0]);
    });

    test('a refused write keeps the screen, and Next tries again', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform);
      await firstName(page).fill('Olena');
      const repair = phone.fail('Preferences.set');
      await mainAction(page).click();
      await expect(page.getByRole('alert')).toContainText('Could not save – try again');
      await expect(firstName(page)).toHaveValue('Olena');

      repair();
      await next(page);
      await reopenDraft(page, phone);
      await button(page, 'Back').click();
      await expect(firstName(page)).toHaveValue('Olena');
    });
  });
}

test('a full disk, of which Preferences says nothing, is told when the app comes back', async ({ page }) => {
  const phone = await openFirstQuestion(page, 'android');
  await expect.poll(() => phone.callsTo('Filesystem.deleteFile')).toHaveLength(1);
  expect(phone.files.size).toBe(0);
  await expect(page.locator('ion-toast')).toHaveCount(0);

  phone.fail('Filesystem.writeFile', "'writeFile' failed with: write failed: ENOSPC", 'OS-PLUG-FILE-0013');
  await phone.emit('App', 'resume');
  await expect(page.locator('ion-toast')).toContainText('New answers may be lost');
});

for (const way of ['Start afresh', 'Open a backup file']) {
  test(`a Keystore key that is broken for good leads on with “${way}”`, async ({ page }) => {
    const phone = await savedName(page, 'android');
    const before = new Map(phone.preferences);
    phone.brokenKeys = new Set(phone.keychain.keys());
    await phone.launch();
    await expect(heading(page)).toHaveText('Your data can no longer be opened');
    expect(phone.preferences).toEqual(before);

    await button(page, way).click();
    await button(page, 'I understand').click();
    expect(phone.callsTo('Dialog.confirm')).toMatchObject([{ message: expect.stringContaining('deleted for good') }]);
    if (way === 'Start afresh') return startForm(page, 'kindergeld');
    await unlock(page, readFileSync('tests/fixtures/format-1/backup.age'));
    await button(page, 'Add drafts').click({ timeout: 30_000 });
    await expect(page.locator('[data-draft-id]')).toHaveCount(2);
  });
}
