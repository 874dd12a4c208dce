import { expect } from '@playwright/test';
import { button } from './app';

/** Says "the same" to every group of the review that is still open, and begins the draft. */
export async function confirmReview(page, onAnswered = async () => {}) {
  await page.locator('[data-review]').waitFor({ state: 'attached' });
  const open = await page.locator('[data-open]').evaluateAll((groups) => groups.map((one) => one.dataset.group));
  for (const key of open) await page.locator(`[data-group="${key}"]`).getByRole('radio', { name: 'The same' }).check();
  await onAnswered();
  await button(page, 'Confirm and begin').click();
  await expect(page.locator('[data-screen]')).toBeVisible();
}
