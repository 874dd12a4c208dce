import type { FormDraft } from '../../interfaces/draft';
import type { Interview } from '../../interfaces/interview';
import { ProgressBar } from '../../ui/ProgressBar';
import { selectDoubts } from '../../utils/form/doubts';
import { selectProgress } from '../../utils/form/selectors';
import { useWording } from '../state/useWording';

/** It turns green only when nothing is left to check. */
export function DraftStatus({ draft, interview }: { draft: FormDraft; interview: Interview }) {
  const { t } = useWording();
  const percent = selectProgress(interview);
  const hasDoubts = selectDoubts(interview).length > 0;
  const isComplete = draft.status === 'complete';
  const state = !isComplete ? 'drafts.draft' : hasDoubts ? 'summary.completeButCheck' : 'drafts.complete';
  return (
    <div className="stack tight">
      <span className={isComplete && !hasDoubts ? 'done' : 'ink'}>
        {t('common.percent', { percent })} · {t(state)}
      </span>
      <ProgressBar percent={percent} label={t('question.progress')} />
    </div>
  );
}
