import { weakMapMemoize } from 'reselect';

const parts = (date: string): [number, number, number] => [
  +date.slice(0, 4),
  +date.slice(5, 7) || 1,
  +date.slice(8) || 1,
];

/** Whole months between two YYYY-MM-DD dates. An unknown day or month counts as the first. */
export const ageInMonths = weakMapMemoize((birthDate: string, today: string): number => {
  const [birthYear, birthMonth, birthDay] = parts(birthDate);
  const [year, month, day] = parts(today);
  return (year - birthYear) * 12 + month - birthMonth - (day < birthDay ? 1 : 0);
});
