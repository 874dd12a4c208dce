import type { TransactionalStore } from '../../interfaces/ports';
import type { InTurn } from '../../utils/async/queue';

const MOST_READ_AHEAD = 6;

/**
 * While a window holds the lock no other writes, so each value is read once. Most tasks read what the last one did,
 * and asking for all of that at once spares a save a trip to the database for each.
 */
export function withReadAhead(
  store: TransactionalStore,
  lock: InTurn,
): { values: TransactionalStore; acrossTabs: InTurn } {
  let reads: Map<string, ReturnType<TransactionalStore['get']>> | undefined;
  let used = new Set<string>();

  function read(key: string) {
    const reading = reads?.get(key) ?? store.get({ key });
    reads?.set(key, reading);
    reading.catch(() => reads?.delete(key));
    return reading;
  }

  function changing<Options extends { key: string }>(change: (options: Options) => Promise<void>) {
    return (options: Options) => {
      reads?.delete(options.key);
      return change(options);
    };
  }

  return {
    values: {
      get({ key }) {
        used.add(key);
        return read(key);
      },
      keys: () => store.keys(),
      set: changing((options: { key: string; value: string }) => store.set(options)),
      setAll(all) {
        for (const key of all.keys()) reads?.delete(key);
        return store.setAll(all);
      },
      remove: changing((options) => store.remove(options)),
      clear() {
        reads?.clear();
        return store.clear();
      },
    },
    acrossTabs: (task) =>
      lock(async () => {
        reads = new Map();
        for (const key of [...used].slice(0, MOST_READ_AHEAD)) void read(key);
        used = new Set();
        try {
          return await task();
        } finally {
          reads = undefined;
        }
      }),
  };
}
