import type { FormDraft } from '../../interfaces/draft';
import type { LetterKind, Received } from '../../interfaces/received';
import { userData } from '../../storage/appData';
import { senderById } from '../../storage/correspondence';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Prose } from '../../ui/Prose';
import { isAnswered, type Pending } from '../../utils/dates/pending';
import { useApplications } from '../dates/applications';
import { CalendarButton } from '../dates/CalendarButton';
import { SettleButton } from '../dates/DueNotice';
import { PendingDay } from '../dates/PendingDay';
import { saved } from '../shell/dialogs';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';

function StillOpen({ received }: { received: Received }) {
  const { t } = useWording();
  if (!received.remedy) return <p>{t('received.late.printed')}</p>;
  const sender = senderById(received.sender);
  // § 60 VwGO gives two weeks, § 67 SGG and § 110 AO a month.
  const time = t(sender && sender.law !== 'vwgo' ? 'received.late.month' : 'received.late.twoWeeks');
  const ways = [...(sender?.reviews ? ['review'] : []), 'arrived', 'notice', 'blameless'];
  return (
    <>
      <strong>{t('received.stillOpen')}</strong>
      <Prose text={ways.map((way) => `- ${t(`received.late.${way}`, { time })}`).join('\n')} />
    </>
  );
}

export function LetterDeadline({ draft, received, kind }: { draft: FormDraft; received: Received; kind: LetterKind }) {
  const { t } = useWording();
  const today = useToday();
  const { drafts } = useApplications();
  if (!draft.dueOn) return <Notice>{t('received.noDay')}</Notice>;
  const pending: Pending = { kind: 'letter', day: draft.dueOn, draft };
  const isSettled = draft.settledDue === draft.dueOn;
  if (isSettled || isAnswered(draft, drafts)) {
    return (
      <Notice tone="success" title={t('dates.settle')}>
        {isSettled && (
          <Button look="quiet" onClick={() => void saved(userData.updateDraft(draft.id, { settledDue: undefined }))}>
            {t('received.reopen')}
          </Button>
        )}
      </Notice>
    );
  }
  return (
    <Notice tone="warning" data-pending="letter">
      <PendingDay pending={pending} unnamed />
      {draft.dueOn < today ? (
        <StillOpen received={received} />
      ) : (
        kind.deadline !== 'appointment' && <p>{t('received.mustArrive')}</p>
      )}
      {received.remedy && <p className="small">{t('received.cautious')}</p>}
      <div className="cluster">
        <CalendarButton {...pending} />
        <SettleButton {...pending} />
      </div>
    </Notice>
  );
}
