import { describe, expect, test } from 'vitest';
import { selectDoubts } from '../../src/utils/form/doubts';
import { evaluate } from '../../src/utils/form/evaluate';
import { listAnswers } from '../../src/utils/form/answers';
import { stepKey } from '../../src/utils/form/scope';
import { selectMissing } from '../../src/utils/form/selectors';
import { selectCopyText } from '../../src/utils/form/summary';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { boxValues, runHousehold, TODAY } from '../support/households';
import { runInTurn } from '../support/inTurn';
import { answered, asked } from '../support/templates';

/** A household's finished application after some further answers, which are by `entryId/questionId`. */
async function changed(household, form, values = {}) {
  const { template, index, german } = await runHousehold(household, form);
  const answers = answered(template, values, index);
  const interview = evaluate(template, answers, TODAY);
  return {
    answers: listAnswers(answers),
    asked: asked(interview),
    missing: selectMissing(interview).map(stepKey),
    doubts: selectDoubts(interview).map(({ textKey }) => textKey),
    copy: selectCopyText(interview, german),
    printed: Object.fromEntries(fillPapers(interview, template.papers, german).map((one) => [one.key, boxValues(one)])),
  };
}

describe('when the household changes', () => {
  test.each([
    ['single', 'jobcenter-first', 'VM', '12 Kraftfahrzeuge'],
    ['sick-tenant', 'lebensunterhalt', 'SozA', 'X Kraftfahrzeug'],
  ])('a wife who joins %s is asked about her money', async (household, form, paper, box) => {
    const wife = { people: 'eva', 'eva/relation': 'spouse', 'eva/birthDate': '1984-02-03' };
    const { missing, printed } = await changed(household, form, wife);
    const facts = ['workKinds', 'incomeSources', 'awaitedMoney', 'expenseKinds', 'ownedAssets', 'gaveAssetsAway'];
    expect(missing).toEqual(expect.arrayContaining(facts.map((fact) => `eva/${fact}`)));
    expect(printed[paper][box]).toBe('');
  });

  test('the job and the account of someone who is removed go with him', async () => {
    const { answers, printed } = await changed('couple-two-children', 'jobcenter-first', { people: 'mia,can' });
    expect(answers.filter(({ entryId }) => ['bakery', 'giroEmre'].includes(entryId))).toEqual([]);
    expect([printed.VM['19 Kontostand #1'], printed.VM['19 Kontostand #2']]).toEqual(['312,45', undefined]);
  });
});

test('Grundsicherung has no column for a son at home, so it asks nothing about his money', async () => {
  const { asked } = await changed('sozialamt-with-son', 'grundsicherung');
  expect(asked).toEqual(expect.arrayContaining(['jens/firstName', 'applicant/gaveAssetsAway']));
  expect(asked.filter((key) => /^jens\/(gaveAssetsAway|awaitedMoney|ownedAssets|incomeSources)/.test(key))).toEqual([]);
});

test.each([
  ['couple-two-children', 'jobcenter-first'],
  ['working-parents', 'kinderzuschlag'],
  ['sozialamt-everything', 'grundsicherung'],
])('%s, %s: the way to work starts empty', async (household, form) => {
  const { interview } = await runHousehold(household, form);
  const steps = interview.screens.flatMap((screen) => screen.steps);
  const { type, default: preset } = steps.find(({ question }) => question.id === 'hasCommuteCosts').question;
  expect([type, preset]).toEqual(['choice', undefined]);
});

test('the copy answers no address with Ja', async () => {
  const { copy } = await changed('large-family', 'jobcenter-first');
  expect(copy).toContain('Ist der Arbeitsort an der Adresse des Arbeitgebers: Ja');
  expect(copy).not.toMatch(/(Anschrift der Arbeitsstätte|Straße|Ort): (Ja|Nein)$/m);
});

test.each([
  ['couple-two-children', 'jobcenter-first', { 'bakery/employedFrom': '1980-03-01' }, 'employedAsChild'],
  ['single', 'jobcenter-first', { 'applicant/ownedAssets': 'none' }, 'ownAccountMissing'],
  ['widow', 'grundsicherung', { 'applicant/incomeSources': 'wohngeld,pension' }, 'incomeAmountMissing'],
  ['widow', 'grundsicherung', { 'applicant/expenseKinds': 'liability,funeral' }, 'expenseAmountMissing'],
  ['anlagen-owner', 'grundsicherung', { 'applicant/properties': 'none' }, 'propertyMissing'],
  ['anlagen-owner', 'grundsicherung', { 'applicant/properties': 'cottage' }, 'ownHomeMissing'],
  ['sozialamt-everything', 'grundsicherung', { 'refundA/oneOffMonth': '2026-11' }, 'oneOffIsPast'],
  ['sozialamt-everything', 'grundsicherung', { 'claimA/claimDate': '1926-11-16' }, 'appliedBeforeBirth'],
])('%s, %s: %j is pointed out', async (household, form, values, rule) =>
  expect((await changed(household, form, values)).doubts).toEqual([`rules.${rule}`]),
);

test.each([
  ['couple-two-children', ['jobcenter-first', 'jobcenter-renewal'], 'bakery', 'employerName'],
  ['couple-two-children', ['jobcenter-first', 'kinderzuschlag'], 'bakery', 'hasCommuteCosts'],
  ['couple-two-children', ['jobcenter-first', 'lebensunterhalt'], 'giroEmre', 'paymentAccountBalance'],
  ['couple-two-children', ['jobcenter-renewal', 'lebensunterhalt'], 'kindergeld', 'incomeNet'],
  ['widow', ['grundsicherung', 'jobcenter-renewal'], 'ownPension', 'incomePayer'],
])('%s, %j: the later office knows %s, %s', async (household, forms, entryId, questionId) => {
  const [, { taken }] = await runInTurn(household, forms);
  expect(taken.get(entryId)?.get(questionId)?.value).toBe(
    (await runHousehold(household, forms[0])).household.answers[entryId][questionId],
  );
});

describe('each paper prints a kind of income in its own words', () => {
  const gets = (kind) => ({ 'applicant/incomeSources': kind });
  const paid = (kind) => ({
    ...gets(kind),
    'applicant/incomes': 'one',
    'one/incomeKind': kind,
    'one/incomePayer': 'Kasse',
    'one/incomeNet': '70.00',
    'one/incomePeriod': 'weekly',
  });

  test.each([
    ['single', 'jobcenter-first', gets('orphansPension'), 'EK:applicant', '23 Einnahmen', 'Renten'],
    ['single', 'jobcenter-first', gets('taxRefund'), 'EK:applicant', '23 Sonstige Einnahmen', 'Steuererstattung'],
    ['renewal-hostel', 'jobcenter-renewal', gets('letting'), 'WBA', '22 Art der Einnahme', 'Vermietung/Verpachtung'],
    ['renewal-hostel', 'jobcenter-renewal', paid('sickPay'), 'WBA', '20 Monatliche Höhe #1', '70,00 wöchentl.'],
    ['widow', 'grundsicherung', paid('bafoeg'), 'GruSi', 'VII Ausbildungsförderung: Person 1', '70,00 EUR wöchentl.'],
    ['widow', 'grundsicherung', paid('platforms'), 'GruSi', 'VII Sonstige Einkünfte: Person 1', '70,00 EUR wöchentl.'],
    [
      'sick-tenant',
      'lebensunterhalt',
      paid('shortTime'),
      'SozA',
      'VIII Bezeichnung #1',
      'Leistungen der Agentur für Arbeit',
    ],
    [
      'working-parents',
      'kinderzuschlag',
      gets('asylum'),
      'KiZ1-AnA',
      '5 Einnahmen: ich',
      'Lohnabrechnungen, Bürgergeld/Sozialhilfe/Asylleistungen',
    ],
  ])('%s, %s: %j', async (household, form, values, paper, box, expected) =>
    expect((await changed(household, form, values)).printed[paper][box]).toBe(expected),
  );
});
