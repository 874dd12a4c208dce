import { useEffect, useState, type ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { AnswerIndex, Interview } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { userData } from '../../storage/appData';
import { letterEntry } from '../../storage/bundledContent';
import { StoreRefusal } from '../../storage/errors';
import { Button } from '../../ui/Button';
import { draftDay, isRecord } from '../../utils/dates/draftDay';
import { selectInterview, selectProgress } from '../../utils/form/selectors';
import { MissingPage } from '../shell/MissingPage';
import { useRouteParam } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { catalogEntry, useTemplate } from '../state/useTemplate';
import { useToday } from '../state/useToday';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

export interface OpenedDraft {
  draft: FormDraft;
  template: FormTemplate;
  answers: AnswerIndex;
  interview: Interview;
}

interface Props {
  /** For pages that make papers, which must not be made while an answer waits to be stored. */
  savedOnly?: boolean;
  /** The estimate is no form, and opens on no page of one. */
  isEstimate?: boolean;
  children: (opened: OpenedDraft) => ReactNode;
}

function Loader({ draft, savedOnly, children }: Props & { draft: FormDraft }) {
  const { t } = useWording();
  const template = useTemplate(draft.templateId);
  const answers = useUserState(({ open }) => (open?.draftId === draft.id ? open.answers : undefined));
  const isUnsaved = useUserState(({ unsaved }) => unsaved?.draftIds.includes(draft.id));
  const today = useToday();
  const [state, setState] = useState<'reading' | 'read' | 'failed'>('reading');

  // Read on every visit, since another window may have changed the draft.
  useEffect(() => {
    if (state !== 'reading' && (answers || state === 'failed')) return;
    userData.openDraft(draft.id).then(
      () => setState('read'),
      (error: unknown) => {
        if (!(error instanceof StoreRefusal && error.reason === 'draftGone')) setState('failed');
      },
    );
  }, [draft.id, state, answers]);

  const interview = template && answers && selectInterview(template, answers, draftDay(draft, today));
  // A birthday or a new edition can open a question in a draft that nobody has touched.
  const isOutdated = interview && draft.status === 'complete' && !isRecord(draft) && selectProgress(interview) < 100;

  if (savedOnly && isUnsaved) {
    return (
      <SubPage title={<bdi>{draft.title}</bdi>}>
        <p>{t('unsaved.noPapers')}</p>
      </SubPage>
    );
  }
  if (state === 'failed') {
    const retry = (
      <Button look="primary" onClick={() => setState('reading')}>
        {t('common.retry')}
      </Button>
    );
    return (
      <SubPage title={t('failure.readTitle')} actions={retry}>
        <p>{t('failure.readText')}</p>
      </SubPage>
    );
  }
  if (!interview) return null;
  return children({ draft: isOutdated ? { ...draft, status: 'draft' } : draft, template, answers, interview });
}

/** Loads the draft that the address names, or explains why it cannot. */
export function OpenDraft({ savedOnly, isEstimate, children }: Props) {
  const draftId = useRouteParam('draftId');
  const draft = useUserState(({ drafts }) => drafts.find(({ id }) => id === draftId));
  if (!draft) return <MissingPage reason="draft" />;
  if (isEstimate ? !draft.estimate : !catalogEntry(draft.templateId) && !letterEntry(draft.templateId))
    return <MissingPage reason="form" />;
  return (
    <Loader key={draft.id} draft={draft} savedOnly={savedOnly}>
      {children}
    </Loader>
  );
}
