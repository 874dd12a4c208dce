import type { FormDraft } from '../../interfaces/draft';
import type { Decision, PlanState } from '../../interfaces/plan';

/**
 * What stands decided on a form, since its draft was handed in. An office that refuses something while its award runs
 * has refused another request, such as a loan.
 */
export function decisionOn(templateId: string, draft: FormDraft | undefined, all: readonly Decision[]) {
  const since = draft?.handedInOn ?? '';
  const own = all
    .filter(({ forms, date }) => forms.includes(templateId) && date >= since)
    .sort((a, b) => b.date.localeCompare(a.date));
  const [latest] = own;
  const running = own.find(
    ({ state, awardEndsOn = draft?.awardEndsOn }) =>
      state === 'awarded' && (!awardEndsOn || awardEndsOn >= (latest?.date ?? '')),
  );
  return running ?? latest;
}

export function stateOf(draft: FormDraft, decisions: readonly Decision[]): PlanState {
  if (!draft.handedInOn) return draft.status === 'complete' ? 'ready' : 'begun';
  return decisionOn(draft.templateId, draft, decisions)?.state ?? (draft.awardEndsOn ? 'awarded' : 'handedIn');
}
