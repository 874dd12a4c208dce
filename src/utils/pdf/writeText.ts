import {
  PDFDropdown,
  PDFHexString,
  PDFName,
  PDFTextField,
  TextAlignment,
  type PDFFont,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import { drawBox, type Setting } from './appearance';
import { LINE_HEIGHT, fitText, type Fit } from './fitText';

export type TextField = PDFTextField | PDFDropdown;

const USUAL_SIZE = 10;
const SIDE_PADDING = 2.5;
const TOP_PADDING = 1;
/** From the top of a line to its baseline, in units of the font size. */
const ASCENT = 0.82;
const FONT_SIZE_OPERATOR = /([\d.]+)(?=\s+Tf)/g;

function setInCells(text: string, cells: number, widget: PDFWidgetAnnotation, font: PDFFont): Setting {
  const { width, height } = widget.getRectangle();
  const cellWidth = width / cells;
  const size = Math.min(USUAL_SIZE, cellWidth, height);
  const pieces = Array.from(text, (letter, cell) => ({
    text: letter,
    x: (cell + 0.5) * cellWidth - font.widthOfTextAtSize(letter, size) / 2,
    y: (height + size) / 2 - ASCENT * size,
  }));
  return { font, size, pieces };
}

function setInLines({ size, lines }: Fit, field: TextField, widget: PDFWidgetAnnotation, font: PDFFont): Setting {
  const { width, height } = widget.getRectangle();
  const alignment = field instanceof PDFTextField ? field.getAlignment() : TextAlignment.Left;
  const shareOfSpareWidth = { [TextAlignment.Left]: 0, [TextAlignment.Center]: 0.5, [TextAlignment.Right]: 1 }[
    alignment
  ];
  const spareHeight = height - size - (lines.length - 1) * size * LINE_HEIGHT;
  const top = height - Math.min(spareHeight / 2, size / 2);
  const pieces = lines.map((text, index) => ({
    text,
    x: SIDE_PADDING + shareOfSpareWidth * (width - 2 * SIDE_PADDING - font.widthOfTextAtSize(text, size)),
    y: top - ASCENT * size - index * size * LINE_HEIGHT,
  }));
  return { font, size, pieces };
}

function settingFor(text: string, field: TextField, widget: PDFWidgetAnnotation, font: PDFFont): Setting | undefined {
  const limit = field instanceof PDFTextField ? field.getMaxLength() : undefined;
  if (limit && text.length > limit) return undefined;
  if (limit && field instanceof PDFTextField && field.isCombed()) return setInCells(text, limit, widget, font);
  const { width, height } = widget.getRectangle();
  const room = { width: width - 2 * SIDE_PADDING, height: height - 2 * TOP_PADDING, size: USUAL_SIZE };
  const fit = fitText(text, room, (part) => font.widthOfTextAtSize(part, 1));
  return fit && setInLines(fit, field, widget, font);
}

/** A viewer redraws the text from these when the user edits the box. */
function keepEditable(field: TextField, { size, pieces }: Setting): void {
  const defaults = field.acroField.getDefaultAppearance();
  if (defaults) field.acroField.setDefaultAppearance(defaults.replace(FONT_SIZE_OPERATOR, String(size)));
  if (field instanceof PDFTextField && pieces.some(({ y }) => y !== pieces[0]?.y)) field.enableMultiline();
}

/** Writes the whole text legibly and returns true, or leaves the field as it is. */
export function writeText(field: TextField, text: string, font: PDFFont): boolean {
  const drawings: [PDFWidgetAnnotation, Setting][] = [];
  for (const widget of field.acroField.getWidgets()) {
    const setting = settingFor(text, field, widget, font);
    if (!setting) return false;
    drawings.push([widget, setting]);
  }
  field.acroField.dict.set(PDFName.of('V'), PDFHexString.fromText(text));
  for (const [widget, setting] of drawings) {
    drawBox(widget, setting);
    keepEditable(field, setting);
  }
  return true;
}
