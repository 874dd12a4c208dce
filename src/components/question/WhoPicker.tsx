import type { Scope } from '../../interfaces/interview';
import { stepKey } from '../../utils/form/scope';
import { offeredTo, tickFor, type Ticks } from '../../utils/form/ticks';
import { PeoplePicker } from './PeoplePicker';
import { useScreen } from './ScreenContext';
import { Said } from './Worded';

/** Whom a ticked option applies to. */
export function WhoPicker({ ticks, option }: { ticks: Ticks; option: string }) {
  const { edits, setTicks } = useScreen();
  const steps = offeredTo(ticks, option);
  const indexOf = (person: Scope) => ticks.steps.findIndex(({ scope }) => scope === person);
  const pick = (person: Scope, isOn: boolean) => setTicks(tickFor(ticks, indexOf(person), option, isOn));
  return (
    <div data-who={option}>
      <PeoplePicker
        label={<Said id="question.who" />}
        people={steps.map(({ scope }) => scope)}
        isPicked={(person) => ticks.picks[indexOf(person)]?.includes(option) ?? false}
        onPick={pick}
        mustSee={steps.some((step) => step.value === undefined || edits.has(stepKey(step)))}
      />
    </div>
  );
}
