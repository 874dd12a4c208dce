import { PDFBool, PDFName, PageSizes, grayscale, type PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { wrap } from './fitText';
import { tidy } from './printable';

/** Set on every page that the app makes, so that a filled form is not taken for a blank one. */
export const OWN_PAGE_MARK = 'Antragshilfe';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const LEADING = 1.3;
export const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export interface Cell {
  text: string;
  size: number;
  /** From the left margin. */
  x?: number;
  width?: number;
  muted?: boolean;
}

/** Sets text down A4 pages that it appends to a document, and never lets it run off a page. */
export class PageWriter {
  readonly pages: PDFPage[] = [];
  private y = 0;
  private readonly widths = new Map<string, number>();

  constructor(
    private readonly document: PDFDocument,
    private readonly font: PDFFont,
    /** Repeated at the top of each page. */
    public header: Cell[] = [],
  ) {}

  private get page(): PDFPage {
    return this.pages.at(-1) ?? this.newPage();
  }

  private readonly measure = (text: string): number =>
    Array.from(text).reduce((sum, letter) => {
      const width = this.widths.get(letter) ?? this.font.widthOfTextAtSize(letter, 1);
      this.widths.set(letter, width);
      return sum + width;
    }, 0);

  newPage(): PDFPage {
    const page = this.document.addPage(PageSizes.A4);
    page.node.set(PDFName.of(OWN_PAGE_MARK), PDFBool.True);
    page.setFont(this.font);
    this.pages.push(page);
    this.y = PAGE_HEIGHT - MARGIN;
    for (const cell of this.header) this.write(cell);
    if (this.header.length > 0) this.rule(8, 0);
    return page;
  }

  /** Starts a new page unless this much room is left. */
  reserve(height: number): void {
    if (this.y - height < MARGIN) this.newPage();
  }

  skip(height: number): void {
    this.y -= height;
  }

  rule(space = 4, grey = 0.75): void {
    const y = this.y - space;
    const ends = { start: { x: MARGIN, y }, end: { x: MARGIN + TEXT_WIDTH, y } };
    this.page.drawLine({ ...ends, thickness: 0.5, color: grayscale(grey) });
    this.skip(2 * space);
  }

  /** At the left margin, beside the line that is written next. */
  tickBox(size: number, ticked: boolean): void {
    const [x, y] = [MARGIN, this.y - size * 1.15];
    this.page.drawSquare({ x, y, size, borderWidth: 0.8, borderColor: grayscale(0) });
    if (!ticked) return;
    this.page.drawLine({ start: { x, y }, end: { x: x + size, y: y + size } });
    this.page.drawLine({ start: { x, y: y + size }, end: { x: x + size, y } });
  }

  /** Cells stand side by side, and move to the next page together if they fit on one. */
  write(...cells: Cell[]): void {
    const columns = cells.map((cell) => {
      const width = cell.width ?? TEXT_WIDTH - (cell.x ?? 0);
      return { ...cell, lines: wrap(tidy(cell.text), width / cell.size, this.measure) };
    });
    const largest = Math.max(...cells.map(({ size }) => size));
    const lineHeight = largest * LEADING;
    const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
    if (lineCount * lineHeight < PAGE_HEIGHT / 2) this.reserve(lineCount * lineHeight);
    for (let index = 0; index < lineCount; index++) {
      this.reserve(lineHeight);
      for (const { lines, size, x = 0, muted } of columns) {
        const place = { x: MARGIN + x, y: this.y - largest };
        const line = lines[index];
        if (line) this.page.drawText(line, { ...place, size, color: grayscale(muted ? 0.3 : 0) });
      }
      this.skip(lineHeight);
    }
  }

  footers(textFor: (page: number, pages: number) => string): void {
    this.pages.forEach((page, index) => {
      const text = textFor(index + 1, this.pages.length);
      page.drawText(text, { x: MARGIN, y: MARGIN / 2, size: 9, color: grayscale(0.3) });
    });
  }
}
