import type { FilledBox } from '../../../interfaces/filledPaper';
import { TEXT_WIDTH, type Cell, type PageWriter } from './pageWriter';

const SIZE = 8.5;
const ITEM_WIDTH = 18;
const COLUMN_WIDTH = 52;
const COLUMNS = 6;
const VALUES_X = TEXT_WIDTH - COLUMNS * COLUMN_WIDTH;

const rowKey = ({ item, caption }: FilledBox) => `${item} ${caption}`;

/** The boxes of a table of months, with a column for each month as on the official paper. */
export function writeMonthTable(writer: PageWriter, boxes: FilledBox[], valueOf: (box: FilledBox) => string): void {
  const { measure } = writer.printout.press.typeface;
  const allMonths = [...new Set(boxes.flatMap(({ rowName }) => rowName ?? []))];
  const rows = [...new Map(boxes.map((box) => [rowKey(box), box])).values()];
  const flushRight = (text: string, column: number): Cell => {
    const width = Math.min(measure(text) * SIZE + 1, COLUMN_WIDTH - 2);
    return { text, size: SIZE, x: VALUES_X + (column + 1) * COLUMN_WIDTH - width, width };
  };

  for (let first = 0; first < allMonths.length; first += COLUMNS) {
    const months = allMonths.slice(first, first + COLUMNS);
    let headedPages = 0;
    for (const row of rows) {
      const values = months.map((month) => {
        const box = boxes.find((one) => one.rowName === month && rowKey(one) === rowKey(row));
        return box && (box.value || box.gap) ? valueOf(box) : '';
      });
      if (values.every((value, column) => !value || value === months[column])) continue;
      writer.reserve(10 * SIZE);
      if (headedPages !== writer.pages.length) {
        headedPages = writer.pages.length;
        writer.skip(SIZE);
        writer.write(...months.map(flushRight));
        writer.rule(2, 0);
      }
      writer.write(
        { text: row.item, size: SIZE, width: ITEM_WIDTH },
        { text: row.caption, size: SIZE, x: ITEM_WIDTH, width: VALUES_X - ITEM_WIDTH, muted: true },
        ...values.map(flushRight),
      );
      writer.rule(2);
    }
  }
  writer.skip(SIZE);
}
