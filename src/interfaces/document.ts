import * as v from 'valibot';

export const LARGEST_DOCUMENT_MB = 25;
export const MAX_HOUSEHOLD_PAGES = 300;
/** So that a household always fits into one backup file. */
export const LARGEST_HOUSEHOLD_MB = 250;

/** What is known about a household's file without reading it. */
export const documentSchema = v.object({
  id: v.string(),
  householdId: v.string(),
  kind: v.picklist(['proof', 'letter', 'package', 'receipt']),
  /** What it is for, such as a line of the checklist. The pages of one thing share it. */
  purpose: v.string(),
  /** Its place among the documents of the same purpose. */
  order: v.number(),
  /** The media type, such as `image/jpeg`. */
  type: v.string(),
  size: v.number(),
  pages: v.number(),
  createdAt: v.string(),
  /** Set if it belongs to one draft alone and goes with it, as a package does. A proof serves them all. */
  draftId: v.optional(v.string()),
  /** The day that it bears. */
  date: v.optional(v.string()),
  name: v.optional(v.string()),
  details: v.optional(v.record(v.string(), v.union([v.string(), v.number(), v.boolean()]))),
});
export type StoredDocument = v.InferOutput<typeof documentSchema>;

/** What may change about a stored document. Its content never does. */
export type DocumentLabel = Pick<
  StoredDocument,
  'kind' | 'purpose' | 'order' | 'draftId' | 'date' | 'name' | 'details'
>;

/** Without an `order` it comes last, and without `pages` it has one. Only an import gives `id` and `createdAt`. */
export interface NewDocument
  extends Omit<DocumentLabel, 'order'>, Partial<Pick<StoredDocument, 'order' | 'pages' | 'id' | 'createdAt'>> {
  content: Blob;
}
