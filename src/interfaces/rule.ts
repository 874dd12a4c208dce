import * as v from 'valibot';
import { conditionsSchema } from './condition';

/** Stands for the current date in a comparison. */
export const TODAY = 'today';

/** Another answer of the same entry, or of the entry named by `for`. A date can be moved on by `years`, a month by `months`. */
const limitSchema = v.union([
  v.string(),
  v.strictObject({
    questionId: v.string(),
    for: v.optional(v.string()),
    years: v.optional(v.number()),
    months: v.optional(v.number()),
  }),
]);
export type Limit = v.InferOutput<typeof limitSchema>;

/** An answer to `at` is doubted when all the parts that are given hold for certain. */
const ruleSchema = v.strictObject({
  at: v.union([v.string(), v.array(v.string())]),
  when: v.optional(conditionsSchema),
  below: v.optional(limitSchema),
  above: v.optional(limitSchema),
  /** An earlier entry has the same answer. */
  repeated: v.optional(v.literal(true)),
  /** No entry of the list has picked one of the options that this question offers. */
  leavesOut: v.optional(v.string()),
  /** Options that `leavesOut` does not miss. */
  except: v.optional(v.array(v.string())),
  /** The application cannot be marked complete. */
  blocks: v.optional(v.literal(true)),
});
export type Rule = v.InferOutput<typeof ruleSchema>;

export const rulesSchema = v.optional(v.record(v.string(), ruleSchema));
