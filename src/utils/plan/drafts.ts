import type { Condition } from '../../interfaces/condition';
import type { EvaluatedDraft } from '../../interfaces/household';
import { judge } from '../form/conditions';
import { YES } from '../form/verdict';

/** A preselected No that the user has not seen points to nothing. */
export const holdsInAny = (drafts: readonly EvaluatedDraft[], conditions: Condition[] | undefined) =>
  !!conditions && drafts.some(({ interview }) => judge(interview, interview.root, conditions) === YES);

export const latestFirst = (household: readonly EvaluatedDraft[]) =>
  household.map(({ draft }) => draft).sort((a, b) => b.createdAt.localeCompare(a.createdAt));

export const latestOf = (templateId: string, household: readonly EvaluatedDraft[]) =>
  latestFirst(household).find((draft) => draft.templateId === templateId);
