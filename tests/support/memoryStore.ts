import { createUserData } from '../../src/storage/userData';

export const DEFAULTS = {
  disclaimerAcceptedAt: null,
  disclaimerVersion: 0,
  translateTarget: 'en',
  voiceEnabled: true,
};

const sizeOf = (values) => [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** Capacitor's Preferences over a Map. Like a browser, it refuses only a write that grows it beyond `quota`. */
export function memoryStore(entries = []) {
  const values = new Map(entries);
  const writes = [];
  const store = {
    values,
    /** Every write that happened, such as `set drafts`. */
    writes,
    quota: Infinity,
    /** Stands between each call and its effect, so that a test can fail it before or after. */
    intercept: (call, perform) => perform(),
    fill: () => void (store.quota = sizeOf(values)),
    json: (key) => JSON.parse(values.get(key)),

    get: async ({ key }) => store.intercept(`get ${key}`, () => ({ value: values.get(key) ?? null })),
    keys: async () => store.intercept('keys', () => ({ keys: [...values.keys()] })),
    remove: ({ key }) => write(`remove ${key}`, () => values.delete(key)),
    clear: () => write('clear', () => values.clear()),
    set: ({ key, value }) =>
      write(`set ${key}`, () => {
        const growth = value.length - (values.get(key)?.length ?? -key.length);
        if (growth > 0 && sizeOf(values) + growth > store.quota) throw new DOMException('Full', 'QuotaExceededError');
        values.set(key, value);
      }),
  };
  async function write(call, effect) {
    await store.intercept(call, () => {
      effect();
      writes.push(call);
    });
  }
  return store;
}

/** Makes the calls that match fail until the returned function is called. With `landed`, they take effect first. */
export function failCalls(store, pattern, { landed = false } = {}) {
  store.intercept = (call, perform) => {
    if (!pattern.test(call)) return perform();
    if (landed) perform();
    throw new Error('I/O error');
  };
  return () => void (store.intercept = (call, perform) => perform());
}

/** Stands in for the browser's lock across windows. */
export function windowLock() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Starts the app's storage on a store. */
export async function startOn(store, lock = undefined) {
  const data = createUserData(store, DEFAULTS, lock);
  await data.load();
  return data;
}

export const everyDraft = (data) => data.readDrafts(() => true);
