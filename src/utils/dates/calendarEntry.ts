import dayjs, { type Dayjs } from 'dayjs';
import { createEvent, type DateArray } from 'ics';
import { REMINDER_HOUR } from './pending';

export interface CalendarEntry {
  /** The same id lets a calendar see that it has the entry already. */
  uid: string;
  day: string;
  /** HH:mm. Without it the entry takes the whole day. */
  time?: string;
  title: string;
  description: string;
  daysBefore: readonly number[];
}

/** An iCalendar file. Its times belong to no zone, so that the day is the same in every calendar. */
export function calendarEntry({ day, time, daysBefore, ...texts }: CalendarEntry): string {
  const start = dayjs(`${day}T${time ?? '00:00'}`);
  const dateOf = (moment: Dayjs): DateArray => [moment.year(), moment.month() + 1, moment.date()];
  const { error, value } = createEvent({
    ...texts,
    productId: 'antragshilfe',
    start: time ? [start.year(), start.month() + 1, start.date(), start.hour(), start.minute()] : dateOf(start),
    startOutputType: 'local',
    // The library writes a day's length as "P1DT", which RFC 5545 does not allow.
    ...(time ? { duration: { hours: 1 } } : { end: dateOf(start.add(1, 'day')) }),
    alarms: daysBefore.map((days) => ({
      action: 'display',
      description: texts.title,
      // A whole day begins at midnight, when nobody would hear it.
      trigger: { before: true, hours: days * 24 - (time ? 0 : REMINDER_HOUR) },
    })),
  });
  if (!value) throw error ?? new Error('No calendar entry');
  return value;
}
