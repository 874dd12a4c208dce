import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { GERMAN } from '../../src/utils/text/translator';
import { flattenTexts } from '../content/checkFiles';
import { CONTENT_FOLDER, jsonPathsIn, readJson } from '../content/diskContent';

/** Texts by their file and dotted key, such as `app/common.json:common.back`. */
export type Texts = Map<string, string>;

/** For each key, the fingerprint of the German text that was translated. */
export type Sources = Record<string, string>;

const folderOf = (language: string) => join(CONTENT_FOLDER, 'text', language);
const sourcesPath = (language: string) => join(import.meta.dirname, `../../translations/${language}.sources.json`);

export const keyIn = (place: string): string => place.slice(place.indexOf(':') + 1);

export const fingerprint = (german: string): string =>
  createHash('sha256').update(german).digest().readUInt32BE().toString(36);

export function readTexts(language: string): Texts {
  const paths = existsSync(folderOf(language)) ? jsonPathsIn(folderOf(language)) : [];
  return new Map(
    paths.flatMap((path) =>
      flattenTexts(readJson(join(folderOf(language), path))).map(([key, text]) => [`${path}:${key}`, text] as const),
    ),
  );
}

export const readSources = (language: string): Sources =>
  existsSync(sourcesPath(language)) ? (readJson(sourcesPath(language)) as Sources) : {};

async function writeJson(path: string, data: unknown): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, await format(JSON.stringify(data, null, 2), { ...(await resolveConfig(path)), filepath: path }));
}

export const writeSources = (language: string, sources: Sources) => writeJson(sourcesPath(language), sources);

interface Nested {
  [key: string]: string | Nested;
}

/** Lays a language out as the German is, which also drops what the German no longer has. */
export async function writeTexts(language: string, byKey: Map<string, string>): Promise<void> {
  const files = new Map<string, Nested>();
  for (const place of readTexts(GERMAN).keys()) {
    const text = byKey.get(keyIn(place));
    if (text === undefined) continue;
    const path = place.slice(0, place.indexOf(':'));
    const names = keyIn(place).split('.');
    const last = names.pop() ?? '';
    const file = files.get(path) ?? {};
    files.set(path, file);
    names.reduce((level, name) => (level[name] ??= {}) as Nested, file)[last] = text;
  }
  for (const [path, file] of files) await writeJson(join(folderOf(language), path), file);
  for (const path of jsonPathsIn(folderOf(language))) if (!files.has(path)) rmSync(join(folderOf(language), path));
}
