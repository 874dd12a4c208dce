import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { applyChanges } from '../../src/utils/form/answers';
import { selectDoubts } from '../../src/utils/form/doubts';
import { missingSteps } from '../../src/utils/form/progress';
import { stepKey } from '../../src/utils/form/scope';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { needed } from '../../src/utils/papers/neededPapers';
import { answerAll, boxValues, readHousehold } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';
import { stepsOf } from '../support/templates';

/** A test household with some answers changed, by `entry/question`. */
async function run(householdId, formId, changes = {}, start = undefined) {
  const household = structuredClone(readHousehold(householdId));
  for (const [key, value] of Object.entries(changes)) {
    const [entry, question] = key.split('/');
    household.answers[entry] = { ...household.answers[entry], [question]: value };
  }
  const template = await content.template(formId);
  const { interview, index, shown } = answerAll(template, household, start?.(template));
  const filled = fillPapers(interview, template.papers, await wordingFor('de', template.library));
  return {
    template,
    interview,
    index,
    filled,
    shown: shown.flatMap(({ steps }) => steps.map(stepKey)),
    step: (key) => stepsOf(interview).find((step) => stepKey(step) === key),
    doubts: selectDoubts(interview).map(({ step, textKey }) => `${stepKey(step)} ${textKey}`),
    blocked: selectDoubts(interview).flatMap(({ step, blocks }) => (blocks ? stepKey(step) : [])),
    papers: Object.fromEntries(filled.map((copy) => [copy.key, boxValues(copy)])),
    proofs: needed(interview, await content.proofs(template)).map(({ key }) => key),
  };
}

describe('relatives who live elsewhere', () => {
  test('the father entered for the Jobcenter is on the Kindergeld annex without being typed again', async () => {
    const known = knownFrom([(await run('single-mother', 'jobcenter-first')).interview]);
    const forgotten = ['firstName', 'lastName', 'whereabouts', 'otherHomeStreet'].map((id) => `andrii/${id}`);
    const template = await content.template('kindergeld');
    const taken = afterReview(known, template);
    expect(forgotten.filter((key) => !taken.get('andrii')?.has(key.split('/')[1]))).toEqual([]);
    expect(taken.get('sofiia').get('absentParent').value).toBe('andrii');

    const { papers, shown } = await run('single-mother', 'kindergeld', { '/claimedChildren': 'sofiia' }, () => taken);
    expect(papers['KG1-AnK:sofiia']).toMatchObject({
      '2 Andere Person: Vorname': 'Andrii',
      '2 Andere Person: Anschrift': expect.stringMatching(/^Vulytsia Sadova 14, 61002 .+, Ukraine$/),
    });
    // Kindergeld also asks about children elsewhere, which the Jobcenter's list did not.
    expect(shown).toContain('/relatives');
    expect(shown).not.toContain('andrii/whereabouts');
  });

  test('an applicant under 25 is offered only people who can be their parents', async () => {
    const { step } = await run('jobcenter-with-parents', 'jobcenter-first');
    expect(step('applicant/absentParent').options).toEqual(['father', 'unknown', 'onPaper']);
    expect(step('applicant/remainingParent').options).toEqual(['petra', 'uwe', 'father', 'unknown', 'onPaper']);
  });

  test('a child’s father is not taken for the former husband', async () => {
    const { blocked, papers } = await run('single-mother', 'jobcenter-first', { 'andrii/relation': 'otherParent' });
    expect(blocked).toEqual(['/relatives']);
    expect(papers['UH1:applicant']['9 Vorname'] ?? '').toBe('');
    expect(papers['UH1:applicant']['20 Unterhalt oder Sachleistungen'] ?? '').toBe('');
  });

  test('a separated spouse in the same flat is named on UH1 with that address', async () => {
    const { papers } = await run('jobcenter-separated', 'jobcenter-first', { 'applicant/formerSpouse': 'ralf' });
    expect(papers['UH1:applicant']['9 Vorname']).toBe('Ralf');
    expect(papers['UH1:applicant']['14 Straße']).toBe(papers.HA['9 Straße']);
  });

  test('a widow must name her late husband, and is not asked what he pays', async () => {
    expect((await run('widow', 'grundsicherung', { '/relatives': 'none' })).blocked).toEqual(['/relatives']);
    const { shown } = await run('widow', 'grundsicherung');
    expect(shown.filter((key) => /deathDate|spousal/.test(key))).toEqual([]);
  });

  test('removing the only child keeps the former husband', async () => {
    const { template, index } = await run('single-mother', 'jobcenter-first');
    const left = applyChanges(template, index, [{ questionId: 'people', reply: { value: 'none' } }], 'draft');
    expect(left.get('').get('relatives').value).toBe('andrii');
  });
});

describe('children', () => {
  test.each([
    ['couple-two-children', 'kindergeld', 'emre'],
    ['working-parents', 'kinderzuschlag', 'thomas'],
  ])('%s cannot complete %s without a child, and is led to the household', async (id, form, partner) => {
    const { blocked } = await run(id, form, { '/people': partner });
    expect(blocked).toEqual(['/people']);
  });

  test.each([
    ['2009-01-12', true],
    ['2009-04-05', true],
    ['2009-04-06', false],
  ])('born on %s, what the child does from 18 is asked: %s', async (birthDate, isAsked) => {
    const { interview } = await run('couple-two-children', 'kindergeld', { 'mia/birthDate': birthDate });
    expect(missingSteps(interview.screens).map(stepKey).includes('mia/childActivities')).toBe(isAsked);
  });
});

test('a Fiktionsbescheinigung ticks neither Ja nor Nein, is listed for the hand, and the checklist says why', async () => {
  const { papers, proofs, filled } = await run('single-mother', 'jobcenter-first', {
    'applicant/hasResidencePermit': 'fiction',
  });
  expect(papers.HA['23 Gültiger Aufenthaltstitel'] ?? '').toBe('');
  expect(filled[0].boxes.filter(({ gap }) => gap === 'onPaper').map(({ item }) => item)).toContain('23');
  expect(proofs.filter((key) => /^(fictionCertificate|residencePermit):applicant/.test(key))).toEqual([
    'fictionCertificate:applicant',
  ]);
});

test.each([
  ['kindergeld', { 'applicant/maritalStatusSince': '1970-05-01' }, 'applicant/maritalStatusSince rules.beforeBirth'],
  ['jobcenter-first', { 'mia/arrivalDate': '2010-01-01' }, 'mia/arrivalDate rules.beforeBirth'],
  ['jobcenter-first', { 'applicant/birthDate': '2007-01-01' }, 'mia/birthDate rules.childTooOld'],
  ['jobcenter-first', { 'mia/taxId': '64973108329', 'can/taxId': '64973108329' }, 'can/taxId rules.numberTwice'],
  ['jobcenter-first', { 'applicant/maritalStatus': 'single' }, 'applicant/maritalStatus rules.unmarriedWithSpouse'],
  [
    'jobcenter-first',
    { '/claimStarts': 'later', '/claimStartDate': '2026-12-01' },
    '/claimStartDate rules.laterIsPast',
  ],
  ['jobcenter-first', { 'mia/relation': 'partner' }, '/people rules.twoPartners'],
  ['jobcenter-first', { 'mia/relation': 'parent' }, 'mia/birthDate rules.parentTooYoung'],
])('%s points out %j', async (form, changes, doubt) => {
  expect((await run('couple-two-children', form, changes)).doubts).toContain(doubt);
});
