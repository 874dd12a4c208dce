const LONGEST_NAME = 60;
const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue', ß: 'ss' };

/** The title's first words in the characters that every portal accepts, behind a number that keeps the order. */
export function fileName(number: number | undefined, title: string, suffix = ''): string {
  const words = title.replace(/[äöüÄÖÜß]/g, (letter) => SPELLED_OUT[letter] ?? letter).match(/[A-Za-z\d]+/g) ?? [];
  const whole = words.join('-');
  const short = whole.length > LONGEST_NAME ? whole.slice(0, LONGEST_NAME + 1).replace(/-[^-]*$/, '') : whole;
  return `${[number?.toString().padStart(2, '0'), short, suffix].filter(Boolean).join('-')}.pdf`;
}
