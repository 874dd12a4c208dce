import type { KnownFact } from '../../interfaces/household';
import type { Question } from '../../interfaces/template';

/**
 * One of the two forms means the applicant's own value, while the other may hold someone else's, as a partner's number.
 * `facts` are the household's, oldest first.
 */
export function mayBeAnothers(fact: KnownFact, asked: Question | undefined, facts: readonly KnownFact[]): boolean {
  const sides = [asked?.anothersIf, fact.source.step.question.anothersIf];
  const [sign, ...more] = sides.flatMap((side) => side ?? []);
  if (!sign || more.length > 0) return false;
  return facts.filter(({ questionId }) => questionId === sign.questionId).at(-1)?.value === sign.equals;
}
