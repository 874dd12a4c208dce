import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { TextContent } from 'pdfjs-dist/types/src/display/api';

/** A run of text that is part of a page, with the start of its baseline. */
export interface PrintedText {
  text: string;
  page: number;
  x: number;
  y: number;
}

/** More than any of the forms has, so that a long document is refused as quickly as a short one. */
export const PAGES_READ = 16;

export async function printedText(document: PDFDocumentProxy): Promise<PrintedText[]> {
  const runs: PrintedText[] = [];
  for (let page = 1; page <= Math.min(document.numPages, PAGES_READ); page++) {
    // `getTextContent` iterates this stream, which WebKit cannot.
    const stream = (await document.getPage(page)).streamTextContent() as ReadableStream<TextContent>;
    const reader = stream.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      for (const item of chunk.value.items) {
        if (!('str' in item)) continue;
        const [, , , , x = 0, y = 0] = item.transform as number[];
        runs.push({ text: item.str, page, x, y });
      }
    }
  }
  return runs;
}
