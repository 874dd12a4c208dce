import type { Remote } from 'comlink';
import type { DraftWithAnswers } from '../../interfaces/draft';
import type { ExportFile } from '../../utils/device/shareFiles';
import { withWorker } from '../../utils/device/worker';
import { today } from '../../utils/text/format';
import type { BackupTasks } from './backup.worker';
import type { OrProblem } from './format';

const inWorker = <Result>(work: (tasks: Remote<BackupTasks>) => Promise<Result>) =>
  withWorker(new Worker(new URL('./backup.worker.ts', import.meta.url), { type: 'module' }), work);

/** The file's name holds no title, since a messenger shows it to everyone. */
export async function makeBackupFile(drafts: DraftWithAnswers[], password: string): Promise<OrProblem<ExportFile>> {
  const bytes = await inWorker<OrProblem<Uint8Array>>((tasks) => tasks.encryptBackup(drafts, password));
  if (typeof bytes === 'string') return bytes;
  return { name: `Antragshilfe-${today()}.age`, bytes, type: 'application/octet-stream' };
}

export const openBackupFile = (file: Blob, password: string) =>
  inWorker<OrProblem<DraftWithAnswers[]>>((tasks) => tasks.decryptBackup(file, password));
