import { KnownFactsReview } from '../components/household/KnownFactsReview';
import { useHouseholds } from '../components/household/useHouseholds';
import { useKnowledge } from '../components/household/useKnowledge';
import { useRouteParam } from '../components/navigation';
import { MissingPage } from '../components/shell/MissingPage';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';
import type { Household } from '../interfaces/household';

function LoadedReview({ household, templateId }: { household: Household; templateId: string }) {
  const target = useTemplate(templateId);
  const knowledge = useKnowledge(household.id);
  return target && knowledge && <KnownFactsReview {...{ household, knowledge, target }} />;
}

export function ReviewPage() {
  const templateId = useRouteParam('templateId');
  const householdId = useRouteParam('householdId');
  const household = useHouseholds().find(({ id }) => id === householdId);
  if (!catalogEntry(templateId)) return <MissingPage reason="form" />;
  return household ? <LoadedReview household={household} templateId={templateId} /> : <MissingPage reason="draft" />;
}
