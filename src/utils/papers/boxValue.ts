import type { Condition, ListRef } from '../../interfaces/condition';
import type { FilledBox } from '../../interfaces/filledPaper';
import type { Interview, Scope } from '../../interfaces/interview';
import type { ValueRule } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import { holds, isOpen, judge } from '../form/conditions';
import { isCertain, YES } from '../form/verdict';
import { questionsById, splitValues } from '../form/items';
import { entriesOf, entryFor, findStep } from '../form/scope';
import { valueText } from '../text/answerText';
import { formatAmount, formatDate, formatNumber } from '../text/format';

/** What is needed to work out one box, and the gaps found on the way. */
export interface Reading {
  interview: Interview;
  german: Wording;
  copyNumber: number;
  edition: string;
  /** Every required question is answered, so what is still undecided rests on an optional one. */
  isFinished: boolean;
  gaps: Set<NonNullable<FilledBox['gap']>>;
}

/** Works out a part of a box by itself, and tells whether that part has a gap. */
function apart(reading: Reading, compute: (own: Reading) => string): { text: string; hasGap: boolean } {
  const own: Reading = { ...reading, gaps: new Set() };
  const text = compute(own);
  for (const gap of own.gaps) reading.gaps.add(gap);
  return { text, hasGap: own.gaps.size > 0 };
}

/** Instead of picking a person, the user chose to write them on the paper. */
export function isPickedByHand(scope: Scope, questionId: string): boolean {
  const step = findStep(scope, questionId);
  return step?.question.optionsFrom !== undefined && step.value === 'onPaper';
}

/** True or false only once every answer that the conditions rest on is there. */
export function decide(reading: Reading, scope: Scope, conditions: Condition[]): boolean | undefined {
  const verdict = judge(reading.interview, scope, conditions);
  if (isCertain(verdict)) return verdict === YES;
  reading.gaps.add('missing');
  return undefined;
}

function storedValue(reading: Reading, scope: Scope, questionId: string): string {
  const step = findStep(scope, questionId);
  if (isOpen(scope, questionId) && step?.question.required !== false) reading.gaps.add('missing');
  if (step?.value === '' && step.stored?.waiver === 'onPaper') reading.gaps.add('onPaper');
  return step?.value ?? '';
}

function answer(reading: Reading, scope: Scope, questionId: string): string {
  const value = storedValue(reading, scope, questionId);
  const step = findStep(scope, questionId);
  if (!step) return '';
  const picked = step.question.optionsFrom && reading.interview.entries.get(value);
  // A box takes the person's real name or stays empty; "Person 2" would mean nothing to the office.
  if (picked) return joinParts(reading, picked, picked.list?.entryName ?? [], ' ');
  return valueText(reading.german, reading.interview, step);
}

function joinParts(reading: Reading, scope: Scope, rules: ValueRule[], separator: string): string {
  const parts = rules.map((rule) => ({ rule, text: boxValue(reading, scope, rule) })).filter(({ text }) => text);
  const onlyLiterals = parts.every(({ rule }) => typeof rule === 'object' && 'literal' in rule);
  return onlyLiterals ? '' : parts.map(({ text }) => text).join(separator);
}

function matching(reading: Reading, scope: Scope, lists: ListRef, where: Condition[] = []): Scope[] {
  const { entries, complete } = entriesOf(reading.interview, scope, lists);
  if (!complete) reading.gaps.add('missing');
  return entries.filter((entry) => decide(reading, entry, where) ?? holds(reading.interview, entry, where));
}

/** A count or total from which something is missing would be wrong, so it stays empty. */
function whole(reading: Reading, compute: (own: Reading) => string): string {
  const { text, hasGap } = apart(reading, compute);
  return hasGap ? '' : text;
}

/** A value that is missing or written by hand must not let the next one stand in for it. */
function firstOf(reading: Reading, scope: Scope, rules: ValueRule[]): string {
  for (const rule of rules) {
    const { text, hasGap } = apart(reading, (own) => boxValue(own, scope, rule));
    if (text || hasGap) return text;
  }
  return '';
}

function total(reading: Reading, scopes: Scope[], questionIds: string[]): string {
  const values = scopes.flatMap((scope) => questionIds.map((id) => storedValue(reading, scope, id))).filter(Boolean);
  if (values.length === 0) return '';
  const sum = values.reduce((hundredths, value) => hundredths + Math.round(Number(value) * 100), 0) / 100;
  const isMoney = questionsById(reading.interview.template).get(questionIds[0] ?? '')?.type === 'currency';
  return isMoney ? formatAmount(sum) : formatNumber(sum);
}

export function boxValue(reading: Reading, scope: Scope, rule: ValueRule): string {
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
  return whole(reading, (own) =>
    total(own, rule.over ? matching(own, scope, rule.over, rule.where) : [scope], rule.sum),
  );
}
