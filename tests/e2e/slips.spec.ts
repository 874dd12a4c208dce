import { expect, test } from '@playwright/test';
import {
  alert,
  button,
  doubleTap,
  field,
  heading,
  householdDraft,
  next,
  openApp,
  openSummary,
  question,
  stored,
  storedValue,
} from './support/app';

const summaryRow = (page, key) => page.locator(`[data-answer="${key}"]`).getByRole('button').first();

async function openWidow(page, path, fields = {}) {
  await openApp(page, { drafts: [await householdDraft('widow', 'grundsicherung', { id: 'd', ...fields })], path });
}

test('a double tap on an answer in the Summary ticks nothing on its question', async ({ page }) => {
  await openWidow(page, '/draft/d/summary');
  await openSummary(page);
  const row = summaryRow(page, 'applicant/maritalStatus');
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await doubleTap(page, row, question(page, 'maritalStatus'));
  await next(page);
  expect(await storedValue(page, 'd', 'maritalStatus')).toBe('widowed');
});

test('a double tap neither closes an alert nor confirms twice', async ({ page }) => {
  await openWidow(page, '/settings');
  await doubleTap(page, button(page, 'Delete all data'), alert(page));
  await doubleTap(page, button(alert(page), 'Continue'), alert(page).getByRole('button', { name: /^Delete/ }));
  await button(alert(page), 'Cancel').click();
  expect(await stored(page, 'drafts')).toHaveLength(1);
});

test('Back and Next retrace the questions that an edit has revealed', async ({ page }) => {
  await openWidow(page, '/draft/d/summary');
  await openSummary(page);
  await summaryRow(page, 'applicant/otherIncome').click();
  await field(page, 'otherIncome').selectOption('yes');
  await next(page);
  await field(page, 'otherIncomePayer').fill('Uncle');
  await next(page);
  await button(page, 'Back').click();
  await expect(field(page, 'otherIncomePayer')).toHaveValue('Uncle');
  await button(page, 'Back').click();
  await expect(field(page, 'otherIncome')).toHaveValue('yes');
  await next(page);
  await expect(field(page, 'otherIncomePayer')).toHaveValue('Uncle');
  await button(page, 'Back').click();
  await field(page, 'otherIncome').selectOption('no');
  await button(page, 'Back').click();
  await expect(heading(page)).toHaveText('Summary');
});

test('Back from the Overview returns to where it was opened', async ({ page }) => {
  await openWidow(page, '/draft/d', { currentQuestionId: 'otherIncome', currentEntryId: 'applicant' });
  const overviewAndBack = async () => {
    await button(page, 'Overview').click();
    await expect(heading(page)).toHaveText('Overview');
    await button(page, 'Back').click();
  };
  await overviewAndBack();
  await expect(question(page, 'otherIncome')).toBeVisible();
  await page.goto('/draft/d/summary');
  await overviewAndBack();
  await expect(heading(page)).toHaveText('Summary');
});

test('someone without a first name completes a draft without inventing one', async ({ page }) => {
  await openWidow(page, '/draft/d/edit?question=firstName&entry=applicant');
  await expect(page.locator('.person')).toHaveCount(0);
  await field(page, 'firstName').fill('');
  await question(page, 'firstName').getByLabel('I do not have one').check();
  await next(page);
  await button(page, 'Mark complete').click();
  await expect(page.getByText('nothing has been sent')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Krüger/ })).toBeVisible();
});
