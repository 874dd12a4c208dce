import { weakMapMemoize } from 'reselect';
import { languageOf } from '../text/languages';

const MONTHS = Array.from({ length: 12 }, (_, month) => Date.UTC(2001, month, 1));

const dateFormat = (language: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(languageOf(language).locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
    ...options,
  });

const plain = (word: string) => word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replace('ae', 'a');

/** Each month on its own and as it is declined after a day, which differs in Slavic languages. */
const spellings = weakMapMemoize((language: string): string[][] => {
  const formats = [dateFormat(language, { month: 'long' }), dateFormat(language, { month: 'long', day: 'numeric' })];
  return MONTHS.map((date) =>
    formats.flatMap((format) =>
      format.formatToParts(date).flatMap((part) => (part.type === 'month' ? plain(part.value) : [])),
    ),
  );
});

/** The month that a word, or its first three letters or more, names in the user's language, German or English. */
export function monthNamed(word: string, language: string): number | undefined {
  const start = plain(word);
  for (const names of [language, 'de', 'en'].map((one) => spellings(one))) {
    const months = names.flatMap((forms, index) =>
      forms.some((form) => form === start || (start.length >= 3 && form.startsWith(start))) ? index + 1 : [],
    );
    if (months.length === 1) return months[0];
  }
  return undefined;
}

const wordFormat = weakMapMemoize((language: string, withDay: boolean) =>
  dateFormat(language, { year: 'numeric', month: 'long', day: withDay ? 'numeric' : undefined }),
);

/** A stored date with its month in words, so that a swapped day and month stand out. */
export function dateInWords(stored: string, language: string): string {
  const [year = 0, month = 0, day = 0] = stored.split('-').map(Number);
  return month === 0 ? String(year) : wordFormat(language, day > 0).format(Date.UTC(year, month - 1, day || 1));
}
