import { IonList } from '@ionic/react';
import type { ReactNode } from 'react';

/** Ruled lines. Its children are `Row`s, and nothing else. */
export function List({ children }: { children: ReactNode }) {
  return <IonList lines="full">{children}</IonList>;
}
