import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium.ts';

const port = process.env.PORT ?? '4180';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en',
    timezoneId: 'Europe/Berlin',
    // A page that slides away is still in the document. stack.spec.ts runs with motion.
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `node bin/antragshilfe.js --no-blanks --port ${port} --dir "${process.env.DIST_DIR ?? 'dist'}"`,
    url: baseURL,
  },
});
