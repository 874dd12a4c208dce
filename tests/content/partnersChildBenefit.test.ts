import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { indexAnswers } from '../../src/utils/form/answers';
import { selectDoubts } from '../../src/utils/form/doubts';
import { evaluate } from '../../src/utils/form/evaluate';
import { factsFor } from '../../src/utils/household/factsFor';
import { newerAnswers } from '../../src/utils/household/newerAnswers';
import { answerAll, readHousehold, TODAY } from '../support/households';
import { knownFrom } from '../support/inTurn';

const NUMBER = '333FK471902';

async function filledIn(formId, more, updatedAt = '2027-01-01') {
  const { answers } = readHousehold('working-parents');
  const template = await content.template(formId);
  const { interview } = answerAll(template, { answers: { ...answers, '': { ...answers[''], ...more } } });
  const stored = interview.screens.flatMap(({ steps }) => steps.flatMap((step) => step.stored ?? []));
  return {
    draft: { id: formId, householdId: 'home', status: 'draft', createdAt: updatedAt, updatedAt },
    interview: evaluate(template, indexAnswers(stored.map((answer) => ({ ...answer, updatedAt }))), TODAY),
  };
}

describe.each([
  ['applicant', true],
  ['both', true],
  ['partner', false],
])('Kinderzuschlag, with the Kindergeld going to: %s', (childBenefitGoesTo, isOwn) => {
  const supplement = (at) =>
    filledIn('kinderzuschlag', { childBenefitGoesTo, partnersChildBenefitNumber: '221FK660418' }, at);

  test("its number is offered for the applicant's Kindergeld only if it is theirs, and always for a renewal", async () => {
    const known = knownFrom([(await supplement()).interview]);
    const offered = async (formId) =>
      factsFor(known, await content.template(formId), TODAY).some(({ value }) => value === NUMBER);
    expect(await offered('kindergeld')).toBe(isOwn);
    expect(await offered('kinderzuschlag')).toBe(true);
  });

  test.each(['2026-12-01', '2027-01-04'])("one person's number does not correct another's (%s)", async (at) => {
    const drafts = [await supplement(), await ownClaim(at)];
    const changes = drafts.flatMap((own) => newerAnswers(own, drafts)).flatMap((newer) => newer.changes);
    expect(changes.some(({ questionId }) => questionId === 'childBenefitNumber')).toBe(isOwn);
  });

  test('says who normally applies only if that is someone else', async () => {
    const doubts = selectDoubts((await supplement()).interview).map(({ textKey }) => textKey);
    expect(doubts.includes('rules.partnerGetsChildBenefit')).toBe(!isOwn);
  });
});

async function ownClaim(updatedAt) {
  const answer = { id: '', draftId: '', questionId: 'childBenefitNumber', value: '515FK999999', updatedAt };
  return {
    draft: { id: 'own', householdId: 'home', status: 'draft', createdAt: updatedAt, updatedAt },
    interview: evaluate(await content.template('kindergeld'), indexAnswers([answer]), TODAY),
  };
}
