import type { EvaluatedDraft } from '../../interfaces/household';
import type { Decision, PlanFile, PlanRule, PlanState, PlanStep } from '../../interfaces/plan';
import { scopesFor } from '../form/conditions';
import { backdatingStep, refusalReplacedBy } from './afterRefusal';
import { decisionOn, stateOf } from './decisions';
import { holdsInAny, latestFirst, latestOf } from './drafts';

export const isToDo = ({ state }: PlanStep): boolean => state === 'open' || state === 'begun' || state === 'ready';

const SHOWN_AT_FIRST = 3;

/** A last day is never folded away, nor is what comes next once nothing is to do. */
export function shownAtFirst(steps: PlanStep[]): PlanStep[] {
  const toDo = steps.filter(isToDo).length;
  const onlyWaits = toDo === 0 && steps.some(({ state }) => state === 'later');
  return onlyWaits ? steps : steps.slice(0, Math.max(SHOWN_AT_FIRST, toDo));
}

const isSent = ({ state }: PlanStep) => state === 'handedIn' || state === 'awarded';

function isPointedTo({ when, askedIn, unless }: PlanRule, household: readonly EvaluatedDraft[]): boolean {
  const asking = household.filter(({ draft }) => askedIn?.includes(draft.templateId) ?? true);
  return holdsInAny(asking, when) && !holdsInAny(household, unless);
}

function hasNewcomer({ templateId, newcomers }: PlanRule, household: readonly EvaluatedDraft[]): boolean {
  const own = household.filter(({ draft }) => draft.templateId === templateId);
  return household
    .filter(({ draft }) => newcomers?.askedIn.includes(draft.templateId))
    .flatMap(({ interview }) => scopesFor(interview, interview.root, newcomers ?? {}))
    .some(({ entryId = '' }) => !own.some(({ interview }) => interview.entries.has(entryId)));
}

/**
 * A household's applications: those begun, those chosen in its estimate, those that its answers or a refusal point to,
 * and what follows from an award. What is to do comes first. Empty while it would only repeat the list of drafts.
 */
export function planOf(
  file: PlanFile,
  household: readonly EvaluatedDraft[],
  decisions: readonly Decision[],
  today: string,
): PlanStep[] {
  const estimates = household.filter(({ draft }) => draft.estimate);
  const [estimate] = latestFirst(estimates);
  const chosen = estimate?.estimate?.outcomes;
  const steps: PlanStep[] = [];

  // A letter kept since the estimate shows that its step was taken without the app.
  const since = decisions.filter(({ keptAt }) => keptAt >= (estimate?.createdAt ?? ''));

  function isAwardedSince(templateId: string): boolean {
    const draft = latestOf(templateId, household);
    const isLater = draft && draft.createdAt >= (estimate?.createdAt ?? '');
    return (isLater ? stateOf(draft, decisions) : decisionOn(templateId, undefined, since)?.state) === 'awarded';
  }

  function stateBeforeDraft(rule: PlanRule): PlanState | undefined {
    const { id, templateId, instead, follows, when, awardedIf } = rule;
    if (!follows && chosen?.includes(id)) {
      const decided = instead && decisionOn(templateId, undefined, since)?.state;
      return decided ?? (instead?.of.some(isAwardedSince) ? undefined : 'open');
    }
    if (!follows) return isPointedTo(rule, household) ? 'open' : undefined;
    if (when && !isPointedTo(rule, household)) return undefined;
    const causes = steps.filter((step) => follows.includes(step.templateId) && step.state !== 'refused');
    if (causes.some(({ state }) => state === 'awarded') || holdsInAny(estimates, awardedIf)) return 'open';
    return causes.some((cause) => chosen !== undefined || isSent(cause)) ? 'later' : undefined;
  }

  for (const rule of file.steps) {
    const refusal = refusalReplacedBy(rule, household, decisions, today);
    const latest = latestOf(rule.templateId, household);
    const isNewlyNeeded = hasNewcomer(rule, household);
    const isBygone = latest?.handedInOn && (isNewlyNeeded || latest.handedInOn < (refusal?.date ?? ''));
    const draft = isBygone ? undefined : latest;
    const state = draft ? stateOf(draft, decisions) : refusal || isNewlyNeeded ? 'open' : stateBeforeDraft(rule);
    if (state) steps.push({ ...rule, draft, state });
    if (refusal) steps.push(...backdatingStep(file.backdating, rule, refusal, household, today));
  }
  if (!chosen && steps.every(({ draft, state }) => draft && state !== 'refused')) return [];
  const rank = (step: PlanStep) => (isToDo(step) ? 0 : step.state === 'later' ? 2 : 1);
  return steps.sort((a, b) => rank(a) - rank(b));
}
