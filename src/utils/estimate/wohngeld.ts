import Big from 'big.js';
import type { Calculation, Family, Member, Rates } from '../../interfaces/estimate';
import { grossEarnings, unearnedIncome } from './countedIncome';
import { calculation, least, less, most, percent, sum, toCents, toEuros, ZERO } from './money';
import { adultsOf, minorsOf } from './needs';
import { grundrenteAllowance } from './pensionAllowance';

/** The statute's tables end at these sizes. A rent table's last column is for each further person. */
const LARGEST_IN_RENT_TABLES = 5;
const LARGEST_IN_FORMULA = 12;

/** §§ 14 to 16 WoGG. A Minijob is taxed at a flat rate, so only its real costs come off it. */
function yearlyIncome(member: Member, rates: Rates): Big {
  const yearly = (monthly: Big | number | undefined) => sum([monthly]).times(12);
  const pensions = yearly(sum([member.pension?.gross, member.extraPension?.gross, member.orphansPension]));
  const expenses = sum([
    least(yearly(member.wage?.gross), most(rates('wageExpensesYearly'), yearly(member.wage?.costs))),
    least(yearly(member.minijob?.gross), yearly(member.minijob?.costs)),
    least(pensions, rates('pensionExpensesYearly')),
  ]);
  const income = yearly(grossEarnings(member).plus(unearnedIncome(member, 'gross'))).minus(expenses);
  const tenths = Object.values(member.pays ?? {}).filter(Boolean).length;
  return income.minus(percent(income, tenths * rates('wohngeldDeductionPercent')));
}

/** §§ 17 to 18 WoGG. */
function yearlyAllowances(family: Family, counted: Member[], rates: Rates): Big {
  const isSingleParent = adultsOf(family).length === 1 && minorsOf(family).some((minor) => minor.getsKindergeld);
  return sum([
    isSingleParent ? rates('wohngeldSingleParentYearly') : 0,
    ...counted.flatMap((member) => [
      member.severelyDisabled ? rates('wohngeldDisabilityYearly') : 0,
      member.role === 'child' ? least(grossEarnings(member).times(12), rates('wohngeldChildEarningsYearly')) : 0,
      grundrenteAllowance(member, rates).times(12),
      sum([member.maintenancePaid, member.untitledMaintenance]).times(12),
    ]),
  ]);
}

/** M of § 11 WoGG. The tables are read for all who live there, and each sum shrinks to those who count. Beyond twelve, § 19 (3) takes the tables' place. */
function countedRent({ members, rent, repayments }: Family, level: number, counted: number, rates: Rates) {
  const size = members.length;
  const fromTable = (id: string) =>
    less(Math.min(size, LARGEST_IN_FORMULA), LARGEST_IN_RENT_TABLES)
      .times(rates(id, LARGEST_IN_RENT_TABLES + 1))
      .plus(rates(id, Math.min(size, LARGEST_IN_RENT_TABLES)));
  const share = (amount: Big | number) => toCents(new Big(amount).times(counted).div(size));
  const ceiling = share(fromTable(`wohngeldCeiling${level}`).plus(fromTable('wohngeldClimate')));
  const heating = share(fromTable('wohngeldHeating'));
  return { ceiling, heating, total: least(share(sum([rent, repayments])), ceiling).plus(heating) };
}

/** § 19 with Anlagen 2 and 3. */
function formula(size: number, rent: Big, income: Big, rates: Rates): Big {
  const value = (name: string) => rates(`wohngeld${name}`, Math.min(size, LARGEST_IN_FORMULA));
  const fixed = (number: Big) => number.round(10, Big.roundHalfUp);
  const [M, Y] = [most(rent, value('LeastRent')), most(income, value('LeastIncome'))];
  const z1 = fixed(sum([value('A'), M.times(value('B')), Y.times(value('C'))]));
  const amount = toEuros(most(fixed(M.minus(fixed(z1.times(Y))).times(rates('wohngeldFactor'))), 0));
  if (size <= LARGEST_IN_FORMULA) return amount;
  return least(amount.plus((size - LARGEST_IN_FORMULA) * rates('wohngeldFurtherMember')), rent);
}

/** `knownIncome` is Y, where that is given and not to be worked out. */
export function wohngeld(family: Family, level: number, rates: Rates, knownIncome?: number): Calculation {
  const counted = family.members.filter((member) => !member.excludedFromWohngeld);
  const income = sum(counted.map((member) => yearlyIncome(member, rates)));
  const allowances = yearlyAllowances(family, counted, rates);
  const Y = toCents(knownIncome === undefined ? less(income, allowances).div(12) : new Big(knownIncome));
  const rent = countedRent(family, level, counted.length, rates);
  const amount = counted.length > 0 && family.rent > 0 ? formula(counted.length, rent.total, Y, rates) : ZERO;
  return calculation(amount.lt(rates('wohngeldLeastPaid')) ? ZERO : amount, [
    ['income_after_deductions', income.div(12), '§§ 14, 16 WoGG'],
    ['allowances', allowances.div(12), '§§ 17, 17a, 18 WoGG'],
    ['Y', Y, '§ 13 WoGG'],
    ['rent_ceiling', rent.ceiling, '§ 12 (1), (7) WoGG'],
    ['heating_amount', rent.heating, '§ 12 (6) WoGG'],
    ['M', rent.total, '§ 11 WoGG'],
    ['formula', amount, '§ 19 WoGG'],
  ]);
}
