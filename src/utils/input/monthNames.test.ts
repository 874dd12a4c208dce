import { expect, test } from 'vitest';
import { LANGUAGES } from '../text/languages';
import { shortMonth } from './monthNames';

const firstDays = Array.from({ length: 12 }, (_, month) => `2027-${String(month + 1).padStart(2, '0')}-01`);

test.each(LANGUAGES.map(({ code }) => code))('%s: each month has a short name of its own, in letters', (language) => {
  const names = firstDays.map((day) => shortMonth(day, language));
  expect(new Set(names).size).toBe(12);
  expect(names.join()).not.toMatch(/\p{N}/u);
});

test('names the month of the day itself', () => {
  expect(shortMonth('2027-03-01', 'bg')).toBe('мар');
  expect(shortMonth('2027-03-31', 'en')).toBe('Mar');
});
