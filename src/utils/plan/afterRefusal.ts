import dayjs from 'dayjs';
import type { EvaluatedDraft } from '../../interfaces/household';
import type { Decision, PlanFile, PlanRule, PlanStep } from '../../interfaces/plan';
import { decisionOn, stateOf } from './decisions';
import { holdsInAny, latestFirst, latestOf } from './drafts';

/** § 28 SGB X. No other benefit counts back once these months have followed that in which a refusal became final. */
const MONTHS_TO_CATCH_UP = 6;

const monthEndAfter = (day: string, months: number): string =>
  dayjs(day).add(months, 'month').endOf('month').format('YYYY-MM-DD');

const canStillCountBack = ({ date, dueOn = date }: Decision, today: string): boolean =>
  today <= monthEndAfter(dueOn, MONTHS_TO_CATCH_UP);

/** The refusal that a form can take the place of: the earliest, unless the form was itself under way at the time. */
export function refusalReplacedBy(
  { templateId, instead }: PlanRule,
  household: readonly EvaluatedDraft[],
  decisions: readonly Decision[],
  today: string,
): Decision | undefined {
  if (!instead || holdsInAny(household, instead.unless)) return undefined;
  if (instead.when && !holdsInAny(household, instead.when)) return undefined;
  // An office's letter does not say which of its forms it decides, so the one last handed in there counts.
  const lastSent = (forms: string[]) =>
    latestFirst(household).find((draft) => draft.handedInOn && forms.includes(draft.templateId));
  const standing = (form: string) => {
    const sent = lastSent(decisions.find(({ forms }) => forms.includes(form))?.forms ?? [form]);
    return { sent, decision: decisionOn(form, sent, decisions) };
  };
  const [refusal] = instead.of
    .flatMap((form) => standing(form).decision ?? [])
    .filter((one) => one.state === 'refused' && canStillCountBack(one, today))
    .sort((a, b) => a.date.localeCompare(b.date));
  if (!refusal) return undefined;

  const { sent, decision } = standing(templateId);
  const since = sent?.handedInOn ?? decision?.date;
  if (decision?.state === 'refused' && canStillCountBack(decision, today)) return undefined;
  const endedOn = decision?.state === 'refused' ? decision.date : (decision?.awardEndsOn ?? sent?.awardEndsOn);
  return !since || since >= refusal.date || (endedOn && endedOn < refusal.date) ? refusal : undefined;
}

/** The letter that asks a form's office to count back to the refused application. */
export function backdatingStep(
  letter: PlanFile['backdating'],
  { templateId, instead }: PlanRule,
  { date, dueOn = date }: Decision,
  household: readonly EvaluatedDraft[],
  today: string,
): PlanStep[] {
  if (!instead) return [];
  const { office, from, months } = instead.backdating;
  const toOffice = household.filter(
    ({ draft, interview: { root, template } }) =>
      draft.createdAt >= date && root.steps.get(template.letter?.aboutIn ?? '')?.value === office,
  );
  const draft = latestOf(letter.templateId, toOffice);
  const state = draft ? stateOf(draft, []) : 'open';
  const due = monthEndAfter(from === 'letter' ? date : dueOn, months);
  // The day is the safe one, and the real one can lie in the month after it.
  if (!draft && today > monthEndAfter(due, 1)) return [];
  const lastDay = due >= today && !draft?.handedInOn ? due : undefined;
  const start = { about: office, date, dueOn: lastDay };
  return [{ ...letter, draft, state, lastDay, backdates: { templateId, start } }];
}
