import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueue } from '../../utils/async/queue';
import { remembering } from './remembering';
import { createWindowLock } from './windowLock';

const channels = [];
let page, disk, reads, locks;

beforeEach(() => {
  [page, disk, reads, locks] = [new EventTarget(), new Map(), 0, createQueue()];
  vi.stubGlobal('navigator', { locks: { request: (_, task) => locks(task) } });
  vi.stubGlobal('document', { hidden: false, hasFocus: () => true });
  vi.stubGlobal('addEventListener', page.addEventListener.bind(page));
  vi.stubGlobal(
    'BroadcastChannel',
    class extends BroadcastChannel {
      index = channels.push(this);
    },
  );
});

afterEach(() => {
  for (const channel of channels.splice(0)) channel.close();
  vi.unstubAllGlobals();
});

/** Gives a window's way to add one to a stored count. */
function openWindow() {
  const { values, forget } = remembering({
    async get({ key }) {
      reads++;
      return { value: disk.get(key) ?? null };
    },
    async setAll(all) {
      await new Promise((resolve) => setTimeout(resolve));
      for (const [key, value] of all) disk.set(key, value);
    },
  });
  const [inTurn, lock] = [createQueue(), createWindowLock(forget)];
  const count = async () => values.set({ key: 'n', value: String(Number((await values.get({ key: 'n' })).value) + 1) });
  return () => inTurn(() => lock(count));
}

test('a window alone reads a value once', async () => {
  const count = openWindow();
  for (let times = 0; times < 3; times++) await count();
  expect([disk.get('n'), reads]).toEqual(['3', 1]);
});

test('three windows lose no write, at once or in turn', async () => {
  const windows = [openWindow(), openWindow(), openWindow()];
  await Promise.all(windows.flatMap((count) => [count(), count(), count()]));
  for (const count of [...windows, ...windows]) await count();
  expect(disk.get('n')).toBe('15');
});

test.each(['blur', 'pagehide', 'visibilitychange'])(
  'on %s the lock is free for a page that never asks',
  async (type) => {
    const count = openWindow();
    await count();
    page.dispatchEvent(new Event(type));
    await locks(async () => disk.set('n', '10'));
    await count();
    expect(disk.get('n')).toBe('11');
  },
);

test.each([
  ['is hidden', { hidden: true }],
  ['lacks the focus', { hasFocus: () => false }],
])('a window that %s keeps no lock', async (_, state) => {
  Object.assign(document, state);
  await openWindow()();
  expect(await locks(async () => 'free')).toBe('free');
});
