import { preferredOf } from './languages';

/** Google's codes, with each language's own name. */
export const TRANSLATION_TARGETS: Readonly<Record<string, string>> = {
  en: 'English',
  uk: 'Українська',
  ru: 'Русский',
  ar: 'العربية',
  fa: 'فارسی',
  tr: 'Türkçe',
  bg: 'Български',
  ro: 'Română',
  pl: 'Polski',
  ps: 'پښتو',
  ku: 'Kurmancî',
  ckb: 'سۆرانی',
  ti: 'ትግርኛ',
  so: 'Soomaali',
  vi: 'Tiếng Việt',
  sq: 'Shqip',
  sr: 'Српски',
  bs: 'Bosanski',
  mk: 'Македонски',
  el: 'Ελληνικά',
  it: 'Italiano',
  fr: 'Français',
  es: 'Español',
};

export const usualTarget = (deviceTags: readonly string[]): string =>
  preferredOf(deviceTags, Object.keys(TRANSLATION_TARGETS)) ?? 'en';

export const translatorUrl = (text: string, from: string, to: string): string =>
  `https://translate.google.com/?sl=${from}&tl=${encodeURIComponent(to)}&text=${encodeURIComponent(text)}&op=translate`;
