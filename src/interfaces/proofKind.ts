import * as v from 'valibot';

const proofKindSchema = v.strictObject({
  /** Another form's id for the same paper, under which its pages are kept. */
  sameAs: v.optional(v.string()),
  /** Which rule says what may be blacked out. */
  hiding: v.optional(v.picklist(['statement', 'identity', 'permit'])),
  /** Its pages must be recognisable as copies. */
  stamped: v.optional(v.literal(true)),
  /** It does not go out of date. */
  lasting: v.optional(v.literal(true)),
});
export type ProofKind = v.InferOutput<typeof proofKindSchema>;

/** `content/proofKinds.json`. A proof that it does not name has none of these traits. */
export const proofKindsSchema = v.strictObject({
  stamp: v.string(),
  currentForDays: v.number(),
  proofs: v.record(v.string(), proofKindSchema),
});
export type ProofKinds = v.InferOutput<typeof proofKindsSchema>;
