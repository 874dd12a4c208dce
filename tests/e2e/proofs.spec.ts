import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { png } from '../pdf/support/pictures';
import { alert, button, tapsCount, toast } from './support/app';
import { chooseFiles } from './support/files';
import { photoOf, withExif } from './support/photos';
import {
  addPhoto,
  editor,
  keptFiles,
  MADE_PAGE,
  openPages,
  openProofs,
  pixelsOf,
  proofRow,
  savePage,
  showProofs,
  shownCorners,
  takePhoto,
  tool,
} from './support/proofs';

const STATEMENTS = 'bankStatements';
const pick = (page, pages, files) => chooseFiles(page, button(pages, 'Choose picture or PDF'), files);

async function tapPicture(page, x, y) {
  await tapsCount(page);
  const { width, height } = await page.locator('.surface').boundingBox();
  await page.locator('.surface').tap({ position: { x: x * width, y: y * height } });
}

async function pdfOf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pageCount; number++)
    pdf.addPage().drawText(`Kontoauszug ${number}`, { x: 60, y: 700 });
  return { name: 'auszug', buffer: Buffer.from(await pdf.save()) };
}

test('A photo becomes an upright, white page without metadata, and a bar stays on its words', async ({ page }) => {
  await openProofs(page);
  // EXIF turns it right by a quarter, so three more turns bring it upright.
  await takePhoto(page, proofRow(page, STATEMENTS), withExif(await photoOf(page), 6, 'Hauptstrasse 5'));
  await expect(editor(page)).toContainText('Is everything there');
  await tool(page, 'Black out');
  await expect(editor(page)).toContainText('all money coming in');
  await tapPicture(page, 0.4, 0.2);
  await tapPicture(page, 0.6, 0.6);
  await tool(page, 'Done');
  for (let turn = 0; turn < 3; turn++) await tool(page, 'Turn');
  await savePage(page);
  await expect(proofRow(page, STATEMENTS)).toContainText('Pages: 1 · 05.01.2027');

  const [jpeg, ...others] = await keptFiles(page);
  expect([others.length, jpeg.length <= 300_000, /Exif|Hauptstrasse/.test(jpeg.toString('latin1'))]).toEqual([
    0,
    true,
    false,
  ]);
  expect((await pixelsOf(page, jpeg, [0.08, 0.05, 0.04, 0.03])).red).toBe(1);
  expect((await pixelsOf(page, jpeg, [0.22, 0.42, 0.36, 0.16])).black).toBe(1);
  expect((await pixelsOf(page, jpeg, [0.05, 0.9, 0.9, 0.06])).white).toBeGreaterThan(0.9);
});

test('A poor photo is named, retaken, and cut by a tap', async ({ page }) => {
  await openProofs(page);
  await takePhoto(page, proofRow(page, STATEMENTS), await photoOf(page, { blur: 1.6 }));
  await expect(editor(page)).toContainText('Blurred');
  await chooseFiles(page, button(editor(page), 'Retake'), [
    { name: 'b.jpg', buffer: await photoOf(page, { light: 0.25 }) },
  ]);
  await expect(editor(page)).toContainText('Too dark');
  await tool(page, 'Corners');
  await tool(page, 'Whole picture');
  await tapPicture(page, 0.3, 0.25);
  await expect
    .poll(async () => (await shownCorners(page))[0])
    .toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(0.25) });
  await tool(page, 'Done');
  await savePage(page);
  await expect(proofRow(page, STATEMENTS)).toContainText('Too dark');
});

test('Each refused file is named with its cause, and the others are kept, split, moved and deleted', async ({
  page,
}) => {
  await openProofs(page);
  const pages = await openPages(page, STATEMENTS);
  const huge = Buffer.from(await photoOf(page));
  const frame = huge.indexOf(Buffer.of(0xff, 0xc0));
  huge.writeUInt32BE(9000 * 0x10001, frame + 5);
  await pick(page, pages, [
    { name: 'a.heic', buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') },
    { name: 'b.jpg', buffer: huge },
    { name: 'c.jpg', buffer: Buffer.alloc(25_000_001) },
    { name: 'd.docx', buffer: Buffer.from('PK') },
    await pdfOf(301),
    await pdfOf(2),
  ]);
  await expect(alert(page)).toContainText(
    /a\.heic.*HEIC.*b\.jpg.*50 megapixels.*c\.jpg.*25 MB.*d\.docx.*not a readable.*300 pages/s,
    { timeout: 30_000 },
  );
  await button(alert(page), 'Close').click();
  await pick(page, pages, [{ name: 'screenshot.png', buffer: Buffer.from(png(300, 600, () => [0, 0, 0, 0])) }]);
  await savePage(page);
  await button(pages, 'Page 3: move earlier').click();
  await button(pages, 'Page 2–3').click();
  await tool(page, 'Black out or change');
  await button(alert(page), 'Continue').click();
  await button(pages, 'Page 3').click();
  await tool(page, 'Delete');
  await button(alert(page), 'Delete').click();
  await expect(pages.getByRole('listitem')).toHaveCount(2);
  expect((await keptFiles(page)).map((file) => file.toString('hex', 0, 2))).toEqual(['ffd8', 'ffd8']);
});

test('An identity card is stamped, also from a PDF', async ({ page }) => {
  await openProofs(page);
  await pick(page, await openPages(page, 'identity:applicant'), [await pdfOf(1)]);
  await expect(button(page, 'Page 1')).toBeVisible({ timeout: 30_000 });
  const [jpeg] = await keptFiles(page);
  expect((await pixelsOf(page, jpeg, [0.2, 0.4, 0.6, 0.2])).red).toBeGreaterThan(0.03);
});

test('A proof serves the next application, and is asked about once it is old', async ({ page }) => {
  await openProofs(page, 'web', ['jobcenter-first', 'jobcenter-renewal']);
  await addPhoto(page, proofRow(page, STATEMENTS));
  await page.clock.setFixedTime('2027-06-01T10:00:00Z');
  await showProofs(page, 'jobcenter-renewal');
  await expect(proofRow(page, STATEMENTS)).toContainText('Older pages');
  await expect(proofRow(page, STATEMENTS)).toHaveAttribute('data-there', 'false');
  await button(await openPages(page, STATEMENTS), 'Still current').click();
  await expect(proofRow(page, STATEMENTS)).toContainText('Pages: 1 · 01.06.2027');
  await expect(proofRow(page, STATEMENTS)).toHaveAttribute('data-there', 'true');
});

test('Android leaves no camera file, and keeps the photo when it ends the app', async ({ page }) => {
  const phone = await openProofs(page, 'android');
  const camera = button(proofRow(page, STATEMENTS), /^Take photo/);
  await camera.click();
  await expect
    .poll(() => phone.callsTo('Filesystem.rmdir'))
    .toContainEqual(expect.objectContaining({ path: 'Pictures' }));
  expect([...phone.files.keys()].filter((path) => path.startsWith('/EXTERNAL'))).toEqual([]);

  Object.assign(phone.camera, { endsApp: true, photos: [await photoOf(page)] });
  await camera.click();
  await expect.poll(() => phone.retained.size).toBe(1);
  await phone.launch();
  await expect(toast(page)).toContainText('Your photo is saved');
  await showProofs(page);
  await expect(proofRow(page, STATEMENTS)).toContainText('Pages: 1');
});

test('iOS explains a denied camera, and a full disk does not lose the page', async ({ page }) => {
  const phone = await openProofs(page, 'ios');
  phone.camera.isDenied = true;
  await button(proofRow(page, STATEMENTS), /^Take photo/).click();
  await button(toast(page), 'Open settings').click();
  await expect.poll(() => phone.callsTo('NativeSettings.open').length).toBe(1);

  phone.camera.isDenied = false;
  await takePhoto(page, proofRow(page, STATEMENTS), await photoOf(page), phone);
  const makeRoom = phone.fail('Filesystem.writeFile', 'No space left on device');
  await tool(page, 'Save page');
  await expect(toast(page)).toContainText(/Could not save.*(full|space|room)/);
  await button(toast(page), 'Close').click();
  await expect(page.locator(MADE_PAGE)).toBeVisible();
  makeRoom();
  await savePage(page);
  await expect(proofRow(page, STATEMENTS)).toContainText('Pages: 1');
});
