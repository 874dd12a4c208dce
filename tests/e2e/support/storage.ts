import { expect } from '@playwright/test';
import { alert, button, storedDraft } from './app';
import { everything, storeValues } from './database';

export { everything };

export const storedText = async (page, key) => (await everything(page))[key] ?? null;
export const storeText = (page, key, text) => storeValues(page, { [key]: text });
export const storedKeys = async (page) => Object.keys(await everything(page)).sort();

/** Lowers the browser's real quota for the site, until the returned function is called. Then no write fits. */
export async function fillQuota(page) {
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // Chromium goes on for up to 30 seconds with the room that it last knew of.
  const probe = () =>
    storeValues(page, { probe: 'x' }).then(
      () => 'fits',
      () => 'refused',
    );
  await expect.poll(probe, { timeout: 45_000, intervals: [500] }).toBe('refused');
  await storeValues(page, { probe: null });
  return () => browser.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Makes `get` or `put` fail for one key, across reloads, until the returned function is called. */
export async function breakStorage(page, method, key, errorName = 'UnknownError') {
  const breaker = ([name, kind]) => {
    const original = IDBObjectStore.prototype[name];
    IDBObjectStore.prototype[name] = function (...values) {
      if (new RegExp(`^(${sessionStorage.broken})$`).test(values.at(-1))) throw new DOMException('I/O error', kind);
      return original.apply(this, values);
    };
  };
  await page.addInitScript(breaker, [method, errorName]);
  await page.evaluate(breaker, [method, errorName]);
  await page.evaluate((name) => (sessionStorage.broken = name), key);
  return () => page.evaluate(() => sessionStorage.clear());
}

export const olena = (fields = {}) =>
  storedDraft(
    'kindergeld',
    {
      id: 'A',
      title: 'Olena’s draft',
      currentQuestionId: 'firstName',
      currentEntryId: 'applicant',
      progress: 4,
      ...fields,
    },
    [['firstName', 'Olena', 'applicant']],
  );

export async function deleteDraft(page, id) {
  await button(page.locator(`[data-draft-id="${id}"]`), 'Delete').click();
  await button(alert(page), 'Delete').click();
  await expect(page.locator(`[data-draft-id="${id}"]`)).toBeHidden();
}

/** Soon after its start the app checks each draft, and gives those that a test has stored their copies. */
export async function untilChecked(page) {
  const copies = JSON.parse(await storedText(page, 'drafts')).map(({ id }) => `draft:${id}`);
  await expect.poll(() => storedKeys(page)).toEqual(expect.arrayContaining(copies));
}

/** Starts a draft without what the household knows. */
export async function startEmpty(page, templateId) {
  await page.locator(`[data-template-id="${templateId}"]`).click();
  await button(page, 'Start').click();
  await expect(page.locator('[data-screen]')).toBeVisible();
}
