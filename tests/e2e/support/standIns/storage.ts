import { reject } from './native';

export function storageStandIns(phone) {
  phone.preferences = new Map();
  /** Name to `{ data, access }`. */
  phone.keychain = new Map();
  /** While locked, Android rejects every call. iOS rejects changes, but reads as empty. */
  phone.keychainLocked = false;
  /** Android: names whose Keystore key is broken. They are listed and can be removed, but neither read nor written. */
  phone.brokenKeys = new Set();

  const isIos = phone.platform === 'ios';
  const writable = () => {
    if (!phone.keychainLocked) return phone.keychain;
    reject(`An OS error occurred (${isIos ? -25308 : 'KeyStoreException'})`, 'osError');
  };
  const readable = () => (isIos && phone.keychainLocked ? new Map() : writable());
  const usable = (name, store) =>
    phone.brokenKeys.has(name) ? reject('An OS error occurred (InvalidKeyException)', 'osError') : store;
  function remove(name) {
    const existed = writable().delete(name);
    phone.brokenKeys.delete(name);
    return existed;
  }
  const names = (prefix) => [...readable().keys()].filter((name) => name.startsWith(prefix));

  return {
    Preferences: {
      get: ({ key }) => ({ value: phone.preferences.get(key) ?? null }),
      set: ({ key, value }) => void phone.preferences.set(key, value),
      remove: ({ key }) => void phone.preferences.delete(key),
      keys: () => ({ keys: [...phone.preferences.keys()] }),
      clear: () => phone.preferences.clear(),
    },
    SecureStorage: {
      internalGetItem: ({ prefixedKey }) => ({ data: usable(prefixedKey, readable()).get(prefixedKey)?.data ?? null }),
      internalSetItem: ({ prefixedKey, data, access }) =>
        void usable(prefixedKey, writable()).set(prefixedKey, { data, access }),
      internalRemoveItem: ({ prefixedKey }) => ({ success: remove(prefixedKey) }),
      internalGetPrefixedKeys: ({ prefix }) => ({ keys: names(prefix) }),
      internalClearItemsWithPrefix: ({ prefix }) => names(prefix).forEach(remove),
    },
  };
}
