import type { NeededProof } from '../../interfaces/filledPaper';
import type { Interview } from '../../interfaces/interview';
import type { Needed } from '../../interfaces/template';
import { scopesFor } from '../form/conditions';

/** Each paper or proof that the answers call for, once for each entry if it repeats. */
export function needed(interview: Interview, candidates: readonly Needed[]): NeededProof[] {
  const all = candidates.flatMap((candidate) =>
    scopesFor(interview, interview.root, candidate).map((scope) => ({
      key: scope.entryId === undefined ? candidate.id : `${candidate.id}:${scope.entryId}`,
      id: candidate.id,
      scope,
    })),
  );
  return [...new Map(all.map((one) => [one.key, one])).values()];
}
