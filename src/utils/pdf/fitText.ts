/** The width of a text at a font size of 1. */
export type Measure = (text: string) => number;

export const SMALLEST_LEGIBLE_SIZE = 7;
export const LINE_HEIGHT = 1.15;
const SHRINK_STEP = 0.5;

function breakWord(word: string, width: number, measure: Measure): string[] {
  const pieces = [''];
  for (const letter of word.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []) {
    const last = pieces.pop() ?? '';
    pieces.push(...(last && measure(last + letter) > width ? [last, letter] : [last + letter]));
  }
  return pieces;
}

/** Breaks at spaces, and inside a word only if it is wider than a line. `width` is in units of the font size. */
export function wrap(text: string, width: number, measure: Measure): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    for (const word of paragraph.split(' ').filter(Boolean)) {
      const line = lines.at(-1);
      if (line !== undefined && measure(`${line} ${word}`) <= width) lines[lines.length - 1] = `${line} ${word}`;
      else lines.push(...(measure(word) > width ? breakWord(word, width, measure) : [word]));
    }
    return lines.length > 0 ? lines : [''];
  });
}

export interface Room {
  width: number;
  height: number;
  /** The size to start from. */
  size: number;
}

export interface Fit {
  size: number;
  lines: string[];
}

/** The largest legible setting of the whole text in the room, with no word broken. */
export function fitText(text: string, room: Room, measure: Measure): Fit | undefined {
  const widestWord = Math.max(...text.split(/[ \n]/).map(measure));
  for (let size = Math.max(room.size, SMALLEST_LEGIBLE_SIZE); size >= SMALLEST_LEGIBLE_SIZE; size -= SHRINK_STEP) {
    if (widestWord * size > room.width) continue;
    const lines = wrap(text, room.width / size, measure);
    if (size + (lines.length - 1) * size * LINE_HEIGHT <= room.height) return { size, lines };
  }
  return undefined;
}
