import type { Step } from '../../interfaces/interview';
import { Option } from '../../ui/Option';
import { shownText, shownWaiver } from '../../utils/form/edits';
import { stepKey } from '../../utils/form/scope';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

/** One tick for all the empty fields of a screen or entry. It never clears what has been typed. */
export function OnPaperOption({ steps }: { steps: readonly Step[] }) {
  const { t } = useWording();
  const { edits, edit } = useScreen();
  const waiverOf = (step: Step) => shownWaiver(step, edits.get(stepKey(step)));
  const empty = steps.filter(
    (step) =>
      step.question.waivers?.includes('onPaper') &&
      waiverOf(step) !== 'notOwned' &&
      shownText(step, edits.get(stepKey(step))) === '',
  );
  if (empty.length === 0) return null;

  const required = empty.filter((step) => step.question.required);
  const covered = required.length > 0 ? required : empty;
  const check = (on: boolean) => (on ? covered : empty).forEach((step) => edit(step, '', on ? 'onPaper' : undefined));
  return (
    <Option plain checked={covered.every((step) => waiverOf(step) === 'onPaper')} onCheck={check}>
      {t('question.onPaper')}
    </Option>
  );
}
