import { expect, test } from 'vitest';
import { selectCopyText } from '../../src/utils/form/summary';
import { runHousehold } from '../support/households';

// The paper asks these items the other way round or together, so a bare "Ja" or "Nein" would be copied wrongly.
test.each([
  ['single', 'jobcenter-first', 'HA 15 · Nein ankreuzen: Ich habe einen festen Wohnsitz'],
  ['jobcenter-homeless', 'jobcenter-first', 'HA 15 · Ja ankreuzen: Ich habe keinen festen Wohnsitz'],
  ['jobcenter-with-parents', 'jobcenter-first', 'HG 16 · Kostenlos oder beteiligt: Die Person wohnt kostenlos'],
  ['annexes-patchwork', 'jobcenter-first', 'HG 18 · Kostenlos oder gegen Zahlung: Ich zahle etwas'],
  ['single', 'jobcenter-first', 'EK 8 · Einkommen aus Erwerbstätigkeit: Nein'],
  ['jobcenter-owners', 'jobcenter-first', 'EK 8, 21 · Erwerbstätigkeit, selbständig: Ja'],
  ['renewal-owners', 'jobcenter-renewal', 'WBA 16, 18 · Erwerbstätigkeit, selbständig: Ja'],
])('%s copies from %s: %s', async (household, form, line) => {
  const { interview, german } = await runHousehold(household, form);
  expect(selectCopyText(interview, german).split('\n')).toContain(line);
});
