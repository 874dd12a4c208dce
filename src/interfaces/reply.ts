import * as v from 'valibot';
import { conditionsSchema, repeatEntries } from './condition';
import { valueRuleSchema } from './paper';

export const LETTER_GROUPS = ['decision', 'answer', 'money', 'home', 'change'] as const;
export type LetterGroup = (typeof LETTER_GROUPS)[number];

const ids = v.array(v.string());
const flag = v.optional(v.literal(true));

/** Its wording is the text `paragraphs.<id>`, of which the German is sent. */
const paragraphSchema = v.strictObject({
  ...repeatEntries,
  id: v.string(),
  /** For the text's placeholders. */
  values: v.optional(v.record(v.string(), valueRuleSchema)),
  /** Questions whose answers follow, each on a line under its label. */
  details: v.optional(ids),
  /** It is a further line of the paragraph before it. */
  continues: flag,
});
export type ParagraphRule = v.InferOutput<typeof paragraphSchema>;

/** What makes a template a letter. */
export const letterRulesSchema = v.strictObject({
  /** In German. It names the file, and is the subject unless there is one. */
  title: v.string(),
  subject: v.optional(valueRuleSchema),
  paragraphs: v.array(paragraphSchema),
  /** What the letter cannot do: the texts `letterLimits.<id>`. */
  limits: v.array(v.strictObject({ id: v.string(), showIf: v.optional(conditionsSchema) })),
  /** Who signs beside the applicant; the id is the role. */
  signers: v.optional(v.array(v.strictObject({ ...repeatEntries, id: v.string() }))),
  /** The question that takes the date which another page starts the letter with. */
  dateIn: v.optional(v.string()),
  /** The question that takes what that page says the letter is about. */
  aboutIn: v.optional(v.string()),
  /** It does not go to the office whose letter gave rise to it. */
  answersAnotherOffice: flag,
  /** One entry makes a notice for each office. */
  toEachOffice: flag,
  /** Known facts that are what has changed: shown on their screen with their entries, or asked with empty fields. */
  asksAgain: v.optional(ids),
  asksAfresh: v.optional(ids),
  /** The question that says from which day that change is true. Until then the household knows what was before. */
  holdsFrom: v.optional(v.string()),
  asksForReceipt: flag,
  /** Its text says that each of its proofs is enclosed. */
  namesEnclosures: flag,
  needsAdvice: flag,
});

/** `content/letters.json`: what all letters share. */
export const lettersFileSchema = v.strictObject({
  officeIn: v.string(),
  fileNumberIn: v.string(),
  /** By office, the question that takes the place of `fileNumberIn`, and whose answer is remembered. */
  fileNumberAt: v.record(v.string(), v.string()),
  /** The numbers by which an office finds the case. They belong to one office, so notices never share a change to them. */
  references: v.array(v.strictObject({ caption: v.string(), questionId: v.string() })),
  /** Applications that people look for among the letters. `about` is a text. */
  relatedForms: v.array(v.strictObject({ id: v.string(), group: v.picklist(LETTER_GROUPS), about: v.string() })),
  noMoney: v.strictObject({
    /** The form whose short letter serves someone who has not applied. */
    applyWith: v.string(),
    /** By letter: the forms that it can follow. */
    letters: v.record(v.string(), ids),
  }),
});
export type LettersFile = v.InferOutput<typeof lettersFileSchema>;

/** What a new letter is begun with. Days are YYYY-MM-DD. */
export interface LetterStart {
  householdId?: string;
  /** An office's id. */
  office?: string;
  /** The date of the letter that is answered, or of the application that is meant. */
  date?: string;
  /** An option of the letter's `aboutIn` question. */
  about?: string;
  fileNumber?: string;
  /** The last day for the letter. */
  dueOn?: string;
  /** The received letter that it answers. */
  replyTo?: string;
}
