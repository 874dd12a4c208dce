import directories, { packLists, type Directory } from 'virtual:content';
import type { Catalog, GlossaryTerm, InfoTopic, Source } from '../interfaces/catalog';
import type { LetterGroup } from '../interfaces/reply';
import catalogFile from './content/catalog.json';
import glossaryFile from './content/glossary.json';
import sourcesFile from './content/sources.json';
import topicsFile from './content/topics.json';
import { createContentLoader } from './contentLoader';

export const catalog = catalogFile as Catalog;
export const sources = sourcesFile as Source[];
export const topics = topicsFile as InfoTopic[];
export const glossary: GlossaryTerm[] = glossaryFile;

export const letterEntry = (id: string) => catalog.letters.find((letter) => letter.id === id);

export const lettersIn = (group: LetterGroup): string[] =>
  catalog.letters.filter((letter) => letter.group === group).map(({ id }) => id);

export const sourceById = (id: string | undefined): Source | undefined => sources.find((source) => source.id === id);

async function directoriesFor(prefix: string): Promise<Directory[]> {
  const [top, language = '', pack] = prefix.split('/');
  const loadList = top === 'text' && pack !== 'app' && packLists[language];
  return loadList ? (await loadList()).default : directories;
}

export const content = createContentLoader(async (prefix) =>
  Object.fromEntries(
    (await directoriesFor(prefix))
      .filter(([path]) => prefix.startsWith(path) || path.startsWith(prefix))
      .flatMap(([path, names, load]) =>
        names.map((name, n) => [`${path}/${name}`, async () => (await load()).default[n]]),
      ),
  ),
);
