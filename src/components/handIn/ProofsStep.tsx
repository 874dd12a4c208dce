import type { FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import { ProofList } from '../proofs/ProofList';
import { useWording } from '../state/useWording';
import { NextButton, StepPage, type HandInFlow } from './StepPage';

interface Props {
  flow: HandInFlow;
  draft: FormDraft;
  proofs: NeededProof[];
  /** What is missing can be sent after the application. */
  mayFollow: boolean;
}

export function ProofsStep({ flow, draft, proofs, mayFollow }: Props) {
  const { t } = useWording();
  return (
    <StepPage flow={flow} actions={<NextButton flow={flow} />}>
      {mayFollow && <p>{t('steps.proofs.mayFollow')}</p>}
      <ProofList householdId={draft.householdId} draft={draft} proofs={proofs} />
    </StepPage>
  );
}
