import { expect, test } from '@playwright/test';
import { content } from '../../scripts/content/diskContent';
import { questionsById } from '../../src/utils/form/items';
import {
  alert,
  button,
  field,
  heading,
  mainAction,
  next,
  openApp,
  question,
  startForm,
  stored,
  tapsCount,
} from './support/app';
import { answerAsHousehold, pick } from './support/driver';
import { openScreen, storedByEntry } from './support/screens';

const tick = (within, name) => within.getByRole('checkbox', { name, exact: true });
const radio = (within, name) => within.getByRole('radio', { name, exact: true });

test('a Yes for anyone asks who, and stores no No until it knows', async ({ page }) => {
  await openScreen(page, 'gaveAssetsAway', { blank: true });
  await field(page, 'gaveAssetsAway').selectOption('yes');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText('who or what');
  await button(page, 'Back').click();
  await button(alert(page), 'Fix').click();
  expect(await storedByEntry(page, 'gaveAssetsAway')).toEqual({});
  await tick(page, 'Emre').check();
  await next(page);
  expect(await storedByEntry(page, 'gaveAssetsAway')).toEqual({ applicant: 'no', emre: 'yes', mia: 'no', can: 'no' });
  await button(page, 'Back').click();
  await expect(tick(page, 'Emre')).toBeChecked();
});

test('"The same for" starts empty, copies on Yes, and gives whoever differs their own fields', async ({ page }) => {
  await openScreen(page, 'healthFundName', { blank: true });
  const sameFor = page.locator('[data-same-for]');
  await expect(sameFor).toContainText('Emre, Mia, Can');
  await expect(sameFor.locator('input:checked')).toHaveCount(0);
  await field(page, 'healthCoverKind').selectOption({ index: 1 });
  await field(page, 'healthFundName').fill('AOK');
  await radio(sameFor, 'Yes').check();
  await next(page);
  expect(await storedByEntry(page, 'healthFundName')).toEqual({
    applicant: 'AOK',
    emre: 'AOK',
    mia: 'AOK',
    can: 'AOK',
  });

  await button(page, 'Back').click();
  await expect(radio(sameFor, 'Yes')).toBeChecked();
  await radio(sameFor, 'No').check();
  await tick(sameFor, 'Emre').check();
  await field(page, 'healthFundName').first().fill('Barmer');
  await field(page, 'healthFundName').last().fill('TK');
  await next(page);
  expect(await storedByEntry(page, 'healthFundName')).toEqual({
    applicant: 'Barmer',
    emre: 'TK',
    mia: 'Barmer',
    can: 'Barmer',
  });
});

test.describe('at 320 px and 200 % text', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const large = { blank: true, settings: { textSize: 200, language: 'de' } };

  for (const id of ['wagesOwed', 'gaveAssetsAway']) {
    test(`Next shows the preselected No of ${id} before it stores it`, async ({ page }) => {
      await openScreen(page, id, large);
      await expect(field(page, id)).not.toBeInViewport({ ratio: 0.5 });
      await mainAction(page).click();
      await expect(field(page, id)).toBeInViewport({ ratio: 0.9 });
      expect(await storedByEntry(page, id)).toEqual({});
      await tapsCount(page);
      await mainAction(page).click();
      await expect.poll(async () => Object.values(await storedByEntry(page, id))).toContain('no');
    });
  }

  test('one tick denies the other options only once each has been on screen', async ({ page }) => {
    await openScreen(page, 'workKinds', { ...large, household: 'single' });
    await page.getByRole('checkbox').first().check();
    const lastKind = page.locator('[data-option]:not([data-option="none"])').last();
    await expect(lastKind).not.toBeInViewport();
    await mainAction(page).click();
    await tapsCount(page);
    expect(await storedByEntry(page, 'workKinds')).toEqual({});
    await expect(question(page, 'workKinds')).toBeVisible();
  });
});

test('removing a person lists what was only theirs, and takes it along', async ({ page }) => {
  const onlyDanylos = (draft) => {
    for (const answer of draft.answers) {
      if (answer.questionId === 'absentParent' && answer.entryId !== 'danylo') answer.value = 'unknown';
      if (answer.questionId === 'relation' && answer.entryId === 'andrii') answer.value = 'otherParent';
    }
  };
  await openScreen(page, 'people', { household: 'single-mother', change: onlyDanylos });
  await button(page.locator('[data-entry-id="danylo"]'), 'Remove').click();
  await expect(alert(page)).toContainText(/also removes.*Andrii/s);
  await button(alert(page), 'Remove').click();
  await next(page);
  expect(JSON.stringify(await stored(page, 'answers:d'))).not.toMatch(/"(entryId":"danylo|entryId":"andrii)/);
});

test('a person added to a complete draft is asked about, also where the question is about anyone', async ({ page }) => {
  await openScreen(page, 'people', { household: 'single' });
  await page.locator('[data-add-entry]').click();
  await pick(
    question(page, 'relation'),
    questionsById(await content.template('jobcenter-first')).get('relation'),
    'spouse',
  );
  await field(page, 'firstName').fill('Eva');
  await field(page, 'birthDate').fill('1.1.1990');
  await next(page);
  await page.goto('/draft/d/summary');
  await button(page, 'Mark complete').click();
  await expect(page.getByRole('alert')).toContainText('Not complete');
  await page.goto('/draft/d/edit?question=ownedAssets&entry=applicant');
  await expect(tick(page.locator('[data-who]').first(), 'Eva')).not.toBeChecked();
  expect(Object.keys(await storedByEntry(page, 'ownedAssets'))).toEqual(['applicant']);
});

test('a father and a son of the same name are told apart where they are picked', async ({ page }) => {
  const change = ({ answers }) =>
    Object.assign(
      answers.find(({ entryId, questionId }) => entryId === 'can' && questionId === 'firstName'),
      { value: 'Emre' },
    );
  await openScreen(page, 'livesInInstitution', { change });
  await field(page, 'livesInInstitution').selectOption('yes');
  await expect(page.locator('[data-person]')).toHaveText([
    'Şule',
    /^Emre Yıldız \(19\d\d\)$/,
    'Mia',
    /^Emre Yıldız \(202\d\)$/,
  ]);
});

test('"More" shows where a number is printed', async ({ page }) => {
  await openScreen(page, 'taxId');
  await expect(page.getByRole('figure')).toHaveCount(0);
  await button(page, 'More').click();
  await expect(page.getByRole('figure').first()).toContainText('Bundeszentralamt für Steuern');
});

test('the progress never falls on the way forward, through about five chapters', async ({ page }) => {
  await openApp(page);
  await startForm(page, 'jobcenter-first');
  const shown = [];
  const onScreen = async () => {
    await expect(heading(page)).toBeVisible();
    const percent = Number(await page.getByRole('progressbar').getAttribute('aria-valuenow'));
    shown.push({ percent, chapter: await page.locator('.chapters strong').textContent() });
  };
  await answerAsHousehold(page, 'single', 'jobcenter-first', { onScreen });
  const percents = shown.map(({ percent }) => percent);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(new Set(shown.map(({ chapter }) => chapter)).size).toBeGreaterThanOrEqual(4);
});
