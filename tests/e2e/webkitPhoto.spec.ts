import { expect, test } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { householdDraft, storedValues } from './support/app';
import { FILES, inDatabase, VALUES } from './support/database';
import { openStudio, withExif } from './support/photos';
import { largestMiss, MADE_PAGE, pixelsOf } from './support/proofs';
import { WHY_NO_WEBKIT, hasWebKit, inWebKit, tap } from './support/webkit';

test.skip(!hasWebKit, WHY_NO_WEBKIT);

/** These run in the page. */
const exists = (selector) => document.querySelector(selector) !== null;
const takesTaps = (selector) => document.querySelector(selector) && !document.documentElement.hasAttribute('data-held');
const corners = () =>
  [...document.querySelectorAll('.handle')].map(({ style }) => ({
    x: parseFloat(style.left) / 100,
    y: parseFloat(style.top) / 100,
  }));

test('WebKit finds the sheet in a photo, drags a corner and a bar, and keeps the page', async ({
  page,
  browser,
  baseURL,
}) => {
  test.slow();
  const studio = await openStudio(browser, 1);
  const { jpeg, corners: truth } = await studio.shoot();
  await studio.close();
  const photo = test.info().outputPath('photo.jpg');
  writeFileSync(photo, withExif(jpeg, 1, 'Hauptstrasse 5'));
  const values = storedValues([await householdDraft('single', 'jobcenter-first', { id: 'one', status: 'complete' })]);

  let kept;
  await inWebKit(async ({ goto, run, until, type, drag }) => {
    await goto(`${baseURL}/icons/icon.svg`);
    await run(inDatabase, { ...VALUES, values });
    await goto(`${baseURL}/draft/one/hand-in`);
    await until(tap, 'Next');
    await type('[data-proof="bankStatements"] input[type="file"]', photo);
    await until(exists, MADE_PAGE);

    await until(tap, 'Corners');
    await until(takesTaps, '.surface');
    const [first] = await run(corners);
    expect(largestMiss(await run(corners), truth)).toBeLessThan(0.02);
    await drag('.surface', [first.x, first.y], [first.x + 0.02, first.y + 0.02]);
    await expect.poll(async () => (await run(corners))[0].x).toBeGreaterThan(first.x + 0.01);
    await until(tap, 'Done');

    await until(tap, 'Black out');
    await until(takesTaps, '.surface');
    await drag('.surface', [0.3, 0.4], [0.6, 0.5]);
    await until(exists, '.surface path');
    await until(tap, 'Done');
    await until(tap, 'Save page');
    await until(() => document.querySelector('[data-proof="bankStatements"]').textContent.includes('Pages: 1'));
    kept = Buffer.from(Object.values(await run(inDatabase, FILES))[0]);
  });

  expect([kept.length <= 300_000, kept.includes('Hauptstrasse')]).toEqual([true, false]);
  expect((await pixelsOf(page, kept, [0.32, 0.42, 0.26, 0.06])).black).toBe(1);
  expect((await pixelsOf(page, kept, [0.05, 0.9, 0.9, 0.06])).white).toBeGreaterThan(0.9);
});
