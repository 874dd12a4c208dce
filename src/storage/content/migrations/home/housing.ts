import type { DraftEditor } from '../../../../interfaces/migration';
import { copyTicks, retire } from './ticks';

const TAXES = ['tax', 'insurance'];
const CHARGES = ['water', 'sewage', 'refuse', 'streetCleaning', 'chimney', 'servicing', 'other'];

const allTo = (options: string[], to?: string) => Object.fromEntries(options.map((option) => [option, to ?? option]));

function rent(draft: DraftEditor): void {
  const total = draft.get('sozTotalRent');
  if (total) draft.set('rentKind', '', { ...total, value: 'totalOnly' });
  draft.rename('sozTotalRent', 'totalRent');
  const sublet = draft.get('sozSublet');
  if (sublet) {
    const lets = sublet.value === 'sublet';
    draft.set('otherAreaUses', '', { ...sublet, value: lets ? 'let' : 'none', shownOptions: ['let'] });
    if (!lets) draft.set('couldSublet', '', { ...sublet, value: sublet.value === 'possible' ? 'yes' : 'no' });
  }
  retire(draft, 'sozSublet', 'otherAreaUses');
}

function energy(draft: DraftEditor): void {
  // The Jobcenter's "central" covered a flat's own boiler too.
  const heaters = draft.get('heaterKinds');
  if (heaters?.shownOptions)
    draft.set('heaterKinds', '', { ...heaters, shownOptions: [...heaters.shownOptions, 'gasInFlat'] });
  copyTicks(draft, 'sozHeating', 'heaterKinds', { ...allTo(['central', 'stove', 'nightStorage']), gas: 'gasInFlat' });
  copyTicks(draft, 'sozHeating', 'hotWaterSources', { centralHotWater: 'central' });
  retire(draft, 'sozHeating', 'heaterKinds');
  copyTicks(draft, 'hotWaterMade', 'hotWaterSources', {
    central: 'central',
    decentral: 'local',
    both: ['central', 'local'],
  });
  retire(draft, 'hotWaterMade', 'hotWaterSources');
}

function ownerCosts(draft: DraftEditor): void {
  const unchanged = allTo(['interest', 'heating']);
  copyTicks(draft, 'ownerCostKinds', 'ownerCosts', {
    ...unchanged,
    ...allTo(TAXES, 'taxAndInsurance'),
    ...allTo(CHARGES, 'charges'),
  });
  if (draft.values('ownerCostKinds').some((kind) => !(kind in unchanged))) {
    copyTicks(draft, 'ownerCostKinds', 'ownerCharges', allTo([...TAXES, ...CHARGES]));
  }
  copyTicks(draft, 'renewalOwnerCosts', 'ownerCosts', { ...unchanged, running: ['taxAndInsurance', 'charges'] });
  retire(draft, 'ownerCostKinds', 'ownerCosts');
  retire(draft, 'renewalOwnerCosts', 'ownerCosts');
}

export function migrateHousing(draft: DraftEditor): void {
  rent(draft);
  energy(draft);
  ownerCosts(draft);
}
