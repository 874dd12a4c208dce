import { expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { saveAnswers } from '../../src/storage/draftActions';
import { migrateDraft } from '../../src/storage/migrations/migrateDraft';
import { indexAnswers, onlyRepeat } from '../../src/utils/form/answers';
import { isGuess, selectDoubts } from '../../src/utils/form/doubts';
import { changesOf } from '../../src/utils/form/edits';
import { evaluate } from '../../src/utils/form/evaluate';
import { storedSameFor } from '../../src/utils/form/sameFor';
import { positionOf } from '../../src/utils/form/scope';
import { onArrival, onLeaving, onNext } from '../../src/utils/form/screenEdits';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { boxValues, TODAY } from '../support/households';
import { memoryStore, startOn } from '../support/memoryStore';
import { stepsOf } from '../support/templates';
import { recorded, storedDraft } from './recorded';

const guessed = recorded
  .map((run) => ({ ...run, migrated: migrateDraft(storedDraft(run)) }))
  .filter(({ migrated }) => migrated.answers.some(({ assumed }) => assumed));

test.each(guessed)('$household, $form: each guess is named until Next confirms it', async ({ form, migrated }) => {
  const template = await content.template(form);
  const german = await wordingFor('de', template.library);
  const printed = (interview) => fillPapers(interview, template.papers, german).map(boxValues);
  const named = (interview) => selectDoubts(interview).flatMap((doubt) => (doubt.isGuess ? doubt.step : []));
  const { id: draftId } = migrated.draft;
  const before = evaluate(template, indexAnswers(migrated.answers), TODAY);
  expect(named(before).map(positionOf)).toEqual(
    stepsOf(before)
      .filter(({ stored }) => stored?.assumed)
      .map(positionOf),
  );

  const data = await startOn(memoryStore());
  await data.addDrafts([{ ...migrated, draft: { ...migrated.draft, householdId: draftId } }]);
  for (const { steps } of before.screens.filter((screen) => screen.steps.some(isGuess))) {
    const answers = await data.readAnswers(draftId);
    const visit = { template, answers, position: positionOf(steps[0]), draftId, today: TODAY, language: 'de' };
    const shown = onArrival(visit, new Map());
    expect(onLeaving(visit, shown).size).toBe(0);
    const changes = changesOf(onNext(visit, shown, storedSameFor(shown.screen)).edits.values());
    expect(changes.filter((change) => !onlyRepeat(answers, [change]))).toEqual([]);
    await saveAnswers(data, draftId, template, changes);
  }

  const after = evaluate(template, await data.readAnswers(draftId), TODAY);
  expect(named(after)).toEqual([]);
  expect(printed(after)).toEqual(printed(before));
  expect(data.state.getState().drafts).toMatchObject([{ status: 'complete', updatedAt: migrated.draft.updatedAt }]);
});
