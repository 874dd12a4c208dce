import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { WHY_SKIPPED, hasForms } from '../pdf/support/forms';
import { readPages, textOf, valuesOf } from '../pdf/support/readPdf';
import { button, householdDraft, next, openApp } from './support/app';
import { expectFirstPageDrawn, serveBlanks } from './support/blanks';
import { everything } from './support/database';

async function openFinished(page, household, screen = 'hand-in') {
  const draft = await householdDraft(household, 'jobcenter-first', { id: 'household', status: 'complete' });
  await openApp(page, { drafts: [draft], path: `/draft/household/${screen}` });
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

const expectAccessible = async (page) => expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

test('without blanks the app writes its own application, ticks are kept, and PDF code loads only on demand', async ({
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await openFinished(page, 'single', 'summary');
  await page.getByRole('button', { name: /^Hand in/ }).click();
  await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
  await expectAccessible(page);

  const proofs = page.getByRole('checkbox');
  await proofs.nth(0).check();
  await proofs.nth(1).check();
  await expect.poll(async () => JSON.parse((await everything(page)).drafts)[0].tickedProofs).toHaveLength(2);
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(requests.filter((url) => /pdf|inWorker|Arimo/i.test(url))).toEqual([]);

  await button(page, 'Make the papers').click();
  await expect(page.getByText('own application replaces these forms')).toContainText(/Hauptantrag.*KDU.*EK.*VM/);
  await expectFirstPageDrawn(page);
  const [own] = await download(page);
  expect(await textOf(own.bytes)).toMatch(/Jörg Weiß.*beantrage ich.*01\.03\.1985.*Kein amtliches Formular/s);
  expect(requests.filter((url) => !url.includes(new URL(page.url()).host))).toEqual([]);
});

test('the informal letter takes three screens and stores nothing', async ({ page }) => {
  await openApp(page, { path: '/form/jobcenter-first' });
  await page.getByRole('button', { name: /short letter/ }).click();
  const screens = [
    { firstName: 'Olena', lastName: 'Yıldız' },
    { birthDate: '1.3.1985' },
    { street: 'Weserstraße', houseNumber: '7b', postcode: '12047', city: 'Berlin' },
  ];
  for (const answers of screens) {
    for (const [id, text] of Object.entries(answers)) {
      await page.locator(`[data-question-id="${id}"]`).getByRole('textbox').fill(text);
    }
    await next(page);
  }
  await expectFirstPageDrawn(page);
  const [letter] = await download(page);
  expect(await textOf(letter.bytes)).toMatch(
    /Olena Yıldız.*Weserstraße 7b.*An das Jobcenter.*01\.03\.1985.*05\.01\.2027/,
  );
  expect(JSON.stringify(await everything(page))).not.toContain('Weser');
});

test.describe('with the official forms', () => {
  test.skip(!hasForms, WHY_SKIPPED);

  test('a family goes from a finished draft through one tap for the blanks to filled forms', async ({ page }) => {
    await openFinished(page, 'couple-two-children');
    await serveBlanks(page);
    await button(page, 'Download the blank forms').click();
    await expect(button(page, 'Download again')).toBeVisible({ timeout: 90_000 });
    await page.reload();
    await expect(page.getByText('All blank forms are on this device.')).toBeVisible();

    await button(page, 'Make the papers').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible({ timeout: 40_000 });
    await expectFirstPageDrawn(page);
    await expectAccessible(page);

    const [together] = await download(page);
    const pages = await readPages(together.bytes);
    expect(pages.find(({ text }) => text.includes('Jobcenter-HA')).text).toMatch(/Şule.*Yıldız.*14\.06\.1992/);
    const annexes = pages.filter(({ text }) => text.includes('Jobcenter-KI') && text.includes('Şule'));
    expect(annexes.map(({ text }) => text.match(/Mia|Can/g))).toEqual([['Mia'], ['Can']]);

    await page.getByRole('radio', { name: 'Forms that you can still edit' }).click();
    await expect(page.getByRole('radio', { name: 'Forms that you can still edit' })).toBeChecked({ timeout: 40_000 });
    const separate = await download(page, 8);
    expect(separate[0].name).toBe('01-Hauptantrag-Grundsicherungsgeld.pdf');
    expect(await valuesOf(separate[0].bytes)).toMatchObject({ txtfPersonVorname: 'Şule', rbtnWohnsitz: '1' });
  });
});
