import type { ContentFiles } from '../../src/interfaces/ports';
import type { LibraryFile } from '../../src/interfaces/question';
import { TODAY, type Rule } from '../../src/interfaces/rule';

/** The values of one key, at any depth. */
function valuesOf(key: string, data: unknown): unknown[] {
  if (typeof data !== 'object' || data === null) return [];
  return Object.entries(data).flatMap(([name, value]): unknown[] => (name === key ? [value] : valuesOf(key, value)));
}

/** A rule serves every form that asks its question, so it is checked against the whole library. */
export async function checkRules(files: ContentFiles): Promise<string[]> {
  const paths = Object.entries(files).filter(([path]) => /^(library|sections|forms)\//.test(path));
  const parts = (await Promise.all(paths.map(([, load]) => load()))) as LibraryFile[];
  const facts = new Set(parts.flatMap((part) => [...Object.keys(part.questions ?? {}), ...valuesOf('id', part)]));
  const named = new Set(parts.flatMap((part) => Object.keys(part.conditions ?? {})));

  const problemsOf = (rule: Rule): string[] => {
    const limits = [rule.below, rule.above].filter((limit) => typeof limit === 'string' && limit !== TODAY);
    const questionIds = [rule.at, limits, valuesOf('questionId', rule), valuesOf('some', rule).flat()].flat();
    return [
      ...(Object.keys(rule).some((key) => key !== 'at' && key !== 'blocks') ? [] : ['it always holds']),
      ...questionIds.filter((id) => !facts.has(id)).map((id) => `no question ${String(id)}`),
      ...valuesOf('is', rule)
        .filter((name) => !named.has(String(name)))
        .map((name) => `no condition is named ${String(name)}`),
    ];
  };
  return (valuesOf('rules', parts) as Record<string, Rule>[])
    .flatMap((rules) => Object.entries(rules))
    .flatMap(([id, rule]) => problemsOf(rule).map((problem) => `rule ${id}: ${problem}`));
}
