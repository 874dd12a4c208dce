import type { EstimatedBenefit, Family, Member, Pay, Rates, BenefitRoute } from '../../interfaces/estimate';
import { netEarnings, unearnedIncome } from './countedIncome';
import { percent, sum } from './money';
import { adultsOf, housingCosts, needOf } from './needs';

/** § 12 (2) SGB II. What one person does not use passes to the others. */
const jobcenterSavings = ({ age }: Member) =>
  age >= 50 ? 'jobcenterSavingsFrom50' : `jobcenterSavingsUnder${age < 30 ? 30 : age < 40 ? 40 : 50}`;

/** The savings that a benefit leaves alone, where a statute names an amount. */
export function freeAssets(benefit: EstimatedBenefit, family: Family, rates: Rates): number | undefined {
  const { members } = family;
  if (benefit === 'grundsicherungsgeld') return sum(members.map((one) => rates(jobcenterSavings(one)))).toNumber();
  if (benefit === 'grundsicherungImAlter') return adultsOf(family).length * rates('sozialhilfeSavings');
  if (benefit !== 'kinderzuschlag') return undefined;
  return rates('kinderzuschlagAssetsFirst') + (members.length - 1) * rates('kinderzuschlagAssetsFurther');
}

/** The office doubts an application for Wohngeld if all the money cannot cover the home and most of the standard rates. */
export function isEnoughToLiveOn(family: Family, route: BenefitRoute, rates: Rates): boolean {
  const income = sum(family.members.flatMap((one) => [netEarnings(one), unearnedIncome(one, 'net')]));
  const standard = sum(family.members.map((one) => needOf(family, one, rates).standard));
  return income.plus(route.total).gte(percent(standard, rates('wohngeldPlausiblePercent')).plus(housingCosts(family)));
}

/** The same family with more or less income, to find out whether a limit is near. */
export function withIncomeTimes(family: Family, factor: number): Family {
  const times = (amount = 0) => amount * factor;
  const pay = (amounts?: Pay) => ({ ...amounts, gross: times(amounts?.gross), net: times(amounts?.net) });
  const members = family.members.map((member) => ({
    ...member,
    wage: pay(member.wage),
    minijob: pay(member.minijob),
    pension: pay(member.pension),
    extraPension: pay(member.extraPension),
    profit: times(member.profit),
    unemploymentBenefit: times(member.unemploymentBenefit),
    maintenance: times(member.maintenance),
    otherIncome: times(member.otherIncome),
  }));
  return { ...family, members };
}
