import type { Household } from '../../interfaces/household';
import { loadPacks } from '../../storage/texts';
import { useHouseholdInView } from '../household/useHouseholds';
import { useLoaded } from '../state/useLoaded';

const loadPlan = async () => (await Promise.all([import('./Plan'), loadPacks(['plan'])]))[0].Plan;

function LoadedPlan({ household }: { household: Household }) {
  // Home must open without it.
  const Plan = useLoaded('plan', loadPlan, () => undefined);
  return Plan && <Plan key={household.id} household={household} />;
}

/** The plan of the one household in view. Its code and the forms that it reads stay out of the start script. */
export function PlanOnDemand() {
  const household = useHouseholdInView();
  return household && <LoadedPlan household={household} />;
}
