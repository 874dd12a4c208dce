import { PDFDropdown, PDFTextField, type PDFDocument, type PDFField, type PDFName } from '@cantoo/pdf-lib';
import type { BlankRecord, Edition } from '../../interfaces/blank';
import type { FieldWrite, FilledBox } from '../../interfaces/filledPaper';
import type { BoxNote, PrintJob, PrintPaper } from '../../interfaces/printing';
import { isHidden, onStateOf, openForm } from './formFields';
import { matchFields, stateIn } from './matchFields';
import type { Press } from './press';
import { tidy } from './printable';
import { setText, type TextField } from './setText';

export interface OpenBlank {
  document: PDFDocument;
  record: BlankRecord;
  edition: Edition | undefined;
  fields: Map<string, PDFField>;
}

/** What goes into one field. */
export type Entry =
  | { field: TextField; text: string; settings: NonNullable<ReturnType<typeof setText>> }
  | { field: PDFField; onValue: PDFName };

export interface Filling {
  entries: Entry[];
  /** What the form has no room or no field for. */
  overflow: FilledBox[];
  notes: BoxNote[];
}

export async function openBlank({ blank, record }: PrintJob['blanks'][number]): Promise<OpenBlank> {
  const document = await openForm(blank.bytes);
  const edition = record.editions.find(({ name }) => name === blank.edition);
  const { fields } = matchFields(document, record, edition);
  for (const [name, field] of fields) {
    if (field instanceof PDFTextField && field.getMaxLength() && record.fields[name]?.cells) field.enableCombing();
  }
  return { document, record, edition, fields };
}

function tick(field: PDFField, state: string | undefined): Entry | undefined {
  const widgets = field.acroField.getWidgets();
  const states = new Set(widgets.map(onStateOf));
  const chosen = state ?? (states.size === 1 ? [...states][0] : undefined);
  const onValue = widgets.find((widget) => chosen !== undefined && onStateOf(widget) === chosen)?.getOnValue();
  return onValue && { field, onValue };
}

export function enter(field: PDFField | undefined, text: string, { typeface }: Press): Entry | undefined {
  if (!(field instanceof PDFTextField || field instanceof PDFDropdown)) return undefined;
  if (field instanceof PDFDropdown && !field.isEditable() && !field.getOptions().includes(text)) return undefined;
  const settings = setText(field, text, typeface.measure);
  return settings && { field, text, settings };
}

function isUsable(field: PDFField): boolean {
  const widgets = field.acroField.getWidgets();
  return !widgets.every(isHidden) && widgets.every((widget) => !widget.getAppearanceCharacteristics()?.getRotation());
}

/** Works out what goes where on one copy of a paper, without changing the blank. */
export function fillForm({ fields, edition }: OpenBlank, paper: PrintPaper, press: Press): Filling {
  const filling: Filling = { entries: [], overflow: [], notes: [] };
  const taken = new Set<string>();

  function entryFor(write: FieldWrite): Entry | undefined {
    const field = fields.get(write.field);
    if (!field || !isUsable(field) || taken.has(write.field)) return undefined;
    if ('text' in write) return enter(field, tidy(write.text), press);
    return tick(field, write.state && stateIn(edition, write.field, write.state));
  }

  /** Writes all of the box's fields, or a pointer to the overflow page where there is a place for one; true for the first. */
  function place({ writes }: FilledBox): boolean {
    const entries = writes.flatMap((write) => entryFor(write) ?? []);
    const isWhole = writes.length > 0 && entries.length === writes.length;
    const pointers = writes
      .slice(0, 1)
      .flatMap(({ field }) => press.words.seeOverflow.map((text) => ({ field, text })));
    const pointer = isWhole ? undefined : pointers.map(entryFor).find(Boolean);
    filling.entries.push(...(isWhole ? entries : pointer ? [pointer] : []));
    for (const { field } of writes) taken.add(field);
    return isWhole;
  }

  for (const box of paper.boxes) {
    const hasValue = box.value !== '' && press.typeface.canPrint(box.value);
    const overflows = hasValue && (box.surplus ?? !place(box));
    if (overflows) filling.notes.push({ paperKey: paper.key, box, kind: 'overflow' });
    if (overflows || (box.surplus && (box.value || box.gap))) filling.overflow.push(box);
  }
  return filling;
}
