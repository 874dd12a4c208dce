import { useEffect, useMemo, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { EvaluatedDraft } from '../../interfaces/household';
import type { Interview } from '../../interfaces/interview';
import { readEvaluatedDrafts } from '../../storage/evaluatedDrafts';
import { newerAnswers } from '../../utils/household/newerAnswers';
import { useUserState } from '../state/useUserState';

/** Compares a draft with its household's others. The page does not wait for them; `retry` is there if they did not load. */
export function useNewerAnswers(draft: FormDraft, interview: Interview) {
  const { id, householdId } = draft;
  const { today } = interview;
  const edits = useUserState(({ drafts }) =>
    drafts.flatMap((one) => (one.householdId === householdId && one.id !== id ? one.updatedAt : [])).join(),
  );
  const [others, setOthers] = useState<EvaluatedDraft[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (edits && !hasFailed) readEvaluatedDrafts(householdId, today, id).then(setOthers, () => setHasFailed(true));
  }, [id, householdId, today, edits, hasFailed]);

  const newer = useMemo(
    () => (edits && others.length > 0 ? newerAnswers({ draft, interview }, others) : []),
    [draft, interview, others, edits],
  );
  return { newer, retry: hasFailed ? () => setHasFailed(false) : undefined };
}
