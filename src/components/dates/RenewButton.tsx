import { refreshOutline } from 'ionicons/icons';
import type { FormDraft } from '../../interfaces/draft';
import { catalog } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { renewalOf } from '../../utils/dates/due';
import { paths, useNavigation } from '../navigation';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

interface Props {
  draft: FormDraft;
  renewsWith: string;
  look?: 'quiet';
}

/** Begins the renewal of a draft, or leads to the one that is begun. */
export function RenewButton({ draft, renewsWith, look }: Props) {
  const { t } = useWording();
  const { open } = useNavigation();
  const renewal = useUserState(({ drafts }) => renewalOf(draft, { drafts, forms: catalog.forms }));
  const pageOf = renewal?.status === 'draft' && renewal.currentQuestionId ? paths.question : paths.summary;
  const path = renewal ? pageOf(renewal.id) : paths.review(renewsWith, draft.householdId);
  return (
    <Button look={look} icon={refreshOutline} onClick={() => open(path)}>
      {t(renewal ? 'dates.openRenewal' : 'dates.renew')}
    </Button>
  );
}
