import * as v from 'valibot';
import { conditionsSchema, listRefSchema, repeatEntries, type Condition, type ListRef } from './condition';

/** Calendar months from the latest of the dates `from` to the earliest of `until`, within `count` of the first date. */
const monthsSchema = v.strictObject({ from: v.array(v.string()), until: v.array(v.string()), count: v.number() });
export type Months = v.InferOutput<typeof monthsSchema>;

/** How a box's text follows from the answers. A bare string is a question id. */
export type ValueRule =
  | string
  | { literal: string }
  | { questionId: string; map: Record<string, string> }
  | { questionId: string; as: 'month' | 'year' | 'compact' }
  | { join: ValueRule[]; with?: string }
  | { first: ValueRule[] }
  | { when: Condition[]; then: ValueRule; else?: ValueRule }
  | { for: string; value: ValueRule }
  | { each: ListRef; where?: Condition[]; value: ValueRule; with?: string; skip?: number; take?: number }
  | { count: ListRef; where?: Condition[] }
  | { sum: string[]; over?: ListRef; where?: Condition[]; inMonth?: string; times?: number | Months }
  | { add: string[]; subtract?: string[] }
  | { columnMonth: true }
  | { dayOf: string; day: 'first' | 'last'; monthsLater?: number }
  | { copyNumber: true }
  | { byHand: true };

const where = v.optional(conditionsSchema);
const separator = v.optional(v.string());
const count = v.optional(v.number());

export const valueRuleSchema: v.GenericSchema<ValueRule> = v.lazy(() =>
  v.union([
    v.string(),
    v.strictObject({ literal: v.string() }),
    v.strictObject({ questionId: v.string(), map: v.record(v.string(), v.string()) }),
    v.strictObject({ questionId: v.string(), as: v.picklist(['month', 'year', 'compact']) }),
    v.strictObject({ join: v.array(valueRuleSchema), with: separator }),
    v.strictObject({ first: v.array(valueRuleSchema) }),
    v.strictObject({ when: conditionsSchema, then: valueRuleSchema, else: v.optional(valueRuleSchema) }),
    v.strictObject({ for: v.string(), value: valueRuleSchema }),
    v.strictObject({ each: listRefSchema, where, value: valueRuleSchema, with: separator, skip: count, take: count }),
    v.strictObject({ count: listRefSchema, where }),
    v.strictObject({
      sum: v.array(v.string()),
      over: v.optional(listRefSchema),
      where,
      inMonth: v.optional(v.string()),
      times: v.optional(v.union([v.number(), monthsSchema])),
    }),
    v.strictObject({ add: v.array(v.string()), subtract: v.optional(v.array(v.string())) }),
    v.strictObject({ columnMonth: v.literal(true) }),
    v.strictObject({ dayOf: v.string(), day: v.picklist(['first', 'last']), monthsLater: count }),
    v.strictObject({ copyNumber: v.literal(true) }),
    v.strictObject({ byHand: v.literal(true) }),
  ]),
);

/** A PDF field name; in a table, one per row, with null where the name is not known. */
const perRowSchema = v.union([v.string(), v.array(v.nullable(v.string()))]);
export type PerRow = v.InferOutput<typeof perRowSchema>;

const field = v.optional(perRowSchema);
const edition = v.optional(v.string());
const box = { item: v.string(), caption: v.string(), showIf: where, edition };

const textBoxSchema = v.strictObject({
  ...box,
  text: valueRuleSchema,
  /** In a table of months, by which later boxes add this amount. */
  name: v.optional(v.string()),
  field,
  parts: v.optional(v.array(v.strictObject({ field: perRowSchema, length: v.number() }))),
});

const markSchema = v.strictObject({ field: perRowSchema, state: v.optional(perRowSchema) });

const yesNoBoxSchema = v.strictObject({
  ...box,
  yesNo: conditionsSchema,
  field,
  yes: v.optional(markSchema),
  no: v.optional(markSchema),
});

const tickBoxSchema = v.strictObject({
  ...box,
  ticks: v.array(
    v.strictObject({ caption: v.string(), when: conditionsSchema, field, state: v.optional(perRowSchema) }),
  ),
});

export type TextBox = v.InferOutput<typeof textBoxSchema>;
export type YesNoBox = v.InferOutput<typeof yesNoBoxSchema>;
export type TickBox = v.InferOutput<typeof tickBoxSchema>;

/** Boxes that share a condition, are read for another person, or form a table with `capacity` printed rows. */
export interface BoxGroup {
  showIf?: Condition[];
  /** Only this edition of the paper has them. */
  edition?: string;
  for?: string;
  rows?: ListRef;
  /** Leaves out the entry that the paper is about. */
  notSelf?: boolean;
  where?: Condition[];
  /** A table with a column for each of these months. */
  months?: Months;
  capacity?: number;
  boxes: Box[];
}

export type Box = TextBox | YesNoBox | TickBox | BoxGroup;

export const boxesSchema: v.GenericSchema<Box[]> = v.array(
  v.lazy((input) => {
    const has = (key: string) => typeof input === 'object' && input !== null && key in input;
    if (has('text')) return textBoxSchema;
    if (has('yesNo')) return yesNoBoxSchema;
    if (has('ticks')) return tickBoxSchema;
    return v.strictObject({
      showIf: where,
      edition,
      for: v.optional(v.string()),
      rows: v.optional(listRefSchema),
      notSelf: v.optional(v.boolean()),
      where,
      months: v.optional(monthsSchema),
      capacity: v.optional(v.number()),
      boxes: boxesSchema,
    });
  }),
);

const blankReasonSchema = v.picklist([
  'signature',
  'signatureDate',
  'recipient',
  'atSigning',
  'spareLine',
  'officeUse',
  'pairingUncertain',
  'button',
]);

export const paperFileSchema = v.strictObject({
  ...repeatEntries,
  id: v.string(),
  title: v.string(),
  /** What the paper calls itself in short, where that is not its id. */
  shortName: v.optional(v.string()),
  edition: v.string(),
  evidence: v.picklist(['seen', 'earlierEditionSeen', 'described', 'namedOnly', 'own']),
  url: v.optional(v.string()),
  /** Where these do not hold the form is not valid, and its boxes go into the app's own application under `ownTitle`. */
  officialIf: where,
  ownTitle: v.optional(v.string()),
  /** The form has a further signature, which no drawing on the screen supplies. */
  alsoSignedByHand: v.optional(v.literal(true)),
  blank: v.optional(v.record(blankReasonSchema, v.array(v.string()))),
});
export type PaperFile = v.InferOutput<typeof paperFileSchema>;

export interface Paper extends PaperFile {
  boxes: Box[];
}
