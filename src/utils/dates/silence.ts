import dayjs from 'dayjs';
import type { FormDraft } from '../../interfaces/draft';
import type { Received } from '../../interfaces/received';
import type { Applications } from './due';

const SILENT_WEEKS = 4;

/** Who decides on an application, or on a letter that answers one of theirs. */
function deciderOf({ templateId, replyTo }: FormDraft, { drafts, senders }: Applications) {
  const answered = drafts.find(({ id }) => id === replyTo)?.received;
  return senders.find(({ id, forms }) => forms.includes(templateId) || id === answered?.sender);
}

/** A letter that was begun from the list of letters knows its office only by the address noted for it. */
export const officeOf = (draft: FormDraft, all: Applications): string | undefined =>
  deciderOf(draft, all)?.office ?? draft.officeAddress?.officeId;

function lettersSince(day: string, draft: FormDraft, all: Applications): Received[] {
  const [decider, office] = [deciderOf(draft, all), officeOf(draft, all)];
  const senders = decider ? [decider] : all.senders.filter((one) => !office || one.office === office);
  return all.drafts.flatMap(({ householdId, received }) =>
    householdId === draft.householdId &&
    received &&
    received.date >= day &&
    senders.some(({ id }) => id === received.sender)
      ? received
      : [],
  );
}

/** The day on which something was handed in, while no decision on it is known. */
function undecidedSince(draft: FormDraft, all: Applications): string | undefined {
  const { handedInOn, householdId, templateId } = draft;
  const awaited = all.awaited[templateId];
  const forms = all.senders.find((sender) => sender.forms.includes(templateId))?.forms;
  if (!handedInOn || !(awaited ?? forms) || draft.awardEndsOn || draft.gotAnswer) return undefined;
  const isSuperseded = all.drafts.some(
    (other) =>
      other.householdId === householdId && forms?.includes(other.templateId) && (other.handedInOn ?? '') > handedInOn,
  );
  const decides = ({ kind }: Received) =>
    awaited?.decidedBy ? kind === awaited.decidedBy : all.deciding.includes(kind);
  return isSuperseded || lettersSince(handedInOn, draft, all).some(decides) ? undefined : handedInOn;
}

/** The day from which an undecided objection or review is chased. */
export function answerDueOn(draft: FormDraft, all: Applications): string | undefined {
  const months = all.awaited[draft.templateId]?.months;
  const since = months === undefined ? undefined : undecidedSince(draft, all);
  return (
    since &&
    dayjs(since)
      .add(months ?? 0, 'month')
      .format('YYYY-MM-DD')
  );
}

/** Since when nothing has passed between an undecided matter and its office, once that is long enough for a chaser. */
export function silentSince(draft: FormDraft, all: Applications, today: string): string | undefined {
  const handedInOn = undecidedSince(draft, all);
  if (!handedInOn || (answerDueOn(draft, all) ?? '') > today) return undefined;
  // An objection's office goes on writing about the running case, which says nothing of the objection.
  const letters = all.awaited[draft.templateId] ? [] : lettersSince(handedInOn, draft, all).map(({ date }) => date);
  const chased = all.drafts.flatMap((other) => (other.replyTo === draft.id && other.handedInOn) || []);
  const since = [handedInOn, ...(draft.sendings ?? []).map(({ on }) => on), ...letters, ...chased].sort().pop();
  return dayjs(today).diff(since, 'week') >= SILENT_WEEKS ? since : undefined;
}
