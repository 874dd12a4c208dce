import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LANGUAGES } from '../text/languages';
import { formatDate, today } from '../text/format';
import { dateInWords } from './monthNames';
import { readDate } from './readDate';

const read = (typed, more = {}, language = 'de') => readDate({ type: 'date', ...more }, typed, '2027-01-05', language);

test.each([
  '1.3.1985',
  '01031985',
  '01/03/1985',
  '1985-03-01',
  '19850301',
  '1. März 1985',
  '٠١.٠٣.١٩٨٥',
  '1,3,1985',
  '1. 3. 1985.',
  'March 1st, 1985',
  '1 Maerz 1985',
])('%s is the first of March', (typed) => expect(read(typed)).toEqual({ value: '1985-03-01' }));

test.each([
  ['31.02.1990', 'noSuchDate'],
  ['29.02.2023', 'noSuchDate'],
  ['03/25/1985', 'noSuchDate'],
  ['00.00.1980', 'noSuchDate'],
  ['14.3.55', 'fourDigitYear'],
  ['140355', 'fourDigitYear'],
  ['12.07.1364', 'otherCalendar'],
  ['06.01.2027', 'future'],
  ['1985', 'notADate'],
  ['3.1985', 'notADate'],
  ['1 Ju 1985', 'notADate'],
  ['gestern', 'notADate'],
])('%s is refused as %s', (typed, key) => expect(read(typed).error.key).toBe(key));

test('a birth date may lack its day, or its day and month', () => {
  for (const typed of ['00.00.1980', '00.05.1980'])
    expect(formatDate(read(typed, { format: 'birthDate' }).value)).toBe(typed);
  expect(read('05.00.1980', { format: 'birthDate' }).error.key).toBe('noSuchDate');
});

test('the future is accepted only where the question allows it', () => {
  expect(read('05.01.2027')).toEqual({ value: '2027-01-05' });
  expect(read('5.2.2027', { allowFuture: true })).toEqual({ value: '2027-02-05' });
});

test.each(['1.2027', '01/2027', '012027', '2027-01', 'Januar 2027', '05.01.2027'])(
  '%s is the month January 2027',
  (typed) => {
    expect(read(typed, { format: 'month' })).toEqual({ value: '2027-01' });
  },
);

test('today is the day where the user is, and a stored date is the same everywhere', () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-04T23:30:00Z') });
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(today()).toBe('2027-01-05');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect([formatDate('2027-01-05'), dateInWords('2027-01-05', 'de')]).toEqual(['05.01.2027', '5. Januar 2027']);
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

test('every date reads back from its digits, and from its words in every language', () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2027-01-05'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.constantFrom(...LANGUAGES), (date, { code }) => {
      const value = date.toISOString().slice(0, 10);
      for (const typed of [formatDate(value), formatDate(value).replaceAll('.', ''), value, dateInWords(value, code)]) {
        expect(read(typed, {}, code), typed).toEqual({ value });
      }
    }),
    { seed: 3, numRuns: 400 },
  );
});

test('a day that does not exist is never rolled over', () => {
  fc.assert(
    fc.property(fc.nat(40), fc.nat(14), fc.integer({ min: 1900, max: 2026 }), (day, month, year) => {
      const exists = month >= 1 && month <= 12 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
      expect(read(`${day}.${month}.${year}`).error === undefined).toBe(exists);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
