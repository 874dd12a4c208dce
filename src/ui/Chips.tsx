import { useId } from 'react';
import type { SelectOption } from './Select';

interface Props {
  label: string;
  value: string;
  options: readonly SelectOption[];
  onPick: (value: string) => void;
}

/** One choice among many short words, all in view. */
export function Chips({ label, value, options, onPick }: Props) {
  const group = useId();
  return (
    <div className="chips" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={option.value} className={option.value === value ? 'option checked' : 'option'} lang={option.lang}>
          <input type="radio" name={group} checked={option.value === value} onChange={() => onPick(option.value)} />
          <bdi>{option.label}</bdi>
        </label>
      ))}
    </div>
  );
}
