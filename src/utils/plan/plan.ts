import type { Condition } from '../../interfaces/condition';
import type { FormDraft } from '../../interfaces/draft';
import type { EvaluatedDraft } from '../../interfaces/household';
import type { Decision, PlanRule, PlanState, PlanStep } from '../../interfaces/plan';
import { judge } from '../form/conditions';
import { YES } from '../form/verdict';

function stateOf(
  { templateId, awardEndsOn, handedInOn, status }: FormDraft,
  decisions: readonly Decision[],
): PlanState {
  if (!handedInOn) return status === 'complete' ? 'ready' : 'begun';
  const [latest] = decisions
    .filter(({ forms, date }) => forms.includes(templateId) && date >= handedInOn)
    .sort((a, b) => b.date.localeCompare(a.date));
  return latest?.state ?? (awardEndsOn ? 'awarded' : 'handedIn');
}

export const isToDo = ({ state }: PlanStep): boolean => state === 'open' || state === 'begun' || state === 'ready';

const isSent = ({ state }: PlanStep) => state === 'handedIn' || state === 'awarded';

/** A preselected No that the user has not seen points to nothing. */
const holdsInAny = (drafts: readonly EvaluatedDraft[], conditions: Condition[] | undefined) =>
  !!conditions && drafts.some(({ interview }) => judge(interview, interview.root, conditions) === YES);

function isPointedTo({ when, askedIn, unless }: PlanRule, household: readonly EvaluatedDraft[]): boolean {
  const asking = household.filter(({ draft }) => askedIn?.includes(draft.templateId) ?? true);
  return holdsInAny(asking, when) && !holdsInAny(household, unless);
}

/**
 * A household's applications: those begun, those chosen in its estimate, those that its answers point to, and what
 * follows from an award. What is to do comes first. Empty while it would only repeat the list of drafts.
 */
export function planOf(
  rules: readonly PlanRule[],
  household: readonly EvaluatedDraft[],
  decisions: readonly Decision[] = [],
): PlanStep[] {
  const latestFirst = household.map(({ draft }) => draft).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const estimates = household.filter(({ draft }) => draft.estimate);
  const chosen = latestFirst.find((draft) => draft.estimate)?.estimate?.outcomes;
  const steps: PlanStep[] = [];

  function stateBeforeDraft(rule: PlanRule): PlanState | undefined {
    const { id, follows, when, awardedIf } = rule;
    if (!follows) return chosen?.includes(id) || isPointedTo(rule, household) ? 'open' : undefined;
    if (when && !isPointedTo(rule, household)) return undefined;
    const causes = steps.filter(({ templateId, state }) => follows.includes(templateId) && state !== 'refused');
    if (causes.some(({ state }) => state === 'awarded') || holdsInAny(estimates, awardedIf)) return 'open';
    return causes.some((cause) => chosen !== undefined || isSent(cause)) ? 'later' : undefined;
  }

  for (const rule of rules) {
    const draft = latestFirst.find(({ templateId }) => templateId === rule.templateId);
    const state = draft ? stateOf(draft, decisions) : stateBeforeDraft(rule);
    if (state) steps.push({ ...rule, draft, state });
  }
  if (!chosen && steps.every(({ draft, state }) => draft && state !== 'refused')) return [];
  const rank = (step: PlanStep) => (isToDo(step) ? 0 : step.state === 'later' ? 2 : 1);
  return steps.sort((a, b) => rank(a) - rank(b));
}
