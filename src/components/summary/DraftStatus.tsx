import type { FormDraft } from '../../interfaces/draft';
import type { Interview } from '../../interfaces/interview';
import { ProgressBar } from '../../ui/ProgressBar';
import { selectProgress } from '../../utils/form/selectors';
import { useWording } from '../state/useWording';

interface Props {
  draft: FormDraft;
  interview: Interview;
  needsCheck: boolean;
}

/** It turns green only when nothing is left to check. */
export function DraftStatus({ draft, interview, needsCheck }: Props) {
  const { t } = useWording();
  const percent = selectProgress(interview);
  const isComplete = draft.status === 'complete';
  const state = !isComplete ? 'drafts.draft' : needsCheck ? 'summary.completeButCheck' : 'drafts.complete';
  return (
    <div className="stack tight">
      <span className={isComplete && !needsCheck ? 'done' : 'ink'}>
        {t('common.percent', { percent })} · {t(state)}
      </span>
      <ProgressBar percent={percent} label={t('question.progress')} />
    </div>
  );
}
