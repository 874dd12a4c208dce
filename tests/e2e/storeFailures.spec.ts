import { expect, test } from '@playwright/test';
import {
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
} from './support/app';
import {
  breakStorage,
  deleteDraft,
  everything,
  fillQuota,
  olena,
  storedKeys,
  storedText,
  storeText,
} from './support/storage';

const rows = (page) => page.locator('[data-draft-id]');
const damageNotice = (page) => page.getByText('Some saved data was damaged');

test('a full quota keeps what was typed, and deleting a draft is the way out', async ({ page }) => {
  await openApp(page, { drafts: [await olena(), await householdDraft('single', 'jobcenter-first', { id: 'old' })] });
  await button(page, /^Olena/).click();
  await fillQuota(page);
  await field(page, 'lastName').fill('Kovalenko');
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText(/Could not save – try again.*The storage is full/);
  await button(page, 'Go to Home').click();
  await deleteDraft(page, 'old');
  await button(page, /^Olena/).click();
  await expect(field(page, 'lastName')).toHaveValue('Kovalenko');
  await next(page);
  expect(await storedValue(page, 'A', 'lastName')).toBe('Kovalenko');
  expect(await storedText(page, 'answers:old')).toBeNull();
});

for (const key of ['answers:A', 'drafts:lastGood', 'drafts']) {
  test(`a refused write of ${key} keeps the screen, and Next tries again`, async ({ page }) => {
    await openApp(page, { drafts: [await olena()], path: '/draft/A' });
    const mend = await breakStorage(page, 'setItem', key);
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

for (const key of ['formatVersion', 'settings', 'drafts', 'drafts:lastGood', 'inTransit', 'answers:A']) {
  test(`damage to ${key} is told and set aside, and the rest is kept`, async ({ page }) => {
    await openApp(page, { drafts: [await olena(), await olena({ id: 'B', title: 'Other' })] });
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
  await startForm(page, 'jobcenter-renewal');
  expect(await stored(page, 'drafts')).toEqual([before, expect.anything()]);
  expect(await storedValue(page, before.id, 'firstName')).toBe('Olena');
  expect(log.join()).toContain('"drafts" is damaged');
  expect(log.join()).not.toMatch(/Olena|Kindergeld/);
});

for (const key of ['settings', 'drafts', 'answers:A']) {
  test(`a failed read of ${key} is tried again and changes nothing`, async ({ page }) => {
    await openApp(page, { drafts: [await olena()] });
    const before = await everything(page);
    const mend = await breakStorage(page, 'getItem', key);
    await page.goto('/draft/A');
    await expect(heading(page)).toHaveText('Your data cannot be read just now');
    await mend();
    await button(page, 'Try again').click();
    await expect(field(page, 'firstName')).toHaveValue('Olena');
    expect(await everything(page)).toEqual(before);
  });
}

test('data from a newer version is left as it is', async ({ page }) => {
  await openApp(page, { values: { formatVersion: '2', settings: '"new"', drafts: '{"new":"shape"}' } });
  await expect(heading(page)).toHaveText('Please update the app');
  expect(Object.values(await everything(page)).sort()).toEqual(['"new"', '2', '{"new":"shape"}']);
});
