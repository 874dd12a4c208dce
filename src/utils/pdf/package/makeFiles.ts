import type { BoxNote, Output, PdfFile, PrintJob, PrintResult } from '../../../interfaces/printing';
import { setField } from '../editableForm';
import { fillForm, openBlank } from '../fillForm';
import { hideScreenOnlyLayers } from '../flatten';
import { save } from '../formFields';
import { writeAnswerSheet } from '../own/answerSheet';
import { writeCoverSheet } from '../own/coverSheet';
import { writeLetter } from '../own/letter';
import { addOverflowPage } from '../own/overflowPage';
import { PageWriter } from '../own/pageWriter';
import { gapsIn, newPrintout, paperHeading, proofLines, type Press } from '../press';
import { fileName } from './fileName';
import { blankFor, paperParts, type Part } from './parts';
import { addProofPages, type Photograph } from './proofPages';
import { saveWithinLimits } from './withinLimits';

export interface Workshop {
  press: Press;
  photograph: Photograph;
  /** Gets the share that is done, from 0 to 1. */
  onProgress: (done: number) => void;
}

interface Order extends Workshop {
  job: PrintJob;
  onNotes: (notes: BoxNote[]) => void;
}

type PackagePart = Omit<Part, 'heading'> & { isProof?: boolean };

function letterPart(
  { head, title, signers }: PrintJob,
  letter: NonNullable<PrintJob['letter']>,
  enclosures: string[],
): PackagePart {
  return { title, appendTo: (printout) => writeLetter(printout, { ...head, ...letter, signers, enclosures }) };
}

/** Cover sheet, papers and proofs. `onPaper`: proofs that the user has ticked go into the same envelope. */
function packageParts({ job, press, photograph, onNotes }: Order, onPaper: boolean): PackagePart[] {
  const { files } = press.words;
  const papers = paperParts(job, press, onNotes);
  const withFiles = job.proofs.filter((proof) => proof.files.length > 0);
  const copied = job.proofs.filter((proof) => onPaper && proof.ticked && !withFiles.includes(proof));
  const owed = job.proofs.filter((proof) => !withFiles.includes(proof) && !copied.includes(proof));
  const notAsked = job.papers.filter(({ boxes }) => boxes.length === 0).map((paper) => paperHeading(paper, press));
  const enclosed = [...papers.map(({ heading }) => heading), ...proofLines([...withFiles, ...copied], press)];
  const toFollow = [...notAsked, ...proofLines(owed, press)];
  return [
    job.letter
      ? letterPart(job, job.letter, enclosed)
      : { title: files.cover, appendTo: (printout) => writeCoverSheet(printout, job, enclosed, toFollow) },
    ...papers,
    ...withFiles.map((proof): PackagePart => ({
      title: `${files.proof} ${proof.text}`,
      isProof: true,
      appendTo: ({ document }) => addProofPages(document, proof.files, photograph),
    })),
  ];
}

async function inOneFile({ job, press, onProgress }: Order, parts: PackagePart[], duplex: boolean): Promise<PdfFile[]> {
  const printout = await newPrintout(job.title, press);
  const { document } = printout;
  for (const [index, part] of parts.entries()) {
    if (duplex && !parts[index - 1]?.isProof && document.getPageCount() % 2 === 1) {
      new PageWriter(printout).write({ text: press.words.emptyPage, size: 8, muted: true });
    }
    await part.appendTo(printout);
    onProgress((index + 1) / (parts.length + 1));
  }
  hideScreenOnlyLayers(document);
  const isApplication = job.papers.length > 0;
  return [
    {
      name: isApplication ? press.words.files.forPrinting : fileName(undefined, parts[0]?.title ?? job.title),
      bytes: await save(document),
    },
  ];
}

async function asSeparateFiles(order: Order, parts: PackagePart[]): Promise<PdfFile[]> {
  const { press, photograph, onProgress } = order;
  const files: PdfFile[] = [];
  for (const [index, { title, isProof, appendTo }] of parts.entries()) {
    const printout = await newPrintout(title, press);
    await appendTo(printout);
    hideScreenOnlyLayers(printout.document);
    const pieces = await saveWithinLimits(printout.document, photograph, isProof ? 'small' : 'whole');
    const suffix = (piece: number) => (pieces.length > 1 ? `${press.words.files.part}-${piece + 1}` : '');
    files.push(
      ...pieces.map((bytes, piece) => ({
        name: fileName(parts.length > 1 ? index + 1 : undefined, title, suffix(piece)),
        bytes,
      })),
    );
    onProgress((index + 1) / parts.length);
  }
  return files;
}

async function editable({ job, press, onProgress, onNotes }: Order): Promise<PdfFile[]> {
  const files: PdfFile[] = [];
  for (const [index, paper] of job.papers.entries()) {
    const source = blankFor(job, paper);
    if (!source) continue;
    const blank = await openBlank(source);
    const printout = await newPrintout(paper.title, press, blank.document);
    const { entries, overflow, notes } = fillForm(blank, paper, press);
    for (const entry of entries) setField(entry, printout.font);
    await addOverflowPage(printout, { job, paper, boxes: overflow, signers: [] });
    files.push({ name: fileName(files.length + 1, paper.title), bytes: await save(blank.document) });
    onNotes(notes);
    onProgress((index + 1) / job.papers.length);
  }
  return files;
}

async function answerSheet({ job, press }: Order): Promise<PdfFile[]> {
  const printout = await newPrintout(`${press.words.sheet.title}: ${job.title}`, press);
  writeAnswerSheet(printout, job);
  return [{ name: press.words.files.answerSheet, bytes: await save(printout.document) }];
}

async function forOnlineForm(order: Order): Promise<PdfFile[]> {
  const parts = packageParts(order, false);
  if (order.job.letter) return asSeparateFiles(order, parts);
  return [
    ...(await answerSheet(order)),
    ...(await asSeparateFiles(
      order,
      parts.filter(({ isProof }) => isProof),
    )),
  ];
}

const toSign = (order: Order): PackagePart[] =>
  order.job.letter ? packageParts(order, true).slice(0, 1) : paperParts(order.job, order.press, order.onNotes);

const makers: Record<Output, (order: Order) => Promise<PdfFile[]>> = {
  papers: (order) => inOneFile(order, toSign(order), false),
  forPrinting: (order) => inOneFile(order, packageParts(order, true), true),
  forSending: (order) => asSeparateFiles(order, packageParts(order, false)),
  forOnlineForm,
  editable,
  answerSheet,
};

export async function makeFiles(job: PrintJob, output: Output, workshop: Workshop): Promise<PrintResult> {
  const notes = job.papers.flatMap((paper) => gapsIn(paper, workshop.press));
  const files = await makers[output]({ ...workshop, job, onNotes: (more) => notes.push(...more) });
  return { files, notes };
}
