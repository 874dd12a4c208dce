import type { Format } from '../../interfaces/question';
import type { InputReading } from '../../interfaces/reading';
import type { Question } from '../../interfaces/template';
import { maxLengthOf } from '../form/limits';
import { formatIban } from '../text/format';
import { cleanText, latinDigits } from './cleanText';
import {
  meantIban,
  readBic,
  readChildBenefitNumber,
  readEmail,
  readIban,
  readPensionNumber,
  readPhone,
  readPostcode,
  readTaxId,
} from './identifiers';

export const hasOtherScript = (text: string): boolean => /(?!\p{Script=Latin}|\p{Lm})\p{L}/u.test(text);

const PO_BOX = /^(postfach|pf|p\.? ?o\.? ?box)\.? *\d/i;

/** The office reads Latin letters only. */
function words(text: string, key = 'latinSpelling'): InputReading {
  // Digits follow the script of the words around them.
  const value = /(?=\p{L})\p{Script=Arabic}/u.test(text) ? text : latinDigits(text);
  return hasOtherScript(value) ? { value, warning: { key } } : { value };
}

const oneLine = (text: string) => words(text.replace(/\n+/g, ' '));

/** A field for any kind of number may hold an IBAN. One that is typed right is left as it is. */
function anyLine(text: string): InputReading {
  const iban = meantIban(text);
  return iban && iban !== text.replace(/ /g, '') ? { value: formatIban(iban) } : oneLine(text);
}

const READERS: Partial<Record<Format, (text: string) => InputReading>> = {
  longText: (text) => words(text, 'needsGerman'),
  name: oneLine,
  street: (text) =>
    PO_BOX.test(latinDigits(text)) ? { value: latinDigits(text), warning: { key: 'poBox' } } : oneLine(text),
  iban: readIban,
  bic: readBic,
  taxId: readTaxId,
  pensionNumber: readPensionNumber,
  childBenefitNumber: readChildBenefitNumber,
  email: readEmail,
  postcode: readPostcode,
  phone: readPhone,
};

export function readText(question: Question, typed: string): InputReading {
  const text = cleanText(typed);
  if (text === '') return { value: '' };
  const excess = text.length - maxLengthOf(question);
  if (excess > 0) return { error: { key: 'tooLong', values: { excess } } };
  return ((question.format && READERS[question.format]) ?? anyLine)(text);
}
