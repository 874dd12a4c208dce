import type { Calculation, Family, Rates } from '../../interfaces/estimate';
import { balanceOf } from './balance';
import { calculation, less, most, sum, toCents } from './money';
import { housingCosts, type Need } from './needs';

export function grundsicherungsgeld(family: Family, rates: Rates): Calculation {
  const { children, parents, needs, gap } = balanceOf(family, rates);
  const all = (item: keyof Need) => sum(needs.map((need) => need[item]));
  const benefit = toCents(most(gap, 0));
  const ownIncome = sum([
    parents.earned,
    parents.other.minus(parents.spareKindergeld),
    ...children.map(({ need, income }) => need.total.minus(less(need.total, income))),
  ]);
  const kindergeld = all('total').minus(ownIncome).minus(gap);
  // § 72 (1) no. 2: also for a child whom only the Kindergeld takes out of need.
  const supplemented = benefit.gt(0) ? children.filter(({ need, income }) => need.total.gt(income)) : [];
  const sofortzuschlag = supplemented.length * rates('sofortzuschlag');
  return calculation(benefit.plus(sofortzuschlag), [
    ['standard_rates', all('standard'), '§§ 20, 23 SGB II'],
    ['extra_needs', all('extra'), '§§ 21 (2), (3), 23 SGB II'],
    ['hot_water', all('hotWater'), '§ 21 (7) SGB II'],
    ['housing', housingCosts(family), '§ 22 SGB II'],
    ['need', all('total'), '§ 19 SGB II'],
    ['counted_income_without_kindergeld', ownIncome, '§§ 11, 11b SGB II'],
    ['counted_kindergeld', kindergeld, '§ 11 (1) SGB II'],
    ['sofortzuschlag', sofortzuschlag, '§ 72 SGB II'],
  ]);
}
