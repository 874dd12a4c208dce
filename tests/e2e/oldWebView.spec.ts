import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { WHY_SKIPPED, hasForms, records } from '../pdf/support/forms';
import { signaturePng } from '../pdf/support/pictures';
import { jobFor, press } from '../pdf/support/print';
import { render, textOf } from '../pdf/support/readPdf';
import { edited, real } from '../pdf/support/resave';
import { runHousehold } from '../support/households';
import { openApp } from './support/app';
import { pdfToolsAddress } from './support/pdfTools';

/** Removes what Chromium 105 or Safari 15.4 lacks. */
function age() {
  if (globalThis.isAged) return;
  globalThis.isAged = true;
  const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const lacking = [
    [
      globalThis,
      'OffscreenCanvas CompressionStream DecompressionStream ImageDecoder Float16Array Iterator requestIdleCallback',
    ],
    [Promise, 'withResolvers try'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Array, 'fromAsync'],
    [Math, 'sumPrecise f16round'],
    [URL, 'parse canParse'],
    [RegExp, 'escape'],
    [AbortSignal, 'any timeout'],
    [Uint8Array, 'fromBase64 fromHex'],
    [Uint8Array.prototype, 'toBase64 toHex setFromBase64 setFromHex'],
    [Object.getPrototypeOf(Uint8Array.prototype), 'toSorted toReversed with'],
    [Array.prototype, 'toSorted toReversed toSpliced with'],
    [ArrayBuffer.prototype, 'transfer transferToFixedLength resize'],
    [String.prototype, 'isWellFormed toWellFormed'],
    [Map.prototype, 'getOrInsert getOrInsertComputed'],
    [WeakMap.prototype, 'getOrInsert getOrInsertComputed'],
    [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'],
    [iterator, 'map filter take drop flatMap reduce toArray forEach some every find'],
    [Response.prototype, 'bytes'],
    [Blob.prototype, 'bytes'],
    [ReadableStream.prototype, 'values'],
  ];
  for (const [owner, names] of lacking) for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
  Reflect.deleteProperty(ReadableStream.prototype, Symbol.asyncIterator);
}

test.skip(!hasForms, WHY_SKIPPED);

test('the oldest web views check a re-saved blank, fill and sign it, and draw a proof', async ({ page, context }) => {
  await page.addInitScript(age);
  const agedWorkers = new Set();
  await context.route(/worker[^/]*\.m?js$/, async (route) => {
    const response = await route.fetch();
    agedWorkers.add(/(\w+)\.worker/.exec(route.request().url())?.[1]);
    await route.fulfill({ response, body: `(${String(age)})();${await response.text()}` });
  });
  await openApp(page);

  const run = await runHousehold('single', 'jobcenter-first');
  const job = await jobFor({ ...run, proofs: run.proofs.slice(0, 1) }, { blanks: [] });
  // A filled form as a proof has to be drawn, with its fonts and pictures.
  const proof = await PDFDocument.load(await edited(real('KDU'), () => undefined));
  const files = [await edited(real('HA'), () => undefined), await proof.save(), signaturePng];
  const made = await page.evaluate(
    async ({ address, job, words, records, files }) => {
      const [picked, proof, png] = files.map((text) => Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0)));
      const { recogniseFile, makeFiles } = await import(address);
      const blank = await recogniseFile(new Blob([picked]), records, 'unverified');
      job.blanks = [{ blank, record: records.find(({ id }) => id === blank.paperId) }];
      job.signers[0].png = png;
      job.proofs[0].files = [new Blob([proof])];
      const result = await makeFiles(job, words, 'forSending');
      const base64 = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      return { trust: blank.trust, files: result.files.map(({ bytes }) => base64(bytes)) };
    },
    {
      address: pdfToolsAddress(),
      job,
      words: press.words,
      records,
      files: files.map((bytes) => Buffer.from(bytes).toString('base64')),
    },
  );

  expect([made.trust, [...agedWorkers].sort()]).toEqual(['verified', ['papers', 'pdf']]);
  const [, form, , drawn] = made.files.map((text) => Buffer.from(text, 'base64'));
  expect(await textOf(form)).toMatch(/Jobcenter-HA.*Jörg.*05\.01\.2027/s);
  const pages = await render(drawn);
  expect(pages.map(({ pixels }) => pixels.filter((grey) => grey < 128).length > 5000)).toEqual([true, true, true]);
});
