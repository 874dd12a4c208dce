import { deepStrictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { wordingFor } from '../../scripts/content/diskContent';
import { gatherBackup } from '../../src/storage/backup/contents';
import { saveWaiting } from '../../src/storage/draftActions';
import { indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { selectCopyText } from '../../src/utils/form/summary';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { TODAY } from '../support/households';
import { memoryStore, startOn, windowLock } from '../support/memoryStore';
import { onADraft, onAnyState } from './actions';
import { form, modelOf, papers, visibleKeys } from './model';

const STEPS = 6000;
const KEYS = ['inTransit', 'answers', 'draft', 'documents', 'documentsCopy', 'file'];
const WRITES = [
  ...[...KEYS, 'formatVersion', 'settings', 'drafts', 'setAside', 'damage'].map((key) => `set ${key}`),
  ...KEYS.map((key) => `remove ${key}`),
  ...['clear', 'clear files'],
];
/** A stop ends the app before or after a write. A failure rejects one write, which may have happened all the same. */
const FAULTS = ['stop before', 'stop after', 'fail before', 'fail after'];
const TYPED = /<\d+>/g;

const german = await wordingFor('de', []);
vi.spyOn(console, 'warn').mockReturnValue(undefined);
vi.useFakeTimers({ toFake: ['Date'], now: new Date(TODAY) });
afterAll(() => vi.useRealTimers());

function seeded(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 30 * STEPS });
  let count = 0;
  return { pick: (items) => items[numbers.pop() % items.length], unique: () => `<${count++}>` };
}

/** Runs something while one of its writes may go wrong. Says whether it was acknowledged, and whether the app ended. */
async function withFault(store, { pick }, met, run) {
  const fault = pick([...FAULTS, 'full', 'none', 'none', 'none']);
  let countdown = pick([0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 6, 7, 8, 10]);
  let [isHit, isStopped] = [fault === 'full', false];
  if (fault === 'full') store.fill();
  store.intercept = (call, perform) => {
    if (isStopped) throw new Error('Stopped');
    if (isHit || /^(get|keys)/.test(call)) return perform();
    // A rare kind of write gets the faults that it has not met yet.
    const kind = call.split(':')[0];
    const struck = FAULTS.find((one) => !met.has(`${one} ${kind}`)) ?? (countdown-- === 0 ? fault : 'none');
    if (struck === 'none') return perform();
    met.add(`${struck} ${kind}`);
    [isHit, isStopped] = [true, struck.startsWith('stop')];
    if (struck.endsWith('after')) perform();
    throw new Error('I/O error');
  };
  const isAcknowledged = await run().then(
    () => true,
    (error) => (isHit ? false : Promise.reject(error)),
  );
  Object.assign(store, { quota: Infinity, intercept: (call, perform) => perform() });
  return { isAcknowledged, isStopped };
}

function checkOutputs({ answers }, draft, version) {
  const interview = evaluate(form(version), indexAnswers(answers), TODAY);
  const typedIn = (text) => [...new Set(text.match(TYPED))].sort();
  const visible = typedIn(
    visibleKeys(draft.answers, version)
      .map((key) => draft.answers[key])
      .join(),
  );
  const boxes = fillPapers(interview, papers(version), german).flatMap((paper) => paper.boxes);
  deepStrictEqual(typedIn(selectCopyText(interview, german)), visible);
  deepStrictEqual(typedIn(boxes.map(({ value }) => value).join()), visible);
}

test.each([
  ['a phone', 1, undefined],
  ['two browser windows', 2, windowLock()],
])(`${STEPS} random steps on %s lose nothing`, async (_, windowCount, lock) => {
  const random = seeded(windowCount);
  const { pick } = random;
  const store = memoryStore();
  const met = new Set();
  const done = new Set();
  const journal = lock && memoryStore();
  const saveKept = (data) => saveWaiting(data, async () => form(version));
  async function start(on = store, more = { journal }) {
    const data = await startOn(on, lock, more);
    await data.removeLeftovers();
    await data.checkDrafts();
    for (const { householdId } of data.state.getState().drafts) await data.documents.list(householdId);
    return data;
  }
  const startAll = () => Promise.all(Array.from({ length: windowCount }, () => start()));
  let windows = await startAll();
  let [stored, model, documents, version] = [{ drafts: [], documents: [] }, [], [], 1];
  let backup = { stored, model };

  /** What a start would find just now must be one of these states. It is tried on a copy, which it may tidy. */
  async function expectOneOf(states, step) {
    const copy = memoryStore(store.values, store.bytes);
    const data = await start(copy, {});
    stored = await gatherBackup(
      data,
      data.state.getState().drafts.map(({ id }) => id),
    );
    model = await modelOf(stored);
    documents = await Promise.all(stored.documents.map(async (one) => ({ ...one, text: await one.content.text() })));
    if (states && !states.some((state) => isDeepStrictEqual(state, model))) expect(model, step).toEqual(states[0]);

    const owners = stored.drafts.flatMap(({ draft }) => [draft.id, draft.householdId]);
    const leftOver = [...copy.values.keys()].filter(
      (key) =>
        key === 'inTransit' || (/^(answers|draft|documents\w*):/.test(key) && !owners.includes(key.split(':')[1])),
    );
    deepStrictEqual([leftOver, stored.isWhole, copy.bytes.size], [[], true, documents.length], step);
  }

  async function restart() {
    await withFault(store, random, met, start);
    windows = await startAll();
  }

  for (let step = 0; step < STEPS;) {
    vi.advanceTimersByTime(1000);
    const index = pick([...model.keys()]);
    const actions = { ...onAnyState, ...(model.length > 0 && onADraft) };
    const name = pick(Object.keys(actions));
    const world = {
      ...random,
      data: pick(windows),
      stored,
      model,
      documents,
      backup,
      version,
      draft: model[index],
      id: stored.drafts[index]?.draft.id,
    };
    const action = actions[name](world);
    if (!action) continue;

    const { isAcknowledged, isStopped } = await withFault(store, random, met, action.run);
    if (name === 'deleteAll') await world.data.removeLeftovers();
    const label = `step ${step++}: ${name}`;
    if (isAcknowledged) done.add(name);
    await expectOneOf(isAcknowledged ? [action.after] : [model, action.after, ...(action.between ?? [])], label);
    // A browser's journal outlives the page. A phone keeps a failed save only while the app runs.
    if (!isAcknowledged && action.isKept && (journal || !isStopped)) {
      if (isStopped) await restart();
      const data = isStopped ? windows[0] : world.data;
      await data.unsaved.adopt();
      await saveKept(data);
      await expectOneOf([action.after], `${label}, tried again`);
    }
    if (model[index]) checkOutputs(stored.drafts[index], model[index], version);

    const event = pick([...Array(30).keys(), 'export', 'export', 'newEdition', 'restart', 'cutOff']);
    if (event === 'export') backup = { stored, model };
    if (event === 'newEdition') version++;
    if (!isStopped && event !== 'restart' && event !== 'cutOff') continue;
    await restart();
    if (event === 'cutOff' && model.length > 0) {
      const key = pick(['drafts', 'drafts', `documents:${model[0].household}`].filter((one) => store.values.has(one)));
      const cut = pick([0, 1, 50, 200]);
      if (cut === 0) store.values.delete(key);
      else store.values.set(key, store.values.get(key).slice(0, -cut));
      await restart();
    }
    const before = new Set(model);
    await expectOneOf(undefined, `${label}, then a restart`);
    // A rebuilt list is in the order of creation, in which an imported draft may stand further up.
    deepStrictEqual(new Set(model), before, label);
  }

  expect(FAULTS.flatMap((fault) => WRITES.map((write) => `${fault} ${write}`)).filter((one) => !met.has(one))).toEqual(
    [],
  );
  expect([...done].sort()).toEqual(Object.keys({ ...onAnyState, ...onADraft }).sort());
});
