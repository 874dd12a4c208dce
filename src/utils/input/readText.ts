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

const otherLetters = (text: string) => text.match(/(?!\p{Script=Latin}|\p{Lm})\p{L}/gu) ?? [];

export const hasOtherScript = (text: string): boolean => otherLetters(text).length > 0;

const PO_BOX = /^(postfach|pf|p\.? ?o\.? ?box)\.? *\d/i;
/** Berlin's "Straße 12" and Mannheim's "Q 7" are whole names. */
const WITH_HOUSE_NUMBER = /^(?!stra(ß|ss)e \d|str\.? ?\d).*\p{L}{3}[.,]* *\d+ ?[a-z]?$/iu;
const MOST_STRAY_LETTERS = 2;

/** The office reads Latin letters only. */
function words(text: string, key = 'latinSpelling'): InputReading {
  // Digits follow the script of the words around them.
  const value = /(?=\p{L})\p{Script=Arabic}/u.test(text) ? text : latinDigits(text);
  const others = otherLetters(value);
  if (others.length === 0) return { value };
  // A Cyrillic "а" in "12а" looks Latin, so it has to be pointed out.
  const isStray = others.length <= MOST_STRAY_LETTERS && /[a-z\d]/i.test(value);
  return { value, warning: isStray ? { key: 'strayLetters', values: { letters: others.join(' ') } } : { key } };
}

const oneLine = (text: string) => words(text.replace(/\n+/g, ' '));

function street(text: string): InputReading {
  const value = latinDigits(text);
  if (PO_BOX.test(value)) return { value, warning: { key: 'poBox' } };
  const hasNumber = !hasOtherScript(value) && WITH_HOUSE_NUMBER.test(value);
  return hasNumber ? { value, warning: { key: 'numberInStreet' } } : oneLine(text);
}

/** A field for any kind of number may hold an IBAN. One that is typed right is left as it is. */
function anyLine(text: string): InputReading {
  const iban = meantIban(text);
  return iban && iban !== text.replace(/ /g, '') ? { value: formatIban(iban) } : oneLine(text);
}

const READERS: Partial<Record<Format, (text: string) => InputReading>> = {
  longText: (text) => words(text, 'needsGerman'),
  name: oneLine,
  street,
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
