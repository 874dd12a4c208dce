import { isValidBIC, isValidIBAN } from 'ibantools';
import { validate as validateTaxId } from 'stdnum/lib/cjs/de/idnr.js';
import { validate as validatePensionNumber } from 'stdnum/lib/cjs/de/svnr.js';
import type { Format } from '../../interfaces/question';
import type { InputReading } from '../../interfaces/reading';
import type { Question } from '../../interfaces/template';
import { maxLengthOf } from '../form/limits';
import { cleanFigures, cleanText, latinDigits } from './cleanText';

const compact = (typed: string) =>
  cleanFigures(typed)
    .replace(/[ ./-]/g, '')
    .toUpperCase();

/** A failed check warns and never blocks: the user may be right, and the office will ask. */
const checked = (value: string, isValid: (value: string) => boolean, key: string): InputReading =>
  isValid(value) ? { value } : { value, warning: { key } };

const shaped = (value: string, shape: RegExp, key: string): InputReading =>
  shape.test(value) ? { value } : { error: { key } };

function freeText(text: string): InputReading {
  // Digits follow the script of the words around them.
  return { value: /(?=\p{L})\p{Script=Arabic}/u.test(text) ? text : latinDigits(text) };
}

const oneLine = (text: string) => freeText(text.replace(/\n+/g, ' '));

const READERS: Partial<Record<Format, (text: string) => InputReading>> = {
  longText: freeText,
  name: (text) =>
    checked(oneLine(text).value ?? '', (name) => !/(?!\p{Script=Latin}|\p{Lm})\p{L}/u.test(name), 'latinSpelling'),
  iban: (text) => checked(compact(text).replace(/^IBAN:?(?=.)/, ''), isValidIBAN, 'checkIban'),
  bic: (text) => checked(compact(text), isValidBIC, 'checkNumber'),
  taxId: (text) => checked(compact(text), (id) => validateTaxId(id).isValid, 'checkTaxId'),
  pensionNumber: (text) => checked(compact(text), (id) => validatePensionNumber(id).isValid, 'checkNumber'),
  childBenefitNumber: (text) => checked(compact(text), (id) => /^\d{3}FK\d{6}$/.test(id), 'checkNumber'),
  email: (text) => checked(text, (address) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(address), 'checkEmail'),
  postcode: (text) => shaped(compact(text).replace(/^DE?/, ''), /^\d{5}$/, 'notAPostcode'),
  phone: (text) => shaped(cleanFigures(text), /^(?=.*\d)[\d +()./-]+$/, 'notAPhoneNumber'),
};

export function readText(question: Question, typed: string): InputReading {
  const text = cleanText(typed);
  if (text === '') return { value: '' };
  const excess = text.length - maxLengthOf(question);
  if (excess > 0) return { error: { key: 'tooLong', values: { excess } } };
  const reading = ((question.format && READERS[question.format]) ?? oneLine)(text);
  return reading.value === '' ? { error: { key: 'checkNumber' } } : reading;
}
