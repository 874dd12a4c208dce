import { expect, test } from '@playwright/test';
import { content } from '../../scripts/content/diskContent';
import {
  alert,
  back,
  button,
  field,
  heading,
  householdDraft,
  next,
  openApp,
  openThenGoOffline,
  question,
  startForm,
  stored,
  storedDraft,
  storedValue,
  toast,
} from './support/app';
import { everything } from './support/database';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const FOLLOW_UPS = ['otherIncomePayer', 'otherIncomeReference', 'otherIncomeAmount'];
const row = (page, questionId) => page.locator(`[data-answer$="/${questionId}"]`);
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const atOtherIncome = { id: 'd', currentQuestionId: 'otherIncome', currentEntryId: 'applicant' };

async function editFromSummary(page, questionId, value) {
  await row(page, questionId).getByRole('button').first().click();
  await field(page, questionId).selectOption(value);
  await next(page);
}

test('1. a fresh install leads from the disclaimer to an empty Home', async ({ page }) => {
  await page.goto('/settings');
  for (const statement of [
    /no tie to any government authority/,
    /no liability/,
    /No legal advice/,
    /stored only in this browser/,
  ]) {
    await expect(page.getByText(statement)).toBeVisible();
  }
  await button(page, 'I understand').click();
  await expect(page.getByText('No drafts yet – pick a form to start.')).toBeVisible();
  for (const name of [/^Citizen's benefit/, /^Social benefits/, /^Child benefits/])
    await expect(page.getByRole('heading', { name })).toBeVisible();
  expect((await stored(page, 'settings')).disclaimerAcceptedAt).toMatch(/^\d{4}-/);
});

test('the disclaimer returns for someone who accepted that of 1.0.0', async ({ page }) => {
  await openApp(page, { settings: { disclaimerVersion: 1 } });
  await expect(button(page, 'I understand')).toBeVisible();
});

test('2. the default No is stored and skips its follow-ups', async ({ page }) => {
  await openApp(page, { drafts: [await storedDraft('grundsicherung', atOtherIncome)], path: '/draft/d' });
  await expect(heading(page)).toHaveText('Do you have other income?');
  await expect(field(page, 'otherIncome')).toHaveValue('no');
  await next(page);
  for (const id of FOLLOW_UPS) await expect(question(page, id)).toHaveCount(0);
  expect(await storedValue(page, 'd', 'otherIncome')).toBe('no');
});

test('3. hidden answers leave the Summary, the progress and the copy, and return', async ({ page }) => {
  const answers = [
    ['otherIncome', 'yes'],
    ['otherIncomePayer', 'Stiftung Nord'],
    ['otherIncomeReference', 'A 7'],
    ['otherIncomeAmount', '12.50'],
  ];
  await openApp(page, {
    drafts: [
      await storedDraft(
        'grundsicherung',
        { id: 'd' },
        answers.map((one) => [...one, 'applicant']),
      ),
    ],
    path: '/draft/d/summary',
  });
  const progress = async () => Number(await page.getByRole('progressbar').getAttribute('aria-valuenow'));
  const before = await progress();

  await editFromSummary(page, 'otherIncome', 'no');
  await expect(row(page, 'otherIncome')).toContainText('No');
  for (const id of FOLLOW_UPS) await expect(row(page, id)).toHaveCount(0);
  await expect.poll(progress).toBeLessThan(before);
  await button(page, 'Copy all').click();
  await expect.poll(() => clipboard(page)).toContain('sonstige Einkünfte: Nein');
  expect(await clipboard(page)).not.toContain('Stiftung Nord');

  await editFromSummary(page, 'otherIncome', 'yes');
  await expect(row(page, 'otherIncomePayer')).toContainText('Stiftung Nord');
  await expect(row(page, 'otherIncomeAmount')).toContainText('12,50 €');
  await expect.poll(progress).toBe(before);
});

test('4. an amount is validated', async ({ page }) => {
  const draft = await storedDraft('grundsicherung', { ...atOtherIncome, currentQuestionId: 'otherIncomeAmount' }, [
    ['otherIncome', 'yes', 'applicant'],
  ]);
  await openApp(page, { drafts: [draft], path: '/draft/d' });
  await field(page, 'otherIncomeAmount').fill('-5');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('The value must be at least 0,00.');
  await expect(field(page, 'otherIncomeAmount')).toHaveValue('-5');
  expect(await storedValue(page, 'd', 'otherIncomeAmount')).toBeUndefined();

  await field(page, 'otherIncomeAmount').fill('12,50');
  await expect(question(page, 'otherIncomeAmount')).toContainText('12,50 €');
  await next(page);
  expect(await storedValue(page, 'd', 'otherIncomeAmount')).toBe('12.50');
});

test('5. Mark complete is refused while a required answer is missing', async ({ page }) => {
  const widow = await householdDraft('widow', 'grundsicherung', { id: 'd' });
  widow.answers = widow.answers.filter(
    ({ questionId, entryId }) => questionId !== 'lastName' || entryId !== 'applicant',
  );
  await openApp(page, { drafts: [widow], path: '/draft/d/summary' });
  await button(page, 'Mark complete').click();
  await expect(page.getByRole('alert')).toContainText('Missing answers: 1');
  await expect(page.locator('[data-problem="applicant/lastName"]')).toContainText('Answer missing');
  expect((await stored(page, 'drafts'))[0].status).toBe('draft');

  await button(page, 'Go to the first open question').click();
  await field(page, 'lastName').fill('Lindner');
  await next(page);
  await button(page, 'Mark complete').click();
  await expect(page.getByText('nothing has been sent')).toBeVisible();
  expect((await stored(page, 'drafts'))[0].status).toBe('complete');
});

test('6. a draft resumes at question 7 after a force-quit', async ({ page, context }) => {
  await openApp(page);
  await startForm(page, 'jobcenter-first');
  await field(page, 'firstName').fill('Mar’iana');
  for (let screen = 1; screen < 7; screen++) await next(page);
  const seventh = await heading(page).textContent();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await reopened.locator('[data-draft-id] .row').click();
  await expect(heading(reopened)).toHaveText(seventh);
  for (let screen = 7; screen > 1; screen--) await back(reopened);
  await expect(field(reopened, 'firstName')).toHaveValue('Mar’iana');
});

test('7. Copy all holds the headings and the labelled answers, in German', async ({ page }) => {
  await openApp(page, { drafts: [await householdDraft('single', 'jobcenter-first', { status: 'complete' })] });
  await page.locator('[data-draft-id] .row').click();
  await button(page, 'Copy all').click();
  await expect(toast(page)).toContainText('Copied');
  const blocks = (await clipboard(page)).split('\n\n').map((block) => block.split('\n'));
  expect(blocks.length).toBeGreaterThan(5);
  for (const [, ...lines] of blocks) for (const line of lines) expect(line).toMatch(/^(.+: .+|– .+ –)$/);
  expect(blocks.flat()).toContainEqual(expect.stringMatching(/^HA 3 · Geburtsdatum: \d\d\.\d\d\.19\d\d$/));
  expect(blocks.flat()).not.toContainEqual(expect.stringMatching(/^(WEP|KI) /));
});

test('8. offline, a topic shows and its link explains', async ({ page }) => {
  await openThenGoOffline(page);
  await button(page, /^Info: Child benefits/).click();
  await expect(page.getByText(/Familienkasse/).first()).toBeVisible();
  await expect(page.locator('.sheet > :last-child')).toContainText('not legal advice');
  await button(page, 'Official website').click();
  await expect(toast(page)).toContainText('No connection – try again later.');
  await button(page, 'Copy address').click();
  await expect.poll(() => clipboard(page)).toMatch(/^https:\/\//);
});

// Check 9 needs a phone, and is in the dictation tests.

test('10. Delete all data asks twice and leaves nothing', async ({ page }) => {
  await openApp(page, {
    drafts: [await householdDraft('single', 'jobcenter-first'), await householdDraft('widow', 'grundsicherung')],
  });
  await button(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await button(alert(page), 'Continue').click();
  await expect(alert(page)).toContainText('cannot be undone');
  expect(await stored(page, 'drafts')).toHaveLength(2);
  await button(alert(page), 'Delete').click();
  await expect(button(page, 'I understand')).toBeVisible();
  expect(await everything(page)).toEqual({});
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  await button(page, 'I understand').click();
  await expect(page.getByText('No drafts yet')).toBeVisible();
});

test('11. a source opens after the confirm', async ({ page, context }) => {
  const [source] = await content.file('sources');
  await context.route(source.url, (route) => route.fulfill({ body: 'stand-in' }));
  await openApp(page, { path: '/sources' });
  await page.getByText(source.name, { exact: true }).click();
  await expect(alert(page)).toContainText('You are leaving the app');
  const [opened] = await Promise.all([context.waitForEvent('page'), button(alert(page), 'Continue').click()]);
  await expect(opened).toHaveURL(source.url);
});
