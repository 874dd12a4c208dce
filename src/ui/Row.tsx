import { chevronForward } from 'ionicons/icons';
import type { ButtonHTMLAttributes, ReactNode } from 'react';
import { Icon } from './Icon';

interface Props extends Omit<ButtonHTMLAttributes<HTMLButtonElement>, 'title'> {
  title: ReactNode;
  icon?: string;
  endIcon?: string;
}

/** One ruled line of a list that leads somewhere. Its children are further lines of text. */
export function Row({ title, icon, endIcon = chevronForward, children, ...rest }: Props) {
  return (
    <button type="button" className="row" {...rest}>
      {icon && <Icon icon={icon} />}
      <span className="row-text">
        <span className="row-title">{title}</span>
        {children}
      </span>
      <Icon icon={endIcon} directional />
    </button>
  );
}
