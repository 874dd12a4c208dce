import { execFileSync } from 'node:child_process';

const WORD = /xMin="([\d.]+)" yMin="([\d.]+)" xMax="([\d.]+)" yMax="([\d.]+)">([^<]*)/g;

/** The words of each page, placed as a PDF places its fields: from the bottom left. */
export function printedWords(path) {
  const pages = execFileSync('pdftotext', ['-bbox', path, '-'], { encoding: 'utf8', stdio: 'pipe' }).split('<page ');
  return pages.slice(1).map((page) => {
    const height = Number(/height="([\d.]+)"/.exec(page)[1]);
    return [...page.matchAll(WORD)].map(([, left, top, right, bottom, text]) => ({
      text,
      left: Number(left),
      right: Number(right),
      y: height - (Number(top) + Number(bottom)) / 2,
    }));
  });
}

const WIDEST_SPACE = 9;

/** The phrase on a tick box's line that follows it, or else the line that leads up to it. */
export function wordsBeside(words, [left, bottom, right, top]) {
  const line = words.filter(({ y }) => y > bottom - 1 && y < top + 1).sort((a, b) => a.left - b.left);
  const phrase = [];
  let end = right + WIDEST_SPACE;
  for (const word of line.filter((one) => one.left > right - 2)) {
    if (word.left > end + WIDEST_SPACE) break;
    phrase.push(word);
    end = word.right;
  }
  return (phrase.length > 0 ? phrase : line.filter((one) => one.right < left + 2)).map(({ text }) => text).join(' ');
}
