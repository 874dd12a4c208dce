import { useStore } from 'zustand';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { reminderProblem, updateReminders } from './reminders';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { remindersOf } from '../../utils/dates/pending';
import { openAppSettings } from '../../utils/device/appSettings';
import { platform } from '../../utils/device/platform';
import { askToNotify } from '../../utils/device/reminders';
import { formatDay } from '../../utils/text/format';
import { saved, toast } from '../shell/dialogs';
import { useApplications } from './applications';
import { useWording } from '../state/useWording';

async function askPermission(): Promise<boolean> {
  const allowed = await askToNotify().catch(() => false);
  updateReminders({ always: true });
  return allowed;
}

/** The wish is kept even if the phone refuses, so that reminders begin once it is allowed. */
export function ReminderOption({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const problem = useStore(reminderProblem);
  const [next] = remindersOf(draft, useApplications(), new Date());

  async function choose(remind: boolean): Promise<void> {
    if (remind) await askPermission();
    await saved(userData.updateDraft(draft.id, { remind }));
  }

  async function allow(): Promise<void> {
    if (!(await askPermission())) await openAppSettings().catch(() => toast(t('dictation.settingsFailed')));
  }

  const status =
    next && problem ? (
      <Notice tone="warning">
        <p>{t(`dates.${problem}`)}</p>
        <Button look="quiet" onClick={() => void allow()}>
          {t(problem === 'failed' ? 'common.retry' : 'dates.allow')}
        </Button>
      </Notice>
    ) : (
      <p className="muted small">
        {next ? t('dates.nextReminder', { date: formatDay(next.at.toISOString()) }) : t('dates.noReminder')}
      </p>
    );
  return (
    <div className="stack tight">
      <Option checked={!!draft.remind} onCheck={(remind) => void choose(remind)}>
        {t('dates.remind')}
      </Option>
      <div role="status">{draft.remind && status}</div>
      {draft.remind && next && platform === 'android' && <p className="muted small">{t('dates.asleep')}</p>}
    </div>
  );
}
