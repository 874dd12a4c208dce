import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { write } from '../letters/support';
import { button, heading, householdDraft, next, NOW, openApp, stored, storedDraft, storedValue } from './support/app';
import { confirmReview } from './support/review';

const FAMILY = 'couple-two-children';
const IBAN = 'DE89370400440532013000';
const EARLIER = '2027-01-02T10:00:00.000Z';

async function firstDraft(change = () => ({})) {
  const { draft, answers } = await householdDraft(FAMILY, 'jobcenter-first', { id: 'first', status: 'complete' });
  return { draft, answers: answers.map((answer) => ({ ...answer, updatedAt: EARLIER, ...change(answer) })) };
}

test('a later correction is named in Summary and Check, and one tap takes or declines it', async ({ page }) => {
  const later = await householdDraft(FAMILY, 'kindergeld', { id: 'later' });
  const corrected = { '/iban': IBAN, 'mia/birthDate': '2017-11-04' };
  for (const answer of later.answers)
    answer.value = corrected[`${answer.entryId ?? ''}/${answer.questionId}`] ?? answer.value;
  await openApp(page, { drafts: [await firstDraft(), later], path: '/draft/first/summary' });
  const card = (key) => page.locator(`[data-newer="${key}"]`);

  await expect(card('mia/birthDate')).toContainText(/Mia.*11\.04\.2017.*04\.11\.2017.*Draft later/);
  await expect(page.getByText(/100\s?% ·/)).toHaveClass('ink');
  expect((await new AxeBuilder({ page }).include('[data-newer-answers]').analyze()).violations).toEqual([]);
  await button(card('mia/birthDate'), 'Keep as it is').click();
  await expect(card('mia/birthDate')).toHaveCount(0);

  await page.goto('/draft/first/hand-in');
  await expect(card('/iban')).toBeVisible();
  await expect(card('mia/birthDate')).toHaveCount(0);
  await button(card('/iban'), 'Take the newer').click();
  await expect.poll(() => storedValue(page, 'first', 'iban')).toBe(IBAN);
  await expect(card('/iban')).toHaveCount(0);
  await expect.poll(async () => (await stored(page, 'drafts'))[0].status).toBe('complete');
  expect(await stored(page, 'answers:later')).toEqual(later.answers);
});

test('a guess is named before the papers are made, until Next confirms it', async ({ page }) => {
  const first = await firstDraft(({ questionId }) => questionId === 'rentKind' && { assumed: true });
  await openApp(page, { drafts: [first], path: '/draft/first/hand-in' });
  await expect(page.locator('[data-guesses]')).toContainText('Please confirm: 1');

  await page.goto('/draft/first/summary');
  await page.locator('[data-guesses] [data-problem]').click();
  await expect(page.locator('[data-screen]')).toContainText('Guessed by the app');
  await next(page);
  await expect(heading(page)).toHaveText('Summary');
  await expect(page.getByText('100 % · Complete')).toBeVisible();
  await expect(page.locator('[data-guesses]')).toHaveCount(0);
});

test('a renewal names an announced move, and can begin with the new address', async ({ page }) => {
  const { answers } = await write('letter-moved', { '': { changedOn: '2027-02-01' } });
  const { draft } = await storedDraft('letter-moved', { id: 'move', status: 'complete' });
  const move = { draft, answers: answers.map((answer) => ({ ...answer, draftId: 'move', updatedAt: NOW })) };
  await openApp(page, { drafts: [await firstDraft(), move], path: '/form/jobcenter-renewal/review/household' });

  await expect(page.locator('[data-coming-changes]')).toContainText(/From 01\.02\.2027.*Erkstraße/);
  await expect(page.locator('[data-review]')).toContainText('Sonnenallee');
  await page.getByRole('checkbox', { name: 'Use the new details already' }).check();
  await expect(page.locator('[data-review]')).toContainText('Erkstraße');
  await confirmReview(page);
  expect(await storedValue(page, (await stored(page, 'drafts')).at(-1).id, 'street')).toBe('Erkstraße');
});
