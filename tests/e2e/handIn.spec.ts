import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { WHY_SKIPPED, hasForms, officialFiles } from '../pdf/support/forms';
import { readPages, textOf, valuesOf } from '../pdf/support/readPdf';
import { blankFile } from '../pdf/support/standIns';
import { button, householdDraft, openApp } from './support/app';
import { everything } from './support/database';

async function openFinished(page, household, screen = 'hand-in') {
  const draft = await householdDraft(household, 'jobcenter-first', { id: 'household', status: 'complete' });
  await openApp(page, { drafts: [draft], path: `/draft/household/${screen}` });
}

function file(name, bytes) {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  return path;
}

async function choose(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose files').click()]);
  await chooser.setFiles(files);
}

async function download(page, count = 1) {
  const downloads = [];
  const collect = (one) => downloads.push(one);
  page.on('download', collect);
  await button(page, 'Download').click();
  await expect.poll(() => downloads.length).toBe(count);
  page.off('download', collect);
  return Promise.all(
    downloads.map(async (one) => ({ name: one.suggestedFilename(), bytes: readFileSync(await one.path()) })),
  );
}

async function expectFirstPageDrawn(page) {
  const first = page.getByRole('img', { name: /^Page 1 of/ });
  await first.scrollIntoViewIfNeeded();
  const darkPixels = (canvas) =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.filter((value) => value < 80).length;
  expect(await first.locator('canvas').evaluate(darkPixels)).toBeGreaterThan(5000);
}

const expectAccessible = async (page) => expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

test('without blanks there is an answer sheet, ticks are kept, and PDF code loads only on demand', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await openFinished(page, 'single', 'summary');
  await page.getByRole('button', { name: /^Hand in/ }).click();
  await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
  await expectAccessible(page);

  const proofs = page.getByRole('checkbox');
  await proofs.nth(0).check();
  await proofs.nth(1).check();
  await expect
    .poll(async () => JSON.parse((await everything(page)).drafts)[0].tickedProofs)
    .toHaveLength(2);
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(requests.filter((url) => /pdf|inWorker|Arimo/i.test(url))).toEqual([]);

  await button(page, 'Make the papers').click();
  await expect(page.getByText('These forms are not filled in')).toContainText(/Hauptantrag.*KDU.*EK.*VM/);
  await expectFirstPageDrawn(page);
  const [sheet] = await download(page);
  expect(sheet.name).toBe('Antwortblatt.pdf');
  expect(await textOf(sheet.bytes)).toMatch(/kein amtliches Formular.*Jörg Weiß.*01\.03\.1985/);
  expect(requests.filter((url) => !url.includes(new URL(page.url()).host))).toEqual([]);
});

test('the informal letter takes three screens and stores nothing', async ({ page }) => {
  await openApp(page, { path: '/form/jobcenter-first' });
  await page.getByRole('button', { name: /short letter/ }).click();
  const screens = [
    { firstName: 'Олена', lastName: 'Yıldız' },
    { birthDate: '1.3.1985' },
    { street: 'Weserstraße', houseNumber: '7b', postcode: '12047', city: 'Berlin' },
  ];
  for (const answers of screens) {
    for (const [id, text] of Object.entries(answers)) {
      await page.locator(`[data-question-id="${id}"]`).getByRole('textbox').fill(text);
    }
    await button(page, 'Next').click();
  }
  await expectFirstPageDrawn(page);
  const [letter] = await download(page);
  expect(await textOf(letter.bytes)).toMatch(/Олена Yıldız.*01\.03\.1985.*Weserstraße 7b.*An das Jobcenter/);
  expect(JSON.stringify(await everything(page))).not.toContain('Weser');
});

test.describe('with the official forms', () => {
  test.skip(!hasForms, WHY_SKIPPED);

  test('a family goes from a finished draft through picked blanks to downloaded forms', async ({ page }) => {
    await openFinished(page, 'couple-two-children');
    const ids = ['VM', 'KI', 'HA', 'EK', 'WEP', 'KDU'];
    await choose(
      page,
      await Promise.all(ids.map(async (id, index) => file(`download (${index})`, await blankFile(id)))),
    );
    await expect(page.getByText(`Recognised: ${ids.join(', ')}`)).toBeVisible({ timeout: 40_000 });
    await page.reload();
    await expect(page.getByText('All blank forms are on this device.')).toBeVisible();

    await button(page, 'Make the papers').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible({ timeout: 40_000 });
    await expectFirstPageDrawn(page);
    await expectAccessible(page);

    const [together] = await download(page);
    const pages = await readPages(together.bytes);
    expect(pages[0].text).toMatch(/Şule.*Yıldız.*14\.06\.1992/);
    const annexes = pages.filter(({ text }) => text.includes('Jobcenter-KI') && text.includes('Şule'));
    expect(annexes.map(({ text }) => text.match(/Mia|Can/g))).toEqual([['Mia'], ['Can']]);

    await page.getByRole('radio', { name: 'Each form as its own file' }).check();
    const separate = await download(page, 8);
    expect(separate[0].name).toBe('01-HA.pdf');
    expect(await valuesOf(separate[0].bytes)).toMatchObject({ txtfPersonVorname: 'Şule', rbtnWohnsitz: '1' });
  });

  test('each file that cannot be used gets its own message, and a good one beside them is kept', async ({ page }) => {
    await openFinished(page, 'single');
    const main = await blankFile('HA');
    const files = [
      ['huge.pdf', Buffer.alloc(25_000_001), 'larger than 25 MB'],
      ['{{photo}} $&.jpg', Buffer.from('JFIF'), 'not a PDF file'],
      ['half.pdf', main.slice(0, 200_000), 'incomplete or damaged'],
      ['old.pdf', readFileSync(officialFiles('outdated')[0].path), 'old edition of HA (04/2025)'],
      ['child.pdf', await blankFile('KG1'), 'This is KG1'],
    ];
    await choose(page, [...files.map(([name, bytes]) => file(name, bytes)), file('good.pdf', main)]);
    await expect(page.getByText('Recognised: HA')).toBeVisible({ timeout: 40_000 });
    for (const [name, , message] of files) {
      await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(message);
    }
    await expect(page.locator('[data-paper-id="HA"]')).toContainText('There is a newer edition: 10/2026');
    await expect(page.locator('[data-paper-id="VM"]')).toContainText('The blank form is still missing.');
  });
});
