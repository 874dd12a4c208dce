import type { Translate } from '../../interfaces/ports';

const RIGHT_TO_LEFT = '\u200f';
const leftToRight = (text: string) => `\u2066${text}\u2069`;
const asItBegins = (text: string) => `\u2068${text}\u2069`;

// A German phrase that wraps would have each bracket on the wrong end of its line.
const PHRASE = /\([^()\u0600-\u06ff]+\)|«[^«»\u0600-\u06ff]+»/;
// The groups of a phone number, the ends of a period and a minus sign would be in reverse order.
const FIGURES = /\B-\d[\d,]*|\d[\d.]*(?:[ -](?:[A-Za-z]+ )?\d[\d.]*)*\d/;
const RUN = new RegExp(`${PHRASE.source}|${FIGURES.source}`, 'g');
const BEGINS_IN_LATIN = /^[^\u0600-\u06ff]*[A-Za-z][^\u0600-\u06ff]*[\u0600-\u06ff]/;

/** An Arabic or Persian text, with the invisible marks that keep its German words and figures in order. */
export function withDirectionMarks(text: string): string {
  const marked = text.replace(RUN, (run) => (/[ -]/.test(run) ? leftToRight(run) : run));
  return BEGINS_IN_LATIN.test(text) ? RIGHT_TO_LEFT + marked : marked;
}

/** Parts in a row, without the empty ones. They follow the language's direction, whatever script each is in. */
export function joined(t: Translate, parts: readonly (string | false | undefined)[], separator = ' · '): string {
  const given = parts.flatMap((part) => part || []);
  if (!t.isRightToLeft || given.length < 2) return given.join(separator);
  return RIGHT_TO_LEFT + given.map(asItBegins).join(separator.replace(',', '،'));
}

export const listed = (t: Translate, parts: readonly string[]): string => joined(t, parts, ', ');
