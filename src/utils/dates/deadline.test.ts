import { expect, test } from 'vitest';
import { deadlineOf, objectionDeadline } from './deadline';

// Worked out from § 37 SGB X and § 64 SGG.
test.each([
  ['plain', '2027-01-04', '2027-02-08'],
  ['day 4 is a Saturday', '2027-01-05', '2027-02-09'],
  ['day 4 is a Sunday', '2027-01-06', '2027-02-10'],
  ['no 29 February', '2027-01-25', '2027-03-01'],
  ['the month ends on a Sunday', '2027-01-27', '2027-03-01'],
  ['leap year', '2028-01-27', '2028-02-29'],
  ['the 28th stays the 28th', '2027-02-24', '2027-03-30'],
  ['ends on Good Friday', '2027-02-22', '2027-03-30'],
  ['crosses February', '2027-02-25', '2027-04-01'],
  ['day 4 is Good Friday', '2027-03-22', '2027-04-26'],
  ['day 4 is Easter Monday', '2027-03-25', '2027-04-29'],
  ['ends on Ascension', '2027-04-02', '2027-05-07'],
  ['ends on Whit Monday', '2027-04-13', '2027-05-18'],
  ['ends on Corpus Christi', '2027-04-23', '2027-05-27'],
  ['no 31 June', '2027-05-27', '2027-06-30'],
  ['ends on Christmas Eve', '2026-11-20', '2026-12-24'],
  ['ends on New Year', '2026-11-27', '2027-01-04'],
  ['day 4 is Christmas', '2026-12-21', '2027-01-25'],
  ['ends on 26 December', '2027-11-22', '2027-12-27'],
  ['ends on Epiphany', '2026-12-02', '2027-01-06'],
])('%s: posted on %s, the last day is %s', (_, postedOn, lastDay) => {
  expect(objectionDeadline(postedOn)).toBe(lastDay);
});

const decision = { kind: 'refusal', date: '2027-01-04', remedy: 'widerspruch' };

test.each([
  ['a yellow envelope has no four days', { arrival: 'served', arrivedOn: '2027-01-05' }, '2027-02-05'],
  ['without its date, the letter’s counts', { arrival: 'served' }, '2027-02-04'],
  ['its month too ends on a working day', { arrival: 'served', arrivedOn: '2027-01-06' }, '2027-02-08'],
  ['a portal counts four days from the day it was there', { arrival: 'portal', arrivedOn: '2027-01-06' }, '2027-02-10'],
  ['tax law gets the safe reading too', { remedy: 'einspruch', arrival: 'post', date: '2027-01-05' }, '2027-02-09'],
  ['a printed Sunday stays', { remedy: undefined, printedDay: '2027-01-17' }, '2027-01-17'],
])('%s', (_, details, lastDay) => {
  expect(deadlineOf({ ...decision, ...details })).toBe(lastDay);
});
