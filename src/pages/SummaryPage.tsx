import { archiveOutline, copyOutline, documentTextOutline, listOutline } from 'ionicons/icons';
import { useMemo, useState } from 'react';
import { DraftDates } from '../components/dates/DraftDates';
import { DraftActions } from '../components/drafts/DraftActions';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { TemplateUpdateNotice } from '../components/drafts/TemplateUpdateNotice';
import { NewerAnswers } from '../components/household/NewerAnswers';
import { SourceButton } from '../components/links/SourceButton';
import { paths, useNavigation } from '../components/navigation';
import { LetterMeaning } from '../components/replies/LetterMeaning';
import { Notices } from '../components/replies/Notices';
import { useFinishLetter } from '../components/replies/useFinishLetter';
import { copy, saved } from '../components/shell/dialogs';
import { SubPage } from '../components/shell/SubPage';
import { useGerman, useWording } from '../components/state/useWording';
import { DraftStatus } from '../components/summary/DraftStatus';
import { Guesses } from '../components/summary/Guesses';
import { LeftOutNotice } from '../components/summary/LeftOutNotice';
import { MissingAnswers, NeedsCheck } from '../components/summary/Problems';
import { SummaryList } from '../components/summary/SummaryList';
import type { Step } from '../interfaces/interview';
import type { Wording } from '../interfaces/ports';
import { userData } from '../storage/appData';
import { markComplete } from '../storage/draftActions';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { selectDoubts } from '../utils/form/doubts';
import { positionOf } from '../utils/form/scope';
import { selectMissing } from '../utils/form/selectors';
import { selectCopyText } from '../utils/form/summary';

function Summary({ opened, german }: { opened: OpenedDraft; german: Wording }) {
  const { draft, template, interview } = opened;
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const [refused, setRefused] = useState(false);
  const [hasNewer, setHasNewer] = useState(false);
  const view = useMemo(() => {
    const onEdit = (step: Step) => navigation.open(paths.edit(draft.id, positionOf(step)));
    return { interview, wording, german, onEdit };
  }, [interview, wording, german, navigation, draft.id]);

  const missing = selectMissing(interview);
  const [firstMissing] = missing;
  const isComplete = draft.status === 'complete';
  const needsCheck = hasNewer || selectDoubts(interview).length > 0;
  const canHandIn = template.handIn !== undefined;
  const handIn = () => navigation.open(paths.handIn(draft.id));
  const finishLetter = useFinishLetter(opened);
  const finish = () => (template.letter ? finishLetter() : saved(markComplete(userData, draft.id, template)));
  const complete = () => (firstMissing ? setRefused(true) : void finish());

  const bar = (
    <Button look="quiet" icon={listOutline} onClick={() => navigation.open(paths.overview(draft.id))}>
      {t('overview.title')}
    </Button>
  );
  const actions = (!isComplete || canHandIn) && (
    <Button look="primary" onClick={isComplete && !draft.furtherOffices ? handIn : complete}>
      {t(isComplete || template.letter ? 'summary.handIn' : 'summary.markComplete')}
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
    <SubPage title={t('summary.title')} lead={draft.title} subject={draft.status} {...{ bar, actions, alarm }}>
      <DraftStatus {...{ draft, interview, needsCheck }} />
      <TemplateUpdateNotice {...opened} />
      <NewerAnswers draftId={draft.id} interview={interview} onDiffers={setHasNewer} />
      {!draft.handedInOn && <Guesses draftId={draft.id} interview={interview} />}
      <NeedsCheck draftId={draft.id} interview={interview} />
      <MissingAnswers draftId={draft.id} interview={interview} />
      <LeftOutNotice interview={interview} />
      {isComplete && !draft.handedInOn && (
        <Notice tone={needsCheck ? 'plain' : 'success'} title={t('summary.notSent')}>
          {!template.letter && <p>{t('summary.whatNext')}</p>}
        </Notice>
      )}
      {template.letter ? <Notices draftId={draft.id} /> : <DraftDates draft={draft} />}
      {template.letter && (
        <Block title={t('replies.text')}>
          <LetterMeaning {...{ interview, german }} />
        </Block>
      )}
      <SummaryList view={view} />
      <div className="stack tight">
        <Button icon={copyOutline} onClick={() => copy(selectCopyText(interview, german))}>
          {t('summary.copyAll')}
        </Button>
        <p className="muted small">{t('summary.copyNote')}</p>
      </div>
      <div>
        <div className="cluster">
          {canHandIn && !isComplete && !template.letter && (
            <Button look="quiet" icon={documentTextOutline} onClick={handIn}>
              {t('summary.handIn')}
            </Button>
          )}
          <SourceButton sourceId={template.sourceId} />
          <Button look="quiet" icon={archiveOutline} onClick={() => navigation.open(paths.backUpOne(draft.id))}>
            {t('backupEntry.one')}
          </Button>
        </div>
        <DraftActions draft={draft} leave={navigation.home} />
      </div>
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
