import type { PDFDocument } from '@cantoo/pdf-lib';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { BoxNote, PrintJob, PrintPaper, PrintResult } from '../../interfaces/printing';
import { answerSheet } from './answerSheet';
import { boxWriter } from './fillForm';
import { flatten, hideScreenOnlyLayers } from './flatten';
import { openForm, save } from './formFields';
import { addOverflowPage } from './overflowPage';
import { describe, gapsIn, newDocument, type Press } from './press';

async function fillPaper(
  job: PrintJob,
  paper: PrintPaper,
  { blank, record }: PrintJob['blanks'][number],
  press: Press,
): Promise<{ document: PDFDocument; notes: BoxNote[] }> {
  const document = await openForm(blank.bytes);
  describe(document, paper.title);
  const font = await press.typeface.embedIn(document);
  const edition = record.editions.find(({ name }) => name === blank.edition);
  const write = boxWriter(document, { record, edition, font, seeOverflow: press.words.seeOverflow });

  const notes: BoxNote[] = [];
  const overflow: FilledBox[] = [];
  for (const box of paper.boxes) {
    if (box.surplus && (box.value || box.gap)) overflow.push(box);
    if (!box.value || !press.typeface.canPrint(box.value)) continue;
    const outcome = write(box);
    if (outcome !== 'written') notes.push({ paperKey: paper.key, box, kind: outcome });
    if (outcome === 'overflow' && !box.surplus) overflow.push(box);
  }
  if (overflow.length > 0) addOverflowPage(document, font, { job, paper, boxes: overflow }, press);
  return { document, notes };
}

/** Fills each paper that has a blank. `onProgress` gets the share that is done, from 0 to 1. */
export async function printApplication(
  job: PrintJob,
  press: Press,
  onProgress: (done: number) => void = () => undefined,
): Promise<PrintResult> {
  const { files } = press.words;
  const together = await newDocument(job.title);
  const forms: PrintResult['forms'] = [];
  const notes: BoxNote[] = [];

  for (const [index, paper] of job.papers.entries()) {
    notes.push(...gapsIn(paper, press));
    const blank = job.blanks.find(({ record }) => record.id === paper.id);
    if (!blank) continue;
    const { document, notes: remarks } = await fillPaper(job, paper, blank, press);
    notes.push(...remarks);
    // No name of a person goes into a file name, where other apps and the recipient's inbox would show it.
    const name = `${String(forms.length + 1).padStart(2, '0')}-${paper.id}.pdf`;
    forms.push({ paperKey: paper.key, name, bytes: await save(document) });
    flatten(document);
    for (const page of await together.copyPages(document, document.getPageIndices())) together.addPage(page);
    onProgress((index + 1) / (job.papers.length + 1));
  }

  hideScreenOnlyLayers(together);
  return {
    answerSheet: { name: files.answerSheet, bytes: await answerSheet(job, notes, press) },
    forms,
    forPrinting: forms.length > 0 ? { name: files.forPrinting, bytes: await save(together) } : undefined,
    notes,
  };
}
