import fontUrl from '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf?url';
import { expose, transfer } from 'comlink';
import type { Output, PrintJob, PrintWords } from '../../interfaces/printing';
import { recognise } from './check/recognise';
import { makeFiles, type Workshop } from './package/makeFiles';
import { checkProof } from './package/proofPages';
import type { Press } from './press';
import { typefaceOf } from './printable';

async function pressFor(words: PrintWords): Promise<Press> {
  const font = await fetch(fontUrl);
  return { words, typeface: typefaceOf(new Uint8Array(await font.arrayBuffer())) };
}

const tasks = {
  recognise,
  checkProof,
  async makeFiles(
    job: PrintJob,
    words: PrintWords,
    output: Output,
    photograph: Workshop['photograph'],
    onProgress: Workshop['onProgress'],
  ) {
    const result = await makeFiles(job, output, { press: await pressFor(words), photograph, onProgress });
    return transfer(
      result,
      result.files.map(({ bytes }) => bytes.buffer),
    );
  },
};

export type PdfTasks = typeof tasks;

expose(tasks);
