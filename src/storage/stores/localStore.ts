import type { KeyValueStore } from '../../interfaces/ports';

const atOnce = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));

/** The keys of `localStorage` that begin with a prefix. Each call has taken effect when it returns. */
export function localStore(prefix: string): KeyValueStore {
  const own = () => Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  return {
    get: ({ key }) => atOnce(() => ({ value: localStorage.getItem(prefix + key) })),
    set: ({ key, value }) => atOnce(() => localStorage.setItem(prefix + key, value)),
    remove: ({ key }) => atOnce(() => localStorage.removeItem(prefix + key)),
    keys: () => atOnce(() => ({ keys: own().map((key) => key.slice(prefix.length)) })),
    clear: () => atOnce(() => own().forEach((key) => localStorage.removeItem(key))),
  };
}
