import { Preferences } from '@capacitor/preferences';
import { fromByteArray, toByteArray } from 'base64-js';
import type { KeyValueStore } from '../../interfaces/ports';
import { removeKeys } from './keychain';
import { isSealed, sealedPrefix } from './sealedValue';
import { seal, unseal } from './sealing';

const WHOLE_VALUE = /^[^:]+:([^:]+):([\w+/]{16}):([\w+/]+={0,2})$/;
const bytesOf = (base64: string) => new Uint8Array(toByteArray(base64));

async function sealText(text: string): Promise<string> {
  const { keyId, nonce, ciphertext } = await seal(new TextEncoder().encode(text));
  return [sealedPrefix, keyId, fromByteArray(nonce), fromByteArray(ciphertext)].join(':');
}

async function unsealText(sealed: string): Promise<string> {
  // Marked, so that damage is not reported as a lost key.
  const damaged = `damaged:${sealed}`;
  const [, keyId, nonce, ciphertext] = WHOLE_VALUE.exec(sealed) ?? [];
  if (!keyId || !nonce || !ciphertext || ciphertext.length % 4 > 0) return damaged;
  const opened = await unseal({ keyId, nonce: bytesOf(nonce), ciphertext: bytesOf(ciphertext) });
  if (opened === 'keyGone') return sealed;
  return opened === 'damaged' ? damaged : new TextDecoder().decode(opened);
}

/** Preferences with every value encrypted, so that a system backup carries no readable answer. */
export const sealedStore: KeyValueStore = {
  async get(options) {
    const { value } = await Preferences.get(options);
    return { value: value !== null && isSealed(value) ? await unsealText(value) : value };
  },
  set: async ({ key, value }) => Preferences.set({ key, value: await sealText(value) }),
  remove: (options) => Preferences.remove(options),
  keys: () => Preferences.keys(),
  async clear() {
    await Preferences.clear();
    await removeKeys();
  },
};
