import { memo } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { isRecord } from '../../utils/dates/draftDay';
import { formatDate, formatDay } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { useStanding } from '../state/useStanding';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { DraftActions } from './DraftActions';

export const DraftRow = memo(function DraftRow({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { progress, isComplete } = useStanding(draft);
  const openSummary = () => navigation.open(paths.summary(draft.id));
  const resumes = !isComplete && (draft.currentQuestionId !== null || !progress);
  return (
    <div data-draft-id={draft.id}>
      <List>
        {' '}
        <Row
          title={<bdi>{draft.title}</bdi>}
          onClick={resumes ? () => navigation.open(paths.question(draft.id)) : openSummary}
        >
          <span className="muted small">
            {formTitle(t, draft.templateId)}
            {draft.applicantName && (
              <>
                {' '}
                · <bdi>{draft.applicantName}</bdi>
              </>
            )}
          </span>
          {draft.handedInOn && (
            <span className="done small">
              {t('dates.handedInOn')} {formatDate(draft.handedInOn)}
            </span>
          )}
          {!isRecord(draft) && (
            <span className="cluster apart small">
              <span className={isComplete ? 'done' : 'ink'}>
                {progress !== undefined && t('common.percent', { percent: progress })}
                {isComplete && ` · ${t('drafts.complete')}`}
              </span>
              <span className="muted">{t('drafts.edited', { date: formatDay(draft.updatedAt) })}</span>
            </span>
          )}
        </Row>
      </List>
      <ProgressBar percent={progress ?? 0} label={t('question.progress')} />
      <DraftActions draft={draft}>
        <Button look="quiet" onClick={openSummary}>
          {t('summary.title')}
        </Button>
      </DraftActions>
    </div>
  );
});
