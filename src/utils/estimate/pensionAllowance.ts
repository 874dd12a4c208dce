import type Big from 'big.js';
import type { Member, Rates } from '../../interfaces/estimate';
import { least, less, percent, toCents, ZERO } from './money';

export const allowanceCeiling = (rates: Rates): Big => percent(rates('regelbedarf1'), rates('allowanceCeilingPercent'));

/** The part of a pension that is not counted: §§ 82 (4), 82a SGB XII and § 17a WoGG have the same rule. */
export function pensionAllowance(pension: number | undefined, rates: Rates): Big {
  const base = least(pension ?? 0, rates('pensionAllowanceBase'));
  return toCents(
    least(base.plus(percent(less(pension, base), rates('pensionAllowancePercent'))), allowanceCeiling(rates)),
  );
}

export const grundrenteAllowance = ({ grundrenteYears, pension }: Member, rates: Rates): Big =>
  grundrenteYears ? pensionAllowance(pension?.gross, rates) : ZERO;
