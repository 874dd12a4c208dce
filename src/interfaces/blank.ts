import * as v from 'valibot';

const fieldTypeSchema = v.picklist(['text', 'checkbox', 'radio', 'dropdown', 'button', 'signature']);
export type FieldType = v.InferOutput<typeof fieldTypeSchema>;

const recordedFieldSchema = v.strictObject({
  type: fieldTypeSchema,
  /** A radio's on-states or a dropdown's options. */
  states: v.optional(v.array(v.string())),
  /** A fingerprint of the tooltip. */
  tooltip: v.optional(v.string()),
  /** Recorded where the names are normalised: it is then part of a field's identity. */
  page: v.optional(v.number()),
  /** The page prints a cell for each character, though the field does not say so. */
  cells: v.optional(v.literal(true)),
});
export type RecordedField = v.InferOutput<typeof recordedFieldSchema>;

const renamesSchema = v.record(v.string(), v.string());

const editionSchema = v.strictObject({
  name: v.string(),
  /** As printed at the foot of the page, if anything is. */
  line: v.optional(v.string()),
  /** The file's SHA-256, or its beginning. */
  sha256: v.string(),
  pages: v.number(),
  /** Of each page's content, where the file was seen. */
  fingerprints: v.optional(v.array(v.string())),
  /** This edition's name for a field in `fields`, where it differs. */
  renamed: v.optional(renamesSchema),
  /** By field: this edition's name for a state in `fields`, where it differs. */
  states: v.optional(v.record(v.string(), renamesSchema)),
});
export type Edition = v.InferOutput<typeof editionSchema>;

const signerRoleSchema = v.picklist(['applicant', 'partner', 'guardian', 'other']);
export type SignerRole = v.InferOutput<typeof signerRoleSchema>;

/** A box that is drawn on the page, `gap` points to the right of its date field and `drop` points below its top. */
const signatureBoxSchema = v.strictObject({
  role: signerRoleSchema,
  dateField: v.string(),
  /** The date field is captioned "Ort, Datum". */
  withTown: v.optional(v.literal(true)),
  gap: v.number(),
  drop: v.optional(v.number()),
  width: v.number(),
  height: v.number(),
});
export type SignatureBox = v.InferOutput<typeof signatureBoxSchema>;

/** What is known of an official PDF. Written by `npm run blanks`. */
export const blankSchema = v.strictObject({
  id: v.string(),
  /** Where the PDF itself can be downloaded. */
  url: v.optional(v.string()),
  /** An office's blanks are downloaded together. */
  office: v.optional(v.string()),
  signatureBoxes: v.optional(v.array(signatureBoxSchema)),
  /** Where an annex asks for the date of the application. */
  applicationDateField: v.optional(v.string()),
  /** Where the paper asks for the office's own address. */
  recipientField: v.optional(v.string()),
  /** A caption inside the frame that only the office fills in. */
  officeCaption: v.optional(v.string()),
  /** How the printed edition line starts in every edition. */
  linePrefix: v.optional(v.string()),
  /** An edition printed as MM/YYYY that is older than this YYYY-MM asks other questions under the same field names. */
  outdatedBefore: v.optional(v.string()),
  /** The names are in lower case, with `_` for each space. */
  normalisedNames: v.optional(v.literal(true)),
  /** The editions whose field names are known. Boxes bind to the first. */
  editions: v.array(editionSchema),
  fields: v.record(v.string(), recordedFieldSchema),
});
export type BlankRecord = v.InferOutput<typeof blankSchema>;
