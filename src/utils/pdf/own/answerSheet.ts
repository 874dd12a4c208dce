import type { FilledBox } from '../../../interfaces/filledPaper';
import type { BoxNote, PrintJob, PrintPaper, PrintWords } from '../../../interfaces/printing';
import { gapsIn, paperHeading, printableOrLine, proofLines, type Printout } from '../press';
import { writeBoxRow } from './boxRow';
import { PageWriter } from './pageWriter';

const TICK_BOX_SIZE = 12;

function valueOnSheet({ value }: FilledBox, kind: BoxNote['kind'] | undefined, { sheet }: PrintWords): string {
  if (kind === undefined) return value;
  const remark = kind === 'missing' ? sheet.missing : sheet.byHand;
  return kind === 'unprintable' ? remark : `${value}\n${remark}`;
}

function writePaper(writer: PageWriter, paper: PrintPaper): void {
  const { press } = writer.printout;
  const { sheet } = press.words;
  const heading = paperHeading(paper, press);
  const gaps = new Map(gapsIn(paper, press).map(({ box, kind }) => [box, kind]));
  writer.heading(heading, 16);
  const { header } = writer;
  writer.header = [...header, { text: heading, size: 12 }];
  for (const box of paper.boxes) {
    if (box.value || box.gap) writeBoxRow(writer, box, valueOnSheet(box, gaps.get(box), press.words), 14);
  }
  if (paper.boxes.length === 0) writer.write({ text: sheet.notAsked, size: 12 });
  if (paper.whereToSign) writer.write({ text: `${sheet.sign}: ${paper.whereToSign}`, size: 12 });
  writer.header = header;
}

function writeChecklist(writer: PageWriter, { proofs }: PrintJob): void {
  const { press } = writer.printout;
  if (proofs.length > 0) writer.heading(press.words.sheet.proofs, 16);
  for (const proof of proofs) {
    writer.reserve(6 * TICK_BOX_SIZE);
    writer.tickBox(TICK_BOX_SIZE, proof.ticked || proof.files.length > 0);
    writer.write({ text: proofLines([proof], press).join(), size: TICK_BOX_SIZE, x: 2 * TICK_BOX_SIZE });
    writer.skip(6);
  }
}

/** Every answer by paper and item, to copy from. It needs no official file. */
export function writeAnswerSheet(printout: Printout, job: PrintJob): void {
  const { press } = printout;
  const { sheet, name } = press.words;
  const writer = new PageWriter(printout, [{ text: sheet.notOfficial, size: 12 }]);
  writer.write({ text: `${sheet.title}: ${job.title}`, size: 20 });
  writer.write({ text: `${name}: ${printableOrLine(job.applicantName, press)}`, size: 14 });
  writer.skip(6);
  writer.write({ text: sheet.intro, size: 12, muted: true });
  const isUnfinished = job.papers.some(({ boxes }) => boxes.some(({ gap }) => gap === 'missing'));
  if (isUnfinished) writer.write({ text: sheet.unfinished, size: 12 });
  for (const paper of job.papers) writePaper(writer, paper);
  writeChecklist(writer, job);
  writer.footers(job.head.date);
}
