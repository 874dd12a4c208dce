import { PDFTextField, type PDFDocument } from '@cantoo/pdf-lib';
import type { BlankRecord } from '../../../interfaces/blank';
import { pageFinder, signaturePlace } from '../formFields';
import type { FieldMatch } from '../matchFields';
import type { Area, Drawing } from './pageContent';
import type { PrintedText } from './printedText';

/** A file whose pages cannot be compared with a record of them. */
export interface Unverified {
  document: PDFDocument;
  record: BlankRecord;
  fields: FieldMatch['fields'];
  printed: PrintedText[];
  /** By page. */
  drawings: Drawing[][];
}

/** A rounded frame has no more. */
const POINTS_OF_A_FRAME = 12;
const LONGEST_CAPTION = 90;

const holds = (area: Area, { x, y }: { x: number; y: number }) =>
  x > area.left && x < area.right && y > area.bottom && y < area.top;
const middle = ({ left, bottom, right, top }: Area) => ({ x: (left + right) / 2, y: (bottom + top) / 2 });
const size = ({ left, bottom, right, top }: Area) => (right - left) * (top - bottom);
const isInk = ({ points }: Drawing) => points === 'picture' || points > POINTS_OF_A_FRAME;
const areaOf = ({ x, y, width, height }: Record<'x' | 'y' | 'width' | 'height', number>): Area => ({
  left: x,
  bottom: y,
  right: x + width,
  top: y + height,
});

const textIn = ({ printed }: Unverified, page: number | undefined, area: Area, pattern: RegExp) =>
  printed.some((run) => run.page === page && holds(area, run) && pattern.test(run.text));

const drawingsIn = ({ drawings }: Unverified, page: number, area: Area) =>
  (drawings[page - 1] ?? []).filter((drawing) => holds(area, middle(drawing)));

function inTextBoxes(file: Unverified): boolean {
  // Only of the forms with an edition line is it known that they print nothing inside their boxes.
  if (!file.record.linePrefix) return false;
  const pageOf = pageFinder(file.document);
  return [...file.fields.values()]
    .flatMap((field) => (field instanceof PDFTextField ? field.acroField.getWidgets() : []))
    .some((widget) => textIn(file, pageOf(widget), areaOf(widget.getRectangle()), /[\p{L}\p{N}]{2}/u));
}

function inSignatureBoxes(file: Unverified): boolean {
  return (file.record.signatureBoxes ?? []).some((box) => {
    const place = signaturePlace(file.document, file.fields, box);
    if (!place) return false;
    const area = areaOf(place);
    // The box's own frame is as large as the box.
    const isMark = (drawing: Drawing) => isInk(drawing) || size(drawing) < 0.9 * size(area);
    return textIn(file, place.page, area, /\S/) || drawingsIn(file, place.page, area).some(isMark);
  });
}

/** Where the boxes are not on record, they are taken to be around their captions. */
function besideSignatureCaptions(file: Unverified): boolean {
  if (file.record.signatureBoxes) return false;
  return file.printed
    .filter(({ text }) => text.length < LONGEST_CAPTION && /^(\S+ )?Unterschrift/.test(text))
    .some(({ page, x, y }) =>
      drawingsIn(file, page, areaOf({ x: x - 40, y: y - 40, width: 290, height: 90 })).some(isInk),
    );
}

function inOfficeBox(file: Unverified): boolean {
  const { officeCaption } = file.record;
  const caption = officeCaption && file.printed.find(({ text }) => text.includes(officeCaption));
  if (!caption) return false;
  const frames = (file.drawings[caption.page - 1] ?? []).filter(
    (drawing) => !isInk(drawing) && holds(drawing, caption),
  );
  const [frame] = frames.sort((a, b) => size(a) - size(b));
  // Its captions have no digits; its entries are dates and numbers.
  return !!frame && (textIn(file, caption.page, frame, /\d/) || drawingsIn(file, caption.page, frame).some(isInk));
}

/** Whether writing that emptying the fields cannot remove stands where people write. */
export const hasMarks = (file: Unverified): boolean =>
  [inTextBoxes, inSignatureBoxes, besideSignatureCaptions, inOfficeBox].some((search) => search(file));
