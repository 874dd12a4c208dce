import type { Condition, ListRef } from '../../interfaces/condition';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { Interview, Scope } from '../../interfaces/interview';
import type { Months, ValueRule } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import { dayOfMonth, monthsLater } from '../dates/months';
import { holds, isOpen, judge } from '../form/conditions';
import { isCertain, YES } from '../form/verdict';
import { questionsById, splitValues } from '../form/items';
import { entriesOf, entryFor, findStep } from '../form/scope';
import { valueText } from '../text/answerText';
import { formatAmount, formatDate, formatNumber } from '../text/format';

/** What is needed to work out one box, and the gaps found on the way. */
export interface BoxContext {
  interview: Interview;
  german: Wording;
  copyNumber: number;
  edition: string;
  /** Every required question is answered, so what is still undecided rests on an optional one. */
  isFinished: boolean;
  gaps: Set<NonNullable<FilledBox['gap']>>;
  /** Collects the sums of money in the box's text, as they are printed. */
  amounts?: Set<string>;
  /** In a table of months: the column, and its named boxes so far. */
  column?: { month: string; named: Map<string, { text: string; gaps: BoxContext['gaps'] }> };
}

/** Works out a part of a box by itself, and tells whether that part has a gap. */
function apart(reading: BoxContext, compute: (own: BoxContext) => string): { text: string; hasGap: boolean } {
  const own: BoxContext = { ...reading, gaps: new Set() };
  const text = compute(own);
  for (const gap of own.gaps) reading.gaps.add(gap);
  return { text, hasGap: own.gaps.size > 0 };
}

function asMoney(reading: BoxContext, text: string): string {
  reading.amounts?.add(text);
  return text;
}

/** Instead of picking a person, the user chose to write them on the paper. */
export function isPickedByHand(scope: Scope, questionId: string): boolean {
  const step = findStep(scope, questionId);
  return step?.question.optionsFrom !== undefined && step.value === 'onPaper';
}

/** True or false only once every answer that the conditions rest on is there. */
export function decide(reading: BoxContext, scope: Scope, conditions: Condition[]): boolean | undefined {
  const verdict = judge(reading.interview, scope, conditions);
  if (isCertain(verdict)) return verdict === YES;
  reading.gaps.add('missing');
  return undefined;
}

function storedValue(reading: BoxContext, scope: Scope, questionId: string): string {
  const step = findStep(scope, questionId);
  if (isOpen(scope, questionId) && step?.question.required !== false) reading.gaps.add('missing');
  if (step?.value === '' && step.stored?.waiver === 'onPaper') reading.gaps.add('onPaper');
  return step?.value ?? '';
}

function answer(reading: BoxContext, scope: Scope, questionId: string): string {
  const value = storedValue(reading, scope, questionId);
  const step = findStep(scope, questionId);
  if (!step) return '';
  const picked = step.question.optionsFrom && reading.interview.entries.get(value);
  // A box takes the person's real name or stays empty; "Person 2" would mean nothing to the office.
  if (picked) return joinParts(reading, picked, picked.list?.entryName ?? [], ' ');
  const text = valueText(reading.german, reading.interview, step);
  return step.question.type === 'currency' ? asMoney(reading, text) : text;
}

function joinParts(reading: BoxContext, scope: Scope, rules: ValueRule[], separator: string): string {
  const parts = rules.map((rule) => ({ rule, text: boxValue(reading, scope, rule) })).filter(({ text }) => text);
  const onlyLiterals = parts.every(({ rule }) => typeof rule === 'object' && 'literal' in rule);
  return onlyLiterals ? '' : parts.map(({ text }) => text).join(separator);
}

function matching(reading: BoxContext, scope: Scope, lists: ListRef, where: Condition[] = []): Scope[] {
  const { entries, complete } = entriesOf(reading.interview, scope, lists);
  if (!complete) reading.gaps.add('missing');
  return entries.filter((entry) => decide(reading, entry, where) ?? holds(reading.interview, entry, where));
}

/** A count or total from which something is missing would be wrong, so it stays empty. */
function whole(reading: BoxContext, compute: (own: BoxContext) => string): string {
  const { text, hasGap } = apart(reading, compute);
  return hasGap ? '' : text;
}

/** A value that is missing or written by hand must not let the next one stand in for it. */
function firstOf(reading: BoxContext, scope: Scope, rules: ValueRule[]): string {
  for (const rule of rules) {
    const { text, hasGap } = apart(reading, (own) => boxValue(own, scope, rule));
    if (text || hasGap) return text;
  }
  return '';
}

export function monthsOf(reading: BoxContext, scope: Scope, { from, until, count }: Months): string[] {
  const [starts = [], ends = []] = [from, until].map((ids) => ids.map((id) => storedValue(reading, scope, id)));
  const [first] = starts;
  if (!first) return [];
  return Array.from({ length: count }, (_, index) => monthsLater(first, index)).filter(
    (month) => starts.every((start) => month >= start) && ends.every((end) => !end || month <= end),
  );
}

/** Adds the amounts as they are printed, so that a column always adds up on the paper. */
function columnTotal(reading: BoxContext, add: string[], subtract: string[] = []): string {
  const cents = (names: string[]) =>
    names.reduce((sum, name) => {
      const { text = '', gaps = [] } = reading.column?.named.get(name) ?? {};
      for (const gap of gaps) reading.gaps.add(gap);
      return sum + Number(text.replace(/[.,]/g, ''));
    }, 0);
  return formatAmount((cents(add) - cents(subtract)) / 100);
}

function total(reading: BoxContext, scope: Scope, rule: Extract<ValueRule, { sum: string[] }>): string {
  const { sum: questionIds, over, where, inMonth, times = 1 } = rule;
  const scopes = (over ? matching(reading, scope, over, where) : [scope]).filter(
    (entry) => !inMonth || storedValue(reading, entry, inMonth) === reading.column?.month,
  );
  const values = scopes.flatMap((scope) => questionIds.map((id) => storedValue(reading, scope, id))).filter(Boolean);
  if (values.length === 0) return '';
  const factor = typeof times === 'number' ? times : monthsOf(reading, scope, times).length;
  const sum =
    Math.round(values.reduce((hundredths, value) => hundredths + Math.round(Number(value) * 100), 0) * factor) / 100;
  // A rate, such as so much for each kilometre, turns any number into money.
  const isRate = typeof rule.times === 'number';
  const isMoney = isRate || questionsById(reading.interview.template).get(questionIds[0] ?? '')?.type === 'currency';
  return isMoney ? asMoney(reading, formatAmount(sum)) : formatNumber(sum);
}

export function boxValue(reading: BoxContext, scope: Scope, rule: ValueRule): string {
  if (typeof rule === 'string') return answer(reading, scope, rule);
  if ('literal' in rule) return rule.literal;
  if ('copyNumber' in rule) return String(reading.copyNumber);
  if ('byHand' in rule) {
    reading.gaps.add('onPaper');
    return '';
  }
  if ('join' in rule) return joinParts(reading, scope, rule.join, rule.with ?? ', ');
  if ('map' in rule) {
    const value = storedValue(reading, scope, rule.questionId);
    const options = value in rule.map ? [value] : splitValues(value);
    return options.flatMap((option) => rule.map[option] || []).join(', ');
  }
  if ('as' in rule) {
    if (rule.as === 'compact') return answer(reading, scope, rule.questionId).replace(/\s/g, '');
    return formatDate(storedValue(reading, scope, rule.questionId).slice(0, rule.as === 'year' ? 4 : 7));
  }
  if ('first' in rule) return firstOf(reading, scope, rule.first);
  if ('when' in rule) {
    const decision = decide(reading, scope, rule.when);
    const chosen = decision === undefined ? undefined : decision ? rule.then : rule.else;
    return chosen === undefined ? '' : boxValue(reading, scope, chosen);
  }
  if ('for' in rule) {
    const entry = entryFor(reading.interview, scope, rule.for);
    if (isOpen(scope, rule.for)) reading.gaps.add('missing');
    if (isPickedByHand(scope, rule.for)) reading.gaps.add('onPaper');
    return entry ? boxValue(reading, entry, rule.value) : '';
  }
  if ('each' in rule) {
    const entries = matching(reading, scope, rule.each, rule.where).slice(rule.skip).slice(0, rule.take);
    const texts = entries.map((entry) => boxValue(reading, entry, rule.value));
    return texts.filter(Boolean).join(rule.with ?? ', ');
  }
  if ('count' in rule) return whole(reading, (own) => String(matching(own, scope, rule.count, rule.where).length));
  if ('add' in rule) return whole(reading, (own) => columnTotal(own, rule.add, rule.subtract));
  if ('columnMonth' in rule) return formatDate(reading.column?.month ?? '');
  if ('dayOf' in rule) {
    const month = storedValue(reading, scope, rule.dayOf);
    return month && formatDate(dayOfMonth(monthsLater(month, rule.monthsLater ?? 0), rule.day));
  }
  return whole(reading, (own) => total(own, scope, rule));
}
