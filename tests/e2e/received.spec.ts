import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { alert, button, heading, householdDraft, mainAction, openApp, stored, storedDraft, toast } from './support/app';
import { enterLetter } from './support/received';

const deadline = (page) => page.locator('[data-pending="letter"]');

test('a first-time user keeps a refusal, corrects it, and gets a calendar entry that names nothing', async ({
  page,
}) => {
  await openApp(page);
  await enterLetter(page, 'refusal', ['Jobcenter', 'Ordinary post', 'Widerspruch'], {
    'Date on the letter': '4.1.2027',
  });
  await expect(deadline(page)).toContainText('Last day: 08.02.2027');
  await expect(page.locator('[data-reply="letter-objection"]')).toBeVisible();

  await button(page, 'Change the details').click();
  await page.getByRole('radio', { name: /Yellow envelope/ }).check();
  await page.getByLabel('Date on the envelope').fill('3.1.2027');
  await mainAction(page).click();
  await expect(page.getByText('This day is before the date on the letter.')).toBeVisible();
  await page.getByLabel('Date on the envelope').fill('5.1.2027');
  await mainAction(page).click();
  await expect(deadline(page)).toContainText('Last day: 05.02.2027');

  await page.goto('/');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(deadline(page), 'Add to calendar').click(),
  ]);
  const entry = await readFile(await download.path(), 'utf8');
  expect(entry).toContain('DTSTART;VALUE=DATE:20270205');
  expect(entry).toContain('TRIGGER:-PT38H');
  expect(entry + download.suggestedFilename()).not.toMatch(/Jobcenter|Ablehnung/);
  await button(toast(page), 'Close').click();

  await button(deadline(page), 'Done').click();
  await button(alert(page), 'Remove').click();
  await expect(deadline(page)).toHaveCount(0);
  await page.getByText('Timeline and deadlines').click();
  await page.locator('[data-event="received"]').click();
  await button(page, 'Delete the letter').click();
  await button(alert(page), 'Delete').click();
  await expect(heading(page)).toHaveText('Antragshilfe');
  expect(await stored(page, 'drafts')).toEqual([]);
});

test('an appointment goes into the calendar with its time', async ({ page }) => {
  await openApp(page);
  const fields = { 'Date on the letter': '4.1.2027', 'Day of the appointment': '16.1.2027', Time: '09:30' };
  await enterLetter(page, 'appointment', ['Jobcenter'], fields);
  await expect(deadline(page)).toContainText('Appointment: 16.01.2027, 09:30');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270116T093000\r\n');
});

test('a kept letter has no answers, and is not taken for a damaged draft', async ({ page }) => {
  const { draft } = await storedDraft('kindergeld', { id: 'letter', status: 'complete', dueOn: '2027-01-11' });
  const received = { kind: 'hearing', date: '2027-01-04', printedDay: '2027-01-11' };
  await openApp(page, { drafts: [{ draft: { ...draft, templateId: 'received', received }, answers: [] }] });
  // The check after the start makes this copy of each sound draft.
  await expect.poll(() => stored(page, 'draft:letter')).toMatchObject({ status: 'complete', received });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a missed month shows what is still open', async ({ page }) => {
  await openApp(page);
  const picks = ['Wohngeldstelle', 'Ordinary post', 'Widerspruch'];
  await enterLetter(page, 'repayment', picks, { 'Date on the letter': '20.11.2026' });
  await expect(deadline(page)).toContainText('Passed on 24.12.2026');
  await expect(deadline(page)).toContainText('two weeks');
  await expect(page.locator('[data-reply]').first()).toHaveAttribute('data-reply', 'letter-review');
});

test('an eviction, found by its heading, leads first to free advice', async ({ page }) => {
  await openApp(page, { path: '/received' });
  await page.getByRole('searchbox').fill('Fristlose Kuendigung');
  await page.locator('[data-letter-kind="eviction"]').click();
  await expect(page.locator('.notice, .card').first()).toContainText('Get free advice today');
});

test('weeks of silence lead to the chaser', async ({ page }) => {
  const fields = { status: 'complete', handedInOn: '2026-12-01' };
  await openApp(page, { drafts: [await householdDraft('single', 'jobcenter-first', fields)] });
  await expect(page.getByText('Not decided yet? Last contact: 01.12.2026')).toBeVisible();
  await button(page, 'Ask the office').click();
  await expect(page).toHaveURL(/letter-chaser\?.*office=jobcenter/);
});
