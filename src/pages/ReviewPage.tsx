import { KnownFactsReview } from '../components/household/KnownFactsReview';
import { useHouseholds } from '../components/household/useHouseholds';
import { useKnownFacts } from '../components/household/useKnownFacts';
import { useRouteParam } from '../components/navigation';
import { MissingPage } from '../components/shell/MissingPage';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';
import type { Household } from '../interfaces/household';

function LoadedReview({ household, templateId }: { household: Household; templateId: string }) {
  const target = useTemplate(templateId);
  const known = useKnownFacts(household.id);
  return target && known && <KnownFactsReview household={household} known={known} target={target} />;
}

export function ReviewPage() {
  const templateId = useRouteParam('templateId');
  const householdId = useRouteParam('householdId');
  const household = useHouseholds().find(({ id }) => id === householdId);
  if (!catalogEntry(templateId)) return <MissingPage reason="form" />;
  return household ? <LoadedReview household={household} templateId={templateId} /> : <MissingPage reason="draft" />;
}
