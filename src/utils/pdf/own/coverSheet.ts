import type { PrintJob } from '../../../interfaces/printing';
import { coverIntroOf } from '../../papers/coverIntro';
import { printableOrLine, type Printout } from '../press';
import { closingHeight, endLetter, startLetter, writeList, writeParagraphs } from './letter';

export async function writeCoverSheet(printout: Printout, job: PrintJob, enclosed: string[], toFollow: string[]) {
  const { press } = printout;
  const { cover } = press.words;
  const writer = startLetter(printout, job.head, `${cover.subject}: ${job.title}`);
  writeParagraphs(writer, [coverIntroOf(job, press.words)]);
  writeList(writer, cover.enclosed, enclosed, toFollow.length > 0 ? 0 : closingHeight(0));
  writeList(writer, cover.toFollow, toFollow, closingHeight(0));
  await endLetter(writer, { signers: [], date: job.head.date });
  writeParagraphs(writer, [printableOrLine(job.applicantName, press)]);
  writer.footers(job.head.date);
}
