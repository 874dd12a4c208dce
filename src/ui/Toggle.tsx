import { IonToggle } from '@ionic/react';
import type { ReactNode } from 'react';

interface Props {
  checked: boolean;
  onCheck: (checked: boolean) => void;
  children: ReactNode;
}

/** A setting that takes effect at once. An answer is an `Option`. */
export function Toggle({ checked, onCheck, children }: Props) {
  return (
    <IonToggle justify="space-between" checked={checked} onIonChange={({ detail }) => onCheck(detail.checked)}>
      {children}
    </IonToggle>
  );
}
