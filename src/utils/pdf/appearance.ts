import {
  componentsToColor,
  degrees,
  drawRectangle,
  drawTextLines,
  grayscale,
  type PDFFont,
  type PDFOperator,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';

export interface Setting {
  size: number;
  pieces: { text: string; x: number; y: number }[];
}

const upright = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

export const FONT_NAME = 'Answer';

/** Draws the text in the font that the resources hold under `FONT_NAME`, from the box's lower left corner. */
export const drawSetting = ({ size, pieces }: Setting, font: PDFFont): PDFOperator[] =>
  drawTextLines(
    pieces.map(({ text, x, y }) => ({ encoded: font.encodeText(text), x, y })),
    { ...upright, color: grayscale(0), font: FONT_NAME, size },
  );

/** Gives a text box its own frame and ground, and the text if there is one. Nothing is clipped. */
export function drawBox(widget: PDFWidgetAnnotation, text?: { setting: Setting; font: PDFFont }): void {
  const { context } = widget.dict;
  const { width, height } = widget.getRectangle();
  const colours = widget.getAppearanceCharacteristics();
  const color = componentsToColor(colours?.getBackgroundColor());
  const borderColor = componentsToColor(colours?.getBorderColor());
  const borderWidth = borderColor ? (widget.getBorderStyle()?.getWidth() ?? 1) : 0;
  const inside = { x: borderWidth / 2, y: borderWidth / 2, width: width - borderWidth, height: height - borderWidth };
  const frame = (color ?? borderColor) ? drawRectangle({ ...inside, ...upright, color, borderColor, borderWidth }) : [];
  const stream = context.formXObject([...frame, ...(text ? drawSetting(text.setting, text.font) : [])], {
    BBox: [0, 0, width, height],
    Resources: text ? { Font: { [FONT_NAME]: text.font.ref } } : {},
  });
  widget.dict.set(context.obj('AP'), context.obj({ N: context.register(stream) }));
}
