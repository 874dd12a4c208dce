import type { KeyValueStore, TransactionalStore } from '../../interfaces/ports';
import type { InTurn } from '../../utils/async/queue';

/**
 * Each write waits for the disk. `inOneWrite` collects what a task sets and stores all of it or none, with one wait.
 * The task must remove nothing, and nothing else may use the store meanwhile.
 */
export function withOneWrite(store: TransactionalStore): { values: KeyValueStore; inOneWrite: InTurn } {
  let collected: Map<string, string> | undefined;
  return {
    values: {
      ...store,
      async get({ key }) {
        const value = collected?.get(key);
        return value === undefined ? store.get({ key }) : { value };
      },
      async set({ key, value }) {
        if (collected) collected.set(key, value);
        else await store.set({ key, value });
      },
    },
    async inOneWrite(task) {
      const values = (collected = new Map<string, string>());
      try {
        const result = await task();
        if (values.size > 0) await store.setAll(values);
        return result;
      } finally {
        collected = undefined;
      }
    },
  };
}
