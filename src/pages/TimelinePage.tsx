import { applicationsOf } from '../components/dates/applications';
import { Dated } from '../components/dates/Dated';
import { DueNotice } from '../components/dates/DueNotice';
import { useHouseholds } from '../components/household/useHouseholds';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { MissingPage } from '../components/shell/MissingPage';
import { SubPage } from '../components/shell/SubPage';
import { useToday } from '../components/state/useToday';
import { usePacks, useWording } from '../components/state/useWording';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { pendingOf } from '../utils/dates/pending';
import { timelineOf, type TimelineEvent } from '../utils/dates/timeline';
import { formatDate } from '../utils/text/format';

function pathOf({ kind, draft }: TimelineEvent): string {
  if (draft.received) return paths.keptLetter(draft.id);
  return kind !== 'awardEnd' && draft.sendings?.length ? paths.handIn(draft.id) : paths.summary(draft.id);
}

export function TimelinePage() {
  const { t } = useWording();
  const { open } = useNavigation();
  const today = useToday();
  const householdId = useRouteParam('householdId');
  const household = useHouseholds().find(({ id }) => id === householdId);
  if (!usePacks('received')) return null;
  if (!household) return <MissingPage />;

  const all = applicationsOf([...household.drafts].reverse());
  const events = timelineOf(all);
  const addLetter = (
    <Button look="primary" onClick={() => open(paths.received)}>
      {t('received.title')}
    </Button>
  );
  return (
    <SubPage title={t('timeline.title')} lead={household.applicantName} actions={addLetter}>
      {pendingOf(all, today).map((pending) => (
        <DueNotice key={pending.kind + pending.draft.id} pending={pending} />
      ))}
      {events.length === 0 && <p className="muted">{t('received.nothingYet')}</p>}
      <List>
        {events.map((event, index) => (
          <Row key={index} data-event={event.kind} onClick={() => open(pathOf(event))}>
            <Dated day={event.day}>
              <span className="muted small">
                {t(event.kind === 'awardEnd' ? 'dates.awardEndsOn' : `received.events.${event.kind}`)}
                {event.kind === 'awardEnd' ? ' ' : ' · '}
                {formatDate(event.day)}
              </span>
              <bdi className="row-title">{event.draft.title}</bdi>
              {!!event.owed && <span className="alarm small">{t('received.owed', { number: event.owed })}</span>}
            </Dated>
          </Row>
        ))}
      </List>
    </SubPage>
  );
}
