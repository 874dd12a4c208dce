import { useEffect, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { content } from '../../storage/bundledContent';
import { afterFirstFrame } from '../../ui/afterFirstFrame';
import { isRecord } from '../../utils/dates/draftDay';
import { evaluate } from '../../utils/form/evaluate';
import { selectProgress } from '../../utils/form/selectors';
import { useToday } from './useToday';

export interface Standing {
  progress?: number;
  isComplete: boolean;
}

/**
 * How far a draft is today, for a list. The stored figure shows at once. It is worked out where there is none, and for
 * a complete draft, in which a birthday or a new edition may have opened a question. Nothing is written.
 */
export function useStanding(draft: FormDraft): Standing {
  const today = useToday();
  const [worked, setWorked] = useState<{ key: string; progress: number }>();
  const { id, templateId, status, updatedAt } = draft;
  const isInDoubt = draft.progress === undefined || (status === 'complete' && !isRecord(draft));
  const key = [id, status, updatedAt, today].join();
  useEffect(() => {
    if (!isInDoubt) return;
    return afterFirstFrame(() => {
      Promise.all([content.template(templateId), userData.readAnswers(id)]).then(
        ([template, answers]) => setWorked({ key, progress: selectProgress(evaluate(template, answers, today)) }),
        () => undefined,
      );
    });
  }, [isInDoubt, key, id, templateId, today]);
  if (isRecord(draft)) return { progress: 100, isComplete: true };
  const progress = isInDoubt && worked?.key === key ? worked.progress : draft.progress;
  return { progress, isComplete: status === 'complete' && (progress ?? 100) === 100 };
}
