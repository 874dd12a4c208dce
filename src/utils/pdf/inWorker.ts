import { expose, type Remote } from 'comlink';
import type { BlankRecord } from '../../interfaces/blank';
import type { Blank, FileRefusal, Output, PrintJob, PrintResult, PrintWords } from '../../interfaces/printing';
import { unlessAborted } from '../device/abort';
import { withWorker } from '../device/worker';
import type { ReadText } from './check/recognise';
import type { Photograph } from './package/proofPages';
import type { PageTasks, PdfTasks } from './papers.worker';

const LARGEST_FILE_BYTES = 25_000_000;

export interface Watch {
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

const readText: ReadText = async (bytes) => (await import('./pdfjs')).readPrintedText(bytes);

const photograph: Photograph = async (pdf, pages) => (await import('./pdfjs')).pagesAsJpegs(pdf, pages);

/** Aborting ends the worker, and rejects. */
function inWorker<Result>(
  work: (tasks: Remote<PdfTasks>) => Promise<Result>,
  { onProgress = () => undefined, signal }: Watch = {},
): Promise<Result> {
  const worker = new Worker(new URL('./papers.worker.ts', import.meta.url), { type: 'module' });
  expose({ readText, photograph, onProgress } satisfies PageTasks, worker);
  return withWorker(worker, (tasks: Remote<PdfTasks>) => unlessAborted(work(tasks), signal));
}

async function withBytes<Result>(
  file: Blob,
  use: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result | FileRefusal> {
  return file.size > LARGEST_FILE_BYTES ? { cause: 'tooLarge' } : use(new Uint8Array(await file.arrayBuffer()));
}

export const recogniseFile = (file: Blob, records: BlankRecord[], origin: Blank['trust'], signal?: AbortSignal) =>
  withBytes(file, (bytes) =>
    inWorker<Blank | FileRefusal>((tasks) => tasks.recognise(bytes, records, origin), { signal }),
  );

/** The number of pages, or one of `tooLarge`, `inflates`, `notPdf`, `damaged` and `password`. */
export const checkProofPdf = (file: Blob) =>
  withBytes(file, (bytes) => inWorker<{ pages: number } | FileRefusal>((tasks) => tasks.checkProof(bytes)));

export const makeFiles = (job: PrintJob, words: PrintWords, output: Output, watch?: Watch): Promise<PrintResult> =>
  inWorker((tasks) => tasks.makeFiles(job, words, output), watch);
