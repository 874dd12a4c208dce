import {
  componentsToColor,
  degrees,
  drawRectangle,
  drawTextLines,
  grayscale,
  type PDFFont,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';

export interface Setting {
  font: PDFFont;
  size: number;
  pieces: { text: string; x: number; y: number }[];
}

const upright = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

/** Gives a text box its own frame and ground, and the text if there is one. Nothing is clipped. */
export function drawBox(widget: PDFWidgetAnnotation, setting?: Setting): void {
  const { context } = widget.dict;
  const { width, height } = widget.getRectangle();
  const colours = widget.getAppearanceCharacteristics();
  const color = componentsToColor(colours?.getBackgroundColor());
  const borderColor = componentsToColor(colours?.getBorderColor());
  const borderWidth = borderColor ? (widget.getBorderStyle()?.getWidth() ?? 1) : 0;
  const inside = { x: borderWidth / 2, y: borderWidth / 2, width: width - borderWidth, height: height - borderWidth };
  const frame = (color ?? borderColor) ? drawRectangle({ ...inside, ...upright, color, borderColor, borderWidth }) : [];
  const text = setting
    ? drawTextLines(
        setting.pieces.map(({ text, x, y }) => ({ encoded: setting.font.encodeText(text), x, y })),
        { ...upright, color: grayscale(0), font: 'Answer', size: setting.size },
      )
    : [];
  const stream = context.formXObject([...frame, ...text], {
    BBox: [0, 0, width, height],
    Resources: setting ? { Font: { Answer: setting.font.ref } } : {},
  });
  widget.dict.set(context.obj('AP'), context.obj({ N: context.register(stream) }));
}
