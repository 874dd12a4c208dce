import type { FormDraft } from '../../interfaces/draft';

export interface TimelineEvent {
  kind: 'handedIn' | 'proofsSent' | 'received' | 'awardEnd';
  day: string;
  draft: FormDraft;
  /** How many proofs are still to follow. */
  owed?: number;
}

function eventsOf(draft: FormDraft): TimelineEvent[] {
  const { received, handedInOn, awardEndsOn, sendings = [] } = draft;
  const on = (kind: TimelineEvent['kind'], day: string | undefined, owed?: number) =>
    day ? [{ kind, day, draft, owed }] : [];
  return [
    ...on('received', received?.date),
    ...on('handedIn', handedInOn, sendings.at(-1)?.owed.length),
    ...sendings.filter(({ isLater }) => isLater).flatMap((sending) => on('proofsSent', sending.on)),
    ...on('awardEnd', awardEndsOn),
  ];
}

/** What has happened and what is to come, latest first. */
export const timelineOf = (drafts: readonly FormDraft[]): TimelineEvent[] =>
  drafts
    .flatMap(eventsOf)
    .sort((a, b) => a.day.localeCompare(b.day))
    .reverse();
