import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inputText } from './readInput';
import { readNumber } from './readNumber';

const amount = { type: 'currency' };

describe('amounts', () => {
  test.each([
    ...['12,50', '12.50', '12,5', '١٢٫٥٠', ' 12,50 € ', '\u202d12,50\u202c'].map((typed) => [typed, '12.50']),
    ...['1.200', '1 200', '1200,-', '1.200 €', 'EUR 1200', '1\u00a0200', '1.200,– Euro', '١٬٢٠٠'].map((typed) => [
      typed,
      '1200.00',
    ]),
    ...['1.200,50', '1,200.50', '1 200,5'].map((typed) => [typed, '1200.50']),
    ['0', '0.00'],
    ['-0', '0.00'],
    [',5', '0.50'],
    ['1,000,000', '1000000.00'],
    ['', ''],
    ['\u200f ', ''],
  ])('%j is %j', (typed, value) => expect(readNumber(amount, typed)).toEqual({ value }));

  test('1,200 asks which is meant', () => {
    expect(readNumber(amount, '1,200').error).toEqual({ key: 'ambiguous', values: { large: '1200', small: '1,20' } });
  });

  test.each([
    ['-5', 'tooSmall'],
    ['\u22125', 'tooSmall'],
    ['12,505', 'ambiguous'],
    ['0.500', 'twoDecimals'],
    ['1234.567', 'twoDecimals'],
    ['1000000,01', 'tooLarge'],
    ...['1.20.0', '1e3', 'ca. 500', '400-500', '12 50', '€', '-', ',', '5-', '$5'].map((typed) => [
      typed,
      'notAnAmount',
    ]),
  ])('%j is refused as %s', (typed, key) => expect(readNumber(amount, typed).error.key).toBe(key));

  test('a balance may be negative', () =>
    expect(readNumber({ ...amount, min: -1000 }, '-80,20')).toEqual({ value: '-80.20' }));

  test('every usual spelling of an amount gives that amount', () => {
    const locales = fc.constantFrom('de', 'en', 'fr', 'uk', 'de-CH', 'ar-EG', 'fa');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 100_000_000 }), locales, fc.boolean(), (cents, locale, useGrouping) => {
        const typed = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, useGrouping }).format(cents / 100);
        const value = (cents / 100).toFixed(2);
        expect(readNumber(amount, typed)).toEqual({ value });
        expect(readNumber(amount, inputText(amount, value))).toEqual({ value });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('whatever is typed is refused, or stored in range with all its digits', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- €e'), maxLength: 9 }), (typed) => {
        const { value } = readNumber(amount, typed);
        if (!value) return;
        const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
        expect(value).toMatch(/^\d{1,7}\.\d\d$/);
        expect(significant(value)).toBe(significant(typed));
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

test('numbers', () => {
  const count = { type: 'number', format: 'whole', min: 1 };
  expect(readNumber(count, '۴')).toEqual({ value: '4' });
  expect(readNumber(count, '2,5').error.key).toBe('notWhole');
  expect(readNumber(count, '0').error).toEqual({ key: 'tooSmall', values: { limit: '1' } });
  expect(readNumber({ type: 'number' }, '62,5')).toEqual({ value: '62.5' });
  expect(readNumber({ type: 'number' }, '62,5 m²')).toEqual({ value: '62.5' });
});
