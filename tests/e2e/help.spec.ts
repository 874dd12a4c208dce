import { expect, test } from '@playwright/test';
import { button, field, heading, openApp, stored } from './support/app';

test('the glossary is searched without umlauts, and a term in a text can be tapped', async ({ page }) => {
  await openApp(page, { path: '/glossary' });
  await page.getByLabel('Search for a word').fill('vermoegen');
  await expect(page.locator('.row-title').first()).toHaveText('Vermögen');
  await page.goto('/info/citizen');
  await button(page, 'Bedarfsgemeinschaft').first().click();
  const sheet = page.locator('ion-modal');
  await expect(page.getByRole('dialog', { name: 'Bedarfsgemeinschaft' })).toBeVisible();
  await expect(sheet).toContainText('partner');
  await button(sheet, 'Close').click();
  await expect(sheet).toHaveCount(0);
  await button(page, 'Bedarfsgemeinschaft').first().click();
  await expect(sheet).toContainText('partner');
});

test('AI tips warn, and a prompt can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { path: '/ai-tips' });
  await expect(page.locator('.notice.warning')).toContainText(/never/i);
  await button(page, 'Copy').first().click();
  const prompt = await page.locator('.row p').first().textContent();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(prompt);
});

test('settings are kept', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByLabel('Translation target language').selectOption('ti');
  await page.getByRole('switch', { name: 'Voice input' }).click();
  await page.getByLabel('Text size').selectOption('200');
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  expect(await stored(page, 'settings')).toMatchObject({ translateTarget: 'ti', voiceEnabled: false, textSize: 200 });
  await button(page, 'Re-read the disclaimer').click();
  await expect(heading(page)).toHaveText('Before you start');
});

test('read aloud speaks bundled text only, and is hidden without a voice', async ({ page }) => {
  await page.addInitScript(() => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = Object;
    speechSynthesis.getVoices = () => [{ lang: 'en-GB', localService: true }];
    speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });
  await openApp(page, { path: '/form/kindergeld' });
  await button(page, 'Start').click();
  await field(page, 'lastName').fill('Lindner');
  await button(page, 'Read aloud').click();
  await expect.poll(() => page.evaluate(() => window.spoken.join())).toContain(await heading(page).textContent());
  expect(await page.evaluate(() => window.spoken.join())).not.toContain('Lindner');
  await page.getByLabel('Language').selectOption('de');
  await expect(button(page, 'Weiter')).toBeVisible();
  await expect(button(page, /Vorlesen/)).toHaveCount(0);
});
