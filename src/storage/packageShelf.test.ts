import { beforeEach, expect, it } from 'vitest';
import { memoryStore, startOn } from '../../tests/support/memoryStore';
import { ask, templateOf } from '../../tests/support/templates';
import { startDraft } from './draftActions';
import { packageShelf } from './packageShelf';

const made = (id, output = 'forSending') => ({
  id,
  output,
  contentStamp: id,
  signatureStamp: '',
  isSigned: true,
  files: [{ name: `${id}.pdf`, bytes: new Uint8Array(1) }],
});
const withLease = { proofKeys: ['lease'], isLater: false };

let data, draft, shelf;
const kept = async () => (await data.documents.list('ours')).map(({ purpose }) => purpose);

beforeEach(async () => {
  data = await startOn(memoryStore());
  const id = await startDraft(data, templateOf([ask('name', 'text')]), 'First', [], { householdId: 'ours' });
  draft = { id, householdId: 'ours' };
  shelf = packageShelf(data, draft, 'answers');
  await shelf.keep(made('shared'));
  await shelf.markLeft('shared', withLease);
});

it('keeps the package that left for the record, when a proof is added afterwards', async () => {
  await shelf.keep(made('fuller'));
  expect(await shelf.lastToLeave('forSending', false)).toEqual({ id: 'shared', proofKeys: ['lease'] });
  await shelf.note({ id: 'shared', on: '2027-01-05', route: 'upload', owed: [] });
  await shelf.discardUnsent();
  expect(await kept()).toEqual(['shared']);
});

it('keeps it past a new signature, but not past a changed answer', async () => {
  await shelf.discardUnshared();
  expect(await kept()).toEqual(['shared']);
  await packageShelf(data, draft, 'other answers').discardOutdated();
  expect(await kept()).toEqual([]);
});

it('lets it go once a newer one has left', async () => {
  await shelf.keep(made('fuller'));
  await shelf.markLeft('fuller', withLease);
  await shelf.discardUnshared();
  expect(await kept()).toEqual(['fuller']);
});

it('takes it for a route on paper, but not for typed answers or for later proofs', async () => {
  expect((await shelf.lastToLeave('forPrinting', false)).id).toBe('shared');
  expect(await shelf.lastToLeave('forOnlineForm', false)).toBeUndefined();
  expect(await shelf.lastToLeave('forSending', true)).toBeUndefined();
});

it('keeps to the package that really left, when the sharing of a newer one is cancelled', async () => {
  await shelf.keep(made('fuller'));
  const undo = await shelf.markLeft('fuller', { proofKeys: ['lease', 'payslips'], isLater: false });
  await undo();
  await shelf.discardUnshared();
  expect(await shelf.lastToLeave('forSending', false)).toEqual({ id: 'shared', proofKeys: ['lease'] });
  expect(await kept()).toEqual(['shared']);
});

it('names none once files that it does not keep have left', async () => {
  await shelf.unmarkAll();
  expect(await shelf.lastToLeave('forSending', false)).toBeUndefined();
});
