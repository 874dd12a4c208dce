import { APPLICANT } from '../../../../interfaces/condition';
import type { DraftEditor, Migration } from '../../../../interfaces/migration';
import { answerOwners, dealOut, everyone } from './owners';
import { renameAll, tick, translated } from './ticks';

const ASSETS = {
  savings: ['accounts', 'cash', 'savings'],
  securities: ['securities'],
  valuables: ['valuables'],
  vehicle: ['vehicles'],
  realEstate: ['property'],
  subsidisedPension: ['retirement'],
  transferRights: ['transferRights'],
  claims: ['moneyOwed'],
  other: ['other', 'buildingSavings', 'policies'],
};

/** Format 1 held one total for each kind. It becomes the one entry of that kind's list. */
const TOTALS = {
  paymentAccounts: { sozSavingsValue: 'paymentAccountBalance' },
  securityHoldings: { sozSecuritiesValue: 'assetWorth' },
  valuableItems: { sozValuablesKind: 'assetDescription', sozValuablesValue: 'assetWorth' },
  retirementPlans: { sozPensionPlanValue: 'assetWorth' },
  transferRights: { sozTransferRights: 'assetDescription' },
  moneyOwed: { sozClaimsKind: 'assetDescription', sozClaimsValue: 'assetWorth' },
  otherAssets: { sozOtherAssetsValue: 'assetWorth' },
  motorVehicles: {
    sozVehicleMake: 'motorVehicleModel',
    sozVehiclePlate: 'motorVehiclePlate',
    sozVehicleYear: 'motorVehicleYear',
    sozVehicleKeeper: 'motorVehicleKeeper',
    sozVehicleValue: 'assetWorth',
  },
};

function migratePerson(draft: DraftEditor, person: string): void {
  tick(draft, 'ownedAssets', person, translated(draft.take('sozAssets', person), ASSETS));
  for (const [list, parts] of Object.entries(TOTALS)) {
    const entry = `${person}-${list}`;
    for (const [from, to] of Object.entries(parts)) {
      const reply = draft.take(from, person);
      if (!reply) continue;
      draft.set(to, entry, reply);
      draft.set(list, person, { value: entry, updatedAt: reply.updatedAt });
      draft.assume([list, 'ownedAssets'], [person]);
    }
  }
  for (const plan of draft.values('retirementPlans', person)) draft.set('retirementSubsidised', plan, 'yes');
}

/** The household's one list goes to its first owner; the other owners have no further property. */
function migrateProperties(draft: DraftEditor): void {
  const list = draft.take('sozProperties');
  if (!list) return;
  const [first = APPLICANT, ...others] = everyone(draft).filter(
    (person) =>
      draft.values('ownedAssets', person).includes('property') ||
      (person === APPLICANT && draft.value('housing') === 'own'),
  );
  draft.set('properties', first, list);
  for (const person of others) draft.set('properties', person, []);
  if (others.length > 0) draft.assume(['properties'], [first, ...others]);
}

export const migrateSozialamtAssets: Migration = (draft) => {
  for (const person of everyone(draft)) migratePerson(draft, person);
  migrateProperties(draft);
  answerOwners(draft, 'gaveAssetsAway', dealOut(draft, { list: 'sozGifts', by: 'sozGiver', to: 'assetGifts' }));
  renameAll(draft, {
    sozRealEstateValue: 'propertyShareWorth',
    sozPropertyIsHome: 'propertyIsHome',
    sozPropertyAddress: 'propertyAddress',
    sozPropertyCoOwner: 'propertyCoOwner',
    sozPropertyMarketValue: 'propertyWorth',
    sozGiftKind: 'assetDescription',
    sozGiftValue: 'giftWorth',
  });
};
