import type { BlankRecord } from '../../interfaces/blank';

/** "10/2026" as "2026-10", which sorts by age. */
const monthOf = (edition = '') => /^\d\d\/\d{4}$/.exec(edition)?.[0].split('/').reverse().join('-');

const isBefore = (month?: string, other?: string) => month !== undefined && other !== undefined && month < other;

/** False unless both are named by their month. */
export const isOlder = (edition: string | undefined, than: string): boolean =>
  isBefore(monthOf(edition), monthOf(than));

export const isOutdated = (edition: string | undefined, { outdatedBefore }: BlankRecord): boolean =>
  isBefore(monthOf(edition), outdatedBefore);
