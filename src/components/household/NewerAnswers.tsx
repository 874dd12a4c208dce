import { useLayoutEffect } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { Interview } from '../../interfaces/interview';
import { userData } from '../../storage/appData';
import { takeAnswers } from '../../storage/draftActions';
import { Button } from '../../ui/Button';
import { holdTaps } from '../../ui/holdTaps';
import { Notice } from '../../ui/Notice';
import { positionOf } from '../../utils/form/scope';
import type { NewerAnswer } from '../../utils/household/newerAnswers';
import { paths, useNavigation } from '../navigation';
import { saved } from '../shell/dialogs';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { NewerAnswerCard } from './NewerAnswerCard';
import { useNewerAnswers } from './useNewerAnswers';

interface Props {
  interview: Interview;
  /** Told whether any answer is named. */
  onDiffers?: (differs: boolean) => void;
}

function Comparison({ draft, interview, onDiffers }: Props & { draft: FormDraft }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const { newer, retry } = useNewerAnswers(draft, interview);
  const differs = newer.length > 0;
  useLayoutEffect(() => {
    if (!differs) return undefined;
    onDiffers?.(true);
    return () => onDiffers?.(false);
  }, [differs, onDiffers]);

  // The next card moves up under the finger, so taps are held after each choice.
  async function take({ changes, needsScreen, differences: [{ own }] }: NewerAnswer): Promise<void> {
    if (changes.length > 0 && !(await saved(takeAnswers(userData, draft, interview.template, changes)))) return;
    holdTaps();
    if (needsScreen) open(paths.edit(draft.id, positionOf(own)));
  }
  async function keep({ fingerprint }: NewerAnswer): Promise<void> {
    await saved(userData.updateDraft(draft.id, { declined: [...(draft.declined ?? []), fingerprint] }));
    holdTaps();
  }

  if (retry) {
    return (
      <Notice title={t('newer.failed')}>
        <Button look="quiet" onClick={retry}>
          {t('common.retry')}
        </Button>
      </Notice>
    );
  }
  if (!differs) return null;
  return (
    <Notice data-needs-check data-newer-answers tone="warning" title={t('newer.title', { number: newer.length })}>
      {newer.map((answer) => (
        <NewerAnswerCard
          key={answer.fingerprint}
          {...{ answer, interview }}
          onTake={() => void take(answer)}
          onKeep={() => void keep(answer)}
        />
      ))}
    </Notice>
  );
}

/** Names the answers for which the household has a newer value. Nothing changes until the user takes it. */
export function NewerAnswers({ draftId, ...props }: Props & { draftId: string }) {
  const draft = useUserState(({ drafts }) => drafts.find(({ id }) => id === draftId));
  return draft && !draft.handedInOn && <Comparison draft={draft} {...props} />;
}
