/** "Überweisung", "Ueberweisung" and "uberweisung" are the same search. */
export const searchable = (text: string): string =>
  text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/[\p{M}\p{Cf}\s-]/gu, '')
    .replace(/([aou])e/g, '$1');
