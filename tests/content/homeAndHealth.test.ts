import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { evaluate } from '../../src/utils/form/evaluate';
import { defaultOf, questionsById } from '../../src/utils/form/items';
import { brokenRules } from '../../src/utils/form/rules';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { answerAll, boxValues, readHousehold, runHousehold, TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';

/** A household's run with some answers changed. */
async function runWith(id, formId, changes) {
  const { template, german } = await runHousehold(id, formId);
  const household = readHousehold(id);
  for (const [entry, answers] of Object.entries(changes)) Object.assign((household.answers[entry] ??= {}), answers);
  const { interview } = answerAll(template, household);
  const papers = fillPapers(interview, template.papers, german);
  return { interview, printed: Object.fromEntries(papers.map((copy) => [copy.key, boxValues(copy)])) };
}

const stepsOf = (interview) => interview.screens.flatMap((screen) => screen.steps);

describe('what one office was told', () => {
  async function knownTo(formId, householdId, firstFormId) {
    const { interview } = await runHousehold(householdId, firstFormId);
    const template = await content.template(formId);
    const steps = stepsOf(evaluate(template, afterReview(knownFrom([interview]), template), TODAY));
    const own = steps.filter(({ scope }) => !scope.entryId || scope.entryId === 'applicant');
    return Object.fromEntries(own.map(({ question, value }) => [question.id, value]));
  }

  test('the Sozialamt knows from the Jobcenter', async () => {
    expect(await knownTo('lebensunterhalt', 'single', 'jobcenter-first')).toMatchObject({
      healthFundName: 'Techniker Krankenkasse',
      ableToWork: 'yes',
      attendsEducation: 'no',
      livesInInstitution: 'no',
      baseRent: '390.00',
      heatingCosts: '62.00',
      heaterKinds: 'central',
      hotWaterSources: 'central',
      otherAreaUses: 'none',
    });
  });

  test('the Familienkasse knows from the Jobcenter', async () => {
    expect(await knownTo('kinderzuschlag', 'couple-two-children', 'jobcenter-first')).toMatchObject({
      housing: 'rent',
      hotWaterSources: 'local',
      attendsEducation: 'no',
    });
  });

  test('says nothing of what the other office did not ask', async () => {
    const known = await knownTo('jobcenter-first', 'sick-tenant', 'lebensunterhalt');
    expect(known).toMatchObject({ healthCoverKind: 'statutory', rentKind: undefined, hotWaterSources: undefined });
  });
});

test('where a careless No would cost money, nothing is preselected', async () => {
  const questions = questionsById(await content.template('jobcenter-first'));
  const costly = ['paysSchoolBooks', 'attendsEducation', 'ableToWork', 'buysOwnFuel', 'wantsPremiumSubsidy'];
  expect(costly.filter((id) => defaultOf(questions.get(id)) !== undefined)).toEqual([]);
});

test.each([
  ['landlord', '630,50'],
  ['supplier', '560,50'],
])('heating paid to the %s gives the Sozialamt a total rent of %s', async (heatingPaidTo, total) => {
  const rent = { baseRent: '450.00', serviceCharges: '90.50', otherHousingCosts: '20.00', heatingCosts: '70.00' };
  const { printed } = await runWith('widow', 'grundsicherung', {
    '': { ...rent, rentKind: 'itemised', heatingPaidTo },
  });
  expect(printed.GruSi).toMatchObject({ 'V Miete insgesamt': total, 'V Heizkostenvorschuss': '70,00' });
});

test('a training is printed for someone with reduced earning capacity too', async () => {
  const applicant = { reducedCapacity: 'permanent', attendsEducation: 'yes', educationSubject: 'Gärtnerin' };
  const { printed } = await runWith('widow', 'grundsicherung', { applicant });
  expect(printed.GruSi).toMatchObject({
    'II Person 1: Auszubildender/Student': 'Ja',
    'II Person 1: Ausbildung oder Studium als': 'Gärtnerin',
  });
});

const supported = { earlierSupport: 'socialOffice' };

test.each([
  ['rentVeryHigh', 'single', '', { baseRent: '39000.00' }],
  ['rentIsZero', 'single', '', { rentKind: 'allIn', totalRent: '0.00' }],
  ['aboveRent', 'single', '', { heatingCosts: '744.00' }],
  ['areaAndRoomsSwapped', 'single', '', { livingArea: '2', rooms: '44' }],
  ['dueDatePast', 'couple-two-children', 'applicant', { needs: 'pregnant', dueDate: '2026-12-01' }],
  ['schoolTooEarly', 'couple-two-children', 'mia', { schoolStartDate: '2018-09-02' }],
  ['schoolAge', 'couple-two-children', 'mia', { attendsEducation: 'no' }],
  ['supportLongAgo', 'single', 'applicant', { ...supported, supportUntil: '2023-06-30' }],
  ['supportEndsFirst', 'single', 'applicant', { ...supported, supportFrom: '2026-07-01', supportUntil: '2026-01-31' }],
  ['historyBeforeBirth', 'single', 'alg', { replacementFrom: '1925-12-01' }],
  ['overFiveYearsAgo', 'single', 'warehouse', { employedUntil: '2020-11-30' }],
])('%s is pointed out', async (rule, id, entry, answers) => {
  const { interview } = await runWith(id, 'jobcenter-first', { [entry]: answers });
  const doubts = stepsOf(interview).flatMap((step) => brokenRules(interview, step));
  expect(doubts.map(({ textKey }) => textKey)).toEqual([`rules.${rule}`]);
});
