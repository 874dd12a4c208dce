import { PDFDocument, PrintScaling, type PDFFont } from '@cantoo/pdf-lib';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { BoxNote, PrintPaper, PrintProof, PrintWords } from '../../interfaces/printing';
import type { Typeface } from './printable';

/** What every PDF is made with. */
export interface Press {
  typeface: Typeface;
  words: PrintWords;
}

/** A PDF in the making. */
export interface Printout {
  document: PDFDocument;
  font: PDFFont;
  press: Press;
}

const LINE_TO_WRITE_ON = '_'.repeat(24);

export const printableOrLine = (text: string | undefined, { typeface }: Press): string =>
  text && typeface.canPrint(text) ? text : LINE_TO_WRITE_ON;

/** A first name alone still tells the office whom a paper is about. */
const printableName = (name: string, { typeface }: Press) => typeface.printablePart(name);

/** A box's value, with a line for whatever the user has to add to it. */
export function valueOrLine({ value, gap }: FilledBox, press: Press): string {
  const known = printableOrLine(value, press);
  return gap && known === value ? `${value} ${LINE_TO_WRITE_ON}` : known;
}

/** What the user has to add, whichever way the paper is filled in. */
export const gapsIn = ({ key, boxes }: PrintPaper, { typeface }: Press): BoxNote[] =>
  boxes.flatMap((box): BoxNote | [] => {
    const kind = typeface.canPrint(box.value) ? box.gap : 'unprintable';
    return kind ? { paperKey: key, box, kind } : [];
  });

/** Continues `document` if there is one. */
export async function newPrintout(title: string, press: Press, document?: PDFDocument): Promise<Printout> {
  document ??= await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  document.setLanguage('de');
  // The Jobcenter's scanners read barcodes, so a printer must not shrink the pages.
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return { document, font: await press.typeface.embedIn(document), press };
}

export const paperHeading = ({ title, forName }: PrintPaper, press: Press): string =>
  forName ? `${title} – ${printableName(forName, press)}` : title;

/** One line for each kind of proof, with everyone whom it is about. */
export function proofLines(proofs: PrintProof[], press: Press): string[] {
  return [...new Set(proofs.map(({ text }) => text))].map((text) => {
    const names = proofs.flatMap((proof) =>
      proof.text === text && proof.forName ? printableName(proof.forName, press) : [],
    );
    return names.length > 0 ? `${text}: ${names.join(', ')}` : text;
  });
}
