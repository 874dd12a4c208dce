import type { Step } from '../../interfaces/interview';
import { Option } from '../../ui/Option';
import { shownText, shownWaiver } from '../../utils/form/edits';
import { stepKey } from '../../utils/form/scope';
import { useScreen } from './ScreenContext';
import { Said } from './Worded';

/** One tick for all the empty fields of a screen or entry. It never clears what has been typed. */
export function OnPaperOption({ steps }: { steps: readonly Step[] }) {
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
    <div data-waiver="onPaper">
      <Option plain checked={covered.every((step) => waiverOf(step) === 'onPaper')} onCheck={check}>
        <Said id="question.onPaper" />
      </Option>
    </div>
  );
}
