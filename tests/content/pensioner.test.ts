import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { indexAnswers } from '../../src/utils/form/answers';
import { selectDoubts } from '../../src/utils/form/doubts';
import { evaluate } from '../../src/utils/form/evaluate';
import { leftOutOf } from '../../src/utils/form/leftOut';
import { factsFor } from '../../src/utils/household/factsFor';
import { officesAppliedTo } from '../../src/utils/letters/officesAppliedTo';
import { write } from '../letters/support';
import { answerAll, readHousehold, TODAY } from '../support/households';
import { knownFrom } from '../support/inTurn';

async function tenant(formId, changes) {
  const { answers } = readHousehold('sick-tenant');
  for (const [entry, own] of Object.entries(changes)) answers[entry] = { ...answers[entry], ...own };
  return answerAll(await content.template(formId), { answers });
}

test.each([
  ['grundsicherung', '1968-03-14', 'temporary', true],
  ['grundsicherung', '1968-03-14', 'permanent', false],
  ['grundsicherung', '1950-03-14', 'temporary', false],
  ['lebensunterhalt', '1968-03-14', 'temporary', false],
])(
  '%s, born on %s, with a %s incapacity, points to the other form: %s',
  async (id, birthDate, reducedCapacity, points) => {
    const { interview } = await tenant(id, { applicant: { birthDate, reducedCapacity } });
    const doubts = selectDoubts(interview).filter(({ step }) => step.question.id === 'reducedCapacity');
    expect(doubts.map(({ blocks }) => blocks)).toEqual(points ? [false] : []);
  },
);

test.each([
  ['grandchild', '2019-06-20', ['otherChild']],
  ['grandchild', '2004-06-20', ['ownClaim']],
  ['child', '2019-06-20', []],
])('Hilfe zum Lebensunterhalt says of a %s born on %s: %s', async (relation, birthDate, reasons) => {
  const { interview } = await tenant('lebensunterhalt', { '': { people: 'boy' }, boy: { relation, birthDate } });
  expect(leftOutOf(interview).map(({ reason }) => reason.id)).toEqual(reasons);
});

test.each([
  ['socialAid', 'sozialamt'],
  ['jobcenter', 'jobcenter'],
  ['wohngeld', 'bildungsstelle'],
])('with Bildung und Teilhabe beside %s, a change goes only to the %s', async (grantedBenefit, office) => {
  expect(officesAppliedTo([await tenant('bildung-teilhabe', { '': { grantedBenefit } })])).toEqual([office]);
});

describe('one of two pensions rises in July', async () => {
  const pension = (incomePayer, incomeNet) => ({
    incomeKind: 'pension',
    incomePayer,
    incomeNet,
    incomePeriod: 'monthly',
  });
  const applicant = { incomeSources: 'pension', incomes: 'state,firm' };
  const application = await tenant('lebensunterhalt', {
    applicant,
    state: pension('Rentenversicherung', '612.40'),
    firm: pension('VBL', '48.15'),
  });
  const notice = await write(
    'letter-income',
    {
      '': { changeOf: 'applicant', people: '' },
      applicant,
      state: { ...pension('Rentenversicherung', '640.10'), amountChanges: 'yes', changedOn: '2027-07-01' },
      firm: { ...pension('VBL', '48.15'), amountChanges: 'no' },
    },
    { known: knownFrom([application.interview]) },
  );

  test('the notice names only that one', () => {
    const text = JSON.stringify(notice.letter);
    expect(text).toContain('640,10');
    expect(text).not.toMatch(/612,40|VBL/);
  });

  test.each([
    ['2027-06-30', '612.40'],
    ['2027-07-01', '640.10'],
  ])('on %s the next application is offered %s, and the other pension', async (day, amount) => {
    const interviews = [application, notice].map(({ answers, interview }, n) => {
      const dated = answers.map((answer) => ({ ...answer, updatedAt: `${TODAY}T1${n}:00:00.000Z` }));
      return evaluate(interview.template, indexAnswers(dated), day);
    });
    const facts = factsFor(knownFrom(interviews), application.interview.template, day);
    const amounts = facts.filter(({ questionId }) => questionId === 'incomeNet');
    expect(Object.fromEntries(amounts.map(({ entryId, value }) => [entryId, value]))).toEqual({
      state: amount,
      firm: '48.15',
    });
  });
});
