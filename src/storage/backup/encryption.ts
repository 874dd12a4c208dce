import { Decrypter, Encrypter } from 'age-encryption';
import type { DraftWithAnswers } from '../../interfaces/draft';
import { decodeBackup, encodeBackup, inspectFile, LARGEST_BACKUP_BYTES, WORK_FACTOR, type OrProblem } from './format';
import { normalisePassword } from './password';

/** Refuses to make a file that `decryptBackup` would refuse to open. */
export async function encryptBackup(
  drafts: DraftWithAnswers[],
  password: string,
  workFactor = WORK_FACTOR,
): Promise<OrProblem<Uint8Array>> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(normalisePassword(password));
  encrypter.setScryptWorkFactor(workFactor);
  const bytes = await encrypter.encrypt(encodeBackup(drafts));
  return bytes.length > LARGEST_BACKUP_BYTES ? 'tooLarge' : bytes;
}

export async function decryptBackup(file: Blob, password: string): Promise<OrProblem<DraftWithAnswers[]>> {
  const problem = await inspectFile(file);
  if (problem) return problem;
  const decrypter = new Decrypter();
  decrypter.addPassphrase(normalisePassword(password));
  return decrypter.decrypt(new Uint8Array(await file.arrayBuffer()), 'text').then(decodeBackup, (error: unknown) => {
    // The memory for scrypt was refused, which says nothing about the file.
    if (error instanceof RangeError) return 'failed';
    return String(error).includes('no identity matched') ? 'wrongPassword' : 'damaged';
  });
}
