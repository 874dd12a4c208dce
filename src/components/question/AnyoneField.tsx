import type { Step } from '../../interfaces/interview';
import { Field, type ControlProps } from '../../ui/Field';
import { stepKey } from '../../utils/form/scope';
import { shownTicks } from '../../utils/form/screenEdits';
import { tickLine, tickNone } from '../../utils/form/ticks';
import { Doubts } from './Doubts';
import { Dropdown } from './Dropdown';
import { HEADING_ID, useScreen } from './ScreenContext';
import { TickList } from './TickList';
import { WhoPicker } from './WhoPicker';
import { Said } from './Worded';
import { YesNo } from './YesNo';

const YES = { key: 'yes', options: ['yes'] };

/** One question for several entries: does it apply to anyone, and to whom? */
export function AnyoneField({ steps }: { steps: readonly [Step, ...Step[]] }) {
  const { edits, setTicks, showErrors } = useScreen();
  const [first] = steps;
  const { id, type } = first.question;
  const open = showErrors ? edits.get(stepKey(first))?.open : undefined;

  function renderControl(control: ControlProps) {
    if (type === 'multi') return <TickList steps={steps} control={control} />;
    const ticks = shownTicks(steps, edits);
    const isYes = ticks.ticked.length > 0;
    const value = isYes ? 'yes' : ticks.isNone ? 'no' : '';
    const pick = (picked: string) => setTicks(picked === 'yes' ? tickLine(ticks, YES, true) : tickNone(ticks, true));
    const isPreselected = steps.some((step) => step.value === undefined);
    return (
      <>
        {type === 'yesno' ? (
          <Dropdown step={first} control={control} value={value} onPick={pick} mustSee={isPreselected} />
        ) : (
          <YesNo control={control} value={value} onPick={pick} />
        )}
        {isYes && <WhoPicker ticks={ticks} option="yes" />}
      </>
    );
  }

  return (
    <div data-question-id={id} data-question-type={type} data-anyone={steps.map(({ scope }) => scope.entryId).join()}>
      <Field
        labelledBy={HEADING_ID}
        error={open?.length ? <Said id="input.pickUnder" /> : undefined}
        notes={<Doubts steps={steps} />}
      >
        {renderControl}
      </Field>
    </div>
  );
}
