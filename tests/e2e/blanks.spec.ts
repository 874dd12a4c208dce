import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { WHY_SKIPPED, bytesOf, formsFolder, hasForms, officialFiles, records } from '../pdf/support/forms';
import { edited, real } from '../pdf/support/resave';
import { standIn } from '../pdf/support/standIns';
import { alert, button, householdDraft, mainAction, openApp } from './support/app';
import { expectFirstPageDrawn, pickBlanks, serveBlanks } from './support/blanks';

const SLOW = { timeout: 60_000 };
const awkward = (name) => bytesOf(join(formsFolder, 'awkward', name));
const state = (page, id) => page.locator(`[data-paper-id="${id}"]`);
const showForms = (page) => button(page, /^Your forms/).click(SLOW);

async function openHandIn(page, household, ids = ['first']) {
  const drafts = await Promise.all(
    ids.map((id) => householdDraft(household, 'jobcenter-first', { id, status: 'complete' })),
  );
  await openApp(page, { drafts, path: '/draft/first/hand-in' });
  await showForms(page);
}

test('a phone that wrongly reports no connection can open a link anyway', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openApp(page, { path: '/sources' });
  await page
    .getByRole('button', { name: /Bundesagentur/ })
    .first()
    .click();
  await button(page, 'Try anyway').click();
  await expect(alert(page)).toContainText('You are leaving the app');
});

test.describe('blank forms', () => {
  test.skip(!hasForms, WHY_SKIPPED);

  test("one tap asks for the office's whole set, of which the server has the addresses", async ({ page, request }) => {
    await openHandIn(page, 'single');
    const asked = await serveBlanks(page, (id) => (id === 'KDU' ? real(id) : undefined));
    await button(page, 'Download the blank forms').click();
    await expect(mainAction(page)).toHaveText('Next', SLOW);
    await expect(state(page, 'KDU')).toContainText('The app fills it in');
    await expect(page.getByRole('alert')).toContainText(/Hauptantrag.*did not work/);
    await expect(page.getByRole('alert')).not.toContainText('Anlage KI');
    const jobcenter = records.filter(({ linePrefix }) => linePrefix?.startsWith('Jobcenter'));
    expect(asked.sort()).toEqual(jobcenter.map(({ id }) => id).sort());
    const addresses = await (await request.get('/blanks.json')).json();
    expect(addresses).toEqual(Object.fromEntries(records.filter(({ url }) => url).map(({ id, url }) => [id, url])));
  });

  test('each file that cannot be used gets its own message in view, and a good one is emptied and kept', async ({
    page,
  }) => {
    await openHandIn(page, 'single');
    const refused = [
      ['huge.pdf', Buffer.alloc(25_000_001), 'larger than 25 MB'],
      ['{{photo}} $&.jpg', Buffer.from('JFIF'), 'not a PDF file'],
      ['half.pdf', real('HA').slice(0, 200_000), 'incomplete or damaged'],
      ['old.pdf', bytesOf(officialFiles('outdated')[0].path), 'old edition (04/2025)'],
      ['signed.pdf', awkward('HA-filled-signed-picture.pdf'), 'written on'],
      ['child.pdf', real('KiZ1-AnK'), 'This is “Anlage Kind zum Antrag auf Kinderzuschlag'],
    ];
    const used = await edited(real('KDU'), (pdf) => pdf.getForm().getTextField('txtfPersonVorname').setText('Erika'));
    await pickBlanks(page, { ...Object.fromEntries(refused), 'good.pdf': used });
    await expect(page.getByText('The app has removed them')).toBeVisible(SLOW);
    for (const [name, , message] of refused) {
      await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(message);
    }
    await expect(page.getByRole('alert').first()).toBeInViewport();
    await expect(state(page, 'KDU')).toContainText('There is a newer edition: 10/2026');
    await expect(state(page, 'HA')).toContainText('own application');
  });

  test('a file that cannot be verified is shown first, and serves only its own draft', async ({ page }) => {
    await openHandIn(page, 'couple-two-children', ['first', 'second']);
    await pickBlanks(page, { 'a.pdf': await standIn('KI'), 'b.pdf': real('KDU') });
    await expectFirstPageDrawn(page);
    await expect(state(page, 'KI')).toContainText('own application');
    await button(page, 'All pages are empty').click();
    await expect(state(page, 'KI')).toContainText('The app fills it in');
    await page.reload();
    await showForms(page);
    await expect(state(page, 'KI')).toContainText('The app fills it in');
    await page.goto('/draft/second/hand-in');
    await showForms(page);
    await expect(state(page, 'KDU')).toContainText('The app fills it in');
    await expect(state(page, 'KI')).toContainText('own application');
  });

  test('blanks that 1.0.0 has kept are judged again', async ({ page }) => {
    const outdated = readdirSync(join(formsFolder, 'outdated')).find((name) => /WEP.*pdf$/.test(name));
    const kept = {
      HA: awkward('HA-filled-typed-signature.pdf'),
      WEP: bytesOf(join(formsFolder, 'outdated', outdated)),
      KDU: await edited(real('KDU'), () => undefined),
      KI: await standIn('KI'),
    };
    await page.goto('/icons/icon.svg');
    await page.evaluate(
      (files) =>
        new Promise((resolve) => {
          const opening = indexedDB.open('antragshilfe-blanks');
          opening.onupgradeneeded = () => {
            const store = opening.result.createObjectStore('blanks');
            for (const [paperId, text] of files) {
              store.put({ paperId, bytes: Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0)) }, paperId);
            }
          };
          opening.onsuccess = () => resolve(opening.result.close());
        }),
      Object.entries(kept).map(([id, bytes]) => [id, Buffer.from(bytes).toString('base64')]),
    );
    await openHandIn(page, 'couple-two-children');
    await expect(page.getByRole('alert')).toHaveText([/Hauptantrag.*written on/, /WEP.*old edition/], SLOW);
    await expect(page.locator('[data-confirm-blank="KI"]')).toBeVisible();
    await expect(state(page, 'KDU')).toContainText('The app fills it in');
    for (const id of ['HA', 'WEP', 'KI']) await expect(state(page, id)).toContainText('own application');
  });
});
