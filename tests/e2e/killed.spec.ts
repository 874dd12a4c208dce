import { chromium, expect, test } from '@playwright/test';
import { button, field, next, openApp, storedValue } from './support/app';
import { olena } from './support/storage';

const SAVES = 12;

test(`none of ${SAVES} saves is lost when the browser is killed`, async ({ baseURL, launchOptions }, { outputDir }) => {
  const launch = () =>
    chromium.launchPersistentContext(outputDir, { ...launchOptions, baseURL, locale: 'en', serviceWorkers: 'block' });
  const doomed = await launch();
  const page = await doomed.newPage();
  await openApp(page, { drafts: [await olena()], path: '/draft/A' });
  const { processInfo } = await (await doomed.browser().newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
  for (let save = 1; save <= SAVES; save++) {
    await field(page, 'lastName').fill(`Name ${'i'.repeat(save)}`);
    await next(page);
    if (save < SAVES) await button(page, 'Back').click();
  }
  // Playwright starts the browser as the leader of a process group of its own.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await doomed.waitForEvent('close');

  const revived = await launch();
  const after = await revived.newPage();
  await after.goto('/icons/icon.svg');
  expect(await storedValue(after, 'A', 'lastName')).toBe(`Name ${'i'.repeat(SAVES)}`);
  await revived.close();
});
