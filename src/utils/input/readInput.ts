import type { InputReading } from '../../interfaces/reading';
import type { Question } from '../../interfaces/template';
import { isCountry } from '../form/items';
import { formatAmount, formatDate, formatIban, formatNumber } from '../text/format';
import { dateInWords } from './monthNames';
import { readDate } from './readDate';
import { readNumber } from './readNumber';
import { readText } from './readText';

/** Whether the answer is typed, rather than picked. */
export const isTyped = (question: Question): boolean =>
  ['text', 'number', 'currency', 'date'].includes(question.type) && !isCountry(question);

/** Figures and identifiers, which read left to right in every language. */
export const isFigures = (question: Question): boolean =>
  isTyped(question) &&
  (question.type !== 'text' || ![undefined, 'name', 'street', 'longText'].includes(question.format));

export function readInput(question: Question, typed: string, today: string, language: string): InputReading {
  if (!isTyped(question)) return { value: typed };
  if (question.type === 'date') return readDate(question, typed, today, language);
  return question.type === 'text' ? readText(question, typed) : readNumber(question, typed);
}

/** A stored value as it stands in its field. Reading it gives the stored value again. */
export function inputText(question: Question, stored: string): string {
  if (question.type === 'date') return formatDate(stored);
  if (question.type === 'number' || question.type === 'currency') return formatNumber(stored);
  return question.format === 'iban' ? formatIban(stored) : stored;
}

/** How a value was understood, shown under its field. */
export function echoOf(question: Question, value: string, language: string): string {
  if (value === '') return '';
  if (question.type === 'currency') return `${formatAmount(value)} €`;
  if (question.type === 'date') return dateInWords(value, language);
  return question.type === 'number' || question.format === 'iban' ? inputText(question, value) : '';
}
