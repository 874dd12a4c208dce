import { weakMapMemoize } from 'reselect';
import * as v from 'valibot';
import { answerSchema, draftSchema, type Answer, type FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import { indexAnswers } from '../utils/form/answers';
import type { Codec } from './records';

export function singleCodec<Value>(schema: v.GenericSchema<unknown, Value>, empty: Value): Codec<Value> {
  return {
    empty,
    encode: (value) => JSON.stringify(value),
    decode(data) {
      const result = v.safeParse(schema, data);
      return { value: result.success ? result.output : empty, intact: result.success };
    },
  };
}

/** An array, of which the good records are kept beside a bad one. */
export function listCodec<Item>(schema: v.GenericSchema<Item>): Codec<Item[]> {
  return {
    empty: [],
    encode: (items) => JSON.stringify(items),
    decode(data) {
      if (!Array.isArray(data)) return { value: [], intact: false };
      const value = data.filter((item): item is Item => v.is(schema, item));
      return { value, intact: value.length === data.length };
    },
  };
}

// A save changes one draft, and writes the list twice.
const draftJson = weakMapMemoize((draft: FormDraft) => JSON.stringify(draft));

export const draftsCodec: Codec<FormDraft[]> = {
  ...listCodec(draftSchema),
  encode: (drafts) => `[${drafts.map((draft) => draftJson(draft)).join(',')}]`,
};

// A save changes one person's answers, so the others' JSON is reused.
const entryJson = weakMapMemoize((entry: ReadonlyMap<string, Answer>) =>
  JSON.stringify([...entry.values()]).slice(1, -1),
);

export const answersCodec: Codec<AnswerIndex> = {
  empty: new Map(),
  encode: (index) =>
    `[${[...index.values()]
      .map((entry) => entryJson(entry))
      .filter(Boolean)
      .join(',')}]`,
  decode(data) {
    const { value, intact } = listCodec(answerSchema).decode(data);
    return { value: indexAnswers(value), intact };
  },
};
