import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { once } from 'node:events';
import { constants, createDeflate } from 'node:zlib';

let packed;

async function spaces() {
  const deflate = createDeflate({ strategy: constants.Z_RLE });
  const chunks = [];
  deflate.on('data', (chunk) => chunks.push(chunk));
  const piece = Buffer.alloc(9_000_000, ' ');
  for (let count = 0; count < 100; count++) deflate.write(piece);
  await once(deflate.end(), 'end');
  return new Uint8Array(Buffer.concat(chunks));
}

/** A PDF of 900 kB with one stream that unpacks to 900 MB. Its `type` has six letters. */
export async function inflatingPdf(type) {
  const document = await PDFDocument.create();
  const { context } = document;
  const entries = context.obj({ Filter: 'FlateDecode', Type: 'Hidden', N: 1, First: 4 });
  document
    .addPage()
    .node.set(PDFName.Contents, context.register(PDFRawStream.of(entries, await (packed ??= spaces()))));
  // pdf-lib would not write a stream of objects that it has not made itself.
  const saved = Buffer.from(await document.save({ useObjectStreams: false })).toString('latin1');
  return new Uint8Array(Buffer.from(saved.replace('/Hidden', `/${type}`), 'latin1'));
}
