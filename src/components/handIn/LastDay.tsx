import dayjs from 'dayjs';
import { Card } from '../../ui/Card';
import { dayInWords } from '../../utils/input/monthNames';
import { WithTerms } from '../language/WithTerms';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';

const WEEKEND = [0, 6];

export function LastDayLine({ day }: { day: string }) {
  const { t, language } = useWording();
  const today = useToday();
  const key = day === today ? 'today' : day < today ? 'passed' : 'by';
  return t(`lastDay.${key}`, { date: dayInWords(day, language).replace(/ /g, '\u00a0') });
}

interface Props {
  day: string | undefined;
  reason: string;
  /** Earlier papers have left the app. */
  mayHaveGone: boolean;
}

/** That nothing has gone yet, by when it has to arrive, and why. */
export function LastDay({ day, reason, mayHaveGone }: Props) {
  const { t } = useWording();
  const today = useToday();
  return (
    <Card tone="lead" data-last-day={day}>
      {day && (
        <h2>
          <LastDayLine day={day} />
        </h2>
      )}
      {day && day >= today && WEEKEND.includes(dayjs(day).day()) && <p>{t('lastDay.weekend')}</p>}
      {reason && (
        <p className="muted small">
          <WithTerms text={reason} />
        </p>
      )}
      <p className="hint">
        {!mayHaveGone && (
          <>
            <strong>{t('handInScreen.nothingSent')}</strong>
            <br />
          </>
        )}
        {t('handInScreen.nothingSentText')}
      </p>
    </Card>
  );
}
