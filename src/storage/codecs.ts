import * as v from 'valibot';
import { answerSchema, draftSchema, type FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import { indexAnswers, listAnswers } from '../utils/form/answers';
import type { Codec } from './records';

function parse(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

/** The whole records of an array that was cut off. Each of ours begins with its id; inside a text that quote is escaped. */
const beforeTheCut = (raw: string): unknown =>
  parse(`${raw}]`) ?? parse(`${raw.slice(0, raw.lastIndexOf('},{"id":') + 1)}]`);

export function singleCodec<Value>(schema: v.GenericSchema<unknown, Value>, empty: Value): Codec<Value> {
  return {
    empty,
    encode: (value) => JSON.stringify(value),
    decode(raw) {
      const result = v.safeParse(schema, parse(raw));
      return { value: result.success ? result.output : empty, intact: result.success };
    },
  };
}

/** An array, of which the good records are kept beside a bad one and before a cut. */
export function listCodec<Item>(schema: v.GenericSchema<Item>): Codec<Item[]> {
  return {
    empty: [],
    encode: (items) => JSON.stringify(items),
    decode(raw) {
      const whole = parse(raw);
      const data = whole ?? beforeTheCut(raw);
      if (!Array.isArray(data)) return { value: [], intact: false };
      const value = data.filter((item): item is Item => v.is(schema, item));
      return { value, intact: data === whole && value.length === data.length };
    },
  };
}

/** A draft that is stored without a household is one of its own. */
export const storedDraftSchema = v.partial(draftSchema, ['householdId']);
export const withHousehold = <Stored extends v.InferOutput<typeof storedDraftSchema>>(draft: Stored) => ({
  ...draft,
  householdId: draft.householdId ?? draft.id,
});

export const draftsCodec: Codec<FormDraft[]> = {
  empty: [],
  encode: (drafts) => JSON.stringify(drafts),
  decode(raw) {
    const { value, intact } = listCodec(storedDraftSchema).decode(raw);
    return { value: value.map(withHousehold), intact };
  },
};

export const answersCodec: Codec<AnswerIndex> = {
  empty: new Map(),
  encode: (index) => JSON.stringify(listAnswers(index)),
  decode(raw) {
    const { value, intact } = listCodec(answerSchema).decode(raw);
    return { value: indexAnswers(value), intact };
  },
};
