import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { button, field, heading, householdDraft, mainAction, openApp, stored, tapsCount } from './support/app';
import { everything } from './support/database';
import { answerAsHousehold } from './support/driver';

const violations = async (page) => (await new AxeBuilder({ page }).analyze()).violations.map(({ id }) => id);

async function estimate(page, household) {
  await button(page, 'Which form do I need?').click();
  await page.locator('[data-screen]').waitFor();
  return answerAsHousehold(page, household, 'estimate');
}

test('a family compares two routes, keeps the plan, and is not asked again', async ({ page }) => {
  await openApp(page);
  const before = await everything(page);
  expect(await estimate(page, 'estimate-family')).toBeLessThanOrEqual(10);
  await expect(page.locator('[data-route="wohngeld"]').getByRole('radio')).toBeChecked();
  await expect(page.getByText('with the amounts of 2026')).toBeVisible();
  expect(await violations(page)).toEqual([]);
  await tapsCount(page);
  await button(page, /Bürger.?geld/).click();
  await expect(page.locator('[data-step="need"]')).toContainText('§ 19 SGB II3.239,00');
  await tapsCount(page);
  await button(page.locator('ion-modal'), 'Close').click();
  expect(await everything(page)).toEqual(before);

  await mainAction(page).click();
  await expect(page.locator('[data-plan-step="kinderzuschlag"]')).toContainText('by 31.01.2027');
  await expect(page.locator('[data-plan-step="grundsicherungsgeld"]')).toHaveCount(0);
  expect(await violations(page)).toEqual([]);
  await page.locator('[data-plan-step="kinderzuschlag"]').click();
  await mainAction(page).click();
  await expect(page.locator('[data-review]')).toContainText('12.04.1988');
});

test('a town with a namesake is picked, and a stored estimate opens as it was chosen', async ({ page }) => {
  await openApp(page);
  await estimate(page, 'estimate-mother');
  await expect(heading(page)).toHaveText('Which place is it?');
  await button(page, /Frankfurt \(Oder\)/).click();
  await page.locator('[data-route="wohngeld"]').getByRole('radio').check();
  await page.locator('[data-template-id="unterhaltsvorschuss"]').click();
  await expect(page).toHaveURL(/form\/unterhaltsvorschuss/);
  await expect(page.locator('[data-route]')).toHaveCount(0);
  await tapsCount(page);
  await page.goBack();
  await expect(heading(page)).toHaveText('Your estimate');
  await mainAction(page).click();
  await expect(page.locator('[data-plan-step="wohngeld"]')).toBeVisible();
  expect(await stored(page, 'drafts')).toHaveLength(1);

  await page.reload();
  await page.locator('[data-draft-id]').click();
  await expect(page.locator('[data-place]')).toContainText('Frankfurt (Oder)');
  await expect(page.locator('[data-route="wohngeld"]').getByRole('radio')).toBeChecked();
});

test('a known household confirms its facts and is asked only what is new', async ({ page }) => {
  await openApp(page, { drafts: [await householdDraft('couple-two-children', 'jobcenter-first')], path: '/guide' });
  for (const same of await page.locator('[data-review] input[value="same"]').all()) await same.check();
  await page.locator('ion-content .primary').click();
  await expect(page.locator('[data-screen]')).toBeVisible();
  await expect(field(page, 'birthDate')).toHaveCount(0);
});

test('after a refusal the plan offers the other benefit, and the letter that counts it back', async ({ page }) => {
  const application = await householdDraft('single', 'jobcenter-first', {
    status: 'complete',
    handedInOn: '2026-12-10',
  });
  const received = { kind: 'refusal', sender: 'jobcenter', date: '2027-01-02', arrival: 'post', remedy: 'widerspruch' };
  const letter = {
    draft: { ...application.draft, id: 'letter', templateId: 'received', handedInOn: undefined, received },
    answers: [],
  };
  await openApp(page, { drafts: [application, letter] });
  await expect(page.locator('[data-plan-step="grundsicherungsgeld"]')).toContainText('Refused');
  await expect(page.locator('[data-plan-step="wohngeld"]')).toContainText('by 31.01.2027');
  await expect(page.locator('[data-plan-step="backdated"]')).toContainText('by 28.02.2027');
  await expect(page.locator('[data-plan-step="rundfunkbeitrag"]')).toHaveCount(0);
});

test('an amount in another currency is refused, and the result leads back to the field that is missing', async ({
  page,
}) => {
  await openApp(page);
  await estimate(page, 'estimate-family');
  await expect(heading(page)).toHaveText('Your estimate');
  await tapsCount(page);
  await button(page, 'Back').click();
  await field(page, 'heatingCosts').fill('3500 грн');
  await tapsCount(page);
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText('in euros');
  await expect(button(page, 'Put my text into German')).toHaveCount(0);
  await field(page, 'heatingCosts').clear();
  await mainAction(page).click();
  await expect(mainAction(page)).toHaveText('Add the answers');
  await tapsCount(page);
  await mainAction(page).click();
  await expect(field(page, 'heatingCosts')).toBeFocused();
});
