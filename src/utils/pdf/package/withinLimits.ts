import type { PDFDocument } from '@cantoo/pdf-lib';
import { hideScreenOnlyLayers } from '../flatten';
import { save } from '../formFields';
import { addPicture, emptyDocument, type Photograph } from './proofPages';

const AIM_BYTES = 2_000_000;
const LIMIT_BYTES = 5_000_000;

const total = (files: Uint8Array[]) => files.reduce((sum, { length }) => sum + length, 0);

async function extract(source: PDFDocument, indices: number[]): Promise<PDFDocument> {
  const document = await emptyDocument();
  for (const page of await document.copyPages(source, indices)) document.addPage(page);
  hideScreenOnlyLayers(document);
  return document;
}

/** Saves a document as one file or, where it is larger than `aim`, as several with its pages in order. */
export async function saveWithinLimits(
  document: PDFDocument,
  photograph: Photograph,
  aim: 'small' | 'whole',
): Promise<Uint8Array[]> {
  const bytes = await save(document);
  const pages = document.getPageIndices();
  if (bytes.length <= (aim === 'small' && pages.length > 1 ? AIM_BYTES : LIMIT_BYTES)) return [bytes];
  if (pages.length === 1) {
    const smaller = await emptyDocument();
    for (const picture of await photograph(bytes, [1])) await addPicture(smaller, picture);
    return [await save(smaller)];
  }
  const pagesEach = Math.max(1, Math.floor((pages.length * AIM_BYTES) / bytes.length));
  const files: Uint8Array[] = [];
  // Files of equal length: seven pages become four and three, not six and one.
  const step = Math.ceil(pages.length / Math.ceil(pages.length / pagesEach));
  for (let first = 0; first < pages.length; first += step) {
    files.push(...(await saveWithinLimits(await extract(document, pages.slice(first, first + step)), photograph, aim)));
  }
  // Pages that share one large font or picture gain nothing by being parted.
  return bytes.length <= LIMIT_BYTES && total(files) > 1.5 * bytes.length ? [bytes] : files;
}
