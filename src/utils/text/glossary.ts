import { weakMapMemoize } from 'reselect';
import type { GlossaryTerm } from '../../interfaces/catalog';
import { searchable } from './searchable';

const spellingsOf = ({ term, spellings = [] }: GlossaryTerm) => [term, ...spellings];

const finderFor = weakMapMemoize((terms: readonly GlossaryTerm[]) => {
  const bySpelling = new Map(
    terms.flatMap((term) => spellingsOf(term).map((spelling) => [spelling.toLowerCase(), term])),
  );
  const longestFirst = [...bySpelling.keys()].sort((a, b) => b.length - a.length);
  const escaped = longestFirst.map((spelling) => spelling.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  // German letters are spelt out, because a Unicode class makes the first match many times slower.
  return { bySpelling, pattern: new RegExp(`(^|[^a-zäöüß-])(${escaped.join('|')})(?![a-zäöüß-])`, 'gi') };
});

/** Cuts a text around the first mention of each term. */
export function markTerms(terms: readonly GlossaryTerm[], text: string): { text: string; term?: GlossaryTerm }[] {
  const { bySpelling, pattern } = finderFor(terms);
  const pieces: { text: string; term?: GlossaryTerm }[] = [];
  let end = 0;
  for (const { 1: lead = '', 2: word = '', index } of text.matchAll(pattern)) {
    const term = bySpelling.get(word.toLowerCase());
    if (pieces.some((piece) => piece.term === term)) continue;
    pieces.push({ text: text.slice(end, index + lead.length) }, { text: word, term });
    end = index + lead.length + word.length;
  }
  return [...pieces, { text: text.slice(end) }];
}

/** Terms that match come first, then those whose explanation does. */
export function searchTerms(terms: readonly GlossaryTerm[], query: string, explain: (term: GlossaryTerm) => string) {
  const sorted = [...terms].sort((a, b) => a.term.localeCompare(b.term, 'de'));
  const has = (text: string) => searchable(text).includes(searchable(query));
  return [
    ...new Set([
      ...sorted.filter((term) => spellingsOf(term).some(has)),
      ...sorted.filter((term) => has(explain(term))),
    ]),
  ];
}
