import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFDocument,
  type PDFField,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { BlankRecord } from '../../interfaces/blank';
import { drawBox } from './appearance';
import { typeOf } from './formFields';

const CATALOGUE_KEPT = ['Type', 'Pages', 'AcroForm', 'Lang', 'MarkInfo', 'StructTreeRoot', 'OCProperties'];

export function deleteKeys(dict: PDFDict, ...keys: string[]): void {
  for (const key of keys) dict.delete(PDFName.of(key));
}

export const annotationsOf = ({ node, doc }: PDFPage): PDFDict[] =>
  (node.Annots()?.asArray() ?? []).map((entry) => doc.context.lookup(entry)).filter((one) => one instanceof PDFDict);

export const isLink = (annotation: PDFDict): boolean => annotation.get(PDFName.of('Subtype')) === PDFName.of('Link');

/** Whether someone has filled in a field or added a comment or drawing. */
export function hasEntries(document: PDFDocument): boolean {
  const isSet = (value: PDFObject | undefined) =>
    value instanceof PDFString || value instanceof PDFHexString
      ? value.decodeText().trim() !== ''
      : value instanceof PDFName && value !== PDFName.of('Off');
  const isMarkup = (one: PDFDict) => !isLink(one) && one.get(PDFName.of('Subtype')) !== PDFName.of('Widget');
  const fields = document.getForm().getFields();
  return (
    fields.some((field) => isSet(field.acroField.V())) || document.getPages().flatMap(annotationsOf).some(isMarkup)
  );
}

function emptyField(field: PDFField, record: BlankRecord): void {
  const type = typeOf(field);
  const widgets = field.acroField.getWidgets();
  // A field inherits the value of its parents.
  field.acroField.ascend(({ dict }) => deleteKeys(dict, 'V', 'DV', 'RV', 'I'));
  for (const widget of widgets) {
    deleteKeys(widget.dict, 'V', 'DV', 'RV');
    if (type === 'checkbox' || type === 'radio') widget.setAppearanceState(PDFName.of('Off'));
    // Some viewers add a signature as a button with a picture.
    else if (type !== 'button' || !record.fields[field.getName()]) drawBox(widget);
    widget.MK()?.delete(PDFName.of('I'));
  }
}

function removeMarkup(document: PDFDocument, fields: PDFField[]): void {
  const widgets = new Set(fields.flatMap((field) => field.acroField.getWidgets().map(({ dict }) => dict)));
  for (const { node } of document.getPages()) {
    deleteKeys(node, 'Thumb', 'PieceInfo', 'Metadata');
    const kept: PDFObject[] = [];
    for (const entry of node.Annots()?.asArray() ?? []) {
      const annotation = document.context.lookupMaybe(entry, PDFDict);
      if (annotation && isLink(annotation)) deleteKeys(annotation, 'AP');
      if (annotation && (isLink(annotation) || widgets.has(annotation))) kept.push(entry);
      // The structure tree may still point to it.
      else if (entry instanceof PDFRef) document.context.delete(entry);
    }
    node.set(PDFName.Annots, document.context.obj(kept));
  }
}

/** pdf-lib writes every object it has read, including earlier revisions and the trailer of an encrypted file. */
export function dropUnreachableObjects({ context }: PDFDocument): void {
  const reached = new Set<PDFObject | undefined>([context.trailerInfo.Root, context.trailerInfo.Info]);
  for (const object of reached) {
    if (object instanceof PDFRef) reached.add(context.lookup(object));
    else if (object instanceof PDFStream) reached.add(object.dict);
    else if (object instanceof PDFDict) for (const value of object.values()) reached.add(value);
    else if (object instanceof PDFArray) for (const value of object.asArray()) reached.add(value);
  }
  for (const [ref] of context.enumerateIndirectObjects()) if (!reached.has(ref)) context.delete(ref);
}

/** Removes all that someone may have added: values, comments, drawn signatures, attachments and metadata. */
export function emptyForm(document: PDFDocument, record: BlankRecord): void {
  const form = document.getForm();
  const fields = form.getFields();
  for (const field of fields) emptyField(field, record);
  removeMarkup(document, fields);
  // With NeedAppearances a viewer would redraw the answers in the form's own font, which lacks most letters.
  deleteKeys(form.acroForm.dict, 'NeedAppearances', 'SigFlags');
  for (const key of document.catalog.keys()) {
    if (!CATALOGUE_KEPT.includes(key.decodeText())) document.catalog.delete(key);
  }
  document.context.trailerInfo.Info = undefined;
  dropUnreachableObjects(document);
}
