import type { Step } from '../../interfaces/interview';
import { validValue } from '../../utils/form/storedValue';
import { answerText } from '../../utils/text/answerText';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

/** What was answered in the draft that this one took over from. It is a hint only, and never filled in. */
export function EarlierAnswer({ step }: { step: Step }) {
  const wording = useWording();
  const { earlier, interview } = useScreen();
  const stored = earlier?.get(step.scope.entryId ?? '')?.get(step.question.id);
  if (!stored || step.stored?.takenOver) return null;
  const value = validValue(step.question, stored, step.options ?? [], interview.today);
  const text = value && answerText(wording, interview, { ...step, stored, value });
  return (
    text && (
      <p className="muted small">
        {wording.t('question.earlier')} <bdi className="ink">{text}</bdi>
      </p>
    )
  );
}
