import { AnnotationFlags, PDFHexString, PDFName, PDFTextField, type PDFFont } from '@cantoo/pdf-lib';
import { drawBox, type Setting } from './appearance';
import type { Entry } from './fillForm';
import type { TextField } from './setText';

const FONT_SIZE_OPERATOR = /([\d.]+)(?=\s+Tf)/g;

/** A viewer redraws the text from these when the user edits the box. */
function keepEditable(field: TextField, { size, pieces }: Setting): void {
  const defaults = field.acroField.getDefaultAppearance();
  if (defaults) field.acroField.setDefaultAppearance(defaults.replace(FONT_SIZE_OPERATOR, String(size)));
  if (field instanceof PDFTextField && pieces.some(({ y }) => y !== pieces[0]?.y)) field.enableMultiline();
}

/** Gives a field of the form itself its value and its look. */
export function setField(entry: Entry, font: PDFFont): void {
  const { acroField } = entry.field;
  acroField.dict.set(PDFName.of('V'), 'text' in entry ? PDFHexString.fromText(entry.text) : entry.onValue);
  for (const widget of acroField.getWidgets()) {
    // One box of the Jobcenter's renewal form shows on screen but would not be printed.
    widget.setFlag(AnnotationFlags.Print);
    if ('onValue' in entry && widget.getOnValue() === entry.onValue) widget.setAppearanceState(entry.onValue);
  }
  if ('onValue' in entry) return;
  for (const [widget, setting] of entry.settings) {
    drawBox(widget, { setting, font });
    keepEditable(entry.field, setting);
  }
}
