import { PDFContext, PDFName, PDFRawStream, decodePDFRawStream, type PDFDocument } from '@cantoo/pdf-lib';
import { Refused } from './refuse';

const LARGEST_STREAM_BYTES = 32_000_000;
const ALL_STREAMS_BYTES = 120_000_000;

interface Decoder {
  buffer: Uint8Array;
  ensureBuffer: (this: Decoder, size: number) => Uint8Array;
}

let budget = Infinity;

// pdf-lib has no limit of its own, unpacks object streams while it loads, and does not export the class of its decoders.
const sample = decodePDFRawStream(PDFContext.create().flateStream(''));
const decoders = Object.getPrototypeOf(Object.getPrototypeOf(sample)) as Decoder;
const grow = decoders.ensureBuffer;
decoders.ensureBuffer = function (size) {
  if (size > this.buffer.length && budget !== Infinity) {
    budget = size > LARGEST_STREAM_BYTES ? -1 : budget - size;
    if (budget < 0) throw new Refused('inflates');
  }
  return grow.call(this, size);
};

function unpackAll({ context }: PDFDocument): void {
  for (const [, object] of context.enumerateIndirectObjects()) {
    // Pictures are only ever copied, and a scan's are large by nature.
    if (!(object instanceof PDFRawStream) || object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image')) continue;
    try {
      decodePDFRawStream(object).decode();
    } catch {
      // A broken stream matters only if a page needs it.
    }
  }
}

/** Refuses a file whose streams would fill the phone's memory, before anything else gets to read it. */
export async function withinBudget(load: () => Promise<PDFDocument>): Promise<PDFDocument> {
  budget = ALL_STREAMS_BYTES;
  const [loaded] = await Promise.allSettled([load()]);
  if (loaded.status === 'fulfilled') unpackAll(loaded.value);
  // The parser skips an object that throws, so the budget itself has to tell.
  const isOverdrawn = budget < 0;
  budget = Infinity;
  if (isOverdrawn) throw new Refused('inflates');
  if (loaded.status === 'rejected') throw loaded.reason;
  return loaded.value;
}
