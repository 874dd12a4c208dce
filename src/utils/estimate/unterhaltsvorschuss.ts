import Big from 'big.js';
import type { Calculation, Family, Member, Rates } from '../../interfaces/estimate';
import { balanceOf } from './balance';
import { grossEarnings, netEarnings, unearnedIncome } from './countedIncome';
import { calculation, less, sum, ZERO } from './money';
import { adultsOf, isSingleParent, minorsOf } from './needs';

const fullAdvance = ({ age }: Member, rates: Rates) =>
  rates(`maintenanceAdvanceUnder${age < 6 ? 6 : age < 12 ? 12 : 18}`);

/** § 2 (3), (4) UhVorschG. */
function ownMeans(child: Member, rates: Rates): Big {
  const expenses = new Big(rates('wageExpensesYearly')).div(12).plus(child.inEducation ? rates('trainingExpenses') : 0);
  const earnings = child.hasLeftSchool ? less(netEarnings(child), expenses).div(2) : ZERO;
  return sum([child.maintenance, child.orphansPension, earnings]);
}

/** § 1 (1a) UhVorschG: from 12 on, only if that takes the child off SGB II, or the parent has some income. */
function passesFrom12(family: Family, child: Member, advance: Big, rates: Rates): boolean {
  const { children, gap } = balanceOf(family, rates);
  const uncovered = children.find((one) => one.child.id === child.id)?.uncovered ?? ZERO;
  const gross = sum(adultsOf(family).flatMap((adult) => [grossEarnings(adult), unearnedIncome(adult, 'gross')]));
  return gap.lte(0) || uncovered.lte(advance) || gross.gte(rates('maintenanceAdvanceParentIncome'));
}

/** For one child. `onGrundsicherung` is false where the family lives without the Jobcenter. */
export function advanceFor(family: Family, child: Member, rates: Rates, onGrundsicherung: boolean): Big {
  if (!isSingleParent(family) || !minorsOf(family).includes(child)) return ZERO;
  const advance = less(fullAdvance(child, rates), ownMeans(child, rates)).round(0, Big.roundUp);
  if (advance.lt(rates('maintenanceAdvanceLeastPaid'))) return ZERO;
  const without = { ...family, members: family.members.map((one) => ({ ...one, maintenanceAdvance: 0 })) };
  return child.age < 12 || !onGrundsicherung || passesFrom12(without, child, advance, rates) ? advance : ZERO;
}

export function unterhaltsvorschuss(family: Family, rates: Rates, onGrundsicherung: boolean): Calculation {
  const minors = minorsOf(family);
  const forAll = (withJobcenter: boolean) =>
    sum(minors.map((child) => advanceFor(family, child, rates, withJobcenter)));
  const paid = forAll(onGrundsicherung);
  return calculation(paid, [
    ['full_advance', sum(minors.map((child) => fullAdvance(child, rates))), '§ 2 (1), (2) UhVorschG'],
    ['childrens_means', sum(minors.map((child) => ownMeans(child, rates))), '§ 2 (3), (4) UhVorschG'],
    ['from_twelve', forAll(false).minus(paid), '§ 1 (1a) UhVorschG'],
  ]);
}
