import { createInstance, type i18n } from 'i18next';
import type { Amounts } from '../../interfaces/amounts';
import type { Translate, Wording } from '../../interfaces/ports';
import { amountPlaceholders } from '../dates/amounts';
import { withDirectionMarks } from './direction';
import { languageOf } from './languages';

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

/** A screen asks for each of its texts several times, and again at every key. What has values filled in is not kept. */
function remembering(translator: i18n, t: Translate): Translate {
  const known = new Map<string, string>();
  translator.store.on('added', () => known.clear());
  return (key, values = {}) => {
    if (Object.keys(values).some((name) => name !== 'defaultValue')) return t(key, values);
    const lookup = `${key} ${String(values.defaultValue)}`;
    const text = known.get(lookup) ?? t(key, values);
    known.set(lookup, text);
    return text;
  };
}

export function wordingIn(translator: i18n, language: string): Wording {
  const t = remembering(translator, translator.getFixedT(language));
  if (languageOf(language).direction === 'ltr') return { language, t };
  const marked: Translate = (key, values) => withDirectionMarks(t(key, values));
  marked.isRightToLeft = true;
  return { language, t: marked };
}

export function addTexts(translator: i18n, language: string, files: readonly unknown[]): void {
  for (const file of files) translator.addResourceBundle(language, 'translation', file, true, true);
}
