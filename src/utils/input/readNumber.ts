import type { InputReading } from '../../interfaces/reading';
import type { Question } from '../../interfaces/template';
import { rangeOf } from '../form/limits';
import { formatAmount, formatNumber } from '../text/format';
import { cleanFigures } from './cleanText';

const EURO = /€|euro|eur|avro|евро|євро|يورو|یورو/i;
const UNIT = /(m²|m2|qm|km|%)$/i;

/** Plain digits, then thousands in groups of three, each with the decimal marks that can follow. */
const SHAPES = [
  /^(\d*)(?:[.,٫](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:[,٫](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.٫](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’٬]\d{3})+)(?:[.,٫](\d{0,2}))?$/,
];

export function readNumber(question: Question, typed: string): InputReading {
  const isMoney = question.type === 'currency';
  const figures = cleanFigures(typed);
  if (figures === '') return { value: '' };
  const bare = figures
    .replace(isMoney ? EURO : UNIT, '')
    .replace(/،/g, ',')
    .trim();
  const digits = bare.replace(/^[-+] ?/, '').replace(/[.,]-+$/, '');

  const [, thousands, rest] = /^([1-9]\d{0,2}),(\d{3})$/.exec(digits) ?? [];
  if (thousands && rest) {
    return {
      error: { key: 'ambiguous', values: { large: thousands + rest, small: `${thousands},${rest.slice(0, 2)}` } },
    };
  }

  const [, whole = '', fraction = ''] = SHAPES.map((shape) => shape.exec(digits)).find(Boolean) ?? [];
  if (whole === '' && fraction === '') {
    const tooPrecise = /^\d+[.,٫]\d{3,}$/.test(digits);
    return { error: { key: tooPrecise ? 'twoDecimals' : isMoney ? 'notAnAmount' : 'notANumber' } };
  }

  const size = Number(`${whole.replace(/\D/g, '')}.${fraction}0`);
  const number = bare.startsWith('-') && size > 0 ? -size : size;
  const { min, max } = rangeOf(question);
  const show = isMoney ? formatAmount : formatNumber;
  if (question.format === 'whole' && !Number.isInteger(number)) return { error: { key: 'notWhole' } };
  if (number < min) return { error: { key: 'tooSmall', values: { limit: show(min) } } };
  if (number > max) return { error: { key: 'tooLarge', values: { limit: show(max) } } };
  return { value: isMoney ? number.toFixed(2) : String(number) };
}
