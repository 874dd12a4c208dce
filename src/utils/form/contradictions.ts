import type { Step } from '../../interfaces/interview';
import { findStep } from './scope';

export interface Contradiction {
  kind: 'below' | 'above';
  other: Step;
}

/** A value on the wrong side of another: net above gross, or a period that ends before it starts. */
export function contradictionOf({ question, scope, value }: Step): Contradiction | undefined {
  if (!value) return undefined;
  const compare = (otherId: string | undefined, kind: Contradiction['kind']) => {
    const other = otherId === undefined ? undefined : findStep(scope, otherId);
    if (!other?.value) return undefined;
    // A month is compared with a day by the month alone.
    const shared = Math.min(value.length, other.value.length);
    const order =
      question.type === 'date'
        ? value.slice(0, shared).localeCompare(other.value.slice(0, shared))
        : Number(value) - Number(other.value);
    return (kind === 'below' ? order < 0 : order > 0) ? { kind, other } : undefined;
  };
  return compare(question.atLeast, 'below') ?? compare(question.atMost, 'above');
}
