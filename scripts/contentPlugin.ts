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

/** The language whose own list names a directory: that of each pack of texts but the one needed at start. */
const listingLanguage = (directory: string): string | undefined => /^text\/(\w+)\/(?!app$)/.exec(directory)?.[1];
const listOf = (language: string): string => `${index}/content-text-${language}-packs`;

/**
 * Bundles the content as one lazy chunk per directory, and lists the directories. Each language lists its own packs,
 * because a loader for every pack of every language would weigh on the start script.
 */
export function contentPlugin(): Plugin {
  let chunks: ReturnType<typeof listChunks> = new Map();

  function listing(language: string | undefined): string {
    const entries = [...chunks]
      .filter(([, { directory }]) => listingLanguage(directory) === language)
      .map(([id, { directory, names }]) => `['${directory}', ${JSON.stringify(names)}, () => import('${id}')]`);
    return `export default [${entries.join()}];`;
  }

  function sourceOf(id: string): string {
    const chunk = chunks.get(id);
    if (chunk) {
      const imports = chunk.names.map((name, n) => `import file${n} from '/${folder}/${chunk.directory}/${name}';`);
      return `${imports.join('')} export default [${chunk.names.map((_, n) => `file${n}`).join()}];`;
    }
    const languages = [...new Set([...chunks.values()].flatMap(({ directory }) => listingLanguage(directory) ?? []))];
    if (id !== index) return listing(languages.find((language) => listOf(language) === id));
    const lists = languages.map((language) => `${language}: () => import('${listOf(language)}')`);
    return `${listing(undefined)} export const packLists = {${lists.join()}};`;
  }

  return {
    name: 'content',
    configResolved({ root }) {
      chunks = listChunks(root);
    },
    resolveId: (id) => (id.startsWith(index) ? `\0${id}` : null),
    load: (id) => (id.startsWith(`\0${index}`) ? sourceOf(id.slice(1)) : null),
  };
}
