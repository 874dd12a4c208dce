import type { Answer } from '../../interfaces/draft';
import { NONE } from '../../interfaces/question';
import type { Question } from '../../interfaces/template';
import { fixedOptions, joinValues, splitValues } from './items';
import { maxLengthOf, rangeOf } from './limits';

function fitsNumber(question: Question, value: string): boolean {
  const { min, max } = rangeOf(question);
  const shape = question.format === 'whole' ? /^-?\d+$/ : /^-?\d+(\.\d+)?$/;
  return shape.test(value) && Number(value) >= min && Number(value) <= max;
}

function fitsDate(question: Question, value: string, today: string): boolean {
  const shape = question.format === 'month' ? /^\d{4}-\d\d$/ : /^\d{4}-\d\d-\d\d$/;
  const partial = value.endsWith('-00');
  return (
    shape.test(value) && (!partial || question.format === 'birthDate') && (!!question.allowFuture || value <= today)
  );
}

function validTicks(question: Question, answer: Answer, options: readonly string[]): string | undefined {
  const ticked = splitValues(answer.value);
  const lostAnOption = !question.optionsFrom && ticked.some((value) => !fixedOptions(question).includes(value));
  const gainedAnOption = options.some((option) => answer.shownOptions?.includes(option) === false);
  const value = joinValues(options.filter((option) => ticked.includes(option)));
  return lostAnOption || gainedAnOption || (value === NONE && question.min) ? undefined : value;
}

/** A stored answer's value if the question still takes it; empty if it is waived. */
export function validValue(
  question: Question,
  answer: Answer,
  options: readonly string[],
  today: string,
): string | undefined {
  const { value, waiver } = answer;
  if (answer.reopened) return undefined;
  if (waiver) return question.waivers?.includes(waiver) ? '' : undefined;
  if (value === '') return undefined;
  const when = (fits: boolean) => (fits ? value : undefined);
  switch (question.type) {
    case 'yesno':
    case 'choice':
      return when(options.includes(value));
    case 'multi':
      return validTicks(question, answer, options);
    case 'list':
      return when(splitValues(value).length >= rangeOf(question).min);
    case 'text':
      return when(value.length <= maxLengthOf(question));
    case 'number':
    case 'currency':
      return when(fitsNumber(question, value));
    case 'date':
      return when(fitsDate(question, value, today));
  }
}
