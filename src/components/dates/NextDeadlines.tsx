import { timeOutline } from 'ionicons/icons';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { pendingOf } from '../../utils/dates/pending';
import { useDraftsInView, useHouseholdInView } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { applicationsOf } from './applications';
import { DueNotice } from './DueNotice';
import { PendingDay } from './PendingDay';

/** The next deadline with its actions, a line for each further one, and the way to the timeline. */
export function NextDeadlines() {
  const { t } = useWording();
  const { open } = useNavigation();
  const drafts = useDraftsInView();
  const household = useHouseholdInView();
  const [next, ...later] = pendingOf(applicationsOf(drafts), useToday());
  if (!next && !household) return null;
  return (
    <div className="stack tight">
      {next && <DueNotice pending={next} />}
      {(later.length > 0 || household) && (
        <List>
          {later.map((pending) => {
            const { id, householdId } = pending.draft;
            const path = pending.kind === 'letter' ? paths.keptLetter(id) : paths.timeline(householdId);
            return (
              <Row key={pending.kind + id} onClick={() => open(path)}>
                <PendingDay pending={pending} />
              </Row>
            );
          })}
          {household && (
            <Row icon={timeOutline} title={t('timeline.title')} onClick={() => open(paths.timeline(household.id))} />
          )}
        </List>
      )}
    </div>
  );
}
