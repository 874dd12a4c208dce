import { afterEach, expect, it, vi } from 'vitest';
import { fileStandIns } from '../../../tests/e2e/support/standIns/files';
import { systemScreenStandIns } from '../../../tests/e2e/support/standIns/systemScreens';

const MINUTE = 60_000;
const file = (name, text) => ({ name, bytes: Buffer.from(text), type: 'application/pdf' });

/** The bridge turns every call into a promise. */
const bridged = (plugin) =>
  Object.fromEntries(Object.entries(plugin).map(([name, method]) => [name, async (options) => method(options)]));

async function start() {
  const phone = { platform: 'android' };
  const { Filesystem, Share, SystemScreens } = { ...fileStandIns(phone), ...systemScreenStandIns(phone) };
  vi.resetModules();
  vi.doMock('./platform', () => ({ isPhone: true }));
  vi.doMock('./systemScreens', () => ({ SystemScreens: bridged(SystemScreens) }));
  vi.doMock('@capacitor/share', () => ({ Share: bridged(Share) }));
  vi.doMock('@capacitor/filesystem', () => ({ Directory: { Cache: 'CACHE' }, Filesystem: bridged(Filesystem) }));
  vi.setSystemTime(0);
  return { phone, Filesystem, cached: () => [...phone.files.values()].map(String), ...(await import('./shareFiles')) };
}

afterEach(() => vi.useRealTimers());

it('keeps a shared file for an hour, also when another of its name is shared', async () => {
  const { cached, shareFiles, removeOldExports, removeExportedFiles } = await start();
  await removeOldExports();
  await shareFiles([file('Antrag.pdf', 'first')]);
  vi.setSystemTime(59 * MINUTE);
  await shareFiles([file('Antrag.pdf', 'second')]);
  expect(cached()).toEqual(['first', 'second']);
  vi.setSystemTime(60 * MINUTE);
  await removeOldExports();
  expect(cached()).toEqual(['second']);
  await removeExportedFiles();
  expect(cached()).toEqual([]);
});

it('removes what version 1 left, and what the clock has been set back past', async () => {
  const { Filesystem, cached, shareFiles, removeOldExports } = await start();
  vi.setSystemTime(600 * MINUTE);
  await shareFiles([file('Antrag.pdf', 'from the future')]);
  Filesystem.writeFile({ directory: 'CACHE', path: 'exports/Antrag.pdf', data: '' });
  vi.setSystemTime(0);
  await removeOldExports();
  expect(cached()).toEqual([]);
});

it('saves each file where the user chooses, stops when they give up, and leaves no copy', async () => {
  const { phone, cached, saveFiles } = await start();
  const files = [file('01-HA.pdf', 'one'), file('02-KDU.pdf', 'two')];
  expect(await saveFiles(files)).toBe(true);
  expect(phone.saved.map(({ name, bytes }) => `${name} ${bytes}`)).toEqual(['01-HA.pdf one', '02-KDU.pdf two']);
  phone.cancelsSave = true;
  expect([await saveFiles(files), phone.saved.length, cached()]).toEqual([false, 2, []]);
});
