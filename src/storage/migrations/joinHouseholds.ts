import { APPLICANT } from '../../interfaces/condition';
import type { Answer } from '../../interfaces/draft';
import { IDENTIFYING_FACTS } from '../content/migrations/identity';
import type { FormerDraft } from './formerDraft';

/** Sorts names into groups as links between them turn up. A group goes by the name that was added first. */
function createGroups() {
  const parents = new Map<string, string>();
  const ranks = new Map<string, number>();
  const rankOf = (name: string) => ranks.get(name) ?? ranks.set(name, ranks.size).size - 1;
  function leaderOf(name: string): string {
    const parent = parents.get(name);
    return parent === undefined ? name : leaderOf(parent);
  }
  function link(one: string, other: string): void {
    const [a, b] = [leaderOf(one), leaderOf(other)];
    if (rankOf(a) < rankOf(b)) parents.set(b, a);
    else if (a !== b) parents.set(a, b);
  }
  return { add: rankOf, link, leaderOf };
}

const evened = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .trim();

/** Who each entry is, as far as its answers say so in full. */
function identitiesIn(answers: Answer[]): Map<string, string> {
  const facts = new Map<string, string[]>();
  for (const { entryId, questionId, value } of answers) {
    if (!entryId || !value || !IDENTIFYING_FACTS.includes(questionId)) continue;
    facts.set(entryId, [...(facts.get(entryId) ?? []), `${questionId}=${evened(value)}`]);
  }
  const whole = [...facts].filter(([, given]) => given.length === IDENTIFYING_FACTS.length);
  return new Map(whole.map(([entryId, given]) => [entryId, given.sort().join('\n')]));
}

/** Entry ids also stand in lists, in answers that pick a person, in the position and in ticked proofs. */
function renameEntries({ draft, answers }: FormerDraft, wantedId: (id: string) => string): FormerDraft {
  const taken = new Set(answers.flatMap(({ entryId = '', value }) => [entryId, ...value.split(',')]));
  const newIds = new Map<string, string>();
  for (const id of new Set(answers.flatMap(({ entryId }) => entryId ?? []))) {
    // Somebody who was entered twice in one draft stays two entries.
    if (taken.has(wantedId(id))) continue;
    taken.add(wantedId(id));
    newIds.set(id, wantedId(id));
  }
  const renamed = (id: string) => newIds.get(id) ?? id;
  const inParts = (text: string, separator: string) => text.split(separator).map(renamed).join(separator);
  return {
    draft: {
      ...draft,
      currentEntryId: draft.currentEntryId && renamed(draft.currentEntryId),
      tickedProofs: draft.tickedProofs?.map((key) => inParts(key, ':')),
    },
    answers: answers.map((answer) => ({
      ...answer,
      entryId: answer.entryId && renamed(answer.entryId),
      value: inParts(answer.value, ','),
      shownOptions: answer.shownOptions?.map(renamed),
    })),
  };
}

/**
 * Puts drafts that are linked by a take-over, or have the same applicant, into one household, and gives each person
 * one entry id in it. They may join the households of `settled` drafts, which do not change.
 */
export function joinHouseholds(drafts: FormerDraft[], settled: FormerDraft[] = []): FormerDraft[] {
  const oldestFirst = [...drafts].sort((a, b) => a.draft.createdAt.localeCompare(b.draft.createdAt));
  const all = [...settled, ...oldestFirst].map(({ draft, answers }) => ({ draft, people: identitiesIn(answers) }));

  const households = createGroups();
  for (const { draft } of all) households.add(draft.householdId);
  for (const { draft, people } of all) {
    const applicant = people.get(APPLICANT);
    for (const other of [draft.id, draft.takenOverFrom, applicant])
      if (other) households.link(draft.householdId, other);
  }

  const entries = createGroups();
  const within = (householdId: string, name: string) => `${households.leaderOf(householdId)} ${name}`;
  for (const { draft, people } of all) {
    for (const [entryId, identity] of people) {
      if (entryId !== APPLICANT) entries.link(within(draft.householdId, entryId), within(draft.householdId, identity));
    }
  }

  return drafts.map(({ draft, answers }) => {
    const householdId = households.leaderOf(draft.householdId);
    const wantedId = (id: string) => entries.leaderOf(within(householdId, id)).slice(householdId.length + 1);
    return renameEntries({ draft: { ...draft, householdId }, answers }, wantedId);
  });
}
