import type { KnownFacts } from '../interfaces/household';
import { knownFacts } from '../utils/household/knownFacts';
import { readEvaluatedDrafts } from './evaluatedDrafts';
import { loadPacks } from './texts';

/** What a household's drafts know, with the texts that word it. */
export async function readKnownFacts(householdId: string, today: string, withoutDraft?: string): Promise<KnownFacts> {
  const drafts = await readEvaluatedDrafts(householdId, today, withoutDraft);
  await loadPacks([...new Set(drafts.flatMap(({ interview }) => interview.template.library ?? []))]);
  return knownFacts(drafts);
}
