import { chromium } from '@playwright/test';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import sirv from 'sirv';
import config from '../../playwright.config';
import { createQueue } from '../../src/utils/async/queue';
import { householdDraft, openApp, startForm } from '../e2e/support/app';
import { answerAsHousehold } from '../e2e/support/driver';
import { confirmReview } from '../e2e/support/review';
import { LIMITS } from './limits';
import { measureReview, measureScreen } from './measure';

const AT_ONCE = 2;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { screens: { type: 'boolean' }, shots: { type: 'string' } },
});

async function measure(page, { household, application, after }) {
  const screens = [];
  const onScreen = async () => {
    screens.push(await page.evaluate(measureScreen));
    if (!values.shots) return;
    await page.locator('ion-content:has([data-screen])').evaluate((content) => content.scrollToTop());
    await page.screenshot({ path: `${values.shots}/${household}-${String(screens.length).padStart(2, '0')}.png` });
  };
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await page.addInitScript('globalThis.__name = (named) => named');
  if (after) {
    const drafts = await Promise.all(after.map((form) => householdDraft(household, form, { status: 'complete' })));
    await openApp(page, { drafts, path: `/form/${application}/review/${drafts[0].draft.householdId}` });
    await confirmReview(page, async () =>
      screens.push(await page.locator('ion-content').last().evaluate(measureReview)),
    );
  } else {
    await openApp(page);
    await startForm(page, application);
  }
  await answerAsHousehold(page, household, application, { onScreen });
  return screens;
}

/** The totals go to standard output, and everything else to standard error. */
function report({ household, application, after, ...limits }, screens) {
  for (const [index, { id, words, overflow, text }] of values.screens ? screens.entries() : []) {
    console.error(
      `${index + 1}. ${id}: ${words} words${overflow > 0 ? `, scrolls by ${overflow} px` : ''}\n     ${text}`,
    );
  }
  const totals = {
    screens: screens.length,
    words: screens.reduce((sum, { words }) => sum + words, 0),
    scrolling: screens.filter(({ overflow }) => overflow > 0).length,
  };
  console.log(JSON.stringify({ household, application, after, ...totals }));
  for (const [name, total] of Object.entries(totals).filter(([name, total]) => total > limits[name])) {
    console.error(`${household}, ${application}: ${name} ${total}, at most ${limits[name]}`);
    process.exitCode = 1;
  }
}

const GIVE_UP_MS = 10 * 60_000;
setTimeout(() => {
  throw new Error('The measurement did not finish');
}, GIVE_UP_MS).unref();

const server = createServer(sirv('dist', { single: true }));
await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
const browser = await chromium.launch(config.use.launchOptions);
try {
  const wanted = LIMITS.filter((run) => positionals.every((name) => [run.household, run.application].includes(name)));
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  const queues = Array.from({ length: AT_ONCE }, createQueue);
  const results = await Promise.all(
    wanted.map((run, index) =>
      queues[index % AT_ONCE](async () => {
        const page = await browser.newPage({ ...config.use, ...config.use.contextOptions, baseURL });
        return measure(page, run).finally(() => page.close());
      }),
    ),
  );
  wanted.forEach((run, index) => report(run, results[index]));
} finally {
  await browser.close();
  server.close();
}
