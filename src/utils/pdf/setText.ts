import { type PDFDropdown, PDFTextField, TextAlignment, type PDFWidgetAnnotation } from '@cantoo/pdf-lib';
import type { Setting } from './appearance';
import { LINE_HEIGHT, fitText, type Fit, type Measure } from './fitText';

export type TextField = PDFTextField | PDFDropdown;

const USUAL_SIZE = 10;
const SIDE_PADDING = 2.5;
const TOP_PADDING = 1;
/** From the top of a line to its baseline, in units of the font size. */
const ASCENT = 0.82;

function setInCells(text: string, cells: number, widget: PDFWidgetAnnotation, measure: Measure): Setting {
  const { width, height } = widget.getRectangle();
  const cellWidth = width / cells;
  const size = Math.min(USUAL_SIZE, cellWidth, height);
  const pieces = Array.from(text, (letter, cell) => ({
    text: letter,
    x: (cell + 0.5) * cellWidth - (measure(letter) * size) / 2,
    y: (height + size) / 2 - ASCENT * size,
  }));
  return { size, pieces };
}

function setInLines({ size, lines }: Fit, field: TextField, widget: PDFWidgetAnnotation, measure: Measure): Setting {
  const { width, height } = widget.getRectangle();
  const alignment = field instanceof PDFTextField ? field.getAlignment() : TextAlignment.Left;
  const shareOfSpareWidth = { [TextAlignment.Left]: 0, [TextAlignment.Center]: 0.5, [TextAlignment.Right]: 1 }[
    alignment
  ];
  const spareHeight = height - size - (lines.length - 1) * size * LINE_HEIGHT;
  const top = height - Math.min(spareHeight / 2, size / 2);
  const pieces = lines.map((text, index) => ({
    text,
    x: SIDE_PADDING + shareOfSpareWidth * (width - 2 * SIDE_PADDING - measure(text) * size),
    y: top - ASCENT * size - index * size * LINE_HEIGHT,
  }));
  return { size, pieces };
}

function settingFor(
  text: string,
  field: TextField,
  widget: PDFWidgetAnnotation,
  measure: Measure,
): Setting | undefined {
  const limit = field instanceof PDFTextField ? field.getMaxLength() : undefined;
  if (limit && text.length > limit) return undefined;
  if (limit && field instanceof PDFTextField && field.isCombed()) return setInCells(text, limit, widget, measure);
  const { width, height } = widget.getRectangle();
  const room = { width: width - 2 * SIDE_PADDING, height: height - 2 * TOP_PADDING, size: USUAL_SIZE };
  const fit = fitText(text, room, measure);
  return fit && setInLines(fit, field, widget, measure);
}

/** The whole text set legibly in each of the field's boxes, or undefined if it does not fit. */
export function setText(field: TextField, text: string, measure: Measure) {
  const settings = new Map<PDFWidgetAnnotation, Setting>();
  for (const widget of field.acroField.getWidgets()) {
    const setting = settingFor(text, field, widget, measure);
    if (!setting) return undefined;
    settings.set(widget, setting);
  }
  return settings;
}
