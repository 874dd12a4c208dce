import { beforeEach, describe, expect, it, vi } from 'vitest';
import { everyDraft, failCalls, memoryStore, startOn } from '../../tests/support/memoryStore';
import { ask, templateOf } from '../../tests/support/templates';
import { markComplete, saveAnswers, startDraft } from './draftActions';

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

describe('damage', () => {
  const restart = () => startOn(store, undefined, { templates: async () => [otherForm, template] });
  const otherForm = { ...templateOf([ask('town', 'text')]), id: 'other' };
  const damagedKeys = (of) => of.state.getState().damage.map(({ key }) => key);

  it('restores a cut-off list, sets it aside, and logs only its key', async () => {
    const raw = store.values.set('drafts', store.values.get('drafts').slice(0, 40)).get('drafts');
    await startDraft(await restart(), template, 'Second');
    expect(titles(await restart())).toEqual(['First', 'Second']);
    expect(keysWith('setAside:drafts:').map((key) => store.values.get(key))).toEqual([raw]);
    expect(new Set(console.warn.mock.calls.flat())).toEqual(new Set(['The stored value "drafts" is damaged.']));
  });

  it.each([undefined, '[]', 'null'])('rebuilds a list that is %s with all that was noted', async (list) => {
    await markComplete(data, id, template);
    await data.updateDraft(id, { handedInOn: '2027-01-04', tickedProofs: ['rent'] });
    if (list) store.values.set('drafts', list);
    else store.values.delete('drafts');
    expect((await restart()).state.getState().drafts).toMatchObject([
      { id, householdId: id, title: 'First', status: 'complete', handedInOn: '2027-01-04', tickedProofs: ['rent'] },
    ]);
  });

  it('finds the form of answers of which nothing else is left', async () => {
    ['drafts', `draft:${id}`].forEach((key) => store.values.delete(key));
    const [{ draft, answers }] = await everyDraft(await restart());
    expect([draft.id, draft.templateId, answers[0].value]).toEqual([id, template.id, 'Olena']);
  });

  it('makes a copy that is missing', async () => {
    store.values.delete(`draft:${id}`);
    await (await restart()).checkDrafts();
    store.values.delete('drafts');
    expect(titles(await restart())).toEqual(['First']);
  });

  it('never restores a draft that could not be added', async () => {
    const mend = failCalls(store, /^(set drafts$|remove)/);
    await expect(startDraft(data, template, 'Second')).rejects.toThrow();
    mend();
    store.values.delete('drafts');
    expect(titles(await restart())).toEqual(['First']);
  });

  it.each([
    ['cut off', (key) => store.values.set(key, store.values.get(key).slice(0, -30)), ['Olena']],
    ['gone', (key) => store.values.delete(key), []],
  ])('reopens a draft whose answers are %s, and says so until that is dismissed', async (_, damage, left) => {
    await save('town', 'A "},{"id": in a name');
    await markComplete(data, id, template);
    damage(`answers:${id}`);
    await (await restart()).checkDrafts();
    data = await restart();
    expect(await valuesAfterRestart()).toEqual([left]);
    expect(store.json('drafts')[0]).toSatisfy(({ status, progress }) => status === 'draft' && progress === undefined);
    expect(damagedKeys(data)).toEqual([`answers:${id}`]);
    await data.dismissDamage();
    expect(damagedKeys(await restart())).toEqual([]);
  });

  it('keeps good answers beside a bad one', async () => {
    store.values.set(`answers:${id}`, JSON.stringify([null, ...store.json(`answers:${id}`), { value: 5 }]));
    expect(await valuesAfterRestart()).toEqual([['Olena']]);
  });

  it('overwrites nothing that it could not set aside', async () => {
    const raw = cutOff(`answers:${id}`);
    failCalls(store, /^set setAside/);
    await expect(save('town', 'Leipzig', await startOn(store))).rejects.toThrow();
    expect(store.values.get(`answers:${id}`)).toBe(raw);
  });

  it('sets a value aside once, however often its replacement fails', async () => {
    cutOff(`answers:${id}`);
    failCalls(store, /^set answers/);
    data = await startOn(store);
    await Promise.allSettled([data.openDraft(id), save('town', 'Leipzig'), data.openDraft(id)]);
    expect([keysWith('setAside').length, data.state.getState().damage.length]).toEqual([1, 1]);
  });

  it.each(['formatVersion', 'drafts', 'answers'])('takes a failed read of %s for an error', async (key) => {
    const mend = failCalls(store, new RegExp(`^get ${key}`));
    await expect(startOn(store).then((again) => save('town', 'Leipzig', again))).rejects.toThrow('I/O error');
    expect(store.writes).toEqual([]);
    mend();
    expect(await valuesAfterRestart()).toEqual([['Olena']]);
  });
});
