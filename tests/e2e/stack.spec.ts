import { devices, expect, test } from '@playwright/test';
import {
  alert,
  button,
  doubleTap,
  field,
  heading,
  householdDraft,
  mainAction,
  openApp,
  stored,
  tapsCount,
} from './support/app';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const top = (page) => page.locator('ion-router-outlet > .ion-page:not([inert])');
const scroller = (page) => top(page).locator('ion-content .inner-scroll');
const scrollTop = (page) => scroller(page).evaluate((element) => Math.round(element.scrollTop));

/** Waits until a page with this heading has slid in, and the one before it is gone. */
async function arrive(page, title) {
  await expect(heading(page)).toHaveText(title);
  await expect(page.locator('ion-content')).toHaveCount(1);
  await tapsCount(page);
}

async function swipe(page, to) {
  await page.mouse.move(4, 400);
  await page.mouse.down();
  for (let x = 20; x <= to; x += 20) {
    await page.mouse.move(x, 400);
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(200);
  await page.mouse.move(to + 1, 400);
  await page.waitForTimeout(200);
}

for (const [platform, device] of [
  ['md', 'Pixel 7'],
  ['ios', 'iPhone 13'],
]) {
  test.describe(platform, () => {
    test.use({ userAgent: devices[device].userAgent });

    test('a page slides in, and Back returns to where the one before was left', async ({ page }) => {
      await openApp(page);
      await expect(page.locator('html')).toHaveAttribute('mode', platform);
      await arrive(page, 'Antragshilfe');
      await button(page, 'Sources').scrollIntoViewIfNeeded();
      const left = await scrollTop(page);
      expect(left).toBeGreaterThan(100);

      const slides = page.waitForFunction(() =>
        document.getAnimations().some(({ effect }) => effect.target.classList.contains('ion-page')),
      );
      await button(page, 'Sources').click();
      await slides;
      await arrive(page, 'Sources');
      await button(page, 'Back').click();
      await arrive(page, 'Antragshilfe');
      await expect.poll(() => scrollTop(page)).toBe(left);
    });

    test('Back from a page that has not appeared yet leaves the one before usable', async ({ page }) => {
      await openApp(page);
      await arrive(page, 'Antragshilfe');
      await button(page, 'Sources').evaluate(async (row) => {
        const returned = new Promise((resolve) => addEventListener('popstate', resolve));
        row.click();
        history.back();
        await returned;
      });
      await expect(page.locator('ion-router-outlet > .ion-page')).toHaveCount(1);
      await arrive(page, 'Antragshilfe');
      await button(page, 'Sources').click();
      await arrive(page, 'Sources');
    });

    test('a covered Summary holds no answers, and returns as it was left, with the change', async ({ page }) => {
      const drafts = [await householdDraft('couple-two-children', 'jobcenter-first', { id: 'd' })];
      await openApp(page, { drafts, path: '/draft/d/summary' });
      await page.locator('[data-subject="mia"] ion-item').first().click();
      const row = page.locator('[data-answer="mia/lastName"]');
      await row.getByRole('button').first().click({ trial: true });
      const before = await row.boundingBox();
      await row.getByRole('button').first().click();
      await arrive(page, /./);
      await expect(page.locator('.ion-page-hidden')).toBeEmpty();

      const name = page.locator('[data-question-id="lastName"][data-for-entry="mia"] input.input');
      await expect(name).toBeFocused();
      await expect(name).toBeInViewport({ ratio: 1 });
      await name.fill('Lindner');
      await mainAction(page).click();
      await arrive(page, 'Summary');
      await expect(row).toContainText('Lindner');
      await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(before.y, -1);
    });
  });
}

test.describe('the swipe on iOS', () => {
  test.use({ userAgent: devices['iPhone 13'].userAgent });

  test('shows the page beneath, can be given up, and goes back', async ({ page }) => {
    await openApp(page);
    await button(page, 'Settings').click();
    await arrive(page, 'Settings');

    await swipe(page, 80);
    await expect(page.getByText('No drafts yet')).toBeAttached();
    await page.mouse.up();
    await arrive(page, 'Settings');

    await swipe(page, 320);
    await page.mouse.up();
    await arrive(page, 'Antragshilfe');
    await expect(page).toHaveURL('/');
  });

  test('is off on a question, where Back means the question before', async ({ page }) => {
    await openApp(page);
    await page.locator('[data-template-id="kindergeld"]').click();
    await arrive(page, /Kindergeld/);
    await mainAction(page).click();
    await field(page, 'firstName').fill('Olena');
    await arrive(page, /./);
    await swipe(page, 320);
    await page.mouse.up();
    await expect(page.locator('ion-content')).toHaveCount(1);
    await expect(field(page, 'firstName')).toHaveValue('Olena');
  });
});

test("the browser's Back and Forward follow the app's own, and leave no dead entry", async ({ page }) => {
  await openApp(page);
  await button(page, 'Settings').click();
  await arrive(page, 'Settings');
  await button(page, 'Re-read the disclaimer').click();
  await arrive(page, 'Before you start');
  await button(page, 'Back').click();
  await arrive(page, 'Settings');
  await button(page, 'Back').click();
  await arrive(page, 'Antragshilfe');

  await page.goForward();
  await arrive(page, 'Settings');
  await page.goForward();
  await arrive(page, 'Before you start');
  await page.goBack();
  await arrive(page, 'Settings');
  await page.goBack();
  await arrive(page, 'Antragshilfe');
  await page.goBack();
  await expect(page).toHaveURL(/icon\.svg$/);
});

test('Save and exit reaches Home from any depth, and a deleted draft slides out whole', async ({ page }) => {
  await openApp(page, { drafts: [await householdDraft('single', 'jobcenter-first')] });
  await button(page, 'Check the answers').click();
  await arrive(page, 'Summary');
  await button(page, 'Overview').click();
  await arrive(page, 'Overview');
  await page.getByRole('listitem').first().click();
  await arrive(page, /name/);
  await button(page, 'Save and exit').click();
  await arrive(page, 'Antragshilfe');

  await button(page, 'Summary').click();
  await arrive(page, 'Summary');
  await page.evaluate(() => {
    const look = () => (window.sawMissing ||= document.body.textContent.includes('Not found'));
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Delete').click();
  await button(alert(page), 'Delete').click();
  await arrive(page, 'Antragshilfe');
  await expect(page.getByText('No drafts yet')).toBeVisible();
  expect(await page.evaluate(() => window.sawMissing)).toBe(false);
});

for (const [way, goBack] of Object.entries({
  "the app's": (page) => button(page, 'Back').click(),
  "the browser's": (page) => page.goBack(),
})) {
  test(`Start and then ${way} Back leaves no empty draft, but keeps one with an answer`, async ({ page }) => {
    await openApp(page);
    for (const name of ['', 'Olena']) {
      await page.locator('[data-template-id="kindergeld"]').click();
      await arrive(page, /Kindergeld/);
      await button(page, 'Start').click();
      await arrive(page, /name/);
      if (name) await field(page, 'firstName').fill(name);
      await goBack(page);
      await arrive(page, 'Antragshilfe');
      await expect(page.locator('[data-draft-id]')).toHaveCount(name ? 1 : 0);
    }
    await page.reload();
    await button(page, 'Carry on').click();
    await expect(field(page, 'firstName')).toHaveValue('Olena');
    expect(await stored(page, 'drafts')).toHaveLength(1);
  });
}

test('the disclaimer guards every address, and a double tap on it opens nothing', async ({ page }) => {
  const drafts = [await householdDraft('single', 'jobcenter-first', { id: 'd' })];
  await openApp(page, { drafts, settings: { disclaimerAcceptedAt: null } });
  for (const path of ['/draft/d', '/draft/d/summary', '/draft/d/hand-in', '/backup/all', '/nowhere']) {
    await page.goto(path);
    await expect(heading(page)).toHaveText('Before you start');
    await expect(page.locator('ion-router-outlet')).toHaveCount(0);
  }
  await doubleTap(page, button(page, 'I understand'), page.locator('ion-router-outlet h1'));
  await arrive(page, 'Antragshilfe');
  await expect(page).toHaveURL('/');
});
