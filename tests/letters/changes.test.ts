import { afterEach, describe, expect, test, vi } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { saveAnswers, startDraft } from '../../src/storage/draftActions';
import { completeLetter, lettersFile } from '../../src/storage/letterDrafts';
import { indexAnswers, listAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { selectMissing } from '../../src/utils/form/selectors';
import { factsFor } from '../../src/utils/household/factsFor';
import { comingChanges } from '../../src/utils/household/review';
import { ownProofs } from '../../src/utils/letters/notices';
import { officesOf } from '../../src/utils/letters/startingAnswers';
import { TODAY } from '../support/households';
import { afterReview, knowledgeFrom, knownFrom } from '../support/inTurn';
import { memoryStore, startOn } from '../support/memoryStore';
import { application, write } from './support';

/** What a renewal would be offered after this notice, by `entry/question`. */
const knownAfter = async (id) => offeredOn('2027-02-01', [await write(id)]);

function knowledgeOn(day, notices) {
  const writtenAt = (hour) => (answer) => ({ ...answer, updatedAt: `${TODAY}T1${hour}:00:00.000Z` });
  return knowledgeFrom(
    [application, ...notices].map(({ template, answers }, n) =>
      evaluate(template, indexAnswers(answers.map(writtenAt(n))), day),
    ),
  );
}

const renewal = await content.template('jobcenter-renewal');

function offeredOn(day, notices, when = 'known') {
  const facts = factsFor(knowledgeOn(day, notices)[when], renewal, day);
  return Object.fromEntries(facts.map(({ entryId = '', questionId, value }) => [`${entryId}/${questionId}`, value]));
}

describe('the next application knows', () => {
  test.each([
    ['letter-job-starts', { 'emre/currentJobs': 'bakery,depot', 'depot/incomeGross': '1400.00' }],
    ['letter-pay', { 'bakery/incomeGross': '603.00' }],
    ['letter-job-ends', { 'emre/workKinds': 'none' }],
    ['letter-moved', { '/street': 'Erkstraße', '/baseRent': '720.00' }],
    ['letter-rent', { '/street': 'Sonnenallee', '/heatingCosts': '95.50' }],
    ['letter-birth', { '/people': 'emre,mia,can,ela', 'ela/birthDate': '2026-12-30' }],
    ['letter-moved-in', { '/people': 'emre,mia,can,ayse' }],
    ['letter-moved-out', { '/people': 'mia,can' }],
  ])('of %s', async (id, facts) => expect(await knownAfter(id)).toMatchObject(facts));

  test('nothing of a job that has ended, or of someone who has left', async () => {
    expect(Object.keys(await knownAfter('letter-job-ends')).join()).not.toContain('bakery');
    expect(Object.keys(await knownAfter('letter-moved-out')).join()).not.toMatch(/emre|bakery/);
  });

  test('the new account, and not the old bank beside it', async () => {
    const known = knownFrom([application.interview, (await write('letter-account')).interview]);
    expect(['/iban', '/bankName'].map((key) => known.get(key)?.value)).toEqual(['DE89370400440532013000', '']);
  });
});

describe('a change that is announced', () => {
  const later = { changedOn: '2027-02-01' };

  test.each([
    ['letter-job-starts', { depot: { employedFrom: '2027-02-01' } }, 'emre/currentJobs', 'bakery', 'bakery,depot'],
    ['letter-job-ends', { bakery: { lastWorkDay: '2027-02-01' } }, 'emre/workKinds', 'employed', 'none'],
    ['letter-moved', { '': later }, '/street', 'Sonnenallee', 'Erkstraße'],
    ['letter-moved-in', { ayse: later }, '/people', 'emre,mia,can', 'emre,mia,can,ayse'],
    ['letter-moved-out', { emre: later }, '/people', 'emre,mia,can', 'mia,can'],
  ])('by %s is named before its day, and known from then on', async (id, more, key, before, after) => {
    const notice = await write(id, more);
    expect(offeredOn('2027-01-31', [notice])[key]).toBe(before);
    expect(offeredOn('2027-02-01', [notice])[key]).toBe(after);

    const coming = (day) => comingChanges(knowledgeOn(day, [notice]), renewal, day);
    const [{ day, facts }] = coming('2027-01-31');
    expect(day).toBe('2027-02-01');
    expect(facts.map(({ entryId = '', questionId }) => `${entryId}/${questionId}`)).toContain(key);
    expect(offeredOn('2027-01-31', [notice], 'ahead')[key]).toBe(after);
    expect(coming('2027-02-01')).toEqual([]);
  });

  test('does not come true early by a renewal that has taken it', async () => {
    const move = await write('letter-moved', { '': later });
    const answers = listAnswers(afterReview(knowledgeOn(TODAY, [move]).ahead, renewal));
    expect(answers.find(({ questionId }) => questionId === 'street').value).toBe('Erkstraße');
    expect(offeredOn('2027-01-31', [move, { template: renewal, answers }])['/street']).toBe('Sonnenallee');
  });

  test('outlasts what was confirmed in between, and loses nobody who came since', async () => {
    const notices = [await write('letter-moved-out', { emre: later }), await write('letter-birth')];
    expect(offeredOn('2027-02-01', notices)['/people']).toBe('mia,can,ela');
  });
});

test.each([
  ['letter-account', 'iban'],
  ['letter-moved', 'street'],
  ['letter-rent', 'baseRent'],
  ['letter-pay', 'incomeGross'],
])('%s never begins with the old %s', async (id, questionId) => {
  expect(listAnswers((await write(id)).start).filter((answer) => answer.questionId === questionId)).toEqual([]);
});

test('the Beitragsservice is told where people live, but not what they earn or where money is to go', async () => {
  const goesThere = async (kind) =>
    officesOf(await content.template(`letter-${kind}`), lettersFile).includes('beitragsservice');
  for (const kind of ['moved', 'moved-in', 'moved-out', 'change']) expect(await goesThere(kind), kind).toBe(true);
  for (const kind of ['account', 'pay', 'income', 'job-starts', 'job-ends', 'rent', 'birth']) {
    expect(await goesThere(kind), kind).toBe(false);
  }
});

test('a notice that names no change cannot be completed', async () => {
  const { interview } = await write('letter-moved-out', { emre: { movesOut: 'no' } });
  expect(selectMissing(interview).map(({ question }) => question.id)).toEqual(['people']);
});

test('two letters never share an enclosure', () => {
  const proofs = [{ id: 'billCopy', key: 'billCopy' }];
  expect(ownProofs('one', proofs)[0].key).not.toBe(ownProofs('two', proofs)[0].key);
  expect(ownProofs(undefined, proofs)).toEqual(proofs);
});

describe('one entry for three offices', () => {
  afterEach(() => vi.useRealTimers());
  const aMinuteLater = () => vi.setSystemTime(Date.now() + 60_000);

  async function reported() {
    const data = await startOn(memoryStore());
    const { template, answers } = await write('letter-rent', {
      '': { fileNumber: 'JC 1', otherHousingCosts: '30.00' },
    });
    const own = [...answers, { questionId: 'fileNumber', value: 'JC 1' }];
    const changes = own.map(({ questionId, entryId, value }) => ({ questionId, entryId, reply: { value } }));
    const extra = { letterId: 'rent', furtherOffices: ['wohngeldstelle', 'familienkasse'] };
    const id = await startDraft(data, template, 'jobcenter', changes, extra);
    const complete = () => completeLetter(data, data.state.getState().drafts[0], template, (office) => office);
    const notices = async () =>
      (await data.readDrafts(() => true)).map(({ draft, answers: all }) => ({
        ...Object.fromEntries(all.map(({ questionId, value }) => [questionId, value])),
        draft,
      }));
    await complete();
    aMinuteLater();
    return { data, id, template, complete, notices };
  }

  test('makes each notice once, and asks only for a number that is missing', async () => {
    const { id, complete, notices } = await reported();
    await complete();
    expect((await notices()).map((one) => [one.letterOffice, one.fileNumber, one.baseRent, one.draft.status])).toEqual([
      ['jobcenter', 'JC 1', '720.00', 'complete'],
      ['wohngeldstelle', undefined, '720.00', 'draft'],
      ['familienkasse', undefined, '720.00', 'draft'],
    ]);
    expect((await notices())[2].draft).toMatchObject({ householdId: id, currentQuestionId: 'letterOffice' });
  });

  test('an edit of one notice is not undone by completing another', async () => {
    const { data, template, complete, notices } = await reported();
    await saveAnswers(data, (await notices())[1].draft.id, template, [
      { questionId: 'baseRent', reply: { value: '1.00' } },
    ]);
    await complete();
    expect((await notices())[1].baseRent).toBe('1.00');
  });

  test('a correction reaches the others, but not one that was handed in', async () => {
    const { data, id, template, complete, notices } = await reported();
    await data.updateDraft((await notices())[1].draft.id, { handedInOn: TODAY });
    const changes = [{ questionId: 'baseRent', reply: { value: '702.00' } }, { questionId: 'otherHousingCosts' }];
    await saveAnswers(data, id, template, changes);
    await complete();
    expect((await notices()).map((one) => [one.letterOffice, one.baseRent, one.otherHousingCosts])).toEqual([
      ['jobcenter', '702.00', undefined],
      ['wohngeldstelle', '720.00', '30.00'],
      ['familienkasse', '702.00', undefined],
    ]);
  });
});
