import * as v from 'valibot';

export const ARRIVALS = ['post', 'served', 'portal'] as const;

export const REMEDIES = ['widerspruch', 'einspruch', 'klage', 'unknown'] as const;

/** What the user has read off a letter. Days are YYYY-MM-DD. */
export const receivedSchema = v.object({
  kind: v.string(),
  sender: v.optional(v.string()),
  date: v.string(),
  /** `served` is a yellow envelope, or handing over in person. */
  arrival: v.optional(v.picklist(ARRIVALS)),
  /** The day on the yellow envelope, or the day it was put into the portal. */
  arrivedOn: v.optional(v.string()),
  /** What its Rechtsbehelfsbelehrung names. Every decision has one, and no other letter. */
  remedy: v.optional(v.picklist(REMEDIES)),
  printedDay: v.optional(v.string()),
  /** Of an appointment, as HH:mm. */
  time: v.optional(v.string()),
});
export type Received = v.InferOutput<typeof receivedSchema>;

const ids = v.array(v.string());

/** Its texts are `letterKinds.<id>.title`, `.means` and `.ifNothing`. */
export const letterKindSchema = v.strictObject({
  id: v.string(),
  group: v.picklist(['decision', 'request', 'urgent', 'other']),
  /** German words of its heading. The first names a kept letter. */
  words: ids,
  /** Further words that only the search knows. */
  alsoFoundBy: v.optional(ids),
  /** Its heading quotes the decision that may follow, so its own words count more. */
  quotesOthers: v.optional(v.boolean()),
  deadline: v.picklist(['month', 'printed', 'appointment']),
  /** Who may have sent it. Without the list, any office; with an empty one, no office. */
  senders: v.optional(ids),
  /** Where the kind itself settles it. */
  remedy: v.optional(v.picklist(REMEDIES)),
  adviceFirst: v.optional(v.boolean()),
  namesAwardEnd: v.optional(v.boolean()),
  /** Templates of letters. Handing in one of `answers` ends the deadline; one of `helps` does not. */
  answers: v.optional(ids),
  helps: v.optional(ids),
});
export type LetterKind = v.InferOutput<typeof letterKindSchema>;

const senderSchema = v.strictObject({
  id: v.string(),
  /** German, as on its letters. Without one it is "another office". */
  name: v.optional(v.string()),
  office: v.optional(v.string()),
  /** The applications that it decides on. The first says what renews its awards. */
  forms: ids,
  /** The code of procedure for objections to its decisions. */
  law: v.picklist(['sgg', 'vwgo', 'ao']),
  /** Whether a decision that has become final can be reviewed. */
  reviews: v.optional(v.boolean()),
});
export type Sender = v.InferOutput<typeof senderSchema>;

export const correspondenceSchema = v.strictObject({
  /** Templates of letters. */
  replies: v.strictObject({ widerspruch: v.string(), einspruch: v.string(), review: v.string(), chaser: v.string() }),
  /**
   * The letters that are chased after so many months, with the chaser's word for each. The wait ends with the office's
   * next letter of the kind `decidedBy`, or else of one that is `deciding`.
   */
  awaited: v.record(
    v.string(),
    v.strictObject({ about: v.string(), months: v.number(), decidedBy: v.optional(v.string()) }),
  ),
  /** Kinds of letter that decide on an application. A penalty or a demand to repay does not. */
  deciding: ids,
  /** Kinds of letter that need no answer, so that their last day passes without a warning. */
  lapsing: ids,
  senders: v.array(senderSchema),
});
export type Correspondence = v.InferOutput<typeof correspondenceSchema>;
