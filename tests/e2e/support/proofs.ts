import { expect } from '@playwright/test';
import { button, householdDraft, NOW, openApp, storedValues } from './app';
import { chooseFiles } from './files';
import { storedFiles } from './database';
import { goToStep } from './handIn';
import { emulatePhone } from './phone';
import { photoOf } from './photos';

export const editor = (page) => page.locator('.editor');
export const MADE_PAGE = '.stage[aria-busy="false"] img';

export const tool = (page, name) => button(editor(page), name).click();

export const keptFiles = async (page) => Object.values(await storedFiles(page)).map((bytes) => Buffer.from(bytes));

/** The pixels of a part of a JPEG, given in shares as left, top, width and height. */
export const pixelsOf = (page, jpeg, part) =>
  page.evaluate(
    async ([bytes, [left, top, width, height]]) => {
      const picture = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
      context.drawImage(picture, 0, 0);
      const { data } = context.getImageData(
        left * picture.width,
        top * picture.height,
        width * picture.width,
        height * picture.height,
      );
      const all = Array.from({ length: data.length / 4 }, (_, n) => data.slice(n * 4, n * 4 + 3));
      const share = (holds) => all.filter(holds).length / all.length;
      return {
        red: share(([r, g]) => r > g + 40),
        black: share((colours) => Math.max(...colours) < 12),
        white: share((colours) => Math.min(...colours) > 235),
      };
    },
    [[...jpeg], part],
  );

/** Taps the camera button in a row of the checklist or in a document's pages, and waits for the editor. */
export async function takePhoto(page, within, jpeg, phone = undefined) {
  const camera = button(within, /^(Take photo|Photograph next page)/);
  phone?.camera.photos.push(jpeg);
  await (phone ? camera.click() : chooseFiles(page, camera, [{ name: 'photo.jpg', buffer: jpeg }]));
  await expect(page.locator(MADE_PAGE)).toBeVisible();
}

export async function savePage(page) {
  await button(editor(page), 'Save page').click();
  await expect(page.locator('ion-modal.full-screen')).toHaveCount(0);
}

let usualPhoto;

/** Photographs a bank statement, and keeps the page. */
export async function addPhoto(page, within, phone = undefined) {
  await takePhoto(page, within, (usualPhoto ??= await photoOf(page)), phone);
  await savePage(page);
}

export const proofRow = (page, key) => page.locator(`[data-proof="${key}"]`);

/** Opens the checklist of `single-mother`, on the web or on a phone, which it then gives. */
export async function openProofs(page, platform = 'web', templateIds = ['jobcenter-first']) {
  const drafts = await Promise.all(
    templateIds.map((id) => householdDraft('single-mother', id, { status: 'complete' })),
  );
  const phone = platform === 'web' ? undefined : await emulatePhone(page, platform);
  if (phone) {
    phone.preferences = new Map(Object.entries(storedValues(drafts)));
    await page.clock.setFixedTime(NOW);
  } else await openApp(page, { drafts });
  await showProofs(page, templateIds[0]);
  return phone;
}

export async function showProofs(page, templateId = 'jobcenter-first') {
  await page.goto(`/draft/single-mother-${templateId}/hand-in`);
  await goToStep(page, /Proofs/);
}

/** Opens a proof's sheet, and gives its pages. */
export async function openPages(page, key) {
  await proofRow(page, key).locator('.row-button').click();
  return page.locator('[data-document]');
}

/** The corners that the editor's corner view shows, in shares of the picture. */
export const shownCorners = (page) =>
  page.$$eval('.handle', (all) =>
    all.map(({ style }) => ({ x: parseFloat(style.left) / 100, y: parseFloat(style.top) / 100 })),
  );

export const largestMiss = (corners, truth) =>
  Math.max(...truth.map(({ x, y }, n) => Math.hypot(x - corners[n].x, y - corners[n].y)));
