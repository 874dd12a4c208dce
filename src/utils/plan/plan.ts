import type { Condition } from '../../interfaces/condition';
import type { FormDraft } from '../../interfaces/draft';
import type { EvaluatedDraft } from '../../interfaces/household';
import type { PlanRule, PlanState, PlanStep } from '../../interfaces/plan';
import { judge } from '../form/conditions';
import { isYes, YES } from '../form/verdict';

function stateOf({ awardEndsOn, handedInOn, status }: FormDraft): PlanState {
  if (awardEndsOn) return 'awarded';
  if (handedInOn) return 'handedIn';
  return status === 'complete' ? 'ready' : 'begun';
}

export const isToDo = ({ state }: PlanStep): boolean => state === 'open' || state === 'begun' || state === 'ready';

const isSent = ({ state }: PlanStep) => state === 'handedIn' || state === 'awarded';

/**
 * A household's applications: those begun, those chosen in its estimate, those that its answers point to, and what
 * follows from an award. What is to do comes first. Empty while it would only repeat the list of drafts.
 */
export function planOf(rules: readonly PlanRule[], household: readonly EvaluatedDraft[]): PlanStep[] {
  const latestFirst = household.map(({ draft }) => draft).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const estimate = latestFirst.find((draft) => draft.estimate)?.estimate;
  const verdicts = (conditions: Condition[]) =>
    household.map(({ interview }) => judge(interview, interview.root, conditions));
  const isPointedTo = ({ when, unless }: PlanRule) =>
    !!when && verdicts(when).includes(YES) && !(unless && verdicts(unless).some(isYes));

  const steps: PlanStep[] = [];
  for (const rule of rules) {
    const draft = latestFirst.find(({ templateId }) => templateId === rule.templateId);
    const causes = steps.filter((step) => rule.follows?.includes(step.templateId) && (estimate ?? isSent(step)));
    if (draft) steps.push({ ...rule, draft, state: stateOf(draft) });
    else if (!rule.follows) {
      if (estimate?.outcomes.includes(rule.id) || isPointedTo(rule)) steps.push({ ...rule, draft, state: 'open' });
    } else if (causes.length > 0 && (!rule.when || isPointedTo(rule))) {
      steps.push({ ...rule, draft, state: causes.some(({ state }) => state === 'awarded') ? 'open' : 'later' });
    }
  }
  if (!estimate && steps.every(({ draft }) => draft)) return [];
  const rank = (step: PlanStep) => (isToDo(step) ? 0 : isSent(step) ? 1 : 2);
  return steps.sort((a, b) => rank(a) - rank(b));
}
