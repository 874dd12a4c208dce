import type { FormDraft } from '../../interfaces/draft';

/** How many proofs the office is waiting for. Once its award is noted, it has decided without them. */
export const owedCount = ({ sendings, awardEndsOn }: FormDraft): number =>
  awardEndsOn ? 0 : (sendings?.at(-1)?.owed.length ?? 0);

export const withNothingOwed = ({ sendings = [] }: FormDraft): Pick<FormDraft, 'sendings'> => ({
  sendings: sendings.map((one) => ({ ...one, owed: [] })),
});
