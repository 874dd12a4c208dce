import { beforeEach, describe, expect, it, vi } from 'vitest';
import { everyDraft, failCalls, memoryStore, startOn, windowLock } from '../../tests/support/memoryStore';
import { ask, templateOf } from '../../tests/support/templates';
import { markComplete, saveAnswers, saveWaiting, startDraft } from './draftActions';
import { MAX_DRAFTS } from './draftList';

const template = templateOf([ask('name', 'text'), ask('town', 'text', { required: false })]);
const say = (questionId, value) => [{ questionId, reply: { value } }];

let store, data, id;
const save = (questionId, value, through = data) => saveAnswers(through, id, template, say(questionId, value));
const titles = (of) => of.state.getState().drafts.map(({ title }) => title);
const valuesAfterRestart = async () =>
  (await everyDraft(await startOn(store))).map(({ answers }) => answers.map(({ value }) => value));
const keysWith = (text) => [...store.values.keys()].filter((key) => key.includes(text));
const cutOff = (key) => store.values.set(key, store.values.get(key).slice(0, -1)).get(key);

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockClear().mockReturnValue(undefined);
  store = memoryStore();
  data = await startOn(store);
  id = await startDraft(data, template, 'First', say('name', 'Olena'));
  store.writes.length = 0;
});

describe('saving', () => {
  it('writes the answers before the list, and nothing when nothing changed', async () => {
    await save('town', 'Leipzig');
    await save('town', 'Leipzig');
    await startOn(store);
    expect(store.writes[0]).toBe(`set answers:${id}`);
    expect(store.writes.slice(1).filter((call) => !call.startsWith('set drafts'))).toEqual([]);
    expect(store.writes.length).toBeLessThanOrEqual(2);
  });

  it('writes nothing at a first start', async () => {
    const fresh = memoryStore();
    await startOn(fresh);
    expect(fresh.writes).toEqual([]);
  });

  it('keeps both of two saves that overlap', async () => {
    await Promise.all([save('name', 'Mariana'), save('town', 'Leipzig')]);
    expect(await valuesAfterRestart()).toEqual([['Mariana', 'Leipzig']]);
  });

  it('does not trust a write that was reported as failed', async () => {
    const mend = failCalls(store, /^set answers/, { landed: true });
    await expect(save('name', 'Mistake')).rejects.toThrow();
    mend();
    await save('name', 'Olena');
    expect(await valuesAfterRestart()).toEqual([['Olena']]);
  });

  it('reopens a complete draft before an answer changes', async () => {
    await markComplete(data, id, template);
    failCalls(store, /^set answers/, { landed: true });
    await expect(save('name', 'Mariana')).rejects.toThrow();
    expect(store.json('drafts')[0].status).toBe('draft');
  });

  it('refuses to complete a draft with an open question', async () => {
    await saveAnswers(data, id, template, [{ questionId: 'name' }]);
    await expect(markComplete(data, id, template)).rejects.toMatchObject({ reason: 'incomplete' });
  });

  it('refuses a draft beyond the limit, and an id that exists', async () => {
    const [{ draft }] = await everyDraft(data);
    await expect(data.addDrafts([{ draft, answers: [] }])).rejects.toThrow();
    const more = Array.from({ length: MAX_DRAFTS - 1 }, (_, n) => ({ draft: { ...draft, id: `d${n}` }, answers: [] }));
    await data.addDrafts(more);
    await expect(startDraft(data, template, 'Too many')).rejects.toMatchObject({ reason: 'tooManyDrafts' });
    const stored = await valuesAfterRestart();
    expect([stored.length, stored[0]]).toEqual([MAX_DRAFTS, ['Olena']]);
  });
});

describe('the clock', () => {
  const isOlder = [{ questionId: 'born', age: { from: 15 } }];
  const withAge = templateOf([ask('born', 'date'), ask('school', 'text', { showIf: isOlder })]);

  it('changes nothing in a complete draft that is only looked at', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-05T12:00') });
    id = await startDraft(data, withAge, 'Child', say('born', '2012-01-06'));
    await markComplete(data, id, withAge);
    const before = store.values.get('drafts');
    vi.setSystemTime(new Date('2031-01-01T12:00'));
    await saveAnswers(data, id, withAge, []);
    await expect(markComplete(data, id, withAge)).rejects.toMatchObject({ reason: 'incomplete' });
    vi.useRealTimers();
    expect(store.values.get('drafts')).toBe(before);
  });
});

describe('deleting', () => {
  it('leaves the draft whole when the store fails', async () => {
    const mend = failCalls(store, /^set /);
    await expect(data.deleteDraft(id)).rejects.toThrow();
    mend();
    expect(await valuesAfterRestart()).toEqual([['Olena']]);
  });

  it('finishes at the next start what it could not remove', async () => {
    const mend = failCalls(store, /^remove /);
    await expect(data.deleteDraft(id)).rejects.toThrow();
    mend();
    await startOn(store);
    expect([...keysWith(id), ...keysWith('inTransit')]).toEqual([]);
  });

  it('takes along what was set aside of the answers', async () => {
    cutOff(`answers:${id}`);
    data = await startOn(store);
    await data.openDraft(id);
    await data.deleteDraft(id);
    expect(keysWith(id)).toEqual([]);
  });

  it.each([
    ['a sound list', () => undefined],
    ['a lost list', () => store.values.delete('drafts')],
    ['a damaged list', () => cutOff('drafts')],
  ])('makes room in a full store with %s', async (_, prepare) => {
    const large = await startDraft(data, template, 'Large', [
      ...say('name', 'x'.repeat(500)),
      ...say('town', 'y'.repeat(500)),
    ]);
    prepare();
    store.fill();
    data = await startOn(store);
    await expect(save('town', 'Leipzig')).rejects.toMatchObject({ name: 'QuotaExceededError' });
    await data.deleteDraft(large);
    await save('town', 'Leipzig');
    expect(await valuesAfterRestart()).toEqual([['Olena', 'Leipzig']]);
    expect(keysWith(large)).toEqual([]);
  });

  it('deletes in a store that takes no write at all, and writes the shorter list with the next save', async () => {
    const old = await startDraft(data, template, 'Old', say('name', 'Omar'));
    store.intercept = (call, perform) => {
      if (call.startsWith('set')) throw new DOMException('Full', 'QuotaExceededError');
      return perform();
    };
    await data.deleteDraft(old);
    expect([keysWith(old), titles(data)]).toEqual([[], ['First']]);
    store.intercept = (_, perform) => perform();
    await save('town', 'Leipzig');
    expect(await valuesAfterRestart()).toEqual([['Olena', 'Leipzig']]);
  });

  it('leaves nothing after Delete all data, whatever saves wait before or after it', async () => {
    await Promise.allSettled([save('town', 'Leipzig'), data.deleteAll(), save('town', 'Halle')]);
    expect(store.values.size).toBe(0);
    expect(data.state.getState()).toMatchObject({ drafts: [], open: undefined });
  });
});

describe('an answer that could not be stored', () => {
  const retry = (through = data) => saveWaiting(through, async () => template);

  it('is told, keeps the draft from being completed, and is stored once there is room', async () => {
    store.fill();
    await expect(save('name', 'Olena Kovalenko')).rejects.toThrow();
    await retry();
    await expect(markComplete(data, id, template)).rejects.toThrow();
    expect(data.state.getState().unsaved).toEqual({ draftIds: [id], isFull: true });
    store.quota = Infinity;
    await retry();
    expect([data.state.getState().unsaved, await valuesAfterRestart()]).toEqual([undefined, [['Olena Kovalenko']]]);
  });

  it('goes with the next save, but never over a later answer', async () => {
    const mend = failCalls(store, /^set /);
    await Promise.allSettled([save('name', 'Mistake'), save('town', 'Leipzig')]);
    mend();
    await save('name', 'Mariana');
    await retry();
    expect(await valuesAfterRestart()).toEqual([['Mariana', 'Leipzig']]);
  });

  it('outlives its page in the journal, unless another window has answered since', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 1000 });
    const journal = memoryStore();
    const closed = await startOn(store, windowLock(), { journal });
    const mend = failCalls(store, /^set /);
    await Promise.allSettled([save('name', 'Earlier', closed), save('town', 'Leipzig', closed)]);
    mend();
    vi.advanceTimersByTime(1000);
    await save('name', 'Later');
    const next = await startOn(store, windowLock(), { journal });
    await next.unsaved.adopt();
    await retry(next);
    vi.useRealTimers();
    expect([await valuesAfterRestart(), journal.values.size]).toEqual([[['Later', 'Leipzig']], 0]);
  });

  it.each(['deleteDraft', 'deleteHousehold', 'deleteAll'])('goes with %s', async (action) => {
    const journal = memoryStore();
    data = await startOn(store, undefined, { journal });
    store.fill();
    await expect(save('town', 'Leipzig')).rejects.toThrow();
    await data[action](id);
    expect([data.state.getState().unsaved, journal.values.size]).toEqual([undefined, 0]);
  });
});

describe('two windows', () => {
  let other;
  beforeEach(async () => {
    const lock = windowLock();
    [data, other] = [await startOn(store, lock), await startOn(store, lock)];
    await other.openDraft(id);
  });

  it('keep each other’s answers and drafts, and show them', async () => {
    await Promise.all([save('town', 'Leipzig', other), save('name', 'Mariana'), startDraft(data, template, 'Second')]);
    await other.load();
    expect(other.state.getState().open.answers.get('').get('name').value).toBe('Mariana');
    expect(await valuesAfterRestart()).toEqual([['Mariana', 'Leipzig'], []]);
  });

  it('never bring a deleted draft back', async () => {
    await data.deleteDraft(id);
    await expect(save('town', 'Leipzig', other)).rejects.toMatchObject({ reason: 'draftGone' });
    expect([keysWith(id), other.state.getState().open]).toEqual([[], undefined]);
  });

  it('restore in one what the other has deleted', async () => {
    const backup = await everyDraft(other);
    await data.deleteDraft(id);
    await other.addDrafts(backup);
    expect(await valuesAfterRestart()).toEqual([['Olena']]);
  });

  it('stop writing once a newer version has', async () => {
    store.values.set('formatVersion', '3').set('drafts', '{"new":"shape"}');
    const attempts = [save('town', 'Leipzig'), data.deleteDraft(id), data.updateSettings({}), startOn(store)];
    for (const { reason } of await Promise.allSettled(attempts)) expect(reason.reason).toBe('newerFormat');
    expect(store.writes).toEqual([]);
  });
});
