import { IonProgressBar } from '@ionic/react';
import { memo } from 'react';

interface Props {
  /** How far each step has got, from 0 to 1. */
  shares: readonly number[];
  /** What a screen reader hears, from 0 to 100. */
  percent: number;
  label: string;
}

const Piece = memo(function Piece({ share }: { share: number }) {
  // Each of Ionic's bars adds layers to every frame, and one that is empty or full has nothing to move.
  if (share === 0 || share === 1) return <span className={share ? 'step full' : 'step'} />;
  return <IonProgressBar aria-hidden="true" value={share} />;
});

/** A bar in pieces, one for each chapter. */
export function Steps({ shares, percent, label }: Props) {
  return (
    <div className="steps" role="progressbar" aria-label={label} aria-valuenow={percent}>
      {shares.map((share, index) => (
        <Piece key={index} share={share} />
      ))}
    </div>
  );
}
