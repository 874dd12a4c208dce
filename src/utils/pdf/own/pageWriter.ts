import { PageSizes, grayscale, type PDFPage } from '@cantoo/pdf-lib';
import { wrap } from '../fitText';
import { markAsOwn } from '../formFields';
import type { Printout } from '../press';
import { tidy } from '../printable';

export const MM = 72 / 25.4;
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 20 * MM;
/** Wide enough to be punched and filed. */
const LEFT = 25 * MM;
const LEADING = 1.3;
export const TEXT_WIDTH = PAGE_WIDTH - LEFT - MARGIN;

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
  /** How far the page is used, from its top edge. */
  depth = PAGE_HEIGHT;

  constructor(
    readonly printout: Printout,
    /** Repeated at the top of each page. */
    public header: Cell[] = [],
  ) {}

  get page(): PDFPage {
    return this.pages.at(-1) ?? this.newPage();
  }

  /** Where the next line starts, in the page's own coordinates. */
  get corner() {
    return { x: LEFT, y: PAGE_HEIGHT - this.depth };
  }

  newPage(): PDFPage {
    const page = this.printout.document.addPage(PageSizes.A4);
    markAsOwn(page);
    page.setFont(this.printout.font);
    this.pages.push(page);
    this.depth = MARGIN;
    for (const cell of this.header) this.write(cell);
    if (this.header.length > 0) this.rule(8, 0);
    return page;
  }

  /** Starts a new page unless this much room is left. */
  reserve(height: number): void {
    if (this.corner.y - height < MARGIN) this.newPage();
  }

  skip(height: number): void {
    this.depth += height;
  }

  rule(space = 4, grey = 0.75, width = TEXT_WIDTH): void {
    const y = this.corner.y - space;
    this.page.drawLine({ start: { x: LEFT, y }, end: { x: LEFT + width, y }, thickness: 0.5, color: grayscale(grey) });
    this.skip(2 * space);
  }

  /** At the left margin, beside the line that is written next. */
  tickBox(size: number, ticked: boolean): void {
    const [x, y] = [LEFT, this.corner.y - size * 1.15];
    this.page.drawSquare({ x, y, size, borderWidth: 0.8, borderColor: grayscale(0) });
    if (!ticked) return;
    this.page.drawLine({ start: { x, y }, end: { x: x + size, y: y + size } });
    this.page.drawLine({ start: { x, y: y + size }, end: { x: x + size, y } });
  }

  private linesOf({ text, size, x = 0, width = TEXT_WIDTH - x }: Cell): string[] {
    return wrap(tidy(text), width / size, this.printout.press.typeface.measure);
  }

  /** Starts a new page unless a cell fits together with what follows it. One that fills half a page may be divided. */
  keepWith(cell: Cell, heightAfter: number): void {
    const height = this.linesOf(cell).length * cell.size * LEADING;
    if (height < PAGE_HEIGHT / 2) this.reserve(height + heightAfter);
  }

  /** Cells stand side by side, and move to the next page together if they fit on one. */
  write(...cells: Cell[]): void {
    const columns = cells.map((cell) => ({ ...cell, lines: this.linesOf(cell) }));
    const largest = Math.max(...cells.map(({ size }) => size));
    const lineHeight = largest * LEADING;
    const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
    if (lineCount * lineHeight < PAGE_HEIGHT / 2) this.reserve(lineCount * lineHeight);
    for (let index = 0; index < lineCount; index++) {
      this.reserve(lineHeight);
      for (const { lines, size, x = 0, muted } of columns) {
        const place = { x: LEFT + x, y: this.corner.y - largest };
        const line = lines[index];
        if (line) this.page.drawText(line, { ...place, size, color: grayscale(muted ? 0.3 : 0) });
      }
      this.skip(lineHeight);
    }
  }

  /** Stays with the first lines of what follows. */
  heading(text: string, size = 14): void {
    this.reserve(110);
    this.skip(size);
    this.write({ text, size });
    this.rule(4, 0);
  }

  /** Numbers the pages and says where they come from. */
  footers(date: string, remark?: string): void {
    const { words } = this.printout.press;
    this.pages.forEach((page, index) => {
      const parts = [remark, `${words.madeWith} ${date}`, `${words.page} ${index + 1}/${this.pages.length}`];
      page.drawText(parts.filter(Boolean).join(' · '), { x: LEFT, y: MARGIN / 2, size: 8, color: grayscale(0.3) });
    });
  }
}
