import type { Amounts } from '../../interfaces/amounts';
import type { Rates } from '../../interfaces/estimate';
import { amountOn } from '../dates/amounts';

/** The amounts at the end of a year; by default, of the latest year that is confirmed. */
export const ratesOf =
  (table: Amounts, year = table.year): Rates =>
  (id, column) =>
    amountOn(table, id, `${year}-12-31`, column);
