export interface Language {
  code: string;
  /** In the language itself. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** For dates, dictation and reading aloud. */
  locale: string;
}

const german: Language = { code: 'de', name: 'Deutsch', direction: 'ltr', locale: 'de-DE' };

export const LANGUAGES: readonly Language[] = [
  german,
  { code: 'en', name: 'English', direction: 'ltr', locale: 'en-GB' },
  { code: 'uk', name: 'Українська', direction: 'ltr', locale: 'uk-UA' },
  { code: 'ru', name: 'Русский', direction: 'ltr', locale: 'ru-RU' },
  { code: 'ar', name: 'العربية', direction: 'rtl', locale: 'ar-SA' },
  { code: 'fa', name: 'فارسی / دری', direction: 'rtl', locale: 'fa-IR' },
  { code: 'tr', name: 'Türkçe', direction: 'ltr', locale: 'tr-TR' },
  { code: 'bg', name: 'Български', direction: 'ltr', locale: 'bg-BG' },
  { code: 'ro', name: 'Română', direction: 'ltr', locale: 'ro-RO' },
  { code: 'pl', name: 'Polski', direction: 'ltr', locale: 'pl-PL' },
];

export const languageOf = (code: string): Language => LANGUAGES.find((language) => language.code === code) ?? german;

const primaryCode = (tag: string) => tag.toLowerCase().replace(/-.*/, '').replace(/^prs$/, 'fa');

/** The first of the device's languages that is on offer. */
export const preferredOf = (deviceTags: readonly string[], offered: readonly string[]): string | undefined =>
  deviceTags.map(primaryCode).find((code) => offered.includes(code));

export const preferredLanguage = (deviceTags: readonly string[]): Language =>
  languageOf(
    preferredOf(
      deviceTags,
      LANGUAGES.map(({ code }) => code),
    ) ?? german.code,
  );
