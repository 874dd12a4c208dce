import type { TransactionalStore } from '../../interfaces/ports';

/** Spares a save its trips to the database. `forget` must be called before anything else can write to the store. */
export function remembering(store: TransactionalStore): { values: TransactionalStore; forget: () => void } {
  const known = new Map<string, string | null>();

  async function setAll(all: ReadonlyMap<string, string>): Promise<void> {
    // A write that is reported as failed may have happened.
    for (const key of all.keys()) known.delete(key);
    await store.setAll(all);
    for (const [key, value] of all) known.set(key, value);
  }

  return {
    forget: () => known.clear(),
    values: {
      async get({ key }) {
        if (!known.has(key)) known.set(key, (await store.get({ key })).value);
        return { value: known.get(key) ?? null };
      },
      keys: () => store.keys(),
      set: ({ key, value }) => setAll(new Map([[key, value]])),
      setAll,
      remove({ key }) {
        known.delete(key);
        return store.remove({ key });
      },
      clear() {
        known.clear();
        return store.clear();
      },
    },
  };
}
