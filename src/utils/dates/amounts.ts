import type { Amounts } from '../../interfaces/amounts';

/** The value that applies on a day. Before the table's first day that is its first value. Columns count from 1. */
export function amountOn({ amounts }: Amounts, id: string, day: string, column = 1): number {
  const values = Object.entries(amounts[id]?.from ?? {}).sort();
  const row = (values.filter(([from]) => from <= day).pop() ?? values[0])?.[1];
  const value = [row].flat()[column - 1];
  if (value === undefined) throw new Error(`No amount is named ${id}`);
  return value;
}

function written(amount: number): string {
  const [whole = '', cents] = amount.toFixed(Number.isInteger(amount) ? 0 : 2).split('.');
  return [whole.replace(/\B(?=(\d{3})+$)/g, '.'), cents].filter(Boolean).join(',');
}

/** For an amount that is confirmed beyond the table's year. */
function latest(table: Amounts, id: string) {
  const day = [...Object.keys(table.amounts[id]?.from ?? {}), `${table.year}-12-31`].sort().pop() ?? '';
  return { year: day.slice(0, 4), amount: written(amountOn(table, id, day)) };
}

/** What any text can name as `{{amount.<id>}}`, `{{amountYear}}` and `{{latest.<id>.amount}}` or `.year`, written as on German papers. */
export const amountPlaceholders = (table: Amounts) => ({
  amountYear: table.year,
  latest: Object.fromEntries(Object.keys(table.amounts).map((id) => [id, latest(table, id)])),
  amount: Object.fromEntries(
    Object.keys(table.amounts).map((id) => [id, written(amountOn(table, id, `${table.year}-12-31`))]),
  ),
});
