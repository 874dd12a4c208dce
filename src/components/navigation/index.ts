import { useMemo } from 'react';
import type { Position } from '../../interfaces/interview';
import { useRouteQuery, useStack } from '../../ui/stack/useStack';
import { paths } from './paths';

export { useRouteParam, useRoutePath } from '../../ui/stack/useStack';
export { paths };

export function useNavigation() {
  const stack = useStack();
  return useMemo(() => ({ ...stack, home: () => stack.backTo(paths.home) }), [stack]);
}

/** The values that the address names. */
export function useRouteValues(): Partial<Record<string, string>> {
  const search = useRouteQuery();
  return useMemo(() => Object.fromEntries(new URLSearchParams(search)), [search]);
}

/** The question that the address names. */
export function useRoutePosition(): Position | undefined {
  const search = useRouteQuery();
  return useMemo(() => {
    const values = new URLSearchParams(search);
    const questionId = values.get('question');
    return questionId ? { questionId, entryId: values.get('entry') || undefined } : undefined;
  }, [search]);
}
