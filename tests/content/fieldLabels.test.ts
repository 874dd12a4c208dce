import { expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { selectCopyText } from '../../src/utils/form/summary';
import { stepKey } from '../../src/utils/form/scope';
import { fieldLabel, itemsOf } from '../../src/utils/papers/fieldLabels';
import { runHousehold } from '../support/households';
import { interviewOf, stepsOf } from '../support/templates';

test.each([
  ['/iban', 'HA 18 · IBAN'],
  ['applicant/birthDate', 'HA 3 · Geburtsdatum'],
  ['emre/birthDate', 'WEP 7 · Geburtsdatum'],
  ['mia/birthDate', 'KI 7 · Geburtsdatum'],
  ['applicant/gender', 'HA 8 · Geschlecht'],
])('%s is labelled by the box on that person’s own paper: %s', async (key, label) => {
  const { interview } = await runHousehold('couple-two-children', 'jobcenter-first');
  expect(
    fieldLabel(
      interview,
      stepsOf(interview).find((step) => stepKey(step) === key),
    ),
  ).toBe(label);
});

test('Wohngeld names Bavaria’s form only once the state is known to be Bavaria', async () => {
  const template = await content.template('wohngeld');
  const label = (state) => {
    const interview = interviewOf(template, { people: 'none', 'applicant/nationality': 'TR', ...state });
    return itemsOf(interview, stepsOf(interview));
  };
  expect(label({})).not.toContain('Bayern');
  expect(label({ federalState: 'bavaria' })).toContain('Bayern');
});

// The paper asks these items the other way round or together, so the user's own "Ja" would be copied wrongly.
test.each([
  ['single', 'jobcenter-first', 'HA 15 · Kein fester Wohnsitz: Nein'],
  ['jobcenter-homeless', 'jobcenter-first', 'HA 15 · Kein fester Wohnsitz: Ja'],
  ['single', 'jobcenter-first', 'EK 8 · Einkommen aus Erwerbstätigkeit: Nein'],
  ['jobcenter-owners', 'jobcenter-first', 'EK 8 · Einkommen aus Erwerbstätigkeit: Ja'],
])('%s copies from %s: %s', async (household, form, line) => {
  const { interview, german } = await runHousehold(household, form);
  expect(selectCopyText(interview, german).split('\n')).toContain(line);
});
