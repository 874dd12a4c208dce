import dayjs from 'dayjs';

/** Months are YYYY-MM. */
export const monthsLater = (month: string, count: number): string => dayjs(month).add(count, 'month').format('YYYY-MM');

export const dayOfMonth = (month: string, day: 'first' | 'last'): string =>
  dayjs(month)[day === 'first' ? 'startOf' : 'endOf']('month').format('YYYY-MM-DD');
