import { expect } from '@playwright/test';
import { blankFile } from '../../pdf/support/standIns';
import { chooseFiles } from './files';

/** Stands in for the server's passing through of blanks. Gives the ids that were asked for. */
export async function serveBlanks(page, fileOf = blankFile) {
  const asked = [];
  await page.route(/\/blanks\/[^/]+\.pdf$/, async (route) => {
    const [, id] = /([^/]+)\.pdf$/.exec(route.request().url());
    asked.push(id);
    const bytes = await fileOf(id);
    await route.fulfill(bytes ? { contentType: 'application/pdf', body: Buffer.from(bytes) } : { status: 502 });
  });
  return asked;
}

/** Picks files, given as their bytes by their names. */
export function pickBlanks(page, files) {
  const named = Object.entries(files).map(([name, buffer]) => ({ name, buffer }));
  return chooseFiles(page, page.getByRole('button', { name: 'Choose files' }), named);
}

export const darkPixels = (canvas) =>
  canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height)
    .data.filter((value) => value < 80).length;

export async function expectFirstPageDrawn(page) {
  const first = page.getByRole('img', { name: /^Page 1 of/ });
  await first.scrollIntoViewIfNeeded({ timeout: 60_000 });
  await expect.poll(() => first.locator('canvas').evaluate(darkPixels)).toBeGreaterThan(3000);
}
