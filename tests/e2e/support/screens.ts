import { positionOf, stepKey } from '../../../src/utils/form/scope';
import { runHousehold } from '../../support/households';
import { householdDraft, openApp, stored, tapsCount } from './app';

/**
 * Opens a household's draft at the screen that asks a question. With `blank`, that screen's answers are not given yet.
 * Gives the screen as the household answers it.
 */
export async function openScreen(page, questionId, options = {}) {
  const { household = 'couple-two-children', form = 'jobcenter-first', blank = false, settings, change } = options;
  const { interview } = await runHousehold(household, form);
  const screen = interview.screens.find(({ steps }) => steps.some(({ question }) => question.id === questionId));
  const { questionId: currentQuestionId, entryId: currentEntryId } = positionOf(screen.steps[0]);
  const draft = await householdDraft(household, form, { id: 'd', currentQuestionId, currentEntryId });
  const asked = blank ? screen.steps.map(stepKey) : [];
  draft.answers = draft.answers.filter((answer) => !asked.includes(`${answer.entryId ?? ''}/${answer.questionId}`));
  change?.(draft);
  await openApp(page, { drafts: [draft], settings, path: '/draft/d' });
  await tapsCount(page);
  return screen;
}

/** What is stored for a question, by entry id. */
export async function storedByEntry(page, questionId) {
  const answers = (await stored(page, 'answers:d')).filter((answer) => answer.questionId === questionId);
  return Object.fromEntries(answers.map(({ entryId = '', value }) => [entryId, value]));
}
