import type { EvaluatedDraft } from '../../interfaces/household';
import { holds } from '../form/conditions';

/** The offices that these applications go to. Where the answers decide that, only the one that they name counts. */
export const officesAppliedTo = (drafts: readonly EvaluatedDraft[]): string[] =>
  drafts.flatMap(({ interview }) => {
    const office = interview.template.handIn?.find(({ showIf }) => holds(interview, interview.root, showIf))?.office;
    return typeof office === 'string' ? office : [];
  });
