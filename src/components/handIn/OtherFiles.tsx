import { useEffect, useEffectEvent } from 'react';
import { printWords } from '../../storage/printWords';
import { useWording } from '../state/useWording';
import { BoxNotes } from './BoxNotes';
import { PaperNotices } from './PaperNotices';
import { PdfPreview } from './PdfPreview';
import { useMaking } from './useMaking';
import { shelve } from './usePackage';
import type { Parcel } from './useParcel';
import type { Recording } from './useRecording';
import { MakingState } from './Working';

export const OTHER_OUTPUTS = ['forPrinting', 'editable', 'answerSheet'] as const;
export type OtherOutput = (typeof OTHER_OUTPUTS)[number];

interface Props {
  parcel: Parcel;
  output: OtherOutput;
  onBack: () => void;
  recording: Recording;
}

/** The same answers in another shape than the chosen route needs. */
export function OtherFiles({ parcel, output, onBack, recording }: Props) {
  const { t } = useWording();
  const { papers } = parcel.contents;
  const making = useMaking(async ({ makeFiles }, watch) => {
    const job = await parcel.withProofs();
    const made = await makeFiles(job, printWords, output, watch);
    return {
      notes: made.notes,
      packed: await shelve(recording.shelf, parcel, job, output, () => Promise.resolve(made)),
    };
  });
  const start = useEffectEvent(making.start);
  useEffect(() => start(), [output]);
  const packed = making.result?.packed;
  const onLeave = () => packed && recording.leave(packed);

  return (
    <PdfPreview title={t(`preview.${output}`)} files={packed?.files} {...{ onBack, onLeave }}>
      {output === 'editable' && <PaperNotices papers={papers} blanks={parcel.job.blanks} lacking="leftOut" />}
      {making.result ? (
        <BoxNotes papers={papers} notes={making.result.notes} />
      ) : (
        <MakingState {...making} onRetry={() => making.start()} />
      )}
    </PdfPreview>
  );
}
