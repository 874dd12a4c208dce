import {
  AnnotationFlags,
  PDFDropdown,
  PDFName,
  PDFTextField,
  type PDFDocument,
  type PDFField,
  type PDFFont,
} from '@cantoo/pdf-lib';
import type { BlankRecord, Edition } from '../../interfaces/blank';
import type { FieldWrite, FilledBox } from '../../interfaces/filledPaper';
import { isHidden, onStateOf } from './formFields';
import { matchFields, stateIn } from './matchFields';
import { tidy } from './printable';
import { writeText } from './writeText';

export interface Filling {
  record: BlankRecord;
  edition: Edition | undefined;
  font: PDFFont;
  seeOverflow: string[];
}

/** `overflow`: the value belongs on the overflow page. `noField`: it has to be written by hand. */
export type Outcome = 'written' | 'overflow' | 'noField';

function tick(field: PDFField, state: string | undefined): Outcome {
  const widgets = field.acroField.getWidgets();
  const states = new Set(widgets.map(onStateOf));
  const chosen = state ?? (states.size === 1 ? [...states][0] : undefined);
  const onValue = widgets.find((widget) => chosen !== undefined && onStateOf(widget) === chosen)?.getOnValue();
  if (!onValue) return 'noField';
  field.acroField.dict.set(PDFName.of('V'), onValue);
  for (const widget of widgets) if (widget.getOnValue() === onValue) widget.setAppearanceState(onValue);
  return 'written';
}

function enter(field: PDFField, text: string, { font, seeOverflow }: Filling): Outcome {
  if (!(field instanceof PDFTextField || field instanceof PDFDropdown)) return 'noField';
  if (field instanceof PDFDropdown && !field.isEditable() && !field.getOptions().includes(text)) return 'noField';
  if (writeText(field, text, font)) return 'written';
  seeOverflow.some((pointer) => writeText(field, pointer, font));
  return 'overflow';
}

/** Returns the function that writes a box into the emptied form, all of its fields or none. */
export function boxWriter(document: PDFDocument, filling: Filling): (box: FilledBox) => Outcome {
  const { fields } = matchFields(document, filling.record, filling.edition);
  const isFree = (name: string) => {
    const widgets = fields.get(name)?.acroField.getWidgets() ?? [];
    const isUpright = widgets.every((widget) => !widget.getAppearanceCharacteristics()?.getRotation());
    return !widgets.every(isHidden) && isUpright;
  };

  function write(entry: FieldWrite): Outcome {
    const field = fields.get(entry.field);
    if (!field) return 'noField';
    // A second value for the same field is listed for handwriting instead of replacing the first.
    fields.delete(entry.field);
    // One box of the Jobcenter's renewal form shows on screen but would not be printed.
    for (const widget of field.acroField.getWidgets()) widget.setFlag(AnnotationFlags.Print);
    if (field instanceof PDFTextField && field.getMaxLength() && filling.record.fields[entry.field]?.cells)
      field.enableCombing();
    if ('text' in entry) return enter(field, tidy(entry.text), filling);
    return tick(field, entry.state && stateIn(filling.edition, entry.field, entry.state));
  }

  return (box) => {
    if (box.surplus) return 'overflow';
    if (box.writes.length === 0 || !box.writes.every(({ field }) => isFree(field))) return 'noField';
    const outcomes = box.writes.map(write);
    return outcomes.find((outcome) => outcome !== 'written') ?? 'written';
  };
}
