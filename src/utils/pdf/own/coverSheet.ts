import type { PrintJob } from '../../../interfaces/printing';
import { coverIntroOf } from '../../papers/coverIntro';
import { printableOrLine, type Printout } from '../press';
import { endLetter, startLetter, writeList, writeParagraphs } from './letter';

export async function writeCoverSheet(printout: Printout, job: PrintJob, enclosed: string[], toFollow: string[]) {
  const { press } = printout;
  const { cover } = press.words;
  const writer = startLetter(printout, job.head, `${cover.subject}: ${job.title}`);
  writeParagraphs(writer, [coverIntroOf(job, press.words)]);
  writeList(writer, cover.enclosed, enclosed);
  writeList(writer, cover.toFollow, toFollow);
  await endLetter(writer, { signers: [], date: job.head.date });
  writeParagraphs(writer, [printableOrLine(job.applicantName, press)]);
  writer.footers(job.head.date);
}
