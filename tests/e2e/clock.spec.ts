import { expect, test } from '@playwright/test';
import { button, householdDraft, NOW, openApp, tapsCount } from './support/app';
import { goToStep } from './support/handIn';
import { everything, untilChecked } from './support/storage';

/** Years on, the children are adults, of whom much more is asked. */
const LATER = '2041-01-05T10:00:00.000Z';

const completeDraft = (fields) =>
  householdDraft('couple-two-children', 'jobcenter-first', { id: 'A', status: 'complete', ...fields });
const row = (page) => page.locator('[data-draft-id="A"]');

test('an open page follows the date, and looking with a wrong clock changes nothing', async ({ page }) => {
  await openApp(page, { drafts: [await completeDraft()] });
  await expect(row(page)).toContainText('Complete');
  await untilChecked(page);
  const before = await everything(page);

  await page.clock.setFixedTime(LATER);
  await expect(row(page)).not.toContainText('Complete');
  await expect(page.locator('[data-next-step="handIn"]')).toBeHidden();
  await page.goto('/draft/A/hand-in');
  await page.goto('/draft/A/summary');
  await expect(page.getByText('nothing has been sent yet')).toBeHidden();
  await expect(button(page, 'Mark complete').or(button(page, /^Continue|missing/))).not.toHaveCount(0);

  await page.clock.setFixedTime(NOW);
  await expect(page.getByText('nothing has been sent yet')).toBeVisible();
  expect(await everything(page)).toEqual(before);
});

test('a draft that was handed in reads the same years later, and under a newer edition', async ({ page }) => {
  const drafts = [await completeDraft({ handedInOn: NOW.slice(0, 10), templateVersion: 0 })];
  await openApp(page, { drafts, path: '/draft/A/summary' });
  const text = () => page.locator('ion-content:visible').innerText();
  await expect(page.getByText('Complete').first()).toBeVisible();
  await tapsCount(page);
  const before = await text();
  expect(before).not.toMatch(/new(er)? (edition|version)/i);

  await page.clock.setFixedTime(LATER);
  await page.reload();
  await expect.poll(text).toBe(before);
  await page.goto('/');
  await expect(row(page)).toContainText('Handed in on 05.01.2027');
});

test('Hand in does not stay on its last step when a birthday has opened questions', async ({ page }) => {
  await openApp(page, { drafts: [await completeDraft()], path: '/draft/A/hand-in' });
  await goToStep(page, 'Send');
  await expect(page.getByText('Answer missing')).toHaveCount(0);

  await page.clock.setFixedTime(LATER);
  await expect(page.getByText('Answer missing').first()).toBeVisible();
});
