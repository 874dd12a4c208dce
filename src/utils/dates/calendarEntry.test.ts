import { expect, it } from 'vitest';
import { calendarEntry } from './calendarEntry';

const entry = { uid: 'one', day: '2027-12-31', title: 'Termin', description: '', daysBefore: [2] };

it('ends a whole day on the next one, as RFC 5545 has it', () => {
  const lines = calendarEntry(entry).split('\r\n');
  expect(lines).toEqual(expect.arrayContaining(['DTSTART;VALUE=DATE:20271231', 'DTEND;VALUE=DATE:20280101']));
  expect(lines.join()).not.toContain('DURATION');
});

it('gives an appointment an hour, in no time zone', () =>
  expect(calendarEntry({ ...entry, time: '09:30' }).split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART:20271231T093000', 'DURATION:PT1H']),
  ));
