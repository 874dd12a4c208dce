/** Letters that Unicode does not take apart, and those that Arabic and Persian keyboards type differently. */
const PLAIN: Record<string, string> = { ß: 'ss', ł: 'l', ı: 'i', ґ: 'г', ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه' };

/** "Überweisung", "Ueberweisung" and "uberweisung" are the same search, as are "zasiłek" and "zasilek". */
export const searchable = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/./gu, (letter) => PLAIN[letter] ?? letter)
    .replace(/[\p{M}\p{Cf}\s'’ʼ-]/gu, '')
    .replace(/([aou])e/g, '$1');
