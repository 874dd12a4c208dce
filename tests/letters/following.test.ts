import { expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { lettersFile } from '../../src/storage/letterDrafts';
import { applyChanges } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { promisedIn } from '../../src/utils/handIn/departures';
import { owedCount, withNothingOwed } from '../../src/utils/handIn/owed';
import { letterText } from '../../src/utils/letters/letterText';
import { givenAnswers } from '../../src/utils/letters/startingAnswers';
import { needed } from '../../src/utils/papers/neededPapers';
import { printJob } from '../../src/utils/papers/printJob';
import { make, press } from '../pdf/support/print';
import { textOf } from '../pdf/support/readPdf';
import { TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';
import { application, write } from './support';

async function contentsOf(id) {
  const run = await write(id);
  return { ...run, papers: [], proofs: needed(run.interview, await content.proofs(run.template)) };
}

test('only a letter whose text names its enclosures owes them', async () => {
  const [cover, notice] = [await contentsOf('letter-cover'), await contentsOf('letter-job-starts')];
  expect(promisedIn(cover)).not.toEqual([]);
  expect(notice.proofs).not.toEqual([]);
  expect(promisedIn(notice)).toEqual([]);
});

test('enclosures that follow refer to the letter, and do not repeat it', async () => {
  const job = printJob({ ...(await contentsOf('letter-cover')), followsOn: '2027-01-02' }, press.words, {});
  const text = await textOf((await make(job, 'forPrinting')).files[0].bytes);
  expect(text).toMatch(/Schreiben abgegeben am\s*02\.01\.2027/);
  expect(text).toContain('zu meinem Schreiben reiche ich Unterlagen nach');
  expect(text).not.toMatch(/anbei|meinem Antrag/);
});

test('proofs are owed until the award is noted, or they are dismissed', () => {
  const draft = { sendings: [{ owed: ['lease', 'card'] }, { owed: ['card'] }] };
  expect([draft, { ...draft, awardEndsOn: '2027-12-31' }, withNothingOwed(draft)].map(owedCount)).toEqual([1, 0, 0]);
});

test.each([
  ['jugendamt', 'jugendamtNumber'],
  ['bildungsstelle', 'educationOfficeNumber'],
  ['beitragsservice', 'contributionNumber'],
])('the number at the %s is remembered, and goes to no other office', async (letterOffice, questionId) => {
  const first = await write('letter-cover', { '': { letterOffice, [questionId]: '123456789' } });
  const known = knownFrom([application.interview, first.interview]);
  const template = await content.template('letter-cover');
  function numbersTo(office) {
    const given = givenAnswers(template, lettersFile, { office });
    const interview = evaluate(template, applyChanges(template, afterReview(known, template), given, 'letter'), TODAY);
    return letterText({ interview, german: first.german }, lettersFile).references.map(({ value }) => value);
  }
  expect(numbersTo(letterOffice)).toEqual(['123456789']);
  expect(numbersTo('jobcenter')).not.toContain('123456789');
});

test.each(['sozialamt', 'jugendamt'])('a reply to the %s takes the number of the kept letter', async (office) => {
  const given = givenAnswers(await content.template('letter-cover'), lettersFile, { office, fileNumber: 'A 1' });
  expect(given).toContainEqual({ questionId: `${office}Number`, reply: { value: 'A 1', takenOver: true } });
});
