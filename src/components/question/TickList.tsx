import type { ReactNode } from 'react';
import type { Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import type { ControlProps } from '../../ui/Field';
import { Option } from '../../ui/Option';
import { optionsOwner } from '../../utils/form/borrowedOptions';
import { stepKey } from '../../utils/form/scope';
import { shownTicks } from '../../utils/form/screenEdits';
import { linesOf, tickLine, tickNone, type Line } from '../../utils/form/ticks';
import { optionLabel } from '../../utils/text/wording';
import { MustSee } from './MustSee';
import { useScreen } from './ScreenContext';
import { WhoPicker } from './WhoPicker';
import { Said, Worded } from './Worded';

/** The options of a choice or tick-all question. Put to several entries at once, each tick asks "Who?". */
export function TickList({ steps, control }: { steps: readonly [Step, ...Step[]]; control: ControlProps }) {
  const { interview, edits, setTicks } = useScreen();
  const [first] = steps;
  const { question } = first;
  const isMulti = question.type === 'multi';
  const ticks = shownTicks(steps, edits);
  const isNew = steps.some((step) => step.value === undefined || edits.has(stepKey(step)));
  const deniesTheRest = isMulti && isNew && ticks.ticked.length > 0;

  const row = (
    key: string,
    checked: boolean,
    onCheck: (isOn: boolean) => void,
    label: ReactNode,
    name = control.id,
  ) => (
    <MustSee must={deniesTheRest && key !== NONE} data-option={key}>
      <Option group={isMulti ? undefined : name} value={key} checked={checked} onCheck={onCheck}>
        {label}
      </Option>
    </MustSee>
  );

  function renderLine(line: Line, name?: string): ReactNode {
    const { key, group, options } = line;
    const isTicked = ticks.ticked.includes(key);
    const label = (
      <Worded
        text={(t) =>
          group ? t(`questions.${optionsOwner(question)}.groups.${group}`) : optionLabel(t, interview, first, key)
        }
      />
    );
    return (
      <div key={key} className="lines">
        {row(key, isTicked, (isOn) => setTicks(tickLine(ticks, line, isOn)), label, name)}
        {isTicked && group && (
          <div className="lines unfolded">
            {options.map((option) => renderLine({ key: option, options: [option] }, `${control.id}${key}`))}
          </div>
        )}
        {isTicked && !group && steps.length > 1 && <WhoPicker ticks={ticks} option={key} />}
      </div>
    );
  }

  return (
    <div {...control} className="lines" role={isMulti ? 'group' : 'radiogroup'} aria-invalid={undefined}>
      {linesOf(steps).map((line) => renderLine(line))}
      {isMulti &&
        !question.min &&
        row(
          NONE,
          ticks.isNone,
          (isOn) => setTicks(tickNone(ticks, isOn)),
          <Worded text={(t) => optionLabel(t, interview, first, NONE)} />,
        )}
      {!isMulti && !question.required && ticks.ticked.length > 0 && (
        <Option group={control.id} value="" checked={false} onCheck={() => setTicks(tickNone(ticks, false))} plain>
          <Said id="question.noAnswer" />
        </Option>
      )}
    </div>
  );
}
