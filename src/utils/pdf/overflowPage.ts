import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { PrintJob, PrintPaper } from '../../interfaces/printing';
import { PageWriter } from './pageWriter';
import { numberPages, paperHeading, printableOrLine, valueOrLine, writeBoxRow, type Press } from './press';

interface Overflow {
  job: PrintJob;
  paper: PrintPaper;
  boxes: FilledBox[];
}

/** Appends the "Beiblatt", which names applicant and paper on every page in case it gets separated. */
export function addOverflowPage(document: PDFDocument, font: PDFFont, { job, paper, boxes }: Overflow, press: Press) {
  const { words } = press;
  const writer = new PageWriter(document, font, [
    { text: words.overflow.title, size: 18 },
    { text: paperHeading(paper, press), size: 13 },
    { text: `${words.name}: ${printableOrLine(job.applicantName, press)}`, size: 13 },
  ]);
  writer.write({ text: words.overflow.intro, size: 11, muted: true });
  writer.rule(6);
  for (const box of boxes) writeBoxRow(writer, box, valueOrLine(box, press), press);
  numberPages(writer, press, job.date);
}
