import Big from 'big.js';
import type { Calculation, Family, Rates } from '../../interfaces/estimate';
import { balanceOf } from './balance';
import { earningsAllowance, grossEarnings, unearnedIncome } from './countedIncome';
import { calculation, less, most, percent, sum, toCents, toEuros, ZERO } from './money';
import { adultsOf, housingCosts } from './needs';

/** § 6a (5) BKGG, in whole per cent as the Familienkasse's examples have it. */
function parentsHousingShare(isCouple: boolean, children: number, rates: Rates): Big {
  const own = new Big(rates(isCouple ? 'housingMinimumCouple' : 'housingMinimumSingle'));
  return toEuros(own.times(100).div(own.plus(children * rates('housingMinimumChild'))));
}

/** `wohngeld` is what the family would get with it. */
export function kinderzuschlag(family: Family, wohngeld: number, rates: Rates): Calculation {
  const { children, parents, needs, gap } = balanceOf(family, rates);
  const adults = adultsOf(family);
  const isCouple = adults.length > 1;
  const reduction = rates('kinderzuschlagReductionPercent');

  // A child who covers their own need is no part of the Bedarfsgemeinschaft, and takes their share of the rent along.
  const inNeed = children.filter(({ uncovered }) => uncovered.gt(0));
  const selfSupporting = children.filter((child) => !inNeed.includes(child));
  const housing = less(housingCosts(family), ...selfSupporting.map(({ need }) => need.housing));
  const highest = sum(
    inNeed
      .filter(({ child }) => child.getsKindergeld)
      .map(({ income }) => less(rates('kinderzuschlagMax'), toCents(percent(income, reduction)))),
  );

  const parentsHousing = toCents(percent(housing, parentsHousingShare(isCouple, inNeed.length, rates)));
  const parentsNeed = sum([...parents.needs.map(({ living }) => living), parentsHousing]);
  const earnedAbove = less(parents.earned, less(parentsNeed, parents.other));
  const deduction = less(parents.other, parentsNeed).plus(toCents(percent(earnedAbove, reduction)));
  const unrounded = less(highest, deduction);

  const gross = sum(adults.flatMap((adult) => [grossEarnings(adult), unearnedIncome(adult, 'gross')]));
  const shortfall = toCents(most(gap.minus(toEuros(unrounded)).minus(wohngeld), 0));
  const allowances = sum(adults.map((adult) => earningsAllowance(family, adult, rates)));
  const tolerated = allowances.gte(rates('kinderzuschlagLeastAllowances')) ? rates('kinderzuschlagShortfall') : 0;
  const earnsEnough = gross.gte(rates(isCouple ? 'kinderzuschlagMinimumCouple' : 'kinderzuschlagMinimumSingle'));
  const needObstacle = shortfall.gt(tolerated) ? 'stillInNeed' : undefined;
  const obstacle = earnsEnough ? needObstacle : 'minimumIncome';

  return {
    obstacle,
    ...calculation(obstacle ? ZERO : toEuros(unrounded), [
      ['highest_amount', highest, '§ 6a (2), (3) BKGG'],
      ['parents_need', parentsNeed, '§ 6a (5) BKGG'],
      ['parents_income', parents.earned.plus(parents.other), '§ 6a (5) BKGG'],
      ['deduction', deduction, '§ 6a (6) BKGG'],
      ['unrounded', unrounded, '§ 6a (6) BKGG'],
      ['family_need', sum(needs.map(({ total }) => total)), '§ 6a (1) BKGG'],
      ['shortfall', shortfall, '§ 6a (1), (1a) BKGG'],
    ]),
  };
}
