import { DraftActions } from '../components/drafts/DraftActions';
import { OpenDraft } from '../components/drafts/OpenDraft';
import { EstimateResult, type Choices } from '../components/estimate/EstimateResult';
import { bringIntoView } from '../components/household/useHouseholds';
import { paths, useNavigation } from '../components/navigation';
import { saved } from '../components/shell/dialogs';
import { useWording } from '../components/state/useWording';
import type { FormDraft } from '../interfaces/draft';
import { userData } from '../storage/appData';
import { Button } from '../ui/Button';

export function StoredEstimatePage() {
  const { t } = useWording();
  const navigation = useNavigation();

  async function keep({ id, householdId }: FormDraft, estimate: Choices, formId: string | undefined): Promise<void> {
    if (!(await saved(userData.updateDraft(id, { estimate })))) return;
    bringIntoView(householdId);
    if (formId) navigation.open(paths.form(formId));
    else navigation.home();
  }
  function again({ householdId }: FormDraft): void {
    bringIntoView(householdId);
    navigation.replace(paths.guide);
  }
  return (
    <OpenDraft isEstimate>
      {({ draft, interview }) => (
        <EstimateResult
          interview={interview}
          stored={draft.estimate}
          onBack={() => navigation.back(paths.home)}
          onAnswerMissing={() => again(draft)}
          onKeep={(choices, formId) => void keep(draft, choices, formId)}
        >
          <DraftActions draft={draft} leave={navigation.home}>
            <Button look="quiet" onClick={() => again(draft)}>
              {t('estimate.again')}
            </Button>
          </DraftActions>
        </EstimateResult>
      )}
    </OpenDraft>
  );
}
