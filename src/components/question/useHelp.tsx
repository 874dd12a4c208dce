import type { ReactNode } from 'react';
import type { Step } from '../../interfaces/interview';
import { questionHelp, screenHelp } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';
import { Worded } from './Worded';

/** A question's help. It is given once on a screen, however many entries the question is put to. */
export function useHelp(step: Step): ReactNode {
  const { t } = useWording();
  const { screen, steps } = useScreen();
  const { question } = step;
  const help = steps.find((other) => other.question.id === question.id) === step && questionHelp(t, question);
  return help && help !== screenHelp(t, screen) && <Worded terms text={(words) => questionHelp(words, question)} />;
}
