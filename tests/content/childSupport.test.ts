import { describe, expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { indexAnswers, listAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { answerAll, readHousehold, TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';

/** The mother's first child gets 100 euros from the father, and the second nothing. */
const mother = readHousehold('estimate-mother');
const withAnswers = (entryId, more) => ({
  answers: { ...mother.answers, [entryId]: { ...mother.answers[entryId], ...more } },
});

function asOf(day, template, answers) {
  const dated = listAnswers(answers).map((answer) => ({ ...answer, updatedAt: day }));
  return evaluate(template, indexAnswers(dated), TODAY);
}

async function filledIn(formId, day, household = mother) {
  const template = await content.template(formId);
  return asOf(day, template, answerAll(template, household).index);
}

async function takenBy(formId, ...interviews) {
  const taken = afterReview(knownFrom(interviews), await content.template(formId));
  return (entryId, questionId) => taken.get(entryId)?.get(questionId)?.value;
}

describe.each(['wohngeld', 'kinderzuschlag', 'jobcenter-renewal'])(
  '%s, which lists all income in one question,',
  (id) => {
    test('knows of the maintenance that the estimate was told', async () => {
      const taken = await takenBy(id, await filledIn('estimate', '2027-01-01'));
      expect([taken('first', 'incomeSources'), taken('second', 'incomeSources')]).toEqual(['maintenance', 'none']);
    });

    test('knows of the Unterhaltsvorschuss that the Jobcenter was told', async () => {
      const taken = await takenBy(id, await filledIn('jobcenter-first', '2027-01-01', readHousehold('single-mother')));
      expect([taken('sofiia', 'incomeSources'), taken('marko', 'incomeSources')]).toEqual([
        'maintenanceAdvance',
        undefined,
      ]);
    });
  },
);

describe('of two answers on maintenance the later counts', () => {
  const stopped = withAnswers('first', { childMaintenance: 'none' });
  const listed = withAnswers('first', { incomeSources: 'maintenance' });

  test('if the father has stopped paying', async () => {
    const drafts = [
      await filledIn('wohngeld', '2026-06-01', listed),
      await filledIn('estimate', '2027-01-01', stopped),
    ];
    expect((await takenBy('wohngeld', ...drafts))('first', 'incomeSources')).toBe('none');
  });

  test('if the list of income no longer has it', async () => {
    const drafts = [await filledIn('estimate', '2026-06-01'), await filledIn('wohngeld', '2027-01-01')];
    expect((await takenBy('wohngeld', ...drafts))('first', 'incomeSources')).toBe('none');
    const estimate = await takenBy('estimate', ...drafts);
    expect([estimate('first', 'childMaintenance'), estimate('second', 'childMaintenance')]).toEqual([
      undefined,
      'none',
    ]);
  });
});
