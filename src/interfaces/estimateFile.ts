import * as v from 'valibot';
import { conditionsSchema } from './condition';

/**
 * A total of answers: one question, or that question of each entry of a list that passes `where`. `upTo` names the
 * yearly amount that each answer counts for at most.
 */
const sumSchema = v.array(
  v.strictObject({
    questionId: v.string(),
    over: v.optional(v.string()),
    where: v.optional(conditionsSchema),
    upTo: v.optional(v.string()),
  }),
);
export type AnswerSum = v.InferOutput<typeof sumSchema>;

const remarksSchema = v.array(v.strictObject({ id: v.string(), showIf: conditionsSchema }));

const each = <const Key extends string, Schema extends v.GenericSchema>(keys: Key[], schema: Schema) =>
  v.strictObject(v.entriesFromList(keys, schema));

/** `content/estimate.json`: how the estimate's answers become a `Family`. */
export const estimateFileSchema = v.strictObject({
  people: v.string(),
  birthDate: v.string(),
  dueDate: v.string(),
  town: v.string(),
  period: v.strictObject({ questionId: v.string(), timesAYear: v.record(v.string(), v.number()) }),
  jobs: each(['list', 'gross', 'net', 'tickets', 'kilometres', 'daysAWeek'], v.string()),
  person: each(
    [
      'adult',
      'child',
      'getsKindergeld',
      'inEducation',
      'hasLeftSchool',
      'pregnant',
      'inWorkshop',
      'markG',
      'reducedCapacity',
      'severelyDisabled',
      'grundrenteYears',
      'paysTax',
      'paysHealth',
      'paysPension',
    ],
    conditionsSchema,
  ),
  income: each(
    [
      'profit',
      'pensionGross',
      'pensionNet',
      'extraPensionGross',
      'extraPensionNet',
      'unemploymentBenefit',
      'maintenance',
      'orphansPension',
      'maintenanceAdvance',
      'maintenancePaid',
      'untitledMaintenance',
      'otherWorkCosts',
      'otherIncome',
    ],
    sumSchema,
  ),
  home: each(['withoutHeating', 'withHeating', 'heating', 'repayments'], sumSchema),
  household: each(['hotWaterInFlat', 'isRetired', 'mayGetAdvance'], conditionsSchema),
  /** Where the rules do not reach, so that no number is given. */
  outOfReach: remarksSchema,
  /** What could raise an amount. */
  notCounted: remarksSchema,
  notes: remarksSchema,
  /** The benefits' German names, with soft hyphens for a narrow column. */
  names: v.record(v.string(), v.string()),
});
export type EstimateFile = v.InferOutput<typeof estimateFileSchema>;
