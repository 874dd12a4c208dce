import { content } from '../../../scripts/content/diskContent';
import { questionsById, splitValues } from '../../../src/utils/form/items';
import { screenIndexOf } from '../../../src/utils/form/navigation';
import { storedSameFor } from '../../../src/utils/form/sameFor';
import { inputText, isTyped } from '../../../src/utils/input/readInput';
import { answerAll, readHousehold } from '../../support/households';
import { next, tapsCount } from './app';

const option = (within, value) => within.locator(`[data-option="${value}"] input`);
const person = (within, entryId) => within.locator(`[data-person="${entryId}"] input`);

/** Picks a value in a dropdown or a list of options, unfolding its group if it has one. */
export async function pick(element, question, value) {
  if (await element.locator('select').count()) return element.locator('select').selectOption(value);
  const [group] = Object.entries(question.optionGroups ?? {}).find(([, options]) => options.includes(value)) ?? [];
  if (group && (await option(element, value).count()) === 0) await option(element, `group:${group}`).check();
  await option(element, value).check();
}

/** The questions on the screen, from the top. */
const shownOn = (page) =>
  page.locator('[data-question-id], [data-same-for]').evaluateAll((all) => all.map(({ dataset }) => ({ ...dataset })));

/**
 * Answers the screens from a household's file, by tapping and typing, until there are none left. Works in any language.
 * `spell` changes what is typed, and `onScreen` runs before each Next, which `goOn` taps. It stops after `most` screens.
 * Gives the number of screens.
 */
export async function answerAsHousehold(
  page,
  householdId,
  templateId,
  { spell = (text) => text, onScreen = async () => {}, goOn = next, most = Infinity } = {},
) {
  const household = readHousehold(householdId);
  const template = await content.template(templateId);
  const questions = questionsById(template);
  const { interview } = answerAll(template, household);
  /** The household's own names for the entry ids that the app makes up. */
  const names = new Map();
  const nameOf = (id) => names.get(id) ?? id;
  const idOf = (name) => [...names].find(([, known]) => known === name)?.[0] ?? name;

  /** A household's ticks serve all its forms, and this one may offer fewer. */
  function givenFor(entryId, questionId) {
    const step = (interview.entries.get(nameOf(entryId)) ?? interview.root).steps.get(questionId);
    return step?.question.type === 'multi' ? step.value : household.answers[nameOf(entryId)]?.[questionId];
  }

  async function fillList(element, question, wanted) {
    const entries = element.locator(':scope > [data-entry-id]:not([data-entry-id="applicant"])');
    const ids = () => entries.evaluateAll((all) => all.map((entry) => entry.dataset.entryId));
    const known = (await ids()).filter((id) => wanted.includes(id));
    const added = wanted.filter((name) => !known.includes(name));
    const free = async () => (await ids()).filter((id) => !known.includes(id));
    while ((await free()).length < added.length) await element.locator(`[data-add-entry="${question.id}"]`).click();
    (await free()).forEach((id, index) => names.set(id, added[index]));
  }

  async function fill({ questionId, forEntry }) {
    const question = questions.get(questionId);
    const given = givenFor(forEntry, questionId);
    const element = page.locator(`[data-question-id="${questionId}"][data-for-entry="${forEntry}"]`);
    if (question.type === 'list') return fillList(element, question, splitValues(given));
    const byHand = household.onPaper && question.waivers?.includes('onPaper') && (given || question.required);
    if (byHand || given?.waiver === 'onPaper') {
      return element
        .locator('xpath=ancestor::*[*[@data-waiver="onPaper"]][1]/*[@data-waiver="onPaper"]//input')
        .check();
    }
    if (given === undefined) return;
    if (given.waiver) return element.getByRole('checkbox').check();
    if (isTyped(question)) return element.locator('.input').fill(spell(inputText(question, given), question));
    for (const value of given.split(',')) await pick(element, question, question.optionsFrom ? idOf(value) : value);
  }

  async function fillAnyone({ questionId, anyone }) {
    const question = questions.get(questionId);
    const element = page.locator('[data-anyone]');
    const none = question.type === 'multi' ? 'none' : 'no';
    const ticks = anyone
      .split(',')
      .flatMap((id) => (givenFor(id, questionId) ?? none).split(',').map((value) => ({ id, value })))
      .filter(({ value }) => value !== none);
    if (ticks.length === 0) return pick(element, question, none);
    for (const value of new Set(ticks.map((tick) => tick.value))) {
      const shown = question.optionsFrom ? idOf(value) : value;
      await pick(element, question, shown);
      for (const { id } of ticks.filter((tick) => tick.value === value))
        await person(element.locator(`[data-who="${shown}"]`), id).check();
    }
  }

  async function fillSameFor({ sameFor }) {
    const [entryId, questionId] = (await page.locator('[data-screen]').getAttribute('data-screen')).split('/');
    const { differing } = storedSameFor(
      interview.screens[screenIndexOf(interview, { questionId, entryId: nameOf(entryId) })],
    );
    const element = page.locator('[data-same-for]');
    await option(element, differing.length > 0 ? 'no' : 'yes').check();
    if (sameFor.includes(',')) for (const name of differing) await person(element, idOf(name)).check();
  }

  async function fillScreen() {
    const done = new Set();
    await tapsCount(page);
    for (;;) {
      const open = (await shownOn(page)).find((one) => !done.has(JSON.stringify(one)));
      if (!open) break;
      done.add(JSON.stringify(open));
      await (open.sameFor ? fillSameFor : open.anyone ? fillAnyone : fill)(open);
    }
  }

  let screens = 0;
  for (; screens < most && (await page.locator('[data-screen]').count()); screens++) {
    await fillScreen();
    await onScreen();
    await goOn(page);
  }
  return screens;
}
