import type Big from 'big.js';
import type { Family, Member, Rates } from '../../interfaces/estimate';
import { countedIncome } from './countedIncome';
import { kindergeldFor } from './kindergeld';
import { least, less, sum } from './money';
import { adultsOf, childrenOf, needOf, type Need } from './needs';

export interface ChildBalance {
  child: Member;
  need: Need;
  /** Counted, without Kindergeld. */
  income: Big;
  uncovered: Big;
  /** Kindergeld that the child does not need, which is then the parents' income. */
  spareKindergeld: Big;
}

/** A child's own income serves that child alone (§§ 9 (2), 11 (1) SGB II). */
function childBalance(family: Family, child: Member, rates: Rates): ChildBalance {
  const need = needOf(family, child, rates);
  const { earned, other, unusedAllowance } = countedIncome(family, child, rates);
  const income = earned.plus(other);
  const kindergeld = less(kindergeldFor(child, rates), unusedAllowance);
  const used = least(kindergeld, less(need.total, income));
  return { child, need, income, uncovered: less(need.total, income, used), spareKindergeld: kindergeld.minus(used) };
}

/** A family's needs and counted income under SGB II, on which the Kinderzuschlag rests too. */
export function balanceOf(family: Family, rates: Rates) {
  const children = childrenOf(family).map((child) => childBalance(family, child, rates));
  const adults = adultsOf(family);
  const needs = adults.map((adult) => needOf(family, adult, rates));
  const incomes = adults.map((adult) => countedIncome(family, adult, rates));
  // Either parent may be the one who gets the Kindergeld.
  const unusedAllowance = incomes.map((one) => one.unusedAllowance).sort((a, b) => b.cmp(a))[0];
  const spareKindergeld = less(sum(children.map((one) => one.spareKindergeld)), unusedAllowance);
  const earned = sum(incomes.map((one) => one.earned));
  const other = sum([...incomes.map((one) => one.other), spareKindergeld]);
  const uncovered = sum([...needs.map(({ total }) => total), ...children.map((one) => one.uncovered)]);
  return {
    children,
    parents: { needs, earned, other, spareKindergeld },
    needs: [...needs, ...children.map(({ need }) => need)],
    /** What the family lacks; below zero if the parents have more than all need. */
    gap: uncovered.minus(earned).minus(other),
  };
}
