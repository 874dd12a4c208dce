/** Runs in the page: writes some values, and gives all that the object store then holds. */
export function inDatabase({ databaseName, storeName, values }) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(databaseName);
    opening.onupgradeneeded = () => opening.result.createObjectStore(storeName);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(storeName, values ? 'readwrite' : 'readonly');
      const store = transaction.objectStore(storeName);
      for (const [key, value] of Object.entries(values ?? {})) {
        if (value === null) store.delete(key);
        else store.put(Array.isArray(value) ? Uint8Array.from(value) : value, key);
      }
      const [keys, all] = [store.getAllKeys(), store.getAll()];
      const shown = (value) => (typeof value === 'string' ? value : [...value]);
      transaction.onabort = () => reject(transaction.error);
      transaction.oncomplete = () =>
        resolve(Object.fromEntries(keys.result.map((key, n) => [key, shown(all.result[n])])));
      opening.result.close();
    };
  });
}

export const VALUES = { databaseName: 'antragshilfe', storeName: 'values' };

/** The web app's stored texts, by key. */
export const everything = (page) => page.evaluate(inDatabase, VALUES);

/** Stores texts by key. `null` removes one. */
export const storeValues = (page, values) => page.evaluate(inDatabase, { ...VALUES, values });

export const FILES = { databaseName: 'antragshilfe-documents', storeName: 'files' };

/** The web app's document files by name, as arrays of bytes. */
export const storedFiles = (page) => page.evaluate(inDatabase, FILES);
export const storeFiles = (page, values) => page.evaluate(inDatabase, { ...FILES, values });

/** Stores texts by key where version 1.0.0 kept them. */
export const storeInFormat1 = (page, values) =>
  page.evaluate(
    (all) => Object.entries(all).forEach(([key, value]) => localStorage.setItem(`CapacitorStorage.${key}`, value)),
    values,
  );
