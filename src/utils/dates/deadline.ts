import { gregorianEaster } from 'date-easter';
import dayjs, { type Dayjs } from 'dayjs';
import type { Received } from '../../interfaces/received';

/** § 37 (2) SGB X, § 122 (2) AO. */
const DAYS_IN_THE_POST = 4;
// A holiday of one Land may add a day. Leaving it out errs early.
const FIXED_HOLIDAYS = ['01-01', '05-01', '10-03', '12-25', '12-26'];
/** Good Friday, Easter Monday, Ascension and Whit Monday. */
const DAYS_FROM_EASTER = [-2, 1, 39, 50];

function isWorkingDay(day: Dayjs): boolean {
  const easter = dayjs(gregorianEaster(day.year()).toString());
  const holidays = [...FIXED_HOLIDAYS, ...DAYS_FROM_EASTER.map((days) => easter.add(days, 'day').format('MM-DD'))];
  return day.day() !== 0 && day.day() !== 6 && !holidays.includes(day.format('MM-DD'));
}

/** § 64 SGG, § 108 AO, § 57 VwGO. Day.js ends a shorter month on its last day, as they do. */
function monthAfter(notifiedOn: Dayjs): string {
  let last = notifiedOn.add(1, 'month');
  while (!isWorkingDay(last)) last = last.add(1, 'day');
  return last.format('YYYY-MM-DD');
}

/**
 * The safe last day for objecting to a posted decision. The fourth day never moves off a weekend or holiday:
 * only tax law moves it, and that would give a later day.
 */
export const objectionDeadline = (postedOn: string): string => monthAfter(dayjs(postedOn).add(DAYS_IN_THE_POST, 'day'));

/** A printed day never moves. Where the day of arrival is unknown, the letter's own date is the earliest it can be. */
export function deadlineOf({ remedy, printedDay, date, arrival, arrivedOn = date }: Received): string | undefined {
  if (!remedy) return printedDay;
  if (arrival === 'served') return monthAfter(dayjs(arrivedOn));
  return objectionDeadline(arrival === 'portal' ? arrivedOn : date);
}
