import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { button, field, heading, householdDraft, next, openApp, question, startForm, stored } from './support/app';
import { answerAsHousehold } from './support/driver';
import { confirmReview } from './support/review';

const FAMILY = 'couple-two-children';
const jobcenterDraft = (fields = {}) =>
  householdDraft(FAMILY, 'jobcenter-first', {
    id: 'first',
    householdId: 'yildiz',
    applicantName: 'Şule Yıldız',
    status: 'complete',
    createdAt: '2026-02-01T09:00:00.000Z',
    ...fields,
  });
const widowDraft = (id = 'widow', applicantName = 'Irmgard Böhm') =>
  householdDraft('widow', 'grundsicherung', { id, householdId: id, applicantName });
const newDraft = async (page) => (await stored(page, 'drafts')).at(-1);
const newAnswers = async (page) => stored(page, `answers:${(await newDraft(page)).id}`);
const reply = (group, name) => group.getByRole('radio', { name }).check();
const group = (page, key) => page.locator(`[data-group="${key}"]`);

async function reviewRenewal(page, source) {
  await openApp(page, { drafts: [source], path: '/draft/first/summary' });
  await button(page, 'Renew').click();
  await expect(heading(page)).toHaveText('Is this still right?');
}

test('without a draft nothing is offered, and the word household is not met', async ({ page }) => {
  await openApp(page, { path: '/form/kindergeld' });
  await expect(button(page, 'Use my answers')).toHaveCount(0);
  await expect(page.getByLabel('Who is the application for?')).toHaveCount(0);
});

test('Start takes nothing from another draft, and stays in the household', async ({ page }) => {
  await openApp(page, { drafts: [await jobcenterDraft()] });
  await startForm(page, 'kindergeld');
  await expect(field(page, 'firstName')).toHaveValue('');
  expect((await newAnswers(page)) ?? []).toEqual([]);
  expect(await newDraft(page)).toMatchObject({ householdId: 'yildiz' });
});

test('an application for someone else begins a second household', async ({ page }) => {
  await openApp(page, { drafts: [await jobcenterDraft()], path: '/form/kindergeld' });
  await page.getByLabel('Who is the application for?').selectOption({ label: 'For someone else' });
  await expect(button(page, 'Use my answers')).toHaveCount(0);
  await button(page, 'Start').click();
  await expect(field(page, 'firstName')).toHaveValue('');
  expect((await newDraft(page)).householdId).not.toBe('yildiz');
});

test('Kindergeld is reviewed and finished in at most 10 screens, and the first draft stays', async ({ page }) => {
  const source = await jobcenterDraft();
  await openApp(page, { drafts: [await widowDraft(), source], path: '/form/kindergeld' });
  await page.getByLabel('Who is the application for?').selectOption({ label: 'Şule Yıldız' });
  await button(page, 'Use my answers').click();
  await expect(group(page, 'mia')).toContainText('11.04.2017');
  await expect(page.getByText('DE94 1001 0010 0730 2145 69')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await stored(page, 'drafts')).toHaveLength(2);

  await confirmReview(page);
  expect(1 + (await answerAsHousehold(page, FAMILY, 'kindergeld'))).toBeLessThanOrEqual(10);
  await button(page, 'Mark complete').click();
  await expect.poll(async () => (await newDraft(page)).status).toBe('complete');
  expect(await stored(page, 'drafts')).toMatchObject([{}, source.draft, { householdId: 'yildiz' }]);
  expect(await stored(page, 'answers:first')).toEqual(source.answers);
});

test('amounts are shown with their date, and a changed one is asked with a hint', async ({ page }) => {
  await reviewRenewal(page, await jobcenterDraft({ awardEndsOn: '2027-01-31' }));
  const home = page.locator('[data-group]', { hasText: '685,00' });
  await expect(home).toContainText('As of 05.01.2027');
  await button(page, 'Confirm and begin').click();
  await expect(home.getByRole('alert')).toBeVisible();
  expect(await stored(page, 'drafts')).toHaveLength(1);

  await reply(home, 'Something changed');
  await confirmReview(page);
  const answers = await newAnswers(page);
  expect(answers).toContainEqual(expect.objectContaining({ questionId: 'grantPeriodEnd', value: '2027-01' }));
  expect(JSON.stringify(answers)).not.toContain('685.00');
  const hints = [];
  const onScreen = async () => hints.push(...(await question(page, 'baseRent').allInnerTexts()));
  await answerAsHousehold(page, FAMILY, 'jobcenter-renewal', { onScreen });
  expect(hints.join()).toContain('685,00 €');
});

test('who moved out leaves the new draft, and a child of whom something changed stays', async ({ page }) => {
  await reviewRenewal(page, await jobcenterDraft());
  await reply(group(page, 'emre'), 'Moved out');
  await reply(group(page, 'mia'), 'Something changed');
  await page.getByRole('checkbox', { name: 'Someone has joined' }).check();
  await confirmReview(page);
  const taken = JSON.stringify(await newAnswers(page));
  expect(taken).toContain('Mia');
  expect(taken).not.toMatch(/emre/i);
  while ((await question(page, 'people').count()) === 0) await next(page);
  await expect(question(page, 'people')).not.toContainText('Emre');
});

test('a renewal that was begun empty ends the notice once it is handed in', async ({ page }) => {
  const first = await jobcenterDraft({ awardEndsOn: '2027-01-31' });
  const renewal = await householdDraft(FAMILY, 'jobcenter-renewal', {
    householdId: 'yildiz',
    handedInOn: '2027-01-04',
  });
  await openApp(page, { drafts: [first, renewal] });
  await expect(page.locator('[data-draft-id]')).toHaveCount(2);
  await expect(page.getByText('The award ends on')).toHaveCount(0);
});

test('an adviser with 30 households finds one, sees nothing of the others, and deletes it', async ({ page }) => {
  const others = await Promise.all(Array.from({ length: 29 }, (_, n) => widowDraft(`w${n}`, `Klientin ${n}`)));
  await openApp(page, { drafts: [await jobcenterDraft(), ...others] });
  await expect(page.locator('[data-household-id]')).toHaveCount(30);
  await page.getByRole('searchbox').fill('sule yildiz');
  await expect(page.locator('[data-household-id]')).toHaveCount(1);
  await page.locator('[data-household-id]').click();
  await expect(page.locator('[data-draft-id]')).toHaveCount(1);
  await expect(page.getByText(/Klientin|Draft w/)).toHaveCount(0);

  await button(page, 'Delete household').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.locator('[data-household-id]')).toHaveCount(29);
  expect(await stored(page, 'answers:first')).toBeNull();
});

test('a household that is gone is explained', async ({ page }) => {
  await openApp(page, { path: '/form/kindergeld/review/gone' });
  await expect(heading(page)).toHaveText('Not found');
});
