import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropUnreachableObjects } from '../../../src/utils/pdf/emptyForm';
import { openForm, save } from '../../../src/utils/pdf/formFields';
import { bytesOf, officialFile } from './forms';

export const real = (id) => bytesOf(officialFile(id).path);

export async function edited(bytes, edit) {
  const document = await openForm(bytes);
  dropUnreachableObjects(document);
  await edit(document);
  return save(document);
}

/** Runs a command on files named 0.pdf, 1.pdf and so on, and gives its out.pdf. */
export function through(command, ...inputs) {
  const cwd = mkdtempSync(join(tmpdir(), 'resave-'));
  try {
    inputs.forEach((bytes, index) => writeFileSync(join(cwd, `${index}.pdf`), bytes));
    const [program, ...options] = command.split(' ');
    execFileSync(program, program === 'qpdf' ? ['--warning-exit-0', ...options] : options, { cwd, stdio: 'pipe' });
    return bytesOf(join(cwd, 'out.pdf'));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}
