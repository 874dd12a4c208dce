import { calendarOutline } from 'ionicons/icons';
import { Button } from '../../ui/Button';
import { DAYS_BEFORE, type Pending } from '../../utils/dates/pending';
import { platform } from '../../utils/device/platform';
import { formatDate } from '../../utils/text/format';
import { toast } from '../shell/dialogs';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';

/** Calendars are often shared or kept online, so the entry names no person, office or benefit. */
export function CalendarButton({ kind, day, draft }: Pending) {
  const { t } = useWording();
  const today = useToday();
  if (kind === 'silence' || day < today) return null;
  const daysBefore = DAYS_BEFORE[kind];

  async function add(): Promise<void> {
    const [{ calendarEntry }, { saveFiles, shareFiles }] = await Promise.all([
      import('../../utils/dates/calendarEntry'),
      import('../../utils/device/shareFiles'),
    ]);
    const entry = calendarEntry({
      uid: `${draft.id}-${day}`,
      day,
      time: kind === 'letter' ? draft.received?.time : undefined,
      title: t('dates.calendarTitle'),
      description: t('dates.notification', { date: formatDate(day) }),
      daysBefore,
    });
    const file = { name: `Termin-${day}.ics`, type: 'text/calendar', bytes: new Blob([entry]) };
    // Android's share sheet need not list a calendar, but a saved file opens with one.
    if (await (platform === 'android' ? saveFiles : shareFiles)([file])) toast(t('dates.calendarHow'));
  }

  return (
    <Button look="quiet" icon={calendarOutline} onClick={() => void add().catch(() => toast(t('common.saveFailed')))}>
      {t('dates.calendar')}
    </Button>
  );
}
