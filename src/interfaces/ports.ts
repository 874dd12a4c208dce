/** The part of Capacitor's Preferences that the app uses. */
export interface KeyValueStore {
  get(options: { key: string }): Promise<{ value: string | null }>;
  set(options: { key: string; value: string }): Promise<void>;
  remove(options: { key: string }): Promise<void>;
  keys(): Promise<{ keys: string[] }>;
  clear(): Promise<void>;
}

export interface TransactionalStore extends KeyValueStore {
  /** Stores all of the values or none. */
  setAll(values: ReadonlyMap<string, string>): Promise<void>;
}

/** The bytes of documents, by name. `get` gives nothing for a file that is missing or cannot be opened any more. */
export interface FileStore {
  get(name: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  set(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  keys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** The bundled JSON files by their path below `storage/content`. */
export type ContentFiles = Record<string, () => Promise<unknown>>;

/** Looks up a text in one language. `defaultValue` is used where a template carries its own wording. */
export interface Translate {
  (key: string, values?: Record<string, string | number | undefined>): string;
  isRightToLeft?: true;
}

export interface Wording {
  language: string;
  t: Translate;
}
