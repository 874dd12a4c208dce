import { weakMapMemoize } from 'reselect';
import type { Doubt, Interview, Step } from '../../interfaces/interview';
import { TODAY, type Limit, type Rule } from '../../interfaces/rule';
import type { FormTemplate, Question } from '../../interfaces/template';
import { monthsLater } from '../dates/months';
import { judge } from './conditions';
import { entryFor, findStep } from './scope';
import { YES } from './verdict';

type WordedRule = Omit<Rule, 'at'> & { textKey: string };

/** A fact's `atLeast` and `atMost` are rules with a general wording. */
function boundsOf({ type, atLeast, atMost }: Question): WordedRule[] {
  const kind = type === 'date' ? 'Date' : 'Amount';
  return [
    ...(atLeast ? [{ below: atLeast, textKey: `input.below${kind}` }] : []),
    ...(atMost ? [{ above: atMost, textKey: `input.above${kind}` }] : []),
  ];
}

const rulesAt = weakMapMemoize((template: FormTemplate, question: Question): WordedRule[] => [
  ...Object.entries(template.rules ?? {})
    .filter(([, { at }]) => [at].flat().includes(question.id))
    .map(([id, rule]) => ({ ...rule, textKey: `rules.${id}` })),
  ...boundsOf(question),
]);

function resolve(interview: Interview, step: Step, limit: Limit): { value?: string; other?: Step } {
  if (limit === TODAY) return { value: interview.today };
  const {
    questionId,
    for: target,
    years,
    months,
  } = typeof limit === 'string' ? ({ questionId: limit } as Exclude<Limit, string>) : limit;
  const scope = target ? entryFor(interview, step.scope, target) : step.scope;
  const other = scope && findStep(scope, questionId);
  if (!other?.value || other === step) return {};
  if (months) return { other, value: monthsLater(other.value, months) };
  return { other, value: years ? other.value.replace(/^\d{4}/, (year) => String(Number(year) + years)) : other.value };
}

/** Dates are compared only as far as both are known: a month with a day by the month alone. */
function order({ type }: Question, value: string, limit: string): number {
  if (type !== 'date') return Number(value) - Number(limit);
  const known = Math.min(...[value, limit].map((date) => date.replace(/(-00)+$/, '').length));
  return value.slice(0, known).localeCompare(limit.slice(0, known));
}

function isRepeated(interview: Interview, step: Step): boolean {
  const asked = interview.screens.flatMap((screen) => screen.steps);
  const first = asked.find((other) => other.question.id === step.question.id && other.value === step.value);
  return first !== undefined && first.scope.entryId !== step.scope.entryId;
}

function leavesOut({ entries = [] }: Step, questionId: string, except: string[] = []): boolean {
  const picks = entries.flatMap((entry) => entry.steps.get(questionId) ?? []);
  // An entry that is still being filled in may be the one.
  if (picks.some(({ value }) => value === undefined)) return false;
  return (
    picks[0]?.options?.some((option) => !except.includes(option) && picks.every(({ value }) => value !== option)) ??
    false
  );
}

function doubtFrom(interview: Interview, step: Step, value: string, rule: WordedRule): Doubt | undefined {
  if (judge(interview, step.scope, rule.when) !== YES) return undefined;
  if (rule.repeated && !isRepeated(interview, step)) return undefined;
  if (rule.leavesOut && !leavesOut(step, rule.leavesOut, rule.except)) return undefined;
  const doubt: Doubt = { step, textKey: rule.textKey, blocks: rule.blocks === true };
  for (const [limit, side] of [[rule.below, -1] as const, [rule.above, 1] as const]) {
    if (!limit) continue;
    const { value: bound, other } = resolve(interview, step, limit);
    if (!bound || Math.sign(order(step.question, value, bound)) !== side) return undefined;
    doubt.other = other;
  }
  return doubt;
}

/** The plausibility rules that an answer breaks. */
export function brokenRules(interview: Interview, step: Step): Doubt[] {
  const { value } = step;
  if (!value) return [];
  return rulesAt(interview.template, step.question).flatMap((rule) => doubtFrom(interview, step, value, rule) ?? []);
}

export const isBlocked = (interview: Interview, step: Step): boolean =>
  rulesAt(interview.template, step.question).some((rule) => rule.blocks) &&
  brokenRules(interview, step).some((doubt) => doubt.blocks);
