import type { FilledBox } from '../../../interfaces/filledPaper';
import { TEXT_WIDTH, type PageWriter } from './pageWriter';

const ITEM_WIDTH = 52;
const CAPTION_WIDTH = 195;
const GUTTER = 10;

/** Item number, caption and value side by side. `size` is the value's. */
export function writeBoxRow(writer: PageWriter, box: FilledBox, value: string, size = 11): void {
  const row = box.rowName ?? (box.row && `${writer.printout.press.words.row} ${box.row}`);
  const caption = row ? `${box.caption} (${row})` : box.caption;
  const valueX = ITEM_WIDTH + CAPTION_WIDTH;
  writer.write(
    { text: box.item, size: 10, width: ITEM_WIDTH - GUTTER / 2 },
    { text: caption, size: 10, x: ITEM_WIDTH, width: CAPTION_WIDTH - GUTTER, muted: true },
    { text: value, size, x: valueX, width: TEXT_WIDTH - valueX },
  );
  writer.rule(size / 5);
}
