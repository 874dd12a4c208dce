import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { GlobalWorkerOptions, VerbosityLevel, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?worker&url';
import dingbatsUrl from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb?url';
import symbolUrl from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb?url';
import { printedText } from './check/printedText';

GlobalWorkerOptions.workerSrc = workerUrl;

// The forms draw their ticks and bullets in these two fonts without embedding them.
const fontUrls: Record<string, string> = { 'FoxitDingbats.pfb': dingbatsUrl, 'FoxitSymbol.pfb': symbolUrl };

class BundledFonts {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = fontUrls[filename];
    if (!url) throw new Error(`${filename} is not bundled.`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

const LARGEST_PICTURE_PIXELS = 60_000_000;

/** pdf.js takes over the bytes that it is given, so it gets a copy. */
export const openPdf = (bytes: Uint8Array) =>
  getDocument({
    data: bytes.slice(),
    BinaryDataFactory: BundledFonts,
    useWorkerFetch: false,
    isEvalSupported: false,
    maxImageSize: LARGEST_PICTURE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });

async function withPdf<Result>(bytes: Uint8Array, use: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
  const opening = openPdf(bytes);
  try {
    return await use(await opening.promise);
  } finally {
    await opening.destroy();
  }
}

export const readPrintedText = (bytes: Uint8Array) =>
  withPdf(bytes, printedText).catch((error: unknown) => {
    if ((error as Error).name === 'InvalidPDFException') return 'damaged' as const;
    throw error;
  });

/** About 170 dots per inch on A4. */
const LONG_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

async function asJpeg(page: PDFPageProxy): Promise<Uint8Array> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: LONG_SIDE_PIXELS / Math.max(width, height) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  // Safari frees a canvas only once it is emptied.
  canvas.width = 0;
  page.cleanup();
  if (!jpeg) throw new Error('The canvas gave no picture.');
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Pictures of these pages, counted from 1, or of all. */
export const pagesAsJpegs = (bytes: Uint8Array, pages?: number[]): Promise<Uint8Array[]> =>
  withPdf(bytes, async (pdf) => {
    const jpegs: Uint8Array[] = [];
    for (const number of pages ?? Array.from({ length: pdf.numPages }, (_, index) => index + 1)) {
      jpegs.push(await asJpeg(await pdf.getPage(number)));
    }
    return jpegs;
  });
