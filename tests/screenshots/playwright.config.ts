import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'readme.ts',
  outputDir: '../../test-results/screenshots',
  webServer: { ...base.webServer, cwd: '../..' },
});
