import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { owedCount, withNothingOwed } from '../../utils/handIn/owed';
import { joined } from '../../utils/text/direction';
import { useDraftsInView } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';

/** On Home: each application or letter whose office is still waiting for proofs. */
export function OwedProofs() {
  const { t } = useWording();
  const { open } = useNavigation();

  async function settle(draft: FormDraft): Promise<void> {
    if (await confirm({ title: t('dates.settleTitle'), message: t('owedProofs.settleText'), ok: t('question.remove') }))
      await saved(userData.updateDraft(draft.id, withNothingOwed(draft)));
  }

  return useDraftsInView().map((draft) => {
    const { id, applicantName, title } = draft;
    const number = owedCount(draft);
    return (
      number > 0 && (
        <Card key={id} data-owed-proofs>
          <h2>{t('owedProofs.title', { number })}</h2>
          <bdi className="small">{joined(t, [applicantName, title])}</bdi>
          <Button onClick={() => open(paths.handIn(id))}>{t('owedProofs.send')}</Button>
          <Button look="quiet" onClick={() => void settle(draft)}>
            {t('owedProofs.settle')}
          </Button>
        </Card>
      )
    );
  });
}
