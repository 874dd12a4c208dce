import { v4 as uuid } from 'uuid';
import type { Answer, Change, Reply } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import type { FormTemplate, Question } from '../../interfaces/template';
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

function isSame(stored: Answer | undefined, reply: Reply | undefined): boolean {
  if (!stored || !reply) return stored === reply;
  const showsNewOption = reply.shownOptions?.some((option) => stored.shownOptions?.includes(option) === false);
  return stored.value === reply.value && stored.waiver === reply.waiver && !showsNewOption && !stored.reopened;
}

/** The changes repeat what is stored. At most they confirm a guess. */
export const onlyRepeat = (index: AnswerIndex, changes: readonly Change[]): boolean =>
  changes.every(({ questionId, entryId, reply }) => isSame(index.get(entryId ?? '')?.get(questionId), reply));

/** The questions that speak for all entries of a list. For the household, every later yes/no or tick-all one may. */
function questionsAbout(template: FormTemplate, listId: string): Question[] {
  const questions = [...questionsById(template).values()];
  const at = questions.findIndex(({ id }) => id === listId);
  const mayDeny = ({ type, lasts, impersonal }: Question) =>
    (type === 'yesno' || type === 'multi') && lasts !== 'always' && !impersonal;
  const isHousehold = questions[at]?.includesApplicant;
  return questions.slice(at + 1).filter((question) => question.about === listId || (isHousehold && mayDeny(question)));
}

/** Reopens the application's own answers about a list, unless they were given together with its new entry. */
function reopened(template: FormTemplate, before: AnswerIndex, now: AnswerIndex, listId: string) {
  const answers = new Map(now.get(''));
  for (const { id, optionsFrom } of questionsAbout(template, listId)) {
    const answer = answers.get(id);
    // A pick among people reopens by itself, once it offers someone new.
    if (optionsFrom && answer?.shownOptions) continue;
    if (answer && answer === before.get('')?.get(id)) answers.set(id, { ...answer, reopened: true });
  }
  return answers;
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
  const grownLists: string[] = [];
  for (const { questionId, entryId, reply } of changes) {
    const stored = next.get(entryId ?? '')?.get(questionId);
    const isRepeated = isSame(stored, reply);
    if (isRepeated && !stored?.assumed) continue;
    changed = true;
    const entry = new Map(next.get(entryId ?? ''));
    // A confirmed guess keeps its date, or it would pass for newer than what a later application says.
    if (stored && isRepeated) entry.set(questionId, { ...stored, assumed: undefined });
    else if (reply)
      entry.set(questionId, { id: stored?.id ?? uuid(), draftId, questionId, entryId, ...reply, updatedAt });
    else entry.delete(questionId);
    next.set(entryId ?? '', entry);
    const kept = entryIdsIn(questionId, reply?.value);
    const earlier = entryIdsIn(questionId, stored?.value);
    earlier.filter((id) => !kept.includes(id)).forEach(forget);
    if (kept.some((id) => !earlier.includes(id))) grownLists.push(questionId);
  }
  for (const listId of grownLists) next.set('', reopened(template, index, next, listId));
  return changed ? next : index;
}
