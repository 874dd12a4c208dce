import { v4 as uuid } from 'uuid';
import type { Answer, Change, Reply } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { questionsById, splitValues } from './items';

export function indexAnswers(answers: readonly Answer[]): AnswerIndex {
  const index = new Map<string, Map<string, Answer>>();
  for (const answer of answers) {
    const entryId = answer.entryId ?? '';
    index.set(entryId, (index.get(entryId) ?? new Map<string, Answer>()).set(answer.questionId, answer));
  }
  return index;
}

export const listAnswers = (index: AnswerIndex): Answer[] =>
  [...index.values()].flatMap((entry) => [...entry.values()]);

function isSame(stored: Reply | undefined, reply: Reply | undefined): boolean {
  if (!stored || !reply) return stored === reply;
  const showsNewOption = reply.shownOptions?.some((option) => stored.shownOptions?.includes(option) === false);
  return stored.value === reply.value && stored.waiver === reply.waiver && !showsNewOption;
}

/** Returns the same index when nothing really changes. Removing a list entry removes all that was said about it. */
export function applyChanges(
  template: FormTemplate,
  index: AnswerIndex,
  changes: readonly Change[],
  draftId: string,
): AnswerIndex {
  const next = new Map(index);
  const updatedAt = new Date().toISOString();
  const entryIdsIn = (questionId: string, value?: string) =>
    questionsById(template).get(questionId)?.type === 'list' ? splitValues(value) : [];
  const forget = (entryId: string) => {
    const answers = [...(next.get(entryId)?.values() ?? [])];
    next.delete(entryId);
    answers.flatMap((answer) => entryIdsIn(answer.questionId, answer.value)).forEach(forget);
  };

  let changed = false;
  for (const { questionId, entryId, reply } of changes) {
    const stored = next.get(entryId ?? '')?.get(questionId);
    if (isSame(stored, reply)) continue;
    changed = true;
    const entry = new Map(next.get(entryId ?? ''));
    if (reply) entry.set(questionId, { id: stored?.id ?? uuid(), draftId, questionId, entryId, ...reply, updatedAt });
    else entry.delete(questionId);
    next.set(entryId ?? '', entry);
    const kept = entryIdsIn(questionId, reply?.value);
    entryIdsIn(questionId, stored?.value)
      .filter((id) => !kept.includes(id))
      .forEach(forget);
  }
  return changed ? next : index;
}
