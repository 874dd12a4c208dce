import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { button, field, heading, openApp, stored } from './support/app';
import { tour } from './support/tour';

/** Runs in the page: whatever sticks out sideways, is cut off, or is too small for a thumb. */
function layoutFaults() {
  const describe = (element) => `${element.tagName}.${element.className}: ${element.textContent.slice(0, 40)}`;
  const faults = [];
  for (const element of document.querySelectorAll('ion-app :not(option, input, textarea, select, ion-backdrop)')) {
    const { left, right, width } = element.getBoundingClientRect();
    // Text for screen readers is one pixel wide, and progress bars and toggles slide an empty box out of sight.
    if (width <= 1 || element.matches('ion-progress-bar, ion-toggle')) continue;
    if (left < -1 || right > innerWidth + 1) faults.push(`outside ${describe(element)}`);
    const isShortened = getComputedStyle(element).textOverflow === 'ellipsis';
    if (!isShortened && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
      faults.push(`overflowing ${describe(element)}`);
  }
  for (const element of document.querySelectorAll(
    'button, select, .option, .input, ion-button, ion-back-button, ion-toggle, .row',
  )) {
    const { width, height } = element.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 44) faults.push(`small ${describe(element)}`);
  }
  for (const text of document.querySelectorAll('ion-button > .button-text')) {
    if (text.getBoundingClientRect().width > text.parentElement.offsetWidth + 1) faults.push(`cut ${describe(text)}`);
  }
  return faults;
}

/** Runs in the page: the words that break at the end of a line without a hyphen. Web addresses and numbers get none. */
function brokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.parentElement.getBoundingClientRect().width <= 1) continue;
    for (const { 0: word, index } of text.data.matchAll(/[\w-]+[.@][a-z]\S+|\w*\d\w*|\p{L}{2,}/gu)) {
      if (/[.@\d]/.test(word)) continue;
      const range = new Range();
      // A range that starts right after a soft hyphen takes in that hyphen, on the line above.
      range.setStart(text, text.data[index - 1] === '\u00ad' ? index + 1 : index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

for (const language of ['de', 'ar']) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing on any screen in ${language}, ${colorScheme}`, async ({ page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      await tour(page, { language }, async (name) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
      });
    });
  }
}

for (const language of ['de', 'uk', 'ar']) {
  test(`nothing is clipped at 320 px and 200 % text in ${language}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    await tour(page, { language, textSize: 200 }, async (name) => {
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(brokenWords), name)
        .toEqual([]);
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    });
  });
}

test('a form is answered by keyboard alone, and each new question takes the focus', async ({ page }) => {
  await openApp(page, { path: '/form/kindergeld' });
  await expect(heading(page)).toBeFocused();
  await page.getByLabel('Title of this draft').press('Enter');
  await expect(page.locator('[data-screen] h1')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'More').first()).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Mia\nYıldız\n');
  await expect(field(page, 'lastName')).toHaveValue('Yıldız');
  await button(page, 'Next').press('Enter');
  await expect(field(page, 'birthDate')).toBeVisible();
  await expect(heading(page)).toBeFocused();
  const [{ id }] = await stored(page, 'drafts');
  expect((await stored(page, `answers:${id}`)).map(({ value }) => value)).toEqual(['Mia', 'Yıldız']);
});
