export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another, in the order in which they came. One that fails does not hold up the next. */
export function createQueue(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
