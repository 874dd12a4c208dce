import { expect, test } from '@playwright/test';
import { button, mainAction, storedValues } from './support/app';
import { lock, openBackupPage, twoHouseholds, unlock } from './support/backup';
import { platforms } from './support/phone';
import { openPhoneApp } from './support/phoneApp';

for (const platform of platforms) {
  test(`on ${platform}, a file is shared only on a tap and opens on a new phone`, async ({ page, context }) => {
    const drafts = await twoHouseholds();
    const old = await openPhoneApp(page, platform);
    for (const [key, value] of Object.entries(storedValues(drafts))) old.preferences.set(key, value);
    await old.launch();
    await openBackupPage(page);
    await button(page, 'Make a backup file').click();
    await lock(page);
    expect([old.shared, old.files.size]).toEqual([[], 0]);
    const mend = old.fail('Filesystem.writeFile');
    await button(page, 'Save or send the file').click();
    await expect(page.getByRole('alert')).toContainText('That did not work');
    mend();
    old.cancelsShare = true;
    await button(page, 'Save or send the file').click();
    await expect.poll(() => old.callsTo('Share.share').length).toBe(1);
    await expect(mainAction(page)).toHaveText('Save or send the file');
    await expect(page.getByText('not yet saved')).toBeVisible();
    old.cancelsShare = false;
    await button(page, 'Save or send the file').click();
    await expect.poll(() => old.shared.length).toBe(1);

    const newPage = await context.newPage();
    const phone = await openPhoneApp(newPage, platform);
    await openBackupPage(newPage);
    await unlock(newPage, old.shared[0][0].bytes);
    await button(newPage, 'Add drafts').click({ timeout: 30_000 });
    await expect(newPage.locator('[data-draft-id]')).toHaveCount(2);
    await phone.launch();
    await button(newPage, /^Familie/).click();
    await expect(newPage.getByText('100 % · Complete')).toBeVisible();
    expect(phone.preferences.get(`answers:${drafts[0].draft.id}`)).toMatch(/^sealed1:/);
  });
}
