import type { FormDraft } from '../../interfaces/draft';
import { owedCount } from '../handIn/owed';
import type { Applications } from './due';
import { answerDueOn } from './silence';

export interface TimelineEvent {
  kind: 'handedIn' | 'proofsSent' | 'received' | 'answerDue' | 'awardEnd';
  day: string;
  draft: FormDraft;
  /** How many proofs are still to follow. */
  owed?: number;
}

function eventsOf(draft: FormDraft, all: Applications): TimelineEvent[] {
  const { received, handedInOn, awardEndsOn, sendings = [] } = draft;
  const on = (kind: TimelineEvent['kind'], day: string | undefined, owed?: number) =>
    day ? [{ kind, day, draft, owed }] : [];
  return [
    ...on('received', received?.date),
    ...on('handedIn', handedInOn, owedCount(draft)),
    ...sendings.filter(({ isLater }) => isLater).flatMap((sending) => on('proofsSent', sending.on)),
    ...on('answerDue', answerDueOn(draft, all)),
    ...on('awardEnd', awardEndsOn),
  ];
}

/** What has happened and what is to come, latest first. */
export const timelineOf = (all: Applications): TimelineEvent[] =>
  all.drafts
    .flatMap((draft) => eventsOf(draft, all))
    .sort((a, b) => a.day.localeCompare(b.day))
    .reverse();
