import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { WHY_SKIPPED, hasForms } from '../pdf/support/forms';
import { readPages, textOf, valuesOf } from '../pdf/support/readPdf';
import { button, field, heading, householdDraft, next, openApp, openSummary, stored, storedDraft } from './support/app';
import { expectFirstPageDrawn, serveBlanks } from './support/blanks';
import { everything, storedFiles, storeValues } from './support/database';
import { download, goToStep, noteHandedIn, packageIsMade, pickRoute, printFile, signOnScreen } from './support/handIn';

const finished = (household, form, id = 'household') => householdDraft(household, form, { id, status: 'complete' });

async function openFinished(page, household, form = 'jobcenter-first', screen = 'hand-in') {
  await openApp(page, { drafts: [await finished(household, form)], path: `/draft/household/${screen}` });
}

const expectAccessible = async (page) => expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
const hasPicture = ({ bytes }) => /\/Subtype\s*\/Image/.test(Buffer.from(bytes).toString('latin1'));

const departureIsStored = (page) => expect.poll(async () => JSON.stringify(await everything(page))).toContain('leftAt');

async function typeAddress(page, text) {
  await button(page, /Add the address/).click();
  await page.getByRole('textbox').fill(text);
  await button(page, 'Save').click();
}

test('without blanks the app writes its own application, and PDF code loads only on demand', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await openFinished(page, 'single', 'jobcenter-first', 'summary');
  await page.getByRole('button', { name: /^Hand in/ }).click();
  await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: /by (31 January|January 31)/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Next').click();
  await expect.poll(async () => (await stored(page, 'drafts'))[0].handInStep?.step).toBe('proofs');
  await page.reload();
  await expect(heading(page)).toHaveText('Add your proofs');
  expect(requests.filter((url) => /pdfjs|\.worker|inWorker|Arimo|SignHere/i.test(url))).toEqual([]);

  await button(page, 'Next').click();
  await expect(page.getByText('own application replaces these forms')).toContainText(/Hauptantrag.*KDU.*EK.*VM/);
  await expectFirstPageDrawn(page);
  await expectAccessible(page);
  const own = await printFile(page);
  await expect(page.getByText('After printing, add the date and sign.')).toBeVisible();
  await expectAccessible(page);
  expect(await textOf(own.bytes)).toMatch(/Jörg Weiß.*beantrage ich.*01\.03\.1985.*Kein amtliches Formular/s);

  await button(page, 'Other files').click();
  await button(page, 'Answer sheet with checklist').click();
  const sheet = await download(page);
  expect(sheet[0].name).toBe('Antwortblatt.pdf');

  await button(page, 'Back').click();
  await button(page, 'Handed in?').click();
  await expect(page.getByRole('radio', { name: /one file for printing/ })).toBeChecked();
  await page.getByRole('radio', { name: /Answer sheet/ }).check();
  await button(page, 'Save').click();
  await button(page, 'See what you handed in').click();
  expect(await download(page)).toEqual(sheet);
  expect(requests.filter((url) => !url.includes(new URL(page.url()).host))).toEqual([]);
});

test('a signed package outlasts a restart, and after a changed answer it can be noted but not sent', async ({
  page,
}) => {
  await openFinished(page, 'single');
  await goToStep(page, 'Sign');
  await signOnScreen(page);
  await button(page, 'Next').click();
  await expect(page.getByText('decisions may come online only')).toBeVisible();
  const signed = await download(page);
  expect(signed.map(hasPicture)).toEqual([false, true]);
  await expect.poll(async () => Object.keys(await storedFiles(page))).toHaveLength(signed.length);

  await departureIsStored(page);
  await page.reload();
  expect(await download(page)).toEqual(signed);

  await page.goto('/draft/household/summary');
  await openSummary(page);
  await page.locator('[data-answer]', { hasText: 'Jörg' }).first().getByRole('button').first().click();
  await field(page, 'firstName').fill('Jörn');
  await button(page, /^(Next|Save|Done)$/).click();
  await expect.poll(async () => JSON.stringify(await stored(page, 'answers:household'))).toContain('Jörn');
  await page.goto('/draft/household/hand-in');
  await expect(heading(page)).toHaveText('Before you hand in');
  await goToStep(page, 'Send');
  expect((await download(page)).some(hasPicture)).toBe(false);
  await expect(page.getByText('A signature is missing')).toBeVisible();

  await goToStep(page, 'Check');
  await button(page, 'Yes, handed in').click();
  await button(page, 'Preview').click();
  await expectFirstPageDrawn(page);
  await expect(button(page, 'Download')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect(heading(page)).toHaveText('Handed in');
  await expect(page.getByText('The office has your earlier answers')).toBeVisible();
  await button(page, 'See what you handed in').click();
  expect(await download(page)).toEqual(signed);
});

test('deleting a draft that was handed in says that its record goes too', async ({ page }) => {
  const sendings = [{ id: 'sent', on: '2027-01-04', route: 'post', owed: [] }];
  await openApp(page, { drafts: [await storedDraft('kindergeld', { sendings, handedInOn: '2027-01-04' })] });
  await expect(page.locator('[data-draft-id]')).toContainText('Handed in on 04.01.2027');
  await button(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toContainText('The kept papers and the receipt will be deleted.');
});

test('both spouses sign for the Sozialamt', async ({ page }) => {
  await openFinished(page, 'sozialamt-foreign-couple', 'grundsicherung');
  await goToStep(page, 'Sign');
  await signOnScreen(page);
  await expect(page.getByText('Still has to sign')).toHaveCount(1);
  await signOnScreen(page);
  await expect(page.getByText('Has signed')).toHaveCount(2);
  await button(page, 'Next').click();
  await packageIsMade(page);
  await expect(page.getByText('A signature is missing')).toBeHidden();
});

test('where the law asks for ink nobody signs on the screen, and the address serves the next application', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const drafts = await Promise.all(['first', 'second'].map((id) => finished('couple-two-children', 'kindergeld', id)));
  await openApp(page, { drafts, path: '/draft/first/hand-in' });
  await goToStep(page, 'Sign');
  await expect(page.getByText('This needs a signature on paper')).toBeVisible();
  await expectFirstPageDrawn(page);
  await expect(button(page, /Sign now|Still has to sign/)).toHaveCount(0);

  await button(page, 'Next').click();
  await expect(page.locator('.option')).toHaveText([/online form.*No printer/, 'By post']);
  await packageIsMade(page);
  await button(page, 'Copy the answers').click();
  await button(page, /Şule$/).first().click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Şule');
  await departureIsStored(page);
  await button(page, 'Back').click();

  await button(page, /Add the address/).click();
  await page.getByRole('combobox').selectOption('Berlin');
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored(page, 'drafts'))[0].officeAddress).toBeDefined();
  await page.goto('/draft/second/hand-in');
  expect(await textOf((await printFile(page)).bytes)).toMatch(/Familienkasse Berlin-Brandenburg\s*14465 Potsdam/);
});

test('with the storage full the package still goes out, and the day can still be noted', async ({ page }) => {
  await openFinished(page, 'single');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, ...rest) {
      if (typeof value !== 'string') throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, ...rest);
    };
  });
  expect(await textOf((await printFile(page)).bytes)).toContain('Jörg Weiß');
  await button(page, 'Handed in?').click();
  await page.getByLabel('Handed in on').fill('4.1.2028');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Handed in on')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Handed in on').fill('4.1.2027');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await button(page, 'Note only the day and the way').click();
  await expect(page.locator('[data-sending="post"]')).toBeVisible();
  await expect(button(page, 'See what you handed in')).toBeHidden();
  expect((await stored(page, 'drafts'))[0].handedInOn).toBe('2027-01-04');
});

test('the short letter takes three screens, is addressed and signed, and gets a record of its own', async ({
  page,
}) => {
  await openApp(page, { path: '/form/jobcenter-renewal' });
  await page.getByRole('button', { name: /short letter/ }).click();
  const screens = [
    { firstName: 'Olena', lastName: 'Yıldız' },
    { birthDate: '1.3.1985' },
    { street: 'Weserstraße', houseNumber: '7b', postcode: '12047', city: 'Berlin' },
  ];
  for (const answers of screens) {
    for (const [id, text] of Object.entries(answers)) await field(page, id).fill(text);
    await next(page);
  }
  await typeAddress(page, 'Jobcenter Musterstadt, Am Markt 1, 12345 Musterstadt');
  await expectFirstPageDrawn(page);
  await signOnScreen(page);
  await button(page, 'Next').click();
  await packageIsMade(page);
  expect(JSON.stringify(await everything(page))).not.toContain('Weser');
  const [letter] = await download(page);
  expect(letter.name).toBe('Formloser-Antrag.pdf');
  expect(hasPicture(letter)).toBe(true);
  expect(await textOf(letter.bytes)).toMatch(
    /Olena Yıldız.*Weserstraße 7b.*Jobcenter Musterstadt.*Am Markt 1.*01\.03\.1985.*05\.01\.2027.*Weiterbewilligung/,
  );

  await departureIsStored(page);
  await page.goto('/');
  await button(page, /Informal application.*Did you hand in this letter/).click();
  await button(page, 'Yes, handed in').click();
  await button(page, 'Save').click();
  await expect(page.locator('[data-sending="upload"]')).toContainText('Your receipt');
  await button(page, 'See what you handed in').click();
  expect(await download(page)).toEqual([letter]);

  const [{ householdId }] = await stored(page, 'drafts');
  const application = await householdDraft('single', 'jobcenter-renewal', {
    id: 'form',
    householdId,
    status: 'complete',
  });
  await storeValues(page, {
    drafts: JSON.stringify([...(await stored(page, 'drafts')), application.draft]),
    'answers:form': JSON.stringify(application.answers),
  });
  await page.goto('/draft/form/hand-in');
  await expect(page.getByText('You handed in your short letter on 05.01.2027.')).toBeVisible();
  await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
});

test('a note can be taken back', async ({ page }) => {
  await openFinished(page, 'single');
  await goToStep(page, 'Send');
  await pickRoute(page, 'Take it to the office');
  await noteHandedIn(page);
  await expectAccessible(page);
  await button(page, 'Remove this note').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual({});
  expect((await stored(page, 'drafts'))[0].handedInOn).toBeUndefined();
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

    const pages = await readPages((await printFile(page)).bytes);
    expect(pages.find(({ text }) => text.includes('Jobcenter-HA')).text).toMatch(/Şule.*Yıldız.*14\.06\.1992/);
    const annexes = pages.filter(({ text }) => text.includes('Jobcenter-KI') && text.includes('Şule'));
    expect(annexes.map(({ text }) => text.match(/Mia|Can/g))).toEqual([['Mia'], ['Can']]);

    await button(page, 'Other files').click();
    await button(page, 'Forms that you can still edit').click();
    const separate = await download(page);
    expect(separate).toHaveLength(8);
    expect(separate[0].name).toBe('01-Hauptantrag-Grundsicherungsgeld.pdf');
    expect(await valuesOf(separate[0].bytes)).toMatchObject({ txtfPersonVorname: 'Şule', rbtnWohnsitz: '1' });
  });
});
