import { PDFDocument, PDFHexString, PDFName, PDFRawStream, decodePDFRawStream } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { completeRecords } from '../../scripts/blanks/completeRecords';
import { openForm } from '../../src/utils/pdf/formFields';
import { WHY_SKIPPED, bytesOf, formsFolder, hasForms, officialFiles, recordOf, records } from './support/forms';
import { edited, real } from './support/resave';
import { pick, printBoxes, textBox, tickBox } from './support/print';
import { textOf, valuesOf } from './support/readPdf';
import { berlinFields, describedFields, formWith, standIn } from './support/standIns';

async function onePage(draw) {
  const document = await PDFDocument.create();
  draw(document.addPage(), document);
  return document.save();
}

/** Every object of a file with its streams unpacked, reachable or not. */
async function everythingIn(bytes) {
  const { context } = await openForm(bytes);
  const unpack = (object) =>
    object instanceof PDFRawStream && !object.dict.has(PDFName.of('Width'))
      ? Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')
      : object.toString();
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => unpack(object))
    .join('\n');
}

describe('a file that is no official form', () => {
  const bytes = (text) => new TextEncoder().encode(text);
  test.each([
    ['notPdf', 'an empty file', () => new Uint8Array()],
    ['notPdf', 'a web page', () => bytes('<!doctype html><title>404</title>')],
    ['damaged', 'a cut-off file', async () => (await onePage((page) => page.drawText('Antrag'))).slice(0, -60)],
    ['damaged', 'a file with nothing inside', () => bytes('%PDF-1.7\nnothing\n%%EOF')],
    ['scan', 'a page without text', () => onePage((page) => page.drawSquare({ size: 100 }))],
    ['otherForm', 'a payslip', () => onePage((page) => page.drawText('Lohnabrechnung 12/2026'))],
    [
      'password',
      'a file with a password',
      () => onePage((_, document) => document.encrypt({ userPassword: 'geheim' })),
    ],
    ['otherForm', 'another form', () => formWith([{ name: 'txtfPersonVorname', type: 'text', page: 1 }])],
  ])('%s: %s', async (cause, _, make) => {
    expect(await pick(await make())).toEqual({ cause });
  });
});

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.runIf(hasForms)('official forms', () => {
  test('the bundled records are those that the inventories give', async () => {
    for (const record of await completeRecords(formsFolder)) expect(recordOf(record.id)).toEqual(record);
  });

  test('each real blank is known by its checksum, and by its edition line once a viewer has saved it', async () => {
    for (const { path, sha256 } of officialFiles('pdf')) {
      const record = records.find(({ editions }) => editions.some((edition) => edition.sha256 === sha256));
      const known = {
        paperId: record.id,
        edition: record.editions.at(-1).name,
        trust: 'verified',
        hadEntries: false,
        bytes: expect.any(Uint8Array),
      };
      expect(await pick(bytesOf(path))).toEqual(known);
      expect(await pick(await edited(bytesOf(path), () => undefined))).toEqual(known);
    }
  });

  test('the three outdated editions are refused', async () => {
    const refusals = await Promise.all(officialFiles('outdated').map(({ path }) => pick(bytesOf(path))));
    expect(refusals).toEqual(
      ['HA', 'KI', 'WEP'].map((paperId) => ({ cause: 'outdated', paperId, edition: '04/2025' })),
    );
  });

  test('each edition gets its own field names and states', async () => {
    const boxes = [
      textBox('txtfEinnahmeSonstige', 'Zinsen'),
      tickBox('rbtnAusgabe', '0'),
      tickBox('rbtnFahrkostenZuschuss', '1'),
    ];
    expect(await valuesOf((await printBoxes(await standIn('EK'), boxes)).bytes)).toEqual({
      txtfEinnahmeSonstige: 'Zinsen',
      rbtnAusgabe: '0',
      rbtnFahrkostenZuschuss: '1',
    });
    expect(await valuesOf((await printBoxes(real('EK'), boxes)).bytes)).toEqual({
      txtfEinnahmeAndere: 'Zinsen',
      rbtnAusgabe: expect.stringMatching(/^ja/),
      rbtnFahrkostenZuschuss: 'nein',
    });
  });

  test('in an unknown edition a field with another tooltip or type goes to the overflow page', async () => {
    const changes = {
      txtfPersonVorname: { tooltip: '1 - Vorname des Kindes' },
      txtfPersonNachname: { type: 'checkbox' },
    };
    const fields = describedFields('HA').map((field) => ({ ...field, ...changes[field.name] }));
    const boxes = ['txtfPersonVorname', 'txtfPersonNachname', 'datePersonGebDatum'].map((name) => textBox(name, 'x'));
    const { bytes, kinds } = await printBoxes(await formWith(fields, 'Jobcenter-HA - 04/2027'), boxes);
    expect(await valuesOf(bytes)).toEqual({ datePersonGebDatum: 'x' });
    expect(kinds).toEqual(['overflow', 'overflow']);
  });

  test('an unknown edition is refused if under nine tenths of its fields agree, or no tooltips are recorded', async () => {
    const renumbered = (count) =>
      describedFields('HA').map((field, index) => (index < count ? { ...field, tooltip: '0' } : field));
    const refusal = { cause: 'changed', edition: '04/2027' };
    expect(await pick(await formWith(renumbered(11), 'Jobcenter-HA - 04/2027'))).toHaveProperty('bytes');
    expect(await pick(await formWith(renumbered(12), 'Jobcenter-HA - 04/2027'))).toMatchObject(refusal);
    expect(await pick(await formWith(describedFields('KI'), 'Jobcenter-KI - 04/2027'))).toMatchObject(refusal);
  });

  test("Berlin's forms are known by their fields, each on its own page", async () => {
    for (const { id } of records.filter((record) => record.normalisedNames)) {
      expect(await pick(await standIn(id))).toMatchObject({ paperId: id, bytes: expect.any(Uint8Array) });
    }
    const moved = berlinFields('Soz-Anlage6').map((field) => ({ ...field, page: field.page + 1 }));
    expect(await pick(await formWith(moved))).toEqual({ cause: 'changed', paperId: 'Soz-Anlage6' });
  });

  test.each(['HA', 'KG1'])("a copy of %s with someone else's entries is emptied to the last byte", async (id) => {
    const used = await edited(real(id), async (document) => {
      const fields = document.getForm().getFields();
      fields.find((field) => field.setText && !field.getMaxLength()).setText('Fremdname');
      fields.find((field) => field.check).check();
      document.getForm().updateFieldAppearances();
      const note = {
        Type: 'Annot',
        Subtype: 'FreeText',
        Rect: [0, 0, 99, 20],
        Contents: PDFHexString.fromText('Fremdname'),
      };
      document.getPage(0).node.addAnnot(document.context.register(document.context.obj(note)));
      document.setAuthor('Fremdname');
      await document.attach(new TextEncoder().encode('Fremdname'), 'note.txt');
    });
    const spellings = [
      'Fremdname',
      PDFHexString.fromText('Fremdname').asString().slice(4),
      Buffer.from('Fremdname').toString('hex'),
    ];
    const trace = new RegExp(spellings.join('|'), 'i');
    expect(trace.test(await everythingIn(used))).toBe(true);
    expect(Object.keys(await valuesOf(used))).toHaveLength(2);

    const { bytes, hadEntries } = await pick(used);
    expect(hadEntries).toBe(true);
    expect(await valuesOf(bytes)).toEqual({});
    expect(trace.test(await everythingIn(bytes))).toBe(false);
  });

  test('a copy with text set over its boxes, or with added pages, is refused', async () => {
    const refusal = { cause: 'writtenOn', paperId: 'HA' };
    const typedOver = await edited(real('HA'), (document) =>
      document.getPage(0).drawText('Fremd', { x: 60, y: 388, size: 9 }),
    );
    expect(await pick(typedOver)).toMatchObject(refusal);
    expect(await pick(await edited(real('HA'), (document) => document.addPage()))).toMatchObject({
      cause: 'extraPages',
    });

    const { bytes } = await printBoxes(await standIn('Soz-Anlage2'), [textBox('name_und_vorname', 'Name '.repeat(60))]);
    expect(await textOf(bytes)).toContain('Beiblatt');
    expect(await pick(bytes)).toEqual({ cause: 'ownOutput' });
  });
});
