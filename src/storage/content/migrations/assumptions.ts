import type { DraftEditor, Migration } from '../../../interfaces/migration';
import { everyone } from './money/owners';

/** By old question and option: the facts that tell apart what that one tick stood for. */
const COARSE_TICKS: Record<string, Record<string, string[]>> = {
  lifeSituation: { guardian: ['representation'] },
  sozPaternity: { no: ['paternity'] },
  heaterKinds: { central: ['heaterKinds'] },
  renewalOwnerCosts: { running: ['ownerCosts'] },
  incomeSources: { other: ['incomeSources'] },
  incomeBurdens: { workCosts: ['expenseKinds'] },
  sixMonthExpenseKinds: { otherWork: ['expenseKinds'], ownInsurance: ['expenseKinds'] },
};

/** By old question: the facts that say more than any answer to it did. */
const COARSE_QUESTIONS: Record<string, string[]> = {
  sozEarlierUntil: ['supportUntil'],
  sozTotalRent: ['rentKind'],
  sixMonthIncomeKinds: [
    ...['workKinds', 'currentJobs', 'otherCommutes', 'incomeSources'],
    ...['hadPastIncome', 'pastWorkKinds', 'pastIncomeSources'],
  ],
};

/** Someone without a disability card, or without a severe disability, may still have a disability. */
function markDisability(draft: DraftEditor): void {
  const saysDisabled = (person: string) =>
    draft.values('sozHealth', person).some((tick) => ['disabilityCard', 'disabilityApplied'].includes(tick));
  draft.assume(
    ['needs'],
    draft.holders('sozHealth').filter((person) => !saysDisabled(person)),
  );
  if (draft.get('extraNeedsOf')) draft.assume(['needs'], everyone(draft));
  draft.assume(['needs'], draft.holders('extraNeedReasons'));
}

/** What the household said as a whole goes to the applicant, and leaves the others with a No. */
function markOwners(draft: DraftEditor): void {
  const people = everyone(draft);
  const assets = draft.values('ownedAssets');
  if (assets.includes('valuables')) draft.assume(['ownedAssets'], people);
  if (people.length === 1) return;
  if (assets.some((kind) => ['property', 'land', 'ownHome'].includes(kind))) {
    draft.assume(['ownedAssets', 'properties'], people);
  }
  if (draft.values('renewalIncomeKinds').includes('other')) draft.assume(['incomeSourceOther'], people);
}

/** Reads the answers of format 1, so it runs first. */
export const markAssumptions: Migration = (draft) => {
  for (const [old, byOption] of Object.entries(COARSE_TICKS)) {
    for (const entry of draft.holders(old)) {
      draft.assume(
        draft.values(old, entry).flatMap((option) => byOption[option] ?? []),
        [entry],
      );
    }
  }
  for (const [old, facts] of Object.entries(COARSE_QUESTIONS)) draft.assume(facts, draft.holders(old));
  // The renewal's other income has neither a kind nor an owner.
  if (draft.values('renewalIncomeKinds').includes('other')) draft.assume(['incomeSources'], everyone(draft));
  markDisability(draft);
  markOwners(draft);
};
