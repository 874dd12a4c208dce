import { expect, test } from '@playwright/test';
import { button, field, heading, householdDraft, next, openApp, openSummary, stored } from './support/app';

const family = (fields) => householdDraft('couple-two-children', 'jobcenter-first', { id: 'd', ...fields });
const needsCheck = (page) => page.locator('[data-needs-check]');

test("a family's Summary is a few screens long, with each answer under its person", async ({ page }) => {
  await openApp(page, { drafts: [await family()], path: '/draft/d/summary' });
  await expect(page.locator('[data-subject] h2')).toHaveText([
    /Şule/,
    /Emre/,
    /Mia/,
    /Can/,
    'Household and application',
  ]);
  expect((await page.locator('.sheet').boundingBox()).height).toBeLessThan(4000);

  await openSummary(page);
  for (const person of ['applicant', 'mia']) {
    const card = page.locator(`[data-subject="${person}"]`);
    await expect(card.locator('[data-answer$="/birthDate"]')).toHaveAttribute('data-answer', `${person}/birthDate`);
    await expect(page.locator(`[data-answer^="${person}/"]`)).toHaveCount(
      await card.locator(`[data-answer^="${person}/"]`).count(),
    );
  }
  await expect(page.locator('[data-skipped]').first()).toContainText('Skipped (optional)');
});

test('a doubtful answer is named at Mark complete and on Hand in, until it is mended', async ({ page }) => {
  const draft = await family();
  draft.answers.find(({ questionId }) => questionId === 'iban').value = 'DE89370400440532013001';
  await openApp(page, { drafts: [draft], path: '/draft/d/summary' });
  await button(page, 'Mark complete').click();
  await expect(page.getByText('Filled in, but please check')).toBeVisible();
  await expect(needsCheck(page)).toBeInViewport();
  await expect(needsCheck(page)).toContainText('DE89 3704');
  expect((await stored(page, 'drafts'))[0].status).toBe('complete');

  await button(page, 'Hand in').click();
  await expect(heading(page)).toHaveText('Before you hand in');
  await needsCheck(page).getByRole('button').click();
  await field(page, 'iban').fill('DE89370400440532013000');
  await next(page);
  await expect(heading(page)).toHaveText('Before you hand in');
  await expect(needsCheck(page)).toHaveCount(0);
});

test('Home opens with the next thing to do', async ({ page }) => {
  const step = page.locator('[data-next-step]');
  await openApp(page, { drafts: [await family()] });
  await step.getByRole('button', { name: 'Check the answers' }).click();
  await button(page, 'Mark complete').click();
  await button(page, 'Hand in').waitFor();
  await button(page, 'Back').click();
  await expect(step).toContainText('Not sent yet');
  await step.getByRole('button').click();
  await expect(page).toHaveURL('/draft/d/hand-in');
});

test('Form detail says how long it takes and what to have at hand, and keeps our doubts for later', async ({
  page,
}) => {
  await openApp(page, { path: '/form/jobcenter-first' });
  await expect(page.getByText(/^About \d+ to \d+ minutes$/)).toBeVisible();
  await expect(page.getByText('Bank card with the IBAN')).toBeVisible();
  await expect(page.getByText('10/2026')).toHaveCount(0);
  await button(page, 'Where the questions come from').click();
  await expect(page.getByText('10/2026').first()).toBeVisible();
});
