import type Big from 'big.js';
import type { Calculation, Family, Member, Rates } from '../../interfaces/estimate';
import { grossEarnings, netEarnings, unearnedIncome, workCosts } from './countedIncome';
import { calculation, least, less, percent, sum, toCents } from './money';
import { housingCosts, needOf, type Need } from './needs';
import { allowanceCeiling, grundrenteAllowance, pensionAllowance } from './pensionAllowance';

/** § 82 (3) SGB XII. */
function onEarnings(member: Member, rates: Rates): Big {
  const gross = grossEarnings(member);
  if (!member.inWorkshop) return least(percent(gross, rates('sozialhilfeEarningsPercent')), allowanceCeiling(rates));
  const base = percent(rates('regelbedarf1'), rates('workshopBasePercent'));
  return base.plus(percent(less(gross, base), rates('workshopEarningsPercent')));
}

function allowances(member: Member, rates: Rates): Big {
  return sum([
    least(toCents(onEarnings(member, rates)).plus(workCosts(member)), netEarnings(member)),
    least(pensionAllowance(member.extraPension?.gross, rates), member.extraPension?.net ?? 0),
    least(grundrenteAllowance(member, rates), member.pension?.net ?? 0),
  ]);
}

/** For one person or a couple, all past pension age or with permanent full reduction of earning capacity. */
export function grundsicherungImAlter(family: Family, rates: Rates): Calculation {
  const { members } = family;
  const needs = members.map((member) => needOf(family, member, rates, true));
  const all = (item: keyof Need) => sum(needs.map((need) => need[item]));
  const income = sum(members.flatMap((member) => [netEarnings(member), unearnedIncome(member, 'net')]));
  const free = sum(members.map((member) => allowances(member, rates)));
  return calculation(less(all('total'), income.minus(free)), [
    ['standard_rates', all('standard'), '§§ 28, 42 SGB XII'],
    ['extra_needs', all('extra'), '§ 30 SGB XII'],
    ['hot_water', all('hotWater'), '§ 30 (7) SGB XII'],
    ['housing', housingCosts(family), '§§ 35, 42a SGB XII'],
    ['need', all('total'), '§ 42 SGB XII'],
    ['income', income, '§§ 43, 82 SGB XII'],
    ['allowances', free, '§§ 82 (2)–(4), 82a SGB XII'],
  ]);
}
