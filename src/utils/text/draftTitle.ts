import { cleanText } from '../input/cleanText';

const MAX_TITLE_LENGTH = 120;

/** By how many characters a title is too long. */
export const titleExcess = (typed: string): number => cleanText(typed).length - MAX_TITLE_LENGTH;

/** An emptied title falls back to the usual one. That keeps its direction marks, which typed text loses. */
export const readTitle = (typed: string, usual: string): string => (typed !== usual && cleanText(typed)) || usual;

export function uniqueTitle(wanted: string, taken: readonly string[]): string {
  let title = wanted;
  for (let number = 2; taken.includes(title); number++) title = `${wanted} (${number})`;
  return title;
}
