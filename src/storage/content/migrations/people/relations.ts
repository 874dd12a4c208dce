import { APPLICANT } from '../../../../interfaces/condition';
import type { DraftEditor } from '../../../../interfaces/migration';

const PICKS = ['formerSpouse', 'babyFather', 'absentParent'];
const SPOUSE_BY_STATUS: Record<string, string> = { married: 'spouse', registeredPartnership: 'registeredPartner' };

/** Format 1 did not ask who an absent person is. It follows from whoever named them, and as what; until someone has, it is asked. */
export function relationOfAbsent(draft: DraftEditor, entryId: string): string | undefined {
  if (PICKS.every((id) => draft.holders(id).length === 0)) return undefined;
  const namedBy = (...questionIds: string[]) =>
    questionIds.flatMap((id) =>
      draft
        .holders(id)
        .filter((holder) => draft.value(id, holder) === entryId)
        .map((holder) => (holder === APPLICANT ? APPLICANT : draft.value('relation', holder))),
    );
  const [spouseOf, parentOf] = [namedBy('formerSpouse'), namedBy('absentParent', 'remainingParent')];
  if (spouseOf.includes(APPLICANT) && draft.value('maritalStatus', APPLICANT) !== 'single') return 'formerSpouse';
  if (spouseOf.includes('partner')) return 'partnersFormerSpouse';
  if (parentOf.includes(APPLICANT)) return 'parent';
  const isChildsParent = parentOf.length > 0 && parentOf.every((of) => of === 'child' || of === 'partnersChild');
  return isChildsParent ? 'otherParent' : 'other';
}

/** Who the spouse of someone's latest or an earlier marriage is to the applicant. */
export function relationOfSpouse(draft: DraftEditor, person: string, isLatest: boolean): string {
  const status = draft.value('maritalStatus', person) ?? 'single';
  const relations = draft.values('people').map((entryId) => draft.value('relation', entryId));
  if (status === 'single') return 'other';
  if (person !== APPLICANT) return draft.values('people').includes(person) ? 'partnersFormerSpouse' : 'other';
  const livesWithSpouse = Object.values(SPOUSE_BY_STATUS).some((relation) => relations.includes(relation));
  return (isLatest && !livesWithSpouse && SPOUSE_BY_STATUS[status]) || 'formerSpouse';
}
