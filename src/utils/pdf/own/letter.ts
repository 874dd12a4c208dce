import { grayscale } from '@cantoo/pdf-lib';
import type { Letter, Letterhead } from '../../../interfaces/printing';
import { fitText } from '../fitText';
import { printableOrLine, type Printout } from '../press';
import { MM, PageWriter } from './pageWriter';
import { SIGNATURE_HEIGHT, writeSignatures } from './signatures';

const SIZE = 11;

// DIN 5008, form B: folded at the marks, the address shows in the window of a long envelope.
const SENDER_TOP = 20 * MM;
const RETURN_LINE_TOP = 58 * MM;
const ADDRESS = { top: 62.7 * MM, width: 80 * MM, height: 27.3 * MM };
const REFERENCES = { top: 50 * MM, x: 100 * MM };
const SUBJECT_TOP = 98.5 * MM;
const FOLDS = [105 * MM, 210 * MM];

function writeAddress(writer: PageWriter, { sender, recipient }: Letterhead): void {
  const { press } = writer.printout;
  const { measure } = press.typeface;
  const returnLine = sender.filter((line) => line && press.typeface.canPrint(line)).join(' · ');
  writer.depth = RETURN_LINE_TOP;
  if (measure(returnLine) * 7 <= ADDRESS.width) writer.write({ text: returnLine, size: 7, muted: true });
  const text = recipient.map((line) => printableOrLine(line, press)).join('\n');
  const room = { width: ADDRESS.width, height: ADDRESS.height * 0.86, size: SIZE };
  writer.depth = ADDRESS.top;
  writer.write({ text, size: fitText(text, room, measure)?.size ?? SIZE, width: ADDRESS.width });
}

/** From the end of the text to the last signature, or to the name that stands in its place. */
export const closingHeight = (signerCount: number): number =>
  3 * SIZE + Math.max(3 * SIZE, signerCount * SIGNATURE_HEIGHT);

/** `heightAfter` stays on the page of the last paragraph, so that a closing never stands alone. */
export function writeParagraphs(writer: PageWriter, paragraphs: string[], heightAfter = 0): void {
  for (const [index, text] of paragraphs.entries()) {
    const cell = { text: writer.printout.press.typeface.printablePart(text), size: SIZE };
    if (heightAfter > 0 && index === paragraphs.length - 1) writer.keepWith(cell, heightAfter);
    writer.write(cell);
    writer.skip(SIZE * 0.8);
  }
}

/** `heightAfter` stays on the page of the last line. */
export function writeList(writer: PageWriter, title: string, lines: string[], heightAfter = 0): void {
  if (lines.length === 0) return;
  writer.reserve(5 * SIZE + (lines.length === 1 ? heightAfter : 0));
  writer.write({ text: `${title}:`, size: SIZE });
  for (const [index, line] of lines.entries()) {
    const cell = { text: writer.printout.press.typeface.printablePart(line), size: SIZE, x: SIZE };
    if (index === lines.length - 1) writer.keepWith(cell, heightAfter);
    writer.write({ text: '–', size: SIZE }, cell);
  }
  writer.skip(SIZE * 0.8);
}

/** Starts a page with everything down to the greeting. Further pages name the sender and the subject. */
export function startLetter(printout: Printout, head: Letterhead, subject: string): PageWriter {
  const { press } = printout;
  const { letter } = press.words;
  const writer = new PageWriter(printout);
  const page = writer.newPage();
  for (const fold of FOLDS) {
    const y = page.getHeight() - fold;
    page.drawLine({ start: { x: 5 * MM, y }, end: { x: 9 * MM, y }, thickness: 0.4, color: grayscale(0.5) });
  }
  const sender = head.sender.map((line) => printableOrLine(line, press));
  writer.depth = SENDER_TOP;
  writer.write({ text: sender.join('\n'), size: SIZE });
  const belowSender = writer.depth;
  writeAddress(writer, head);
  const belowAddress = writer.depth;
  writer.depth = Math.max(REFERENCES.top, belowSender);
  for (const { caption, value } of [...head.references, { caption: letter.date, value: head.date }]) {
    writer.write({ text: caption, size: 8, x: REFERENCES.x, muted: true });
    writer.write({ text: printableOrLine(value, press), size: SIZE, x: REFERENCES.x });
    writer.skip(3);
  }
  writer.depth = Math.max(SUBJECT_TOP, belowAddress + SIZE, writer.depth + SIZE);
  const title = press.typeface.printablePart(subject);
  writer.write({ text: title, size: 14 });
  writer.skip(SIZE * 1.5);
  writeParagraphs(writer, [letter.greeting]);
  writer.header = [{ text: [sender[0], title, head.date].join(' · '), size: 9, muted: true }];
  return writer;
}

export async function endLetter(writer: PageWriter, { signers, date }: Pick<Letter, 'signers' | 'date'>) {
  writer.reserve(2 * SIZE + signers.length * SIGNATURE_HEIGHT);
  writer.write({ text: writer.printout.press.words.letter.closing, size: SIZE });
  await writeSignatures(writer, signers, date);
  writer.skip(SIZE * 1.5);
}

/** Appends a German business letter. */
export async function writeLetter(printout: Printout, letter: Letter): Promise<void> {
  const words = printout.press.words.letter;
  const writer = startLetter(printout, letter, letter.subject);
  writeParagraphs(writer, letter.paragraphs, closingHeight(letter.signers.length));
  await endLetter(writer, letter);
  writeList(writer, words.enclosures, letter.enclosures ?? []);
  if (letter.asksForReceipt) {
    writer.reserve(SIGNATURE_HEIGHT);
    writer.skip(SIGNATURE_HEIGHT - 20);
    writer.rule(1, 0);
    writer.write({ text: words.receipt, size: 9, muted: true });
  }
  if (writer.pages.length > 1) writer.footers(letter.date);
}
