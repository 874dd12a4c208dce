import { expect, test } from 'vitest';
import table from '../../storage/content/places/rent-levels.json';
import { onlyTownNamed, rentPlaces, searchPlaces } from './rentLevels';

const places = rentPlaces(table);

// The levels are those of the ministry's worked examples.
test.each([
  ['Jüterbog', 1],
  ['leipzig', 2],
  ['Luebeck', 4],
  ['Friedrichshafen ', 5],
  ['Wiesbaden', 6],
  ['Munchen', 7],
])('%s has level %i', (typed, level) => expect(onlyTownNamed(places, typed)?.level).toBe(level));

test.each(['Frankfurt', 'Halle', 'Kleinkleckersdorf', ''])('"%s" names no one town', (typed) =>
  expect(onlyTownNamed(places, typed)).toBeUndefined(),
);

test('a town comes before the district of its name', () => {
  expect(searchPlaces(places, 'Leipzig').map(({ isDistrict, level }) => [isDistrict, level])).toEqual([
    [false, 2],
    [true, 1],
  ]);
});
