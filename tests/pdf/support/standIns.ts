import { PDFDocument, PDFHexString, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { berlinParts } from '../../../scripts/blanks/records';
import { readBerlin, readDescribed } from '../../../scripts/blanks/inventories';
import { bytesOf, formsFolder, officialFile, recordOf } from './forms';

const ROWS = 36;

function addRadio(form, page, { name, states }, place) {
  const radio = form.createRadioGroup(name);
  states.forEach((state, index) => radio.addOptionToPage(state, page, { ...place, x: place.x + 16 * index }));
  // pdf-lib numbers the on-states; the real forms name them.
  radio.acroField.getWidgets().forEach((widget, index) => {
    const drawings = widget.getNormalAppearance();
    const on = drawings.get(widget.getOnValue());
    drawings.delete(widget.getOnValue());
    drawings.set(PDFName.of(states[index]), on);
  });
  radio.acroField.dict.delete(PDFName.of('Opt'));
  return radio;
}

function addField(form, page, field, x, y) {
  const square = { x, y, width: 10, height: 10, borderWidth: 0.5 };
  if (field.type === 'radio') return addRadio(form, page, field, square);
  const create = { text: 'createTextField', dropdown: 'createDropdown', checkbox: 'createCheckBox' }[field.type];
  const created = form[create](field.name);
  if (field.type === 'dropdown') created.setOptions(field.states);
  created.addToPage(page, field.type === 'checkbox' ? square : { ...square, width: 170, height: 14 });
  return created;
}

/** A form with these fields, `{ name, type, page, states?, tooltip? }`, and this edition line on its pages. */
export async function formWith(fields, line = '', pages = 0) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const form = document.getForm();
  for (let number = 1; number <= Math.max(pages, ...fields.map((field) => field.page)); number++) {
    const page = document.addPage([595, 842]);
    page.drawText(`Stand-in, not the official form. ${line}`, { x: 20, y: 10, size: 8, font });
    let signatures = 0;
    for (const [index, field] of fields.filter((one) => one.page === number).entries()) {
      // As on the real forms, a signature's box stands to the right of its date.
      const isSigned = field.name.includes('Unterschrift');
      const [x, y] = isSigned
        ? [160, 100 - 45 * signatures++]
        : [20 + 190 * Math.floor(index / ROWS), 805 - 19 * (index % ROWS)];
      if (isSigned) page.drawRectangle({ x: 339, y: y - 22, width: 243, height: 36, borderWidth: 0.5 });
      page.drawText(field.name.slice(0, 60), { x, y: y + 15, size: 4, font });
      // pdf-lib reads a dot as a step down the field tree, which cannot end in nothing.
      const { dict } = addField(form, page, { ...field, name: `f${number}-${index}` }, x, y).acroField;
      dict.set(PDFName.of('T'), PDFHexString.fromText(field.name));
      dict.set(PDFName.of('TU'), PDFHexString.fromText(field.tooltip ?? ''));
    }
  }
  return document.save();
}

/** The fields of a Jobcenter form's edition 10/2026, as third parties describe them. */
export const describedFields = (id) =>
  readDescribed(formsFolder, id).fields.map((field) => ({
    name: field.name,
    type: field.type,
    page: field.page ?? field.pageIn2026_04 ?? 1,
    states: field.onStates && Object.values(field.onStates),
    tooltip: field.tooltipIn2026_04,
  }));

/** Berlin's fields, with capitals and spaces in their names as the real files have. */
export function berlinFields(id) {
  const { sections } = readBerlin(formsFolder).parts.find((part) => part.id === berlinParts[id]);
  return sections
    .flatMap((section) => section.fields)
    .flatMap((entry) => {
      const cells = entry.rows?.flatMap((row) => row.keys.map((key) => ({ key })));
      return (cells ?? entry.instances ?? [entry]).map((field) => ({
        name: field.key.replaceAll('_', ' ').replace(/^./, (letter) => letter.toUpperCase()),
        type: entry.cellType ?? entry.type,
        page: entry.page,
        states: (field.options ?? entry.options)?.map(({ state }) => state),
        tooltip: `${field.for?.startsWith('Personenziffer') ? field.for : ''} ${entry.caption ?? ''}`,
      }));
    });
}

export const standIn = (id) =>
  berlinParts[id]
    ? formWith(berlinFields(id))
    : formWith(describedFields(id), recordOf(id).editions[0].line, recordOf(id).editions[0].pages);

/** The real blank where one is held, else a stand-in made from the paper's description. */
export async function blankFile(id) {
  const official = officialFile(id);
  return official ? bytesOf(official.path) : standIn(id);
}
