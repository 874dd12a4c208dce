import type { FilledBox } from '../../interfaces/filledPaper';
import type { BoxNote, PrintJob, PrintPaper, PrintWords } from '../../interfaces/printing';
import { save } from './formFields';
import { PageWriter } from './pageWriter';
import { newDocument, numberPages, paperHeading, printableOrLine, writeBoxRow, type Press } from './press';

const TICK_BOX_SIZE = 12;

function valueOnSheet({ value }: FilledBox, kind: BoxNote['kind'] | undefined, { sheet }: PrintWords): string {
  if (kind === undefined || kind === 'overflow') return value;
  const remark = kind === 'missing' ? sheet.missing : sheet.byHand;
  return kind === 'unprintable' ? remark : `${value}\n${remark}`;
}

function writeHeading(writer: PageWriter, text: string): void {
  writer.reserve(140);
  writer.skip(16);
  writer.write({ text, size: 16 });
  writer.rule(4, 0);
}

function writePaper(writer: PageWriter, paper: PrintPaper, notes: BoxNote[], press: Press): void {
  const { sheet } = press.words;
  const heading = paperHeading(paper, press);
  writeHeading(writer, heading);
  const { header } = writer;
  writer.header = [...header, { text: heading, size: 12 }];
  for (const box of paper.boxes) {
    const kind = notes.find((note) => note.box === box)?.kind;
    if (box.value || kind) writeBoxRow(writer, box, valueOnSheet(box, kind, press.words), press);
  }
  if (paper.boxes.length === 0) writer.write({ text: sheet.notAsked, size: 12 });
  if (paper.whereToSign) writer.write({ text: `${sheet.sign}: ${paper.whereToSign}`, size: 12 });
  writer.header = header;
}

function writeChecklist(writer: PageWriter, { proofs }: PrintJob, press: Press): void {
  if (proofs.length > 0) writeHeading(writer, press.words.sheet.proofs);
  for (const { text, forName, ticked } of proofs) {
    writer.reserve(6 * TICK_BOX_SIZE);
    writer.tickBox(TICK_BOX_SIZE, ticked);
    const line = forName ? `${printableOrLine(forName, press)}: ${text}` : text;
    writer.write({ text: line, size: TICK_BOX_SIZE, x: 2 * TICK_BOX_SIZE });
    writer.skip(6);
  }
}

/** Every answer by paper and item, to copy from. It needs no official file. */
export async function answerSheet(job: PrintJob, notes: BoxNote[], press: Press): Promise<Uint8Array> {
  const { sheet, name } = press.words;
  const title = `${sheet.title}: ${job.title}`;
  const document = await newDocument(title);
  const writer = new PageWriter(document, await press.typeface.embedIn(document), [
    { text: sheet.notOfficial, size: 12 },
  ]);
  writer.write({ text: title, size: 20 });
  writer.write({ text: `${name}: ${printableOrLine(job.applicantName, press)}`, size: 14 });
  writer.skip(6);
  writer.write({ text: sheet.intro, size: 12, muted: true });
  if (notes.some(({ kind }) => kind === 'missing')) writer.write({ text: sheet.unfinished, size: 12 });
  for (const paper of job.papers) writePaper(writer, paper, notes, press);
  writeChecklist(writer, job, press);
  numberPages(writer, press, job.date);
  return save(document);
}
