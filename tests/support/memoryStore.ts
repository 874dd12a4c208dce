import { createUserData } from '../../src/storage/userData';
import { createQueue } from '../../src/utils/async/queue';

export const DEFAULTS = {
  disclaimerAcceptedAt: null,
  disclaimerVersion: 0,
  translateTarget: 'en',
  voiceEnabled: true,
};

const sizeOf = (values) => [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** Capacitor's Preferences over a Map. Like a browser, it refuses only a write that grows it beyond `quota`. */
export function memoryStore(entries = [], fileEntries = []) {
  const values = new Map(entries);
  const bytes = new Map(fileEntries);
  const writes = [];
  const store = {
    values,
    /** Every write that happened, such as `set drafts`. */
    writes,
    quota: Infinity,
    /** Stands between each call and its effect, so that a test can fail it before or after. */
    intercept: (call, perform) => perform(),
    fill: () => void (store.quota = used()),
    json: (key) => JSON.parse(values.get(key)),

    get: async ({ key }) => store.intercept(`get ${key}`, () => ({ value: values.get(key) ?? null })),
    keys: async () => store.intercept('keys', () => ({ keys: [...values.keys()] })),
    remove: ({ key }) => write(`remove ${key}`, () => values.delete(key)),
    clear: () => write('clear', () => values.clear()),
    set: ({ key, value }) =>
      write(`set ${key}`, () => {
        grow(value.length - (values.get(key)?.length ?? -key.length));
        values.set(key, value);
      }),

    /** The documents' files, which share the quota and the faults. */
    bytes,
    files: {
      get: async (name) => store.intercept(`get file:${name}`, () => bytes.get(name)),
      keys: async () => store.intercept('keys of files', () => [...bytes.keys()]),
      remove: (name) => write(`remove file:${name}`, () => bytes.delete(name)),
      clear: () => write('clear files', () => bytes.clear()),
      set: (name, content) =>
        write(`set file:${name}`, () => {
          grow(name.length + content.length);
          bytes.set(name, content);
        }),
    },
  };
  const used = () => sizeOf(values) + sizeOf(bytes);
  function grow(growth) {
    if (growth > 0 && used() + growth > store.quota) throw new DOMException('Full', 'QuotaExceededError');
  }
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
export const windowLock = createQueue;

export const dataOn = (store, acrossTabs = undefined, more = {}) =>
  createUserData({
    values: store,
    files: store.files,
    acrossTabs,
    defaults: DEFAULTS,
    templates: async () => [],
    ...more,
  });

/** Starts the app's storage on a store. */
export async function startOn(store, lock = undefined, more = {}) {
  const data = dataOn(store, lock, more);
  await data.load();
  return data;
}

export const everyDraft = (data) => data.readDrafts(() => true);

export const page = (text, label = {}) => ({
  kind: 'proof',
  purpose: 'payslip',
  content: new Blob([text], { type: 'image/jpeg' }),
  ...label,
});

/** The texts of a household's documents, in their order. */
export async function pagesOf(data, householdId) {
  const listed = await data.documents.list(householdId);
  return Promise.all(listed.map(async (one) => (await data.documents.read(one)).text()));
}
