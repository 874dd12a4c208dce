import { IonApp, setupIonicReact } from '@ionic/react';
import type { ReactNode } from 'react';
import { Hyphens } from './Hyphens';
import './styles';

// The input shims serve Ionic's text fields, and the app uses the platform's.
setupIonicReact({ hardwareBackButton: true, inputShims: false });

export function Shell({ children }: { children: ReactNode }) {
  return (
    <>
      <IonApp>{children}</IonApp>
      <Hyphens />
    </>
  );
}
