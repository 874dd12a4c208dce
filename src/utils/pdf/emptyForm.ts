import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFDocument,
  type PDFField,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { drawBox } from './appearance';
import { typeOf } from './formFields';

const CATALOGUE_KEPT = ['Type', 'Pages', 'AcroForm', 'Lang', 'MarkInfo', 'StructTreeRoot', 'OCProperties'];

export function deleteKeys(dict: PDFDict, ...keys: string[]): void {
  for (const key of keys) dict.delete(PDFName.of(key));
}

function emptyField(field: PDFField): void {
  const type = typeOf(field);
  const widgets = field.acroField.getWidgets();
  // A field inherits the value of its parents.
  field.acroField.ascend(({ dict }) => deleteKeys(dict, 'V', 'DV', 'RV', 'I'));
  for (const widget of widgets) {
    deleteKeys(widget.dict, 'V', 'DV', 'RV');
    if (type === 'checkbox' || type === 'radio') widget.setAppearanceState(PDFName.of('Off'));
    else if (type !== 'button') drawBox(widget);
  }
}

function removeMarkup(document: PDFDocument, fields: PDFField[]): void {
  const widgets = new Set(fields.flatMap((field) => field.acroField.getWidgets().map(({ dict }) => dict)));
  for (const { node } of document.getPages()) {
    deleteKeys(node, 'Thumb', 'PieceInfo', 'Metadata');
    const kept: PDFObject[] = [];
    for (const entry of node.Annots()?.asArray() ?? []) {
      const annotation = document.context.lookupMaybe(entry, PDFDict);
      const isLink = annotation?.get(PDFName.of('Subtype')) === PDFName.of('Link');
      if (annotation && (isLink || widgets.has(annotation))) kept.push(entry);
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
export function emptyForm(document: PDFDocument): void {
  const form = document.getForm();
  const fields = form.getFields();
  fields.forEach(emptyField);
  removeMarkup(document, fields);
  // With NeedAppearances a viewer would redraw the answers in the form's own font, which lacks most letters.
  deleteKeys(form.acroForm.dict, 'NeedAppearances', 'SigFlags');
  for (const key of document.catalog.keys()) {
    if (!CATALOGUE_KEPT.includes(key.decodeText())) document.catalog.delete(key);
  }
  document.context.trailerInfo.Info = undefined;
  dropUnreachableObjects(document);
}
