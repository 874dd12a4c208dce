import { describe, expect, test } from 'vitest';
import catalog from '../../src/storage/content/catalog.json';
import { missingSteps } from '../../src/utils/form/progress';
import { stepKey } from '../../src/utils/form/scope';
import { boxValues, householdIds, readHousehold, runHousehold } from '../support/households';
import { runInTurn } from '../support/inTurn';
import { stepsOf } from '../support/templates';

const formsOf = (id) => catalog.forms.map((form) => form.id).filter((form) => readHousehold(id).applications?.[form]);

const turns = householdIds()
  .filter((id) => formsOf(id).length > 1)
  .flatMap((id) => [
    [id, formsOf(id)],
    [id, formsOf(id).reverse()],
  ]);

describe.each(turns)('%s applies for %j in turn', (id, forms) => {
  test('and gets the same papers as from an empty start', async () => {
    for (const run of await runInTurn(id, forms)) {
      const afresh = await runHousehold(id, run.template.id);
      expect(missingSteps(run.interview.screens).map(stepKey)).toEqual([]);
      // A detail that is optional does not call for its screen again.
      const skipped = stepsOf(afresh.interview).filter(
        (step) => step.value && !run.index.get(step.scope.entryId ?? '')?.has(step.question.id) && step.stored,
      );
      expect(skipped.filter(({ question }) => question.required).map(stepKey)).toEqual([]);
      if (skipped.length === 0) expect(run.filled.map(boxValues)).toEqual(afresh.filled.map(boxValues));
    }
  });

  test('and types no fact twice', async () => {
    const given = new Set();
    for (const { interview, taken } of await runInTurn(id, forms)) {
      const answered = stepsOf(interview).filter(
        (step) => step.value && step.stored && step.question.lasts !== 'never',
      );
      const typed = answered.filter(({ scope, question }) => !taken.get(scope.entryId ?? '')?.has(question.id));
      expect(typed.map(stepKey).filter((key) => given.has(key))).toEqual([]);
      for (const step of answered) given.add(stepKey(step));
    }
  });
});

test.each([
  ['couple-two-children', 'jobcenter-first', 'kindergeld', 10],
  ['couple-two-children', 'jobcenter-first', 'jobcenter-renewal', 8],
  ['single-mother', 'jobcenter-first', 'unterhaltsvorschuss', 18],
  ['single-mother', 'jobcenter-first', 'bildung-teilhabe', 5],
  ['single-mother', 'jobcenter-first', 'rundfunkbeitrag', 5],
  ['working-parents', 'kinderzuschlag', 'wohngeld', 18],
  ['pensioner-munich', 'grundsicherung', 'wohngeld', 18],
  ['working-parents', 'wohngeld', 'wohngeld', 18],
])('%s, after %s, gets through %s in at most %i screens with the review', async (id, first, further, most) => {
  const [, { shown }] = await runInTurn(id, [first, further]);
  expect(shown.length + 1).toBeLessThanOrEqual(most);
});
