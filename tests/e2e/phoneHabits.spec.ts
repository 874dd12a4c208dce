import { expect, test } from '@playwright/test';
import { button, field, heading, mainAction, next, startForm, tapsCount } from './support/app';
import { platforms } from './support/phone';
import { draftOnHome, firstName, openFirstQuestion, openPhoneApp, reopenDraft, untilSaved } from './support/phoneApp';

test.describe("android's Back", () => {
  test('saves, goes to the previous question, then Home, then leaves the app', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'android');
    await next(page);
    await field(page, 'birthDate').fill('17.02.1992');
    await phone.pressBack();
    await expect(firstName(page)).toBeVisible();
    await phone.pressBack();
    await expect(draftOnHome(page)).toBeVisible();
    expect(phone.callsTo('App.minimizeApp')).toEqual([]);
    await phone.pressBack();
    await expect.poll(() => phone.callsTo('App.minimizeApp')).toHaveLength(1);

    await reopenDraft(page, phone);
    await next(page);
    await expect(field(page, 'birthDate')).toHaveValue('17.02.1992');
  });

  test('asks before it drops text that cannot be saved', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'android');
    await next(page);
    await field(page, 'birthDate').fill('31.02.1990');
    phone.confirm = () => false;
    await phone.pressBack();
    await expect.poll(() => phone.callsTo('Dialog.confirm')).toMatchObject([{ cancelButtonTitle: 'Fix' }]);
    await expect(field(page, 'birthDate')).toBeFocused();
    await expect(field(page, 'birthDate')).toHaveValue('31.02.1990');
  });

  test('closes a page such as Settings', async ({ page }) => {
    const phone = await openPhoneApp(page, 'android');
    await button(page, 'Settings').click();
    await expect(heading(page)).toHaveText('Settings');
    await phone.pressBack();
    await expect(heading(page)).toHaveText('Antragshilfe');
    expect(phone.callsTo('App.minimizeApp')).toEqual([]);
  });
});

for (const platform of platforms) {
  test.describe(platform, () => {
    test('typed text survives switching apps and a force-quit', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform);
      await firstName(page).fill('Olena');
      await untilSaved(phone, () => phone.switchApps());
      await reopenDraft(page, phone);
      await expect(firstName(page)).toHaveValue('Olena');
    });

    test('the app switcher is covered, and the status bar follows light and dark', async ({ page }) => {
      const phone = await openPhoneApp(page, platform);
      const latest = (method) => () => phone.callsTo(`StatusBar.${method}`).at(-1);
      await expect.poll(() => phone.callsTo('PrivacyScreen.enable')).toHaveLength(1);
      for (const [colorScheme, color] of [
        ['light', '#faf5e9'],
        ['dark', '#1c1b19'],
      ]) {
        await page.emulateMedia({ colorScheme });
        await expect.poll(latest('setStyle')).toEqual({ style: colorScheme.toUpperCase() });
        if (platform === 'android') await expect.poll(latest('setBackgroundColor')).toEqual({ color });
      }
    });

    test('the bars keep clear of the notch and the home bar', async ({ page }) => {
      const insets = { top: 59, bottom: 34 };
      await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openFirstQuestion(page, platform);
      await tapsCount(page);
      expect((await button(page, 'Save and exit').boundingBox()).y).toBeGreaterThanOrEqual(insets.top);
      const { y, height } = await mainAction(page).boundingBox();
      expect(y + height).toBeLessThanOrEqual(page.viewportSize().height - insets.bottom);
    });

    test('fields bring their keypad, Enter moves on, and Next stays above the keyboard', async ({ page }) => {
      await openFirstQuestion(page, platform);
      await firstName(page).click();
      // Both phones shrink the web view for the keyboard.
      await page.setViewportSize({ width: 390, height: 480 });
      await expect(mainAction(page)).toBeInViewport({ ratio: 1 });
      await expect(firstName(page)).toHaveAttribute('enterkeyhint', 'next');
      await firstName(page).press('Enter');
      await expect(field(page, 'lastName')).toBeFocused();
      await expect(field(page, 'lastName')).toBeInViewport();
      await next(page);
      await expect(field(page, 'birthDate')).toHaveAttribute('inputmode', 'decimal');
    });

    test('a lower field stays above the keyboard, which opens after the tap', async ({ page }) => {
      await openFirstQuestion(page, platform);
      const lowest = page.locator('input.input').last();
      await lowest.click();
      await page.setViewportSize({ width: 390, height: 400 });
      await expect(lowest).toBeInViewport({ ratio: 1 });
    });

    test('a link needs a connection and a confirm, then opens in the browser', async ({ page }) => {
      const phone = await openPhoneApp(page, platform);
      await page.getByRole('button', { name: /^Info: Child/ }).click();
      phone.online = false;
      await button(page, 'Official website').click();
      await expect(page.getByText('No connection – try again later.')).toBeVisible();
      expect(phone.callsTo('Dialog.confirm')).toEqual([]);

      phone.online = true;
      await button(page, 'Official website').click();
      await expect.poll(() => phone.callsTo('Browser.open')).toEqual([{ url: expect.stringMatching(/^https:/) }]);
      expect(phone.callsTo('Dialog.confirm')).toMatchObject([{ title: 'You are leaving the app' }]);
    });

    test('a question is read aloud without its answer, until the user moves on', async ({ page }) => {
      const phone = await openPhoneApp(page, platform);
      await startForm(page, 'kindergeld');
      await firstName(page).fill('Olena');
      await button(page, 'Read aloud').click();
      await expect.poll(() => phone.reading?.text).toContain(await heading(page).innerText());
      expect(phone.reading.text).not.toContain('Olena');
      await next(page);
      await expect.poll(() => phone.reading).toBeUndefined();
    });
  });
}
