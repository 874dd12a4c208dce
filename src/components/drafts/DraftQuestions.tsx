import { listOutline, logOutOutline } from 'ionicons/icons';
import { useCallback, useState } from 'react';
import type { Interview, Position } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { firstOpenScreen, screenIndexOf } from '../../utils/form/navigation';
import { positionOf } from '../../utils/form/scope';
import { paths, useNavigation } from '../navigation';
import { QuestionScreen } from '../question/QuestionScreen';
import type { Leave, QuestionFlow } from '../question/useQuestionFlow';
import { useWording } from '../state/useWording';
import type { OpenedDraft } from './OpenDraft';
import { TemplateUpdateNotice } from './TemplateUpdateNotice';
import { justStarted } from './useDiscardIfEmpty';
import { useEarlierAnswers } from './useEarlierAnswers';

function useStartOfScreen(interview: Interview, wanted: Position | undefined): Position | undefined {
  const screenAt = (position?: Position) => position && interview.screens[screenIndexOf(interview, position)];
  // Remembered, so that saving an answer in the background does not move on to the next open question.
  const [standIn, setStandIn] = useState<Position>();
  const known = screenAt(wanted) ?? screenAt(standIn);
  const screen = known ?? firstOpenScreen(interview);
  const position = screen && positionOf(screen.steps[0]);
  if (!known && position) setStandIn(position);
  return position;
}

function Exits({ draftId, leave }: { draftId: string; leave: Leave }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const leaveFor = (go: () => void) =>
    leave(() => {
      justStarted.delete(draftId);
      go();
    });
  return (
    <>
      <Button look="quiet" icon={logOutOutline} directional onClick={() => leaveFor(navigation.home)}>
        {t('question.saveAndExit')}
      </Button>
      <Button
        look="bare"
        icon={listOutline}
        aria-label={t('overview.title')}
        onClick={() => leaveFor(() => navigation.open(paths.overview(draftId)))}
      />
    </>
  );
}

interface Props extends Pick<QuestionFlow, 'save' | 'forward' | 'backward' | 'onFinish' | 'onBackOut'> {
  opened: OpenedDraft;
  /** If this question is hidden or gone, the first open one is shown. */
  wanted: Position | undefined;
}

/** The question screen of a stored draft. */
export function DraftQuestions({ opened, wanted, ...flow }: Props) {
  const { draft, template, answers, interview } = opened;
  const earlier = useEarlierAnswers(draft);
  const position = useStartOfScreen(interview, wanted);
  const bar = useCallback((leave: Leave) => <Exits draftId={draft.id} leave={leave} />, [draft.id]);
  if (!position) return null;

  return (
    <QuestionScreen
      {...flow}
      {...{ template, answers, position, earlier, bar }}
      draftId={draft.id}
      today={interview.today}
      opensAt={wanted}
      title={draft.title}
      notice={<TemplateUpdateNotice {...opened} />}
    />
  );
}
