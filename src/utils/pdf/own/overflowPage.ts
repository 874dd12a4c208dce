import type { FilledBox } from '../../../interfaces/filledPaper';
import type { PrintJob, PrintPaper, Signer } from '../../../interfaces/printing';
import { paperHeading, printableOrLine, valueOrLine, type Printout } from '../press';
import { writeBoxRow } from './boxRow';
import { PageWriter } from './pageWriter';
import { SIGNATURE_HEIGHT, writeSignatures } from './signatures';

interface Overflow {
  job: PrintJob;
  paper: PrintPaper;
  boxes: FilledBox[];
  /** Those who have signed, and whose box on the form is not on record. */
  signers: Signer[];
}

/** Appends the "Beiblatt" if one is needed. It names applicant and paper on every page in case it gets separated. */
export async function addOverflowPage(printout: Printout, { job, paper, boxes, signers }: Overflow): Promise<void> {
  if (boxes.length + signers.length === 0) return;
  const { press } = printout;
  const { overflow, name } = press.words;
  const writer = new PageWriter(printout, [
    { text: overflow.title, size: 18 },
    { text: paperHeading(paper, press), size: 13 },
    { text: `${name}: ${printableOrLine(job.applicantName, press)}`, size: 13 },
  ]);
  if (boxes.length > 0) {
    writer.write({ text: overflow.intro, size: 11, muted: true });
    writer.rule(6);
  }
  for (const box of boxes) writeBoxRow(writer, box, valueOrLine(box, press), 12);
  if (signers.length > 0) {
    writer.reserve(50 + signers.length * SIGNATURE_HEIGHT);
    writer.skip(12);
    writer.write({ text: overflow.signatures, size: 11 });
    await writeSignatures(writer, signers, job.head.date);
  }
  writer.footers(job.head.date);
}
