import { PDFDict, PDFDocument, PDFName, PDFRawStream, PageSizes, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';
import type { FileRefusal } from '../../../interfaces/printing';
import { openPicked, wholePdf } from '../check/openPicked';
import { asRefusal } from '../check/refuse';
import { annotationsOf, deleteKeys, isLink } from '../emptyForm';
import { isJpeg, plainJpeg } from './plainJpeg';

/** Gives these pages of a PDF, counted from 1, as JPEGs. It needs a canvas, which older workers lack. */
export type Photograph = (pdf: Uint8Array, pages: number[]) => Promise<Uint8Array[]>;

const PAGE_KEPT = ['Type', 'Parent', 'Contents', 'Resources', 'MediaBox', 'CropBox', 'Rotate', 'Group', 'UserUnit'];
/** Printers leave the edge of a sheet blank. */
const EDGE = 14;

/** Whether a PDF can be enclosed as a proof. It throws only for faults of the app. */
export async function checkProof(bytes: Uint8Array): Promise<{ pages: number } | FileRefusal> {
  try {
    return { pages: (await openPicked(wholePdf(bytes))).getPageCount() };
  } catch (error) {
    return asRefusal(error);
  }
}

export async function addPicture(document: PDFDocument, jpeg: Uint8Array): Promise<void> {
  const image = await document.embedJpg(plainJpeg(jpeg));
  const [short, long] = PageSizes.A4;
  const [width, height] = image.width > image.height ? [long, short] : [short, long];
  const size = image.scaleToFit(width - 2 * EDGE, height - 2 * EDGE);
  const place = { x: (width - size.width) / 2, y: (height - size.height) / 2 };
  document.addPage([width, height]).drawImage(image, { ...place, ...size });
}

function withoutMetadata(object: PDFObject): PDFObject {
  const dict = object instanceof PDFRawStream ? object.dict : object;
  if (dict instanceof PDFDict) deleteKeys(dict, 'Metadata', 'PieceInfo', 'PTEX.FileName', 'PTEX.InfoDict');
  const isPhoto = object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')) && isJpeg(object.contents);
  return isPhoto ? PDFRawStream.of(object.dict, plainJpeg(object.contents)) : object;
}

async function addPdf(document: PDFDocument, file: Uint8Array, photograph: Photograph): Promise<void> {
  const bytes = wholePdf(file);
  const source = await openPicked(bytes);
  // Filled fields, black bars and hidden layers are no part of a page. Only a picture shows just what the user saw.
  const hasLayers = source.catalog.has(PDFName.of('OCProperties'));
  const needsPicture = (page: PDFPage) => hasLayers || !annotationsOf(page).every(isLink);
  const pictured = source.getPages().flatMap((page, index) => (needsPicture(page) ? index + 1 : []));
  const pictures = pictured.length > 0 ? await photograph(bytes, pictured) : [];

  for (const { node } of source.getPages()) {
    for (const key of node.keys()) if (!PAGE_KEPT.includes(key.decodeText())) node.delete(key);
  }
  for (const [ref, object] of source.context.enumerateIndirectObjects()) {
    source.context.assign(ref, withoutMetadata(object));
  }
  const plain = source.getPageIndices().filter((index) => !pictured.includes(index + 1));
  const copies = await document.copyPages(source, plain);
  for (const index of source.getPageIndices()) {
    const picture = pictures[pictured.indexOf(index + 1)];
    if (picture) await addPicture(document, picture);
    else document.addPage(copies[plain.indexOf(index)]);
  }
}

/** Appends photos and the pages of PDFs, flat and without their metadata. */
export async function addProofPages(document: PDFDocument, files: Blob[], photograph: Photograph): Promise<void> {
  for (const file of files) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    await (isJpeg(bytes) ? addPicture(document, bytes) : addPdf(document, bytes, photograph));
  }
}

export const emptyDocument = (): Promise<PDFDocument> => PDFDocument.create({ updateMetadata: false });
