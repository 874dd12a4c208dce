import type { Correspondence, LetterKind, Received, Sender } from '../../interfaces/received';
import { searchable } from '../text/searchable';

/** The kinds that fit a word or a whole heading, best first. A longer German word counts more, as it says more. */
export function findKinds(kinds: readonly LetterKind[], query: string, describe: (kind: LetterKind) => string) {
  const typed = searchable(query);
  function fit(kind: LetterKind): number {
    const words = [...kind.words, ...(kind.alsoFoundBy ?? [])].map(searchable);
    const inHeading = words.filter((word) => typed.includes(word)).join('').length;
    if (inHeading > 0) return 3 + (kind.quotesOthers ? typed.length : inHeading);
    if (words.some((word) => word.includes(typed))) return 2;
    return searchable(describe(kind)).includes(typed) ? 1 : 0;
  }
  return kinds.filter((kind) => fit(kind) > 0).sort((a, b) => fit(b) - fit(a));
}

export interface LetterReply {
  templateId: string;
  /** Handing it in ends the deadline. */
  answers: boolean;
}

/** The letters that can follow a received one. The word in its notice decides, and without one its sender's law. */
export function repliesTo(
  { remedy }: Received,
  kind: LetterKind,
  sender: Sender | undefined,
  { replies }: Correspondence,
  hasPassed: boolean,
): LetterReply[] {
  const named = remedy === 'unknown' ? (sender?.law === 'ao' ? 'einspruch' : 'widerspruch') : remedy;
  const answers = [
    ...(named && hasPassed && sender?.reviews ? [replies.review] : []),
    ...(named && named !== 'klage' ? [replies[named]] : []),
    ...(kind.answers ?? []),
  ];
  return [...answers, ...(kind.helps ?? [])].map((id) => ({ templateId: id, answers: answers.includes(id) }));
}
