import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, heading } from './app';

const MAKING = { timeout: 90_000 };

export const goToStep = (page, name) => button(page.getByRole('navigation'), name).click();

export const pickRoute = (page, name) => page.getByRole('radio', { name }).check();

export const packageRow = (page) => page.locator('[data-package]');

export const packageIsMade = (page) => expect(packageRow(page)).toContainText('Files:', MAKING);

/** From the Sign step: the next person signs with a zigzag. */
export async function signOnScreen(page) {
  await button(page, 'Sign now').click(MAKING);
  const pad = page.getByRole('img', { name: 'Sign with your finger' });
  await pad.hover({ position: { x: 30, y: 140 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let turn = 1; turn <= 8; turn++) {
    await page.mouse.move(x + 30 + turn * 28, y + (turn % 2 ? 80 : 140), { steps: 4 });
  }
  await page.mouse.up();
  await button(page, 'Use this signature').click();
  await expect(heading(page)).toHaveText('Read and sign');
}

/** Runs in the page: lists the downloads that it begins from now on. */
function noteDownloads() {
  window.begunDownloads = [];
  HTMLAnchorElement.prototype.click = function () {
    window.begunDownloads.push(this.download);
    HTMLElement.prototype.click.call(this);
  };
}

/** The files that the main action hands over: downloaded, or on a phone shared. */
export async function download(page, { phone, action = phone ? 'Share, save or print' : 'Download' } = {}) {
  if (phone) {
    const before = phone.shared.length;
    await button(page, action).click(MAKING);
    await expect.poll(() => phone.shared.length, MAKING).toBe(before + 1);
    return phone.shared.at(-1);
  }
  const downloads = [];
  const collect = (one) => downloads.push(one);
  page.on('download', collect);
  await page.evaluate(noteDownloads);
  const control = button(page, action);
  await control.click(MAKING);
  // The files come one by one, and the button is disabled until the last. Ionic's inner button follows a frame late.
  await page.waitForFunction(() => window.begunDownloads.length > 0);
  await expect.poll(() => control.evaluate((inner) => inner.getRootNode().host.disabled), MAKING).toBe(false);
  const names = await page.evaluate(() => window.begunDownloads);
  await expect.poll(() => downloads.map((one) => one.suggestedFilename()).sort()).toEqual([...names].sort());
  page.off('download', collect);
  const pathOf = (name) => downloads.find((one) => one.suggestedFilename() === name).path();
  return Promise.all(names.map(async (name) => ({ name, bytes: readFileSync(await pathOf(name)) })));
}

/** From any step to the one file for the post. */
export async function printFile(page, phone) {
  await goToStep(page, 'Send');
  await pickRoute(page, 'By post');
  const [file] = await download(page, { phone });
  return file;
}

export async function noteHandedIn(page) {
  await button(page, 'Handed in?').click();
  await button(page, 'Save').click(MAKING);
  await expect(heading(page)).toHaveText('Handed in');
}
