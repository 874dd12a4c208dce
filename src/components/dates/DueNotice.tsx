import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { correspondence } from '../../storage/correspondence';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { renewalOf, renewingForm } from '../../utils/dates/due';
import type { Pending } from '../../utils/dates/pending';
import { officeOf } from '../../utils/dates/silence';
import { paths, useNavigation } from '../navigation';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { useApplications } from './applications';
import { CalendarButton } from './CalendarButton';
import { PendingDay } from './PendingDay';
import { RenewButton } from './RenewButton';

export function SettleButton({ kind, day, draft }: Pending) {
  const { t } = useWording();
  async function settle(): Promise<void> {
    const text = { title: t('dates.settleTitle'), message: t('dates.settleText'), ok: t('question.remove') };
    const patch = kind === 'letter' ? { settledDue: day } : { settledEnd: day };
    if (await confirm(text)) await saved(userData.updateDraft(draft.id, patch));
  }
  return (
    <Button look="quiet" onClick={() => void settle()}>
      {t('dates.settle')}
    </Button>
  );
}

function Renewal({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const all = useApplications();
  const advice = renewalOf(draft, all) ? 'renewalOpen' : renewingForm(draft, all) ? 'renewNow' : 'askOffice';
  return (
    <>
      <p>{t(`dates.${advice}`)}</p>
      <RenewButton draft={draft} />
    </>
  );
}

function Chase({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const all = useApplications();
  const begun = all.drafts.find(({ replyTo, handedInOn }) => replyTo === draft.id && !handedInOn);
  const { id: replyTo, householdId, handedInOn: date } = draft;
  const start = {
    householdId,
    date,
    replyTo,
    office: officeOf(draft, all),
    about: all.awaited[draft.templateId]?.about,
  };
  const path = begun ? paths.summary(begun.id) : paths.newLetter(correspondence.replies.chaser, start);
  return (
    <div className="cluster">
      <Button onClick={() => open(path)}>{t('dates.chase')}</Button>
      <Button look="quiet" onClick={() => void saved(userData.updateDraft(draft.id, { gotAnswer: true }))}>
        {t('dates.gotAnswer')}
      </Button>
    </div>
  );
}

export function DueNotice({ pending }: { pending: Pending }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const { kind, draft } = pending;
  return (
    <Notice tone={kind === 'silence' ? 'plain' : 'warning'} data-pending={kind}>
      <PendingDay pending={pending} />
      {kind === 'awardEnd' && <Renewal draft={draft} />}
      {kind === 'letter' && <Button onClick={() => open(paths.keptLetter(draft.id))}>{t('dates.openLetter')}</Button>}
      {kind === 'silence' ? (
        <Chase draft={draft} />
      ) : (
        <div className="cluster">
          <CalendarButton {...pending} />
          <SettleButton {...pending} />
        </div>
      )}
    </Notice>
  );
}
