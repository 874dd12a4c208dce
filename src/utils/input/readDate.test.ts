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
  ['14.3.198', 'fourDigitYear'],
  ['14.3.5', 'fourDigitYear'],
  ['1.9.27', 'future'],
  ['۱۲ حمل ۱۳۶۴', 'otherCalendar'],
  ['12.07.1364', 'otherCalendar'],
  ['06.01.2027', 'future'],
  ['1985', 'notADate'],
  ['3.1985', 'notADate'],
  ['1 Ju 1985', 'notADate'],
  ['gestern', 'notADate'],
])('%s is refused as %s', (typed, key) => expect(read(typed).error.key).toBe(key));

test.each([
  ['14.3.55', { format: 'birthDate' }, '1955-03-14'],
  ['140355', { format: 'birthDate' }, '1955-03-14'],
  ['14.3.12', { format: 'birthDate' }, '2012-03-14'],
  ['14.3.27', { format: 'birthDate' }, '1927-03-14'],
  ['1.9.25', {}, '2025-09-01'],
  ['1.9.89', {}, '1989-09-01'],
  ['31.01.27', { allowFuture: true }, '2027-01-31'],
  ['3/25', { format: 'month' }, '2025-03'],
])('%s with %j gets its century', (typed, settings, value) => expect(read(typed, settings)).toEqual({ value }));

test('a birth year that fits two centuries is asked back', () => {
  const { error } = read('14.3.20', { format: 'birthDate' });
  expect(error).toEqual({ key: 'whichCentury', values: { early: '1920', late: '2020' } });
});

test.each([
  ['1 марта 1985 года', '1985-03-01'],
  ['15 حزيران 1985', '1985-06-15'],
  ['۱۵ مارچ ۱۹۸۵', '1985-03-15'],
  ['2 تشرين الثاني 1985', '1985-11-02'],
  ['2 كانون اول 1985', '1985-12-02'],
  ['2 اذار 1985', '1985-03-02'],
  ['7 листопада 1985 р.', '1985-11-07'],
  ['7 ARALIK 1985', '1985-12-07'],
])('%s is read whichever language is set', (typed, value) => {
  for (const { code } of LANGUAGES) expect(read(typed, {}, code)).toEqual({ value });
});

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
        for (const set of [code, 'de']) expect(read(typed, {}, set), typed).toEqual({ value });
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
