import { beforeEach, describe, expect, it } from 'vitest';
import { memoryStore, startOn } from '../../tests/support/memoryStore';
import { ask, templateOf } from '../../tests/support/templates';
import { choicesFor, departuresIn, owedAfter, unnotedFiles } from '../utils/handIn/departures';
import { saveAnswers, startDraft } from './draftActions';
import { packageShelf } from './packageShelf';
import { shortLetterShelf } from './shortLetterShelf';

const template = templateOf([ask('name', 'text')]);
const made = (id, output = 'forSending') => ({
  id,
  output,
  contentStamp: id,
  signatureStamp: '',
  isSigned: true,
  files: [{ name: `${id}.pdf`, bytes: new Uint8Array(1) }],
});
const leaving = (id, { output = 'forSending', ...rest } = {}) => ({
  id,
  output,
  answersStamp: 'answers',
  leftAt: '2027-01-05T10:00:00.000Z',
  proofKeys: ['lease'],
  isLater: false,
  inMemory: made(id, output),
  ...rest,
});
const byUpload = { on: '2027-01-05', route: 'upload', owed: [] };

let data, draft, shelf;
const stored = () => data.state.getState().drafts.find(({ id }) => id === draft.id);
const kept = async () => (await data.documents.list('ours')).map(({ purpose }) => purpose);
const departures = async () => departuresIn(unnotedFiles(await data.documents.list('ours'), stored()));
const ids = (some) => some.map(({ id }) => id);

describe('a package that has left', () => {
  beforeEach(async () => {
    data = await startOn(memoryStore());
    const handInStep = { step: 'send', answersStamp: 'answers' };
    draft = {
      id: await startDraft(data, template, 'First', [], { householdId: 'ours', handInStep }),
      householdId: 'ours',
    };
    shelf = packageShelf(data, draft, 'answers');
    await shelf.markLeft(leaving('shared'));
  });

  it('becomes the record, though a proof was added afterwards', async () => {
    await shelf.keep(made('fuller'));
    const [went, ...others] = await departures();
    expect([went.id, went.proofKeys, others]).toEqual(['shared', ['lease'], []]);
    await shelf.note(went, byUpload);
    await shelf.discardAlternatives(went);
    expect(await kept()).toEqual(['shared']);
    expect(await departures()).toEqual([]);
  });

  it('outlasts a changed answer, unlike one that has not left, but is not offered again', async () => {
    await shelf.keep(made('fuller'));
    await saveAnswers(data, draft.id, template, [{ questionId: 'name', reply: { value: 'Mia' } }]);
    await expect.poll(kept).toEqual(['shared']);
    const now = packageShelf(data, draft, 'other answers');
    await now.discardOutdated();
    expect(await kept()).toEqual(['shared']);
    expect((await shelf.find(made('shared'))).id).toBe('shared');
    expect(await now.find(made('shared'))).toBeUndefined();
    await now.discard(await departures());
    expect(await kept()).toEqual([]);
  });

  it('waits beside later ones until one of them is noted', async () => {
    await shelf.markLeft(leaving('fuller'));
    await shelf.markLeft(leaving('sheet', { output: 'answerSheet' }));
    await shelf.discardUnshared();
    const [, went] = await departures();
    expect(ids(await departures())).toEqual(['sheet', 'fuller', 'shared']);
    await shelf.note(went, byUpload);
    await shelf.discardAlternatives(went);
    expect(await kept()).toEqual(['fuller']);
  });

  it('outlasts the note of newer answers, and is then recorded before it', async () => {
    const now = packageShelf(data, draft, 'new');
    const newer = leaving('newer', { answersStamp: 'new' });
    await now.note(newer, byUpload);
    await now.discardAlternatives(newer);
    await now.note((await departures())[0], { ...byUpload, on: '2027-01-04' });
    expect(await kept()).toEqual(['shared', 'newer']);
    expect([ids(stored().sendings), stored().handedInOn]).toEqual([['shared', 'newer'], '2027-01-04']);
  });

  it('stays the only one when sharing is cancelled, its own or that of a newer one', async () => {
    for (const id of ['fuller', 'shared']) await (await shelf.markLeft(leaving(id)))();
    await shelf.discardUnshared();
    expect([ids(await departures()), await kept()]).toEqual([['shared'], ['shared']]);
  });
});

it('puts first what fits the route, and else the package that Send shows', () => {
  const left = ['editable', 'forSending'].map((output) => leaving(output, { output }));
  const choices = (carries) => ids(choicesFor({ carries }, left, leaving('shown')));
  expect(choices('files')).toEqual(['forSending', 'editable']);
  expect(choices('paper')).toEqual(['editable', 'forSending']);
  expect(choices('answers')).toEqual(['shown', 'editable', 'forSending']);
});

it('owes a proof that is on paper only, unless the route carries paper', () => {
  const owed = (carries) => owedAfter(leaving('one'), { carries }, ['lease', 'card', 'payslip'], ['card']);
  expect([owed('files'), owed('paper')]).toEqual([['card', 'payslip'], ['payslip']]);
});

it('stores a short letter only while it has left or is noted', async () => {
  data = await startOn(memoryStore());
  draft = { id: 'short', householdId: 'ours' };
  shelf = shortLetterShelf(data, draft, () => startDraft(data, template, 'Letter', [], draft));
  const undo = await shelf.markLeft(leaving('letter'));
  expect(ids(await departures())).toEqual(['letter']);
  await undo();
  expect([stored(), await kept()]).toEqual([undefined, []]);

  await shelf.note(leaving('letter'), byUpload);
  expect([stored().handedInOn, await kept()]).toEqual(['2027-01-05', ['letter']]);
  await shelf.forget('letter');
  expect([stored(), await kept()]).toEqual([undefined, []]);
});
