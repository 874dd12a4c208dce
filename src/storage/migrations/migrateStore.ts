import * as v from 'valibot';
import type { DraftWithAnswers } from '../../interfaces/draft';
import { settingsSchema } from '../../interfaces/settings';
import { listAnswers } from '../../utils/form/answers';
import { answersCodec, draftsCodec, listCodec, singleCodec } from '../codecs';
import { noteDamage } from '../damage';
import { addToList, readWhole, replace } from '../draftList';
import { guessDraft } from '../guessDraft';
import { setAsideKey, type Codec } from '../records';
import type { Session } from '../session';
import { answersKey, draftIdIn, FORMAT_VERSION } from '../tables';
import { migrateDraft } from './migrateDraft';
import { migrateDrafts } from './migrateDrafts';

/** Reads format 1 as that version did, and keeps what is damaged. */
function readerOf(former: ReadonlyMap<string, string>) {
  const damaged = new Map<string, string>();
  function read<Value>(key: string, codec: Codec<Value>): Value {
    const raw = former.get(key);
    if (raw === undefined) return codec.empty;
    const { value, intact } = codec.decode(raw);
    if (!intact) damaged.set(key, raw);
    return value;
  }
  return { read, damaged };
}

/** Adds the values of format 1, by key, to the store. Drafts that have come before are left out, so it can run again. */
export async function migrateStore(session: Session, former: ReadonlyMap<string, string>): Promise<void> {
  const { tables, setup } = session;
  const { read, damaged } = readerOf(former);
  const settled = await readWhole(tables, () => true);
  const migrated = await tables.migrated.read();
  const listed = read('drafts', draftsCodec);
  const copies = draftsCodec.decode(former.get('drafts:lastGood') ?? '[]').value;
  const inTransit = listCodec(v.string()).decode(former.get('inTransit') ?? '[]').value;
  const answered = [...former.keys()].flatMap((key) => draftIdIn(key) ?? []);
  const ids = new Set([...listed.map(({ id }) => id), ...answered]);

  const drafts: DraftWithAnswers[] = [];
  let wasListLost = false;
  for (const id of ids) {
    if (migrated.includes(id) || settled.some(({ draft }) => draft.id === id)) continue;
    const inList = listed.find((draft) => draft.id === id);
    const inCopy = copies.find((draft) => draft.id === id);
    if (!inList && inTransit.includes(id) && !(inCopy && damaged.has('drafts'))) continue;
    const answers = listAnswers(read(answersKey(id), answersCodec));
    const draft = inList ?? inCopy ?? guessDraft(id, answers, await setup.templates(), migrateDraft);
    if (!draft) continue;
    wasListLost ||= !inList;
    drafts.push({ draft: damaged.has(answersKey(id)) ? { ...draft, status: 'draft' } : draft, answers });
  }

  await replace(tables.formatVersion, FORMAT_VERSION);
  if (former.has('settings') && !(await session.storedKeys()).includes('settings')) {
    await replace(tables.settings, read('settings', singleCodec(settingsSchema, setup.defaults)));
  }
  for (const [key, value] of former) if (key.startsWith('setAside:')) await setup.values.set({ key, value });
  if (wasListLost) await noteDamage(session, 'drafts');
  for (const [key, value] of damaged) {
    await setup.values.set({ key: setAsideKey(key, 'format1'), value });
    await noteDamage(session, key, value);
  }
  if (drafts.length > 0) await addToList(tables, migrateDrafts(drafts, settled));
  if (ids.size > 0) await tables.migrated.write([...new Set([...migrated, ...ids])]);
}
