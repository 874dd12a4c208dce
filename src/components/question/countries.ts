import codes from 'i18n-iso-countries/codes.json';
import { weakMapMemoize } from 'reselect';
import type { Wording } from '../../interfaces/ports';
import type { SelectOption } from '../../ui/Select';
import { countryName } from '../../utils/text/format';

export const countryOption = ({ t, language }: Wording, value: string): SelectOption => ({
  value,
  label: countryName(t, language, value),
});

/** Germany first, then all others in the alphabet of the user's language. */
export const countryOptions = weakMapMemoize((wording: Wording, isNationality: boolean): SelectOption[] => {
  const option = (value: string) => countryOption(wording, value);
  const { compare } = new Intl.Collator(wording.language);
  const others = codes.flatMap(([code]) => (code && code !== 'DE' ? option(code) : []));
  return [
    option('DE'),
    ...others.sort((a, b) => compare(a.label, b.label)),
    ...(isNationality ? ['stateless', 'unclear'] : ['unclear']).map(option),
  ];
});
