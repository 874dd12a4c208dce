import { expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { reviewOf } from '../../src/utils/household/review';
import { runHousehold, TODAY } from '../support/households';
import { knownFrom } from '../support/inTurn';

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

test('how often a pension is paid stands with the pension, not under work', async () => {
  const { interview } = await runHousehold('pensioner-munich', 'grundsicherung');
  const { groups } = reviewOf(knownFrom([interview]), await content.template('wohngeld'), TODAY);
  const cardOf = (id) => groups.find(({ facts }) => facts.some(({ questionId }) => questionId === id)).key;
  expect(cardOf('incomePeriod')).toBe(cardOf('incomeKind'));
});
