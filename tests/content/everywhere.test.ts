import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { fieldLabel } from '../../src/utils/papers/fieldLabels';
import { leftOutOf } from '../../src/utils/form/leftOut';
import { selectDoubts } from '../../src/utils/form/doubts';
import { paperHere } from '../../src/utils/papers/paperHere';
import { answerAll, readHousehold, runHousehold } from '../support/households';

async function changed(id, formId, changes) {
  const { answers } = readHousehold(id);
  for (const [entry, own] of Object.entries(changes)) answers[entry] = { ...answers[entry], ...own };
  return answerAll(await content.template(formId), { answers }).interview;
}

const leftOut = (interview) =>
  leftOutOf(interview).map(({ reason, people }) => [reason.id, reason.templateId, ...people.map((one) => one.entryId)]);

describe.each(['grundsicherung', 'lebensunterhalt'])('%s', (formId) => {
  test('outside Berlin nothing that is asked or printed names Berlin, and no paper is an official one', async () => {
    const { shown, filled, german } = await runHousehold('pensioner-munich', formId);
    const asked = shown.flatMap(({ steps }) => steps.map(({ question }) => german.t(`questions.${question.id}.label`)));
    const printed = filled.flatMap(({ paper, boxes }) => [paper.title, ...boxes.map(({ caption }) => caption)]);
    expect([...asked, ...printed].filter((text) => /Berlin|Bezirk/.test(text))).toEqual([]);
    expect(filled.map(({ paper }) => paper.evidence)).toEqual(['own']);
  });

  test.each([
    ['10115', undefined, 'described'],
    ['14199', undefined, 'described'],
    ['14467', undefined, 'own'],
    ['01067', undefined, 'own'],
    ['12529', 'brandenburg', 'own'],
    ['15537', 'berlin', 'described'],
    [{ waiver: 'onPaper' }, 'hesse', 'own'],
  ])('the postcode %o, in %s, gives the %s paper', async (postcode, federalState, evidence) => {
    const interview = await changed('widow', formId, { '': { postcode, federalState } });
    expect(paperHere(interview, interview.template.papers[0]).evidence).toBe(evidence);
  });
});

test.each([
  ['three-generations', 'jobcenter-first', [['grandchild', 'jobcenter-first', 'emil']]],
  ['couple-two-children', 'jobcenter-first', []],
  ['couple-two-children', 'kindergeld', []],
  ['working-parents', 'kinderzuschlag', []],
  ['widow', 'grundsicherung', []],
])('whom %s leaves out of %s', async (id, formId, expected) => {
  expect(leftOut((await runHousehold(id, formId)).interview)).toEqual(expected);
});

test('a grandmother of 68 is led to the Sozialamt', async () => {
  const { interview } = await runHousehold('large-family', 'jobcenter-first');
  expect(leftOut(interview)).toEqual([['pensionAge', 'grundsicherung', expect.any(String)]]);
});

test('a partner’s child is pointed out on the Kindergeld application only without a marriage', async () => {
  const [partner, child] = readHousehold('couple-two-children').answers[''].people.split(',');
  const run = (relation, maritalStatus) =>
    changed('couple-two-children', 'kindergeld', {
      applicant: { maritalStatus },
      [partner]: { relation },
      [child]: { relation: 'partnersChild' },
    });
  expect(leftOut(await run('partner', 'single'))).toEqual([['partnersChild', 'kindergeld', child]]);
  expect(leftOut(await run('spouse', 'married'))).toEqual([]);
});

test.each(['2026-12', '2027-07'])(
  'an amount in %s has no column on the EKS and is refused',
  async (differenceMonth) => {
    const interview = await changed('courier', 'jobcenter-first', { repair: { differenceMonth } });
    expect(selectDoubts(interview).map(({ step, blocks }) => [step.question.id, blocks])).toEqual([
      ['differenceMonth', true],
    ]);
  },
);

test.each([
  ['2027-01', []],
  ['2027-02', ['rules.forecastStartsLate']],
])('a forecast from %s, with money claimed from now', async (periodStart, doubts) => {
  const interview = await changed('courier', 'jobcenter-first', { '': { periodStart } });
  expect(selectDoubts(interview).map(({ textKey }) => textKey)).toEqual(doubts);
});

test('a child’s answers in Kinderzuschlag never carry the partner’s form label', async () => {
  const { interview } = await runHousehold('working-parents', 'kinderzuschlag');
  const steps = interview.screens.flatMap((screen) => screen.steps);
  const labels = steps
    .filter(({ scope }) => scope.steps.get('relation')?.value === 'child')
    .map((step) => `${step.question.id} ${fieldLabel(interview, step)}`);
  expect(labels.length).toBeGreaterThan(0);
  expect(labels.filter((label) => label.includes('Partner(in)') && !label.includes('Verh'))).toEqual([]);
});
