import type { Blank } from '../../interfaces/printing';
import { objectStore } from '../stores/objectStore';

export interface StoredBlank extends Omit<Blank, 'trust'> {
  /** Absent in blanks kept by 1.0.0. */
  trust?: Blank['trust'];
  /** A checksum of the record as it was when the file was judged. */
  checkedAgainst?: string;
}

// Blanks are too large for Preferences. They hold nothing personal, so they are not sealed.
const store = objectStore<StoredBlank>('antragshilfe-blanks', 'blanks');

/** A blank that only the user has vouched for is kept under its draft, so that no other applicant gets it. */
const keyOf = (paperId: string, draftId?: string) => (draftId ? `${paperId} ${draftId}` : paperId);

export async function readBlanks(paperIds: string[], draftId?: string): Promise<StoredBlank[]> {
  const keys = paperIds.map((paperId) => keyOf(paperId, draftId));
  return (await store.getMany(keys)).filter((blank) => blank !== undefined);
}

export const writeBlank = (blank: StoredBlank, draftId?: string): Promise<void> =>
  store.set(keyOf(blank.paperId, draftId), blank);

export const removeBlank = (paperId: string, draftId?: string): Promise<void> => store.remove(keyOf(paperId, draftId));

export const clearBlanks = (): Promise<void> => store.clear();
