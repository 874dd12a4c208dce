import { expect, test as base } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { stageOf } from '../../src/utils/device/offlineStages';
import { textOf } from '../pdf/support/readPdf';
import { button, field, heading, mainAction, NOW, openApp, startForm, stored } from './support/app';
import { answerAsHousehold } from './support/driver';
import { goToStep, noteHandedIn, printFile } from './support/handIn';
import { photoOf } from './support/photos';
import { savePage, shownCorners, takePhoto, tool } from './support/proofs';

/** Each test serves its own copy of the app, so that it can stop the server or publish a new version. */
const test = base.extend({
  serviceWorkers: 'allow',
  site: async ({ browserName }, use, testInfo) => {
    const dir = testInfo.outputPath(browserName);
    cpSync(process.env.DIST_DIR ?? 'dist', dir, { recursive: true });
    let server;
    const site = {
      dir,
      async start() {
        server = spawn(process.execPath, ['bin/antragshilfe.js', '--dir', dir, '--port', site.url?.port ?? '0']);
        site.url = new URL(/http:\S+/.exec(String(await once(server.stdout, 'data')))[0]);
      },
      stop: () => server.kill() && once(server, 'exit'),
    };
    await site.start();
    await use(site);
    await site.stop();
  },
  baseURL: ({ site }, use) => use(site.url.origin),
});

const keptForOffline = (page) => page.locator('[data-offline="whole"]').waitFor({ timeout: 60_000 });

async function goOffline(page, site) {
  await keptForOffline(page);
  await site.stop();
  await page.context().setOffline(true);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('after one visit, a draft is completed and exported, and its receipt photographed, offline', async ({
  page,
  site,
}) => {
  await page.clock.setFixedTime(NOW);
  await page.goto('/');
  await expect(page.getByText('stored only in this browser, without encryption')).toBeVisible();
  await button(page, 'I understand').click();
  await goOffline(page, site);
  await page.reload();

  await startForm(page, 'kindergeld');
  await answerAsHousehold(page, 'couple-two-children', 'kindergeld');
  await button(page, 'Mark complete').click();
  await expect(page.getByText('nothing has been sent yet')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: /^Hand in/ }).click();
  await goToStep(page, 'Sign');
  await expect(page.getByRole('img', { name: /^Page 1 of/ })).toBeVisible({ timeout: 60_000 });
  expect(await textOf((await printFile(page)).bytes)).toMatch(/Şule.*Mia/s);

  await noteHandedIn(page);
  const record = page.locator('[data-sending]');
  await takePhoto(page, record, await photoOf(page, {}, 1));
  await tool(page, 'Corners');
  // The sheet was found, so the search has loaded.
  await expect.poll(async () => (await shownCorners(page))[0]?.x).toBeGreaterThan(0.05);
  await tool(page, 'Done');
  await tool(page, 'Turn');
  await savePage(page);
  await expect(button(record, 'Page 1')).toBeVisible();
});

test('every form opens offline, in a language chosen only then', async ({ page, site }) => {
  await openApp(page);
  await goOffline(page, site);
  await button(page, 'Settings').click();
  await page.getByLabel('Language', { exact: true }).selectOption('de');
  await expect(heading(page)).toHaveText('Einstellungen');
  await expect.poll(async () => (await stored(page, 'settings')).language).toBe('de');
  for (const { id } of JSON.parse(readFileSync('src/storage/content/catalog.json', 'utf8')).forms) {
    await page.goto('/');
    await startForm(page, id);
    await expect(mainAction(page)).toHaveText('Weiter');
  }
});

test('on a first visit, 320 kB bring the first screen and 1 MB every form in one’s language', async ({
  browser,
  site,
}) => {
  const sent = new Map();
  let isPastForms = false;
  let beforeWorker;
  // A line that counts what it carries, and breaks when more than the forms is asked for.
  const line = createServer((request, response) => {
    if (request.url === '/sw.js') beforeWorker ??= total();
    isPastForms ||= stageOf(request.url, 'uk') !== 'forms';
    if (isPastForms) return response.destroy();
    get(new URL(request.url, site.url), { headers: request.headers }, (answer) => {
      answer.on('data', ({ length }) => sent.set(request.url, (sent.get(request.url) ?? 0) + length));
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
  }).listen(0, '127.0.0.1');
  await once(line, 'listening');
  const total = () => [...sent.values()].reduce((sum, length) => sum + length, 0);
  const page = await browser.newPage({ locale: 'uk', baseURL: `http://127.0.0.1:${line.address().port}` });

  await page.goto('/');
  await expect(mainAction(page)).toBeVisible();
  expect(beforeWorker ?? total()).toBeLessThanOrEqual(320_000);
  await mainAction(page).click();
  await page.locator('[data-offline="tools"]').waitFor({ timeout: 60_000 });
  expect(total()).toBeLessThanOrEqual(1_000_000);

  line.close().closeAllConnections();
  await page.reload();
  await startForm(page, 'jobcenter-first');
  await expect(page.locator('html')).toHaveAttribute('lang', 'uk');
  await page.close();
});

test('an update interrupts no question, and is offered on Home', async ({ page, site }) => {
  await openApp(page);
  await keptForOffline(page);
  await startForm(page, 'kindergeld');
  await field(page, 'firstName').fill('Ole');

  const rewrite = (name, from, to) =>
    writeFileSync(`${site.dir}/${name}`, readFileSync(`${site.dir}/${name}`, 'utf8').replace(from, to));
  await site.stop();
  rewrite('index.html', '<title>Antragshilfe', '<title>New version');
  rewrite('sw.js', /(?<="revision":")\w+(?=","url":"index\.html")/, 'new');
  await site.start();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)).toBe(true);

  await page.keyboard.type('na');
  await expect(field(page, 'firstName')).toHaveValue('Olena');
  await expect(page).toHaveTitle(/^Antragshilfe/);
  await expect(button(page, 'Reload')).toHaveCount(0);
  await button(page, 'Save and exit').click();
  await expect(heading(page)).toHaveText('Antragshilfe');

  await button(page, 'Reload').click();
  await expect(page).toHaveTitle('New version');
  await page.getByRole('button', { name: /05\.01\.2027.*\d %/ }).click();
  await expect(field(page, 'firstName')).toHaveValue('Olena');
});

test('the app can be installed, and asks for persistent storage once in use', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.goto('/');
  await button(page, 'I understand').click();
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);

  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  for (const { src, type } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe(type);
});

test('the content security policy stops a connection to any other origin', async ({ page }, testInfo) => {
  await openApp(page);
  // The suite's shared server is on another port, which makes it another origin.
  const blocked = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url, { mode: 'no-cors' }).then(
          () => resolve('nothing'),
          () => undefined,
        );
      }),
    testInfo.project.use.baseURL,
  );
  expect(blocked).toBe('connect-src');
});
