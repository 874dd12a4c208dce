import { expect, test } from 'vitest';
import { interviewOf, stepsOf } from '../../../tests/support/templates';
import { assembleTemplate } from './assembleTemplate';
import { selectMissing } from './selectors';
import { brokenRules } from './rules';
import { stepKey } from './scope';

const library = {
  questions: {
    sources: { type: 'multi', options: ['pension', 'rent', 'grant'], optionGroups: { state: ['pension', 'grant'] } },
    past: { type: 'multi', optionsOf: { questionId: 'sources' } },
    incomes: { type: 'list', min: 1 },
    kind: { type: 'choice', optionsOf: { questionId: 'sources', ticked: true } },
  },
  rules: { amountMissing: { at: 'incomes', leavesOut: 'kind', blocks: true } },
};
const questions = [
  { id: 'sources', required: true },
  { id: 'incomes', required: true, questions: [{ id: 'kind', required: true }] },
  { id: 'past', required: false },
];
const template = assembleTemplate({ id: 'test', version: 1, sections: [] }, [{ id: 's', questions }], [library], {});
const stepOf = (values, id) => stepsOf(interviewOf(template, values)).find(({ question }) => question.id === id);
const missing = (values) => selectMissing(interviewOf(template, values)).map(stepKey);

test('a fact borrows all options with their groups', () => {
  const { options, question } = stepOf({ sources: 'rent' }, 'past');
  expect([options, question.optionGroups]).toEqual([['pension', 'rent', 'grant'], { state: ['pension', 'grant'] }]);
});

test('an entry picks among the ticks', () =>
  expect(stepOf({ sources: 'pension,grant', incomes: 'a' }, 'kind').options).toEqual(['pension', 'grant']));

test('a list is refused until every tick has an entry', () => {
  const twoPensions = { sources: 'pension,grant', incomes: 'a,b', 'a/kind': 'pension', 'b/kind': 'pension' };
  expect(missing(twoPensions)).toEqual(['/incomes']);
  expect(missing({ ...twoPensions, 'b/kind': 'grant' })).toEqual([]);
});

test('no tick is missed while an entry has yet to pick', () => {
  const doubted = (values) => {
    const interview = interviewOf(template, { sources: 'pension,rent', incomes: 'a', ...values });
    return stepsOf(interview).flatMap((step) => brokenRules(interview, step)).length;
  };
  expect([doubted({}), doubted({ 'a/kind': 'rent' })]).toEqual([0, 1]);
});
