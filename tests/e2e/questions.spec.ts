import { expect, test } from '@playwright/test';
import {
  alert,
  button,
  field,
  heading,
  householdDraft,
  mainAction,
  next,
  openApp,
  openSummary,
  question,
  startForm,
  stored,
  storedDraft,
  storedValue,
} from './support/app';
import { everything } from './support/database';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function openAt(page, currentQuestionId, settings = {}) {
  const fields = { id: 'd', title: 'Secret title', currentQuestionId, currentEntryId: 'applicant' };
  const answers = [
    ['otherIncome', 'yes', 'applicant'],
    ['otherIncomeAmount', '7.00', 'applicant'],
  ];
  await openApp(page, { drafts: [await storedDraft('grundsicherung', fields, answers)], settings, path: '/draft/d' });
}

async function doubleTap(page) {
  await mainAction(page).click({ trial: true });
  await mainAction(page).evaluate(async (first) => {
    const { x, y } = first.getBoundingClientRect();
    first.click();
    await new Promise((resolve) => setTimeout(resolve, 80));
    document.elementFromPoint(x + 150, y + 20).click();
  });
  await mainAction(page).click({ trial: true });
}

test('a draft left at once holds no No and cannot be completed', async ({ page }) => {
  await openApp(page);
  await startForm(page, 'grundsicherung');
  await button(page, 'Save and exit').click();
  await expect(page.locator('[data-draft-id]')).toContainText('0 %');
  await button(page, 'Summary').click();
  await button(page, 'Mark complete').click();
  await expect(page.getByRole('alert')).toContainText('Not complete yet');
  await expect(page.locator('[data-answer]:not([data-missing])')).toHaveCount(0);
});

test('a double tap on Start makes one draft and passes no question', async ({ page }) => {
  await openApp(page, { path: '/form/jobcenter-first' });
  await doubleTap(page);
  await expect(question(page, 'firstName')).toBeVisible();
  expect(await stored(page, 'drafts')).toHaveLength(1);
});

test('a double tap on Next leaves the following yes/no question on screen and unanswered', async ({ page }) => {
  await openApp(page, {
    drafts: [
      await storedDraft('grundsicherung', { id: 'd', currentQuestionId: 'otherIncome', currentEntryId: 'applicant' }),
    ],
    path: '/draft/d',
  });
  await button(page, 'Back').click();
  await expect(question(page, 'otherIncome')).toHaveCount(0);
  await doubleTap(page);
  await expect(question(page, 'otherIncome')).toBeVisible();
  expect(await storedValue(page, 'd', 'otherIncome')).toBeUndefined();
});

test('Back saves valid text, and offers Fix or Discard for invalid text', async ({ page }) => {
  await openAt(page, 'otherIncomeAmount');
  await field(page, 'otherIncomeAmount').fill('ca. 500');
  await button(page, 'Back').click();
  await button(alert(page), 'Fix').click();
  await expect(field(page, 'otherIncomeAmount')).toHaveValue('ca. 500');
  await expect(alert(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(alert(page), 'Discard').click();
  await field(page, 'otherIncomeReference').fill('A 7');
  await button(page, 'Back').click();
  await expect(question(page, 'otherIncomePayer')).toBeVisible();
  expect([
    await storedValue(page, 'd', 'otherIncomeAmount'),
    await storedValue(page, 'd', 'otherIncomeReference'),
  ]).toEqual(['7.00', 'A 7']);
});

test('too long a text stays whole in the field and is not saved', async ({ page }) => {
  await openAt(page, 'otherIncomePayer');
  await field(page, 'otherIncomePayer').fill('x'.repeat(520));
  await expect(page.getByRole('alert')).toContainText('20 too many');
  await button(page, 'Next').click();
  await expect(field(page, 'otherIncomePayer')).toHaveValue('x'.repeat(520));
  expect(await storedValue(page, 'd', 'otherIncomePayer')).toBeUndefined();
});

test('removing the second of three children keeps the others, through an error', async ({ page }) => {
  await openApp(page, {
    drafts: [await storedDraft('kindergeld', { id: 'd', currentQuestionId: 'people' })],
    path: '/draft/d',
  });
  const child = (index) => page.locator('[data-entry-id]').nth(index + 1);
  for (const [index, name] of ['Ada', 'Ben', 'Cem'].entries()) {
    await page.locator('[data-add-entry]').click();
    await field(child(index), 'firstName').fill(name);
    await field(child(index), 'birthDate').fill(`1.1.201${index}`);
  }
  await next(page);
  await button(page, 'Back').click();
  await button(child(1), 'Remove').click();
  await button(alert(page), 'Remove').click();
  await expect(field(child(1), 'firstName')).toHaveValue('Cem');
  await field(child(1), 'birthDate').fill('31.02.2012');
  await button(page, 'Next').click();
  await expect(field(child(1), 'birthDate')).toBeFocused();
  await field(child(1), 'birthDate').fill('28.02.2012');
  await next(page);
  const aboutPeople = (await stored(page, 'answers:d')).filter(({ entryId }) => entryId);
  expect(aboutPeople.map(({ value }) => value)).toEqual(['Ada', '2010-01-01', 'Cem', '2012-02-28']);
});

test('markup and placeholders in a title or an answer stay text', async ({ page }) => {
  const text = '<b>x</b> {{name}} $t(next) $&';
  await openApp(page, { path: '/form/kindergeld' });
  await page.getByLabel('Title of this draft').fill(text);
  await button(page, 'Start').click();
  await field(page, 'lastName').fill(text);
  await button(page, 'Overview').click();
  await button(page, 'Summary').click();
  await expect(page.locator('[data-answer="applicant/lastName"]')).toContainText(text);
  await button(page, 'Copy answer: Last name').click();
  await expect.poll(() => clipboard(page)).toBe(text);
  await button(page, 'Delete').click();
  await expect(alert(page)).toContainText(text);
  await button(alert(page), 'Delete').click();
  await expect(page.getByText('No drafts yet')).toBeVisible();
  expect(Object.keys(await everything(page)).filter((key) => key.includes('answers:'))).toEqual([]);
});

test('Translate hands over the whole German question and never an answer or title', async ({ page, context }) => {
  await context.route('https://translate.google.com/**', (route) => route.fulfill({ body: 'stand-in' }));
  await openAt(page, 'firstName');
  await field(page, 'lastName').fill('Lindner');
  await button(page, 'Translate').click();
  await button(alert(page), 'Cancel').click();
  await expect(alert(page)).toHaveCount(0);
  await button(page, 'Translate').click();
  const [first] = await Promise.all([context.waitForEvent('page'), button(alert(page), 'Continue').click()]);
  await first.waitForURL(/translate/);
  const sent = new URL(first.url()).searchParams;
  await first.close();
  expect(sent.get('tl')).toBe('uk');
  expect(sent.get('text')).toContain('Wie heißen Sie?');
  expect(sent.get('sl')).toBe('de');
  expect(sent.get('text')).not.toContain('werdende Mutter');
  expect(sent.get('text')).not.toMatch(/Lindner|Secret/);
  await expect.poll(() => clipboard(page)).toBe(sent.get('text'));
  await expect.poll(() => storedValue(page, 'd', 'lastName')).toBe('Lindner');

  await Promise.all([context.waitForEvent('page'), button(page, 'Translate').click()]);
});

test('changing language mid-question keeps what is typed, and German shows beside it', async ({ page }) => {
  await openAt(page, 'otherIncomeAmount');
  await field(page, 'otherIncomeAmount').fill('1,200');
  await page.getByRole('switch', { name: 'Show German' }).click();
  const german = await heading(page).locator('.beside').textContent();
  await page.getByLabel('Language').selectOption('ar');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(heading(page)).toContainText(/\p{Script=Arabic}/u);
  await expect(heading(page)).toContainText(german);
  await expect(field(page, 'otherIncomeAmount')).toHaveValue('1,200');
});

test('an edit from the Summary asks what it reveals, and only a real change reopens the draft', async ({ page }) => {
  await openApp(page, {
    drafts: [await householdDraft('widow', 'grundsicherung', { id: 'd', status: 'complete' })],
    path: '/draft/d/summary',
  });
  const edit = async () => {
    await openSummary(page);
    await page.locator('[data-answer="applicant/otherIncome"]').getByRole('button').first().click();
  };
  await edit();
  await next(page);
  await expect(page.getByText('nothing has been sent')).toBeVisible();

  await edit();
  await field(page, 'otherIncome').selectOption('yes');
  for (const id of ['otherIncomePayer', 'otherIncomeReference', 'otherIncomeAmount']) {
    await next(page);
    await field(page, id).fill('5');
  }
  await next(page);
  await expect(page.getByText('100 % · Draft')).toBeInViewport();
  await expect(page.locator('[data-answer="applicant/otherIncome"]')).toContainText('Yes');
  expect((await stored(page, 'drafts'))[0].status).toBe('draft');
});

test('the overview jumps to a topic', async ({ page }) => {
  await openApp(page, {
    drafts: [await householdDraft('couple-two-children', 'jobcenter-first', { id: 'd' })],
    path: '/draft/d/overview',
  });
  await button(page, /Done/).last().click();
  await expect(page.locator('.chapters strong')).toHaveText('Money');
});

test('the Summary never puts a Yes behind a box that asks the reverse', async ({ page }) => {
  await openApp(page, {
    drafts: [await householdDraft('couple-two-children', 'jobcenter-first', { id: 'd' })],
    path: '/draft/d/summary',
  });
  await openSummary(page);
  const row = page.locator('[data-answer="/hasFixedHome"]');
  await expect(row).toContainText('Kein fester Wohnsitz: Nein');
  await expect(row).not.toContainText('Kein fester Wohnsitz: Ja');
});

test('in Arabic, identifiers run left to right and are copied without marks', async ({ page }) => {
  await openApp(page, {
    drafts: [await householdDraft('couple-two-children', 'jobcenter-first', { id: 'd' })],
    settings: { language: 'ar' },
    path: '/draft/d/summary',
  });
  await openSummary(page);
  for (const id of ['phone', 'iban']) {
    const row = page.locator(`[data-answer="/${id}"]`);
    await expect(row.locator('.ink bdi')).toHaveCSS('direction', 'ltr');
    await row.getByRole('button').last().click();
    await expect.poll(() => clipboard(page)).toMatch(id === 'iban' ? /^DE[\d ]+$/ : /^[\d +]+$/);
  }
});
