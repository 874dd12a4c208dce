import { APPLICANT } from '../../interfaces/condition';
import type { Change } from '../../interfaces/draft';
import type { Knowledge, KnownFact, KnownFacts } from '../../interfaces/household';
import type { FormTemplate, Section } from '../../interfaces/template';
import { applyChanges, listAnswers } from '../form/answers';
import { flattenQuestions, joinValues, questionsById, splitValues } from '../form/items';
import { keyOf } from '../form/scope';
import { factsFor } from './factsFor';

/** What is confirmed in one go: a person's names and numbers, all about someone who lives elsewhere, or the rest of a section. */
export interface ReviewGroup {
  key: string;
  personId?: string;
  section?: Section;
  facts: KnownFact[];
  /** The oldest of its amounts and declarations. A group that has any must be answered in so many words. */
  asOf?: string;
}

/** What a household knows of a form, laid out to be confirmed. */
export interface Review {
  target: FormTemplate;
  /** The list of those who live together. */
  people: KnownFact | undefined;
  groups: ReviewGroup[];
}

export type GroupReply = 'same' | 'changed' | 'movedOut';

export interface ReviewReplies {
  groups: Readonly<Record<string, GroupReply>>;
  someoneJoined: boolean;
}

export function reviewOf(known: KnownFacts, target: FormTemplate, today: string): Review {
  const questions = questionsById(target);
  const facts = factsFor(known, target, today);
  const people = facts.find(({ questionId }) => questions.get(questionId)?.includesApplicant);
  const personIds = [APPLICANT, ...splitValues(people?.value)];
  const groups = new Map<string, ReviewGroup>(personIds.map((key) => [key, { key, personId: key, facts: [] }]));

  // Those elsewhere are asked the same facts as the household, whose sections would file them under "About you".
  const isLasting = ({ questionId }: KnownFact) => questions.get(questionId)?.lasts === 'always';
  const personal = facts.filter((fact) => isLasting(fact) && fact.entryId === APPLICANT).map((fact) => fact.questionId);
  const elsewhere = facts
    .filter(({ questionId, entryId = '' }) => personal.includes(questionId) && !personIds.includes(entryId))
    .flatMap(({ entryId }) => entryId ?? []);
  const cardElsewhere = ({ questionId, entryId, value }: KnownFact) => {
    const entryIds = questions.get(questionId)?.type === 'list' ? [entryId, ...splitValues(value)] : [entryId];
    return elsewhere.find((id) => entryIds.includes(id));
  };
  for (const key of elsewhere) groups.set(key, { key, facts: [] });

  const unplaced = new Set(facts.filter((fact) => fact !== people));
  for (const section of target.sections) {
    const ids = flattenQuestions(section.questions).map(({ id }) => id);
    // Several lists ask the same fact, so an entry's answer waits for the section of its own list.
    const waiting = [...unplaced].map(({ questionId }) => questionId).filter((id) => !ids.includes(id));
    const own = [...unplaced].filter(
      (fact) => ids.includes(fact.questionId) && !waiting.includes(fact.owner?.questionId ?? ''),
    );
    for (const fact of own.sort((a, b) => ids.indexOf(a.questionId) - ids.indexOf(b.questionId))) {
      unplaced.delete(fact);
      const lasts = isLasting(fact);
      const isPersonal = lasts && personIds.includes(fact.entryId ?? '');
      const key = (isPersonal ? fact.entryId : cardElsewhere(fact)) ?? `section:${section.id}`;
      const group = groups.get(key) ?? { key, section, facts: [] };
      groups.set(key, group);
      group.facts.push(fact);
      if (!lasts && fact.value && (!group.asOf || fact.at < group.asOf)) group.asOf = fact.at;
    }
  }
  const answered = [...groups.values()].filter((group) => group.facts.some(({ value }) => value));
  return { target, people, groups: withoutBareLists(answered) };
}

/** A list is shown through its entries' answers. Where none is known, it is confirmed with the group before it. */
function withoutBareLists(groups: ReviewGroup[]): ReviewGroup[] {
  const shown: ReviewGroup[] = [];
  for (const group of groups) {
    const isBare = group.facts.every(({ value, source }) => !value || source.step.entries?.length);
    const before = shown.at(-1);
    if (isBare && before?.section) before.facts.push(...group.facts);
    else shown.push(group);
  }
  return shown;
}

/** Names and numbers count as the same unless the user says otherwise. Amounts and declarations never do. */
export const replyTo = (group: ReviewGroup, replies: ReviewReplies): GroupReply | undefined =>
  replies.groups[group.key] ?? (group.asOf ? undefined : 'same');

/**
 * The answers that the new draft starts with. Those confirmed as the same are marked, so that their screens are
 * passed by. Where something has changed, the answers are filled in and asked, except amounts, which start empty.
 */
export function takenAnswers({ target, people, groups }: Review, replies: ReviewReplies): Change[] {
  const said = (reply: GroupReply) => groups.filter((group) => replyTo(group, replies) === reply);
  const gone = said('movedOut').flatMap(({ personId }) => personId ?? []);
  const changedPeople = said('changed').flatMap(({ personId }) => personId ?? []);
  const peopleChanged = replies.someoneJoined || gone.length > 0;
  const questionOf = ({ questionId }: KnownFact) => questionsById(target).get(questionId);
  // Who comes or goes can change what is true of the household, and the applicant's marital status.
  const restsOnPeople = (fact: KnownFact) =>
    (fact.entryId ?? APPLICANT) === APPLICANT && !!people && questionOf(fact)?.about === people.questionId;
  const isAskedAgain = (fact: KnownFact) =>
    !!questionOf(fact)?.partial || changedPeople.includes(fact.entryId ?? '') || (peopleChanged && restsOnPeople(fact));
  const change = ({ questionId, entryId, value, shownOptions }: KnownFact, takenOver: boolean): Change => ({
    questionId,
    entryId,
    reply: value || takenOver ? { value, shownOptions, takenOver } : undefined,
  });

  const changes = groups.flatMap((group) => {
    const reply = replyTo(group, replies);
    if (!reply) return [];
    return group.facts
      .filter((fact) => reply === 'same' || questionOf(fact)?.type !== 'currency')
      .map((fact) => change(fact, reply === 'same' && !isAskedAgain(fact)));
  });
  if (!people) return changes;

  // Taking people off the list, as a user would, also takes what was only theirs.
  const remaining = joinValues(splitValues(people.value).filter((id) => !gone.includes(id)));
  const all = applyChanges(target, new Map(), [change(people, !replies.someoneJoined), ...changes], '');
  const left = applyChanges(target, all, [change({ ...people, value: remaining }, !replies.someoneJoined)], '');
  return listAnswers(left).map(({ questionId, entryId, value, shownOptions, takenOver }) => ({
    questionId,
    entryId,
    reply: { value, shownOptions, takenOver },
  }));
}

/** What announced changes will make different in a form, by the day from which each holds. */
export function comingChanges({ known, ahead }: Knowledge, target: FormTemplate, today: string) {
  const coming = factsFor(ahead, target, today).filter(
    (fact) => fact.from && fact.value && ahead.get(keyOf(fact))?.value !== known.get(keyOf(fact))?.value,
  );
  const days = [...new Set(coming.flatMap(({ from }) => from ?? []))].sort();
  return days.map((day) => ({ day, facts: coming.filter(({ from }) => from === day) }));
}
