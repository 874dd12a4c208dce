import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { paths } from '../../src/components/navigation/paths';
import { readPages } from '../pdf/support/readPdf';
import { button, field, heading, householdDraft, next, openApp, question, stored, tapsCount } from './support/app';
import { goToStep, noteHandedIn, printFile, signOnScreen } from './support/handIn';
import { addPhoto } from './support/proofs';
import { enterLetter } from './support/received';
import { confirmReview } from './support/review';

const application = (templateId = 'jobcenter-first') =>
  householdDraft('couple-two-children', templateId, {
    householdId: 'yildiz',
    applicantName: 'Şule Yıldız',
    status: 'complete',
    handedInOn: '2026-12-01',
  });
const pagesOf = async ({ bytes }) => (await readPages(bytes)).map(({ text }) => text.replace(/\s+/g, ' '));
const pick = (within, id, name) => question(within, id).getByRole('radio', { name }).check();
const entries = (page) => page.locator('[data-entry-id]');
const letterRow = (page, id) => page.locator(`[data-letter="${id}"]`);

async function tap(page, name) {
  await tapsCount(page);
  await button(page, name).click();
}

async function expectAccessible(page) {
  await tapsCount(page);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('a refusal becomes a Widerspruch for everyone affected, to be signed in ink', async ({ page }) => {
  await openApp(page, { drafts: [await application()] });
  await enterLetter(page, 'refusal', ['Jobcenter', 'Ordinary post', 'Widerspruch'], {
    'Date on the letter': '21.12.2026',
  });
  await page.locator('[data-reply="letter-objection"]').click();
  await expect(page.locator('[data-letter-limits]')).toContainText('dictate the objection at the office');
  await expectAccessible(page);
  await confirmReview(page);
  await expect(field(page, 'letterDate')).toHaveValue('21.12.2026');
  for (const name of ['Emre', 'Mia', 'Can']) await page.getByRole('checkbox', { name }).check();
  await next(page);
  await field(page, 'ownGrounds').fill('<b>Miete</b> {{date}}');
  await next(page);

  const text = page.locator('[data-letter-text]');
  await expect(text).toContainText('Hiermit lege ich Widerspruch gegen Ihren Bescheid vom 21.12.2026 ein.');
  await expect(text).toContainText('I hereby object to your decision of 21.12.2026.');
  await expect(text).toContainText('Reasons: <b>Miete</b> {{date}}');
  await tap(page, 'Hand in');
  await expect(page.locator('[data-last-day]')).toHaveAttribute('data-last-day', '2027-01-25');
  await expectAccessible(page);
  await goToStep(page, 'Sign');
  await expect(page.locator('.pdf-page')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Sign now')).toHaveCount(0);

  const [letter] = await pagesOf(await printFile(page));
  for (const words of [
    'Widerspruch gegen den Bescheid vom 21.12.2026',
    '92202//0048151',
    'Can Yıldız, geboren am 30.08.2022',
    'Begründung: <b>Miete</b> {{date}}',
    'Unterschrift: Emre Yıldız',
  ])
    expect(letter).toContain(words);
  await noteHandedIn(page);
});

test('a request for documents is answered by a cover letter with photos', async ({ page }) => {
  await openApp(page, { drafts: [await application()] });
  await enterLetter(page, 'documents', ['Jobcenter'], { 'Date on the letter': '28.12.2026' });
  await page.locator('[data-reply="letter-cover"]').click();
  await confirmReview(page);
  await next(page);
  await field(entries(page), 'enclosureName').fill('Kontoauszug/Dezember');
  await tap(page, 'Add a document');
  await field(entries(page).last(), 'enclosureName').fill('Lohnabrechnung');
  await field(entries(page).last(), 'enclosureFollows').selectOption('yes');
  await field(page, 'wantedBy').fill('29.1.2027');
  await next(page);
  await tap(page, 'Hand in');
  await goToStep(page, 'Send');
  await expect(page.getByText('An enclosure is missing')).toBeVisible();
  await button(page, 'Add your proofs').click();
  await expect(page.locator('[data-proof]')).toHaveCount(1);
  await addPhoto(page, page.locator('[data-proof]'));
  await goToStep(page, 'Sign');
  await signOnScreen(page);

  const file = await printFile(page);
  const [letter, ...enclosed] = await pagesOf(file);
  expect(letter).toMatch(/Anlagen:.*Kontoauszug\/Dezember/);
  expect(enclosed).not.toEqual([]);
  // The signature and the photo.
  const pictures = execFileSync('pdfimages', ['-list', '-'], { input: file.bytes, encoding: 'utf8' });
  expect(pictures.match(/^ +\d+ +\d+ image /gm)).toHaveLength(2);
  expect(file.name).not.toContain('Dezember');
  expect(letter).toContain('Unterlagen zu Ihrem Schreiben vom 28.12.2026');
  expect(letter).toContain('Lohnabrechnung, bis zum 29.01.2027');
});

test('a new job is entered once, and gives a notice to each of two offices', async ({ page }) => {
  await openApp(page, { drafts: [await application(), await application('kinderzuschlag')] });
  await tap(page, 'Something changed');
  await letterRow(page, 'letter-job-starts').click();
  await expect(page.locator('[data-offices] input:checked')).toHaveCount(2);
  await confirmReview(page);
  await pick(page, 'changeOf', 'Emre');
  await next(page);
  await expect(field(page, 'employerName')).toHaveValue('Bäckerei Morgenrot');
  await tap(page, 'Add a job');
  const job = entries(page).last();
  await field(job, 'employerName').fill('Depot Süd');
  await field(job, 'jobIsNew').selectOption('yes');
  await field(job, 'employedFrom').fill('18.1.2027');
  await field(job, 'incomeGross').fill('1400');
  await next(page);
  await tap(page, 'Hand in');
  await expect(page.locator('[data-notice]')).toHaveCount(2);

  const [first] = await pagesOf(await printFile(page));
  await noteHandedIn(page);
  await tap(page, /^Familienkasse: A new job/);
  await field(page, 'childBenefitNumber').fill('962FK204817');
  await next(page);
  await tap(page, 'Hand in');
  const [second] = await pagesOf(await printFile(page));
  for (const notice of [first, second]) {
    expect(notice).toMatch(
      /Emre Yıldız, geboren am 23.09.1990, nimmt eine Arbeit auf.*Depot Süd.*18.01.2027.*1.400,00 €/,
    );
    expect(notice).not.toContain('Morgenrot');
  }
  expect(first).toMatch(/Jobcenter.*92202\/\/0048151/);
  expect(first).not.toContain('Kindergeldnummer');
  expect(second).toMatch(/Familienkasse.*962FK204817/);
  expect(second).not.toContain('92202');

  await page.clock.setFixedTime('2027-01-18T10:00:00Z');
  await page.goto(paths.review('jobcenter-renewal', 'yildiz'));
  await expect(page.locator('[data-review]')).toContainText('Depot Süd');
});

test('with no money, the request takes one screen of questions', async ({ page }) => {
  await openApp(page, { drafts: [await application()] });
  await tap(page, 'I have no money now');
  await expect(heading(page)).toHaveText('I have no money now');
  await expectAccessible(page);
  await letterRow(page, 'letter-provisional').click();
  await confirmReview(page);
  await pick(page, 'moneyStage', 'I have applied');
  await field(page, 'submittedOn').fill('1.12.2026');
  await field(page, 'moneyLeft').fill('0');
  await next(page);
  await expect(page.locator('[data-letter-text]')).toContainText('vorläufig zu entscheiden');
});

test('the short letter leads on to the request, and nothing is typed twice', async ({ page }) => {
  await openApp(page, { path: paths.noMoney });
  await tap(page, /^I have not applied/);
  const address = { street: 'Erkstraße', houseNumber: '3', postcode: '12043', city: 'Berlin' };
  const typed = { firstName: 'Olena', lastName: 'Koval', birthDate: '3.2.1990', ...address };
  await page.locator('[data-screen]').waitFor();
  while (await page.locator('[data-screen]').count()) {
    for (const [id, text] of Object.entries(typed)) if (await field(page, id).count()) await field(page, id).fill(text);
    await next(page);
  }
  await goToStep(page, 'Send');
  await tap(page, 'I have no money now');
  await question(page, 'bgNumber').getByRole('checkbox', { name: 'I do not have one' }).check();
  await next(page);
  await pick(page, 'moneyStage', 'I have applied');
  await expect(field(page, 'submittedOn')).toHaveValue('05.01.2027');
  await field(page, 'moneyLeft').fill('4');
  await next(page);
  await tap(page, 'Hand in');
  const [letter] = await pagesOf(await printFile(page));
  expect(letter).toMatch(/Olena Koval.*Erkstraße 3.*§ 41a SGB II/);
  expect(await stored(page, 'drafts')).toMatchObject([{ applicantName: 'Olena Koval' }]);
});

test('a letter that is only looked at stores nothing, and one that is begun stands among the drafts', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Write a letter');
  await expect(heading(page)).toHaveText('Write a letter');
  await expectAccessible(page);
  await letterRow(page, 'letter-arrears').click();
  await expect(page.getByRole('heading', { name: 'Free advice' })).toBeVisible();
  expect((await stored(page, 'drafts')) ?? []).toEqual([]);
  await tap(page, 'Start');
  await field(page, 'firstName').fill('Olena');
  await tap(page, 'Save and exit');
  await expect(page.locator('[data-draft-id]')).toContainText('Ask for help with rent or energy debts');
  await expect(page.locator('[data-next-step]')).toContainText('Your letter is under way');
  await expect(page.locator('[data-template-id^="letter"]')).toHaveCount(0);
});
