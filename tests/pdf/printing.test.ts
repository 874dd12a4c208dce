import { describe, expect, test } from 'vitest';
import { runHousehold } from '../support/households';
import { WHY_SKIPPED, bytesOf, hasForms, officialFile } from './support/forms';
import { bareJob, jobFor, make, printBoxes, textBox, tickBox } from './support/print';
import { inkAdded, readPages, readText, render, textOf, valuesOf, widgetsOf } from './support/readPdf';

const NAMES = [
  'Mar’iana',
  "Al-Sa'di",
  'Yıldız',
  'Nguyễn Thị Hồng',
  'Łukasz Ștefan ẞ',
  'Коваленко Їжак',
  'Παπαδόπουλος',
];
const squeeze = (text) => text.replace(/\s/g, '');

describe('the answer sheet', () => {
  test('has every value, paper by paper, and the checklist, with no blank at hand', async () => {
    const job = await jobFor(await runHousehold('large-family', 'jobcenter-first'), { blanks: [] });
    const [answerSheet] = (await make(job, 'answerSheet')).files;
    const pages = await readPages(answerSheet.bytes);
    for (const { text } of pages) expect(text).toContain('kein amtliches Formular');

    const runs = await readText(answerSheet.bytes);
    expect(runs.filter(({ x, y }) => x < 50 || y < 25)).toEqual([]);
    let rest = squeeze(pages.map(({ text }) => text).join(''));
    const firstWords = job.papers.flatMap(({ title, boxes }) => [
      title,
      ...boxes.map(({ value }) => value.split(/\s/)[0].slice(0, 12)),
    ]);
    for (const part of [...firstWords, ...job.proofs.map(({ text }) => text)].map(squeeze)) {
      expect(rest.includes(part), part).toBe(true);
      rest = rest.slice(rest.indexOf(part) + part.length);
    }
  });

  test('marks what is missing and what the user writes by hand', async () => {
    const run = await runHousehold('single', 'jobcenter-first');
    const boxes = [textBox('a', '', { gap: 'missing' }), textBox('b', '', { gap: 'onPaper' }), textBox('c', 'محمد')];
    const job = await jobFor({ ...run, filled: [{ ...run.filled[0], boxes }] }, { blanks: [] });
    const {
      files: [answerSheet],
      notes,
    } = await make(job, 'answerSheet');
    expect(notes.map(({ kind }) => kind)).toEqual(['missing', 'onPaper', 'unprintable']);
    expect(await textOf(answerSheet.bytes)).toMatch(
      /noch nicht fertig.*\[Angabe fehlt].*\[von Hand eintragen].*\[von Hand eintragen]/,
    );
  });
});

test('a letter can be copied, though the font first met it as a part of another', async () => {
  for (const name of ['Ŵ Ŷ Ž Ĵ Ķ', 'W Y Z J K']) {
    const { files } = await make(bareJob({ applicantName: name }), 'answerSheet');
    expect(await textOf(files[0].bytes)).toContain(name);
  }
});

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.runIf(hasForms)('text in a real form', () => {
  const blank = () => bytesOf(officialFile('HA').path);
  const textFields = () => officialFile('HA').fields.filter(({ type, page }) => type === 'text' && page === 1);

  test('names and markup are printed as typed, and visibly', async () => {
    const values = [...NAMES, '<b>x</b> {{name}} $t(next) $& (\\)'];
    const boxes = values.map((value, index) => textBox(textFields()[index].name, value));
    const { bytes, forPrinting, notes } = await printBoxes(blank(), boxes);
    expect(notes).toEqual([]);
    const printed = await textOf(forPrinting.bytes);
    const [[before], [after]] = await Promise.all([render(blank()), render(bytes)]);
    values.forEach((value, index) => {
      expect(printed).toContain(value);
      expect(inkAdded(before, after, textFields()[index].rect)).toBeGreaterThan(5 * value.length);
    });
  });

  test.each(['محمد', 'Ali محمد', 'דוד', '李', 'Anna 😀'])('%s is reported, and its box stays empty', async (name) => {
    const { bytes, kinds } = await printBoxes(blank(), [textBox('txtfPersonVorname', name)]);
    expect([kinds, await valuesOf(bytes)]).toEqual([['unprintable'], {}]);
  });

  test('long text shrinks, and longer text moves to the overflow page with the surplus rows', async () => {
    const street = 'Bürgermeister-Wilhelm-Friedrich-von-Hohenzollern-Straße am Alten Güterbahnhof 12';
    const story = `${street}, `.repeat(5).trim();
    const surplus = { item: '19', caption: 'Konto', row: 7, surplus: true, value: 'Sparkasse', writes: [] };
    const boxes = [textBox('txtfPersonVorname', street), textBox('txtfPersonNachname', story), surplus];
    const { bytes, kinds } = await printBoxes(blank(), boxes);
    expect(kinds).toEqual(['overflow', 'overflow']);
    expect(await valuesOf(bytes)).toEqual({ txtfPersonVorname: street, txtfPersonNachname: 'siehe Beiblatt' });
    const { text } = (await readPages(bytes))[8];
    for (const part of ['Jörg Weiß', 'Formular HA', `9 Straße ${story}`, '19 Konto (Zeile 7) Sparkasse']) {
      expect(squeeze(text)).toContain(squeeze(part));
    }
  });

  test('a value with no field, and a row to finish by hand, are on the overflow page', async () => {
    const boxes = [textBox('gone', 'Sparkasse'), textBox('a', 'Weserstraße', { gap: 'onPaper', surplus: true })];
    const { forPrinting } = await printBoxes(blank(), boxes);
    expect((await readPages(forPrinting.bytes))[8].text).toMatch(/Sparkasse.*Weserstraße\s*___/);
  });

  test("the file for printing leaves out the Familienkasse's on-screen buttons", async () => {
    const { path, fields } = officialFile('KG1');
    const { page, rect } = fields.find(({ type }) => type === 'button');
    const { bytes, forPrinting } = await printBoxes(bytesOf(path), []);
    const [onScreen, printed] = (await Promise.all([bytes, forPrinting.bytes].map(render))).map((all) => all[page - 1]);
    const white = { ...printed, pixels: Buffer.alloc(printed.pixels.length, 255) };
    expect(inkAdded(white, onScreen, rect)).toBeGreaterThan(100);
    expect(inkAdded(white, printed, rect)).toBe(0);
  });

  test('a box that the form itself would not print is printed', async () => {
    const boxes = [textBox('txtfAenderungNameZ2', 'Amira Haddad')];
    const { forPrinting } = await printBoxes(bytesOf(officialFile('WBA').path), boxes);
    expect(await textOf(forPrinting.bytes)).toContain('Amira Haddad');
  });

  test.each(['KG1', 'KiZ1'])('%s gets one character of the IBAN in each printed cell', async (id) => {
    const { path, fields } = officialFile(id);
    const { name, page, rect } = fields.find((field) => field.name.endsWith('.IBAN[0]'));
    const { bytes } = await printBoxes(bytesOf(path), [textBox(name, 'DE40123456780000123456')]);
    const [before, after] = (await Promise.all([bytesOf(path), bytes].map(render))).map((all) => all[page - 1]);
    const [left, bottom, right, top] = rect;
    const edge = (cell) => left + (cell * (right - left)) / 34;
    const inked = (_, cell) => inkAdded(before, after, [edge(cell), bottom, edge(cell + 1), top]) > 3;
    expect(Array.from({ length: 34 }, inked)).toEqual(Array.from({ length: 34 }, (_, cell) => cell < 22));
  });

  test('yes, no and an unseen question show as Ja, Nein and neither, on pages of unchanged size', async () => {
    const [yes, no, unseen] = officialFile('HA').fields.filter(({ type }) => type === 'radio');
    const { forPrinting } = await printBoxes(blank(), [tickBox(yes.name, '0'), tickBox(no.name, '1')]);
    const [before, after] = await Promise.all([render(blank()), render(forPrinting.bytes)]);
    const ticks = ({ widgets }) =>
      widgets.map(({ page, rect }) => inkAdded(before[page - 1], after[page - 1], rect) > 3);
    expect([yes, no, unseen].map(ticks)).toEqual([
      [true, false],
      [false, true],
      [false, false],
    ]);

    const [original, printed] = await Promise.all([readPages(blank()), readPages(forPrinting.bytes)]);
    expect(printed.map(({ view }) => view)).toEqual(original.map(({ view }) => view));
    expect(widgetsOf(printed)).toEqual([]);
  });
});
