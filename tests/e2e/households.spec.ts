import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { button, field, heading, householdDraft, next, openApp, question, startForm, stored } from './support/app';
import { answerAsHousehold } from './support/driver';

const FAMILY = 'couple-two-children';
const jobcenterDraft = () => householdDraft(FAMILY, 'jobcenter-first', { id: 'first', status: 'complete' });
const tick = (page, name) => page.getByRole('checkbox', { name });
const newAnswers = async (page) => stored(page, `answers:${(await stored(page, 'drafts')).at(-1).id}`);

async function confirmTakeOver(page) {
  await button(page, 'Take over and begin').click();
  await expect(page.locator('[data-screen]')).toBeVisible();
}

async function reviewRenewal(page, source) {
  await openApp(page, { drafts: [source], path: '/draft/first/summary' });
  await button(page, 'Renew').click();
  await expect(heading(page)).toHaveText('Take over answers');
}

test('nothing is offered without a draft', async ({ page }) => {
  await openApp(page, { path: '/form/kindergeld' });
  await expect(button(page, 'Take over answers')).toHaveCount(0);
});

test('Start takes nothing from another draft', async ({ page }) => {
  await openApp(page, { drafts: [await jobcenterDraft()] });
  await startForm(page, 'kindergeld');
  await expect(field(page, 'firstName')).toHaveValue('');
  expect((await newAnswers(page)) ?? []).toEqual([]);
});

test('Kindergeld is picked, reviewed and finished in at most 20 screens, and the source stays', async ({ page }) => {
  const source = await jobcenterDraft();
  await openApp(page, { drafts: [await householdDraft('widow', 'grundsicherung'), source], path: '/form/kindergeld' });
  await button(page, 'Take over answers').click();
  await button(page, /Draft first/).click();
  await expect(page.locator('[data-group="mia"]')).toContainText('11.04.2017');
  await expect(page.getByText('DE94 1001 0010 0730 2145 69')).toBeVisible();
  await expect(page.getByText('685,00')).toHaveCount(0);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await stored(page, 'drafts')).toHaveLength(2);

  await button(page, 'Take over and begin').dblclick();
  await expect(field(page, 'firstName')).toHaveValue('Şule');
  expect(await answerAsHousehold(page, FAMILY, 'kindergeld')).toBeLessThanOrEqual(20);
  await button(page, 'Mark complete').click();
  await expect(page.getByText('100 % · Complete')).toBeVisible();

  expect(await stored(page, 'drafts')).toMatchObject([{}, source.draft, { templateId: 'kindergeld' }]);
  expect(await stored(page, 'answers:first')).toEqual(source.answers);
});

test('Renew asks for amounts again, with hints, and a skipped answer is edited from the Summary', async ({ page }) => {
  const source = await jobcenterDraft();
  await reviewRenewal(page, source);
  await confirmTakeOver(page);
  await field(page, 'grantPeriodEnd').fill('12.2027');
  await next(page);
  await question(page, 'housing').locator('input[value="rent"]').check();
  await next(page);
  await question(page, 'rentKind').getByRole('radio').first().check();
  await expect(field(page, 'baseRent')).toHaveValue('');
  await expect(question(page, 'baseRent')).toContainText('Your earlier answer: 685,00 €');
  expect(await answerAsHousehold(page, FAMILY, 'jobcenter-renewal')).toBeLessThanOrEqual(28);

  await page.locator('[data-answer="/street"] .row').click();
  await field(page, 'street').fill('Weserstraße');
  await next(page);
  await expect(page.locator('[data-answer="/street"]')).toContainText('Weserstraße');
  expect(await stored(page, 'answers:first')).toEqual(source.answers);

  await button(page, 'Mark complete').click();
  await button(page, 'Renew').click();
  await expect(heading(page)).toHaveText('Take over answers');
  await expect(page.getByText('Weserstraße')).toBeVisible();
});

test('a BG number that the family did not have is asked at the renewal', async ({ page }) => {
  const source = await jobcenterDraft();
  Object.assign(
    source.answers.find(({ questionId }) => questionId === 'bgNumber'),
    { value: '', waiver: 'notOwned' },
  );
  await reviewRenewal(page, source);
  await confirmTakeOver(page);
  await expect(field(page, 'bgNumber')).toHaveValue('');
  await expect(question(page, 'bgNumber').getByRole('checkbox')).not.toBeChecked();
});

test('a person and an address that are left out do not reach the new draft', async ({ page }) => {
  await reviewRenewal(page, await jobcenterDraft());
  await tick(page, 'Emre Yıldız').uncheck();
  await page.locator('[data-group="section:contact"]').getByRole('checkbox').uncheck();
  await expect(page.getByText('The people have changed')).toBeVisible();
  await confirmTakeOver(page);
  await expect(field(page, 'firstName')).toHaveValue('Şule');
  const taken = JSON.stringify(await newAnswers(page));
  expect(taken).toContain('Mia');
  expect(taken).not.toMatch(/emre|Sonnenallee/i);
});

test('a list that is asked again shows its earlier entries as a hint', async ({ page }) => {
  const source = await householdDraft(FAMILY, 'jobcenter-renewal', { id: 'first', status: 'complete' });
  await reviewRenewal(page, source);
  await confirmTakeOver(page);
  const hints = [];
  const onScreen = async () => hints.push(...(await question(page, 'renewalJobs').allInnerTexts()));
  await answerAsHousehold(page, FAMILY, 'jobcenter-renewal', { onScreen });
  expect(hints.join()).toMatch(/Your earlier answer:[^]*Bäckerei Morgenrot[^]*520,00 €/);
});

test('a source that is gone is explained', async ({ page }) => {
  await openApp(page, { path: '/form/kindergeld/take-over/gone' });
  await expect(heading(page)).toHaveText('Not found');
});
