import { expect } from '@playwright/test';
import { alert, field, heading, householdDraft, mainAction, openApp, storedDraft } from './app';

const edit = (questionId, entryId = '') => `/draft/family/edit?question=${questionId}&entry=${entryId}`;

/** Opens every screen, and the states of the question screen, and calls `check` with its name on each. */
export async function tour(page, settings, check) {
  const drafts = [
    await householdDraft('couple-two-children', 'jobcenter-first', {
      id: 'family',
      status: 'complete',
      handedInOn: '2026-02-02',
      awardEndsOn: '2027-01-31',
    }),
    await householdDraft('widow', 'grundsicherung', { id: 'widow' }),
    await storedDraft('kindergeld', { id: 'empty', templateVersion: 0 }),
  ];
  await openApp(page, { drafts, settings: { ...settings, disclaimerAcceptedAt: null } });
  await check('first-run');
  await mainAction(page).click();
  await page.locator('[data-draft-id]').first().waitFor();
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
  await visit('form', '/form/jobcenter-first');
  await visit('letter', '/form/jobcenter-first/letter');
  await visit('pick-source', '/form/kindergeld/take-over');
  await visit('take-over', '/form/kindergeld/take-over/family');
  await visit('make-backup', '/backup/all', failNext);
  await visit('names', '/draft/empty');
  await visit('people', edit('people'));
  await visit('yes-no', '/draft/widow/edit?question=otherIncome&entry=applicant');
  await visit('long-word', '/draft/widow/edit?question=sozHealth&entry=applicant');
  await visit('tick-all', edit('incomeSources', 'applicant'), async () => {
    if (settings.language !== 'de') await page.getByRole('switch').click();
  });
  await visit('amount-error', edit('baseRent'), async () => {
    await field(page, 'baseRent').fill('1,200');
    await failNext();
  });
  await visit('overview', '/draft/family/overview');
  await visit('summary', '/draft/family/summary');
  await visit('summary-refused', '/draft/empty/summary', failNext);
  await visit('hand-in', '/draft/family/hand-in');
  await visit('preview', '/draft/widow/hand-in', async () => {
    await mainAction(page).click();
    await page.getByRole('img').first().waitFor({ timeout: 60_000 });
  });
  await visit('confirm', '/settings', async () => {
    await page.locator('ion-button.danger').click();
    await alert(page).getByRole('button').first().click({ trial: true });
  });
}
