import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../utils/async/queue';
import { allReminders } from '../../utils/dates/pending';
import { onResume } from '../../utils/device/lifecycle';
import { replaceNotifications, type Notification } from '../../utils/device/reminders';
import { userData } from '../../storage/appData';
import { currentWording } from '../../storage/texts';
import { formatDate } from '../../utils/text/format';
import { applicationsOf } from './applications';

/** Why the phone does not hold the reminders that the drafts ask for. */
export const reminderProblem = createStore<'notAllowed' | 'failed' | undefined>(() => undefined);

/** The text can be read on a locked screen, so it names no person, benefit or draft. */
function wantedNotifications(): Notification[] {
  const { t } = currentWording.getState();
  return allReminders(applicationsOf(userData.state.getState().drafts), new Date()).map(({ at, day }) => ({
    at,
    title: t('app.name'),
    body: t('dates.notification', { date: formatDate(day) }),
  }));
}

const inTurn = createQueue();
let scheduled: string | undefined;

/** `always` also finds a permission that was given or taken away. */
export function updateReminders({ always = false } = {}): void {
  void inTurn(async () => {
    const wanted = wantedNotifications();
    const plan = JSON.stringify(wanted);
    if (plan === scheduled && !always) return;
    try {
      reminderProblem.setState((await replaceNotifications(wanted)) ? undefined : 'notAllowed', true);
      scheduled = plan;
    } catch {
      reminderProblem.setState('failed', true);
      scheduled = undefined;
    }
  });
}

/** The reminders follow from the stored drafts alone, however these came to change. */
export function keepRemindersInStep(): void {
  userData.state.subscribe(() => updateReminders());
  currentWording.subscribe(() => updateReminders());
  onResume(() => updateReminders({ always: true }));
  updateReminders();
}
