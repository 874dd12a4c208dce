import { useEffect, useEffectEvent } from 'react';
import { printWords } from '../../storage/printWords';
import { useWording } from '../state/useWording';
import { BoxNotes } from './BoxNotes';
import { PaperNotices } from './PaperNotices';
import { PdfPreview } from './PdfPreview';
import { useMaking } from './useMaking';
import type { Parcel } from './useParcel';
import type { OnLeave } from './useSharing';
import { MakingState } from './Working';

export const OTHER_OUTPUTS = ['forPrinting', 'editable', 'answerSheet'] as const;
export type OtherOutput = (typeof OTHER_OUTPUTS)[number];

interface Props {
  parcel: Parcel;
  output: OtherOutput;
  onBack: () => void;
  onLeave: OnLeave;
}

/** The same answers in another shape than the chosen route needs. */
export function OtherFiles({ parcel, output, onBack, onLeave }: Props) {
  const { t } = useWording();
  const { papers } = parcel.contents;
  const making = useMaking(async ({ makeFiles }, watch) =>
    makeFiles(await parcel.withProofs(), printWords, output, watch),
  );
  const start = useEffectEvent(making.start);
  useEffect(() => start(), [output]);

  return (
    <PdfPreview title={t(`preview.${output}`)} files={making.result?.files} {...{ onBack, onLeave }}>
      {output === 'editable' && <PaperNotices papers={papers} blanks={parcel.job.blanks} lacking="leftOut" />}
      {making.result ? (
        <BoxNotes papers={papers} notes={making.result.notes} />
      ) : (
        <MakingState {...making} onRetry={() => making.start()} />
      )}
    </PdfPreview>
  );
}
