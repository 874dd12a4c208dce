import { proxy, type Remote } from 'comlink';
import type { BlankRecord } from '../../interfaces/blank';
import type { Blank, PrintJob, PrintPaper, PrintWords, Refusal } from '../../interfaces/printing';
import { withWorker } from '../device/worker';
import type { PdfTasks } from './papers.worker';

const LARGEST_BLANK_BYTES = 25_000_000;

const inWorker = <Result>(work: (tasks: Remote<PdfTasks>) => Promise<Result>) =>
  withWorker(new Worker(new URL('./papers.worker.ts', import.meta.url), { type: 'module' }), work);

async function readText(bytes: Uint8Array) {
  const { openPdf } = await import('./pdfjs');
  const { printedText } = await import('./printedText');
  const opening = openPdf(bytes);
  try {
    return await printedText(await opening.promise);
  } finally {
    await opening.destroy();
  }
}

export async function recogniseFile(file: Blob, records: BlankRecord[]): Promise<Blank | Refusal> {
  if (file.size > LARGEST_BLANK_BYTES) return { cause: 'tooLarge' };
  const bytes = new Uint8Array(await file.arrayBuffer());
  return inWorker<Blank | Refusal>((tasks) => tasks.recognise(bytes, records, proxy(readText)));
}

export const makePapers = (job: PrintJob, words: PrintWords, onProgress: (done: number) => void) =>
  inWorker((tasks) => tasks.printApplication(job, words, proxy(onProgress)));

export const makeLetter = (paper: PrintPaper, words: PrintWords) =>
  inWorker((tasks) => tasks.informalLetter(paper, words));
