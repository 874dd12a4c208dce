import { hyphenateSync as bg } from 'hyphen/bg';
import { hyphenateSync as de } from 'hyphen/de';
import { hyphenateSync as en } from 'hyphen/en';
import { hyphenateSync as pl } from 'hyphen/pl';
import { hyphenateSync as ro } from 'hyphen/ro';
import { hyphenateSync as ru } from 'hyphen/ru';
import { hyphenateSync as tr } from 'hyphen/tr';
import { hyphenateSync as uk } from 'hyphen/uk';

type ByLanguage = Partial<Record<string, typeof de>>;

const CYRILLIC: ByLanguage = { bg, ru, uk };
const LATIN: ByLanguage = { en, pl, ro, tr };

/** Shorter words fit on any line. A web or mail address is matched whole, since a hyphen would seem part of it. */
const ADDRESS_OR_LONG_WORD = /([\w-]+[.@][a-z]\S+)|[\p{Script=Latin}\p{Script=Cyrillic}’/]{10,}/gu;
/** Ionic lets text be selected only on a computer. There, a soft hyphen would be pasted with an answer. */
const LEFT_ALONE = ':root:not(.plt-mobile) .ink, textarea, select, style';

const isGermanTerm = (word: string, before: string) =>
  /^[A-ZÄÖÜ][a-zäöüß]+$/.test(word) && /([(„«“]|[\p{L},] )$/u.test(before);

/** A German term inside a translation is divided as German. */
export const withSoftHyphens = (text: string, language: string): string =>
  text.replace(ADDRESS_OR_LONG_WORD, (word, address: string | undefined, at: number) => {
    if (address) return word;
    if (/\p{Script=Cyrillic}/u.test(word)) return CYRILLIC[language]?.(word) ?? word;
    return ((isGermanTerm(word, text.slice(0, at)) ? de : LATIN[language]) ?? de)(word);
  });

function hyphenate(node: Node): void {
  node.childNodes.forEach(hyphenate);
  if (!(node instanceof Text) || !node.parentElement || node.parentElement.closest(LEFT_ALONE)) return;
  const divided = withSoftHyphens(node.data, node.parentElement.closest<HTMLElement>('[lang]')?.lang ?? '');
  if (divided !== node.data) node.data = divided;
}

/** Changes only what is shown, so that no soft hyphen reaches a title or a paper. Gives the way to stop. */
export function keepHyphenated(root: Node): () => void {
  const observer = new MutationObserver((changes) => {
    for (const { type, target, addedNodes } of changes) {
      if (type === 'characterData') hyphenate(target);
      else addedNodes.forEach(hyphenate);
    }
  });
  observer.observe(root, { childList: true, characterData: true, subtree: true });
  hyphenate(root);
  return () => observer.disconnect();
}
