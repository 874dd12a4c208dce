import { createRequire } from 'node:module';
import { join } from 'node:path';
import { CONTENT_FOLDER, readJson } from '../../../scripts/content/diskContent';
import { printJob } from '../../../src/utils/papers/printJob';
import { typefaceOf } from '../../../src/utils/pdf/printable';
import { printApplication } from '../../../src/utils/pdf/printApplication';
import { recognise } from '../../../src/utils/pdf/recognise';
import { bytesOf, recordOf, records } from './forms';
import { readText } from './readPdf';
import { blankFile } from './standIns';

const font = createRequire(import.meta.url).resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf');

export const press = { typeface: typefaceOf(bytesOf(font)), words: readJson(join(CONTENT_FOLDER, 'print.json')) };

export const pick = (bytes) => recognise(bytes, records, readText);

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

/** Prints a household's application, on blanks unless told otherwise. */
export async function printRun({ german, interview, template, filled, proofs }, { withBlanks = true } = {}) {
  const ids = withBlanks ? [...new Set(filled.map(({ paper }) => paper.id))].filter(recordOf) : [];
  const title = german.t(`forms.${template.id}.title`);
  const application = {
    interview,
    title,
    papers: filled,
    proofs,
    tickedProofs: proofs.slice(0, 1).map(({ key }) => key),
  };
  const job = printJob(german.t, application, await Promise.all(ids.map(blankOf)));
  return { job, ...(await printApplication(job, press)) };
}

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

/** Fills one file with these boxes. */
export async function printBoxes(bytes, boxes) {
  const blank = await accepted(bytes);
  const { id } = blank.record;
  const paper = { key: id, id, title: `Formular ${id}`, boxes };
  const job = {
    title: 'Antrag',
    applicantName: 'Jörg Weiß',
    date: '05.01.2027',
    papers: [paper],
    proofs: [],
    blanks: [blank],
  };
  const result = await printApplication(job, press);
  return { ...result, bytes: result.forms[0].bytes, kinds: result.notes.map(({ kind }) => kind) };
}
