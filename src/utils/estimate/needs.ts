import Big from 'big.js';
import type { Family, Member, Rates } from '../../interfaces/estimate';
import { least, most, percent, sum, toCents, ZERO } from './money';

export const adultsOf = ({ members }: Family): Member[] => members.filter(({ role }) => role === 'adult');

export const childrenOf = ({ members }: Family): Member[] => members.filter(({ role }) => role === 'child');

export const minorsOf = (family: Family): Member[] => childrenOf(family).filter(({ age }) => age < 18);

export const isSingleParent = (family: Family): boolean => adultsOf(family).length === 1 && minorsOf(family).length > 0;

/** The Regelbedarfsstufe. */
export function levelOf(family: Family, { role, age }: Member): number {
  if (role === 'adult') return adultsOf(family).length > 1 ? 2 : 1;
  if (age >= 18) return 3;
  if (age >= 14) return 4;
  return age >= 6 ? 5 : 6;
}

/** § 21 (3) SGB II, in per cent. */
function singleParentShare(family: Family, rates: Rates): Big {
  const ages = minorsOf(family).map(({ age }) => age);
  const isYoung = ages.some((age) => age < 7) || ages.filter((age) => age < 16).length >= 2;
  const perChild = least(rates('singleParentPerChildPercent') * ages.length, rates('singleParentMaxPercent'));
  return most(isYoung ? rates('singleParentYoungPercent') : 0, perChild);
}

export interface Need {
  standard: Big;
  extra: Big;
  hotWater: Big;
  /** An equal share of rent and heating. */
  housing: Big;
  /** Without housing. */
  living: Big;
  total: Big;
}

export const housingCosts = ({ rent, heating }: Family): Big => sum([rent, heating]);

/** One person's need, each item rounded to cents. Mark G counts only for those who cannot be expected to work. */
export function needOf(family: Family, member: Member, rates: Rates, countsMarkG = member.reducedCapacity): Need {
  const level = levelOf(family, member);
  const standard = new Big(rates(`regelbedarf${level}`));
  const share = (applies: boolean | undefined, of: Big | number) => (applies ? toCents(percent(standard, of)) : ZERO);
  const extra = sum([
    share(member.pregnant, rates('pregnancyPercent')),
    share(member.role === 'adult' && isSingleParent(family), singleParentShare(family, rates)),
    share(countsMarkG && member.markG, rates('markGPercent')),
  ]);
  const hotWater = share(family.hotWaterInFlat, rates(`hotWaterPercent${level}`));
  const housing = housingCosts(family).div(family.members.length);
  const living = sum([standard, extra, hotWater]);
  return { standard, extra, hotWater, housing, living, total: living.plus(housing) };
}
