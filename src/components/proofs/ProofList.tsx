import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import { documentsFor, purposeOf } from '../../storage/proofKinds';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useDocuments } from '../state/useDocuments';
import { usePacks, useWording } from '../state/useWording';
import { DocumentPages } from './DocumentPages';

export function ProofList({ householdId, proofs }: { householdId: string; proofs: NeededProof[]; draft?: FormDraft }) {
  const { t } = useWording();
  const documents = useDocuments(householdId);
  const [opened, setOpened] = useState<NeededProof>();
  if (!usePacks('scan') || !documents) return null;
  return (
    <>
      <List>
        {proofs.map((proof) => (
          <Row key={proof.key} data-proof={proof.key} title={t(`proofs.${proof.id}`)} onClick={() => setOpened(proof)}>
            {t('scan.pages', { number: documentsFor(documents, proof).length })}
          </Row>
        ))}
      </List>
      <Sheet
        isOpen={!!opened}
        title={opened ? t(`proofs.${opened.id}`) : ''}
        closeLabel={t('common.close')}
        onClose={() => setOpened(undefined)}
      >
        {opened && <DocumentPages householdId={householdId} kind="proof" purpose={purposeOf(opened)} />}
      </Sheet>
    </>
  );
}
