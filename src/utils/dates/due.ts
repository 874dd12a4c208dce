import dayjs from 'dayjs';
import type { Catalog } from '../../interfaces/catalog';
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

/** The drafts, and the forms that say what renews what. */
export interface Applications {
  drafts: readonly FormDraft[];
  forms: Catalog['forms'];
}

const isLater = (day: string | undefined, than: string | undefined) => !day || !than || day > than;

/** The household's later application for the time after a draft's award: one that was handed in, else the latest. */
export function renewalOf(draft: FormDraft, { drafts, forms }: Applications): FormDraft | undefined {
  const renewsWith = forms.find(({ id }) => id === draft.templateId)?.renewsWith;
  const renewals = drafts
    .filter(
      ({ id, householdId, templateId }) =>
        id !== draft.id && householdId === draft.householdId && templateId === renewsWith,
    )
    .filter(
      ({ createdAt, handedInOn, awardEndsOn }) =>
        createdAt >= draft.createdAt &&
        isLater(handedInOn, draft.handedInOn) &&
        isLater(awardEndsOn, draft.awardEndsOn),
    )
    .reverse();
  return renewals.find((renewal) => renewal.handedInOn ?? renewal.awardEndsOn) ?? renewals[0];
}

/** Whether the end of a draft's award still calls for action. */
function isPending(draft: FormDraft, all: Applications): draft is EndingDraft {
  if (!draft.awardEndsOn || draft.awardEndsOn === draft.settledEnd) return false;
  const renewal = renewalOf(draft, all);
  return !renewal?.handedInOn && !renewal?.awardEndsOn;
}

/** The drafts whose award ends within six weeks or has ended, most urgent first. */
export function dueDrafts(all: Applications, today: string): EndingDraft[] {
  const horizon = dayjs(today).add(NOTICE_WEEKS, 'week').format('YYYY-MM-DD');
  return all.drafts
    .filter((draft) => isPending(draft, all))
    .filter((draft) => draft.awardEndsOn <= horizon)
    .sort((a, b) => a.awardEndsOn.localeCompare(b.awardEndsOn));
}

/** A draft's reminders that are still to come, earliest first. A phone would show a past one at once. */
export function remindersOf(draft: FormDraft, all: Applications, now: Date): Reminder[] {
  if (!draft.remind || !isPending(draft, all)) return [];
  const end = dayjs(draft.awardEndsOn).hour(REMINDER_HOUR);
  return REMINDER_WEEKS.map((weeks) => ({ at: end.subtract(weeks, 'week').toDate(), weeks })).filter(
    ({ at }) => at > now,
  );
}

/** Every reminder to come, earliest first. The text names no draft, so a day needs only its most urgent one. */
export function allReminders(all: Applications, now: Date): Reminder[] {
  const reminders = all.drafts.flatMap((draft) => remindersOf(draft, all, now)).sort((a, b) => b.weeks - a.weeks);
  const distinct = new Map(reminders.map((reminder) => [reminder.at.getTime(), reminder]));
  return [...distinct.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
}
