import { v5 as uuidFrom } from 'uuid';
import type { Change, FormDraft } from '../../interfaces/draft';
import type { EvaluatedDraft } from '../../interfaces/household';
import type { Interview, Step } from '../../interfaces/interview';
import { positionOf, stepKey } from '../form/scope';
import { factsInOrder } from './knownFacts';
import { asAnsweredLater, type LaterFact } from './newerValue';
import { mayBeAnothers } from './otherPersons';
import { haveSameApplicant, matchScopes } from './samePerson';

export interface Difference {
  own: Step;
  /** The same step with the newer value, which is empty where a part was left out. */
  newer: Step;
}

/** The parts of one thing, such as an address, for which another draft has newer values. They are taken together. */
export interface NewerAnswer {
  /** Tells these values from any others without holding them. */
  fingerprint: string;
  source: FormDraft | undefined;
  differences: [Difference, ...Difference[]];
  /** None for a list, since adding or removing an entry needs its screen. */
  changes: Change[];
  /** A part is left of which the newer draft says nothing, as an old BIC beside a new IBAN. */
  needsScreen: boolean;
}

/** An estimate's values are rough, and a draft may have been filled in for a friend. */
const canCorrect = (own: EvaluatedDraft, { draft, interview }: EvaluatedDraft) =>
  draft.id !== own.draft.id &&
  draft.householdId === own.draft.householdId &&
  !draft.estimate &&
  haveSameApplicant(interview, own.interview);

/** What a notice reports still names the job that ends, and an answer left for the paper cannot be wrong here. */
const isCompared = ({ template }: Interview, { question, stored }: Step) =>
  !question.dated && stored?.waiver !== 'onPaper' && !template.letter?.asksAgain?.includes(question.id);

/** For each step of a draft, what the other drafts have said of it since it was answered. */
function laterFacts(own: EvaluatedDraft, others: EvaluatedDraft[]): Map<Step, LaterFact[]> {
  const facts = factsInOrder([own, ...others]);
  const givenAt = new Map(facts.map(({ source, at }) => [source.step, at]));
  const matchesIn = new Map(others.map(({ interview }) => [interview, matchScopes(own.interview, interview)]));
  const later = new Map<Step, LaterFact[]>();
  for (const fact of facts.filter(({ from }) => !from)) {
    const matches = matchesIn.get(fact.source.interview);
    const step = matches?.get(fact.source.step.scope)?.steps.get(fact.questionId);
    if (!matches || !step || !isCompared(own.interview, step) || mayBeAnothers(fact, step.question, facts)) continue;
    // A question that is still open is named as missing, or will be asked.
    const since = givenAt.get(step) ?? (step.value === undefined ? undefined : step.stored?.updatedAt);
    if (since && fact.at > since) later.set(step, [...(later.get(step) ?? []), { ...fact, matches }]);
  }
  return later;
}

/** A list stands alone, and the other questions of a screen go by whom they are about. */
function partsOf({ screens }: Interview): Step[][] {
  const parts = new Map<string, Step[]>();
  for (const [index, { steps }] of screens.entries()) {
    for (const step of steps) {
      const key = step.entries ? stepKey(step) : `${index} ${step.scope.entryId ?? ''}`;
      parts.set(key, [...(parts.get(key) ?? []), step]);
    }
  }
  return [...parts.values()];
}

function changeOf({ own, newer: { value } }: Difference): Change {
  const shownOptions = own.question.type === 'multi' ? [...(own.options ?? [])] : undefined;
  return { ...positionOf(own), reply: value ? { value, shownOptions, takenOver: own.stored?.takenOver } : undefined };
}

const isText = ({ question, value }: Step) => question.type === 'text' && !!value;

/** Where a draft that has not been handed in differs from what its household has said since, and the user has not chosen yet. */
export function newerAnswers(own: EvaluatedDraft, drafts: readonly EvaluatedDraft[]): NewerAnswer[] {
  const { draft, interview } = own;
  if (draft.handedInOn) return [];
  const others = drafts.filter((other) => canCorrect(own, other));
  const later = laterFacts(own, others);

  return partsOf(interview).flatMap((steps): NewerAnswer | [] => {
    const compared = steps.flatMap((step): Difference | [] => {
      const newer = asAnsweredLater(interview, step, later.get(step) ?? []);
      return newer ? { own: step, newer } : [];
    });
    const [first, ...more] = compared.filter((one) => one.newer.value !== (one.own.value ?? ''));
    if (!first) return [];
    const differences: NewerAnswer['differences'] = [first, ...more];
    // An optional detail that was merely skipped later corrects nothing.
    const given = differences.find(({ newer }) => newer.value);
    const values = differences.map(({ newer }) => [stepKey(newer), newer.value]);
    const fingerprint = uuidFrom(JSON.stringify(values), uuidFrom.URL);
    if (!given || draft.declined?.includes(fingerprint)) return [];

    const from = later.get(given.own)?.slice(-1)[0]?.source.interview;
    const isList = first.own.entries !== undefined;
    const leavesText = steps.some((step) => isText(step) && !compared.some((one) => one.own === step));
    return {
      fingerprint,
      source: others.find((other) => other.interview === from)?.draft,
      differences,
      changes: isList ? [] : differences.map(changeOf),
      needsScreen: isList || (leavesText && differences.some((one) => isText(one.own))),
    };
  });
}
