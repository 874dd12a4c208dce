import { chevronDown } from 'ionicons/icons';
import type { ReactNode, SelectHTMLAttributes } from 'react';
import { Icon } from './Icon';

export interface SelectOption {
  value: string;
  label: string;
  lang?: string;
}

interface Props extends SelectHTMLAttributes<HTMLSelectElement> {
  value: string;
  options: readonly SelectOption[];
  onPick: (value: string) => void;
  /** Shows the choice as a small button with this icon, not as a field. */
  icon?: string;
  /** Stands beside the chosen option. */
  children?: ReactNode;
}

/** The device's own picker. */
export function Select({ options, onPick, icon, children, ...rest }: Props) {
  const chosen = options.find((option) => option.value === rest.value);
  return (
    <span className={icon ? 'select quiet' : 'select input'}>
      {icon && <Icon icon={icon} />}
      <span aria-hidden lang={chosen?.lang}>
        {chosen?.label}
        {children}
      </span>
      <Icon icon={chevronDown} />
      <select {...rest} onChange={(event) => onPick(event.target.value)}>
        {options.map(({ value, label, lang }) => (
          <option key={value} value={value} lang={lang}>
            {label}
          </option>
        ))}
      </select>
    </span>
  );
}
