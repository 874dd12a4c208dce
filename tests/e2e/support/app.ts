import { expect } from '@playwright/test';
import { content } from '../../../scripts/content/diskContent';
import { DISCLAIMER_VERSION } from '../../../src/interfaces/settings';
import { FORMAT_VERSION } from '../../../src/storage/tables';
import { listAnswers } from '../../../src/utils/form/answers';
import { progressOf } from '../../../src/utils/form/progress';
import { runHousehold, TODAY } from '../../support/households';
import { everything, storeValues } from './database';

export const NOW = `${TODAY}T10:00:00.000Z`;

export const acceptedSettings = {
  disclaimerAcceptedAt: NOW,
  disclaimerVersion: DISCLAIMER_VERSION,
  translateTarget: 'uk',
  voiceEnabled: true,
};

export const button = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });
export const heading = (page) => page.getByRole('heading', { level: 1 });
export const question = (within, id) => within.locator(`[data-question-id="${id}"]`);
export const field = (within, id) => question(within, id).locator('.input:not(span), select');
export const alert = (page) => page.getByRole('alertdialog');
export const toast = (page) => page.locator('ion-toast');
/** The filled button at the bottom, in any language. */
export const mainAction = (page) => page.locator('ion-footer .primary');

/** A draft and its answers as they are stored. `answers` are `[questionId, value, entryId?]`. */
export async function storedDraft(templateId, fields = {}, answers = []) {
  const id = fields.id ?? `${templateId}-draft`;
  const { version } = await content.template(templateId);
  return {
    draft: {
      id,
      householdId: 'household',
      templateId,
      templateVersion: version,
      title: `Draft ${id}`,
      status: 'draft',
      currentQuestionId: null,
      createdAt: NOW,
      updatedAt: NOW,
      ...fields,
    },
    answers: answers.map(([questionId, value, entryId], index) => ({
      id: `${id}-${index}`,
      draftId: id,
      questionId,
      value,
      entryId,
      updatedAt: NOW,
    })),
  };
}

/** A household's draft with every question answered. */
export async function householdDraft(householdId, templateId, fields = {}) {
  const run = await runHousehold(householdId, templateId);
  const { draft } = await storedDraft(templateId, {
    id: `${householdId}-${templateId}`,
    progress: progressOf(run.interview.screens),
    ...fields,
  });
  return { draft, answers: listAnswers(run.index).map((answer) => ({ ...answer, draftId: draft.id, updatedAt: NOW })) };
}

/** The stored values, by key, of an app whose disclaimer was accepted. */
export function storedValues(drafts = [], settings = {}) {
  return Object.fromEntries(
    [
      ['formatVersion', FORMAT_VERSION],
      ['settings', { ...acceptedSettings, ...settings }],
      ['drafts', drafts.map(({ draft }) => draft)],
      ...drafts.map(({ draft, answers }) => [`answers:${draft.id}`, answers]),
    ].map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Opens the web app on the tests' day, with these drafts stored. They are stored once, and not again on a reload. */
export async function openApp(
  page,
  { drafts = [], settings = {}, path = '/', values = storedValues(drafts, settings) } = {},
) {
  await page.clock.setFixedTime(NOW);
  await page.goto('/icons/icon.svg');
  await storeValues(page, values);
  await page.goto(path);
  await expect(heading(page)).toBeVisible();
}

export const stored = async (page, key) => JSON.parse((await everything(page))[key] ?? null);

export async function storedValue(page, draftId, questionId) {
  return (await stored(page, `answers:${draftId}`))?.find((answer) => answer.questionId === questionId)?.value;
}

export async function startForm(page, templateId) {
  await page.locator(`[data-template-id="${templateId}"]`).click();
  await expect(page).toHaveURL(/\/form\//);
  await page.locator('ion-footer ion-button').first().click();
  await expect(page.locator('[data-screen]')).toBeVisible();
}

/** Waits until the guard against double taps has let go. */
export const tapsCount = (page) => page.waitForFunction(() => !document.documentElement.hasAttribute('data-held'));

/** A tap during a save is ignored, so this waits until the screen has been left. */
async function leaveScreen(page, tap) {
  const screen = await page.locator('[data-screen]').getAttribute('data-screen');
  await tapsCount(page);
  await tap();
  await page.waitForFunction((left) => document.querySelector('[data-screen]')?.dataset.screen !== left, screen);
}

/** Reads to the end of the screen, taps Next and waits for whatever follows. */
export const next = (page) =>
  leaveScreen(page, async () => {
    await page.locator('.tools').evaluate((end) => end.scrollIntoView());
    await mainAction(page).click();
  });

export const back = (page) => leaveScreen(page, () => button(page, 'Back').click());

/** Runs in the page. */
function holdLongTimers() {
  const { setTimeout } = window;
  const held = [];
  window.setTimeout = (run, ms, ...rest) => (ms >= 300 ? void held.push([run, ms]) : setTimeout(run, ms, ...rest));
  window.releaseTimers = () => {
    window.setTimeout = setTimeout;
    for (const [run, ms] of held) setTimeout(run, ms);
  };
}

/** Taps the same spot again once `opened` is there. Timers wait meanwhile, so a slow machine is no late tap. */
export async function doubleTap(page, target, opened) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.evaluate(holdLongTimers);
  await tap();
  await opened.waitFor();
  await tap();
  await page.evaluate(() => window.releaseTimers());
}

/** Opens the app, and cuts the connection once the texts that it loads behind the first screen are there. */
export async function openThenGoOffline(page) {
  const loaded = ['info', 'glossary'].map((pack) =>
    page.waitForEvent('requestfinished', (request) => request.url().includes(`content-text-en-${pack}-`)),
  );
  await Promise.all([openApp(page), ...loaded]);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

/** Unfolds every topic of the Summary. */
export async function openSummary(page) {
  await page.locator('[data-open-all]').waitFor();
  // Ionic draws a fold, and gives it its class, a frame after it appears.
  await expect(page.locator('ion-accordion:not(.accordion-collapsed, .accordion-expanded)')).toHaveCount(0);
  if (await page.locator('[data-subject] .accordion-collapsed').count()) await page.locator('[data-open-all]').click();
  await expect(page.locator('[data-subject] .accordion-collapsed')).toHaveCount(0, { timeout: 60_000 });
}
