import type { HouseholdKnowledge } from '../interfaces/household';
import { knowledgeOf } from '../utils/household/knownFacts';
import { officesAppliedTo } from '../utils/letters/officesAppliedTo';
import { readEvaluatedDrafts } from './evaluatedDrafts';
import { loadPacks } from './texts';

/** What a household's drafts know, with the texts that word it. */
export async function readKnowledge(
  householdId: string,
  today: string,
  withoutDraft?: string,
): Promise<HouseholdKnowledge> {
  const drafts = await readEvaluatedDrafts(householdId, today, withoutDraft);
  await loadPacks([...new Set(drafts.flatMap(({ interview }) => interview.template.library ?? []))]);
  return { ...knowledgeOf(drafts), offices: officesAppliedTo(drafts) };
}
