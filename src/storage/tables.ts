import { lruMemoize } from 'reselect';
import * as v from 'valibot';
import { documentSchema, type StoredDocument } from '../interfaces/document';
import { draftSchema } from '../interfaces/draft';
import { settingsSchema, type Settings } from '../interfaces/settings';
import { answersCodec, draftsCodec, listCodec, singleCodec } from './codecs';
import { ignoreIfFull } from './errors';
import { createRecord, type RecordOptions, type StoredRecord } from './records';

export const FORMAT_VERSION = 2;

export const answersKey = (draftId: string): string => `answers:${draftId}`;
/** The draft that a key belongs to, if any. */
export const draftIdIn = (key: string): string | undefined => /^(?:answers|draft):(.+)/.exec(key)?.[1];
export const documentFileName = (householdId: string, documentId: string): string => `${householdId}.${documentId}`;

const damageSchema = v.object({ key: v.string(), isKeyLost: v.boolean() });
export type Damage = v.InferOutput<typeof damageSchema>;

const transitSchema = v.object({
  householdId: v.string(),
  draftId: v.optional(v.string()),
  documentId: v.optional(v.string()),
});
export type Transit = v.InferOutput<typeof transitSchema>;

/** A household's documents, with a copy that makes up for a list that is damaged or missing. */
function documentList(options: RecordOptions, householdId: string) {
  const codec = listCodec(documentSchema);
  const copy = createRecord(options, `documentsCopy:${householdId}`, codec);
  const list = createRecord(options, `documents:${householdId}`, {
    ...codec,
    repair: async (kept) => [...kept, ...(await copy.read()).filter(({ id }) => !kept.some((one) => one.id === id))],
  });
  return {
    async read() {
      const documents = await list.read();
      return documents === codec.empty ? copy.read() : documents;
    },
    // The copy goes first, so that it never holds a document whose deletion was confirmed.
    async write(documents) {
      await copy.read();
      await copy.write(documents).catch(ignoreIfFull);
      await list.write(documents);
    },
    async remove(keys) {
      await copy.remove(keys);
      await list.remove(keys);
    },
  } satisfies StoredRecord<StoredDocument[]>;
}

export type Tables = ReturnType<typeof createTables>;

/** Every key of the stored format; docs/storage.md describes them. */
export function createTables(options: RecordOptions, defaults: Settings) {
  const recent = <Value>(record: (id: string) => StoredRecord<Value>) => lruMemoize(record, { maxSize: 8 });
  const copyCodec = singleCodec(v.nullable(draftSchema), null);
  return {
    formatVersion: createRecord(options, 'formatVersion', singleCodec(v.number(), FORMAT_VERSION)),
    settings: createRecord(options, 'settings', singleCodec(settingsSchema, defaults)),
    drafts: createRecord(options, 'drafts', draftsCodec),
    /** The last good copy of a draft's line in the list. */
    draftCopy: recent((draftId) => createRecord(options, `draft:${draftId}`, copyCodec)),
    answers: recent((draftId) => createRecord(options, answersKey(draftId), answersCodec)),
    documents: recent((householdId) => documentList(options, householdId)),
    /** What is being added or deleted. Whichever of it is not in its list must leave nothing behind. */
    inTransit: createRecord(options, 'inTransit', listCodec(transitSchema)),
    /** Damage that the user has not dismissed yet. */
    damage: createRecord({ ...options, onDamage: () => Promise.resolve() }, 'damage', listCodec(damageSchema)),
    /** The ids of the drafts that came from format 1, so that none comes twice. */
    migrated: createRecord(options, 'migrated', listCodec(v.string())),
  };
}
