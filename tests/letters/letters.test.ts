import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { lettersFile } from '../../src/storage/letterDrafts';
import { applyChanges } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { questionsById } from '../../src/utils/form/items';
import { missingSteps } from '../../src/utils/form/progress';
import { letterLimits, letterParagraphs, letterText } from '../../src/utils/letters/letterText';
import { givenAnswers } from '../../src/utils/letters/startingAnswers';
import { readPages } from '../pdf/support/readPdf';
import { runHousehold, TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';
import { CASES } from './cases';
import { pdfOf, write } from './support';

const ids = (await content.file('catalog')).letters.map(({ id }) => id);
const printed = async (run) => (await readPages((await pdfOf(run)).bytes)).map(({ text }) => text.replace(/\s+/g, ' '));
const body = ({ letter }) => letter.paragraphs.join('\n');

describe.each(ids)('%s', (id) => {
  test('takes at most three screens after the review, and is one page that says what it must', async () => {
    const run = await write(id);
    expect(missingSteps(run.interview.screens)).toEqual([]);
    expect(run.shown.length).toBeLessThanOrEqual(3);
    expect(letterLimits(run.interview)).not.toEqual([]);
    const [page, ...further] = await printed(run);
    expect(further).toEqual([]);
    for (const words of ['Şule Yıldız', '14.06.1992', '05.01.2027', ...CASES[id].says]) expect(page).toContain(words);
    expect(page).toMatch(/Damen und Herren, (hiermit|ich|über|anbei) /);
    expect(page).not.toMatch(/__|\{\{|undefined/);
  });

  test('says the same for a household of which nothing is known, and has a meaning for each paragraph', async () => {
    const [known, unknown] = [await write(id), await write(id, {}, { known: new Map() })];
    expect(unknown.letter).toEqual(known.letter);
    const meant = letterParagraphs(known.interview, await wordingFor('en', known.template.library));
    expect(meant).toHaveLength(known.letter.paragraphs.length);
    expect(meant.join()).not.toMatch(/paragraphs\.|questions\.|\{\{/);
  });
});

describe('a Widerspruch', () => {
  test('names only those who are affected, and has the adults sign', async () => {
    const run = await write('letter-objection');
    expect(body(run)).not.toContain('Can');
    expect(run.letter.signers.map(({ name }) => name)).toEqual(['Emre Yıldız']);
  });

  test('needs ink and can be dictated, and no route is an e-mail or an upload', async () => {
    const offices = questionsById(await content.template('letter-objection')).get('letterOffice').options;
    for (const letterOffice of offices) {
      const { delivery } = await write('letter-objection', { '': { letterOffice } });
      expect(delivery.signature).toBe('ink');
      expect(delivery.routes.filter(({ carries }) => carries === 'mail' || carries === 'files')).toEqual([]);
    }
    expect((await write('letter-objection')).delivery.routes.map(({ id }) => id)).toContain('dictate');
  });

  test('is in time at any authority under the SGG, but not for Wohngeld', async () => {
    const notesAt = async (letterOffice) => (await write('letter-objection', { '': { letterOffice } })).delivery.notes;
    expect(await notesAt('sozialamt')).toContain('anyAuthority');
    expect(await notesAt('wohngeldstelle')).toContain('onlyThisOffice');
  });

  test('takes the Wohngeldnummer from the application for Wohngeld', async () => {
    const known = knownFrom([(await runHousehold('working-parents', 'wohngeld')).interview]);
    const { template, start, german } = await write('letter-objection', {}, { known });
    const references = (value) => {
      const answers = applyChanges(template, start, [{ questionId: 'letterOffice', reply: { value } }], 'letter');
      return letterText({ interview: evaluate(template, answers, TODAY), german }, lettersFile).references;
    };
    const number = { caption: 'Wohngeldnummer', value: '913 000 20418' };
    expect(references('wohngeldstelle')).toEqual([number]);
    expect(references('jobcenter')).not.toContainEqual(number);
  });

  test('carries no other office’s number', async () => {
    const { letter } = await write('letter-objection', { '': { letterOffice: 'sozialamt', sozialamtNumber: 'S 4' } });
    expect(letter.references).toEqual([{ caption: 'Ihr Zeichen', value: 'S 4' }]);
  });
});

test('the Sozialamt’s file number is known to the next letter', async () => {
  const first = await write('letter-objection', { '': { letterOffice: 'sozialamt', sozialamtNumber: 'S 4' } });
  const template = await content.template('letter-chaser');
  const office = givenAnswers(template, lettersFile, { office: 'sozialamt' });
  const answers = applyChanges(template, afterReview(knownFrom([first.interview]), template), office, 'letter');
  expect(evaluate(template, answers, TODAY).root.steps.get('sozialamtNumber').value).toBe('S 4');
});

test('a letter declares only what was answered', async () => {
  expect(body(await write('letter-tax-objection', { '': { demandsRepayment: 'no' } }))).not.toContain('Aussetzung');
  expect(body(await write('letter-loan', { '': { hasSavingsForIt: 'yes' } }))).not.toContain('Erspartem');
  expect(body(await write('letter-heating-bill', { '': { billResult: 'credit' } }))).not.toContain('beantrage');
  expect(body(await write('letter-proxy'))).not.toContain('vertreten');
});

test('a running case asks for the 100 euros of § 42 (2) SGB II', async () => {
  const run = await write('letter-provisional', { '': { moneyStage: 'running' } });
  expect(run.letter.subject).toContain('§ 42 Abs. 2 SGB II');
  expect(body(run)).toContain('100 Euro');
  expect(body(run)).not.toContain('vorläufig');
});

test('what will be written by hand leaves a line', async () => {
  const run = await write('letter-proxy', { '': { proxyName: { waiver: 'onPaper' } } });
  expect(body(run)).toMatch(/Vor- und Nachname: _{10}/);
});

test('the user’s text stays text, and is in no file name', async () => {
  const typed = '{{date}} $t(paragraphs.objection) $& <b>x</b> ) Tj \\ ../a';
  const run = await write('letter-objection', { '': { ownGrounds: typed, decisionTitle: typed } });
  expect((await printed(run))[0].split(typed)).toHaveLength(3);
  expect((await pdfOf(run)).name).toMatch(/^[\w -]*Widerspruch[\w -]*\.pdf$/);
});

test('long reasons run on to a second page, and nothing is lost', async () => {
  const words = Array.from({ length: 250 }, (_, index) => `Wort${index}`);
  const pages = await printed(await write('letter-objection', { '': { ownGrounds: words.join(' ') } }));
  expect(pages).toHaveLength(2);
  expect(pages.join(' ').match(/Wort\d+/g)).toEqual(words);
});

describe('a letter that another page starts', () => {
  const start = { office: 'jobcenter', date: '2026-12-21', fileNumber: 'A 1' };
  const given = async (id, ...rest) =>
    Object.fromEntries(
      givenAnswers(await content.template(id), lettersFile, ...rest).map((one) => [one.questionId, one.reply.value]),
    );

  test('takes the office, the date and the number', async () => {
    expect(await given('letter-objection', start)).toEqual({
      letterOffice: 'jobcenter',
      letterDate: '2026-12-21',
      fileNumber: 'A 1',
    });
  });

  test('does not send a backdated application to the office that refused', async () => {
    expect(await given('letter-backdated', start, ['jobcenter'])).toEqual({ letterDate: '2026-12-21' });
  });

  test('takes what it is about, if the letter offers that', async () => {
    expect(await given('letter-chaser', { about: 'objection' })).toEqual({ waitingFor: 'objection' });
    expect(await given('letter-backdated', { about: 'jobcenter' })).toEqual({ letterOffice: 'jobcenter' });
    expect(await given('letter-backdated', { about: 'jugendamt' })).toEqual({});
  });

  test('takes no office that it cannot go to, nor that office’s number', async () => {
    expect(await given('letter-advance', start)).toEqual({ submittedOn: '2026-12-21' });
  });
});
