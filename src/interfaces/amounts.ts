import * as v from 'valibot';

/** One amount, or a row of a statute's table, such as one amount for each size of household. */
const valueSchema = v.union([v.number(), v.array(v.number())]);

/** The legal amounts, each with its source and its values by the first day on which they applied. */
export const amountsSchema = v.strictObject({
  /** The latest year whose amounts are confirmed. */
  year: v.number(),
  amounts: v.record(
    v.string(),
    v.strictObject({ source: v.string(), from: v.record(v.pipe(v.string(), v.isoDate()), valueSchema) }),
  ),
});
export type Amounts = v.InferOutput<typeof amountsSchema>;
