import { expect } from '@playwright/test';
import { alert, button, storedDraft } from './app';

const PREFIX = 'CapacitorStorage.';

export const storedText = (page, key) => page.evaluate((name) => localStorage.getItem(name), PREFIX + key);

export const storeText = (page, key, text) =>
  page.evaluate(([name, value]) => localStorage.setItem(name, value), [PREFIX + key, text]);

export const storedKeys = async (page) =>
  (await page.evaluate(() => Object.keys(localStorage)))
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length))
    .sort();

/** Uses up the browser's real quota, all but `room` characters. */
export const fillQuota = (page, room = 0) =>
  page.evaluate((spare) => {
    let size = 0;
    for (let step = 2 ** 24; step >= 1; step /= 2) {
      try {
        localStorage.setItem('ballast', 'x'.repeat(size + step));
        size += step;
      } catch {
        // Too much; the next step is half as large.
      }
    }
    localStorage.setItem('ballast', 'x'.repeat(size - spare));
  }, room);

/** Makes `getItem` or `setItem` throw for one key, across reloads, until the returned function is called. */
export async function breakStorage(page, method, key) {
  const breaker = (name) => {
    const original = Storage.prototype[name];
    Storage.prototype[name] = function (key, value) {
      if (key === sessionStorage.broken) throw new Error('I/O error');
      return original.call(this, key, value);
    };
  };
  await page.addInitScript(breaker, method);
  await page.evaluate(breaker, method);
  await page.evaluate((name) => (sessionStorage.broken = name), PREFIX + key);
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
export const everything = (page) => page.evaluate(() => ({ ...localStorage }));

export async function deleteDraft(page, id) {
  await button(page.locator(`[data-draft-id="${id}"]`), 'Delete').click();
  await button(alert(page), 'Delete').click();
  await expect(page.locator(`[data-draft-id="${id}"]`)).toBeHidden();
}
