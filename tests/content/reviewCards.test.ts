import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { evaluate } from '../../src/utils/form/evaluate';
import { knownBlocks, subjectName } from '../../src/utils/household/knownLines';
import { reviewOf } from '../../src/utils/household/review';
import { write } from '../letters/support';
import { answerAll, readHousehold, runHousehold, TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';
import { answered } from '../support/templates';

async function reviewAfterJobcenter(householdId, formId) {
  const { interview } = await runHousehold(householdId, 'jobcenter-first');
  return { interview, ...reviewOf(knownFrom([interview]), await content.template(formId), TODAY) };
}

test.each(['kindergeld', 'unterhaltsvorschuss'])(
  '%s reviews the absent father on one card of his own',
  async (formId) => {
    const { interview, groups } = await reviewAfterJobcenter('single-mother', formId);
    const [father] = interview.root.steps.get('relatives').entries;
    const his = groups.filter(({ facts }) => facts.some(({ entryId }) => entryId === father.entryId));
    expect(his).toHaveLength(1);
    expect(his[0].section).toBeUndefined();
  },
);

test.each(['single-mother', 'jobcenter-separated'])('no card asks %s to confirm nothing', async (householdId) => {
  for (const formId of ['kindergeld', 'kinderzuschlag', 'unterhaltsvorschuss', 'wohngeld', 'jobcenter-renewal']) {
    const { groups } = await reviewAfterJobcenter(householdId, formId);
    const empty = groups.filter(({ facts }) =>
      facts.every(({ value, source }) => !value || source.step.entries?.length),
    );
    expect(empty.map(({ key, facts }) => `${formId} ${key} ${facts[0].questionId}`)).toEqual([]);
  }
});

test('a business that an estimate knows only by its profit is confirmed with the work, not on an empty card', async () => {
  const { answers } = readHousehold('estimate-mother');
  const applicant = { ...answers.applicant, workKinds: 'selfEmployed', businesses: 'shop', levies: 'none' };
  const shop = { incomeNet: '700.00', incomePeriod: 'monthly' };
  const { interview } = answerAll(await content.template('estimate'), { answers: { ...answers, applicant, shop } });
  const { groups } = reviewOf(knownFrom([interview]), await content.template('jobcenter-first'), TODAY);
  const cardOf = (id) => groups.find(({ facts }) => facts.some(({ questionId }) => questionId === id)).key;
  expect(cardOf('businesses')).toBe(cardOf('workKinds'));
});

test('how often a pension is paid stands with the pension, not under work', async () => {
  const { interview } = await runHousehold('pensioner-munich', 'grundsicherung');
  const { groups } = reviewOf(knownFrom([interview]), await content.template('wohngeld'), TODAY);
  const cardOf = (id) => groups.find(({ facts }) => facts.some(({ questionId }) => questionId === id)).key;
  expect(cardOf('incomePeriod')).toBe(cardOf('incomeKind'));
});

describe('a line says what it belongs to', () => {
  async function blocksOf(householdId, formId) {
    const { interview, template } = await runHousehold(householdId, formId);
    const wording = await wordingFor('en', template.library);
    const { groups } = reviewOf(knownFrom([interview]), template, TODAY);
    return groups.flatMap(({ key, facts }) => knownBlocks(wording, facts, key).map((block) => ({ key, ...block })));
  }

  test('as a landlord’s street does', async () => {
    const blocks = await blocksOf('widow', 'grundsicherung');
    const withStreet = blocks.filter(({ lines }) => lines.some(({ label }) => label === 'Street'));
    expect(withStreet.map(({ heading }) => heading)).toContain('Who is your landlord?');
  });

  test('but not under the heading of the letter that last gave a number', async () => {
    const { interview, german } = await write('letter-objection');
    const number = knownFrom([interview]).get('/bgNumber');
    expect(knownBlocks(german, [number])).toMatchObject([{ heading: undefined }]);
  });

  test('and the lines of each pension stand together', async () => {
    const blocks = (await blocksOf('widow', 'grundsicherung')).filter(({ about }) => about.includes('Income'));
    expect(
      blocks.map(({ about, lines }) => [about, lines.find(({ label }) => label === 'Amount, net').answer]),
    ).toEqual([
      ['Helga Krüger · Income 1', '486,20 €'],
      ['Helga Krüger · Income 2', '291,75 €'],
    ]);
  });

  test('under the full name, also where a later draft knows the first name only', async () => {
    const { interview, template, index } = await runHousehold('couple-two-children', 'jobcenter-first');
    const rough = evaluate(template, answered(template, { 'emre/lastName': undefined }, index), TODAY);
    const work = knownFrom([interview, rough]).get('emre/workKinds');
    const { t } = await wordingFor('en', template.library);
    expect(work.source.interview).toBe(rough);
    expect(subjectName(t, work)).toBe('Emre Yıldız');
  });

  test.each([
    ['sozialamt-everything', 'lebensunterhalt'],
    ['jobcenter-owners', 'jobcenter-first'],
    ['wohngeld-everything', 'wohngeld'],
    ['advance-visiting-father', 'unterhaltsvorschuss'],
    ['kindergeld-abroad', 'kindergeld'],
  ])('in every card of %s for %s', async (householdId, formId) => {
    const part =
      /^(Street|Postcode|Town or city|Address|Name|From|Until|Since|Period|Amount|Value|Paid until|Applied on)\b[^?]*$/;
    const bare = (await blocksOf(householdId, formId)).filter(({ heading }) => !heading).flatMap(({ lines }) => lines);
    expect(bare.map(({ label }) => label).filter((label) => part.test(label))).toEqual([]);
  });
});

describe('after "moved out"', () => {
  async function askedBesides(formId, personId, people) {
    const { interview, household } = await runHousehold('couple-two-children', 'jobcenter-first');
    const template = await content.template(formId);
    const asked = (replies, answers) =>
      answerAll(template, { answers }, afterReview(knownFrom([interview]), template, replies)).shown.map(
        ({ steps }) => steps[0].question.id,
      );
    const usual = asked({}, household.answers);
    const fewer = { ...household.answers, '': { ...household.answers[''], people } };
    return asked({ [personId]: 'movedOut' }, fewer).filter((id) => !usual.includes(id));
  }

  test('a renewal asks nobody’s identity again', async () => {
    expect(await askedBesides('jobcenter-renewal', 'mia', 'emre,can')).toEqual([]);
  });

  test('a form that prints the marital status asks it again', async () => {
    const asked = await askedBesides('jobcenter-first', 'emre', 'mia,can');
    expect(asked).toContain('maritalStatus');
    expect(asked.filter((id) => ['firstName', 'birthDate', 'birthPlace', 'nationality'].includes(id))).toEqual([]);
  });
});

test('the review confirms no amount whose tick is asked afresh', async () => {
  const { interview, template } = await runHousehold('wohngeld-everything', 'wohngeld');
  const askedIds = interview.screens.flatMap(({ steps }) => steps.map(({ question }) => question.id));
  const facts = reviewOf(knownFrom([interview]), template, TODAY).groups.flatMap((group) => group.facts);
  const reviewed = facts.flatMap(({ questionId, owner }) => [questionId, owner?.questionId]);
  expect(askedIds).toContain('bonuses');
  expect(reviewed.filter((id) => ['bonuses', 'maintenanceOwedAmount'].includes(id))).toEqual([]);
});
