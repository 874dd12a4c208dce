import { describe, expect, test } from 'vitest';
import { CONTENT_FOLDER, readJson } from '../../scripts/content/diskContent';
import { deliveryOf } from '../../src/utils/handIn/delivery';
import { otherSigners, shortLetter } from '../../src/utils/papers/letterhead';
import { printJob } from '../../src/utils/papers/printJob';
import { writeCoverSheet } from '../../src/utils/pdf/own/coverSheet';
import { writeLetter } from '../../src/utils/pdf/own/letter';
import { newPrintout } from '../../src/utils/pdf/press';
import { householdIds, readHousehold, runHousehold } from '../support/households';
import { signaturePng } from './support/pictures';
import { bareJob, jobFor, make, offices, press } from './support/print';
import { inkAdded, readPages, readText, render, textOf } from './support/readPdf';

const officeAddress = ['Jobcenter Berlin Neukölln', 'Beispielstraße 27', '12053 Berlin'];
const formIds = readJson(`${CONTENT_FOLDER}/catalog.json`)
  .forms.map(({ id }) => id)
  .filter((id) => readJson(`${CONTENT_FOLDER}/forms/${id}.json`).informalLetter);
const squeeze = (text) => text.replace(/\s/g, '');
const millimetres = ({ x, y }) => ({ left: (x * 25.4) / 72, top: 297 - (y * 25.4) / 72 });

async function printed(letter) {
  const printout = await newPrintout(letter.subject, press);
  await writeLetter(printout, letter);
  return printout.document.save();
}

async function letterFor(formId, added = {}) {
  const { interview, german } = await runHousehold('letter', 'letter');
  const delivery = deliveryOf(interview, offices, readJson(`${CONTENT_FOLDER}/forms/${formId}.json`).handIn);
  const letter = shortLetter(press.words, formId);
  const { head, signers } = printJob(
    { interview, german, delivery, papers: [], proofs: [], letter },
    press.words,
    added,
  );
  return { ...head, ...letter, signers };
}

describe('a letter', () => {
  test.each(formIds)('the short one for %s is one dated page', async (formId) => {
    const pages = await readPages(await printed(await letterFor(formId, { officeAddress })));
    expect(pages).toHaveLength(1);
    for (const part of [
      'Şükrü Yıldız',
      '00.00.1960',
      'Weserstraße 7b',
      '12047 Berlin',
      '05.01.2027',
      'beantrage ich',
    ]) {
      expect(pages[0].text).toContain(part);
    }
  });

  test.each([
    ['a usual address', officeAddress],
    [
      'a long one',
      [
        'Bezirksamt Charlottenburg-Wilmersdorf von Berlin',
        'Amt für Soziales',
        'Fachbereich 2',
        'Team 712',
        'Beispieldamm 177',
        '10713 Berlin',
      ],
    ],
  ])('%s, and nothing else, stands in the window of DIN 5008', async (_, address) => {
    const runs = await readText(await printed(await letterFor('jobcenter-first', { officeAddress: address })));
    const isInWindow = ({ left, top }) => left >= 24.9 && left < 105 && top > 62.7 && top <= 90;
    const seen = runs.filter((run) => isInWindow(millimetres(run))).map(({ text }) => text);
    expect(squeeze(seen.join(''))).toBe(squeeze(address.join('')));
  });

  test('a long one runs on to numbered pages, and never prints an empty glyph', async () => {
    const paragraphs = ['Mein Name ist محمد Ali.', 'Ein Satz. '.repeat(900)];
    const pages = await readPages(
      await printed({ ...(await letterFor('kindergeld')), paragraphs, enclosures: ['Bescheid'] }),
    );
    expect(pages[0].text).toMatch(/Mein Name ist _+ Ali.*Seite 1\/3/);
    expect(pages.at(-1).text).toMatch(/^Şükrü Yıldız.*Unterschrift.*Anlagen:.*Bescheid/);
  });

  test.each([
    ['jobcenter-renewal', true],
    ['kindergeld', false],
    ['kinderzuschlag', false],
  ])('for %s a drawn signature is printed: %s', async (formId, isPrinted) => {
    const versions = [{}, { signatures: { applicant: signaturePng } }].map(async (added) =>
      render(await printed(await letterFor(formId, added))),
    );
    const [[plain], [signed]] = await Promise.all(versions);
    expect(inkAdded(plain, signed, [0, 0, 595, 842]) > 500).toBe(isPrinted);
  });
});

test.each([
  ['single-mother', 'jobcenter-first'],
  ['couple-two-children', 'jobcenter-renewal'],
  ['couple-two-children', 'kindergeld'],
  ['working-parents', 'kinderzuschlag'],
  ['widow', 'grundsicherung'],
  ['sick-tenant', 'lebensunterhalt'],
])(
  "with no blank, the app's own application for %s, %s holds every answer under its item",
  async (household, formId) => {
    const job = await jobFor(await runHousehold(household, formId), { blanks: [], officeAddress });
    expect(job.head.sender).toEqual([
      job.applicantName,
      expect.stringMatching(/\D \d/),
      expect.stringMatching(/^\d{5} \D/),
    ]);
    const [{ bytes }] = (await make(job, 'papers')).files;
    const text = await textOf(bytes);
    expect(text).toMatch(
      /12053 Berlin.*05\.01\.2027.*beantrage ich.*Kein amtliches Formular.*Ich versichere.*Unterschrift/s,
    );

    // The columns of a row are written line by line, so only first words follow each other.
    let rest = squeeze(text);
    const firstWord = (words) => words.split(/\s/)[0].slice(0, 8);
    const rows = job.papers.flatMap(({ boxes }) => boxes.filter(({ value }) => value));
    for (const part of rows.flatMap(({ item, caption, value }) => [item, caption, value].map(firstWord))) {
      expect(rest.includes(part), part).toBe(true);
      rest = rest.slice(rest.indexOf(part) + part.length);
    }
  },
);

test('someone who writes their own name and address gets lines for them', async () => {
  const job = await jobFor(await runHousehold('anonymous', 'jobcenter-first'), { blanks: [] });
  const [first] = await readPages((await make(job, 'papers')).files[0].bytes);
  expect(first.text).toMatch(/^_+ _+ _+ .*An das Jobcenter _+/);
});

test.each(Object.entries(press.words.applications).filter(([, { signers }]) => signers))(
  'each further signer of %s is called for by some household, and not by all',
  async (formId, own) => {
    const households = householdIds().filter((id) => readHousehold(id).applications?.[formId]);
    const runs = await Promise.all(households.map((id) => runHousehold(id, formId)));
    for (const { id } of own.signers) {
      const signs = runs.map(({ interview }) => otherSigners(interview, own.signers).some(({ role }) => role === id));
      expect(new Set(signs), id).toEqual(new Set([true, false]));
    }
  },
);

test('a renewal names the number of the Bedarfsgemeinschaft', async () => {
  const run = await runHousehold('couple-two-children', 'jobcenter-renewal');
  const { value } = run.filled[0].boxes.find(({ item }) => item === '4');
  expect((await jobFor(run, { blanks: [] })).head.references).toContainEqual({
    caption: 'Nummer der Bedarfsgemeinschaft',
    value,
  });
});

test('the own application can be read without the form: amounts have a currency, and captions are whole', async () => {
  const job = await jobFor(await runHousehold('widow', 'grundsicherung'), { blanks: [] });
  const text = squeeze(await textOf((await make(job, 'papers')).files[0].bytes));
  for (const part of ['Miete insgesamt 512,40 EUR', 'Kann mindestens drei Stunden', 'Gesamtwohnfläche in m² 47,5 V'])
    expect(text).toContain(squeeze(part));
  expect(text).not.toContain('EUREUR');
});

test('the closing of a cover sheet never stands on a page without its list', async () => {
  const pageCounts = new Set();
  for (let length = 19; length <= 28; length++) {
    const printout = await newPrintout('', press);
    const lines = Array.from({ length }, (_, index) => `Nachweis ${index + 1}`);
    await writeCoverSheet(printout, bareJob(), lines.slice(0, 2), lines.slice(2));
    const pages = await readPages(await printout.document.save());
    pageCounts.add(pages.length);
    expect(squeeze(pages.at(-1).text)).toContain(`Nachweis${length}MitfreundlichenGrüßenJörgWeiß`);
  }
  expect([...pageCounts]).toEqual([1, 2]);
});
