import { createInstance, type i18n } from 'i18next';
import type { Amounts } from '../../interfaces/amounts';
import { amountPlaceholders } from '../dates/amounts';

export const GERMAN = 'de';

/** An i18next instance to which packs of text are added as they load. Interpolated values stay plain text. */
export function createTranslator(amounts: Amounts): i18n {
  const translator = createInstance();
  void translator.init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    nsSeparator: false,
    interpolation: { escapeValue: false, defaultVariables: amountPlaceholders(amounts) },
  });
  return translator;
}

export function addTexts(translator: i18n, language: string, files: readonly unknown[]): void {
  for (const file of files) translator.addResourceBundle(language, 'translation', file, true, true);
}
