import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { selectDoubts } from '../../src/utils/form/doubts';
import { keyOf } from '../../src/utils/form/scope';
import { deliveryOf } from '../../src/utils/handIn/delivery';
import { mailFor } from '../../src/utils/handIn/packages';
import { otherSigners } from '../../src/utils/papers/letterhead';
import { printJob } from '../../src/utils/papers/printJob';
import { screenLabel } from '../../src/utils/text/wording';
import { answerAll, readHousehold, runHousehold } from '../support/households';
import { knownFrom, runInTurn } from '../support/inTurn';

const [offices, printWords] = await Promise.all(['offices', 'print'].map(content.file));

/** The single mother, with other answers to the application as a whole. */
async function motherWith(formId, changes) {
  const { answers } = readHousehold('single-mother');
  return answerAll(await content.template(formId), { answers: { ...answers, '': { ...answers[''], ...changes } } });
}

const blockers = ({ interview }) => selectDoubts(interview).flatMap(({ blocks, textKey }) => (blocks ? textKey : []));

async function jobOf(household, formId) {
  const { interview, german, filled, proofs } = await runHousehold(household, formId);
  const delivery = deliveryOf(interview, offices);
  const contents = { interview, german, delivery, papers: filled, proofs };
  return printJob(contents, printWords, { signatures: { applicant: new Uint8Array([1]) } });
}

describe('Unterhaltsvorschuss', () => {
  test.each([
    ['single-mother', false],
    ['advance-widow', true],
  ])("%s gets the app's own application: %s", async (household, isOwn) => {
    const { papers, signers } = await jobOf(household, 'unterhaltsvorschuss');
    expect(papers.map((paper) => paper.isOwn)).toEqual([isOwn, isOwn]);
    expect(signers.map(({ png }) => png)).toEqual([undefined]);
  });

  test('needs a child at home', async () => {
    expect(blockers(await motherWith('unterhaltsvorschuss', { people: 'none' }))).toEqual(['rules.minorChildNeeded']);
  });
});

test.each([
  ['jobcenter', 'jobcenter', 'participationIncluded'],
  ['socialAid', 'sozialamt', 'participationIncluded'],
  ['basicSecurity', 'sozialamt', 'participationIncluded'],
  ['asylum', 'sozialamt', 'participationIncluded'],
  ['wohngeld', 'bildungsstelle', 'participationSeparate'],
  ['kinderzuschlag', 'bildungsstelle', 'participationSeparate'],
])('Bildung und Teilhabe with %s goes to %s', async (grantedBenefit, office, screenId) => {
  const { interview, shown } = await motherWith('bildung-teilhabe', { grantedBenefit });
  expect(deliveryOf(interview, offices).office.id).toBe(office);
  expect(shown.map(({ sharedId }) => sharedId)).toContain(screenId);
});

describe('the Rundfunkbeitrag', () => {
  test('waits for a decision', async () => {
    const run = await motherWith('rundfunkbeitrag', { grantedBenefit: 'noDecision' });
    expect(blockers(run)).toEqual(['rules.decisionNeeded']);
  });

  test('is signed in ink, by name', async () => {
    expect((await jobOf('single-mother', 'rundfunkbeitrag')).signers).toEqual([
      { role: 'applicant', name: 'Mar’iana Kovalenko', png: undefined },
    ]);
  });

  test('does not make a birth name count as left empty on a screen that was passed by', async () => {
    const runs = await runInTurn('single-mother', ['rundfunkbeitrag', 'unterhaltsvorschuss']);
    const known = knownFrom(runs.map(({ interview }) => interview));
    const has = (questionId) => known.has(keyOf({ questionId, entryId: 'applicant' }));
    expect([has('lastName'), has('birthName')]).toEqual([true, false]);
  });
});

test.each([
  ['noah,lia', ['Jonas Keller']],
  ['lia', []],
])('KG 1 for %s is also signed by the person in its item 2: %j', async (claimedChildren, names) => {
  const { answers } = readHousehold('kindergeld-unmarried');
  const household = { answers: { ...answers, '': { ...answers[''], claimedChildren } } };
  const { interview } = answerAll(await content.template('kindergeld'), household);
  expect(otherSigners(interview, printWords.applications.kindergeld.signers).map(({ name }) => name)).toEqual(names);
});

describe('the final Anlage EKS', () => {
  test('is not announced as an application', async () => {
    expect(mailFor(await jobOf('eks-shop', 'eks-final'), printWords).text).toContain('meine abschließenden Angaben');
    expect(mailFor(await jobOf('single', 'jobcenter-first'), printWords).text).toContain('meinen Antrag');
  });

  test('with nobody self-employed points once at the question that settles it', async () => {
    const answers = Object.entries(readHousehold('eks-shop').answers).map(([id, given]) => [
      id,
      { ...given, wasSelfEmployedInPeriod: 'no' },
    ]);
    const { interview } = answerAll(await content.template('eks-final'), { answers: Object.fromEntries(answers) });
    expect(selectDoubts(interview).map(({ step }) => step.question.id)).toEqual(['wasSelfEmployedInPeriod']);
  });
});

test('where the heading alone asks how the children are related to the partner, it names the partner', async () => {
  const { interview, german } = await runHousehold('couple-two-children', 'kinderzuschlag');
  const screen = interview.screens.find(({ steps }) => steps[0].question.id === 'kinshipToPartner');
  expect(screenLabel(german.t, screen)).toContain('Partner');
});

test('a husband who lives abroad can be named as the father on Anlage UH3', async () => {
  const { answers } = readHousehold('single-mother');
  answers.applicant.maritalStatus = 'married';
  answers.andrii.relation = 'spouse';
  const { interview } = answerAll(await content.template('jobcenter-first'), { answers });
  const asked = interview.screens
    .flatMap(({ steps }) => steps)
    .filter(({ question }) => question.id === 'absentParent');
  expect(asked.map(({ value }) => value)).toEqual(['andrii', 'andrii', 'andrii']);
});
