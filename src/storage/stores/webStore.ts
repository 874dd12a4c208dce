import type { TransactionalStore } from '../../interfaces/ports';
import { objectStore } from './objectStore';

const values = objectStore<unknown>('antragshilfe', 'values');

let channel: BroadcastChannel | undefined;
const windows = () => (channel ??= new BroadcastChannel('antragshilfe'));
const tellOtherWindows = () => windows().postMessage('written');

export function onWriteInOtherWindow(listener: () => void): void {
  windows().addEventListener('message', listener);
}

/** IndexedDB, because a browser puts `localStorage` on disk only seconds after a write. */
export const webStore: TransactionalStore = {
  async get({ key }) {
    const value = await values.get(key);
    return { value: value === undefined ? null : typeof value === 'string' ? value : JSON.stringify(value) };
  },
  keys: async () => ({ keys: await values.keys() }),
  set: ({ key, value }) => values.set(key, value).then(tellOtherWindows),
  setAll: (all) => values.setAll(all).then(tellOtherWindows),
  remove: ({ key }) => values.remove(key).then(tellOtherWindows),
  clear: () => values.clear().then(tellOtherWindows),
};
