import { IonProgressBar } from '@ionic/react';

export function ProgressBar({ percent, label }: { percent: number; label: string }) {
  return (
    // Ionic's own bar would be announced as a fraction of one.
    <div role="progressbar" aria-label={label} aria-valuenow={percent}>
      <IonProgressBar aria-hidden="true" value={percent / 100} />
    </div>
  );
}
