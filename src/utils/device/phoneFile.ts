import { Directory, Filesystem } from '@capacitor/filesystem';
import { fromByteArray, toByteArray } from 'base64-js';

interface Place {
  directory: Directory;
  path: string;
}

/** The bridge carries text and copies it several times, which a cheap phone cannot do with a whole large file. */
const PIECE_BYTES = 3_000_000;
const TRIAL_BYTES = 200_000;

export function ignoreIfMissing(error: unknown): undefined {
  if ((error as { code?: string }).code !== 'OS-PLUG-FILE-0008') throw error;
}

/** Gives the file's address. A full disk is reported as a browser reports it. */
export async function writePhoneFile(place: Place, content: Blob): Promise<string> {
  async function pieceAt(offset: number) {
    const bytes = await content.slice(offset, offset + PIECE_BYTES).arrayBuffer();
    return { ...place, data: fromByteArray(new Uint8Array(bytes)) };
  }
  try {
    const { uri } = await Filesystem.writeFile({ ...(await pieceAt(0)), recursive: true });
    for (let offset = PIECE_BYTES; offset < content.size; offset += PIECE_BYTES) {
      await Filesystem.appendFile(await pieceAt(offset));
    }
    return uri;
  } catch (error) {
    // The plugin has no code for it, and passes on the system's words.
    const isFull = /ENOSPC|No space left|out of space/.test(String(error));
    throw isFull ? new DOMException('The disk is full', 'QuotaExceededError') : error;
  }
}

/** Writes a file of the size of a large draft, and removes it again. */
export async function tryWriting(): Promise<void> {
  const place = { directory: Directory.Cache, path: 'room' };
  try {
    await writePhoneFile(place, new Blob([new Uint8Array(TRIAL_BYTES)]));
  } finally {
    await Filesystem.deleteFile(place).catch(ignoreIfMissing);
  }
}

export async function readPhoneFile(place: Place): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array((await Filesystem.stat(place)).size);
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
    const { data } = await Filesystem.readFile({
      ...place,
      offset,
      length: Math.min(PIECE_BYTES, bytes.length - offset),
    });
    bytes.set(toByteArray(data as string), offset);
  }
  return bytes;
}
