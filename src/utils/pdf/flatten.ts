import {
  PDFButton,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  PDFArray,
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFObject,
  type PDFPage,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import { deleteKeys } from './emptyForm';
import { isPrinted, pageFinder } from './formFields';

function stamp(widget: PDFWidgetAnnotation, page: PDFPage): void {
  const { context } = widget.dict;
  const normal = widget.AP()?.get(PDFName.of('N'));
  const states = context.lookup(normal);
  const shown = states instanceof PDFDict ? states.get(widget.getAppearanceState() ?? PDFName.of('Off')) : normal;
  const drawing = context.lookup(shown);
  if (!(shown instanceof PDFRef && drawing instanceof PDFStream)) return;

  // Optional in a widget's appearance, required of what a page draws.
  drawing.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const from = drawing.dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle();
  const to = widget.getRectangle();
  const [scaleX, scaleY] = [to.width / from.width, to.height / from.height];
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, to.x - from.x * scaleX, to.y - from.y * scaleY),
    drawObject(page.node.newXObject('Box', shown)),
    popGraphicsState(),
  );
}

/**
 * Fixes the fields to their pages, since two copies of a form in one file would share their values.
 * pdf-lib's own `flatten` would also print the on-screen buttons.
 */
export function flatten(document: PDFDocument): void {
  const pages = document.getPages();
  const pageOf = pageFinder(document);
  for (const field of document.getForm().getFields()) {
    if (field instanceof PDFButton) continue;
    for (const widget of field.acroField.getWidgets().filter(isPrinted)) {
      const page = pages[(pageOf(widget) ?? 0) - 1];
      if (page) stamp(widget, page);
    }
  }
  for (const { node } of pages) deleteKeys(node, 'Annots', 'StructParents');
}

function isForScreenOnly(layer: PDFObject | undefined): boolean {
  const usage = layer instanceof PDFDict ? layer.lookupMaybe(PDFName.of('Usage'), PDFDict) : undefined;
  return usage?.lookupMaybe(PDFName.of('Print'), PDFDict)?.get(PDFName.of('PrintState')) === PDFName.of('OFF');
}

/** Copied pages lose their layer settings, and the grey ground of the Familienkasse's buttons would be printed. */
export function hideScreenOnlyLayers(document: PDFDocument): void {
  const { catalog, context } = document;
  const layers = document
    .getPages()
    .flatMap(({ node }) => node.Resources()?.lookupMaybe(PDFName.of('Properties'), PDFDict)?.values() ?? [])
    .filter((layer) => isForScreenOnly(context.lookup(layer)));
  if (layers.length > 0) catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: layers, D: { OFF: layers } }));
}
