import type { RentLevels, RentPlace } from '../../interfaces/estimate';
import { searchable } from '../text/searchable';

export const rentPlaces = ({ lands }: RentLevels): RentPlace[] =>
  Object.entries(lands).flatMap(([land, { towns, districts }]) => [
    ...Object.entries(towns).map(([name, level]) => ({ name, land, level, isDistrict: false })),
    ...Object.entries(districts).map(([name, level]) => ({ name, land, level, isDistrict: true })),
  ]);

const letters = (name: string) => searchable(name).replace(/[^\p{L}]/gu, '');

/** The table writes "Leipzig, Stadt". */
const ownName = ({ name }: RentPlace) => letters(name.split(',')[0] ?? '');

/** The places that a typed name may mean: that very name first, then those that begin with it or hold it. */
export function searchPlaces(places: readonly RentPlace[], typed: string): RentPlace[] {
  const wanted = letters(typed.split(',')[0] ?? '');
  if (!wanted) return [];
  const rank = (place: RentPlace) => {
    const name = ownName(place);
    return (name === wanted ? 0 : name.startsWith(wanted) ? 2 : 4) + Number(place.isDistrict);
  };
  return places.filter((place) => ownName(place).includes(wanted)).sort((a, b) => rank(a) - rank(b));
}

/** The town of that name, unless another could be meant: "Frankfurt" and "Halle" are two towns each. */
export function onlyTownNamed(places: readonly RentPlace[], typed: string): RentPlace | undefined {
  const wanted = letters(typed.split(',')[0] ?? '');
  const towns = searchPlaces(places, typed).filter(({ isDistrict }) => !isDistrict);
  const namesakes = towns.filter(
    (town) => ownName(town) === wanted || letters(town.name.split(/[ (/]/)[0] ?? '') === wanted,
  );
  return namesakes.length === 1 && namesakes[0] && ownName(namesakes[0]) === wanted ? namesakes[0] : undefined;
}

/** Names a place in a stored estimate. */
export const placeKey = ({ land, name, isDistrict }: RentPlace): string =>
  [land, isDistrict ? 'district' : 'town', name].join('/');
