import { weakMapMemoize } from 'reselect';
import { NONE } from '../../interfaces/question';
import type { FormTemplate, Group, Item, Question } from '../../interfaces/template';

export const isQuestion = (item: Item): item is Question => 'id' in item;

export function flattenQuestions(items: Item[]): Question[] {
  return items.flatMap((item) => [...(isQuestion(item) ? [item] : []), ...flattenQuestions(item.questions ?? [])]);
}

export const questionIdsIn = weakMapMemoize(({ questions }: Group<Item>): string[] =>
  flattenQuestions(questions).map(({ id }) => id),
);

export const questionsById = weakMapMemoize((template: FormTemplate): ReadonlyMap<string, Question> => {
  const questions = flattenQuestions(template.sections.flatMap((section) => section.questions));
  const byId = new Map<string, Question>();
  for (const question of questions) {
    // Each place may offer other options, as a relation does at home and elsewhere.
    const options = question.options && [...new Set([...(byId.get(question.id)?.options ?? []), ...question.options])];
    byId.set(question.id, { ...question, options });
  }
  return byId;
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
