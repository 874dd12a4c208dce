import type { JSX as Ionic } from '@ionic/core/components';
import { defineCustomElement as defineToggle } from '@ionic/core/components/ion-toggle.js';
import type { PropsWithChildren, ReactNode } from 'react';

// Not React's `IonToggle`, which would be part of the start script.
defineToggle();

declare module 'react' {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React's types list elements only there.
  namespace JSX {
    interface IntrinsicElements {
      /** React listens for the event whose name follows `on`. */
      'ion-toggle': PropsWithChildren<
        Pick<Ionic.IonToggle, 'justify' | 'checked'> & { onionChange: Ionic.IonToggle['onIonChange'] }
      >;
    }
  }
}

interface Props {
  checked: boolean;
  onCheck: (checked: boolean) => void;
  children: ReactNode;
}

/** A setting that takes effect at once. An answer is an `Option`. */
export function Toggle({ checked, onCheck, children }: Props) {
  return (
    <ion-toggle justify="space-between" checked={checked} onionChange={({ detail }) => onCheck(detail.checked)}>
      {children}
    </ion-toggle>
  );
}
