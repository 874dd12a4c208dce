import { expect, test } from '@playwright/test';
import { WHY_SKIPPED, hasForms, officialFile, records } from '../pdf/support/forms';
import { inkAdded, readPages, render, textOf } from '../pdf/support/readPdf';
import { blankFile } from '../pdf/support/standIns';
import { runHousehold } from '../support/households';
import { button, heading, householdDraft, mainAction, NOW, openApp, storedValues } from './support/app';
import { expectFirstPageDrawn, serveBlanks } from './support/blanks';
import { download, goToStep, noteHandedIn, packageRow, pickRoute, signOnScreen } from './support/handIn';
import { emulatePhone, platforms } from './support/phone';
import { addPhoto } from './support/proofs';

const SLOW = { timeout: 120_000 };
const draft = () => householdDraft('single-mother', 'jobcenter-first', { id: 'd', status: 'complete' });
const darkPixels = ({ pixels }) => pixels.filter((value) => value < 140).length;

async function openOnPhone(page, platform) {
  const phone = await emulatePhone(page, platform);
  for (const { id, url, office } of records) {
    if (url && office === records.find((one) => one.id === 'HA').office)
      phone.web.set(url, Buffer.from(await blankFile(id)));
  }
  for (const entry of Object.entries(storedValues([await draft()]))) phone.preferences.set(...entry);
  await page.clock.setFixedTime(NOW);
  await page.goto('/draft/d/hand-in');
  return phone;
}

async function openOnWeb(page) {
  await serveBlanks(page);
  await openApp(page, { drafts: [await draft()], path: '/draft/d/hand-in' });
}

/** The Jobcenter's forms draw the frame for the signature from 141 to 384 points, level with the date. */
async function expectSigned(paperId, { bytes }) {
  const { page, rect } = officialFile(paperId).fields.find(({ name }) => name === 'dateUnterschriftPerson');
  const [blank, signed] = await Promise.all([await blankFile(paperId), bytes].map(render));
  expect(inkAdded(blank[page - 1], signed[page - 1], [140, rect[3] - 37, 385, rect[3] + 1])).toBeGreaterThan(80);
  expect((await readPages(bytes))[page - 1].text).toContain('05.01.2027');
}

for (const platform of ['web', ...platforms]) {
  test(`${platform}: single-mother goes from a complete draft to a signed package with every proof`, async ({
    page,
  }) => {
    test.skip(!hasForms, WHY_SKIPPED);
    test.slow();
    const { filled, proofs } = await runHousehold('single-mother', 'jobcenter-first');
    const phone = await (platform === 'web' ? openOnWeb(page) : openOnPhone(page, platform));

    await button(page, 'Download the blank forms').click();
    await expect(page.getByText('All blank forms are on this device.')).toBeVisible(SLOW);
    await button(page, 'Next').click(SLOW);
    for (const { key } of proofs) await addPhoto(page, page.locator(`[data-proof="${key}"]`), phone);
    await button(page, 'Next').click();
    await expectFirstPageDrawn(page);
    await signOnScreen(page);
    await button(page, 'Next').click();
    await button(page, /Add the address/).click();
    await page.getByRole('textbox').fill('Jobcenter Musterstadt\nAm Markt 1\n12345 Musterstadt');
    await button(page, 'Save').click();
    await pickRoute(page, 'By e-mail');
    await expect(packageRow(page)).toContainText(`${proofs.length} of ${proofs.length} enclosed`, SLOW);
    const files = await download(page, { phone, action: phone ? 'Pass to your mail app' : 'Download' });

    expect(files).toHaveLength(1 + filled.length + proofs.length);
    for (const { name, bytes } of files) {
      expect(name).toMatch(/^\d\d-[\w-]+\.pdf$/);
      expect(bytes.length).toBeLessThan(5_000_000);
    }
    const cover = await textOf(files[0].bytes);
    expect(cover).toMatch(/Kovalenko.*Jobcenter Musterstadt.*05\.01\.2027.*Beigefügt.*Hauptantrag.*Sofiia.*Marko/s);
    expect(cover).not.toContain('Wird nachgereicht');
    for (const id of ['HA', 'KDU', 'EK', 'VM']) {
      await expectSigned(id, files[1 + filled.findIndex(({ paper }) => paper.id === id)]);
    }
    for (const { bytes } of files.slice(-proofs.length)) {
      const pages = await render(bytes);
      expect(pages).toHaveLength(1);
      expect(darkPixels(pages[0])).toBeGreaterThan(1000);
    }
    if (phone) {
      const { title, text } = phone.callsTo('Share.share').at(-1);
      expect(`${title}\n${text}`).toMatch(/^Antrag auf Grundsicherungsgeld.*Kovalenko.*\nSehr geehrte/);
    }

    await noteHandedIn(page);
    await page.reload();
    await expect(mainAction(page)).toHaveText('Go to Home');
    await button(page, 'See what you handed in').click();
    const kept = await download(page, { phone });
    expect(kept.map(({ name, bytes }, index) => bytes.equals(files[index].bytes) && name)).toEqual(
      files.map(({ name }) => name),
    );
  });
}

test('proofs that are owed stay on Home, and go later with a cover letter', async ({ page }) => {
  const { proofs } = await runHousehold('single-mother', 'jobcenter-first');
  await openOnWeb(page);
  await goToStep(page, 'Send');
  await noteHandedIn(page);
  await page.clock.setFixedTime('2027-01-12T10:00:00Z');
  await page.goto('/');
  await expect(page.locator('[data-owed-proofs]')).toContainText(`to send: ${proofs.length}`);

  await button(page, 'Send the proofs').click();
  await expect(heading(page)).toHaveText('Handed in');
  await button(page, 'Send the proofs').click();
  await addPhoto(page, page.locator(`[data-proof="${proofs.at(-1).key}"]`));
  await button(page, 'Next').click();
  const files = await download(page);
  expect(files).toHaveLength(2);
  expect(await textOf(files[0].bytes)).toMatch(
    /abgegeben am\s*05\.01\.2027.*12\.01\.2027.*reiche ich Unterlagen nach/s,
  );
  await noteHandedIn(page);
  await expect(page.locator('[data-sending]')).toHaveCount(2);
  await page.goto('/');
  await expect(page.locator('[data-owed-proofs]')).toContainText(`to send: ${proofs.length - 1}`);
});
