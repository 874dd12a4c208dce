import { openDB, unwrap, wrap, type IDBPDatabase } from 'idb';

/** The one object store of an IndexedDB database, which is opened on first use. A write resolves once it is on disk. */
export function objectStore<Value>(databaseName: string, name: string) {
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = () => (connection = undefined);

  async function use<Result>(work: (database: IDBDatabase) => Promise<Result>): Promise<Result> {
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
      return await work(unwrap(await opened));
    } catch (error) {
      // Safari drops connections without a word, so the next attempt makes a new one.
      close();
      throw error;
    }
  }

  /**
   * Commits as soon as the requests are placed. Left alone, a transaction waits for its page, and in Safari one whose
   * page has been left or put to sleep blocks every later write (WebKit bug 315804).
   */
  function commit<Placed>(transaction: IDBTransaction, place: (store: IDBObjectStore) => Placed): Placed {
    try {
      const placed = place(transaction.objectStore(name));
      transaction.commit();
      return placed;
    } catch (error) {
      // A request that throws leaves the transaction alive, with the others in it.
      transaction.abort();
      throw error;
    }
  }

  const read = <Result>(place: (store: IDBObjectStore) => IDBRequest<Result>[]) =>
    use((database) => Promise.all(commit(database.transaction(name), place).map((request) => wrap(request))));

  const write = (place: (store: IDBObjectStore) => unknown) =>
    use(
      (database) =>
        new Promise<void>((resolve, reject) => {
          const transaction = database.transaction(name, 'readwrite', { durability: 'strict' });
          commit(transaction, place);
          transaction.oncomplete = () => resolve();
          transaction.onabort = () => reject(transaction.error ?? new Error('The write was aborted.'));
        }),
    );

  const getMany = (keys: readonly string[]) =>
    read((store) => keys.map((key) => store.get(key) as IDBRequest<Value | undefined>));

  /** All of them or none. */
  const setAll = (entries: ReadonlyMap<string, Value>) =>
    write((store) => entries.forEach((value, key) => store.put(value, key)));

  return {
    getMany,
    get: async (key: string) => (await getMany([key]))[0],
    keys: async () => (await read((store) => [store.getAllKeys()])).flat() as string[],
    setAll,
    set: (key: string, value: Value) => setAll(new Map([[key, value]])),
    remove: (key: string) => write((store) => store.delete(key)),
    clear: () => write((store) => store.clear()),
  };
}
