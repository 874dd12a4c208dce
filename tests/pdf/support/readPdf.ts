import { execFile } from 'node:child_process';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { printedText } from '../../../src/utils/pdf/check/printedText';

async function withPdf(bytes, read) {
  const opening = getDocument({ data: Uint8Array.from(bytes), verbosity: 0 });
  try {
    return await read(await opening.promise);
  } finally {
    await opening.destroy();
  }
}

export const readText = (bytes) => withPdf(bytes, printedText);

/** What pdf.js finds on each page: its size, its text and its annotations, which include the fields. */
export const readPages = (bytes) =>
  withPdf(bytes, async (document) => {
    const pages = [];
    for (let number = 1; number <= document.numPages; number++) {
      const page = await document.getPage(number);
      const { items } = await page.getTextContent();
      const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
      pages.push({
        number,
        view: page.view,
        text: text.replace(/\s+/g, ' '),
        annotations: await page.getAnnotations(),
      });
    }
    return pages;
  });

export const textOf = async (bytes) => (await readPages(bytes)).map((page) => page.text).join('\n');

/** Each widget with the text it holds, or the state in which it is ticked. */
export const widgetsOf = (pages) =>
  pages.flatMap(({ number, annotations }) =>
    annotations
      .filter((widget) => widget.subtype === 'Widget' && !widget.pushButton)
      .map((widget) => {
        const [text] = [widget.fieldValue].flat();
        const state = widget.radioButton ? widget.buttonValue : widget.exportValue;
        const value = widget.fieldType === 'Btn' ? (text === state ? state : '') : (text ?? '');
        return {
          name: widget.fieldName,
          page: number,
          rect: widget.rect,
          isTick: widget.fieldType === 'Btn',
          state,
          value,
        };
      }),
  );

export async function valuesOf(bytes) {
  const filled = widgetsOf(await readPages(bytes)).filter(({ value }) => value);
  return Object.fromEntries(filled.map(({ name, value }) => [name, value]));
}

/** Every page as Poppler draws it, in grey at one pixel per point. */
export async function render(bytes) {
  const output = await new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: Infinity };
    const done = (error, stdout) => (error ? reject(error) : resolve(stdout));
    execFile('pdftoppm', ['-gray', '-r', '72', '-'], options, done).stdin.end(bytes);
  });
  const pages = [];
  for (let at = 0; at < output.length;) {
    const [header, width, height] = /^P5\s(\d+) (\d+)\s255\s/.exec(output.toString('latin1', at, at + 32));
    const start = at + header.length;
    at = start + width * height;
    pages.push({ width: Number(width), height: Number(height), pixels: output.subarray(start, at) });
  }
  return pages;
}

/** How many pixels inside a box's frame are clearly darker on one page than on the other. */
export function inkAdded(before, after, [left, bottom, right, top]) {
  let count = 0;
  for (let y = Math.ceil(after.height - top + 2); y < after.height - bottom - 2; y++) {
    for (let x = Math.ceil(left + 2); x < right - 2; x++) {
      if (before.pixels[y * before.width + x] - after.pixels[y * after.width + x] > 60) count++;
    }
  }
  return count;
}
