import { APPLICANT } from '../../interfaces/condition';
import type { EvaluatedDraft, Knowledge, KnownFact, KnownFacts } from '../../interfaces/household';
import type { Scope, Screen, Step } from '../../interfaces/interview';
import { joinValues, splitValues } from '../form/items';
import { isTakenOver } from '../form/navigation';
import { keyOf } from '../form/scope';
import { applicantName } from '../text/wording';
import { asTheyComeTrue, withEntriesSince, type DatedFact } from './announced';
import { valueFromNowOn } from './ended';
import { haveSameApplicant, identityOf } from './samePerson';

/** When an optional question was seen and left empty. A number that someone lacked may have arrived since. */
function leftEmptyAt({ question, stored }: Step, screen: Screen, { draft }: EvaluatedDraft): string | undefined {
  if (question.required || question.waivers?.includes('notOwned') || stored?.value || stored?.waiver) return undefined;
  // A screen that was passed by after the review has not been seen.
  if (!stored && isTakenOver(screen)) return undefined;
  const neighbour = screen.steps.find((step) => step.stored)?.stored;
  return (stored ?? neighbour)?.updatedAt ?? (draft.status === 'complete' ? draft.createdAt : undefined);
}

/** `idOf` gives the id under which the household knows an entry. A waiver is no fact, nor is an assumption. */
function factsIn(evaluated: EvaluatedDraft, idOf: (entryId: string) => string): KnownFact[] {
  const { interview } = evaluated;
  return interview.screens.flatMap((screen) =>
    screen.steps.flatMap((step): KnownFact | [] => {
      const { question, scope, stored } = step;
      const value = valueFromNowOn(interview, step);
      const at = value ? stored?.updatedAt : leftEmptyAt(step, screen, evaluated);
      if (!at || question.lasts === 'never' || stored?.assumed) return [];
      const holdsIds = question.type === 'list' || question.optionsFrom;
      const isListed = scope.list && scope.entryId !== APPLICANT;
      const holder = scope.parent?.entryId;
      return {
        questionId: question.id,
        entryId: scope.entryId && idOf(scope.entryId),
        owner: scope.list && isListed ? { questionId: scope.list.id, entryId: holder && idOf(holder) } : undefined,
        value: holdsIds ? value.split(',').map(idOf).join(',') : value,
        shownOptions: question.type === 'multi' ? step.options?.map(idOf) : undefined,
        at,
        source: { interview, step },
      };
    }),
  );
}

/** Each option counts as it was last shown, whichever form showed it. */
function withEarlierTicks(fact: KnownFact, earlier: KnownFact | undefined): KnownFact {
  const { shownOptions } = fact;
  if (!shownOptions || !earlier?.shownOptions) return fact;
  const kept = splitValues(earlier.value).filter((option) => !shownOptions.includes(option));
  return {
    ...fact,
    value: joinValues([...splitValues(fact.value), ...kept]),
    shownOptions: [...new Set([...shownOptions, ...earlier.shownOptions])],
  };
}

/** All that a household's drafts say, oldest first. Of equally recent answers, that of the later draft comes last. */
export function factsInOrder(drafts: readonly EvaluatedDraft[]): DatedFact[] {
  const latestFirst = [...drafts].reverse().sort((a, b) => b.draft.updatedAt.localeCompare(a.draft.updatedAt));
  const named = latestFirst.find(({ interview }) => applicantName(interview));
  const ids = new Map<string, string>();
  const facts = latestFirst
    .filter(({ interview }) => !named || haveSameApplicant(interview, named.interview))
    .flatMap((evaluated) =>
      factsIn(evaluated, (entryId) => {
        const entry = evaluated.interview.entries.get(entryId);
        const identity = entry && entryId !== APPLICANT && identityOf(entry);
        if (!identity) return entryId;
        if (!ids.has(identity)) ids.set(identity, entryId);
        return ids.get(identity) ?? entryId;
      }).reverse(),
    );
  return asTheyComeTrue(facts.reverse().sort((a, b) => a.at.localeCompare(b.at)));
}

const isNamedInFull = ({ list, steps }: Scope) => list?.entryName?.every((id) => steps.get(id)?.value);

function latestOf(facts: DatedFact[]): KnownFacts {
  const named = new Map(
    facts.flatMap(({ entryId, source: { step } }) => (isNamedInFull(step.scope) ? [[entryId, step.scope]] : [])),
  );
  const known = new Map<string, KnownFact>();
  for (const fact of facts) {
    const earlier = known.get(keyOf(fact));
    const latest = withEarlierTicks(withEntriesSince(fact, earlier), earlier);
    known.set(keyOf(fact), { ...latest, namedAs: named.get(fact.entryId) });
  }
  return known;
}

/** What a household's drafts know between them. */
export function knowledgeOf(drafts: readonly EvaluatedDraft[]): Knowledge {
  const facts = factsInOrder(drafts);
  return { known: latestOf(facts.filter(({ from }) => !from)), ahead: latestOf(facts) };
}
