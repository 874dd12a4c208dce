import type Big from 'big.js';
import type { Family, Member, Rates } from '../../interfaces/estimate';
import { least, less, most, percent, sum, toCents, ZERO } from './money';
import { minorsOf } from './needs';
import { grundrenteAllowance } from './pensionAllowance';

export const grossEarnings = ({ wage, minijob, profit }: Member): Big => sum([wage?.gross, minijob?.gross, profit]);

export const netEarnings = ({ wage, minijob, profit }: Member): Big => sum([wage?.net, minijob?.net, profit]);

export const workCosts = ({ wage, minijob }: Member): Big => sum([wage?.costs, minijob?.costs]);

/** All that is not earned by work, without Kindergeld. */
export const unearnedIncome = (member: Member, pension: 'gross' | 'net'): Big =>
  sum([
    member.pension?.[pension],
    member.extraPension?.[pension],
    member.unemploymentBenefit,
    member.maintenance,
    member.orphansPension,
    member.maintenanceAdvance,
    member.otherIncome,
  ]);

const insuranceAllowance = ({ age }: Member, rates: Rates) => (age >= 18 ? rates('insuranceAllowance') : 0);

/** § 11b (2) SGB II: a flat amount for insurance and work costs, or beyond small earnings what they really are. */
function basicAllowance(member: Member, rates: Rates): Big {
  const mayProveMore = grossEarnings(member).gt(rates('workCostsFromEarnings'));
  return most(rates('earningsBase'), mayProveMore ? workCosts(member).plus(insuranceAllowance(member, rates)) : 0);
}

/** § 11b (2) to (3) SGB II. The bands are measured on gross pay. */
export function earningsAllowance(family: Family, member: Member, rates: Rates): Big {
  const gross = grossEarnings(member);
  // § 1 (1) no. 9 GrusiGV: a child too young to count as able to work keeps the basic amount.
  if (member.age < 15) return least(gross, rates('earningsBase'));
  const isYoungLearner = member.inEducation && member.age < 25;
  const band = (from: string, to: string, share: string) =>
    percent(less(least(gross, rates(to)), rates(from)), rates(share));
  const top = minorsOf(family).some((minor) => minor !== member) ? 'earningsBand3WithChild' : 'earningsBand3';
  return toCents(
    sum([
      least(gross, isYoungLearner ? rates('minijobLimit') : basicAllowance(member, rates)),
      isYoungLearner ? ZERO : band('earningsBase', 'earningsBand1', 'earningsBand1Percent'),
      band('earningsBand1', 'earningsBand2', 'earningsBand2Percent'),
      band('earningsBand2', top, 'earningsBand3Percent'),
    ]),
  );
}

export interface CountedIncome {
  earned: Big;
  other: Big;
  /** The part of the insurance allowance that this income was too small to use. */
  unusedAllowance: Big;
}

/** What counts of a person's own income under SGB II, without Kindergeld. */
export function countedIncome(family: Family, member: Member, rates: Rates): CountedIncome {
  const earned = less(netEarnings(member), earningsAllowance(family, member, rates));
  // The basic allowance on earnings includes the one for insurance.
  const insurance = less(insuranceAllowance(member, rates), grossEarnings(member));
  const unearned = less(unearnedIncome(member, 'net'), grundrenteAllowance(member, rates));
  return {
    earned: less(earned, member.maintenancePaid),
    other: less(unearned, insurance, less(member.maintenancePaid, earned)),
    unusedAllowance: less(insurance, unearned),
  };
}
