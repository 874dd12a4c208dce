import { HouseholdList } from '../household/HouseholdList';
import { OpenedHousehold } from '../household/OpenedHousehold';
import { useHouseholdInView, useHouseholds } from '../household/useHouseholds';
import { useWording } from '../state/useWording';
import { DraftRows } from './DraftRows';

/** The drafts, last edited first, and by household once there are two. */
export function DraftList() {
  const { t } = useWording();
  const households = useHouseholds();
  const inView = useHouseholdInView();
  if (households.length === 0) return <p className="muted">{t('drafts.empty')}</p>;
  if (!inView) return <HouseholdList households={households} />;
  return households.length > 1 ? <OpenedHousehold household={inView} /> : <DraftRows drafts={inView.drafts} />;
}
