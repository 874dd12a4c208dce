import { v4 as uuid } from 'uuid';
import type { KeyValueStore } from '../interfaces/ports';
import { ignoreIfFull } from './errors';

export const setAsideKey = (key: string, suffix: string): string => `setAside:${key}:${suffix}`;

export interface Codec<Value> {
  empty: Value;
  /** Keeps what is good in a stored text, and says whether that was all of it. */
  decode(raw: string): { value: Value; intact: boolean };
  encode(value: Value): string;
  /** Adds what a damaged value has lost from elsewhere. */
  repair?(value: Value): Promise<Value>;
}

export interface StoredRecord<Value> {
  read(): Promise<Value>;
  /** Call only after `read` in the same queued task, so that nothing unread is overwritten. */
  write(value: Value): Promise<void>;
  /** Removes the value and what was set aside of it, as far as they are among the store's `keys`. */
  remove(keys: readonly string[]): Promise<void>;
}

export interface RecordOptions {
  store: KeyValueStore;
  /** Other windows may write too, so every read goes to the store. */
  shared: boolean;
  /** Must succeed before the damaged value is replaced, so that no damage goes untold. */
  onDamage: (key: string, raw: string) => Promise<void>;
}

/** The value under one key. A damaged value counts as absent and is set aside first; a failed read rejects. */
export function createRecord<Value>(
  { store, shared, onDamage }: RecordOptions,
  key: string,
  codec: Codec<Value>,
): StoredRecord<Value> & {
  /** For a repair. While the store is too full for it, reads give it all the same. */
  writeOrHold(value: Value): Promise<void>;
} {
  let known: { raw: string | null; value: Value } | undefined;
  let damaged: { raw: string; asideKey: string } | undefined;

  async function write(value: Value): Promise<void> {
    if (damaged) await store.set({ key: damaged.asideKey, value: damaged.raw });
    const raw = codec.encode(value);
    if (raw !== known?.raw) {
      // A write that is reported as failed may have happened, so the next read has to look.
      known = undefined;
      await store.set({ key, value: raw });
    }
    known = { raw, value };
    damaged = undefined;
  }

  async function remove(keys: readonly string[]): Promise<void> {
    known = damaged = undefined;
    for (const own of keys) {
      if (own === key || own.startsWith(setAsideKey(key, ''))) await store.remove({ key: own });
    }
  }

  async function read(): Promise<Value> {
    if (known && !shared) return known.value;
    const { value: raw } = await store.get({ key });
    if (known?.raw === raw) return known.value;
    const { value: kept, intact } = raw === null ? { value: codec.empty, intact: true } : codec.decode(raw);
    const value = !intact && codec.repair ? await codec.repair(kept) : kept;
    known = { raw, value };
    if (intact || raw === null) damaged = undefined;
    else if (damaged?.raw !== raw) {
      damaged = { raw, asideKey: setAsideKey(key, uuid()) };
      // A full store must not lock the user out. The next write sets the value aside before it overwrites.
      await onDamage(key, raw)
        .then(() => write(value))
        .catch(() => undefined);
    }
    return value;
  }

  async function writeOrHold(value: Value): Promise<void> {
    const raw = known?.raw ?? null;
    await write(value).catch((error: unknown) => {
      ignoreIfFull(error);
      known = { raw, value };
    });
  }

  return { read, write, writeOrHold, remove };
}
