import { IonItem } from '@ionic/react';
import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface Props {
  title?: ReactNode;
  icon?: string;
  /** `null` for none. */
  endIcon?: string | null;
  /** Without it the row only shows something. */
  onClick?: () => void;
  disabled?: boolean;
  /** A second control at the row's end, such as Copy. */
  action?: ReactNode;
  /** Further lines of text. */
  children?: ReactNode;
}

/** One ruled line of a list. */
export function Row({ title, icon, endIcon = chevronForward, onClick, action, children, ...rest }: Props) {
  const text = (
    <div className="row-text">
      {title && <span className="row-title">{title}</span>}
      {children}
    </div>
  );
  // One button may not hold another, so beside an action only the text is tapped.
  const isButton = onClick !== undefined && !action;
  return (
    <IonItem {...rest} className="row" button={isButton} detail={false} onClick={isButton ? onClick : undefined}>
      {icon && <Icon icon={icon} />}
      {onClick && action ? (
        <button type="button" className="row-button" onClick={onClick}>
          {text}
        </button>
      ) : (
        text
      )}
      {action}
      {isButton && endIcon && <Icon icon={endIcon} directional />}
    </IonItem>
  );
}
