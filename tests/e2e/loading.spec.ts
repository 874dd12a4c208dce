import { gzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { heading, openApp, startForm } from './support/app';

function recordScripts(page) {
  const scripts = new Map();
  page.on('response', (response) => response.url().endsWith('.js') && scripts.set(response.url(), response));
  return scripts;
}

test('the scripts loaded at start are at most 290 kB gzipped, with no form and no PDF code', async ({ page }) => {
  const scripts = recordScripts(page);
  await openApp(page, { settings: { language: 'uk' } });
  await page.waitForLoadState('networkidle');
  const bodies = await Promise.all([...scripts.values()].map((response) => response.body()));
  expect(bodies.reduce((sum, body) => sum + gzipSync(body).length, 0)).toBeLessThanOrEqual(290_000);
  expect([...scripts.keys()].filter((url) => /content-(?!text)|pdf/i.test(url))).toEqual([]);
});

test.describe(() => {
  test.use({ locale: 'pl-PL' });

  test('the app follows the device and reads no other language', async ({ page }) => {
    const scripts = recordScripts(page);
    await openApp(page);
    await startForm(page, 'kindergeld');
    await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
    await expect(heading(page)).toBeFocused();
    expect(new Set([...scripts.keys()].flatMap((url) => /content-text-(\w+)-/.exec(url)?.[1] ?? []))).toEqual(
      new Set(['pl']),
    );
  });
});
