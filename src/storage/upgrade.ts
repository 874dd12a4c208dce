import type { KeyValueStore } from '../interfaces/ports';
import type { Session } from './session';
import { FORMAT_VERSION } from './tables';

const VERSION_KEY = 'formatVersion';
const FORMAT_1_COPY = 'drafts:lastGood';
/** On a phone both formats share one store, so format 1 is first moved out of the way. */
const MOVED = 'format1:';

function isFormat1(version: number, keys: string[]): boolean {
  if (version < FORMAT_VERSION || keys.includes(FORMAT_1_COPY)) return true;
  return !keys.includes(VERSION_KEY) && keys.includes('drafts') && !keys.some((key) => key.startsWith('draft:'));
}

async function moveAside({ setup: { values }, tables }: Session, keys: string[]): Promise<void> {
  // The copy goes last, since it marks format 1 even if the version is damaged.
  for (const key of [...keys.filter((one) => /^(settings$|drafts$|inTransit$|answers:)/.test(one)), FORMAT_1_COPY]) {
    const { value } = await values.get({ key });
    if (value === null) continue;
    await values.set({ key: MOVED + key, value });
    await values.remove({ key });
  }
  await tables.formatVersion.write(FORMAT_VERSION);
}

async function takeFrom(session: Session, store: KeyValueStore, keys: string[], prefix = ''): Promise<void> {
  const former = new Map<string, string>();
  for (const key of keys) {
    const { value } = await store.get({ key });
    if (value !== null) former.set(key.slice(prefix.length), value);
  }
  await (await import('./migrations/migrateStore')).migrateStore(session, former);
  for (const key of keys) await store.remove({ key });
}

/**
 * Brings whatever is stored in format 1 into this one, and says whether there was any.
 * Nothing old is removed before all of it is converted, so a stop at any write means doing it again.
 */
export async function upgrade(session: Session, keys: string[]): Promise<boolean> {
  const { values, formerValues } = session.setup;
  if (formerValues) {
    const formerKeys = (await formerValues.keys()).keys.filter((key) => key !== VERSION_KEY);
    if (formerKeys.length === 0) return false;
    // From here on, a page of version 1.0.0 that is still open asks for an update and writes nothing.
    const shutOut = () => formerValues.set({ key: VERSION_KEY, value: String(FORMAT_VERSION) });
    const isShutOut = await shutOut().then(
      () => true,
      () => false,
    );
    await takeFrom(session, formerValues, formerKeys);
    if (!isShutOut) await shutOut();
    return true;
  }

  const mustMove = isFormat1(await session.tables.formatVersion.read(), keys);
  if (mustMove) await moveAside(session, keys);
  const moved = (mustMove ? await session.storedKeys() : keys).filter((key) => key.startsWith(MOVED));
  if (moved.length > 0) await takeFrom(session, values, moved, MOVED);
  return mustMove || moved.length > 0;
}
