import type { DraftWithAnswers } from '../../interfaces/draft';
import { nameApplicant } from '../content/migrations/applicant';
import { markAssumptions } from '../content/migrations/assumptions';
import { migrateHome } from '../content/migrations/home';
import { migrateMoney } from '../content/migrations/money';
import { leaveEksToHand } from '../content/migrations/money/eks';
import { migratePeople } from '../content/migrations/people';
import { editDraft } from './draftEditor';

/** Every form of 1.0.0 had version 1; the migrations lead to its version 2. */
const MIGRATED_VERSION = 2;

/** Puts the answers of a draft in format 1 under the facts of format 2. */
export function migrateDraft(before: DraftWithAnswers): DraftWithAnswers {
  if (before.draft.templateVersion >= MIGRATED_VERSION) return before;
  const { draft, answers } = editDraft(before, [
    markAssumptions,
    migrateHome,
    migratePeople,
    migrateMoney,
    leaveEksToHand,
    nameApplicant,
  ]);
  return { draft: { ...draft, templateVersion: MIGRATED_VERSION }, answers };
}
