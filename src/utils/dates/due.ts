import dayjs from 'dayjs';
import type { FormDraft } from '../../interfaces/draft';

/** Home's notice appears with the first reminder. */
const NOTICE_WEEKS = 6;
const REMINDER_WEEKS = [NOTICE_WEEKS, 2];
const REMINDER_HOUR = 10;

export type EndingDraft = FormDraft & { awardEndsOn: string };

export interface Reminder {
  at: Date;
  weeks: number;
}

/** The renewal that was begun from a draft: the one that was handed in, else the latest. */
export function renewalOf(draft: FormDraft, drafts: readonly FormDraft[]): FormDraft | undefined {
  const renewals = drafts.filter((other) => other.isRenewal && other.takenOverFrom === draft.id).reverse();
  return renewals.find((renewal) => renewal.handedInOn ?? renewal.awardEndsOn) ?? renewals[0];
}

/** Whether the end of a draft's award still calls for action. */
function isPending(draft: FormDraft, drafts: readonly FormDraft[]): draft is EndingDraft {
  if (!draft.awardEndsOn || draft.awardEndsOn === draft.settledEnd) return false;
  const renewal = renewalOf(draft, drafts);
  return !renewal?.handedInOn && !renewal?.awardEndsOn;
}

/** The drafts whose award ends within six weeks or has ended, most urgent first. */
export function dueDrafts(drafts: readonly FormDraft[], today: string): EndingDraft[] {
  const horizon = dayjs(today).add(NOTICE_WEEKS, 'week').format('YYYY-MM-DD');
  return drafts
    .filter((draft) => isPending(draft, drafts))
    .filter((draft) => draft.awardEndsOn <= horizon)
    .sort((a, b) => a.awardEndsOn.localeCompare(b.awardEndsOn));
}

/** A draft's reminders that are still to come, earliest first. A phone would show a past one at once. */
export function remindersOf(draft: FormDraft, drafts: readonly FormDraft[], now: Date): Reminder[] {
  if (!draft.remind || !isPending(draft, drafts)) return [];
  const end = dayjs(draft.awardEndsOn).hour(REMINDER_HOUR);
  return REMINDER_WEEKS.map((weeks) => ({ at: end.subtract(weeks, 'week').toDate(), weeks })).filter(
    ({ at }) => at > now,
  );
}

/** Every reminder to come, earliest first. The text names no draft, so a day needs only its most urgent one. */
export function allReminders(drafts: readonly FormDraft[], now: Date): Reminder[] {
  const all = drafts.flatMap((draft) => remindersOf(draft, drafts, now)).sort((a, b) => b.weeks - a.weeks);
  const distinct = new Map(all.map((reminder) => [reminder.at.getTime(), reminder]));
  return [...distinct.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
}
