import { readdirSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import type { Plugin } from 'vite';

const index = 'virtual:content';
const folder = 'src/storage/content';

/** File names by directory. The files at the top are left out, because code imports them directly. */
function listDirectories(root: string): Map<string, string[]> {
  const directories = new Map<string, string[]>();
  for (const path of readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' }).sort()) {
    const { dir, base, ext } = posix.parse(path.replaceAll(sep, '/'));
    if (dir && ext === '.json') directories.set(dir, [...(directories.get(dir) ?? []), base]);
  }
  return directories;
}

/**
 * Bundles the content as one lazy chunk per directory. A lazy `import.meta.glob` would put a loader
 * for every file of every language into the start script.
 */
export function contentPlugin(): Plugin {
  let directories = new Map<string, string[]>();
  return {
    name: 'content',
    configResolved({ root }) {
      directories = listDirectories(root);
    },
    resolveId: (id) => (id.startsWith(index) ? `\0${id}` : null),
    load(id) {
      if (!id.startsWith(`\0${index}`)) return null;
      const chunkOf = (directory: string) => `${index}/content-${directory.replaceAll('/', '-')}`;
      const [directory, names] = [...directories].find(([path]) => id === `\0${chunkOf(path)}`) ?? [];
      if (directory && names) {
        const imports = names.map((name, n) => `import file${n} from '/${folder}/${directory}/${name}';`);
        return `${imports.join('')} export default [${names.map((_, n) => `file${n}`).join()}];`;
      }
      const entries = [...directories].map(
        ([path, files]) => `['${path}', ${JSON.stringify(files)}, () => import('${chunkOf(path)}')]`,
      );
      return `export default [${entries.join()}];`;
    },
  };
}
