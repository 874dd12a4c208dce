import { describe, expect, test } from 'vitest';
import { content } from '../scripts/content/diskContent';
import catalog from '../src/storage/content/catalog.json';
import { applyChanges, listAnswers } from '../src/utils/form/answers';
import { flattenQuestions } from '../src/utils/form/items';
import { missingSteps } from '../src/utils/form/progress';
import { stepKey } from '../src/utils/form/scope';
import { EVERYTHING, takenAnswers } from '../src/utils/takeOver/choice';
import { offerOf } from '../src/utils/takeOver/offer';
import { householdIds, readHousehold, runHousehold } from './support/households';

const FORMS = catalog.forms.map(({ id }) => id);

async function takeOver(household, from, to, choice = EVERYTHING) {
  const source = await runHousehold(household, from);
  const before = structuredClone(source.answers);
  const target = await content.template(to);
  const taken = applyChanges(target, new Map(), takenAnswers(offerOf(source.interview, target), choice), 'new');
  const run = await runHousehold(household, to, taken);
  expect(listAnswers(source.index)).toEqual(before);
  return { ...run, taken: listAnswers(taken), asked: run.shown.flatMap(({ steps }) => steps.map(stepKey)) };
}

const boxesOf = ({ filled }) => filled.map(({ boxes }) => boxes);

describe('after the Jobcenter draft of the couple with two children', () => {
  test.each([
    ['kindergeld', 20],
    ['jobcenter-renewal', 30],
  ])('%s takes at most %i screens', async (form, most) => {
    const { shown } = await takeOver('couple-two-children', 'jobcenter-first', form);
    const afresh = await runHousehold('couple-two-children', form);
    expect(shown.length).toBeLessThanOrEqual(most);
    expect(shown.length).toBeLessThan(afresh.shown.length);
  });

  test('the renewal asks for the period and the rent, but not for people or address', async () => {
    const { asked } = await takeOver('couple-two-children', 'jobcenter-first', 'jobcenter-renewal');
    expect(asked).toEqual(expect.arrayContaining(['/grantPeriodEnd', '/baseRent']));
    expect(asked.filter((key) => /people|street|firstName|birthDate/.test(key))).toEqual([]);
  });

  test('Kindergeld shows the bank screen for the BIC, which the Jobcenter never asked', async () => {
    const { asked, taken } = await takeOver('couple-two-children', 'jobcenter-first', 'kindergeld');
    expect(asked).toContain('/bic');
    expect(asked).not.toContain('mia/taxId');
    expect(taken.map(({ questionId }) => questionId)).toContain('iban');
  });

  test('a family that has moved is asked for its address alone', async () => {
    const choice = { ...EVERYTHING, leftOut: ['section:contact'] };
    const { asked } = await takeOver('couple-two-children', 'jobcenter-first', 'jobcenter-renewal', choice);
    expect(asked).toContain('/street');
    expect(asked).not.toContain('/people');
  });
});

const pairs = householdIds().flatMap((id) => {
  const forms = Object.keys(readHousehold(id).applications ?? {}).filter((form) => FORMS.includes(form));
  return forms.flatMap((from) => forms.map((to) => [id, from, to]));
});

test.each(pairs)('%s: from %s to %s gives the same boxes as typing afresh', async (household, from, to) => {
  const run = await takeOver(household, from, to);
  const afresh = await runHousehold(household, to);
  expect(missingSteps(run.interview.screens)).toEqual([]);
  expect(boxesOf(run)).toEqual(boxesOf(afresh));
  expect(run.taken.filter(({ waiver }) => waiver)).toEqual([]);
});

test.each(FORMS)('%s lets no amount, period or declaration be taken over', async (form) => {
  const { sections } = await content.template(form);
  const flagged = flattenQuestions(sections.flatMap(({ questions }) => questions)).filter(
    (one) => one.lasts === 'always',
  );
  const isAskedAgain = ({ type, format, allowFuture, options }) =>
    ['currency', 'number', 'yesno', 'multi'].includes(type) ||
    format === 'month' ||
    allowFuture ||
    options?.includes('yes');
  expect(flagged.length).toBeGreaterThan(0);
  expect(flagged.filter(isAskedAgain).map(({ id }) => id)).toEqual([]);
});
