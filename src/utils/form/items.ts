import { weakMapMemoize } from 'reselect';
import { NONE } from '../../interfaces/question';
import type { FormTemplate, Item, Question } from '../../interfaces/template';

export const isQuestion = (item: Item): item is Question => 'id' in item;

export function flattenQuestions(items: Item[]): Question[] {
  return items.flatMap((item) => [...(isQuestion(item) ? [item] : []), ...flattenQuestions(item.questions ?? [])]);
}

export const questionsById = weakMapMemoize((template: FormTemplate): ReadonlyMap<string, Question> => {
  const questions = flattenQuestions(template.sections.flatMap((section) => section.questions));
  return new Map(questions.map((question) => [question.id, question]));
});

const YES_NO = ['no', 'yes'];

export const fixedOptions = weakMapMemoize((question: Question): readonly string[] =>
  question.type === 'yesno'
    ? YES_NO
    : (question.options ?? []).map((option) => (typeof option === 'string' ? option : option.value)),
);

export const defaultOf = (question: Question): string | undefined =>
  question.default ?? (question.type === 'yesno' ? 'no' : undefined);

/** The ticked options of a tick-all answer, or the entry ids of a list. */
export const splitValues = (value: string | undefined): string[] => (!value || value === NONE ? [] : value.split(','));

export const joinValues = (values: readonly string[]): string => values.join(',') || NONE;

export const isCountry = ({ format }: Question): boolean => format === 'country' || format === 'nationality';
