import { APPLICANT } from '../../../../interfaces/condition';
import { NONE } from '../../../../interfaces/question';
import type { DraftEditor, Migration } from '../../../../interfaces/migration';
import { splitValues } from '../../../../utils/form/items';
import { answerOwners, dealOut, everyone, saidTo, tickOwners } from './owners';
import { incomeKindsBut, tick, translated, WORK_COSTS } from './ticks';

const INSURANCES = {
  vehicle: ['carInsurance'],
  compulsory: ['compulsory'],
  riester: ['riester'],
  child: ['childInsurance'],
};

const BURDENS = {
  workCosts: [...WORK_COSTS, 'secondHome', 'meals'],
  paysMaintenance: ['maintenance'],
  childElsewhere: ['childElsewhere'],
  parentalIncomeCounted: ['parentalIncomeCounted'],
};

const HOLDINGS = {
  cash: 'cashHoldings',
  savings: 'savingsDeposits',
  securities: 'securityHoldings',
  buildingSavings: 'buildingSavingsPlans',
  retirement: 'retirementPlans',
  policies: 'refundPolicies',
  valuables: 'valuableItems',
  vehicles: 'motorVehicles',
};

function migratePerson(draft: DraftEditor, person: string): void {
  const income = draft.get('incomeSources', person);
  // Its "other" covered every kind that has an option of its own now.
  if (income) draft.set('incomeSources', person, { ...income, shownOptions: incomeKindsBut('jobcenter') });
  tick(draft, 'expenseKinds', person, translated(draft.take('insurancesPaid', person), INSURANCES));
  tick(draft, 'expenseKinds', person, translated(draft.take('incomeBurdens', person), BURDENS));

  const from = draft.get('benefitsRequested', person);
  const settled = from ? ['applied', 'planned'] : [];
  tick(draft, 'awaitedMoney', person, { ticked: from?.value === NONE ? [] : settled, settled, from });
  if (from?.value === NONE) draft.take('benefitsRequested', person);
}

/** Format 1 did not ask whose a property is, and no paper says it. */
function migrateProperties(draft: DraftEditor): void {
  const from = draft.get('ownedAssets');
  const ticked = splitValues(from?.value);
  for (const [option, list, isBuiltOn] of [
    ['property', 'otherProperties', 'yes'],
    ['land', 'landPlots', 'no'],
  ] as const) {
    const stored = splitValues(draft.take(list)?.value);
    // One list shows both kinds now, so the entries of a kind that was unticked must not join it.
    const isShown = ticked.includes(option) || !ticked.some((one) => ['property', 'land', 'ownHome'].includes(one));
    for (const entry of !isShown ? [] : stored.length === 0 && ticked.includes(option) ? [list] : stored) {
      draft.set('propertyIsHome', entry, 'no');
      draft.set('propertyIsBuiltOn', entry, isBuiltOn);
      draft.set('propertyWorth', entry, draft.take('assetWorth', entry));
      draft.add('properties', APPLICANT, entry);
    }
  }
  if (ticked.includes('ownHome')) {
    draft.set('propertyIsHome', 'ownHome', 'yes');
    draft.add('properties', APPLICANT, 'ownHome');
  }
  const owners = ticked.some((one) => ['property', 'land', 'ownHome'].includes(one)) ? [APPLICANT] : [];
  tickOwners(draft, 'ownedAssets', 'property', { owners, isSettled: from !== undefined, from });
}

function migrateAssets(draft: DraftEditor): void {
  migrateProperties(draft);
  const owned = draft.take('ownedAssets');
  const by = 'assetHolder';
  tickOwners(draft, 'ownedAssets', 'accounts', dealOut(draft, { list: 'paymentAccounts', by, to: 'paymentAccounts' }));
  for (const [option, list] of Object.entries(HOLDINGS)) {
    tickOwners(draft, 'ownedAssets', option, dealOut(draft, { list, by, to: list, gate: [owned, option] }));
  }
  // The option for valuables also took all other assets.
  const rest = { owners: [], isSettled: saidTo(owned, 'valuables') !== undefined, from: owned };
  for (const option of ['moneyOwed', 'transferRights', 'other']) tickOwners(draft, 'ownedAssets', option, rest);

  const gave = draft.take('gaveAssetsAway');
  const givers = dealOut(draft, { list: 'assetGifts', by: 'giftGiver', to: 'assetGifts', gate: [gave, 'yes'] });
  answerOwners(draft, 'gaveAssetsAway', givers);

  const longAgo = draft.take('selfEmployedLongAgo');
  for (const person of everyone(draft)) {
    const said = saidTo(longAgo, person);
    if (said === undefined) continue;
    draft.set('wasSelfEmployedLongAgo', person, { value: said ? 'yes' : 'no', updatedAt: longAgo?.updatedAt });
  }
}

export const migrateJobcenterMoney: Migration = (draft) => {
  for (const person of everyone(draft)) migratePerson(draft, person);
  migrateAssets(draft);
};
