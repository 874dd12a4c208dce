import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { v4 as uuid } from 'uuid';
import { ignoreIfMissing, writePhoneFile } from './phoneFile';
import { isPhone } from './platform';
import { SystemScreens } from './systemScreens';

export interface ExportFile {
  name: string;
  bytes: Uint8Array | Blob;
  type: string;
}

// Android's FileProvider shares from the cache only, and no system backup includes it.
const exportFolder = { directory: Directory.Cache, path: 'exports' };
// Android tells nobody when the receiving app has read a file, and a mail app may do so only on sending.
const EXPORT_LIFETIME_MS = 60 * 60_000;
// Chromium drops all but the first ten downloads of a burst.
const PAUSE_BETWEEN_DOWNLOADS_MS = 200;
const OBJECT_URL_LIFETIME_MS = 60_000;

const blobOf = ({ bytes, type }: ExportFile): Blob => new Blob([bytes.slice()], { type });

const removeFolder = (path: string) =>
  Filesystem.rmdir({ ...exportFolder, path, recursive: true }).catch(ignoreIfMissing);

export async function removeExportedFiles(): Promise<void> {
  if (isPhone) await removeFolder(exportFolder.path);
}

/** Removes what no other app can still be waiting for. Each export has a folder whose name starts with its time. */
export async function removeOldExports(): Promise<void> {
  const listing = await Filesystem.readdir(exportFolder).catch(ignoreIfMissing);
  for (const { name, type } of listing?.files ?? []) {
    const path = `${exportFolder.path}/${name}`;
    if (type === 'file') await Filesystem.deleteFile({ ...exportFolder, path });
    else if (Math.abs(Date.now() - parseInt(name)) >= EXPORT_LIFETIME_MS) await removeFolder(path);
  }
}

async function writeExport(files: ExportFile[]) {
  const folder = `${exportFolder.path}/${Date.now()}-${uuid()}`;
  const written = [];
  for (const file of files) {
    const uri = await writePhoneFile({ ...exportFolder, path: `${folder}/${file.name}` }, blobOf(file));
    written.push({ uri, name: file.name, type: file.type });
  }
  return { folder, written };
}

/** What a mail app fills in beside the files. */
interface Message {
  subject: string;
  text: string;
}

async function openShareSheet(files: ExportFile[], message?: Message): Promise<boolean> {
  const { written } = await writeExport(files);
  try {
    await Share.share({
      files: written.map(({ uri }) => uri),
      ...(message && { title: message.subject, text: message.text }),
    });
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
export function shareFiles(files: ExportFile[], message?: Message): Promise<boolean> {
  return isPhone ? openShareSheet(files, message) : downloadInBrowser(files).then(() => true);
}

/** On Android, asks for a place for each file in turn. False if the user gives up. */
export async function saveFiles(files: ExportFile[]): Promise<boolean> {
  const { folder, written } = await writeExport(files);
  try {
    for (const file of written) if (!(await SystemScreens.saveAs(file)).saved) return false;
    return true;
  } finally {
    // What cannot be removed now goes with the old exports.
    await removeFolder(folder).catch(() => undefined);
  }
}
