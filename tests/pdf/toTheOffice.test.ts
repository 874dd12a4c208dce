import { join } from 'node:path';
import { expect, test } from 'vitest';
import { CONTENT_FOLDER, jsonPathsIn, readJson } from '../../scripts/content/diskContent';
import { runHousehold } from '../support/households';
import { jobFor, make, press } from './support/print';
import { readPages } from './support/readPdf';

const german = jsonPathsIn(join(CONTENT_FOLDER, 'text/de')).map((path) =>
  readJson(join(CONTENT_FOLDER, 'text/de', path)),
);
const proofs = Object.assign({}, ...german.map((file) => file.proofs));

test('the office reads the names of the proofs, and none of the advice to the user', () => {
  expect(Object.keys(proofs)).toEqual(expect.arrayContaining(Object.keys(press.words.proofNames)));
  const printed = Object.values({ ...proofs, ...press.words.proofNames });
  expect(printed.filter((name) => /\b(Sie|Ihr\w*|wir|App)\b|\.( |$)/.test(name))).toEqual([]);
});

test('the app’s own application has the months of the EKS side by side', async () => {
  const job = await jobFor(await runHousehold('courier', 'jobcenter-first'), { blanks: [] });
  const [file] = (await make(job, 'papers')).files;
  const text = (await readPages(file.bytes)).map((page) => page.text).join(' ');
  expect(text).toContain('01.2027 02.2027 03.2027 04.2027 05.2027 06.2027');
  expect(text).toContain('A1 Betriebseinnahmen 650,00 650,00 650,00 650,00 1.100,00 650,00');
});
