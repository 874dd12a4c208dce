import dayjs from 'dayjs';
import type { Translate } from '../../interfaces/ports';
import type { Pending } from '../../utils/dates/pending';
import { joined } from '../../utils/text/direction';
import { formatDate } from '../../utils/text/format';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { Dated } from './Dated';

function headline(t: Translate, { kind, day, draft }: Pending, hasPassed: boolean): string {
  const date = formatDate(day);
  if (kind === 'silence') return t('dates.silence', { date });
  if (kind === 'awardEnd') return t(hasPassed ? 'dates.ended' : 'dates.ends', { date });
  if (hasPassed) return t('dates.passed', { date });
  const time = draft.received?.time;
  return time ? t('dates.appointment', { date: `${date}, ${time}` }) : t('dates.lastDay', { date });
}

/** The day, how far off it is and, unless the page says so already, what it is about. */
export function PendingDay({ pending, unnamed }: { pending: Pending; unnamed?: boolean }) {
  const { t } = useWording();
  const { kind, day, draft } = pending;
  const left = dayjs(day).diff(useToday(), 'day');
  return (
    <Dated day={day}>
      <strong>{headline(t, pending, left < 0)}</strong>
      {!unnamed && <bdi className="small">{joined(t, [draft.applicantName, draft.title])}</bdi>}
      {kind === 'letter' && left >= 0 && (
        <span className={left <= 3 ? 'alarm small' : 'small'}>
          {left === 0 ? t('dates.today') : t('dates.daysLeft', { number: left })}
        </span>
      )}
    </Dated>
  );
}
