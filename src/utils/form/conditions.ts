import type { Condition, FactCondition, ListRef, Repeat } from '../../interfaces/condition';
import type { Interview, Scope, Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import { ageInMonths } from './age';
import { defaultOf, splitValues } from './items';
import { belongsTo, entriesOf, entryFor, isApplicant, scopeAsking } from './scope';

/**
 * A verdict that rests on a missing answer is only "for now". That is enough to show or hide a question, but never to
 * tick a box. In this order, "and" is the minimum, "or" the maximum and "not" the mirror image.
 */
export const NO = 0;
export const NO_FOR_NOW = 1;
export const YES_FOR_NOW = 2;
export const YES = 3;
export type Verdict = number;

export const isCertain = (verdict: Verdict): boolean => verdict === YES || verdict === NO;

const certainly = (holds: boolean): Verdict => (holds ? YES : NO);

function matches(condition: FactCondition, step: Step, value: string, scope: Scope, today: string): boolean {
  const has = (wanted: string) =>
    value === wanted || (step.question.type === 'multi' && splitValues(value).includes(wanted));
  if ('equals' in condition) return has(condition.equals);
  if ('oneOf' in condition) return condition.oneOf.some(has);
  if ('picksEntry' in condition) return belongsTo(scope, has);
  if ('above' in condition) return value !== '' && Number(value) > condition.above;
  if ('waived' in condition) return value === '' && step.stored?.waiver === condition.waived;
  if ('filled' in condition) {
    if (value === '') return step.stored?.waiver === 'onPaper';
    return value !== NONE || step.question.type === 'text';
  }
  const months = ageInMonths(value, today);
  return value !== '' && months >= (condition.age.from ?? 0) * 12 && months < (condition.age.under ?? Infinity) * 12;
}

function judgeFact(interview: Interview, scope: Scope, condition: FactCondition): Verdict {
  const asking = scopeAsking(scope, condition.questionId);
  if (!asking) return NO;
  const step = asking.steps.get(condition.questionId);
  if (!step) return NO_FOR_NOW;
  if (step.value !== undefined) {
    if (matches(condition, step, step.value, scope, interview.today)) return YES;
    return step.undecidedOptions?.some((option) => matches(condition, step, option, scope, interview.today))
      ? NO_FOR_NOW
      : NO;
  }
  if (!step.question.required && ('filled' in condition || 'waived' in condition)) return NO;
  const preset = defaultOf(step.question);
  return preset !== undefined && matches(condition, step, preset, scope, interview.today) ? YES_FOR_NOW : NO_FOR_NOW;
}

function judgeSome(interview: Interview, scope: Scope, lists: ListRef, where?: Condition[], atLeast = 1): Verdict {
  const { entries, complete } = entriesOf(interview, scope, lists);
  const verdicts: Verdict[] = [];
  let certain = 0;
  for (const entry of entries) {
    const verdict = judge(interview, entry, where);
    if (verdict === YES && ++certain === atLeast) return YES;
    verdicts.push(verdict);
  }
  return Math.max(verdicts.sort((a, b) => b - a)[atLeast - 1] ?? NO, complete ? NO : NO_FOR_NOW);
}

function judgeOne(interview: Interview, scope: Scope, condition: Condition): Verdict {
  if ('questionId' in condition) return judgeFact(interview, scope, condition);
  if ('is' in condition) return judge(interview, scope, interview.template.conditions[condition.is]);
  if ('not' in condition) return YES - judgeOne(interview, scope, condition.not);
  if ('isApplicant' in condition) return certainly(isApplicant(scope));
  if ('all' in condition) return judge(interview, scope, condition.all);
  if ('some' in condition) return judgeSome(interview, scope, condition.some, condition.where, condition.atLeast);
  if ('any' in condition) {
    let verdict = NO;
    for (const part of condition.any) if (verdict < YES) verdict = Math.max(verdict, judgeOne(interview, scope, part));
    return verdict;
  }
  const entry = entryFor(interview, scope, condition.for);
  if (entry) return judge(interview, entry, condition.where);
  return isOpen(scope, condition.for) ? NO_FOR_NOW : NO;
}

/** Whether a question still waits for its answer, or for one that decides if it is asked. */
export function isOpen(scope: Scope, questionId: string): boolean {
  const asking = scopeAsking(scope, questionId);
  return asking !== undefined && asking.steps.get(questionId)?.value === undefined;
}

export function judge(interview: Interview, scope: Scope, conditions: Condition[] | undefined): Verdict {
  let verdict = YES;
  if (conditions)
    for (const part of conditions) if (verdict > NO) verdict = Math.min(verdict, judgeOne(interview, scope, part));
  return verdict;
}

export const holds = (interview: Interview, scope: Scope, conditions: Condition[] | undefined): boolean =>
  judge(interview, scope, conditions) >= YES_FOR_NOW;

/** The scopes for which something with `forEach` and `showIf` applies. */
export function scopesFor(interview: Interview, scope: Scope, { forEach, showIf }: Repeat): Scope[] {
  const candidates = forEach ? entriesOf(interview, scope, forEach).entries : [scope];
  return candidates.filter((candidate) => holds(interview, candidate, showIf));
}
