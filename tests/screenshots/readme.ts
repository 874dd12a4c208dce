import { expect, test } from '@playwright/test';
import { heading, householdDraft, openApp } from '../e2e/support/app';

const SHOTS = [
  ['home', 'en', '/'],
  ['question', 'uk', '/draft/d/edit?question=housing&entry='],
  ['summary', 'ar', '/draft/d/summary?question=baseRent&entry='],
  ['hand-in', 'en', '/draft/d/hand-in'],
];

for (const [name, language, path] of SHOTS) {
  test(name, async ({ page }) => {
    const draft = await householdDraft('couple-two-children', 'jobcenter-first', {
      id: 'd',
      title: 'Jobcenter 2027',
      applicantName: 'Şule Yıldız',
      status: 'complete',
    });
    await openApp(page, { drafts: [draft], settings: { language }, path });
    await expect(heading(page)).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
}
