import { beforeEach, expect, it, vi } from 'vitest';
import { failCalls, memoryStore, page, pagesOf, startOn } from '../../tests/support/memoryStore';
import { ask, templateOf } from '../../tests/support/templates';
import { startDraft } from './draftActions';

const template = templateOf([ask('name', 'text')]);
const ofSize = (megabytes, label) => ({ ...page('', label), content: new Blob([new Uint8Array(megabytes * 1e6)]) });

let store, data, first, second;
const afterRestart = async (householdId = 'ours') => pagesOf(await startOn(store), householdId);

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockReturnValue(undefined);
  store = memoryStore();
  data = await startOn(store);
  first = await startDraft(data, template, 'First', [], { householdId: 'ours' });
  second = await startDraft(data, template, 'Second', [], { householdId: 'ours' });
  await startDraft(data, template, 'Third', [], { householdId: 'theirs' });
  await data.documents.add('ours', [page('one'), page('two'), page('sent', { kind: 'package', draftId: first })]);
  await data.documents.add('theirs', [page('other')]);
});

it('reads nothing of documents at the start, and no file for a list', async () => {
  const calls = [];
  store.intercept = (call, perform) => calls.push(call) && perform();
  data = await startOn(store);
  await data.checkDrafts();
  expect(calls.join()).not.toMatch(/documents|file/);
  expect(await data.documents.list('ours')).toMatchObject([{ type: 'image/jpeg', size: 3, pages: 1 }, {}, {}]);
  expect(calls.join()).not.toMatch(/file/);
});

it('reorders, replaces and removes', async () => {
  const [one, two, sent] = await data.documents.list('ours');
  await data.documents.update('ours', { [one.id]: { order: two.order }, [two.id]: { order: one.order } });
  await data.documents.add('ours', [page('retaken', { order: one.order })], [two.id]);
  await data.documents.remove('ours', [sent.id]);
  expect([await afterRestart(), store.bytes.size]).toEqual([['retaken', 'one'], 3]);
});

it('deletes a draft’s own with it, and the household’s with its last draft', async () => {
  await data.deleteDraft(first);
  expect([await afterRestart(), store.bytes.size]).toEqual([['one', 'two'], 3]);
  await data.deleteDraft(second);
  expect([store.bytes.size, await afterRestart('theirs')]).toEqual([1, ['other']]);
  expect([...store.values].join()).not.toContain('ours');
});

it('refuses a document for a household or draft that is gone', async () => {
  await expect(data.documents.add('theirs', [page('x', { draftId: first })])).rejects.toThrow('draftGone');
  await data.deleteHousehold('ours');
  await expect(data.documents.add('ours', [page('x')])).rejects.toThrow('draftGone');
  expect(store.bytes.size).toBe(1);
});

it('refuses what is beyond a limit, and names it', async () => {
  await data.documents.add('ours', [ofSize(25, { pages: 298 }), page('x', { kind: 'package', pages: 40 })]);
  const large = ofSize(25, { kind: 'package' });
  for (const [added, reason, limit] of [
    [[ofSize(25.1, { kind: 'package' })], 'documentTooLarge', 25],
    [[page('x')], 'tooManyPages', 300],
    [Array(9).fill(large), 'householdTooLarge', 250],
  ]) {
    await expect(data.documents.add('ours', added)).rejects.toMatchObject({ reason, limit });
  }
  expect(store.bytes.size).toBe(6);
});

it('loses nothing to a disk that fills up halfway, and can still delete', async () => {
  const [one] = await data.documents.list('ours');
  store.fill();
  store.quota += 1000;
  const adding = data.documents.add('ours', [page('fits'), page('x'.repeat(1000))], [one.id]);
  await expect(adding).rejects.toMatchObject({ name: 'QuotaExceededError' });
  expect([await afterRestart(), store.bytes.size]).toEqual([['one', 'two', 'sent'], 4]);
  store.fill();
  await data.documents.remove('ours', [one.id]);
  expect([await afterRestart(), store.bytes.size]).toEqual([['two', 'sent'], 3]);
});

it.each(['[{"cut', undefined])('restores a list that is %s from its copy', async (damaged) => {
  if (damaged) store.values.set('documents:ours', damaged);
  else store.values.delete('documents:ours');
  await (await startOn(store)).documents.add('ours', [page('new')]);
  expect(await afterRestart()).toEqual(['one', 'two', 'sent', 'new']);
});

it('deletes the answers even if the files fail, and those at the next start', async () => {
  const mend = failCalls(store, /files/);
  await expect(data.deleteAll()).rejects.toThrow();
  expect([store.values.size, data.state.getState().drafts]).toEqual([0, []]);
  mend();
  await (await startOn(store)).removeLeftovers();
  expect(store.bytes.size).toBe(0);
});
