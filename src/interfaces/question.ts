import * as v from 'valibot';
import { conditionsSchema, listRefSchema } from './condition';
import { waiverSchema } from './draft';
import { rulesSchema } from './rule';

/** The value of a tick-all question with nothing ticked, and of a list with no entries. */
export const NONE = 'none';

const formatSchema = v.picklist([
  'name',
  'street',
  'longText',
  'reference',
  'iban',
  'bic',
  'taxId',
  'pensionNumber',
  'childBenefitNumber',
  'postcode',
  'phone',
  'email',
  'country',
  'nationality',
  'whole',
  'birthDate',
  'month',
]);
export type Format = v.InferOutput<typeof formatSchema>;

const pictureSchema = v.picklist(['taxId', 'pensionNumber', 'iban', 'bgNumber', 'permit']);
export type PictureName = v.InferOutput<typeof pictureSchema>;

/** A fact, as the question library defines it. */
export const factSchema = v.strictObject({
  type: v.picklist(['yesno', 'choice', 'text', 'number', 'date', 'currency', 'multi', 'list']),
  label: v.optional(v.string()),
  help: v.optional(v.string()),
  options: v.optional(v.array(v.union([v.string(), v.strictObject({ value: v.string(), label: v.string() })]))),
  optionsFrom: v.optional(
    v.strictObject({ list: listRefSchema, where: v.optional(conditionsSchema), notSelf: v.optional(v.boolean()) }),
  ),
  /** Takes the options of a tick-all fact, with their wording. With `ticked`, only the ticked ones are offered. */
  optionsOf: v.optional(v.strictObject({ questionId: v.string(), ticked: v.optional(v.boolean()) })),
  /** Options that unfold from one line, by the name of that line. */
  optionGroups: v.optional(v.record(v.string(), v.array(v.string()))),
  /** By option, the answer to another fact that says the same about the same person, for forms that ask it that way. */
  sameAs: v.optional(v.record(v.string(), v.strictObject({ questionId: v.string(), equals: v.string() }))),
  picture: v.optional(pictureSchema),
  default: v.optional(v.string()),
  min: v.optional(v.number()),
  max: v.optional(v.number()),
  maxLength: v.optional(v.number()),
  format: v.optional(formatSchema),
  allowFuture: v.optional(v.boolean()),
  waivers: v.optional(v.array(waiverSchema)),
  /** How long an answer holds: for good, for one application only or, if absent, until life changes. */
  lasts: v.optional(v.picklist(['always', 'never'])),
  atLeast: v.optional(v.string()),
  atMost: v.optional(v.string()),
  /** A list of which each form asks another part, so that known entries never spare its screen. */
  partial: v.optional(v.boolean()),
  /** It is counted from its application's day or period, so another application's answer corrects nothing. */
  dated: v.optional(v.literal(true)),
  /** A list whose new entries the answer must be given again for. */
  about: v.optional(v.string()),
  /** It holds whoever lives in the home, so it is not asked again for a new person. */
  impersonal: v.optional(v.literal(true)),
  /** An entry of this list goes with the only person who picked it, if these conditions hold for it. */
  onlyIfPicked: v.optional(v.union([v.literal(true), conditionsSchema])),
  /** The entries of a list for which these hold have left it, so the household no longer knows them. */
  endsIf: v.optional(conditionsSchema),
  includesApplicant: v.optional(v.boolean()),
  entryName: v.optional(v.array(v.string())),
});
export type FactDefinition = v.InferOutput<typeof factSchema>;

/** What a template adds when it asks a fact. */
export const askingSchema = v.strictObject({
  id: v.string(),
  /** Only for a question that no box reads; otherwise it follows from the boxes. */
  formFieldLabel: v.optional(v.string()),
  required: v.boolean(),
  showIf: v.optional(conditionsSchema),
  /** This form means the applicant's own value. While that answer is known, other forms hold someone else's. */
  anothersIf: v.optional(v.strictObject({ questionId: v.string(), equals: v.string() })),
  optionRules: v.optional(v.record(v.string(), v.strictObject({ showIf: v.optional(conditionsSchema) }))),
});
export type Asking = v.InferOutput<typeof askingSchema>;

export const libraryFileSchema = v.strictObject({
  questions: v.optional(v.record(v.string(), factSchema)),
  conditions: v.optional(v.record(v.string(), conditionsSchema)),
  rules: rulesSchema,
});
export type LibraryFile = v.InferOutput<typeof libraryFileSchema>;
