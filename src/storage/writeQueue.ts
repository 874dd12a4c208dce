import { Refusal } from './errors';

export type Exclusively = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs storage tasks one at a time. `acrossTabs` extends that to other windows of the web app. */
export function createWriteQueue(acrossTabs: Exclusively) {
  let last: Promise<unknown> = Promise.resolve();
  let generation = 0;

  const run: Exclusively = (task) => {
    const queuedIn = generation;
    const result = last.then(() =>
      queuedIn === generation ? acrossTabs(task) : Promise.reject(new Refusal('draftGone')),
    );
    last = result.catch(() => undefined);
    return result;
  };

  /** Cancels everything that is waiting, then runs a task. */
  const runInstead: Exclusively = (task) => {
    generation++;
    return run(task);
  };

  return { run, runInstead };
}
