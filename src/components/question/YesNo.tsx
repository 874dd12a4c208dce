import type { ControlProps } from '../../ui/Field';
import { Option } from '../../ui/Option';
import { Said } from './Worded';

interface Props {
  control: ControlProps;
  value: string | undefined;
  onPick: (value: 'yes' | 'no') => void;
}

/** Yes and No side by side, for an answer that starts empty. */
export function YesNo({ control, value, onPick }: Props) {
  return (
    <div {...control} className="halves" role="radiogroup" aria-invalid={undefined}>
      {(['yes', 'no'] as const).map((option) => (
        <div key={option} data-option={option}>
          <Option group={control.id} value={option} checked={value === option} onCheck={() => onPick(option)}>
            <Said id={`answers.${option}`} />
          </Option>
        </div>
      ))}
    </div>
  );
}
