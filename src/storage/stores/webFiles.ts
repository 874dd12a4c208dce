import type { FileStore } from '../../interfaces/ports';
import { objectStore } from './objectStore';

// Bytes and not Blobs, which Safari refuses to store in a private window.
export const webFiles: FileStore = objectStore<Uint8Array<ArrayBuffer>>('antragshilfe-documents', 'files');
