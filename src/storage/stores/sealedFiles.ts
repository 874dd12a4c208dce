import { Directory, Filesystem } from '@capacitor/filesystem';
import type { FileStore } from '../../interfaces/ports';
import { ignoreIfMissing, readPhoneFile, writePhoneFile } from '../../utils/device/phoneFile';
import { seal, unseal } from './sealing';

// Files, because iOS may empty a web view's IndexedDB when the phone runs short of room.
const folder = { directory: Directory.LibraryNoCloud, path: 'documents' };
const at = (name: string) => ({ ...folder, path: `${folder.path}/${name}` });

const KEY_ID_BYTES = 36;
const HEADER_BYTES = KEY_ID_BYTES + 12;

/** Each file holds the id of its key, the nonce and the ciphertext. */
export const sealedFiles: FileStore = {
  async get(name) {
    const file = await readPhoneFile(at(name)).catch(ignoreIfMissing);
    if (!file) return undefined;
    const opened = await unseal({
      keyId: new TextDecoder().decode(file.subarray(0, KEY_ID_BYTES)),
      nonce: file.subarray(KEY_ID_BYTES, HEADER_BYTES),
      ciphertext: file.subarray(HEADER_BYTES),
    });
    return typeof opened === 'string' ? undefined : opened;
  },
  async set(name, bytes) {
    const { keyId, nonce, ciphertext } = await seal(bytes);
    await writePhoneFile(at(name), new Blob([keyId, nonce, ciphertext]));
  },
  remove: (name) => Filesystem.deleteFile(at(name)).catch(ignoreIfMissing),
  keys: async () => (await Filesystem.readdir(folder).catch(ignoreIfMissing))?.files.map(({ name }) => name) ?? [],
  clear: () => Filesystem.rmdir({ ...folder, recursive: true }).catch(ignoreIfMissing),
};
