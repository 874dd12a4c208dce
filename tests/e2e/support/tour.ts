import { expect } from '@playwright/test';
import { runHousehold } from '../../support/households';
import { alert, field, heading, householdDraft, mainAction, openApp, openSummary, storedDraft } from './app';

const FAMILY = ['couple-two-children', 'jobcenter-first'];

/** The address that edits the family's first question of a kind, and that question's id. */
async function firstQuestion(matches) {
  const { interview } = await runHousehold(...FAMILY);
  const { question, scope } = interview.screens.flatMap(({ steps }) => steps).find(({ question }) => matches(question));
  return { id: question.id, path: `/draft/family/edit?question=${question.id}&entry=${scope.entryId ?? ''}` };
}

/** Opens every screen, and the states of the question screen, and calls `check` with its name on each. */
export async function tour(page, settings, check) {
  const householdId = 'family';
  const widow = await householdDraft('widow', 'grundsicherung', { id: 'widow', householdId });
  widow.answers.find(({ questionId }) => questionId === 'iban').value = 'DE89370400440532013001';
  const drafts = [
    await householdDraft(...FAMILY, {
      id: 'family',
      householdId,
      status: 'complete',
      handedInOn: '2026-02-02',
      awardEndsOn: '2027-01-31',
    }),
    widow,
    await storedDraft('kindergeld', { id: 'empty', householdId, templateVersion: 0 }),
  ];
  await openApp(page, { drafts, settings: { ...settings, disclaimerAcceptedAt: null } });
  await check('first-run');
  await mainAction(page).click();
  await page.locator('[data-template-id]').first().waitFor();
  await check('home');

  async function visit(name, path, act = async () => {}) {
    await page.goto(path);
    await expect(heading(page)).toBeVisible();
    await act();
    await check(name);
  }
  const failNext = async () => {
    await mainAction(page).click();
    await page.getByRole('alert').waitFor();
  };

  for (const name of ['settings', 'disclaimer', 'sources', 'ai-tips', 'glossary', 'guide', 'backup', 'nowhere'])
    await visit(name, `/${name}`);
  await visit('topic', '/info/citizen');
  await visit('term', '/info/citizen', async () => {
    await page.locator('.term').first().click();
    await page.locator('ion-modal ion-button').click({ trial: true });
  });
  await visit('form', '/form/jobcenter-first');
  await visit('letter', '/form/jobcenter-first/letter');
  await visit('review', `/form/kindergeld/review/${householdId}`);
  await visit('make-backup', '/backup/all', failNext);
  await visit('names', '/draft/empty');
  for (const type of ['list', 'yesno', 'multi'])
    await visit(type, (await firstQuestion((question) => question.type === type)).path);
  const amount = await firstQuestion(({ type }) => type === 'currency');
  await visit('amount-error', amount.path, async () => {
    await field(page, amount.id).first().fill('1,200');
    await failNext();
  });
  await visit('overview', '/draft/family/overview');
  await visit('summary', '/draft/family/summary');
  await visit('summary-doubt', '/draft/widow/summary');
  await visit('summary-open', '/draft/family/summary', async () => {
    await openSummary(page);
    await page
      .locator('[data-subject]')
      .nth(1)
      .evaluate((card) => card.scrollIntoView());
  });
  await visit('summary-refused', '/draft/empty/summary', failNext);
  await visit('hand-in', '/draft/family/hand-in');
  await visit('preview', '/draft/widow/hand-in', async () => {
    await page.locator('.step-tabs button').nth(2).click();
    await page.getByRole('img').first().waitFor({ timeout: 60_000 });
  });
  await visit('send', '/draft/widow/hand-in', async () => {
    await page.locator('.step-tabs button').last().click();
    await page.locator('[data-package].ion-activatable').waitFor({ timeout: 60_000 });
  });
  await visit('confirm', '/settings', async () => {
    await page.locator('ion-button.danger').click();
    await alert(page).getByRole('button').first().click({ trial: true });
  });
}
