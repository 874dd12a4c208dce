import dayjs from 'dayjs';
import { weakMapMemoize } from 'reselect';
import type { Translate } from '../../interfaces/ports';

/** YYYY-MM-DD where the user is. */
export const today = (): string => dayjs().format('YYYY-MM-DD');

/** A stored date as DD.MM.YYYY, or a stored month as MM.YYYY. It is never parsed, so no time zone can move it. */
export const formatDate = (stored: string): string => stored.split('-').reverse().join('.');

export const formatDay = (instant: string): string => dayjs(instant).format('DD.MM.YYYY');

const amounts = weakMapMemoize(() => new Intl.NumberFormat('de', { minimumFractionDigits: 2 }));

export const formatAmount = (stored: string | number): string => amounts().format(Number(stored));

export const formatNumber = (stored: string | number): string => String(stored).replace('.', ',');

export const formatIban = (stored: string): string => stored.replace(/(.{4})(?=.)/g, '$1 ');

const regionNames = weakMapMemoize((language: string) => new Intl.DisplayNames([language], { type: 'region' }));

/** Codes without a region of their own, such as "stateless", are worded in the interface texts. */
export function countryName(t: Translate, language: string, code: string): string {
  return /^[A-Z]{2}$/.test(code)
    ? (regionNames(language).of(code) ?? code)
    : t(`countries.${code}`, { defaultValue: code });
}
