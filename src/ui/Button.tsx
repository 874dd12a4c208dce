import { IonButton } from '@ionic/react';
import type { MouseEventHandler, ReactNode } from 'react';
import { Icon } from './Icon';

const FILLS = { primary: 'solid', secondary: 'outline', danger: 'outline', quiet: 'clear', bare: 'clear' } as const;

interface Props {
  /** `bare` is an icon alone, and needs an `aria-label`. */
  look?: keyof typeof FILLS;
  icon?: string;
  directional?: boolean;
  disabled?: boolean;
  /** Ignores taps but keeps the focus, and announces its changing text. */
  busy?: boolean;
  'aria-label'?: string;
  onClick?: MouseEventHandler;
  children?: ReactNode;
}

export function Button(props: Props) {
  const { look = 'secondary', icon, directional, busy, onClick, 'aria-label': name, children, ...rest } = props;
  return (
    <IonButton
      {...rest}
      className={look}
      fill={FILLS[look]}
      // Ionic passes a changed value on to its inner button, but not a removal.
      aria-disabled={'busy' in props ? Boolean(busy) : undefined}
      onClick={busy ? undefined : onClick}
    >
      {icon && <Icon icon={icon} directional={directional} />}
      {children && (
        <span className="button-text" aria-hidden={name ? true : undefined} aria-live={busy ? 'polite' : undefined}>
          {children}
        </span>
      )}
      {/* Ionic would leave an `aria-label` on its outer element too, which has no role to be named. */}
      {name && <span className="unseen">{name}</span>}
    </IonButton>
  );
}
