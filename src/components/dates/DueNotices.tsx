import { useDraftsInView } from '../household/useHouseholds';
import { useLoaded } from '../state/useLoaded';

function Loaded() {
  const NextDeadlines = useLoaded('next deadlines', async () => (await import('./NextDeadlines')).NextDeadlines);
  return NextDeadlines && <NextDeadlines />;
}

/** Home's deadlines. Their code loads only once something has a date. */
export function DueNotices() {
  return useDraftsInView().some((draft) => draft.received ?? draft.handedInOn ?? draft.awardEndsOn) && <Loaded />;
}
