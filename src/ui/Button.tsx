import type { ButtonHTMLAttributes } from 'react';
import { Icon } from './Icon';

interface Props extends ButtonHTMLAttributes<HTMLButtonElement> {
  /** `bare` is an icon alone, and needs an `aria-label`. */
  look?: 'primary' | 'secondary' | 'danger' | 'quiet' | 'bare';
  icon?: string;
  directional?: boolean;
}

export function Button({ look = 'secondary', icon, directional, children, ...rest }: Props) {
  return (
    <button type="button" className={`button ${look}`} {...rest}>
      {icon && <Icon icon={icon} directional={directional} />}
      {children}
    </button>
  );
}
