import { KeychainAccess, SecureStorage } from '@aparajita/capacitor-secure-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as uuid } from 'uuid';
import { StoreRefusal } from '../errors';

export interface SealingKey {
  id: string;
  secret: CryptoKey;
}

const probeName = 'probe';

/** Every key has its own name, so a new key can never overwrite one that older values need. */
const openKeys = new Map<string, SealingKey>();
let currentKey: Promise<SealingKey> | undefined;

function keep(name: string, value: string): Promise<void> {
  // A save may still be running when the screen locks.
  return SecureStorage.set(name, value, false, false, KeychainAccess.afterFirstUnlockThisDeviceOnly);
}

/** On iOS a Keychain that cannot be read looks empty. Only one that gives back what it was just given is believed. */
async function assertReadable(): Promise<void> {
  // Always the same value, because several reads may probe at once.
  // Android keeps a key of its own for each name, and the probe's may be broken like any other.
  await keep(probeName, probeName).catch(() => SecureStorage.remove(probeName).then(() => keep(probeName, probeName)));
  if ((await SecureStorage.get(probeName)) !== probeName) throw new Error('The key store cannot be read just now');
}

/** Android gives the same error for a busy Keystore and a broken key. A key that fails while the probe works is broken. */
async function readAgain(id: string): Promise<unknown> {
  await assertReadable();
  return SecureStorage.get(id).catch(() => Promise.reject(new StoreRefusal('keyBroken')));
}

/** Resolves with nothing when the key is gone, and rejects when it is broken or cannot be read just now. */
export async function findKey(id: string): Promise<SealingKey | undefined> {
  if (openKeys.has(id)) return openKeys.get(id);
  const stored = (await SecureStorage.get(id).catch(() => null)) ?? (await readAgain(id));
  if (typeof stored !== 'string') return undefined;
  const bytes = new Uint8Array(toByteArray(stored));
  const key = { id, secret: await crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']) };
  openKeys.set(id, key);
  return key;
}

async function findOrMakeKey(): Promise<SealingKey> {
  const [open] = openKeys.values();
  if (open) return open;

  await assertReadable();
  for (const id of await SecureStorage.keys()) {
    const key = id !== probeName && (await findKey(id).catch(() => undefined));
    if (key) return key;
  }

  const id = uuid();
  await keep(id, fromByteArray(crypto.getRandomValues(new Uint8Array(32))));
  const made = await findKey(id);
  if (!made) throw new Error('The key store did not keep the new key');
  return made;
}

/** The key that new values are sealed with. After the first call it costs no trip to the phone. */
export function sealingKey(): Promise<SealingKey> {
  return (currentKey ??= findOrMakeKey().catch((error: unknown) => {
    currentKey = undefined;
    throw error;
  }));
}

export async function removeKeys(): Promise<void> {
  openKeys.clear();
  currentKey = undefined;
  await assertReadable();
  await SecureStorage.clear();
}
