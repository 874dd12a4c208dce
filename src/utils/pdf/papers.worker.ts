import fontUrl from '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf?url';
import { expose, transfer, wrap, type Endpoint } from 'comlink';
import type { BlankRecord } from '../../interfaces/blank';
import type { Blank, Output, PrintJob, PrintWords } from '../../interfaces/printing';
import { recognise, type ReadText } from './check/recognise';
import { makeFiles, type Workshop } from './package/makeFiles';
import { checkProof } from './package/proofPages';
import type { Press } from './press';
import { typefaceOf } from './printable';

export interface PageTasks extends Pick<Workshop, 'photograph' | 'onProgress'> {
  readText: ReadText;
}

// Not passed as arguments: Comlink loses the reply to a callback that is garbage-collected while it waits.
const page = wrap<PageTasks>(self as Endpoint);

async function pressFor(words: PrintWords): Promise<Press> {
  const font = await fetch(fontUrl);
  return { words, typeface: typefaceOf(new Uint8Array(await font.arrayBuffer())) };
}

const tasks = {
  recognise: (bytes: Uint8Array, records: BlankRecord[], origin: Blank['trust']) =>
    recognise(bytes, records, page.readText, origin),
  checkProof,
  async makeFiles(job: PrintJob, words: PrintWords, output: Output) {
    const onProgress = (done: number) => void page.onProgress(done);
    const press = await pressFor(words);
    const result = await makeFiles(job, output, { press, photograph: page.photograph, onProgress });
    return transfer(
      result,
      result.files.map(({ bytes }) => bytes.buffer),
    );
  },
};

export type PdfTasks = typeof tasks;

expose(tasks);
