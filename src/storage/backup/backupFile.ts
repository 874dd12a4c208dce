import type { Remote } from 'comlink';
import { withWorker } from '../../utils/device/worker';
import { today } from '../../utils/text/format';
import { userData } from '../appData';
import { catalog, content } from '../bundledContent';
import type { BackupTasks } from './backup.worker';
import { admitBackup, gatherBackup } from './contents';
import type { Backup, OpenedBackup, OrProblem } from './format';

export interface BackupFile {
  name: string;
  bytes: Blob;
  type: string;
  /** False if a document could no longer be opened. */
  isWhole: boolean;
}

const inWorker = <Result>(work: (tasks: Remote<BackupTasks>) => Promise<Result>) =>
  withWorker(new Worker(new URL('./backup.worker.ts', import.meta.url), { type: 'module' }), work);

/** The file's name holds no title, since a messenger shows it to everyone. */
export async function makeBackupFile(
  draftIds: string[],
  withDocuments: boolean,
  password: string,
): Promise<OrProblem<BackupFile>> {
  const { isWhole, ...backup } = await gatherBackup(userData, draftIds, withDocuments);
  const bytes = await inWorker<OrProblem<Blob>>((tasks) => tasks.encryptBackup(backup, password));
  if (typeof bytes === 'string') return bytes;
  return { name: `Antragshilfe-${today()}.age`, bytes, type: 'application/octet-stream', isWhole };
}

const bundledTemplate = async (id: string) =>
  [...catalog.forms, ...catalog.letters].some((form) => form.id === id) ? content.template(id) : undefined;

export async function openBackupFile(file: Blob, password: string): Promise<OrProblem<Backup>> {
  const opened = await inWorker<OrProblem<OpenedBackup>>((tasks) => tasks.decryptBackup(file, password));
  return typeof opened === 'string' ? opened : admitBackup(userData, opened, bundledTemplate);
}
