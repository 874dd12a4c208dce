import { clear, createStore, del, getMany, set } from 'idb-keyval';
import type { Blank } from '../../interfaces/printing';

export interface StoredBlank extends Omit<Blank, 'trust'> {
  /** Absent in blanks kept by 1.0.0. */
  trust?: Blank['trust'];
  /** A checksum of the record as it was when the file was judged. */
  checkedAgainst?: string;
}

// Blanks are too large for Preferences. They hold nothing personal, so they are not sealed.
const store = createStore('antragshilfe-blanks', 'blanks');

/** A blank that only the user has vouched for is kept under its draft, so that no other applicant gets it. */
const keyOf = (paperId: string, draftId?: string) => (draftId ? `${paperId} ${draftId}` : paperId);

export async function readBlanks(paperIds: string[], draftId?: string): Promise<StoredBlank[]> {
  const keys = paperIds.map((paperId) => keyOf(paperId, draftId));
  return (await getMany<StoredBlank | undefined>(keys, store)).filter((blank) => blank !== undefined);
}

export const writeBlank = (blank: StoredBlank, draftId?: string): Promise<void> =>
  set(keyOf(blank.paperId, draftId), blank, store);

export const removeBlank = (paperId: string, draftId?: string): Promise<void> => del(keyOf(paperId, draftId), store);

export const clearBlanks = (): Promise<void> => clear(store);
