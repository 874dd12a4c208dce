import * as v from 'valibot';
import type { Answer, FormDraft } from '../../interfaces/draft';
import { storedDraftSchema } from '../codecs';

/** Format 1 had no households, but linked a draft to the one that it took its answers from. */
export const formerDraftSchema = v.object({
  ...storedDraftSchema.entries,
  takenOverFrom: v.optional(v.string()),
  isRenewal: v.optional(v.boolean()),
});

export interface FormerDraft {
  draft: FormDraft & v.InferOutput<typeof formerDraftSchema>;
  answers: Answer[];
}
