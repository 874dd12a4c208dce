import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

/** The one object store of an IndexedDB database, which is opened on first use. A write resolves once it is on disk. */
export function objectStore<Value>(databaseName: string, name: string) {
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = () => (connection = undefined);

  async function use<Result>(work: (database: IDBPDatabase) => Promise<Result>): Promise<Result> {
    const opened = (connection ??= openDB(databaseName, undefined, {
      upgrade: (database) => void database.createObjectStore(name),
      blocking: close,
      terminated: forget,
    }));
    function close(): void {
      if (connection === opened) forget();
      opened.then((database) => database.close()).catch(() => undefined);
    }
    try {
      return await work(await opened);
    } catch (error) {
      // Safari drops connections without a word, so the next attempt makes a new one.
      close();
      throw error;
    }
  }

  const write = (change: (store: IDBPObjectStore<unknown, [string], string, 'readwrite'>) => Promise<unknown>) =>
    use(async (database) => {
      const { store, done } = database.transaction(name, 'readwrite', { durability: 'strict' });
      await Promise.all([done, (async () => change(store))()]);
    });

  return {
    get: (key: string) => use((database) => database.get(name, key) as Promise<Value | undefined>),
    keys: () => use((database) => database.getAllKeys(name) as Promise<string[]>),
    set: (key: string, value: Value) => write((store) => store.put(value, key)),
    /** All of them or none. */
    setAll: (entries: ReadonlyMap<string, Value>) =>
      write(async (store) => {
        try {
          await Promise.all([...entries].map(async ([key, value]) => store.put(value, key)));
        } catch (error) {
          // A `put` that throws leaves the transaction alive, with the others in it.
          if (!store.transaction.error) store.transaction.abort();
          throw error;
        }
      }),
    remove: (key: string) => write((store) => store.delete(key)),
    clear: () => write((store) => store.clear()),
  };
}
