import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { CONTENT_FOLDER, readJson } from '../../../scripts/content/diskContent';
import { deliveryOf } from '../../../src/utils/handIn/delivery';
import { printJob } from '../../../src/utils/papers/printJob';
import { recognise } from '../../../src/utils/pdf/check/recognise';
import { makeFiles } from '../../../src/utils/pdf/package/makeFiles';
import { typefaceOf } from '../../../src/utils/pdf/printable';
import { bytesOf, recordOf, records } from './forms';
import { readText } from './readPdf';
import { blankFile } from './standIns';

const font = createRequire(import.meta.url).resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf');

export const press = { typeface: typefaceOf(bytesOf(font)), words: readJson(join(CONTENT_FOLDER, 'print.json')) };

export const offices = readJson(join(CONTENT_FOLDER, 'offices.json'));

/** Poppler stands in for the browser's canvas. */
export const photograph = async (pdf, pages) =>
  pages.map((page) => {
    const options = ['-jpeg', '-scale-to', '2000', '-f', page, '-l', page, '-'].map(String);
    return new Uint8Array(execFileSync('pdftoppm', options, { input: pdf, maxBuffer: Infinity }));
  });

export const make = (job, output, onProgress = () => undefined) =>
  makeFiles(job, output, { press, photograph, onProgress });

export const pick = (bytes, origin) => recognise(bytes, records, readText, origin);

async function accepted(bytes) {
  const blank = await pick(bytes);
  if (blank.cause) throw new Error(`Refused: ${JSON.stringify(blank)}`);
  return { blank, record: recordOf(blank.paperId) };
}

const blanks = new Map();

export function blankOf(id) {
  if (!blanks.has(id)) blanks.set(id, blankFile(id).then(accepted));
  return blanks.get(id);
}

/** A household's application, with every blank except those in `lacking`. */
export async function jobFor({ german, interview, filled, proofs }, { lacking = [], ...additions } = {}) {
  const ids = [...new Set(filled.map(({ paper }) => paper.id))].filter((id) => recordOf(id) && !lacking.includes(id));
  const blanks = additions.blanks ?? (await Promise.all(ids.map(blankOf)));
  const delivery = deliveryOf(interview, offices);
  return printJob({ interview, german, delivery, papers: filled, proofs }, press.words, { blanks, ...additions });
}

/** The papers that have a blank: each as an editable file, and all flat in one. */
async function printForms(job) {
  const papers = job.papers.filter(({ id }) => job.blanks.some(({ record }) => record.id === id));
  const { files, notes } = await make(job, 'editable');
  const [forPrinting] = papers.length > 0 ? (await make({ ...job, papers }, 'papers')).files : [];
  return { job, notes, forPrinting, forms: files.map((file, index) => ({ ...file, paperKey: papers[index].key })) };
}

export const printRun = async (run) => printForms(await jobFor(run));

export const textBox = (field, text, more = {}) => ({
  item: '9',
  caption: 'Straße',
  value: text,
  writes: [{ field, text }],
  ...more,
});

export const tickBox = (field, state) => ({
  item: '15',
  caption: 'Frage',
  value: 'Ja',
  writes: [{ field, tick: true, state }],
});

export const bareJob = (more) => ({
  title: 'Antrag',
  applicantName: 'Jörg Weiß',
  head: { sender: ['Jörg Weiß'], recipient: ['Amt'], date: '05.01.2027', references: [] },
  request: [],
  signers: [],
  papers: [],
  proofs: [],
  blanks: [],
  ...more,
});

/** Fills one file with these boxes. */
export async function printBoxes(bytes, boxes) {
  const blank = await accepted(bytes);
  const { id } = blank.record;
  const result = await printForms(
    bareJob({ papers: [{ key: id, id, title: `Formular ${id}`, boxes }], blanks: [blank] }),
  );
  return { ...result, bytes: result.forms[0].bytes, kinds: result.notes.map(({ kind }) => kind) };
}
