import {
  PDFArray,
  PDFButton,
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFRef,
  PDFStream,
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  translate,
  type PDFDocument,
  type PDFFont,
  type PDFObject,
  type PDFOperator,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import { drawSetting, FONT_NAME } from './appearance';
import { deleteKeys } from './emptyForm';
import type { Entry, OpenBlank } from './fillForm';
import { isHidden, isPrinted, markAsOwn, pageFinder } from './formFields';

/** Draws a widget as it looks in this state. `take` brings the drawing into the page's document. */
function stamp(widget: PDFWidgetAnnotation, state: PDFName, page: PDFPage, take = (ref: PDFRef) => ref): PDFOperator[] {
  const { context } = widget.dict;
  const normal = widget.AP()?.get(PDFName.of('N'));
  const states = context.lookup(normal);
  const shown = states instanceof PDFDict ? states.get(state) : normal;
  const drawing = context.lookup(shown);
  if (!(shown instanceof PDFRef && drawing instanceof PDFStream)) return [];

  // Optional in a widget's appearance, required of what a page draws.
  drawing.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const from = drawing.dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle();
  const to = widget.getRectangle();
  const [scaleX, scaleY] = [to.width / from.width, to.height / from.height];
  const name = PDFName.of(`Box${shown.objectNumber}`);
  page.node.setXObject(name, take(shown));
  return [
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, to.x - from.x * scaleX, to.y - from.y * scaleY),
    drawObject(name),
    popGraphicsState(),
  ];
}

function addContent({ doc, node }: PDFPage, operators: PDFOperator[]): void {
  node.addContentStream(doc.context.register(doc.context.contentStream(operators)));
}

/** A blank whose empty boxes are part of its pages, to draw any number of copies from. */
export class FlatBlank {
  private readonly pageOf: ReturnType<typeof pageFinder>;
  private readonly copiers = new WeakMap<PDFDocument, PDFObjectCopier>();

  /** pdf-lib's own `flatten` would also print the on-screen buttons. */
  constructor(readonly blank: OpenBlank) {
    const { document } = blank;
    this.pageOf = pageFinder(document);
    const widgets = document
      .getForm()
      .getFields()
      .flatMap((field) => (field instanceof PDFButton ? [] : field.acroField.getWidgets().filter(isPrinted)));
    document.getPages().forEach((page, index) => {
      const own = widgets.filter((widget) => this.pageOf(widget) === index + 1);
      addContent(
        page,
        own.flatMap((widget) => stamp(widget, PDFName.of('Off'), page)),
      );
    });
  }

  /** The copies in one file share the blank's pages, fonts and pictures; each adds only its own entries. */
  appendCopy(target: PDFDocument, font: PDFFont, entries: Entry[]): PDFPage[] {
    const copier = this.copiers.get(target) ?? PDFObjectCopier.for(this.blank.document.context, target.context);
    this.copiers.set(target, copier);
    return this.blank.document.getPages().map((source, index) => {
      const bare = source.node.clone();
      deleteKeys(bare, 'Annots', 'StructParents');
      const node = copier.copy(bare);
      node.set(PDFName.Contents, node.lookup(PDFName.Contents, PDFArray).clone());
      const page = target.addPage(PDFPage.of(node, target.context.register(node), target));
      markAsOwn(page);
      node.setFontDictionary(PDFName.of(FONT_NAME), font.ref);
      const isHere = (widget: PDFWidgetAnnotation) => this.pageOf(widget) === index + 1 && !isHidden(widget);

      function draw(entry: Entry): PDFOperator[] {
        if ('onValue' in entry) {
          const ticked = entry.field.acroField.getWidgets().filter((one) => one.getOnValue() === entry.onValue);
          return ticked.filter(isHere).flatMap((widget) => stamp(widget, entry.onValue, page, copier.copy));
        }
        return [...entry.settings].flatMap(([widget, setting]) => {
          if (!isHere(widget)) return [];
          const { x, y } = widget.getRectangle();
          return [pushGraphicsState(), translate(x, y), ...drawSetting(setting, font), popGraphicsState()];
        });
      }

      addContent(page, entries.flatMap(draw));
      return page;
    });
  }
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
  const all = [...new Set(layers)];
  if (all.length > 0) catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: all, D: { OFF: all } }));
}
