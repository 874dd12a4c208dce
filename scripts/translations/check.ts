import { fingerprint, keyIn, type Sources, type Texts } from './files';

/** The script of a language, and letters that would give away a neighbour written in the same one. */
const SCRIPTS: Record<string, { own: RegExp; foreign: RegExp } | undefined> = {
  uk: { own: /\p{Script=Cyrillic}/u, foreign: /[ыэъё\p{Script=Arabic}]/iu },
  ru: { own: /\p{Script=Cyrillic}/u, foreign: /[іїєґ\p{Script=Arabic}]/iu },
  bg: { own: /\p{Script=Cyrillic}/u, foreign: /[ыэёіїєґ\p{Script=Arabic}]/iu },
  ar: { own: /\p{Script=Arabic}/u, foreign: /[پچژگکی\p{Script=Cyrillic}]/u },
  fa: { own: /\p{Script=Arabic}/u, foreign: /[يك\p{Script=Cyrillic}]/u },
};
const LATIN = { own: /\p{Script=Latin}/u, foreign: /[\p{Script=Cyrillic}\p{Script=Arabic}]/u };

const placeholders = (text: string) => (text.match(/\{+[^{}]*\}*|\}+/g) ?? []).sort().join();

/** The words of a text outside placeholders, brackets and quotes, which may keep a German term. */
const ownWords = (text: string): string[] =>
  text.replace(/\{\{.*?\}\}|\(.*?\)|[„“«"].*?[“”»"]/g, ' ').match(/[\p{L}\p{M}]+/gu) ?? [];

/** Names and official terms may stay as they are, but they are short. */
const MOST_WORDS_IN_A_NAME = 4;

function textProblem(
  language: string,
  text: string,
  german: string,
  others: (string | undefined)[],
): string | undefined {
  const { own, foreign } = SCRIPTS[language] ?? LATIN;
  const words = ownWords(text);
  const strangers = words.filter((word) => !own.test(word));
  if (text.trim() === '') return 'empty';
  if (placeholders(text) !== placeholders(german)) return 'broken placeholder';
  if (foreign.test(text) || /[٠-٩۰-۹]/.test(text)) return 'letters or digits of another language';
  const untranslated = strangers.length > words.length / 2 && strangers.length > MOST_WORDS_IN_A_NAME;
  if (untranslated || strangers.some((word) => !german.includes(word) && strangers.length === words.length))
    return 'wrong script';
  const isLong = words.length > MOST_WORDS_IN_A_NAME;
  return isLong && [german, ...others].includes(text) ? 'copied from another language' : undefined;
}

export interface Finding {
  place: string;
  problem: string;
}

/** `others` are the texts of the remaining languages. */
export function checkLanguage(
  language: string,
  texts: Texts,
  sources: Sources,
  german: Texts,
  others: Texts[],
): Finding[] {
  const surplus = [...texts.keys()]
    .filter((place) => !german.has(place))
    .map((place) => ({ place, problem: 'surplus' }));
  const rest = [...german].flatMap(([place, source]) => {
    const text = texts.get(place);
    if (text === undefined) return { place, problem: 'missing' };
    if (sources[keyIn(place)] !== fingerprint(source)) return { place, problem: 'older than the German' };
    const problem = textProblem(
      language,
      text,
      source,
      others.map((other) => other.get(place)),
    );
    return problem ? { place, problem } : [];
  });
  return [...surplus, ...rest];
}
