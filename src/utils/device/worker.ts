import { wrap, type Remote } from 'comlink';

/** Keeps the screen responsive. The worker ends with its work, and no answer stays in its memory. */
export async function withWorker<Tasks, Result>(
  worker: Worker,
  work: (tasks: Remote<Tasks>) => Promise<Result>,
): Promise<Result> {
  const crashed = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('The worker stopped.'));
  });
  try {
    return await Promise.race([work(wrap<Tasks>(worker)), crashed]);
  } finally {
    worker.terminate();
  }
}
