import { closeOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import type { Change } from '../../interfaces/draft';
import type { AnswerIndex, Interview, Move, Position, Screen } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { Button } from '../../ui/Button';
import { applyChanges } from '../../utils/form/answers';
import { screenAfter } from '../../utils/form/navigation';
import { positionOf } from '../../utils/form/scope';
import { selectInterview, selectMissing } from '../../utils/form/selectors';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { QuestionScreen } from './QuestionScreen';

interface Props {
  template: FormTemplate;
  title: string;
  onExit: () => void;
  /** Answers taken over, whose screens are passed by. */
  startWith?: AnswerIndex;
  /** Starts after the last question, with these answers. */
  finishedWith?: AnswerIndex;
  /** The page after the last question. `back` returns to that question, `toMissing` to the first open one. */
  children: (interview: Interview, back: () => void, answers: AnswerIndex, toMissing: () => void) => ReactNode;
}

interface State {
  answers: AnswerIndex;
  position?: Position;
  opensAt?: Position;
}

const startOf = (screen: Screen | undefined) => screen && positionOf(screen.steps[0]);

/** Runs a template in memory. Nothing is stored. */
export function UnsavedInterview({ template, title, onExit, startWith, finishedWith, children }: Props) {
  const { t } = useWording();
  const today = useToday();
  const interviewOf = (answers: AnswerIndex) => selectInterview(template, answers, today);
  const [{ answers, position, opensAt }, setState] = useState((): State => {
    if (finishedWith) return { answers: finishedWith };
    const given = startWith ?? new Map();
    return { answers: given, position: startOf(screenAfter(interviewOf(given), -1)) };
  });

  if (!position) {
    const interview = interviewOf(answers);
    const [missing] = selectMissing(interview);
    const back = () => setState({ answers, position: startOf(interview.screens.slice(-1)[0]) });
    const toMissing = () => {
      const screen = interview.screens.find(({ steps }) => missing && steps.includes(missing));
      setState({ answers, position: startOf(screen), opensAt: missing && positionOf(missing) });
    };
    return children(interview, back, answers, toMissing);
  }

  const save = (changes: Change[], move?: Move) => {
    const next = applyChanges(template, answers, changes, template.id);
    if (move) setState({ answers: next, position: move(interviewOf(next)) });
    return Promise.resolve();
  };
  const bar = () => (
    <Button look="quiet" icon={closeOutline} onClick={onExit}>
      {t('common.close')}
    </Button>
  );
  return (
    <QuestionScreen
      {...{ template, title, answers, position, opensAt, today, save, bar }}
      onFinish={() => undefined}
      onBackOut={onExit}
    />
  );
}
