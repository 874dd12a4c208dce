import Big from 'big.js';
import type { Calculation } from '../../interfaces/estimate';

type Amount = Big | number | undefined;

export const ZERO = new Big(0);

export const sum = (amounts: Amount[]): Big => amounts.reduce<Big>((total, one) => total.plus(one ?? 0), ZERO);

export const least = (a: Big | number, b: Big | number): Big => new Big(new Big(a).lt(b) ? a : b);

export const most = (a: Big | number, b: Big | number): Big => new Big(new Big(a).gt(b) ? a : b);

/** What remains of an amount, which is never less than nothing. */
export const less = (amount: Amount, ...deductions: Amount[]): Big => most(sum([amount]).minus(sum(deductions)), 0);

export const percent = (amount: Amount, share: Big | number): Big => sum([amount]).times(share).div(100);

export const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

export const toEuros = (amount: Big): Big => amount.round(0, Big.roundHalfUp);

/** Steps are `[id, amount, law]`. */
export const calculation = (amount: Big, steps: [string, Big | number, string][]): Calculation => ({
  amount: toCents(amount).toNumber(),
  steps: steps.map(([id, value, law]) => ({ id, amount: toCents(new Big(value)).toNumber(), law })),
});
