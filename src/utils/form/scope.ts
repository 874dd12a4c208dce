import { APPLICANT, type ListRef } from '../../interfaces/condition';
import type { Interview, Position, Scope, Step } from '../../interfaces/interview';

/** The nearest scope that asks a question, or would once a missing answer is given. */
export function scopeAsking(scope: Scope, questionId: string): Scope | undefined {
  let current: Scope | undefined = scope;
  while (current && !current.steps.has(questionId)) current = current.parent;
  return current;
}

export const findStep = (scope: Scope, questionId: string): Step | undefined =>
  scopeAsking(scope, questionId)?.steps.get(questionId);

export function belongsTo(scope: Scope | undefined, matches: (entryId: string) => boolean): boolean {
  return scope?.entryId !== undefined && (matches(scope.entryId) || belongsTo(scope.parent, matches));
}

export const isWithin = (scope: Scope, entry: Scope): boolean => belongsTo(scope, (id) => id === entry.entryId);

export const isApplicant = (scope: Scope): boolean => belongsTo(scope, (entryId) => entryId === APPLICANT);

export interface Entries {
  entries: Scope[];
  /** False while one of the lists is unanswered. */
  complete: boolean;
}

function collect(scope: Scope, listId: string, found: Entries): void {
  if (!scope.steps.has(listId)) {
    if (scope.askedOfFutureEntries.has(listId)) found.complete = false;
    for (const child of scope.children) collect(child, listId, found);
    return;
  }
  const step = scope.steps.get(listId);
  found.entries.push(...(step?.entries ?? []));
  if (step?.value === undefined) found.complete = false;
}

/** A list's entries as seen from a scope: its own or an enclosing one's, else those of everything inside it. */
export function entriesOf(interview: Interview, scope: Scope, lists: ListRef): Entries {
  const found: Entries = { entries: [], complete: true };
  for (const listId of typeof lists === 'string' ? [lists] : lists) {
    const applicant = listId === APPLICANT && interview.entries.get(APPLICANT);
    if (applicant) found.entries.push(applicant);
    else collect(scopeAsking(scope, listId) ?? scope, listId, found);
  }
  return found;
}

/** The applicant, or the entry that a question picked. */
export function entryFor(interview: Interview, scope: Scope, target: string): Scope | undefined {
  return interview.entries.get(target === APPLICANT ? APPLICANT : (findStep(scope, target)?.value ?? ''));
}

export const positionOf = (step: Step): Position => ({ questionId: step.question.id, entryId: step.scope.entryId });

export const keyOf = ({ questionId, entryId }: Position): string => `${entryId ?? ''}/${questionId}`;

export const stepKey = (step: Step): string => keyOf(positionOf(step));

/** Someone who applies alone need not be told whom a question is about. */
export const needsName = ({ entries }: Interview, scope: Scope): boolean =>
  scope.entryId === APPLICANT
    ? [...entries.values()].some((other) => other !== scope && other.list === scope.list)
    : scope.parent !== undefined;
