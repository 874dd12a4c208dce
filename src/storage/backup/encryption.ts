import { Decrypter, Encrypter } from 'age-encryption';
import {
  decodeBackup,
  encodeBackup,
  inspectFile,
  isOversized,
  LARGEST_BACKUP_BYTES,
  WORK_FACTOR,
  type Backup,
  type OpenedBackup,
  type OrProblem,
} from './format';
import { normalisePassword } from './password';

// From Blob to Blob as a stream, so that hundreds of pages are never in a script's memory at once.

const collect = (stream: ReadableStream<Uint8Array>): Promise<Blob> => new Response(stream).blob();

/** Refuses to make a file that `decryptBackup` would refuse to open. */
export async function encryptBackup(
  backup: Backup,
  password: string,
  workFactor = WORK_FACTOR,
): Promise<OrProblem<Blob>> {
  const payload = encodeBackup(backup);
  const encrypter = new Encrypter();
  encrypter.setPassphrase(normalisePassword(password));
  encrypter.setScryptWorkFactor(workFactor);
  const stream = await encrypter.encrypt(payload.stream());
  if (stream.size(payload.size) > LARGEST_BACKUP_BYTES || (await isOversized(payload))) return 'tooLarge';
  return collect(stream);
}

export async function decryptBackup(file: Blob, password: string): Promise<OrProblem<OpenedBackup>> {
  const problem = await inspectFile(file);
  if (problem) return problem;
  const decrypter = new Decrypter();
  decrypter.addPassphrase(normalisePassword(password));
  return decrypter
    .decrypt(file.stream())
    .then(collect)
    .then(decodeBackup, (error: unknown) => {
      // The memory for scrypt was refused, which says nothing about the file.
      if (error instanceof RangeError) return 'failed';
      return String(error).includes('no identity matched') ? 'wrongPassword' : 'damaged';
    });
}
