import type { PDFField } from '@cantoo/pdf-lib';
import type { BoxNote, Letterhead, PrintJob, PrintPaper } from '../../../interfaces/printing';
import { enter, fillForm, openBlank } from '../fillForm';
import { FlatBlank } from '../flatten';
import { signaturePlace } from '../formFields';
import { addOverflowPage } from '../own/overflowPage';
import { ownSubject, writeOwnApplication } from '../own/ownApplication';
import { drawSignature } from '../own/signatures';
import { paperHeading, type Press, type Printout } from '../press';
import { tidy } from '../printable';

/** A paper of the package, which can be a file of its own or be appended to one. */
export interface Part {
  /** Names no person: other apps and the recipient's inbox show a file's name. */
  title: string;
  /** Its line on the cover sheet. */
  heading: string;
  appendTo: (printout: Printout) => Promise<void>;
}

export const blankFor = ({ blanks }: PrintJob, { id }: PrintPaper) => blanks.find(({ record }) => record.id === id);

/** A town that cannot be printed, or does not fit, never costs the date. */
function enterDate(field: PDFField | undefined, { town, date }: Letterhead, press: Press, withTown = false) {
  const namesTown = withTown && town && press.typeface.canPrint(town);
  return (namesTown ? enter(field, tidy(`${town}, ${date}`), press) : undefined) ?? enter(field, date, press);
}

async function appendForm(printout: Printout, job: PrintJob, paper: PrintPaper, flat: FlatBlank): Promise<BoxNote[]> {
  const { press } = printout;
  const { document, record, fields } = flat.blank;
  const { entries, overflow, notes } = fillForm(flat.blank, paper, press);
  const signed = job.signers.flatMap(({ png, ...signer }) => {
    const box = record.signatureBoxes?.find(({ role }) => role === signer.role);
    return png ? { ...signer, png, box, place: box && signaturePlace(document, fields, box) } : [];
  });
  const dates = [
    ...signed.map(({ box }) => enterDate(fields.get(box?.dateField ?? ''), job.head, press, box?.withTown)),
    signed[0] && enterDate(fields.get(record.applicationDateField ?? ''), job.head, press),
  ].flatMap((entry) => entry ?? []);

  const pages = flat.appendCopy(printout.document, printout.font, [...entries, ...dates]);
  for (const { png, place } of signed) {
    const page = place && pages[place.page - 1];
    if (page) await drawSignature(page, png, place);
  }
  await addOverflowPage(printout, { job, paper, boxes: overflow, signers: signed.filter(({ place }) => !place) });
  return notes;
}

/** The official forms with their values fixed to the pages, and the app's own application for all that have no blank. */
export function paperParts(job: PrintJob, press: Press, onNotes: (notes: BoxNote[]) => void): Part[] {
  // The copies of a paper follow each other, so one open blank is enough.
  let flat: FlatBlank | undefined;
  const forms = job.papers.flatMap((paper): Part | [] => {
    const blank = blankFor(job, paper);
    if (!blank) return [];
    return {
      title: paper.title,
      heading: paperHeading(paper, press),
      async appendTo(printout) {
        if (flat?.blank.record !== blank.record) flat = new FlatBlank(await openBlank(blank));
        onNotes(await appendForm(printout, job, paper, flat));
      },
    };
  });

  const rest = job.papers.filter((paper) => !blankFor(job, paper));
  if (!rest.some(({ boxes }) => boxes.length > 0)) return forms;
  const title = ownSubject(job, rest, press);
  const answered = rest.filter(({ boxes, isOwn }) => boxes.length > 0 && !isOwn).map((paper) => paper.title);
  const own: Part = {
    title,
    heading:
      answered.length > 0 ? `${title}, ${press.words.own.inPlaceOf}: ${[...new Set(answered)].join('; ')}` : title,
    appendTo: (printout) => writeOwnApplication(printout, job, rest),
  };
  return rest[0] === job.papers[0] ? [own, ...forms] : [...forms, own];
}
