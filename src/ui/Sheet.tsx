import { IonModal } from '@ionic/react';
import { closeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { holdTaps } from './holdTaps';
import { mayMove } from './motion';

interface Props {
  isOpen: boolean;
  title: string;
  closeLabel: string;
  /** The user has swiped it away, tapped beside it or gone back. */
  onClose: () => void;
  children: ReactNode;
}

const STOPS = [0, 1];

/** Slides up over the page, as tall as what it holds. */
export function Sheet({ isOpen, title, closeLabel, onClose, children }: Props) {
  return (
    <IonModal
      className="bottom-sheet"
      isOpen={isOpen}
      animated={mayMove()}
      breakpoints={STOPS}
      initialBreakpoint={1}
      htmlAttributes={{ 'aria-label': title }}
      onWillPresent={holdTaps}
      onDidDismiss={onClose}
    >
      <div className="bottom-sheet-content stack ion-content-scroll-host">
        <div className="with-action">
          <h2 className="row-text">{title}</h2>
          <Button look="bare" icon={closeOutline} aria-label={closeLabel} onClick={onClose} />
        </div>
        {children}
      </div>
    </IonModal>
  );
}
