import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import which from 'which';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, else one on PATH, else the one that Playwright installed. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const onPath = commands.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return [...onPath, chromium.executablePath()].find((path) => existsSync(path));
}
