import { clear, createStore, getMany, set } from 'idb-keyval';
import type { Blank } from '../../interfaces/printing';

// Blanks are too large for Preferences. They hold nothing personal, so they are not sealed.
const store = createStore('antragshilfe-blanks', 'blanks');

export async function readBlanks(paperIds: string[]): Promise<Blank[]> {
  const blanks = await getMany<Blank | undefined>(paperIds, store);
  return blanks.filter((blank) => blank !== undefined);
}

export const keepBlank = (blank: Blank): Promise<void> => set(blank.paperId, blank, store);

export const clearBlanks = (): Promise<void> => clear(store);
