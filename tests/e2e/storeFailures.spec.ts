import { expect, test } from '@playwright/test';
import {
  alert,
  button,
  field,
  heading,
  householdDraft,
  mainAction,
  next,
  openApp,
  startForm,
  stored,
  storedValue,
  toast,
} from './support/app';
import { storedFiles, storeFiles, storeValues } from './support/database';
import {
  breakStorage,
  deleteDraft,
  everything,
  fillQuota,
  olena,
  startEmpty,
  storedKeys,
  storedText,
  storeText,
  untilChecked,
} from './support/storage';

const rows = (page) => page.locator('[data-draft-id]');
const unsavedNotice = (page) => page.locator('[data-unsaved]:visible');
const damageNotice = (page) => page.getByText('Some saved data was damaged');

test('an answer that finds no room is told on every screen, holds back the papers, and is saved later', async ({
  page,
}) => {
  const drafts = [
    await householdDraft('single', 'jobcenter-first', { id: 'A', status: 'complete' }),
    await olena({ id: 'old' }),
  ];
  await openApp(page, { drafts, path: '/draft/A/edit?question=street' });
  const street = await storedValue(page, 'A', 'street');
  const makeRoom = await fillQuota(page);
  await field(page, 'street').fill('Neue Straße');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText(/Could not save – try again.*The storage is full/);
  await button(page, 'Go to Home').click();
  await expect(rows(page)).toHaveCount(2);
  for (const path of ['/', '/settings', '/draft/A/summary', '/draft/A/hand-in']) {
    await page.goto(path);
    await expect(unsavedNotice(page)).toContainText('The storage is full');
  }
  await expect(page.getByText('You can make the papers once all answers are saved.')).toBeVisible();
  expect(await storedValue(page, 'A', 'street')).toBe(street);

  await page.goto('/');
  await deleteDraft(page, 'old');
  expect(await storedText(page, 'answers:old')).toBeNull();
  await makeRoom();
  await expect(unsavedNotice(page)).toBeHidden();
  expect(await storedValue(page, 'A', 'street')).toBe('Neue Straße');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

for (const key of ['answers:A', 'drafts']) {
  test(`a refused write of ${key} keeps the screen, and Next tries again`, async ({ page }) => {
    await openApp(page, { drafts: [await olena()], path: '/draft/A' });
    const mend = await breakStorage(page, 'put', key);
    await field(page, 'lastName').fill('Kovalenko');
    await mainAction(page).click();
    await expect(page.getByText('Could not save – try again')).toBeVisible();
    await expect(field(page, 'lastName')).toHaveValue('Kovalenko');
    await mend();
    await next(page);
    await page.reload();
    await expect(field(page, 'birthDate')).toBeVisible();
    expect(await storedValue(page, 'A', 'lastName')).toBe('Kovalenko');
  });
}

for (const key of ['formatVersion', 'settings', 'drafts', 'draft:A', 'inTransit', 'answers:A']) {
  test(`damage to ${key} is told and set aside, and the rest is kept`, async ({ page }) => {
    await openApp(page, { drafts: [await olena(), await olena({ id: 'B', title: 'Other' })] });
    await untilChecked(page);
    await storeText(page, key, '[{"cut');
    await page.reload();
    if (key === 'settings') await button(page, 'I understand').click();
    await expect(rows(page)).toHaveCount(2);
    await button(page, /^Olena/).click();
    await expect(field(page, 'firstName')).toHaveValue(key === 'answers:A' ? '' : 'Olena');
    await expect(damageNotice(page)).toBeVisible();
    await field(page, 'lastName').fill('Kovalenko');
    await next(page);
    await page.reload();
    await expect(field(page, 'birthDate')).toBeVisible();
    await button(page, 'Close').click();
    await expect.poll(() => storedText(page, 'damage')).toBeNull();
    await page.reload();
    await expect(field(page, 'birthDate')).toBeVisible();
    await expect(damageNotice(page)).toBeHidden();
    const setAside = (await storedKeys(page)).filter((name) => name.startsWith('setAside:'));
    expect(await Promise.all(setAside.map((name) => storedText(page, name)))).toEqual(['[{"cut']);
    expect(await storedValue(page, 'B', 'firstName')).toBe('Olena');
  });
}

test('a cut-off draft list comes back, and the log holds no answer', async ({ page }) => {
  const log = [];
  page.on('console', (message) => log.push(message.text()));
  await openApp(page);
  await startForm(page, 'kindergeld');
  await field(page, 'firstName').fill('Olena');
  await next(page);
  const [before] = await stored(page, 'drafts');
  await storeText(page, 'drafts', (await storedText(page, 'drafts')).slice(0, -1));
  await page.goto('/');
  await expect(damageNotice(page)).toBeVisible();
  await startEmpty(page, 'jobcenter-renewal');
  expect(await stored(page, 'drafts')).toEqual([before, expect.anything()]);
  expect(await storedValue(page, before.id, 'firstName')).toBe('Olena');
  expect(log.join()).toContain('"drafts" is damaged');
  expect(log.join()).not.toMatch(/Olena|Kindergeld/);
});

for (const key of ['settings', 'drafts', 'answers:A']) {
  test(`a failed read of ${key} is tried again and changes nothing`, async ({ page }) => {
    await openApp(page, { drafts: [await olena()] });
    await untilChecked(page);
    const before = await everything(page);
    const mend = await breakStorage(page, 'get', key);
    await page.goto('/draft/A');
    await expect(heading(page)).toHaveText('Your data cannot be read just now');
    await mend();
    await button(page, 'Try again').click();
    await expect(field(page, 'firstName')).toHaveValue('Olena');
    expect(await everything(page)).toEqual(before);
  });
}

test('drafts come back when the list and its copies are gone, and cut-off answers are named', async ({ page }) => {
  const whole = await householdDraft('single', 'jobcenter-first', { id: 'A', title: 'Mine', status: 'complete' });
  await openApp(page, { drafts: [whole, await householdDraft('widow', 'grundsicherung', { id: 'B' })] });
  await untilChecked(page);
  await storeText(page, 'answers:A', (await storedText(page, 'answers:A')).slice(0, 2000));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Mine');
  await expect(page.locator('[data-draft-id="A"]')).not.toContainText(/100 %|Complete/);

  await storeValues(page, { drafts: null, 'draft:B': null });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Mine');
  expect(await stored(page, 'drafts')).toMatchObject([{ title: 'Mine' }, { id: 'B', templateId: 'grundsicherung' }]);
});

test('Delete all data deletes the answers while other stores fail, and the documents at the next start', async ({
  page,
}) => {
  await openApp(page, { drafts: [await olena()], path: '/settings' });
  await storeFiles(page, { 'household.page': [1, 2, 3] });
  await page.evaluate(() => {
    const { clear } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.clear = function () {
      if (this.name !== 'values') throw new DOMException('I/O error', 'UnknownError');
      return clear.call(this);
    };
  });
  await button(page, 'Delete all data').click();
  await button(alert(page), 'Continue').click();
  await button(alert(page), 'Delete').click();
  await expect(toast(page)).toBeVisible();
  expect(await everything(page)).toEqual({});
  await page.reload();
  await button(page, 'I understand').click();
  await expect.poll(() => storedFiles(page)).toEqual({});
});

test('data from a newer version is left as it is', async ({ page }) => {
  await openApp(page, { values: { formatVersion: '3', settings: '"new"', drafts: '{"new":"shape"}' } });
  await expect(heading(page)).toHaveText('Please update the app');
  expect(Object.values(await everything(page)).sort()).toEqual(['"new"', '3', '{"new":"shape"}']);
});
