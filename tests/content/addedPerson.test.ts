import { expect, test } from 'vitest';
import { evaluate } from '../../src/utils/form/evaluate';
import { splitValues } from '../../src/utils/form/items';
import { screenAfterWhole, screenIndexOf } from '../../src/utils/form/navigation';
import { runHousehold, TODAY } from '../support/households';
import { answered, stepsOf } from '../support/templates';

async function withOneMore(householdId, formId, relation, birthDate) {
  const { template, index, interview: whole } = await runHousehold(householdId, formId);
  const people = [...splitValues(whole.root.steps.get('people').value), 'new'].join();
  const person = {
    'new/relation': relation,
    'new/firstName': 'Kim',
    'new/lastName': 'Tal',
    'new/birthDate': birthDate,
  };
  const interview = evaluate(template, answered(template, { people, ...person }, index), TODAY);
  const askedAgain = stepsOf(interview).filter(({ stored, value }) => stored && value === undefined);
  return { whole, interview, askedAgain: askedAgain.map(({ question }) => question.id) };
}

test.each([
  ['single', 'jobcenter-first'],
  ['single-mother', 'jobcenter-first'],
  ['widow', 'grundsicherung'],
  ['pensioner-munich', 'wohngeld'],
])('a partner for %s in %s reopens nothing about the building or the children', async (householdId, formId) => {
  const { askedAgain } = await withOneMore(householdId, formId, 'partner', '1985-01-01');
  const settled = ['heaterKinds', 'hotWaterSources', 'otherAreaUses', 'rentIncludes', 'childrenWithIncome'];
  expect(askedAgain.filter((id) => settled.includes(id))).toEqual([]);
});

test('what the household declared as a whole is asked again', async () => {
  const { askedAgain } = await withOneMore('working-parents', 'kinderzuschlag', 'child', '2020-01-01');
  expect(askedAgain).toEqual(expect.arrayContaining(['substantialAssets', 'supplementChildren']));
});

test('in a complete draft, Next passes by what is answered once a person has been added, and not before', async () => {
  const { whole, interview } = await withOneMore('single', 'jobcenter-first', 'partner', '1985-01-01');
  const stops = (walked) => {
    const from = screenIndexOf(walked, { questionId: 'people' });
    return new Set(walked.screens.slice(from).flatMap((_, n) => screenAfterWhole(walked, from + n, whole) ?? []));
  };
  const asksForRent = ({ steps }) => steps.some(({ question }) => question.id === 'baseRent');
  expect([...stops(whole)].some(asksForRent)).toBe(true);
  expect([...stops(interview)].filter(({ steps }) => !steps.some(({ scope }) => scope.entryId === 'new'))).toEqual([]);
});
