import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { BoxNote, PrintPaper, PrintWords } from '../../interfaces/printing';
import { TEXT_WIDTH, type PageWriter } from './pageWriter';
import type { Typeface } from './printable';

/** What every PDF is made with. */
export interface Press {
  typeface: Typeface;
  words: PrintWords;
}

const LINE_TO_WRITE_ON = '_'.repeat(24);
const ITEM_WIDTH = 44;
const CAPTION_WIDTH = 200;
const GUTTER = 10;

export const printableOrLine = (text: string | undefined, { typeface }: Press): string =>
  text && typeface.canPrint(text) ? text : LINE_TO_WRITE_ON;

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

/** The Jobcenter's scanners read barcodes, so a printer must not shrink the pages. */
export function describe(document: PDFDocument, title: string): void {
  document.setTitle(title);
  document.setLanguage('de');
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
}

export async function newDocument(title: string): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  describe(document, title);
  return document;
}

export function paperHeading({ id, title, forName }: PrintPaper, press: Press): string {
  const paper = title.includes(id) ? title : `${title} (${id})`;
  return forName ? `${paper} – ${printableOrLine(forName, press)}` : paper;
}

export function numberPages(writer: PageWriter, { words }: Press, date: string): void {
  writer.footers((page, pages) => `${words.madeWith} ${date} · ${words.page} ${page}/${pages}`);
}

export function writeBoxRow(writer: PageWriter, box: FilledBox, value: string, { words }: Press): void {
  const caption = box.row ? `${box.caption} (${words.row} ${box.row})` : box.caption;
  const valueX = ITEM_WIDTH + CAPTION_WIDTH;
  writer.write(
    { text: box.item, size: 12, width: ITEM_WIDTH - GUTTER / 2 },
    { text: caption, size: 11, x: ITEM_WIDTH, width: CAPTION_WIDTH - GUTTER, muted: true },
    { text: value, size: 14, x: valueX, width: TEXT_WIDTH - valueX },
  );
  writer.rule(3);
}
