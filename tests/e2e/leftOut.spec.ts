import { expect, test } from '@playwright/test';
import { button, householdDraft, openApp } from './support/app';

for (const place of ['summary', 'hand-in']) {
  test(`the ${place} names the baby, and leads to an application of its mother’s own`, async ({ page }) => {
    const stored = await householdDraft('three-generations', 'jobcenter-first', { status: 'complete' });
    await openApp(page, { drafts: [stored], path: `/draft/${stored.draft.id}/${place}` });
    await button(page.locator('[data-left-out]'), /Emil Weiß.*not claiming money for a grandchild/).click();
    await expect(page).toHaveURL(/\/form\/jobcenter-first/);
    await expect(page.getByRole('combobox')).toHaveValue('');
  });
}
