import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { fromByteArray } from 'base64-js';
import { isPhone } from './platform';

export interface ExportFile {
  name: string;
  bytes: Uint8Array;
  type: string;
}

// Android's FileProvider shares from the cache only, and no system backup includes it.
const exportFolder = { directory: Directory.Cache, path: 'exports' };
const FOLDER_DOES_NOT_EXIST = 'OS-PLUG-FILE-0008';
// Chromium drops all but the first ten downloads of a burst.
const PAUSE_BETWEEN_DOWNLOADS_MS = 200;
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Not done right after sharing, because on Android the receiving app reads the files after the sheet has closed. */
export async function removeExportedFiles(): Promise<void> {
  if (!isPhone) return;
  try {
    await Filesystem.rmdir({ ...exportFolder, recursive: true });
  } catch (error) {
    if ((error as { code?: string }).code !== FOLDER_DOES_NOT_EXIST) throw error;
  }
}

async function openShareSheet(files: ExportFile[]): Promise<boolean> {
  await removeExportedFiles();
  const uris: string[] = [];
  for (const { name, bytes } of files) {
    const path = `${exportFolder.path}/${name}`;
    const { uri } = await Filesystem.writeFile({ ...exportFolder, path, data: fromByteArray(bytes), recursive: true });
    uris.push(uri);
  }
  try {
    await Share.share({ files: uris });
    return true;
  } catch (error) {
    if ((error as Error).message !== 'Share canceled') throw error;
    return false;
  }
}

async function downloadInBrowser(files: ExportFile[]): Promise<void> {
  for (const { name, bytes, type } of files) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_DOWNLOADS_MS));
  }
}

/** The share sheet on a phone, where closing it gives false and is no error, and a download on the web. */
export function shareFiles(files: ExportFile[]): Promise<boolean> {
  return isPhone ? openShareSheet(files) : downloadInBrowser(files).then(() => true);
}
