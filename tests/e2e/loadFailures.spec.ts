import { expect, test } from '@playwright/test';
import { button, field, heading, openApp, openThenGoOffline, startForm, stored, toast } from './support/app';

/** Refuses some of the app's own files until the returned function is called. */
async function cutOff(page, files) {
  await page.route(files, (route) => route.abort());
  return () => page.unroute(files);
}

/** One try in place, and a reload for browsers that never fetch a failed script again. */
const retryUntil = (page, check) =>
  expect(async () => {
    await button(page, 'Try again').click({ timeout: 2000 });
    await check();
  }).toPass();

test('a language that fails at start shows a message, and loads on the next try', async ({ page }) => {
  const reconnect = await cutOff(page, /content-text-en-app/);
  await page.goto('/');
  await expect(page.getByText('The app could not load.')).toBeVisible();
  await reconnect();
  await button(page, /Reload/).click();
  await expect(button(page, 'I understand')).toBeVisible();
});

test('offline, a form that has not loaded offers Home and another try, never an error page', async ({
  page,
  context,
}) => {
  await openThenGoOffline(page);
  await page.locator('[data-template-id="kindergeld"]').click();
  await expect(heading(page)).toHaveText('This page could not load');
  for (let tries = 0; tries < 2; tries++) {
    await button(page, 'Try again').click();
    await expect(page.getByRole('alert')).toContainText('No connection');
  }
  await button(page, 'Go to Home').click();
  await expect(page.getByText('No drafts yet')).toBeVisible();

  await page.locator('[data-template-id="kindergeld"]').click();
  await expect(heading(page)).toHaveText('This page could not load');
  await context.setOffline(false);
  await retryUntil(page, () => expect(button(page, 'Start')).toBeVisible({ timeout: 2000 }));
});

test('a language that fails is not kept, and what is typed stays', async ({ page }) => {
  await openApp(page);
  await startForm(page, 'kindergeld');
  await field(page, 'firstName').fill('Olena');
  const reconnect = await cutOff(page, /content-text-de-/);
  await page.getByLabel('Language').selectOption('de');
  await expect(toast(page)).toContainText('No connection');
  expect((await stored(page, 'settings')).language).toBeUndefined();

  await reconnect();
  await button(page, 'Try again').click();
  await expect(button(page, 'Weiter')).toBeVisible();
  await expect(field(page, 'firstName')).toHaveValue('Olena');
});

test('once a new version has replaced the files, the page offers the reload', async ({ page, baseURL }) => {
  await openApp(page);
  await page.route(/interviewPages/, (route) => route.fulfill({ status: 404 }));
  await page.route(`${baseURL}/`, (route) => route.fulfill({ body: '<script src="/assets/newer.js"></script>' }));
  await page.locator('[data-template-id="kindergeld"]').click();
  await expect(heading(page)).toHaveText('There is a new version');
  await expect(button(page, 'Try again')).toHaveCount(0);
  await page.unrouteAll();
  await button(page, 'Reload').click();
  await expect(button(page, 'Start')).toBeVisible();
});
