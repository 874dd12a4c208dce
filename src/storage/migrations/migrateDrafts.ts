import * as v from 'valibot';
import { draftSchema, type DraftWithAnswers } from '../../interfaces/draft';
import type { FormerDraft } from './formerDraft';
import { joinHouseholds } from './joinHouseholds';
import { migrateDraft } from './migrateDraft';

/** Brings drafts of format 1, from the store or a backup file, into this format. `settled` are those already in it. */
export function migrateDrafts(former: FormerDraft[], settled: DraftWithAnswers[]): DraftWithAnswers[] {
  const joined = joinHouseholds(former.map(migrateDraft), settled);
  return joined.map(({ draft, answers }) => ({
    draft: v.parse(draftSchema, {
      ...draft,
      reviewed: draft.takenOverFrom ? true : draft.reviewed,
      // The questions have changed, so the figure is worked out anew.
      progress: draft.status === 'complete' ? 100 : undefined,
    }),
    answers,
  }));
}
