import { Directory, Filesystem } from '@capacitor/filesystem';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '../../interfaces/ports';
import { seal, unseal } from './sealing';

// Files, because iOS may empty a web view's IndexedDB when the phone runs short of room.
const folder = { directory: Directory.LibraryNoCloud, path: 'documents' };
const at = (name: string) => ({ ...folder, path: `${folder.path}/${name}` });

/** The bridge carries text and copies it several times, which a cheap phone cannot do with a whole large file. */
const PIECE_BYTES = 3_000_000;
const KEY_ID_BYTES = 36;
const HEADER_BYTES = KEY_ID_BYTES + 12;

function ignoreIfMissing(error: unknown): undefined {
  if ((error as { code?: string }).code !== 'OS-PLUG-FILE-0008') throw error;
}

async function write(name: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
    const piece = { ...at(name), data: fromByteArray(bytes.subarray(offset, offset + PIECE_BYTES)) };
    await (offset === 0 ? Filesystem.writeFile({ ...piece, recursive: true }) : Filesystem.appendFile(piece));
  }
}

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array((await Filesystem.stat(at(name))).size);
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, bytes.length - offset);
    const { data } = await Filesystem.readFile({ ...at(name), offset, length });
    bytes.set(toByteArray(data as string), offset);
  }
  return bytes;
}

/** Each file holds the id of its key, the nonce and the ciphertext. */
export const sealedFiles: FileStore = {
  async get(name) {
    const file = await read(name).catch(ignoreIfMissing);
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
    const file = new Uint8Array(HEADER_BYTES + ciphertext.length);
    file.set(new TextEncoder().encode(keyId));
    file.set(nonce, KEY_ID_BYTES);
    file.set(ciphertext, HEADER_BYTES);
    await write(name, file).catch((error: unknown) => {
      // The plugin has no code for a full disk, and passes on the system's words.
      throw /ENOSPC|No space left|out of space/.test(String(error)) ? new DOMException('', 'QuotaExceededError') : error;
    });
  },
  remove: (name) => Filesystem.deleteFile(at(name)).catch(ignoreIfMissing),
  keys: async () => (await Filesystem.readdir(folder).catch(ignoreIfMissing))?.files.map(({ name }) => name) ?? [],
  clear: () => Filesystem.rmdir({ ...folder, recursive: true }).catch(ignoreIfMissing),
};
