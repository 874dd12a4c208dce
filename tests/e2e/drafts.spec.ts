import { expect, test } from '@playwright/test';
import {
  alert,
  button,
  field,
  householdDraft,
  openApp,
  openSummary,
  startForm,
  stored,
  storedDraft,
  storedValue,
} from './support/app';

test('a second draft of a form is empty and has its own title', async ({ page }) => {
  await openApp(page);
  await startForm(page, 'kindergeld');
  await field(page, 'lastName').fill('Yıldız');
  await button(page, 'Save and exit').click();
  await page.locator('[data-template-id="kindergeld"]').click();
  await button(page, 'Start').click();
  await expect(field(page, 'lastName')).toHaveValue('');
  const [first, second] = await stored(page, 'drafts');
  expect(second.title).not.toBe(first.title);
  expect(await storedValue(page, first.id, 'lastName')).toBe('Yıldız');
});

test('a template update drops nothing until it is confirmed, and flags what no longer fits', async ({ page }) => {
  const widow = await householdDraft('widow', 'grundsicherung', { id: 'd', status: 'complete', templateVersion: 0 });
  const answerTo = (id) => widow.answers.find(({ questionId }) => questionId === id);
  answerTo('gender').value = 'anOptionThatWasRemoved';
  Object.assign(answerTo('lastName'), { questionId: 'aQuestionThatWasRemoved', value: 'Old answer' });
  await openApp(page, { drafts: [widow], path: '/draft/d/summary' });
  await button(page, 'Review the changes').click();
  await expect(alert(page)).toContainText('Old answer');
  expect(await stored(page, 'answers:d')).toHaveLength(widow.answers.length);

  await button(alert(page), 'Update draft').click();
  await expect(page.getByText('Review the changes')).toHaveCount(0);
  expect(await storedValue(page, 'd', 'aQuestionThatWasRemoved')).toBeUndefined();
  expect((await stored(page, 'drafts'))[0]).toMatchObject({ status: 'draft', templateVersion: 2 });
  await openSummary(page);
  await expect(page.locator('[data-subject] [data-missing]')).toHaveCount(2);
});

test('a draft can be renamed from Home', async ({ page }) => {
  await openApp(page, { drafts: [await storedDraft('kindergeld')] });
  await button(page, 'Rename').click();
  await page.getByLabel('Title of this draft').fill(' Für Mia ');
  await page.getByLabel('Title of this draft').press('Enter');
  await expect(page.locator('[data-draft-id] .row-title')).toHaveText('Für Mia');
  await expect(page.locator('[data-draft-id]')).toContainText('0 %');
});
