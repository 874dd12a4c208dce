import { expect, test } from '@playwright/test';
import { wordingFor } from '../../scripts/content/diskContent';
import { indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { isFigures } from '../../src/utils/input/readInput';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { runHousehold, TODAY } from '../support/households';
import { mainAction, openApp, startForm, stored } from './support/app';
import { answerAsHousehold } from './support/driver';

const printed = (papers) =>
  papers.map(({ paper, forName, boxes }) => ({
    id: paper.id,
    forName,
    boxes: boxes.map(({ item, value, writes }) => ({ item, value, writes })),
  }));

/** Takes a household through the real screens, and compares the boxes with those of its file. */
async function journey(page, householdId, templateId, language, spell) {
  await openApp(page, { settings: { language } });
  await startForm(page, templateId);
  const screens = await answerAsHousehold(page, householdId, templateId, { spell });
  await expect(page).toHaveURL(/\/summary$/);
  await mainAction(page).click();
  await expect.poll(async () => (await stored(page, 'drafts'))[0].status).toBe('complete');

  const expected = await runHousehold(householdId, templateId);
  const [draft] = await stored(page, 'drafts');
  const interview = evaluate(expected.template, indexAnswers(await stored(page, `answers:${draft.id}`)), TODAY);
  const german = await wordingFor('de', expected.template.library);
  expect(screens).toBe(expected.shown.length);
  expect(printed(fillPapers(interview, expected.template.papers, german))).toEqual(printed(expected.filled));
}

for (const [householdId, templateId, language] of [
  ['single-mother', 'jobcenter-first', 'uk'],
  ['anonymous', 'jobcenter-first', 'en'],
  ['couple-two-children', 'kindergeld', 'de'],
  ['widow', 'grundsicherung', 'de'],
]) {
  test(`${householdId} completes ${templateId} in ${language}`, ({ page }) =>
    journey(page, householdId, templateId, language));
}

test('large-family completes the first application in Arabic, typing Arabic digits', async ({ page }) => {
  test.slow();
  const inArabicDigits = (text, question) => {
    if (!isFigures(question)) return text;
    const digits = text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    return question.type === 'currency' ? digits.replace(',', '٫') : digits;
  };
  await journey(page, 'large-family', 'jobcenter-first', 'ar', inArabicDigits);
});
