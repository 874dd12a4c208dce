import { PDFDocument } from '@cantoo/pdf-lib';
import { join } from 'node:path';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, test } from 'vitest';
import { recognise } from '../../src/utils/pdf/check/recognise';
import { WHY_SKIPPED, bytesOf, formsFolder, hasForms, officialFile, records } from './support/forms';
import { inflatingPdf } from './support/inflatingPdf';
import { signaturePng } from './support/pictures';
import { pick, printBoxes } from './support/print';
import { readText, valuesOf } from './support/readPdf';
import { edited, real, through } from './support/resave';
import { standIn } from './support/standIns';

const awkward = (name) => bytesOf(join(formsFolder, 'awkward', `${name}.pdf`));
const joined = (...parts) => new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));

describe('a file of 900 kB that unpacks to 900 MB', () => {
  test.each([
    ['a page', 'Stream'],
    ['a stream of objects', 'ObjStm'],
  ])('is refused when it is %s', async (_, type) => {
    const bytes = await inflatingPdf(type);
    const before = process.memoryUsage().arrayBuffers;
    expect(await pick(bytes)).toEqual({ cause: 'inflates' });
    expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(150_000_000);
  });
});

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.runIf(hasForms)('a re-saved blank is verified', () => {
  async function filledInPdfJs(bytes) {
    const document = await getDocument({ data: bytes.slice(), verbosity: 0 }).promise;
    const fields = Object.values(await document.getFieldObjects()).flat();
    document.annotationStorage.setValue(fields.find(({ type }) => type === 'text').id, { value: 'Fremd' });
    return document.saveDocument().finally(() => document.destroy());
  }
  const resaves = {
    linearised: (bytes) => through('qpdf --linearize 0.pdf out.pdf', bytes),
    'with object streams': (bytes) => through('qpdf --object-streams=generate 0.pdf out.pdf', bytes),
    'without object streams': (bytes) => through('qpdf --object-streams=disable 0.pdf out.pdf', bytes),
    'decrypted and unpacked': (bytes) => through('qpdf --decrypt --qdf 0.pdf out.pdf', bytes),
    'cleaned by mutool': (bytes) => through('mutool clean 0.pdf out.pdf', bytes),
    'rewritten by mutool': (bytes) => through('mutool clean -D -gg -s 0.pdf out.pdf', bytes),
    'filled in pdf.js': filledInPdfJs,
    'saved by pdf-lib': async (bytes) =>
      (await PDFDocument.load(bytes, { password: '' })).save({ updateFieldAppearances: false }),
    'with 4 kB appended': (bytes) => joined(bytes, Buffer.alloc(4096, 'x')),
  };
  test.each(['KDU', 'KiZ1-AnK'].flatMap((id) => Object.keys(resaves).map((how) => [id, how])))(
    '%s, %s',
    async (id, how) => {
      const { bytes, ...blank } = await pick(await resaves[how](real(id)));
      expect(blank).toMatchObject({ paperId: id, trust: 'verified', hadEntries: how === 'filled in pdf.js' });
      expect(await valuesOf(bytes)).toEqual({});
    },
  );
});

describe.runIf(hasForms)('a refusal names the true cause', () => {
  test.each([
    ['writtenOn', 'a signature as a picture', () => awkward('HA-filled-signed-picture')],
    ['writtenOn', 'a typed signature', () => awkward('HA-filled-typed-signature')],
    ['writtenOn', 'one stroke', () => edited(real('KG1'), (pdf) => pdf.getPage(2).drawSvgPath('M 300 -140 l 40 9'))],
    ['writtenOn', 'pages in another order', () => through('qpdf 0.pdf --pages . 2,1,3 -- out.pdf', real('KDU'))],
    ['pageMissing', 'no last page', () => through('qpdf 0.pdf --pages . 1-r2 -- out.pdf', real('HA'))],
    ['noFields', 'fields on no page', () => through('qpdf --empty --pages 0.pdf 1-z -- out.pdf', real('KG1-AnK'))],
    ['noFields', 'printed to PDF', () => through('qpdf --flatten-annotations=all 0.pdf out.pdf', real('KDU'))],
    ['outdated', 'edition 08/2023', () => awkward('jobcenter-HA-2023-08')],
    ['translation', 'the Ukrainian KG 1', () => awkward('kindergeld-KG1-uk-2025-09')],
    ['merged', 'two forms', () => through('qpdf 0.pdf --pages . 1.pdf -- out.pdf', real('KDU'), real('EK'))],
    ['ownOutput', 'a file for printing', async () => (await printBoxes(real('KDU'), [])).forPrinting.bytes],
    ['damaged', 'half a linearised file', () => real('HA').slice(0, 200_000)],
    [
      'password',
      'a password',
      () => through('qpdf --encrypt geheim geheim 256 -- --object-streams=generate 0.pdf out.pdf', real('KDU')),
    ],
  ])('%s: %s', async (cause, _, make) => {
    expect((await pick(await make())).cause).toBe(cause);
  });

  test('a fault of the app is not blamed on the file', async () => {
    const failing = () => Promise.reject(new TypeError('undefined is not a function'));
    await expect(recognise(await edited(real('KDU'), () => undefined), records, failing)).rejects.toThrow(TypeError);
  });
});

describe.runIf(hasForms)('a file whose pages are not on record', () => {
  // The real forms, judged as if they were known only by their fields, as edition 10/2026 is.
  const unseen = records.map((record) => ({
    ...record,
    editions: record.editions.map((edition) => ({ ...edition, sha256: 'none', fingerprints: undefined })),
  }));
  const judge = (bytes) => recognise(bytes, unseen, readText);
  const sign = (page, place) => async (pdf) =>
    pdf.getPage(page).drawImage(await pdf.embedPng(signaturePng), { ...place, width: 90, height: 22 });

  test.each(['HA', 'WBA', 'VM', 'KG1', 'KiZ1'])('a clean %s is left for the user to confirm', async (id) => {
    expect(await judge(real(id))).toMatchObject({ paperId: id, trust: 'unverified' });
  });

  test.each([
    ['a signature as a picture', () => awkward('HA-filled-signed-picture')],
    ['a typed signature', () => awkward('HA-filled-typed-signature')],
    [
      'a drawn signature',
      () => edited(real('HA'), (pdf) => pdf.getPage(7).drawSvgPath('M 160 -410 c 9 -20 20 9 50 -9', { x: 0, y: 0 })),
    ],
    [
      'a customer number',
      () => edited(real('HA'), (pdf) => pdf.getPage(0).drawText('123A456789', { x: 150, y: 603, size: 9 })),
    ],
    ['a signature on KG 1', () => edited(real('KG1'), sign(2, { x: 320, y: 137 }))],
  ])('%s is found', async (_, make) => {
    expect((await judge(await make())).cause).toBe('writtenOn');
  });

  test('a page that is missing in an unknown edition is noticed by the page numbers', async () => {
    const later = records.map((record) => ({ ...record, editions: [] }));
    const short = through('qpdf 0.pdf --pages . 1-r2 -- out.pdf', real('HA'));
    expect((await recognise(short, later, readText)).cause).toBe('pageMissing');
  });

  test('it needs no confirming if it comes from the authority', async () => {
    expect(await pick(await standIn('KI'))).toMatchObject({ trust: 'unverified' });
    expect(await pick(await standIn('KI'), 'downloaded')).toMatchObject({ trust: 'downloaded' });
  });

  test('a signature that was added as a button is removed', async () => {
    const signed = await edited(real('KDU'), async (pdf) => {
      const button = pdf.getForm().createButton('signature');
      button.addToPage('', pdf.getPage(2), { x: 150, y: 200, width: 90, height: 22 });
      button.setImage(await pdf.embedPng(signaturePng));
    });
    const hasSignature = (bytes) => /\/Width 400\b/.test(Buffer.from(bytes).toString('latin1'));
    expect([signed, (await pick(signed)).bytes, bytesOf(officialFile('KDU').path)].map(hasSignature)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
