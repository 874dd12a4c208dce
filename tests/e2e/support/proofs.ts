import { expect } from '@playwright/test';
import { button } from './app';
import { photoOf } from './photos';

export const editor = (page) => page.locator('.editor');
export const MADE_PAGE = '.stage[aria-busy="false"] img';

export async function chooseFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files.map((file) => ({ mimeType: 'application/octet-stream', ...file })));
}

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
