import dayjs from 'dayjs';
import type { FormDraft } from '../../interfaces/draft';
import type { Sender } from '../../interfaces/received';
import { dueDrafts, isPending, type Applications } from './due';

const SILENT_WEEKS = 4;

/** A day that calls for action. For a silence it is the day on which that began. */
export interface Pending {
  kind: 'letter' | 'awardEnd' | 'silence';
  day: string;
  draft: FormDraft;
}

export const isAnswered = (letter: FormDraft, drafts: readonly FormDraft[]): boolean =>
  drafts.some(({ replyTo, handedInOn }) => replyTo === letter.id && handedInOn);

/** A received letter's last day, until it is answered or settled. */
function openDeadline(draft: FormDraft, all: Applications, today: string): string | undefined {
  const { received, dueOn, settledDue } = draft;
  if (!received || !dueOn || dueOn === settledDue || isAnswered(draft, all.drafts)) return undefined;
  return dueOn < today && all.lapsing.includes(received.kind) ? undefined : dueOn;
}

export const deciderOf = ({ templateId }: FormDraft, senders: readonly Sender[]): Sender | undefined =>
  senders.find(({ forms }) => forms.includes(templateId));

/** Since when nothing has passed between an undecided application and its office. */
function silentSince(draft: FormDraft, { drafts, senders }: Applications): string | undefined {
  const { handedInOn, householdId, sendings = [] } = draft;
  const sender = deciderOf(draft, senders);
  if (!handedInOn || !sender || draft.awardEndsOn || draft.gotAnswer) return undefined;
  const own = drafts.filter((other) => other.householdId === householdId);
  const letters = own.flatMap(({ received }) =>
    received?.sender === sender.id && received.date >= handedInOn ? received : [],
  );
  const isSuperseded = own.some(
    (other) => sender.forms.includes(other.templateId) && (other.handedInOn ?? '') > handedInOn,
  );
  if (isSuperseded || letters.some(({ remedy }) => remedy)) return undefined;
  const chased = own.flatMap((other) => (other.replyTo === draft.id && other.handedInOn) || []);
  return [handedInOn, ...sendings.map(({ on }) => on), ...letters.map(({ date }) => date), ...chased].sort().pop();
}

/** What calls for action today: the days still to be met, soonest first, then those that have passed, then silences. */
export function pendingOf(all: Applications, today: string): Pending[] {
  const longAgo = dayjs(today).subtract(SILENT_WEEKS, 'week').format('YYYY-MM-DD');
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
    ...found('silence', (draft) => silentSince(draft, all)).filter(({ day }) => day <= longAgo),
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
