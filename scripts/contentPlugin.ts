import { readdirSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import type { Plugin } from 'vite';

const index = 'virtual:content';
const folder = 'src/storage/content';

/** Directories whose files have nothing to do with each other. */
const LOADED_SINGLY = ['forms', 'blanks'];

/** The directory and file names of each chunk. The files at the top are left out, because code imports them directly. */
function listChunks(root: string): Map<string, { directory: string; names: string[] }> {
  const chunks = new Map<string, { directory: string; names: string[] }>();
  for (const path of readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' }).sort()) {
    const { dir, base, name, ext } = posix.parse(path.replaceAll(sep, '/'));
    if (!dir || ext !== '.json') continue;
    const id = `${index}/content-${(LOADED_SINGLY.includes(dir) ? `${dir}/${name}` : dir).replaceAll('/', '-')}`;
    chunks.set(id, { directory: dir, names: [...(chunks.get(id)?.names ?? []), base] });
  }
  return chunks;
}

/**
 * Bundles the content as one lazy chunk per directory. A lazy `import.meta.glob` would put a loader
 * for every file of every language into the start script.
 */
export function contentPlugin(): Plugin {
  let chunks: ReturnType<typeof listChunks> = new Map();
  return {
    name: 'content',
    configResolved({ root }) {
      chunks = listChunks(root);
    },
    resolveId: (id) => (id.startsWith(index) ? `\0${id}` : null),
    load(id) {
      if (!id.startsWith(`\0${index}`)) return null;
      const chunk = chunks.get(id.slice(1));
      if (chunk) {
        const imports = chunk.names.map((name, n) => `import file${n} from '/${folder}/${chunk.directory}/${name}';`);
        return `${imports.join('')} export default [${chunk.names.map((_, n) => `file${n}`).join()}];`;
      }
      const entries = [...chunks].map(
        ([own, { directory, names }]) => `['${directory}', ${JSON.stringify(names)}, () => import('${own}')]`,
      );
      return `export default [${entries.join()}];`;
    },
  };
}
