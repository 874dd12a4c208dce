import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const folder = 'src/storage/content/blanks';

/** Writes `blanks.json`, the only addresses that a server passes through: each paper's id with its recorded address. */
export const blankAddresses: Plugin = {
  name: 'blank-addresses',
  apply: 'build',
  generateBundle() {
    const records = readdirSync(join(this.environment.config.root, folder)).map(
      (name) =>
        JSON.parse(readFileSync(join(this.environment.config.root, folder, name), 'utf8')) as {
          id: string;
          url?: string;
        },
    );
    const source = JSON.stringify(Object.fromEntries(records.map(({ id, url }) => [id, url])), undefined, 2);
    this.emitFile({ type: 'asset', fileName: 'blanks.json', source });
  },
};
