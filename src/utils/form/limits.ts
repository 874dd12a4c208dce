import type { Question } from '../../interfaces/template';

export const MAX_ENTRIES = 40;

export const maxLengthOf = (question: Question): number => question.maxLength ?? 500;

export function rangeOf(question: Question): { min: number; max: number } {
  const usualMax = question.type === 'list' ? MAX_ENTRIES : 1_000_000;
  return { min: question.min ?? 0, max: question.max ?? usualMax };
}
