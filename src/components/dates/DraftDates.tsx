import { calendarOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { isPhone } from '../../utils/device/platform';
import { formatDate } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { CalendarButton } from './CalendarButton';
import { DateField } from './DateField';
import { ReminderOption } from './ReminderOption';
import { RenewButton } from './RenewButton';

/** For a complete draft. One that is reopened later keeps showing the dates it has. */
export function DraftDates({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const [isEditing, setIsEditing] = useState(false);
  const noted = (['handedInOn', 'awardEndsOn'] as const).filter((name) => draft[name]);
  if (draft.status !== 'complete' && noted.length === 0 && !isEditing) return null;

  const fields = (
    <div className="stack">
      <DateField
        label={t('dates.handedInOn')}
        stored={draft.handedInOn}
        save={(handedInOn) => userData.updateDraft(draft.id, { handedInOn })}
      />
      <DateField
        label={t('dates.awardEndsOn')}
        help={t('dates.awardHelp')}
        allowFuture
        stored={draft.awardEndsOn}
        save={(awardEndsOn) => userData.updateDraft(draft.id, { awardEndsOn })}
      />
    </div>
  );
  const overview = (
    <>
      {noted.map((name) => (
        <p key={name}>
          {t(`dates.${name}`)} <bdi className="ink">{formatDate(draft[name] ?? '')}</bdi>
        </p>
      ))}
      <Button look="quiet" icon={calendarOutline} onClick={() => setIsEditing(true)}>
        {t(noted.length > 0 ? 'dates.change' : 'dates.add')}
      </Button>
    </>
  );
  return (
    <Block title={t('dates.title')}>
      {(isEditing || !draft.awardEndsOn) && <p className="muted small">{t('dates.why')}</p>}
      {isEditing ? fields : overview}
      {draft.awardEndsOn && <CalendarButton kind="awardEnd" day={draft.awardEndsOn} draft={draft} />}
      {isPhone && draft.awardEndsOn && <ReminderOption draft={draft} />}
      <RenewButton look="quiet" draft={draft} />
    </Block>
  );
}
