import * as v from 'valibot';
import { LETTER_GROUPS } from './reply';
import { BENEFITS } from './template';

const benefit = v.picklist(BENEFITS);

export const catalogSchema = v.strictObject({
  version: v.string(),
  guideId: v.string(),
  forms: v.array(
    v.strictObject({
      id: v.string(),
      benefit,
      title: v.optional(v.string()),
      renewsWith: v.optional(v.string()),
      /** What to have at hand; each is the text `atHand.<id>`. */
      atHand: v.optional(v.array(v.string())),
    }),
  ),
  letters: v.array(v.strictObject({ id: v.string(), group: v.picklist(LETTER_GROUPS) })),
});
export type Catalog = v.InferOutput<typeof catalogSchema>;

/** Its description is the text `sources.<id>`. */
export const sourceSchema = v.strictObject({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['authority', 'portal', 'organisation']),
  url: v.pipe(v.string(), v.url()),
  freeAdvice: v.optional(v.boolean()),
});
export type Source = v.InferOutput<typeof sourceSchema>;

/** `body` names the texts `topics.<id>.<part>.heading` and `.text`. The first source is the official website. */
export const topicSchema = v.strictObject({
  id: benefit,
  body: v.array(v.string()),
  sourceIds: v.array(v.string()),
  checkedOn: v.string(),
});
export type InfoTopic = v.InferOutput<typeof topicSchema>;

/** Explained by the text `glossary.<id>`. `spellings` are further forms in which the term appears in texts. */
export const termSchema = v.strictObject({
  id: v.string(),
  term: v.string(),
  spellings: v.optional(v.array(v.string())),
});
export type GlossaryTerm = v.InferOutput<typeof termSchema>;
