import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { storageStandIns } from '../../../tests/e2e/support/standIns/storage';
import { isSealed } from './sealedValue';

const answer = JSON.stringify([{ value: 'Олена Müller, DE40123456780000123456' }]);
const afterFirstUnlockThisDeviceOnly = 3;

describe.each(['android', 'ios'])('the sealed store on %s', (platform) => {
  let phone;
  let plugins;

  /** Starts the app anew, with the plugins' real JavaScript in front of their stand-ins. */
  async function restart() {
    vi.resetModules();
    vi.doMock('@capacitor/preferences', () => ({ Preferences: plugins.Preferences }));
    vi.doMock('@aparajita/capacitor-secure-storage', async () => {
      const folder = '../../../node_modules/@aparajita/capacitor-secure-storage/dist/esm';
      const { SecureStorageNative } = await import(`${folder}/native.js`);
      return {
        ...(await import(`${folder}/definitions.js`)),
        SecureStorage: new SecureStorageNative(plugins.SecureStorage),
      };
    });
    return (await import('./sealedStore')).sealedStore;
  }
  const read = async (store, key = 'a') => (await store.get({ key })).value;
  const keyNames = () => [...phone.keychain.keys()].filter((name) => !name.endsWith('probe'));

  beforeEach(async () => {
    phone = { platform };
    plugins = storageStandIns(phone);
    await (await restart()).set({ key: 'a', value: answer });
  });

  it('stores nothing readable, and reads it back after a restart', async () => {
    const stored = phone.preferences.get('a');
    expect(isSealed(stored)).toBe(true);
    expect(stored + Buffer.from(stored.split(':')[3], 'base64').toString()).not.toMatch(/Müller|DE40|value/);
    expect(await read(await restart())).toBe(answer);
  });

  it('returns any text unchanged, and nothing for a missing value', async () => {
    const store = await restart();
    const roundTrip = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (value) => {
      await store.set({ key: 'b', value });
      expect(await read(store, 'b')).toBe(value);
    });
    await fc.assert(roundTrip, { seed: 5, numRuns: 50 });
    expect(await read(store, 'missing')).toBeNull();
  });

  it('keeps one key, for this device only, and never repeats a ciphertext', async () => {
    const store = await restart();
    await Promise.all(['b', 'c'].map((key) => store.set({ key, value: answer })));
    expect(keyNames().map((name) => phone.keychain.get(name).access)).toEqual([afterFirstUnlockThisDeviceOnly]);
    expect(new Set(phone.preferences.values()).size).toBe(3);
  });

  it('saves without asking the key store again', async () => {
    const store = await restart();
    await read(store);
    phone.keychainLocked = true;
    await store.set({ key: 'a', value: 'changed' });
    expect(await read(store)).toBe('changed');
  });

  it('neither reads, writes nor makes a key while the key cannot be read, and recovers', async () => {
    const before = [new Map(phone.preferences), keyNames()];
    const store = await restart();
    phone.keychainLocked = true;
    await expect(read(store)).rejects.toThrow();
    await expect(store.set({ key: 'a', value: 'lost' })).rejects.toThrow();
    phone.keychainLocked = false;
    expect([phone.preferences, keyNames()]).toEqual(before);
    expect(await read(store)).toBe(answer);
    await store.set({ key: 'b', value: answer });
    expect(keyNames()).toEqual(before[1]);
  });

  it('does not take one empty read for a lost key', async () => {
    vi.spyOn(plugins.SecureStorage, 'internalGetItem').mockReturnValueOnce({ data: null });
    expect(await read(await restart())).toBe(answer);
  });

  it('hands over a value without its key, also after a new key, and opens it if the key returns', async () => {
    const sealed = phone.preferences.get('a');
    const lostKeys = new Map(phone.keychain);
    phone.keychain.clear();
    const store = await restart();
    expect(await Promise.all([read(store), read(store)])).toEqual([sealed, sealed]);
    await store.set({ key: 'aside', value: sealed });
    expect(await read(await restart())).toBe(sealed);
    expect(await read(await restart(), 'aside')).toBe(sealed);

    phone.keychain = new Map([...phone.keychain, ...lostKeys]);
    expect(await read(await restart())).toBe(answer);
  });

  it.each([1, 4, 60, 100])('reports a value that lost %i characters as damaged, not as keyless', async (count) => {
    const cut = phone.preferences.get('a').slice(0, -count - 2);
    phone.preferences.set('a', cut);
    const value = await read(await restart());
    expect(isSealed(value)).toBe(false);
    expect(value).toContain(cut);
  });

  it('clears the values and the key, and then starts with a new key', async () => {
    const before = keyNames();
    const store = await restart();
    await read(store);
    await store.clear();
    expect([phone.preferences.size, phone.keychain.size]).toEqual([0, 0]);
    await store.set({ key: 'a', value: answer });
    expect(keyNames()).not.toEqual(before);
    expect(await read(await restart())).toBe(answer);
  });

  it('tells a key that is broken for good from a locked store, and can start afresh', async () => {
    const store = await restart();
    phone.keychainLocked = true;
    await expect(read(store)).rejects.not.toHaveProperty('reason');
    phone.keychainLocked = false;
    phone.brokenKeys = new Set(phone.keychain.keys());
    await expect(read(store)).rejects.toMatchObject({ reason: 'keyBroken' });
    await store.clear();
    await store.set({ key: 'a', value: answer });
    expect(await read(await restart())).toBe(answer);
  });

  it('does not claim to have cleared a key that it cannot reach', async () => {
    phone.keychainLocked = true;
    await expect((await restart()).clear()).rejects.toThrow();
  });
});
