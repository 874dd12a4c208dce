import type { PDFDocument } from '@cantoo/pdf-lib';
import { openForm } from '../formFields';
import { withinBudget } from './inflation';
import { orDamaged, Refused } from './refuse';

const HEADER_RANGE = 2048;
const TRAILER_RANGE = 4096;

/** One character for each byte. */
const latin1 = (bytes: Uint8Array): string => new TextDecoder('latin1').decode(bytes);

/** Without what a download or a mail program has appended. */
export function wholePdf(bytes: Uint8Array): Uint8Array {
  if (!latin1(bytes.subarray(0, HEADER_RANGE)).includes('%PDF-')) throw new Refused('notPdf');
  const text = latin1(bytes);
  const mark = text.lastIndexOf('%%EOF');
  const rest = text.slice(mark);
  // A linearised or updated file has earlier end marks: objects behind the last one show that it was cut off.
  if (mark < 0 || /\d \d+ obj\b/.test(rest)) throw new Refused('damaged');
  return bytes.subarray(0, mark + (/^%%EOF\r?\n?/.exec(rest)?.[0].length ?? 0));
}

/** pdf-lib leaves the old trailer in a file that it has decrypted and saved, and later takes it for the valid one. */
function lastTrailerIsPlain(bytes: Uint8Array): boolean {
  const start = Number(/startxref\s+(\d+)\s+%%EOF\s*$/.exec(latin1(bytes.subarray(-TRAILER_RANGE)))?.[1]);
  const trailer = /^\s*\d+ \d+ obj([^]*?)stream/.exec(latin1(bytes.subarray(start, start + TRAILER_RANGE)))?.[1];
  return trailer !== undefined && !trailer.includes('/Encrypt');
}

async function load(bytes: Uint8Array): Promise<PDFDocument> {
  try {
    return await openForm(bytes);
  } catch (error) {
    if (!/password/i.test((error as Error).message)) throw error;
    if (!lastTrailerIsPlain(bytes)) throw new Refused('password');
    const document = await openForm(bytes, { ignoreEncryption: true });
    delete document.context.trailerInfo.Encrypt;
    return document;
  }
}

/** Opens a file from outside the app, or throws the reason for refusing it. */
export const openPicked = (bytes: Uint8Array): Promise<PDFDocument> =>
  orDamaged(async () => {
    const document = await withinBudget(() => load(bytes));
    const { context } = document;
    const hasLostItsKey = context.trailerInfo.Encrypt && !context.lookup(context.trailerInfo.Encrypt);
    if (hasLostItsKey || document.getPages().length === 0) throw new Refused('damaged');
    return document;
  });
