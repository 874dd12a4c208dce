import * as v from 'valibot';
import { catalogSchema, sourceSchema, termSchema, topicSchema } from '../../src/interfaces/catalog';
import { amountsSchema } from '../../src/interfaces/amounts';
import { officesFileSchema } from '../../src/interfaces/delivery';
import { estimateFileSchema } from '../../src/interfaces/estimateFile';
import { planFileSchema } from '../../src/interfaces/plan';
import { paperFileSchema } from '../../src/interfaces/paper';
import type { ContentFiles } from '../../src/interfaces/ports';
import { libraryFileSchema } from '../../src/interfaces/question';
import { lettersFileSchema } from '../../src/interfaces/reply';
import { correspondenceSchema, letterKindSchema } from '../../src/interfaces/received';
import { neededSchema, sectionFileSchema, templateFileSchema } from '../../src/interfaces/template';
import { proofKindsSchema } from '../../src/interfaces/proofKind';
import { checkRules } from './checkRules';

const SCHEMAS: [RegExp, v.GenericSchema][] = [
  [/^catalog/, catalogSchema],
  [/^sources/, v.array(sourceSchema)],
  [/^topics/, v.array(topicSchema)],
  [/^glossary/, v.array(termSchema)],
  [/^forms\//, templateFileSchema],
  [/^library\//, libraryFileSchema],
  [/^sections\//, sectionFileSchema],
  [/^proofKinds/, proofKindsSchema],
  [/^proofs\//, v.array(neededSchema)],
  [/^papers\/.*\/paper/, paperFileSchema],
  [/^correspondence/, correspondenceSchema],
  [/^letterKinds/, v.array(letterKindSchema)],
  [/^offices/, officesFileSchema],
  [/^estimate/, estimateFileSchema],
  [/^plan/, planFileSchema],
  [/^letters\./, lettersFileSchema],
  [/^amounts/, amountsSchema],
];

/** Nested texts by their dotted key. */
export function flattenTexts(texts: unknown, prefix = ''): [string, string][] {
  if (typeof texts === 'string') return [[prefix, texts]];
  return Object.entries(texts as object).flatMap(([key, value]) =>
    flattenTexts(value, prefix ? `${prefix}.${key}` : key),
  );
}

function idsIn(path: string, data: unknown): string[] {
  if (path.startsWith('text/de/')) return flattenTexts(data).map(([key]) => `text ${key}`);
  if (!path.startsWith('library/')) return [];
  return Object.entries(data as Record<string, object>).flatMap(([kind, all]) =>
    Object.keys(all).map((id) => `${kind} ${id}`),
  );
}

/** Checks every file's shape, and that nothing is defined twice. */
export async function checkFiles(files: ContentFiles): Promise<string[]> {
  const problems: string[] = [];
  const definedIn = new Map<string, string>();
  for (const [path, load] of Object.entries(files)) {
    const data = await load();
    const schema = SCHEMAS.find(([pattern]) => pattern.test(path))?.[1];
    for (const issue of (schema && v.safeParse(schema, data).issues) ?? []) {
      problems.push(`${path}: ${v.getDotPath(issue) ?? ''}: ${issue.message}`);
    }
    for (const id of idsIn(path, data)) {
      if (definedIn.has(id)) problems.push(`${path}: ${id} is also in ${definedIn.get(id) ?? ''}`);
      definedIn.set(id, path);
    }
  }
  return [...problems, ...(await checkRules(files))];
}
