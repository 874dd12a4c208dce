import { modalController } from '@ionic/core/components';
import { defineCustomElement as defineModal } from '@ionic/core/components/ion-modal.js';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { holdTaps } from './holdTaps';
import { mayMove } from './motion';

defineModal();

/** Covers the app for as long as it is rendered. Android's Back and Escape only call `onBack`. */
export function FullScreen({ label, onBack, children }: { label: string; onBack: () => void; children: ReactNode }) {
  const [holder] = useState(() => document.createElement('div'));
  const goBack = useEffectEvent(onBack);
  const present = useEffectEvent(async () => {
    const modal = await modalController.create({
      component: holder,
      cssClass: 'full-screen',
      animated: mayMove(),
      htmlAttributes: { 'aria-label': label },
      canDismiss: (_, role) => {
        if (role !== 'closed') goBack();
        return Promise.resolve(role === 'closed');
      },
    });
    holdTaps();
    await modal.present();
    return modal;
  });
  useEffect(() => {
    const presented = present();
    return () => {
      holdTaps();
      void presented.then((modal) => Object.assign(modal, { animated: false }).dismiss(undefined, 'closed'));
    };
  }, []);
  return createPortal(children, holder);
}
