import type { FactCondition } from '../../interfaces/condition';
import type { Interview, Scope, Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import { amountOn } from '../dates/amounts';
import { ageInMonths } from './age';
import { defaultOf, splitValues } from './items';
import { belongsTo, scopeAsking } from './scope';
import { NO, NO_FOR_NOW, YES, YES_FOR_NOW, type Judge } from './verdict';

type Match = (step: Step, value: string, scope: Scope, interview: Interview) => boolean;

const has = (step: Step, value: string, wanted: string) =>
  value === wanted || (value.includes(wanted) && step.question.type === 'multi' && splitValues(value).includes(wanted));

function matchOf(condition: FactCondition): Match {
  if ('equals' in condition || 'oneOf' in condition) {
    const wanted = 'equals' in condition ? [condition.equals] : condition.oneOf;
    return (step, value) => wanted.some((option) => has(step, value, option));
  }
  if ('picksEntry' in condition) return (step, value, scope) => belongsTo(scope, (id) => has(step, value, id));
  if ('above' in condition) return (_, value) => value !== '' && Number(value) > condition.above;
  if ('underAmount' in condition) {
    return (_, value, __, { template, today }) =>
      value !== '' && Number(value) < amountOn(template.amounts, condition.underAmount, today);
  }
  if ('pastAge' in condition) {
    // The month in which the age is reached still counts as before it.
    return (_, value, __, { template, today }) =>
      value !== '' &&
      ageInMonths(value.slice(0, 7), today) >
        amountOn(template.amounts, condition.pastAge, `${value.slice(0, 4)}-12-31`);
  }
  if ('waived' in condition) return (step, value) => value === '' && step.stored?.waiver === condition.waived;
  if ('filled' in condition) {
    return (step, value) =>
      value === '' ? step.stored?.waiver === 'onPaper' : value !== NONE || step.question.type === 'text';
  }
  const { from = 0, under = Infinity } = condition.age;
  return (_, value, __, { today }) => {
    const years = ageInMonths(value, today) / 12;
    return value !== '' && years >= from && years < under;
  };
}

/** Judges a condition on one question's answer. */
export function factJudge(condition: FactCondition): Judge {
  const { questionId } = condition;
  const matches = matchOf(condition);
  const asksIfGiven = 'filled' in condition || 'waived' in condition;
  return (interview, scope) => {
    const asking = scopeAsking(scope, questionId);
    if (!asking) return NO;
    const step = asking.steps.get(questionId);
    if (!step) return NO_FOR_NOW;
    if (step.value !== undefined) {
      if (matches(step, step.value, scope, interview)) return YES;
      // An option that may yet be offered can be ticked as well, but leaves a single choice as it is.
      const mayGain = step.question.type === 'multi' ? step.undecidedOptions : undefined;
      return mayGain?.some((option) => matches(step, option, scope, interview)) ? NO_FOR_NOW : NO;
    }
    if (asksIfGiven && !step.question.required) return NO;
    const preset = defaultOf(step.question);
    return preset !== undefined && matches(step, preset, scope, interview) ? YES_FOR_NOW : NO_FOR_NOW;
  };
}
