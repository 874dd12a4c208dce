import dayjs from 'dayjs';
import type { FormDraft } from '../../interfaces/draft';
import { dueDrafts, isPending, type Applications } from './due';
import { silentSince } from './silence';

/** A day that calls for action. For a silence it is the day on which that began. */
export interface Pending {
  kind: 'letter' | 'awardEnd' | 'silence';
  day: string;
  draft: FormDraft;
}

export const isAnswered = (letter: FormDraft, drafts: readonly FormDraft[]): boolean =>
  drafts.some(({ replyTo, handedInOn }) => replyTo === letter.id && handedInOn);

/** No reply ends an appointment. Its notice stays this long, so that one who missed it is told to get in touch. */
const DAYS_AFTER_APPOINTMENT = 14;

/** A received letter's last day, until it is answered, is settled or lapses. */
function openDeadline(draft: FormDraft, all: Applications, today: string): string | undefined {
  const { received, dueOn, settledDue } = draft;
  if (!received || !dueOn || dueOn === settledDue || isAnswered(draft, all.drafts)) return undefined;
  if (received.time && dayjs(today).diff(dueOn, 'day') > DAYS_AFTER_APPOINTMENT) return undefined;
  return dueOn < today && all.lapsing.includes(received.kind) ? undefined : dueOn;
}

/** What calls for action today: the days still to be met, soonest first, then those that have passed, then silences. */
export function pendingOf(all: Applications, today: string): Pending[] {
  const found = (kind: Pending['kind'], dayOf: (draft: FormDraft) => string | undefined) =>
    all.drafts.flatMap((draft): Pending | [] => {
      const day = dayOf(draft);
      return day ? { kind, day, draft } : [];
    });
  const deadlines = [
    ...found('letter', (draft) => openDeadline(draft, all, today)),
    ...dueDrafts(all, today).map((draft): Pending => ({ kind: 'awardEnd', day: draft.awardEndsOn, draft })),
  ].sort((a, b) => a.day.localeCompare(b.day));
  // An award that has ended costs money with each month, so it keeps its place.
  const isMissed = ({ kind, day }: Pending) => kind === 'letter' && day < today;
  return [
    ...deadlines.filter((one) => !isMissed(one)),
    ...deadlines.filter(isMissed).reverse(),
    ...found('silence', (draft) => silentSince(draft, all, today)),
  ];
}

export const DAYS_BEFORE = { letter: [7, 2], awardEnd: [42, 14] };
export const REMINDER_HOUR = 10;

export interface Reminder {
  at: Date;
  /** The deadline. */
  day: string;
}

/** A draft's reminders that are still to come, earliest first. A phone would show a past one at once. */
export function remindersOf(draft: FormDraft, all: Applications, now: Date): Reminder[] {
  if (!draft.remind) return [];
  const before = (day: string | undefined, daysBefore: number[]) =>
    day ? daysBefore.map((days) => ({ day, at: dayjs(day).subtract(days, 'day').hour(REMINDER_HOUR).toDate() })) : [];
  return [
    ...before(openDeadline(draft, all, dayjs(now).format('YYYY-MM-DD')), DAYS_BEFORE.letter),
    ...before(isPending(draft, all) ? draft.awardEndsOn : undefined, DAYS_BEFORE.awardEnd),
  ]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** Every reminder to come, earliest first. The text names no draft, so a day needs only its most urgent one. */
export function allReminders(all: Applications, now: Date): Reminder[] {
  const reminders = all.drafts
    .flatMap((draft) => remindersOf(draft, all, now))
    .sort((a, b) => b.day.localeCompare(a.day));
  const distinct = new Map(reminders.map((reminder) => [reminder.at.getTime(), reminder]));
  return [...distinct.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
}
