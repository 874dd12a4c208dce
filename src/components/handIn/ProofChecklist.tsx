import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import { userData } from '../../storage/appData';
import { Block } from '../../ui/Block';
import { Option } from '../../ui/Option';
import { scopeName } from '../../utils/text/wording';
import { saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';

export function ProofChecklist({ draft, proofs }: { draft: FormDraft; proofs: NeededProof[] }) {
  const { t } = useWording();
  // Ahead of the store while a save is under way, so that quick ticks build on each other.
  const [saving, setSaving] = useState<string[]>();
  const ticked = saving ?? draft.tickedProofs ?? [];
  if (proofs.length === 0) return null;

  async function tick(key: string, checked: boolean) {
    const tickedProofs = checked ? [...ticked, key] : ticked.filter((other) => other !== key);
    setSaving(tickedProofs);
    await saved(userData.updateDraft(draft.id, { tickedProofs }));
    setSaving((latest) => (latest === tickedProofs ? undefined : latest));
  }

  return (
    <Block title={t('handInScreen.proofs')}>
      <p className="muted">{t('handInScreen.proofsHelp')}</p>
      {proofs.map(({ key, id, scope }) => (
        <Option key={key} checked={ticked.includes(key)} onCheck={(checked) => void tick(key, checked)}>
          {t(`proofs.${id}`)}
          {scope.parent && (
            <span className="beside">
              <bdi>{scopeName(t, scope)}</bdi>
            </span>
          )}
        </Option>
      ))}
    </Block>
  );
}
