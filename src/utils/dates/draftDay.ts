import dayjs from 'dayjs';
import type { FormDraft } from '../../interfaces/draft';

/** A draft that was handed in is a record, which no clock and no new edition changes. */
export const isRecord = (draft: FormDraft): boolean => draft.handedInOn !== undefined && draft.status === 'complete';

/** The day as of which a draft is read: today, or for a record the day it was handed in or last edited. */
export function draftDay(draft: FormDraft, today: string): string {
  if (!draft.handedInOn || !isRecord(draft)) return today;
  const editedOn = dayjs(draft.updatedAt).format('YYYY-MM-DD');
  return editedOn > draft.handedInOn ? editedOn : draft.handedInOn;
}
