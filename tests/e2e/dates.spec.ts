import { expect, test } from '@playwright/test';
import { encryptBackup } from '../../src/storage/backup/encryption';
import { alert, button, heading, householdDraft, mainAction, NOW, openApp, stored, storedValues } from './support/app';
import { emulatePhone, platforms } from './support/phone';
import { confirmReview } from './support/review';

const completeDraft = (fields = {}, form = 'jobcenter-first') =>
  householdDraft('couple-two-children', form, { id: 'first', title: 'Our claim', status: 'complete', ...fields });
const endField = (page) => page.getByLabel('Award ends on');
const remind = (page) => page.getByRole('checkbox', { name: /Remind me/ });
const notice = (page) => page.locator('.notice', { hasText: /The award end/ });

test('dates are checked and kept, and Home shows an end that is near', async ({ page }) => {
  await openApp(page, { drafts: [await completeDraft()], path: '/draft/first/summary' });
  await button(page, 'Add dates').click();
  await page.getByLabel('Handed in on').fill('6.1.2027');
  await endField(page).fill('31.2.2027');
  await endField(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText([/future/, /date/]);
  expect((await stored(page, 'drafts'))[0]).not.toHaveProperty('awardEndsOn');

  await page.getByLabel('Handed in on').fill('3.8.2026');
  await endField(page).fill('31.1.2027');
  await expect(page.getByText(/January.*2027/)).toBeVisible();
  await expect(remind(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(notice(page)).toBeVisible();
  await page.reload();
  await expect(notice(page)).toContainText('The award ends on 31.01.2027');
  expect(await stored(page, 'drafts')).toMatchObject([
    { status: 'complete', handedInOn: '2026-08-03', awardEndsOn: '2027-01-31' },
  ]);
});

test('the notice leads to the renewal, and stays until that is handed in', async ({ page }) => {
  await openApp(page, { drafts: [await completeDraft({ awardEndsOn: '2026-12-31' })] });
  await expect(notice(page)).toContainText('The award ended on 31.12.2026');
  await button(page, 'Renew').click();
  await confirmReview(page);
  await button(page, 'Save and exit').click();
  await button(notice(page), 'Open the new application').click();
  await expect(page.locator('[data-question-id="grantPeriodEnd"]')).toBeVisible();

  const [first, begun] = await stored(page, 'drafts');
  const renewal = await completeDraft({ ...begun, status: 'complete' }, 'jobcenter-renewal');
  await openApp(page, { drafts: [await completeDraft(first), renewal], path: `/draft/${begun.id}/summary` });
  await button(page, 'Add dates').click();
  await page.getByLabel('Handed in on').fill('05.01.2027');
  await button(page, 'Back').click();
  await expect(page.getByText('Our claim')).toHaveCount(1);
  await expect(notice(page)).toHaveCount(0);
});

test('a form without a renewal points to the office, and its notice can be put away', async ({ page }) => {
  await openApp(page, { drafts: [await completeDraft({ awardEndsOn: '2027-01-31' }, 'kindergeld')] });
  await expect(notice(page)).toContainText('Ask the office');
  await button(notice(page), 'Done').click();
  await button(alert(page), 'Remove').click();
  await expect(notice(page)).toHaveCount(0);
});

for (const platform of platforms) {
  test.describe(platform, () => {
    async function launchWith(page, fields, notifications = {}) {
      const phone = await emulatePhone(page, platform);
      Object.assign(phone.notifications, notifications);
      for (const entry of Object.entries(storedValues([await completeDraft(fields)]))) phone.preferences.set(...entry);
      await page.clock.setFixedTime(NOW);
      await phone.launch();
      await expect(heading(page)).toHaveText('Antragshilfe');
      const pending = () => [...phone.notifications.pending.values()];
      return { phone, pending, times: () => pending().map(({ schedule }) => new Date(schedule.at).toISOString()) };
    }
    const WANTED = { awardEndsOn: '2027-04-30', remind: true };
    const AT_TEN_IN_BERLIN = ['2027-03-19T09:00:00.000Z', '2027-04-16T08:00:00.000Z'];

    test('reminders are opt-in, say nothing personal, follow the date and go with the draft', async ({ page }) => {
      const { phone, pending, times } = await launchWith(page, { awardEndsOn: '2027-04-30' });
      await button(page, 'Summary').click();
      await expect(remind(page)).not.toBeChecked();
      expect(phone.notifications.permission).toBe('prompt');

      await remind(page).click();
      await expect.poll(times).toEqual(AT_TEN_IN_BERLIN);
      await expect(page.getByText('Next reminder: 19.03.2027')).toBeVisible();
      expect(pending().map(({ title, body }) => `${title}: ${body}`)).toEqual([
        'Antragshilfe: A deadline ends on 30.04.2027. Open the app.',
        'Antragshilfe: A deadline ends on 30.04.2027. Open the app.',
      ]);
      expect(pending()[0].sound).toBe(platform === 'ios' ? 'default' : undefined);
      await expect(page.getByText('Android stops reminders')).toHaveCount(platform === 'android' ? 1 : 0);

      await button(page, 'Change dates').click();
      await endField(page).fill('31.01.2027');
      await endField(page).blur();
      await expect.poll(times).toEqual(['2027-01-17T09:00:00.000Z']);
      await remind(page).click();
      await expect.poll(times).toEqual([]);
      await remind(page).click();
      await expect.poll(times).toHaveLength(1);
      await button(page, 'Delete').click();
      await expect.poll(times).toEqual([]);
    });

    test('a start restores lost reminders, and Delete all data removes them', async ({ page }) => {
      const { phone, times } = await launchWith(page, WANTED, { permission: 'granted' });
      await expect.poll(times).toEqual(AT_TEN_IN_BERLIN);
      await button(page, 'Settings').click();
      await button(page, 'Delete all data').click();
      await expect(button(page, 'I understand')).toBeVisible();
      await expect.poll(times).toEqual([]);
      await expect.poll(() => phone.callsTo('LocalNotifications.removeAllDeliveredNotifications')).toHaveLength(1);
    });

    test('an imported draft and an imported letter get their reminders', async ({ page }) => {
      const { times } = await launchWith(page, {}, { permission: 'granted' });
      const imported = await completeDraft({ ...WANTED, id: 'imported' });
      const received = { kind: 'hearing', date: '2027-01-04', printedDay: '2027-01-11' };
      const letter = {
        ...imported.draft,
        id: 'letter',
        title: 'Anhörung',
        templateId: 'received',
        received,
        dueOn: '2027-01-11',
        awardEndsOn: undefined,
      };
      const backup = { drafts: [imported, { draft: letter, answers: [] }], documents: [] };
      const buffer = Buffer.from(await (await encryptBackup(backup, 'a long password', 2)).arrayBuffer());
      await button(page, 'Settings').click();
      await button(page, 'Backup file').click();
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Open a backup/).click()]);
      await chooser.setFiles({ name: 'backup.age', mimeType: 'application/octet-stream', buffer });
      await page.getByLabel('Password', { exact: true }).fill('a long password');
      await button(page, 'Open the file').click();
      await expect(page.getByText('Our claim')).toBeVisible();
      await mainAction(page).click();
      await expect.poll(times).toEqual(['2027-01-09T09:00:00.000Z', ...AT_TEN_IN_BERLIN]);
    });

    test('a draft from another phone asks for the permission only on a tap', async ({ page }) => {
      const { phone, times } = await launchWith(page, WANTED);
      await button(page, 'Summary').click();
      await expect(page.getByText('not allowed to show notifications')).toBeVisible();
      expect(phone.notifications.permission).toBe('prompt');
      await button(page, 'Allow notifications').click();
      await expect.poll(times).toEqual(AT_TEN_IN_BERLIN);
    });

    test('a refusal leaves the notice working, and a later permission is picked up', async ({ page }) => {
      const { phone, times } = await launchWith(page, { awardEndsOn: '2027-01-31' }, { userAllows: false });
      await button(page, 'Summary').click();
      await remind(page).click();
      await button(page, 'Allow notifications').click();
      await expect.poll(() => phone.callsTo('NativeSettings.open')).toHaveLength(1);
      await button(page, 'Back').click();
      await expect(notice(page)).toBeVisible();
      expect(times()).toEqual([]);

      phone.notifications.permission = 'granted';
      await phone.emit('App', 'resume');
      await expect.poll(times).toHaveLength(1);
    });

    test('a reminder that could not be set says so, and can be tried again', async ({ page }) => {
      const { phone, times } = await launchWith(page, { awardEndsOn: '2027-04-30' });
      const mend = phone.fail('LocalNotifications.schedule');
      await button(page, 'Summary').click();
      await remind(page).click();
      await expect(page.getByText('The reminder could not be set')).toBeVisible();
      mend();
      await button(page, 'Try again').click();
      await expect.poll(times).toEqual(AT_TEN_IN_BERLIN);
    });
  });
}
