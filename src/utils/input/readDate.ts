import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import type { InputReading } from '../../interfaces/reading';
import type { Question } from '../../interfaces/template';
import { cleanFigures } from './cleanText';
import { monthNamed } from './monthNames';

dayjs.extend(customParseFormat);

const YEAR_WORD = /(\d{2}) ?(г|р|r|года?|рік|року|roku?|година|م)\.?$/i;
const ORDINAL = /(\d)(st|nd|rd|th)\b/i;
/** A number, or a month's name, which in Syria can be two words. */
const PART = /\d+|[\p{L}\p{M}]+(?: [\p{L}\p{M}]+)?/gu;
const OLDEST = 110;
const YEARS_AHEAD = 20;

type DateSettings = Pick<Question, 'format' | 'allowFuture'>;

/** The years that two digits can stand for. */
function yearsMeant({ format }: DateSettings, digits: string, monthAndDay: string, today: string): string[] {
  const thisYear = Number(today.slice(0, 4));
  const both = [`19${digits}`, `20${digits}`];
  if (format !== 'birthDate') return both.filter((year) => Number(year) <= thisYear + YEARS_AHEAD).slice(-1);
  return both.filter((year) => `${year}-${monthAndDay}` <= today && thisYear - Number(year) <= OLDEST);
}

function splitDigits(digits: string, monthOnly: boolean): string[] {
  if (digits.length === 6) return monthOnly ? [digits.slice(0, 2), digits.slice(2)] : (digits.match(/../g) ?? []);
  if (digits.length !== 8) return [digits];
  // No month is 19 or 20, so the two orders cannot be confused.
  const yearLeads = /^(19|20)\d\d(0\d|1[0-2])/.test(digits);
  return (yearLeads ? /(.{4})(..)(..)/ : /(..)(..)(.{4})/).exec(digits)?.slice(1) ?? [];
}

/** The parts as typed, in the order year, month, day. */
function partsOf(text: string, monthOnly: boolean, language: string): string[] {
  if (/^\d+$/.test(text)) text = splitDigits(text, monthOnly).join(' ');
  const words: string[] = text.replace(YEAR_WORD, '$1').replace(ORDINAL, '$1').match(PART) ?? [];
  const isWord = (part: string | undefined) => part !== undefined && !/^\d/.test(part);
  if (words.length === 3 && isWord(words[0])) words.splice(0, 2, ...words.slice(0, 2).reverse());
  const ordered = /^\d{4}$/.test(words[0] ?? '') ? words : words.reverse();
  return ordered.map((part, index) =>
    index === 1 && isWord(part) ? String(monthNamed(part, language) ?? part) : part,
  );
}

export function readDate(question: DateSettings, typed: string, today: string, language: string): InputReading {
  const text = cleanFigures(typed);
  if (text === '') return { value: '' };
  const monthOnly = question.format === 'month';
  const fail = (key: string): InputReading => ({ error: { key } });

  const parts = partsOf(text, monthOnly, language);
  // Checked before the month, whose name in another calendar is not known.
  const isOtherCalendar = parts.length > 1 && /^\d{4}$/.test(parts[0] ?? '') && !/^(19|20)/.test(parts[0] ?? '');
  if (isOtherCalendar) return fail('otherCalendar');
  const isShaped =
    (parts.length === 3 || (monthOnly && parts.length === 2)) && parts.every((part) => /^\d{1,4}$/.test(part));
  if (!isShaped) return fail(monthOnly ? 'notAMonth' : 'notADate');
  const [typedYear = ''] = parts;
  const [, month = '', day = '01'] = parts.map((part) => part.padStart(2, '0'));
  const [year = '', late] =
    typedYear.length === 2 ? yearsMeant(question, typedYear, `${month}-${day}`, today) : [typedYear];
  if (late) return { error: { key: 'whichCentury', values: { early: year, late } } };
  if (year.length < 4) return fail('fourDigitYear');

  const dayUnknown = question.format === 'birthDate' && day === '00';
  const checked = `${dayUnknown ? '01' : day}.${dayUnknown && month === '00' ? '01' : month}.${year}`;
  if (!dayjs(checked, 'DD.MM.YYYY', true).isValid()) return fail('noSuchDate');
  const value = monthOnly ? `${year}-${month}` : `${year}-${month}-${day}`;
  return value > today && !question.allowFuture ? fail('future') : { value };
}
