import { lruMemoize } from 'reselect';
import * as v from 'valibot';
import type { FormDraft } from '../interfaces/draft';
import { settingsSchema, type Settings } from '../interfaces/settings';
import { answersCodec, draftsCodec, listCodec, singleCodec } from './codecs';
import { createRecord, type RecordOptions, type StoredRecord } from './records';

export const FORMAT_VERSION = 1;

const answersKey = (draftId: string): string => `answers:${draftId}`;

function draftList(options: RecordOptions): Omit<StoredRecord<FormDraft[]>, 'remove'> {
  const lastGood = createRecord(options, 'drafts:lastGood', draftsCodec);
  const list = createRecord<FormDraft[]>(options, 'drafts', {
    ...draftsCodec,
    repair: async (kept) => [
      ...kept,
      ...(await lastGood.read()).filter(({ id }) => !kept.some((draft) => draft.id === id)),
    ],
  });
  return {
    read: () => list.read(),
    // The copy goes first, so that it never holds a draft whose deletion was confirmed.
    async write(drafts) {
      await lastGood.read();
      await lastGood.write(drafts);
      await list.write(drafts);
    },
  };
}

export type Tables = ReturnType<typeof createTables>;

/** Every key of the stored format; docs/storage.md describes them. */
export function createTables(options: RecordOptions, defaults: Settings) {
  return {
    formatVersion: createRecord(options, 'formatVersion', singleCodec(v.number(), FORMAT_VERSION)),
    settings: createRecord(options, 'settings', singleCodec(settingsSchema, defaults)),
    drafts: draftList(options),
    /** Drafts that are being added or deleted. Whichever of them is not in the list must leave no answers. */
    inTransit: createRecord(options, 'inTransit', listCodec(v.string())),
    answers: lruMemoize((draftId: string) => createRecord(options, answersKey(draftId), answersCodec), { maxSize: 3 }),
  };
}
