import { weakMapMemoize } from 'reselect';
import { languageOf, LANGUAGES } from '../text/languages';

const MONTHS = Array.from({ length: 12 }, (_, month) => Date.UTC(2001, month, 1));

const dateFormat = (language: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(languageOf(language).locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
    ...options,
  });

/** Without accents and the Arabic article, and with one form of the letters that Arabic and Persian keyboards type differently. */
const plain = (word: string) =>
  word
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace('ae', 'a')
    .replace(/ı/g, 'i')
    .replace(/ی/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(' ال', ' ');

/** Each month on its own and as it is declined after a day, which differs in Slavic languages. */
const spellings = weakMapMemoize((language: string): string[][] => {
  const formats = [dateFormat(language, { month: 'long' }), dateFormat(language, { month: 'long', day: 'numeric' })];
  return MONTHS.map((date) =>
    formats.flatMap((format) =>
      format.formatToParts(date).flatMap((part) => (part.type === 'month' ? plain(part.value) : [])),
    ),
  );
});

/** Names in use in Syria and Afghanistan, and in Austria. A phone's `Intl` data need not have them. */
const REGIONAL = [
  'كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول',
  'جنوری,فبروری,مارچ,اپریل,می,جون,جولای,اگست,سپتمبر,اکتوبر,نومبر,دسمبر',
  'Jänner,Feber',
].map((names) => names.split(',').map((name) => [plain(name)]));

function monthsIn(calendars: string[][][], fits: (name: string) => boolean): number[] {
  return [
    ...new Set(calendars.flatMap((months) => months.flatMap((names, index) => (names.some(fits) ? index + 1 : [])))),
  ];
}

/** The month that a word, or its first three letters or more, names in any of the app's languages. The user's comes first. */
export function monthNamed(word: string, language: string): number | undefined {
  const start = plain(word);
  const only = (calendars: string[][][]) =>
    [(name: string) => name === start, (name: string) => start.length >= 3 && name.startsWith(start)]
      .map((fits) => monthsIn(calendars, fits))
      .find((months) => months.length === 1)?.[0];
  return only([spellings(language)]) ?? only([...LANGUAGES.map(({ code }) => spellings(code)), ...REGIONAL]);
}

const wordFormat = weakMapMemoize((language: string, withDay: boolean) =>
  dateFormat(language, { year: 'numeric', month: 'long', day: withDay ? 'numeric' : undefined }),
);

/** A stored date with its month in words, so that a swapped day and month stand out. */
export function dateInWords(stored: string, language: string): string {
  const [year = 0, month = 0, day = 0] = stored.split('-').map(Number);
  return month === 0 ? String(year) : wordFormat(language, day > 0).format(Date.UTC(year, month - 1, day || 1));
}

/** A day that is near, such as "31 January". */
export const dayInWords = (stored: string, language: string): string =>
  dateFormat(language, { month: 'long', day: 'numeric' }).format(Date.parse(stored));

/** A month's short name. Bulgarian has only its number for that, which would be taken for the day. */
export function shortMonth(stored: string, language: string): string {
  const name = (month: 'short' | 'long') => dateFormat(language, { month }).format(Date.parse(stored));
  return /\d/.test(name('short')) ? name('long').slice(0, 3) : name('short');
}
