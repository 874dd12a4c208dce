import type { FormDraft } from '../../interfaces/draft';
import type { Household } from '../../interfaces/household';

/** The households that the drafts form, last edited first. */
export function householdsOf(drafts: readonly FormDraft[]): Household[] {
  const households = new Map<string, Household>();
  for (const draft of [...drafts].reverse().sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))) {
    const { householdId: id, applicantName } = draft;
    const household = households.get(id);
    if (!household) households.set(id, { id, applicantName, drafts: [draft] });
    else {
      household.drafts.push(draft);
      household.applicantName ??= applicantName;
    }
  }
  return [...households.values()];
}
