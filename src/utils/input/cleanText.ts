// Joiners are spelling inside Persian words; every other control or direction mark is an accident of pasting.
const INVISIBLE = /(?![\n\u200c]|\u200d)[\p{Cc}\p{Cf}]/gu;
const FIRST_TO_LAST_VISIBLE = /[^\s\p{Cf}](?:.*[^\s\p{Cf}])?/su;

export function cleanText(typed: string): string {
  const text = typed
    .normalize('NFC')
    .replace(/[\t\u00a0\u2007\u2009\u202f]/g, ' ')
    .replace(INVISIBLE, '');
  return FIRST_TO_LAST_VISIBLE.exec(text)?.[0] ?? '';
}

/** Arabic, Persian and full-width digits as 0-9. In all three blocks the low four bits are the digit. */
export const latinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) & 0xf));

/** For numbers, dates and identifiers, where no invisible character means anything. */
export const cleanFigures = (typed: string): string =>
  latinDigits(cleanText(typed))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}|\u2212/gu, '-')
    .replace(/\s+/g, ' ');
