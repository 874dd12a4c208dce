import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PrintedText } from '../../interfaces/printing';

// More than any of the forms has, so that a long document is refused as quickly as a short one.
const PAGES_READ = 16;

export async function printedText(document: PDFDocumentProxy): Promise<PrintedText[]> {
  const runs: PrintedText[] = [];
  for (let page = 1; page <= Math.min(document.numPages, PAGES_READ); page++) {
    const { items } = await (await document.getPage(page)).getTextContent();
    for (const item of items) {
      if (!('str' in item)) continue;
      const [, , , , x = 0, y = 0] = item.transform as number[];
      runs.push({ text: item.str, page, x, y });
    }
  }
  return runs;
}
