import { useEffect, useState, type ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { AnswerIndex, Interview } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { userData } from '../../storage/appData';
import { saveAnswers } from '../../storage/draftActions';
import { StoreRefusal } from '../../storage/errors';
import { Button } from '../../ui/Button';
import { selectInterview, selectProgress } from '../../utils/form/selectors';
import { today } from '../../utils/text/format';
import { MissingPage } from '../shell/MissingPage';
import { useRouteParam } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { catalogEntry, useTemplate } from '../state/useTemplate';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

export interface OpenedDraft {
  draft: FormDraft;
  template: FormTemplate;
  answers: AnswerIndex;
  interview: Interview;
}

interface Props {
  /** Writes nothing to the draft, not even that it is no longer complete. */
  readOnly?: boolean;
  children: (opened: OpenedDraft) => ReactNode;
}

function Loader({ draft, readOnly, children }: Props & { draft: FormDraft }) {
  const { t } = useWording();
  const template = useTemplate(draft.templateId);
  const answers = useUserState(({ open }) => (open?.draftId === draft.id ? open.answers : undefined));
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

  const interview = template && answers && selectInterview(template, answers, today());
  // A birthday or a new edition can open a question in a draft that nobody has touched.
  const isOutdated = interview !== undefined && draft.status === 'complete' && selectProgress(interview) < 100;
  useEffect(() => {
    if (isOutdated && template && !readOnly) saveAnswers(userData, draft.id, template, []).catch(() => undefined);
  }, [isOutdated, readOnly, draft.id, template]);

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
export function OpenDraft({ readOnly, children }: Props) {
  const draftId = useRouteParam('draftId');
  const draft = useUserState(({ drafts }) => drafts.find(({ id }) => id === draftId));
  if (!draft) return <MissingPage reason="draft" />;
  if (!catalogEntry(draft.templateId)) return <MissingPage reason="form" />;
  return (
    <Loader key={draft.id} draft={draft} readOnly={readOnly}>
      {children}
    </Loader>
  );
}
