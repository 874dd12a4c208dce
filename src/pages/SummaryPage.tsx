import { archiveOutline, copyOutline, documentTextOutline, listOutline } from 'ionicons/icons';
import { useMemo, useState } from 'react';
import { DraftDates } from '../components/dates/DraftDates';
import { copy, saved } from '../components/shell/dialogs';
import { DraftActions } from '../components/drafts/DraftActions';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { TemplateUpdateNotice } from '../components/drafts/TemplateUpdateNotice';
import { paths, useNavigation } from '../components/navigation';
import { SourceButton } from '../components/links/SourceButton';
import { SubPage } from '../components/shell/SubPage';
import { SummaryList } from '../components/summary/SummaryList';
import { useGerman, useWording } from '../components/state/useWording';
import type { Step } from '../interfaces/interview';
import type { Wording } from '../interfaces/ports';
import { userData } from '../storage/appData';
import { markComplete } from '../storage/draftActions';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { positionOf } from '../utils/form/scope';
import { selectMissing, selectProgress } from '../utils/form/selectors';
import { selectCopyText } from '../utils/form/summary';

function Summary({ opened, german }: { opened: OpenedDraft; german: Wording }) {
  const { draft, template, interview } = opened;
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const [refused, setRefused] = useState(false);
  const view = useMemo(() => {
    const onEdit = (step: Step) => navigation.open(paths.edit(draft.id, positionOf(step)));
    return { interview, wording, german, onEdit };
  }, [interview, wording, german, navigation, draft.id]);

  const missing = selectMissing(interview);
  const [firstMissing] = missing;
  const percent = selectProgress(interview);
  const isComplete = draft.status === 'complete';
  const canHandIn = template.papers.length > 0;
  const handIn = () => navigation.open(paths.handIn(draft.id));
  const complete = () => (firstMissing ? setRefused(true) : void saved(markComplete(userData, draft.id, template)));

  const bar = (
    <Button look="quiet" icon={listOutline} onClick={() => navigation.open(paths.overview(draft.id))}>
      {t('overview.title')}
    </Button>
  );
  const actions = isComplete ? (
    canHandIn && (
      <Button look="primary" onClick={handIn}>
        {t('summary.handIn')}
      </Button>
    )
  ) : (
    <Button look="primary" onClick={complete}>
      {t('summary.markComplete')}
    </Button>
  );
  const alarm = refused && firstMissing && (
    <Notice tone="error" title={t('summary.refused', { number: missing.length })}>
      <Button look="quiet" onClick={() => view.onEdit(firstMissing)}>
        {t('summary.firstMissing')}
      </Button>
    </Notice>
  );
  return (
    <SubPage title={t('summary.title')} subject={draft.status} {...{ bar, actions, alarm }}>
      <div className="stack tight">
        <p>
          <bdi>{draft.title}</bdi>
        </p>
        <span className={isComplete ? 'done' : 'ink'}>
          {t('common.percent', { percent })} · {t(isComplete ? 'drafts.complete' : 'drafts.draft')}
        </span>
        <ProgressBar percent={percent} label={t('question.progress')} />
        <DraftActions draft={draft} onDeleted={navigation.home} />
      </div>
      <TemplateUpdateNotice {...opened} />
      {isComplete && !draft.handedInOn && (
        <Notice tone="success" title={t('summary.notSent')}>
          <p>{t('summary.whatNext')}</p>
        </Notice>
      )}
      <DraftDates draft={draft} />
      <div className="stack tight">
        <Button icon={copyOutline} onClick={() => copy(selectCopyText(interview, german))}>
          {t('summary.copyAll')}
        </Button>
        <p className="muted small">{t('summary.copyNote')}</p>
        <div className="cluster">
          {canHandIn && !isComplete && (
            <Button look="quiet" icon={documentTextOutline} onClick={handIn}>
              {t('summary.handIn')}
            </Button>
          )}
          <SourceButton sourceId={template.sourceId} />
          <Button look="quiet" icon={archiveOutline} onClick={() => navigation.open(paths.backUpOne(draft.id))}>
            {t('backupEntry.one')}
          </Button>
        </div>
      </div>
      <p className="muted">{t('summary.tapToEdit')}</p>
      <SummaryList view={view} />
    </SubPage>
  );
}

function WithGerman(opened: OpenedDraft) {
  const german = useGerman(opened.template.library);
  return german && <Summary opened={opened} german={german} />;
}

export function SummaryPage() {
  return <OpenDraft>{(opened) => <WithGerman {...opened} />}</OpenDraft>;
}
