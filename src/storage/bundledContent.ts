import type { Catalog, GlossaryTerm, InfoTopic, Source } from '../interfaces/catalog';
import catalogFile from './content/catalog.json';
import glossaryFile from './content/glossary.json';
import sourcesFile from './content/sources.json';
import topicsFile from './content/topics.json';
import { createContentLoader } from './contentLoader';

export const catalog = catalogFile as Catalog;
export const sources = sourcesFile as Source[];
export const topics = topicsFile as InfoTopic[];
export const glossary: GlossaryTerm[] = glossaryFile;

export const sourceById = (id: string | undefined): Source | undefined => sources.find((source) => source.id === id);

const files = import.meta.glob('./*/**/*.json', { base: './content', import: 'default' });

export const content = createContentLoader(
  Object.fromEntries(Object.entries(files).map(([path, load]) => [path.slice('./'.length), load])),
);
