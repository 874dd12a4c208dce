import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { recorded, storedDraft } from '../migration/recorded';
import { everyDraft, memoryStore, startOn, windowLock } from '../support/memoryStore';

vi.spyOn(console, 'warn').mockReturnValue(undefined);

const FAULTS = ['stop before', 'stop after', 'fail before', 'fail after'];
const fixture = JSON.parse(readFileSync('tests/fixtures/format-1/plain.json', 'utf8'));
const fixtureIds = JSON.parse(fixture.drafts).map(({ id }) => id);
const forms = await Promise.all([...new Set(recorded.map(({ form }) => form))].map((id) => content.template(id)));

/** What 1.0.0 left: a whole store, with a deletion that was stopped and answers that are cut off. */
function formerStore() {
  const cut = storedDraft(recorded[0], 12);
  const drafts = JSON.stringify([...JSON.parse(fixture.drafts), { ...cut.draft, status: 'complete' }]);
  return {
    ...fixture,
    drafts,
    'drafts:lastGood': drafts,
    [`answers:${cut.draft.id}`]: JSON.stringify(cut.answers).slice(0, -20),
    inTransit: '["deleted"]',
    'answers:deleted': JSON.stringify(cut.answers),
    'setAside:settings:1': '{"cut',
  };
}

function device(kind, values) {
  const former = memoryStore(Object.entries(values));
  const store = kind === 'a phone' ? former : memoryStore();
  const more = { formerValues: store === former ? undefined : former, templates: async () => forms };
  const start = () => startOn(store, store === former ? undefined : windowLock(), more);
  return { former, store, start };
}

/** Starts while the write with this number goes wrong. Says whether there was such a write. */
async function startWithFault({ former, store, start }, fault, countdown) {
  let isHit = false;
  former.intercept = store.intercept = (call, perform) => {
    if (isHit && fault.startsWith('stop')) throw new Error('Stopped');
    if (/^(get|keys)/.test(call) || countdown-- !== 0) return perform();
    isHit = true;
    if (fault.endsWith('after')) perform();
    throw new Error('I/O error');
  };
  await start().catch((error) => isHit || Promise.reject(error));
  former.intercept = store.intercept = (call, perform) => perform();
  return isHit;
}

describe.each(['a phone', 'a browser'])('the migration on %s', (kind) => {
  it.each(FAULTS)('ends the same after a %s at any write, and at any write of the next try', async (fault) => {
    const clean = device(kind, formerStore());
    const data = await clean.start();
    expect(data.state.getState().drafts.map(({ status }) => status)).toEqual([
      ...JSON.parse(fixture.drafts).map(({ status }) => status),
      'draft',
    ]);
    expect(data.state.getState().settings).toMatchObject(JSON.parse(fixture.settings));
    expect([...clean.store.values.keys()].join()).not.toMatch(/answers:deleted|format1:|lastGood|inTransit/);

    let write = 0;
    for (; ; write++) {
      const faulty = device(kind, formerStore());
      if (!(await startWithFault(faulty, fault, write))) break;
      await startWithFault(faulty, fault, (write * 7) % 11);
      await faulty.start();
      expect([faulty.store.values, faulty.former.values], `write ${write}`).toEqual([
        clean.store.values,
        clean.former.values,
      ]);
    }
    expect(write).toBeGreaterThan(20);
  });

  it('waits for room, and loses nothing meanwhile', async () => {
    const { store, start } = device(kind, fixture);
    store.fill();
    await expect(start()).rejects.toMatchObject({ name: 'QuotaExceededError' });
    store.quota = Infinity;
    expect(await everyDraft(await start())).toEqual(await everyDraft(await device(kind, fixture).start()));
  });

  it.each([
    ['no list', { drafts: undefined }],
    ['a cut-off list', { drafts: fixture.drafts.slice(0, 50) }],
    ['a damaged version', { formatVersion: '{' }],
    ['no version', { formatVersion: undefined }],
  ])('takes a store with %s', async (_, damage) => {
    const values = Object.fromEntries(Object.entries({ ...fixture, ...damage }).filter(([, value]) => value));
    const byId = async (of) =>
      Object.fromEntries((await everyDraft(await of.start())).map((one) => [one.draft.id, one]));
    expect(await byId(device(kind, values))).toEqual(await byId(device(kind, fixture)));
  });

  it('finds the forms again when both lists are lost', async () => {
    const runs = forms.map(({ id }) => recorded.find(({ form }) => form === id));
    const values = runs
      .map((run) => storedDraft(run))
      .map((one) => [`answers:${one.draft.id}`, JSON.stringify(one.answers)]);
    const data = await device(kind, { formatVersion: '1', ...Object.fromEntries(values) }).start();
    expect(data.state.getState().drafts.map(({ templateId }) => templateId)).toEqual(runs.map(({ form }) => form));
    expect(data.state.getState().damage).toMatchObject([{ key: 'drafts' }]);
  });
});

it('brings no draft twice when a killed browser forgets that format 1 was removed', async () => {
  const { former, start } = device('a browser', fixture);
  const data = await start();
  await data.deleteDraft(fixtureIds[0]);
  await data.updateDraft(fixtureIds[1], { title: 'Renamed' });
  Object.entries(fixture).forEach(([key, value]) => former.values.set(key, value));
  expect((await start()).state.getState().drafts).toMatchObject([{ title: 'Renamed' }]);
  expect([...former.values]).toEqual([['formatVersion', '2']]);
});
