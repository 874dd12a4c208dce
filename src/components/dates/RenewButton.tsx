import { refreshOutline } from 'ionicons/icons';
import type { FormDraft } from '../../interfaces/draft';
import { Button } from '../../ui/Button';
import { renewalOf, renewingForm } from '../../utils/dates/due';
import { paths, useNavigation } from '../navigation';
import { useWording } from '../state/useWording';
import { useApplications } from './applications';

/** Begins the renewal of an award, or leads to the one that is begun. Nothing shows where no form renews it. */
export function RenewButton({ draft, look }: { draft: FormDraft; look?: 'quiet' }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const all = useApplications();
  const renewsWith = renewingForm(draft, all);
  if (!renewsWith) return null;
  const renewal = renewalOf(draft, all);
  const pageOf = renewal?.status === 'draft' && renewal.currentQuestionId ? paths.question : paths.summary;
  const path = renewal ? pageOf(renewal.id) : paths.review(renewsWith, draft.householdId);
  return (
    <Button look={look} icon={refreshOutline} onClick={() => open(path)}>
      {t(renewal ? 'dates.openRenewal' : 'dates.renew')}
    </Button>
  );
}
