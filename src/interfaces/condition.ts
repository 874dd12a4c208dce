import * as v from 'valibot';
import { waiverSchema, type Waiver } from './draft';

/** The id of the fixed first person, and the name of the list that holds only them. */
export const APPLICANT = 'applicant';

/** One list question, or several whose entries are taken together. */
export type ListRef = string | string[];

export type FactCondition = { questionId: string } & (
  | { equals: string }
  | { oneOf: string[] }
  | { above: number }
  | { underAmount: string }
  | { filled: true }
  | { waived: Waiver }
  | { age: { from?: number; under?: number } }
  | { pastAge: string }
  | { picksEntry: true }
);

export type Condition =
  | FactCondition
  | { isApplicant: true }
  | { isFirstEntry: true }
  | { entryOf: string }
  | { pickedBy: string }
  | { is: string }
  | { all: Condition[] }
  | { any: Condition[] }
  | { not: Condition }
  | { some: ListRef; where?: Condition[]; atLeast?: number }
  | { for: string; where: Condition[] };

export const listRefSchema = v.union([v.string(), v.array(v.string())]);

const questionId = v.string();

const conditionSchema: v.GenericSchema<Condition> = v.lazy(() =>
  v.union([
    v.strictObject({ questionId, equals: v.string() }),
    v.strictObject({ questionId, oneOf: v.array(v.string()) }),
    v.strictObject({ questionId, above: v.number() }),
    v.strictObject({ questionId, underAmount: v.string() }),
    v.strictObject({ questionId, filled: v.literal(true) }),
    v.strictObject({ questionId, waived: waiverSchema }),
    v.strictObject({
      questionId,
      age: v.strictObject({ from: v.optional(v.number()), under: v.optional(v.number()) }),
    }),
    v.strictObject({ questionId, pastAge: v.string() }),
    v.strictObject({ questionId, picksEntry: v.literal(true) }),
    v.strictObject({ isApplicant: v.literal(true) }),
    v.strictObject({ isFirstEntry: v.literal(true) }),
    v.strictObject({ entryOf: v.string() }),
    v.strictObject({ pickedBy: questionId }),
    v.strictObject({ is: v.string() }),
    v.strictObject({ all: conditionsSchema }),
    v.strictObject({ any: conditionsSchema }),
    v.strictObject({ not: conditionSchema }),
    v.strictObject({ some: listRefSchema, where: v.optional(conditionsSchema), atLeast: v.optional(v.number()) }),
    v.strictObject({ for: v.string(), where: conditionsSchema }),
  ]),
);

export const conditionsSchema = v.array(conditionSchema);

/** What repeats for the entries of a list and applies only under conditions. */
export const repeatEntries = { forEach: v.optional(listRefSchema), showIf: v.optional(conditionsSchema) };

export interface Repeat {
  forEach?: ListRef;
  showIf?: Condition[];
}
