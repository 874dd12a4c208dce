import { expect, test } from '@playwright/test';
import { MAX_DRAFTS } from '../../src/storage/draftList';
import { MAX_ENTRIES } from '../../src/utils/form/limits';
import {
  alert,
  button,
  field,
  heading,
  mainAction,
  next,
  openApp,
  stored,
  storedDraft,
  storedValue,
  storedValues,
  toast,
} from './support/app';
import { deleteDraft, everything, olena, startEmpty, storedKeys, storedText } from './support/storage';

test('two tabs that save at once keep both answers, and neither revives a deleted draft', async ({ page, context }) => {
  await openApp(page, { drafts: [await olena()], path: '/draft/A' });
  const other = await context.newPage();
  await other.goto('/draft/A');
  await field(page, 'lastName').fill('Kovalenko');
  await field(other, 'birthName').fill('Bondar');
  await Promise.all([next(page), next(other)]);
  await Promise.all([page, other].map((tab) => button(tab, 'Back').click()));
  for (const tab of [page, other]) {
    await expect(field(tab, 'lastName')).toHaveValue('Kovalenko');
    await expect(field(tab, 'birthName')).toHaveValue('Bondar');
  }

  await field(other, 'nameTitle').fill('Dr.');
  await button(page, 'Save and exit').click();
  await deleteDraft(page, 'A');
  await expect(other.getByText('This draft has been deleted or is not on this device.')).toBeVisible();
  await other.close();
  expect(JSON.stringify(await everything(page))).not.toMatch(/Olena|Dr\./);
});

const DRAFT_PAGES = [
  '',
  '/edit?question=firstName&entry=applicant',
  '/overview',
  '/summary',
  '/hand-in',
  '/backup',
].map((page) => `/draft/A${page}`);
const OTHER_PAGES = [
  '/disclaimer',
  '/settings',
  '/backup',
  '/backup/all',
  '/sources',
  '/ai-tips',
  '/glossary',
  '/guide',
  '/info/child',
  '/form/kindergeld',
  '/form/jobcenter-first/letter',
];

test('every screen survives a reload and the browser’s Back, and changes no answer', async ({ page }) => {
  await openApp(page, { drafts: [await olena()] });
  const answers = await storedText(page, 'answers:A');
  let before = await heading(page).innerText();
  for (const path of [...DRAFT_PAGES, ...OTHER_PAGES]) {
    await page.goto(path);
    const title = await heading(page).innerText();
    expect(title, path).not.toMatch(/Not found|cannot be/);
    await page.reload();
    await expect(heading(page)).toHaveText(title, { useInnerText: true });
    await page.goBack();
    await expect(heading(page)).toHaveText(before, { useInnerText: true });
    await page.goForward();
    before = title;
  }
  expect(await storedText(page, 'answers:A')).toBe(answers);
});

test('typed text survives the browser’s Back and a reload', async ({ page }) => {
  await openApp(page, { drafts: [await olena()] });
  await button(page, /^Olena/).click();
  await field(page, 'lastName').fill('Kovalenko');
  await page.goBack();
  await expect.poll(() => storedValue(page, 'A', 'lastName')).toBe('Kovalenko');
  await page.goForward();
  await field(page, 'birthName').fill('Bondar');
  await page.reload();
  await expect(field(page, 'lastName')).toHaveValue('Kovalenko');
  await expect(field(page, 'birthName')).toHaveValue('Bondar');
});

test('every address of a deleted draft says so and leads Home', async ({ page }) => {
  await openApp(page, { drafts: [await olena()] });
  await deleteDraft(page, 'A');
  for (const path of DRAFT_PAGES) {
    await page.goto(path);
    await expect(page.getByText('This draft has been deleted or is not on this device.')).toBeVisible();
  }
  await button(page, 'Go to Home').click();
  await expect(page.getByText('No drafts yet')).toBeVisible();
  expect(JSON.stringify(await everything(page))).not.toContain('Olena');
});

test('after Delete all data, Back reaches no draft', async ({ page }) => {
  await openApp(page, { drafts: [await olena()], path: '/draft/A/summary' });
  await page.goto('/draft/A');
  await field(page, 'lastName').fill('Kovalenko');
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await button(alert(page), 'Continue').click();
  await button(alert(page), 'Delete').click();
  await expect(button(page, 'I understand')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  await button(page, 'I understand').click();
  await expect(page.getByText('No drafts yet')).toBeVisible();
  while (!page.url().endsWith('/summary')) {
    await page.goBack();
    await expect(heading(page)).toHaveText(/Antragshilfe|Not found/);
    await expect(page.locator('body')).not.toContainText('Olena');
  }
  expect(await storedKeys(page)).toEqual(['formatVersion', 'settings']);
});

test('a rendering error shows a way back, with the data intact', async ({ page }) => {
  await openApp(page, { drafts: [await olena()] });
  await button(page, /^Olena/).click();
  await field(page, 'lastName').fill('Kovalenko');
  await page.evaluate(() => {
    document.createElement = new Proxy(document.createElement, {
      apply: (create, self, [tag]) => create.call(self, tag === 'input' ? 'not a tag' : tag),
    });
  });
  await mainAction(page).click();
  await expect(heading(page)).toHaveText('This page cannot be shown');
  await page.evaluate(() => delete document.createElement);
  await button(page, 'Go to Home').click();
  await button(page, /^Olena/).click();
  await expect(field(page, 'birthDate')).toBeVisible();
  expect(await storedValue(page, 'A', 'lastName')).toBe('Kovalenko');
});

test(`${MAX_DRAFTS} drafts fit, and one more is refused`, async ({ page }) => {
  const drafts = await Promise.all(Array.from({ length: MAX_DRAFTS - 1 }, (_, n) => olena({ id: `d${n}` })));
  await openApp(page, { values: storedValues(drafts) });
  await startEmpty(page, 'jobcenter-first');
  await page.goto('/form/kindergeld');
  await button(page, 'Start').click();
  await expect(toast(page)).toContainText(`You can keep at most ${MAX_DRAFTS} drafts.`);
  expect(await stored(page, 'drafts')).toHaveLength(MAX_DRAFTS);
});

test(`a household holds ${MAX_ENTRIES} people, and says so when it is full`, async ({ page }) => {
  const ids = Array.from({ length: MAX_ENTRIES - 2 }, (_, n) => `p${n}`);
  const answers = [['people', ids.join()], ...ids.map((id) => ['firstName', id, id])];
  await openApp(page, {
    drafts: [await storedDraft('jobcenter-first', { id: 'A', currentQuestionId: 'people' }, answers)],
    path: '/draft/A',
  });
  await page.locator('[data-add-entry]').click();
  await expect(page.getByText(`This list holds at most ${MAX_ENTRIES} entries.`)).toBeVisible();
  await expect(page.locator('[data-add-entry]')).toBeHidden();
  await field(page, 'firstName').last().fill('Last');
  await next(page);
  expect((await storedValue(page, 'A', 'people')).split(',')).toHaveLength(MAX_ENTRIES - 1);
});
