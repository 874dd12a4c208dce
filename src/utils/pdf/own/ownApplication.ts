import type { FilledBox } from '../../../interfaces/filledPaper';
import type { PrintJob, PrintPaper } from '../../../interfaces/printing';
import { paperHeading, valueOrLine, type Press, type Printout } from '../press';
import { writeBoxRow } from './boxRow';
import { endLetter, startLetter, writeParagraphs } from './letter';
import { writeMonthTable } from './monthTable';
import type { PageWriter } from './pageWriter';
import { SIGNATURE_HEIGHT } from './signatures';
import { withoutForm } from './withoutForm';

const DECLARATION_HEIGHT = 170;

/** Without the main form it is the application itself; with it, only its annex. */
const replacesMainForm = (job: PrintJob, papers: PrintPaper[]) => papers[0] === job.papers[0];

export const ownSubject = (job: PrintJob, papers: PrintPaper[], { words }: Press): string =>
  replacesMainForm(job, papers) ? job.title : `${words.own.annexSubject}: ${job.title}`;

function writeBoxes(writer: PageWriter, boxes: FilledBox[]): void {
  const valueOf = (box: FilledBox) => valueOrLine(box, writer.printout.press);
  const inMonths = boxes.filter(({ rowName }) => rowName);
  for (const box of boxes) {
    if (box === inMonths[0]) writeMonthTable(writer, inMonths, valueOf);
    else if (!box.rowName && (box.value || box.gap)) {
      const readable = withoutForm(box, writer.printout.press.words);
      writeBoxRow(writer, readable, valueOf(readable));
    }
  }
}

/** A letter with every answer of the papers that have no blank, under the official item numbers. */
export async function writeOwnApplication(printout: Printout, job: PrintJob, papers: PrintPaper[]): Promise<void> {
  const { press } = printout;
  const { own } = press.words;
  const writer = startLetter(printout, job.head, ownSubject(job, papers, press));
  const intro = papers.every(({ isOwn }) => isOwn) ? [] : [own.intro];
  writeParagraphs(writer, [...(replacesMainForm(job, papers) ? job.request : [own.annexIntro]), ...intro]);
  const { header } = writer;
  for (const paper of papers) {
    // The item numbers change between editions.
    const edition = /\d/.test(paper.edition ?? '') ? ` (${own.edition} ${paper.edition ?? ''})` : '';
    const heading = paperHeading(paper, press) + edition;
    writer.heading(heading, 12);
    writer.header = [...header, { text: heading, size: 10 }];
    writeBoxes(writer, paper.boxes);
    if (paper.boxes.length === 0) writeParagraphs(writer, [own.follows]);
    writer.header = header;
  }
  writer.reserve(DECLARATION_HEIGHT + job.signers.length * SIGNATURE_HEIGHT);
  writer.heading(own.declarationTitle, 12);
  writeParagraphs(writer, [own.declaration, ...job.signers.flatMap(({ declares }) => declares ?? []), own.receipt]);
  await endLetter(writer, { signers: job.signers, date: job.head.date });
  writer.footers(job.head.date, own.notOfficial);
}
