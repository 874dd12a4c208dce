import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';
import { validate as validateTaxId } from 'stdnum/lib/cjs/de/idnr.js';
import { validate as validatePensionNumber } from 'stdnum/lib/cjs/de/svnr.js';
import type { InputReading, Message } from '../../interfaces/reading';
import { cleanFigures } from './cleanText';

// Cyrillic and Greek capitals that look like Latin ones, as typed on those keyboards.
const FOREIGN = 'АВЕКМНОРСТХУІΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN = 'ABEKMHOPCTXYIABEZHIKMNOPTYX';

/** Capitals and digits only. */
const compact = (typed: string): string =>
  cleanFigures(typed)
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/./gu, (letter) => LATIN[FOREIGN.indexOf(letter)] ?? letter);

const asDigits = (text: string) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

/** A failed check warns and never blocks: the user may be right, and the office will ask. */
function doubted(value: string, length: number, key: string): InputReading {
  const byLength: Record<number, Message> = { [-1]: { key: 'oneMissing' }, 0: { key }, 1: { key: 'oneTooMany' } };
  return { value, warning: byLength[value.length - length] ?? { key: 'wrongLength', values: { length } } };
}

const refused = (key: string): InputReading => ({ error: { key } });

const bareIban = (typed: string) => compact(typed).replace(/^IBAN(?=.)/, '');

/** The IBAN that was meant, if its check digits fit once look-alike characters are put right. */
export function meantIban(typed: string): string | undefined {
  const iban = bareIban(typed);
  const start = iban.slice(0, 2).replace(/0/g, 'O');
  // Some countries have a bank code of four letters after the check digits.
  const withBankLetters = start + asDigits(iban.slice(2, 4)) + iban.slice(4, 8) + asDigits(iban.slice(8));
  return [iban, start + asDigits(iban.slice(2)), withBankLetters].find((one) => isValidIBAN(one));
}

export function readIban(typed: string): InputReading {
  const meant = meantIban(typed);
  if (meant) return { value: meant };
  const iban = bareIban(typed);
  const length = countrySpecs[iban.slice(0, 2)]?.chars;
  if (!length || !/^[A-Z]{2}[\dO]{2}[A-Z\d]{6,}$/.test(iban)) return refused('notAnIban');
  return doubted(iban, length, 'oneWrong');
}

export function readTaxId(typed: string): InputReading {
  const id = asDigits(compact(typed));
  if (!/^\d+$/.test(id)) return refused('notATaxId');
  if (validateTaxId(id).isValid) return { value: id };
  // The slashes are kept, since they are what tells a Steuernummer.
  const text = cleanFigures(typed);
  const isSteuernummer = text.includes('/') || id.length === 13;
  return isSteuernummer ? { value: text, warning: { key: 'steuernummer' } } : doubted(id, 11, 'oneWrong');
}

/** Eight digits, the first letter of the birth name, and three digits. */
export function readPensionNumber(typed: string): InputReading {
  const id = compact(typed);
  if (!/\d/.test(id)) return refused('notThisNumber');
  const meant = asDigits(id.slice(0, 8)) + id.slice(8, 9).replace('0', 'O') + asDigits(id.slice(9));
  return validatePensionNumber(meant).isValid ? { value: meant } : doubted(id, 12, 'oneWrong');
}

export function readChildBenefitNumber(typed: string): InputReading {
  const id = compact(typed);
  if (!/\d/.test(id)) return refused('notThisNumber');
  return /^\d{3}FK\d{6}$/.test(asDigits(id)) ? { value: asDigits(id) } : doubted(id, 11, 'checkNumber');
}

export function readBic(typed: string): InputReading {
  const bic = compact(typed);
  if (!/^[A-Z\d]{7,12}$/.test(bic)) return refused('notThisNumber');
  return isValidBIC(bic) ? { value: bic } : { value: bic, warning: { key: 'checkNumber' } };
}

/** The town may have been typed after it. */
export function readPostcode(typed: string): InputReading {
  const value = /^(?:DE?)?(\d{5})(?:\p{L}\D*)?$/u.exec(compact(typed))?.[1];
  if (!value) return refused('notAPostcode');
  return /^(00|05|43|62)/.test(value) ? { value, warning: { key: 'noSuchPostcode' } } : { value };
}

export function readPhone(typed: string): InputReading {
  const value = cleanFigures(typed);
  return /^(?=.*\d)[\d +()./-]+$/.test(value) ? { value } : refused('notAPhoneNumber');
}

export function readEmail(value: string): InputReading {
  if (!value.includes('@')) return refused('checkEmail');
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value) ? { value } : { value, warning: { key: 'checkEmail' } };
}
