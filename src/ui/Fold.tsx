import { IonAccordion, IonAccordionGroup, IonItem } from '@ionic/react';
import { chevronDown } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Icon } from './Icon';
import { useKept } from './stack/pageContext';

interface Props {
  /** Unique on its page. The fold is then still open after Back. */
  id: string;
  title: ReactNode;
  /** Stands under the title, also while the fold is shut. */
  note?: ReactNode;
  icon?: string;
  openAtFirst?: boolean;
  /** With `onToggle`, for folds that open and shut together. */
  isOpen?: boolean;
  onToggle?: (isOpen: boolean) => void;
  children: ReactNode;
}

/** Details on tap. They are drawn only once the fold has been opened. */
export function Fold(props: Props) {
  const [isKeptOpen, keep] = useKept(`fold ${props.id}`, props.openAtFirst ?? false);
  const { id, title, note, icon, isOpen = isKeptOpen, onToggle = keep, children } = props;
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);
  return (
    <IonAccordionGroup
      data-fold={id}
      className="fold"
      animated={false}
      value={isOpen ? id : null}
      onIonChange={({ target, currentTarget, detail }) => target === currentTarget && onToggle(detail.value === id)}
    >
      <IonAccordion value={id}>
        <IonItem slot="header" className="row" lines="none">
          {icon && <Icon icon={icon} />}
          <span className="row-text">
            <span className="row-title">{title}</span>
            {note}
          </span>
          <span className="ion-accordion-toggle-icon">
            <Icon icon={chevronDown} />
          </span>
        </IonItem>
        <div slot="content" className="fold-content stack tight">
          {wasOpen && children}
        </div>
      </IonAccordion>
    </IonAccordionGroup>
  );
}
