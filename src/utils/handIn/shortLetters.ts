import type { FormDraft } from '../../interfaces/draft';

/** Whether the form that a short letter announced has been handed in since. */
export const isFollowedUp = ({ householdId, shortLetter, handedInOn = '' }: FormDraft, drafts: readonly FormDraft[]) =>
  drafts.some(
    (one) =>
      one.householdId === householdId &&
      one.templateId === shortLetter?.formId &&
      one.handedInOn !== undefined &&
      one.handedInOn >= handedInOn,
  );

/** When the household first announced this application by a short letter that still waits for its form. */
export function shortLetterDay(
  { householdId, templateId }: Pick<FormDraft, 'householdId' | 'templateId'>,
  drafts: readonly FormDraft[],
) {
  const [first] = drafts
    .filter((one) => one.householdId === householdId && one.shortLetter?.formId === templateId)
    .flatMap((letter) => (isFollowedUp(letter, drafts) ? [] : (letter.handedInOn ?? [])))
    .sort();
  return first;
}
