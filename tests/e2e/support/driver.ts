import { content } from '../../../scripts/content/diskContent';
import { questionsById, splitValues } from '../../../src/utils/form/items';
import { inputText, isTyped } from '../../../src/utils/input/readInput';
import { readHousehold } from '../../support/households';
import { next } from './app';

/**
 * Answers the screens from a household's file, by tapping and typing, until there are none left. Works in any language.
 * `spell` changes what is typed, and `onScreen` runs before each Next. Gives the number of screens.
 */
export async function answerAsHousehold(
  page,
  householdId,
  templateId,
  { spell = (text) => text, onScreen = async () => {} } = {},
) {
  const { answers, onPaper } = readHousehold(householdId);
  const questions = questionsById(await content.template(templateId));
  /** The household's own names for the entry ids that the app makes up. */
  const names = new Map();
  const idOf = (name) => [...names].find(([, known]) => known === name)?.[0] ?? name;

  async function fillList(element, wanted) {
    const entries = element.locator(':scope > [data-entry-id]:not([data-entry-id="applicant"])');
    for (let count = await entries.count(); count < wanted.length; count++)
      await element.locator(':scope > [data-add-entry]').click();
    const ids = await entries.evaluateAll((all) => all.map((entry) => entry.dataset.entryId));
    wanted.forEach((name, index) => names.set(ids[index], name));
  }

  async function fill(element, question, given, isSelect) {
    if (question.type === 'list') return fillList(element, splitValues(given));
    const byHand = onPaper && question.waivers?.includes('onPaper') && (given || question.required);
    if (byHand || given?.waiver === 'onPaper') return element.locator('xpath=../label//input').check();
    if (given === undefined) return;
    if (given.waiver) return element.getByRole('checkbox').check();
    if (isTyped(question)) return element.locator('.input').fill(spell(inputText(question, given), question));
    const valueOf = question.optionsFrom ? idOf : String;
    if (isSelect) return element.locator('select').selectOption(valueOf(given));
    for (const value of given.split(',')) await element.locator(`input[value="${valueOf(value)}"]`).check();
  }

  async function fillScreen() {
    const done = new Set();
    for (;;) {
      const shown = await page.locator('[data-question-id]').evaluateAll((all) =>
        all.map(({ dataset }, index) => ({
          id: dataset.questionId,
          entryId: dataset.forEntry,
          isSelect: !!all[index].querySelector('select'),
        })),
      );
      const open = shown.find(({ id, entryId }) => !done.has(`${entryId}/${id}`));
      if (!open) break;
      const { id, entryId, isSelect } = open;
      done.add(`${entryId}/${id}`);
      const element = page.locator(`[data-question-id="${id}"][data-for-entry="${entryId}"]`);
      await fill(element, questions.get(id), answers[names.get(entryId) ?? entryId]?.[id], isSelect);
    }
  }

  let screens = 0;
  for (; await page.locator('[data-screen]').count(); screens++) {
    await fillScreen();
    await onScreen();
    await next(page);
  }
  return screens;
}
