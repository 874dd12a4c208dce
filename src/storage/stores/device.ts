import type { FileStore } from '../../interfaces/ports';
import { isPhone } from '../../utils/device/platform';
import type { Device } from '../session';
import { withOneWrite } from './inOneWrite';
import { localStore } from './localStore';
import { remembering } from './remembering';
import { sealedStore } from './sealedStore';
import { webFiles } from './webFiles';
import { webStore } from './webStore';
import { createWindowLock } from './windowLock';

const loadSealedFiles = async () => (await import('./sealedFiles')).sealedFiles;
const phoneFiles: FileStore = {
  get: async (name) => (await loadSealedFiles()).get(name),
  set: async (name, bytes) => (await loadSealedFiles()).set(name, bytes),
  remove: async (name) => (await loadSealedFiles()).remove(name),
  keys: async () => (await loadSealedFiles()).keys(),
  clear: async () => (await loadSealedFiles()).clear(),
};

function browser(): Device {
  const { values, forget } = remembering(webStore);
  return {
    ...withOneWrite(values),
    acrossTabs: createWindowLock(forget),
    files: webFiles,
    formerValues: localStore('CapacitorStorage.'),
    journal: localStore('antragshilfe.unsaved.'),
  };
}

/**
 * Plain in a browser, which has no safer place for a key than beside the data; sealed on phones.
 * There `get` rejects while the key cannot be read, and hands over the sealed text when the key is gone.
 */
export const device: Device = isPhone ? { values: sealedStore, files: phoneFiles } : browser();
