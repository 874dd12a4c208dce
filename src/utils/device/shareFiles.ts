import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { ignoreIfMissing, writePhoneFile } from './phoneFile';
import { isPhone } from './platform';

export interface ExportFile {
  name: string;
  bytes: Uint8Array | Blob;
  type: string;
}

// Android's FileProvider shares from the cache only, and no system backup includes it.
const exportFolder = { directory: Directory.Cache, path: 'exports' };
// Chromium drops all but the first ten downloads of a burst.
const PAUSE_BETWEEN_DOWNLOADS_MS = 200;
const OBJECT_URL_LIFETIME_MS = 60_000;

const blobOf = ({ bytes, type }: ExportFile): Blob => new Blob([bytes.slice()], { type });

/** Not done right after sharing, because on Android the receiving app reads the files after the sheet has closed. */
export async function removeExportedFiles(): Promise<void> {
  if (!isPhone) return;
  await Filesystem.rmdir({ ...exportFolder, recursive: true }).catch(ignoreIfMissing);
}

async function openShareSheet(files: ExportFile[]): Promise<boolean> {
  await removeExportedFiles();
  const uris: string[] = [];
  for (const file of files) {
    uris.push(await writePhoneFile({ ...exportFolder, path: `${exportFolder.path}/${file.name}` }, blobOf(file)));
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
  for (const file of files) {
    const href = URL.createObjectURL(blobOf(file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_DOWNLOADS_MS));
  }
}

/** The share sheet on a phone, where closing it gives false and is no error, and a download on the web. */
export function shareFiles(files: ExportFile[]): Promise<boolean> {
  return isPhone ? openShareSheet(files) : downloadInBrowser(files).then(() => true);
}
