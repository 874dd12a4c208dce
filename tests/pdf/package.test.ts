import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { checkProof } from '../../src/utils/pdf/package/proofPages';
import { runHousehold } from '../support/households';
import { WHY_SKIPPED, hasForms, officialFile } from './support/forms';
import { noisePng, signaturePng } from './support/pictures';
import { bareJob, jobFor, make, photograph } from './support/print';
import { inkAdded, readPages, render, textOf, widgetsOf } from './support/readPdf';
import { through } from './support/resave';

const holds = (bytes, text) =>
  Buffer.from(through('qpdf --qdf --object-streams=disable 0.pdf out.pdf', bytes)).includes(text);

async function pdfOf(draw) {
  const document = await PDFDocument.create();
  await draw(document);
  return document.save();
}

const scanned = (sizes) =>
  pdfOf(async (document) => {
    for (const [index, size] of sizes.entries()) {
      const page = document.addPage();
      page.drawImage(await document.embedPng(noisePng(size, size, index + 1)), { width: 200, height: 200 });
      page.drawText(`Blatt ${index + 1}`, { y: 500 });
    }
  });

/** A photo with a place in its Exif segment, a comment, and a video behind its end. */
async function photo() {
  const [jpeg] = await photograph(
    await pdfOf((document) => document.addPage().drawText('Mietvertrag', { y: 500 })),
    [1],
  );
  const segment = (marker, text) => Buffer.from([0xff, marker, 0, text.length + 2, ...Buffer.from(text)]);
  const parts = [
    jpeg.subarray(0, 2),
    segment(0xe1, 'Exif\0\0GEHEIM'),
    segment(0xfe, 'GEHEIM'),
    jpeg.subarray(2),
    Buffer.from('GEHEIM'),
  ];
  return new Uint8Array(Buffer.concat(parts));
}

async function sent(...files) {
  const proof = {
    text: 'Kontoauszüge der letzten 3 Monate',
    forName: 'Mia',
    files: files.map((bytes) => new Blob([bytes])),
  };
  return (await make(bareJob({ proofs: [proof] }), 'forSending')).files;
}

describe('proofs', () => {
  test('photos and PDFs become one file with a telling name, without their metadata', async () => {
    const statement = await pdfOf(async (document) => {
      document.setAuthor('GEHEIM');
      const page = document.addPage();
      page.drawText('Kontostand', { y: 700 });
      page.drawImage(await document.embedJpg(await photo()), { width: 100, height: 100 });
      page.node.set(PDFName.of('Metadata'), document.context.register(document.context.stream('GEHEIM')));
    });
    // Banks lock their statements against changes, with an empty password for reading.
    const locked = through('qpdf --encrypt  bank 256 -- 0.pdf out.pdf', statement);
    const [cover, { name, bytes }] = await sent(await photo(), locked);
    expect(await textOf(cover.bytes)).toMatch(/reiche ich Unterlagen nach.*Beigefügt:.*Kontoauszüge.*: Mia/);
    expect(name).toBe('02-Nachweis-Kontoauszuege-der-letzten-3-Monate.pdf');
    expect((await readPages(bytes)).map(({ text }) => text)).toEqual(['', 'Kontostand']);
    expect([holds(statement, 'GEHEIM'), holds(bytes, 'GEHEIM'), holds(bytes, '/Encrypt')]).toEqual([
      true,
      false,
      false,
    ]);
    const [first] = await render(bytes);
    expect(first.pixels.filter((grey) => grey < 100).length).toBeGreaterThan(200);
  });

  test('a page with a field over its text is enclosed as it was seen', async () => {
    const covered = await pdfOf((document) => {
      const page = document.addPage();
      page.drawText('Parteibeitrag', { x: 100, y: 500, size: 10 });
      const bar = { x: 90, y: 490, width: 200, height: 30, backgroundColor: { type: 'Grayscale', gray: 0 } };
      document.getForm().createTextField('bar').addToPage(page, bar);
    });
    const [, { bytes }] = await sent(covered);
    const [[page], [drawn]] = await Promise.all([readPages(bytes), render(bytes)]);
    expect([page.text, page.annotations]).toEqual(['', []]);
    expect(drawn.pixels.filter((grey) => grey < 60).length).toBeGreaterThan(5000);
  });

  test('a long proof is parted at about 2 MB, and a page above 5 MB is made smaller', async () => {
    const [, ...files] = await sent(await scanned([500, 500, 500, 500, 1400]));
    expect(files.map(({ name }) => /Teil-\d/.exec(name)[0])).toEqual(files.map((_, index) => `Teil-${index + 1}`));
    for (const { bytes } of files) expect(bytes.length).toBeLessThan(2_000_000);
    const pages = (await Promise.all(files.map(({ bytes }) => readPages(bytes)))).flat();
    expect(pages.map(({ text }) => text)).toEqual(['Blatt 1', 'Blatt 2', 'Blatt 3', 'Blatt 4', '']);
  });

  test('a PDF is checked when it is taken in', async () => {
    const plain = await scanned([9, 9]);
    const locked = through('qpdf --encrypt geheim geheim 256 -- 0.pdf out.pdf', plain);
    const verdicts = [];
    for (const bytes of [plain, locked, plain.slice(0, -40), signaturePng]) verdicts.push(await checkProof(bytes));
    expect(verdicts).toEqual([{ pages: 2 }, { cause: 'password' }, { cause: 'damaged' }, { cause: 'notPdf' }]);
  });
});

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.runIf(hasForms)('the package', () => {
  const family = () => runHousehold('couple-two-children', 'jobcenter-first');

  test('is complete with some blanks missing, flat, and says what follows', async () => {
    const run = await family();
    const proofFiles = { [run.proofs[0].key]: [new Blob([await photo()])] };
    const job = await jobFor(run, { lacking: ['KI'], proofFiles });
    const shares = [];
    const { files } = await make(job, 'forSending', (done) => shares.push(done));
    expect(shares.at(-1)).toBe(1);
    expect(files.map(({ name }) => name).slice(0, 2)).toEqual([
      '01-Deckblatt.pdf',
      '02-Hauptantrag-Grundsicherungsgeld.pdf',
    ]);
    for (const { name, bytes } of files) {
      expect(name).not.toMatch(/Mia|Can\b|Y.ld.z/);
      expect(bytes.length).toBeLessThan(2_000_000);
      expect(widgetsOf(await readPages(bytes))).toEqual([]);
    }
    expect(await textOf(files.at(-2).bytes)).toMatch(/Weitere Angaben.*ergänzend.*Mia.*Can/s);
    const [enclosed, toFollow] = (await textOf(files[0].bytes)).split('Wird nachgereicht');
    expect(enclosed).toMatch(/Hauptantrag.*anstelle von: Anlage KI/);
    expect(enclosed).toContain(job.proofs[0].text);
    expect(toFollow).toContain(job.proofs.at(-1).text);
  });

  test('printed on both sides, each paper starts on a new sheet', async () => {
    const job = await jobFor(await family());
    const pages = await readPages((await make(job, 'forPrinting')).files[0].bytes);
    const alone = await Promise.all((await make(job, 'forSending')).files.map(({ bytes }) => readPages(bytes)));
    expect(alone.some(({ length }) => length % 2 === 1)).toBe(true);
    const fronts = pages.filter(({ number }) => number % 2 === 1).map(({ text }) => text);
    for (const [first] of alone) expect(fronts).toContain(first.text);
  });

  test("signatures and dates land in their own boxes of the Jobcenter's real forms, and nowhere else", async () => {
    const job = await jobFor(await runHousehold('single', 'jobcenter-first'));
    for (const [role, dateField] of [
      ['applicant', 'dateUnterschriftPerson'],
      ['guardian', 'dateUnterschriftBetreuer'],
    ]) {
      for (const paper of job.papers) {
        const { page, rect } = officialFile(paper.id).fields.find(({ name }) => name === dateField);
        const version = async (signers) => (await make({ ...job, papers: [paper], signers }, 'papers')).files[0].bytes;
        const [plain, signed] = [await version([]), await version([{ role, png: signaturePng }])];
        const [before, after] = await Promise.all(
          [plain, signed].map(async (bytes) => (await render(bytes))[page - 1]),
        );
        // The frame as the page draws it: from 141 to 384 points, and twice as high as the date.
        const box = [140, rect[3] - 37, 385, rect[3] + 1];
        expect(inkAdded(before, after, box)).toBeGreaterThan(500);
        expect(inkAdded(before, after, [0, 0, 595, 842])).toBe(
          inkAdded(before, after, box) + inkAdded(before, after, rect),
        );
        expect((await readPages(signed))[page - 1].text).toContain('05.01.2027');
      }
    }
  });

  test('Bavaria\'s "Ort, Datum" names the town, unless it cannot be printed there', async () => {
    const run = await runHousehold('pensioner-munich', 'wohngeld');
    const job = await jobFor(run, { signatures: { applicant: signaturePng } });
    const signedWith = async (head) => textOf((await make({ ...job, head }, 'papers')).files[0].bytes);
    expect(await signedWith(job.head)).toContain('München, 05.01.2027');
    for (const town of ['ميونخ', 'München '.repeat(30)]) {
      const text = await signedWith({ ...job.head, town });
      expect(text).toContain('05.01.2027');
      expect(text).not.toContain(', 05.01.2027');
    }
  });

  test('where the boxes are not on record, both spouses sign on the overflow page', async () => {
    const signatures = { applicant: signaturePng, partner: signaturePng };
    const job = await jobFor(await runHousehold('sozialamt-foreign-couple', 'grundsicherung'), { signatures });
    expect(job.signers.map(({ role }) => role)).toEqual(['applicant', 'partner']);
    const [, main] = (await make(job, 'forSending')).files;
    const { text } = (await readPages(main.bytes)).at(-1);
    for (const { name } of job.signers) expect(text).toContain(`Unterschrift: ${name}, 05.01.2027`);
  });
});
