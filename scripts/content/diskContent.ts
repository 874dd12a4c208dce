import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { ContentFiles, Wording } from '../../src/interfaces/ports';
import amounts from '../../src/storage/content/amounts.json' with { type: 'json' };
import { createContentLoader, type ContentLoader } from '../../src/storage/contentLoader';
import { addTexts, createTranslator, wordingIn } from '../../src/utils/text/translator';

export const CONTENT_FOLDER = join(import.meta.dirname, '../../src/storage/content');

export const readJson = (path: string): unknown => JSON.parse(readFileSync(path, 'utf8'));

export function jsonPathsIn(folder: string): string[] {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => path.replaceAll(sep, '/'));
  return paths.filter((path) => path.endsWith('.json')).sort();
}

export const contentFiles: ContentFiles = Object.fromEntries(
  jsonPathsIn(CONTENT_FOLDER).map((path) => [path, () => Promise.resolve(readJson(join(CONTENT_FOLDER, path)))]),
);

export const content = createContentLoader(() => contentFiles);

/** The interface texts and those of some packs, as the app would have them loaded. */
export async function wordingFor(
  language: string,
  packs: string[] = [],
  from: ContentLoader = content,
): Promise<Wording> {
  const translator = createTranslator(amounts);
  for (const pack of ['app', ...packs]) addTexts(translator, language, await from.texts(language, pack));
  return wordingIn(translator, language);
}
