import { modalController } from '@ionic/core/components';
import { defineCustomElement as defineModal } from '@ionic/core/components/ion-modal.js';
import { closeOutline } from 'ionicons/icons';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Button } from './Button';
import { holdTaps } from './holdTaps';
import { mayMove } from './motion';

// Not React's `IonModal`, which would be part of the start script wherever it is used.
defineModal();

interface Props {
  isOpen: boolean;
  title: string;
  closeLabel: string;
  /** The user has swiped it away, tapped beside it or gone back. */
  onClose: () => void;
  children: ReactNode;
}

/** Slides up over the page, as tall as what it holds. */
export function Sheet({ isOpen, title, closeLabel, onClose, children }: Props) {
  const [holder] = useState(() => document.createElement('div'));
  const [isShown, setIsShown] = useState(isOpen);
  if (isOpen && !isShown) setIsShown(true);

  const onGone = useEffectEvent((byUser: boolean) => {
    setIsShown(false);
    if (byUser) onClose();
  });
  const present = useEffectEvent(async () => {
    const modal = await modalController.create({
      component: holder,
      cssClass: 'bottom-sheet',
      animated: mayMove(),
      breakpoints: [0, 1],
      initialBreakpoint: 1,
      htmlAttributes: { 'aria-label': title },
    });
    holdTaps();
    await modal.present();
    void modal.onDidDismiss().then(({ role }) => onGone(role !== 'closed'));
    return modal;
  });
  useEffect(() => {
    if (!isOpen) return;
    const presented = present();
    return () => void presented.then((modal) => modal.dismiss(undefined, 'closed'));
  }, [isOpen]);

  return (
    isShown &&
    createPortal(
      <div className="bottom-sheet-content stack ion-content-scroll-host">
        <div className="with-action">
          <h2 className="row-text">{title}</h2>
          <Button look="bare" icon={closeOutline} aria-label={closeLabel} onClick={onClose} />
        </div>
        {children}
      </div>,
      holder,
    )
  );
}
