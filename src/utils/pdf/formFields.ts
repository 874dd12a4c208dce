import {
  AnnotationFlags,
  PDFBool,
  PDFButton,
  PDFCheckBox,
  PDFDocument,
  PDFDropdown,
  PDFName,
  PDFRadioGroup,
  PDFSignature,
  PDFTextField,
  ParseSpeeds,
  type LoadOptions,
  type PDFField,
  type PDFPage,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import type { FieldType, SignatureBox } from '../../interfaces/blank';

/** The Familienkasse's files are encrypted with the empty password. */
export async function openForm(bytes: Uint8Array, decryption: LoadOptions = { password: '' }): Promise<PDFDocument> {
  const document = await PDFDocument.load(bytes, {
    ...decryption,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  // Viewers that know XFA would show its own copy of the values instead of the fields.
  document.catalog.getAcroForm()?.dict.delete(PDFName.of('XFA'));
  return document;
}

export const save = (document: PDFDocument): Promise<Uint8Array> =>
  document.save({ updateFieldAppearances: false, objectsPerTick: Infinity });

const OWN_PAGE_MARK = PDFName.of('Antragshilfe');

/** Every page that the app makes is marked, so that it is not taken for a blank one. */
export const markAsOwn = ({ node }: PDFPage): void => node.set(OWN_PAGE_MARK, PDFBool.True);

export const isOwnPage = ({ node }: PDFPage): boolean => node.has(OWN_PAGE_MARK);

export function typeOf(field: PDFField): FieldType | undefined {
  if (field instanceof PDFTextField) return 'text';
  if (field instanceof PDFCheckBox) return 'checkbox';
  if (field instanceof PDFRadioGroup) return 'radio';
  if (field instanceof PDFDropdown) return 'dropdown';
  if (field instanceof PDFButton) return 'button';
  return field instanceof PDFSignature ? 'signature' : undefined;
}

export const onStateOf = (widget: PDFWidgetAnnotation): string | undefined => widget.getOnValue()?.decodeText();

export function statesOf(field: PDFField): (string | undefined)[] {
  return field instanceof PDFDropdown ? field.getOptions() : field.acroField.getWidgets().map(onStateOf);
}

export const isHidden = (widget: PDFWidgetAnnotation): boolean => widget.hasFlag(AnnotationFlags.Hidden);

export const isPrinted = (widget: PDFWidgetAnnotation): boolean =>
  widget.hasFlag(AnnotationFlags.Print) && !isHidden(widget);

/** The page of each widget, counted from 1. */
export function pageFinder(document: PDFDocument): (widget: PDFWidgetAnnotation) => number | undefined {
  const pages = new Map<unknown, number>();
  document.getPages().forEach((page, index) => {
    for (const annotation of page.node.Annots()?.asArray() ?? []) {
      pages.set(document.context.lookup(annotation), index + 1);
    }
  });
  return (widget) => pages.get(widget.dict);
}

export function signaturePlace(document: PDFDocument, fields: Map<string, PDFField>, box: SignatureBox) {
  const [widget] = fields.get(box.dateField)?.acroField.getWidgets() ?? [];
  const page = widget && pageFinder(document)(widget);
  if (!page) return undefined;
  const date = widget.getRectangle();
  const { gap, drop = 0, width, height } = box;
  return { page, x: date.x + date.width + gap, y: date.y + date.height - drop - height, width, height };
}
