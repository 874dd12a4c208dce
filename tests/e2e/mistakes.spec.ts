import { expect, test } from '@playwright/test';
import {
  alert,
  button,
  field,
  householdDraft,
  mainAction,
  next,
  openApp,
  question,
  stored,
  storedValue,
  toast,
} from './support/app';
import { openScreen, storedByEntry } from './support/screens';

const doubt = (within) => within.locator('[data-needs-check]');

test('"hallo" is no IBAN, and a wrong digit is put once and named again', async ({ page }) => {
  await openScreen(page, 'iban', { blank: true });
  await field(page, 'iban').fill('hallo');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText('not an IBAN');
  expect(await storedValue(page, 'd', 'iban')).toBeUndefined();

  await field(page, 'iban').fill('de40 1234 5678 0000 1234 57');
  await mainAction(page).click();
  await expect(alert(page)).toContainText('One digit is wrong');
  await button(alert(page), 'Fix').click();
  await expect(field(page, 'iban')).toBeFocused();
  await mainAction(page).click();
  await button(alert(page), 'Keep it').click();
  await expect(question(page, 'iban')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(doubt(question(page, 'iban'))).toBeVisible();
  await next(page);
  await page.goto('/draft/d/hand-in');
  await expect(doubt(page)).toContainText('One digit is wrong');
});

test('Arabic digits stand in the order typed, also when put into the middle', async ({ page }) => {
  await openScreen(page, 'iban', { blank: true, settings: { language: 'ar' } });
  await field(page, 'iban').pressSequentially('DE٨٩ ٠٠٤٤ ٠٥٣٢ ٠١٣٠ ٠٠');
  await field(page, 'iban').evaluate((input) => input.setSelectionRange(5, 5));
  for (const key of '٣٧٠٤ ') await page.keyboard.type(key);
  await expect(field(page, 'iban')).toHaveValue('DE89 3704 0044 0532 0130 00');
});

for (const [id, typed, message] of [
  ['employedFrom', '1.1.1970', /younger/],
  ['birthDate', '1.1.1995', /twelve|12/i],
  ['taxId', undefined, /twice|another|same/i],
]) {
  test(`an implausible ${id} is pointed out on its screen`, async ({ page }) => {
    await openScreen(page, id === 'birthDate' ? 'people' : id);
    await field(page, id)
      .last()
      .fill(typed ?? (await field(page, id).first().inputValue()));
    await expect(doubt(question(page, id).last()).first()).toContainText(message);
    await mainAction(page).click();
    await expect(alert(page)).toContainText(message);
  });
}

test('an application for Kindergeld without a child says so, and is not completed', async ({ page }) => {
  const change = (draft) => (draft.answers.find(({ questionId }) => questionId === 'people').value = 'emre');
  await openScreen(page, 'people', { form: 'kindergeld', change });
  await expect(doubt(page)).toContainText(/child/i);
  await page.goto('/draft/d/summary');
  await button(page, 'Mark complete').click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect((await stored(page, 'drafts'))[0].status).toBe('draft');
});

test('Arabic free text is kept, with help to put it into German', async ({ page, context }) => {
  await context.route('https://translate.google.com/**', (route) => route.fulfill({ body: 'stand-in' }));
  await context.grantPermissions(['clipboard-write']);
  await openScreen(page, 'remarks', { household: 'widow', form: 'grundsicherung' });
  await field(page, 'remarks').fill('أنا مريضة');
  await expect(doubt(page)).toContainText('in German');
  await button(question(page, 'remarks'), 'Put my text into German').click();
  await expect(alert(page)).toContainText('أنا مريضة');
  const [translator] = await Promise.all([context.waitForEvent('page'), button(alert(page), 'Continue').click()]);
  await translator.waitForURL(/tl=de/);
  await translator.close();
  await mainAction(page).click();
  await button(alert(page), 'Keep it').click();
  await expect.poll(() => storedByEntry(page, 'remarks')).toEqual({ '': 'أنا مريضة' });
});

test('"Show German" covers errors and buttons, and stays on', async ({ page }) => {
  await openScreen(page, 'iban');
  await page.getByRole('switch', { name: 'Show German' }).click();
  await expect(mainAction(page)).toContainText('Weiter');
  await field(page, 'iban').fill('hallo');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText('Das ist keine IBAN');
  await page.reload();
  await expect(mainAction(page)).toContainText('Weiter');
});

test.describe('the end of the award', () => {
  const endField = (page) => page.getByLabel('Award ends on');
  const storedEnd = async (page) => (await stored(page, 'drafts'))[0].awardEndsOn;

  test.beforeEach(async ({ page }) => {
    const draft = await householdDraft('single', 'jobcenter-first', {
      id: 'd',
      status: 'complete',
      awardEndsOn: '2027-06-30',
    });
    await openApp(page, { drafts: [draft], path: '/draft/d/summary' });
    await button(page, 'Change dates').click();
  });

  test('is read with a short year, also when Back follows at once', async ({ page }) => {
    await endField(page).fill('31.01.27');
    await button(page, 'Back').click();
    await expect.poll(() => storedEnd(page)).toBe('2027-01-31');
  });

  test('stays as it was when an edit ends in no date, and says so', async ({ page }) => {
    await endField(page).fill('3.06.2027');
    await endField(page).fill('31.06.2027');
    await button(page, 'Back').click();
    await expect(toast(page)).toContainText('does not exist');
    expect(await storedEnd(page)).toBe('2027-06-30');
  });
});
