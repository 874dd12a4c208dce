import { expect } from '@playwright/test';
import { mainAction } from './app';

/** From Home to the page of a kept letter. `picks` are the options to choose, and `fields` the texts by label. */
export async function enterLetter(page, kind, picks, fields) {
  await page.getByRole('button', { name: /I got a letter/ }).click();
  await page.locator(`[data-letter-kind="${kind}"]`).click();
  for (const name of picks) await page.getByRole('radio', { name, exact: true }).check();
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await mainAction(page).click();
  await expect(page).toHaveURL(/\/kept\//);
}
