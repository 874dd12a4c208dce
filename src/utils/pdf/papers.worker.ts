import fontUrl from '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf?url';
import { expose } from 'comlink';
import type { PrintJob, PrintPaper, PrintWords } from '../../interfaces/printing';
import { informalLetter } from './informalLetter';
import type { Press } from './press';
import { typefaceOf } from './printable';
import { printApplication } from './printApplication';
import { recognise } from './recognise';

async function pressFor(words: PrintWords): Promise<Press> {
  const font = await fetch(fontUrl);
  return { words, typeface: typefaceOf(new Uint8Array(await font.arrayBuffer())) };
}

const tasks = {
  recognise,
  printApplication: async (job: PrintJob, words: PrintWords, onProgress: (done: number) => void) =>
    printApplication(job, await pressFor(words), onProgress),
  informalLetter: async (paper: PrintPaper, words: PrintWords) => informalLetter(paper, await pressFor(words)),
};

export type PdfTasks = typeof tasks;

expose(tasks);
