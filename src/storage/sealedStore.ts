import { Preferences } from '@capacitor/preferences';
import { fromByteArray, toByteArray } from 'base64-js';
import type { KeyValueStore } from '../interfaces/ports';
import { findKey, removeKeys, sealingKey } from './keychain';
import { isSealed, sealedPrefix } from './sealedValue';

async function seal(text: string): Promise<string> {
  const { id, secret } = await sealingKey();
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, secret, new TextEncoder().encode(text));
  return [sealedPrefix, id, fromByteArray(iv), fromByteArray(new Uint8Array(ciphertext))].join(':');
}

async function unseal(sealed: string): Promise<string> {
  // Marked, so that damage is not reported as a lost key.
  const damaged = `damaged:${sealed}`;
  const [, id, nonce, ciphertext] = sealed.split(':');
  if (!id || !nonce || !ciphertext) return damaged;
  const key = await findKey(id);
  if (!key) return sealed;
  try {
    const iv = new Uint8Array(toByteArray(nonce));
    const bytes = new Uint8Array(toByteArray(ciphertext));
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key.secret, bytes));
  } catch {
    return damaged;
  }
}

/** Preferences with every value encrypted, so that a system backup carries no readable answer. */
export const sealedStore: KeyValueStore = {
  async get(options) {
    const { value } = await Preferences.get(options);
    return { value: value !== null && isSealed(value) ? await unseal(value) : value };
  },
  set: async ({ key, value }) => Preferences.set({ key, value: await seal(value) }),
  remove: (options) => Preferences.remove(options),
  keys: () => Preferences.keys(),
  async clear() {
    await Preferences.clear();
    await removeKeys();
  },
};
