import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import { userData } from '../../storage/appData';
import { purposeOf } from '../../storage/proofKinds';
import { List } from '../../ui/List';
import { Option } from '../../ui/Option';
import { Sheet } from '../../ui/Sheet';
import { scopeName } from '../../utils/text/wording';
import { saved } from '../shell/dialogs';
import { useDocuments } from '../state/useDocuments';
import { usePacks, useWording } from '../state/useWording';
import { DocumentPages } from './DocumentPages';
import { ProofRow } from './ProofRow';

function OnPaper({ draft, proofKey }: { draft: FormDraft; proofKey: string }) {
  const { t } = useWording();
  // Ahead of the store while the save is under way.
  const [saving, setSaving] = useState<boolean>();
  const ticked = draft.tickedProofs ?? [];
  async function tick(checked: boolean) {
    const others = ticked.filter((key) => key !== proofKey);
    setSaving(checked);
    await saved(userData.updateDraft(draft.id, { tickedProofs: checked ? [...others, proofKey] : others }));
    setSaving(undefined);
  }
  return (
    <Option plain checked={saving ?? ticked.includes(proofKey)} onCheck={(checked) => void tick(checked)}>
      {t('scan.onPaper')}
    </Option>
  );
}

interface Props {
  householdId: string;
  proofs: NeededProof[];
  /** With it, a proof can also be ticked as being at hand on paper. */
  draft?: FormDraft;
}

export function ProofList({ householdId, proofs, draft }: Props) {
  const { t } = useWording();
  const documents = useDocuments(householdId);
  // The proof stays while its sheet slides away.
  const [opened, setOpened] = useState<NeededProof>();
  const [isOpen, setOpen] = useState(false);
  if (!usePacks('scan') || !documents) return null;

  function open(proof: NeededProof) {
    setOpened(proof);
    setOpen(true);
  }
  return (
    <>
      <List>
        {proofs.map((proof) => (
          <ProofRow
            key={proof.key}
            householdId={householdId}
            proof={proof}
            documents={documents}
            isOnPaper={draft?.tickedProofs?.includes(proof.key) ?? false}
            onOpen={() => open(proof)}
          />
        ))}
      </List>
      {opened && (
        <Sheet
          isOpen={isOpen}
          title={t(`proofs.${opened.id}`)}
          closeLabel={t('common.close')}
          onClose={() => setOpen(false)}
        >
          {opened.scope.parent && <bdi className="person">{scopeName(t, opened.scope)}</bdi>}
          <DocumentPages key={opened.key} householdId={householdId} kind="proof" purpose={purposeOf(opened)} />
          {draft && <OnPaper draft={draft} proofKey={opened.key} />}
        </Sheet>
      )}
    </>
  );
}
