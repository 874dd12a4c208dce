import { latinDigits } from '../../utils/input/cleanText';

export const SHORTEST_PASSWORD = 10;

/**
 * Evens out what two keyboards make of the same password: composed letters, added spaces and direction marks,
 * "smart" punctuation, and the Persian and Arabic forms of digits, yeh and kaf.
 * This is part of the backup format. A change would lock people out of their files.
 */
export const normalisePassword = (typed: string): string =>
  latinDigits(typed.replace(/\p{Cf}/gu, '').normalize('NFKC'))
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/\p{Pd}+/gu, '-')
    .replaceAll('\u06cc', '\u064a')
    .replaceAll('\u06a9', '\u0643')
    .replace(/\s+/g, ' ')
    .trim();

export const isTooShort = (typed: string): boolean => normalisePassword(typed).length < SHORTEST_PASSWORD;

export const isSamePassword = (one: string, other: string): boolean =>
  normalisePassword(one) === normalisePassword(other);
