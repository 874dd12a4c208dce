import { expect, test } from 'vitest';
import { markTerms, searchTerms } from './glossary';

const terms = [
  { id: 'assets', term: 'Vermögen' },
  { id: 'decision', term: 'Bescheid', spellings: ['Bescheide'] },
];

test.each(['vermögen', 'Vermoegen', 'VERMOGEN', ' mög'])('%j finds Vermögen', (query) => {
  expect(searchTerms(terms, query, () => '').map(({ id }) => id)).toEqual(['assets']);
});

test('the first mention of a whole word is marked, and the text stays whole', () => {
  const text = 'Bescheidene (Bescheide) zum Vermögen; ein Bescheid.';
  const pieces = markTerms(terms, text);
  expect(pieces.filter(({ term }) => term).map((piece) => piece.text)).toEqual(['Bescheide', 'Vermögen']);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});

test.each([
  ['zasilek', 'Zasiłek na dziecko'],
  ['isinma', 'Isınma giderleri'],
  ['ıSINMA', 'ısınma'],
  ['chirie si incalzire', 'Chirie și încălzire'],
  ['сімя', 'Сім’я'],
  ['كمك', 'کمک هزینه'],
  ['اعانه', 'إعانة'],
])('%j finds %j', (query, explanation) => {
  expect(searchTerms(terms, query, ({ id }) => (id === 'assets' ? explanation : '')).map(({ id }) => id)).toEqual([
    'assets',
  ]);
});
