import { expect, test } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { WHY_SKIPPED, hasForms } from '../pdf/support/forms';
import { textOf } from '../pdf/support/readPdf';
import { real, through } from '../pdf/support/resave';
import { darkPixels } from './support/blanks';
import { WHY_NO_WEBKIT, hasWebKit, inWebKit, tap } from './support/webkit';

test.skip(!hasWebKit, WHY_NO_WEBKIT);

test('WebKit goes from Start to a previewed PDF on a re-saved blank', async ({ baseURL }) => {
  test.skip(!hasForms, WHY_SKIPPED);
  test.slow();
  const blank = test.info().outputPath('resaved.pdf');
  writeFileSync(blank, through('qpdf --decrypt --object-streams=disable 0.pdf out.pdf', real('KG1')));

  await inWebKit(async ({ goto, run, until, type }) => {
    await goto(baseURL);
    await until(tap, 'I understand');
    await until(
      () => document.querySelector('[data-template-id="kindergeld"]')?.click() ?? location.pathname.includes('/form/'),
    );
    await until(tap, 'Start');
    await type('[data-question-id="firstName"] input[type="text"]', 'Nora');
    await type('[data-question-id="lastName"] input[type="text"]', 'Roggen');
    const [, draftId] = /draft\/([^/]+)/.exec(await run(() => location.pathname));
    await until(tap, 'Save and exit');
    await until(() => !location.pathname.includes('/draft/'));

    await goto(`${baseURL}/draft/${draftId}/hand-in`);
    await type('input[type="file"]', blank);
    await until(() => document.body.textContent.includes('Recognised: Antrag auf Kindergeld'));
    // What the preview hands to pdf.js is the file that the user gets.
    await run(() => {
      const post = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message, ...rest) {
        if (message?.action === 'GetDocRequest') window.previewed = Array.from(message.data.data);
        return post.call(this, message, ...rest);
      };
    });
    await until(() => document.querySelector('.step-tabs button:nth-last-child(2)')?.click() ?? true);
    await until(
      () =>
        document.querySelector('.pdf-page[role="img"]')?.scrollIntoView() ?? document.querySelector('.pdf-page canvas'),
    );
    expect(await run(`() => (${String(darkPixels)})(document.querySelector('.pdf-page canvas'))`)).toBeGreaterThan(
      3000,
    );
    const text = await textOf(await run(() => window.previewed));
    expect(text).toMatch(/KG 1 - Seite 1.*Roggen.*Nora/s);
  });
});

/** Runs in the page: word from another window has the app read its store over and over. */
function keepReading() {
  const otherWindow = new BroadcastChannel('antragshilfe');
  for (let count = 0; count < 2000; count++) otherWindow.postMessage('written');
}

test('a page that Safari keeps in its history does not block the next one’s saves', async ({ baseURL }) => {
  await inWebKit(async ({ goto, run, until }) => {
    await goto(baseURL);
    await until(tap, 'I understand');
    await until(() => document.querySelector('[data-template-id]'));
    await run(keepReading);
    await goto(`${baseURL}/form/kindergeld`);
    await until(tap, 'Start');
    expect(await until(() => document.querySelector('[data-question-id]')?.dataset.questionId)).toBe('firstName');
  });
});
