import { expose } from 'comlink';
import { decryptBackup, encryptBackup } from './encryption';

const tasks = { encryptBackup, decryptBackup };

export type BackupTasks = typeof tasks;

expose(tasks);
