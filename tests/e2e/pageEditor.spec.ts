import { expect, test } from '@playwright/test';
import { alert, button, tapsCount } from './support/app';
import { photoOf } from './support/photos';
import {
  editor,
  keptFiles,
  MADE_PAGE,
  openProofs,
  pixelsOf,
  proofRow,
  savePage,
  shownCorners,
  takePhoto,
  tool,
} from './support/proofs';

const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
const firstCorner = (page) => expect.poll(async () => (await shownCorners(page))[0]);

/** Draws a finger from one place on the picture to another, both in shares. */
async function drag(page, from, to, whileHeld) {
  await tapsCount(page);
  await page.locator('.surface').tap({ trial: true });
  const { x, y, width, height } = await page.locator('.surface').boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, share) => {
    const [across, down] = from.map((start, axis) => start + (to[axis] - start) * share);
    const touchPoints = type === 'touchEnd' ? [] : [{ x: x + across * width, y: y + down * height }];
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  await touch('touchStart', 0);
  for (const share of [0.3, 0.6, 1]) await touch('touchMove', share);
  await whileHeld?.();
  await touch('touchEnd', 1);
}

async function press(page, key, times) {
  for (let count = 0; count < times; count++) await page.keyboard.press(key);
}

async function tabTo(page, control) {
  await expect(control).toBeEnabled();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(control).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

async function enter(page, name) {
  await tabTo(page, button(editor(page), name));
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ page }) => {
  await openProofs(page);
  await takePhoto(page, proofRow(page, 'bankStatements'), await photoOf(page, {}, 1));
});

test('A finger drags a corner and draws bars, also past the edge', async ({ page }) => {
  await tool(page, 'Corners');
  await tool(page, 'Whole picture');
  await drag(page, [0.02, 0.02], [0.22, 0.12], () => expect(page.locator('.loupe')).toBeVisible());
  await firstCorner(page).toEqual(near(0.2, 0.1));
  await expect(page.locator('.loupe')).toBeHidden();
  await tool(page, 'Done');

  await tool(page, 'Black out');
  await drag(page, [0.6, 0.5], [0.3, 0.4]);
  await drag(page, [0.7, 0.7], [1.1, 0.7]);
  await expect(page.locator('.surface path')).toHaveCount(2);
  await tool(page, 'Done');
  await savePage(page);
  const [jpeg] = await keptFiles(page);
  expect((await pixelsOf(page, jpeg, [0.32, 0.42, 0.26, 0.06])).black).toBe(1);
  expect((await pixelsOf(page, jpeg, [0.72, 0.698, 0.26, 0.004])).black).toBeGreaterThan(0.9);
  expect((await pixelsOf(page, jpeg, [0.32, 0.53, 0.26, 0.1])).black).toBeLessThan(0.2);
});

test('The keyboard cuts, blacks out and saves, and keeps its place', async ({ page }) => {
  await enter(page, 'Corners');
  await expect(editor(page).getByRole('heading', { name: 'Corners' })).toBeFocused();
  await enter(page, 'Whole picture');
  await tabTo(page, button(page, 'Corner 1'));
  await press(page, 'ArrowRight', 5);
  await press(page, 'ArrowDown', 3);
  await firstCorner(page).toEqual(near(0.05, 0.03));
  await enter(page, 'Done');

  await expect(page.locator(MADE_PAGE)).toBeVisible();
  await enter(page, 'Black out');
  await enter(page, 'Enlarge');
  await tabTo(page, page.getByRole('application'));
  await page.keyboard.press('Enter');
  await press(page, 'ArrowRight', 30);
  await press(page, 'ArrowDown', 10);
  await expect(page.locator('.keyboard-mark')).toBeInViewport();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');

  await expect(editor(page).getByRole('heading', { name: 'Check the page' })).toBeFocused();
  await page.keyboard.press('Escape');
  await button(alert(page), 'Cancel').press('Enter');
  await expect(alert(page)).toHaveCount(0);
  await enter(page, 'Save page');
  await expect(editor(page)).toHaveCount(0);
  const [jpeg] = await keptFiles(page);
  expect((await pixelsOf(page, jpeg, [0.52, 0.52, 0.26, 0.06])).black).toBe(1);
});
