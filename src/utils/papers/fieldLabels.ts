import { weakMapMemoize } from 'reselect';
import type { Interview, Scope, Step } from '../../interfaces/interview';
import { holds, judge } from '../form/conditions';
import { entriesOf, entryFor, scopeAsking } from '../form/scope';
import { isCertain, NO, YES } from '../form/verdict';
import { readsByQuestion, USES, type BoxRead, type Turn } from './boxReads';

/** Where an answer goes on the papers. */
export interface FormPlace {
  /** Such as `HA 18` or `HA 35–48`. Empty if no paper reads the answer. */
  items: string;
  /** The box's printed words, if the answer goes into one box. */
  caption?: string;
  /** The caption and the answer, read together, say what the paper says. */
  isVerbatim: boolean;
}

function take(interview: Interview, scope: Scope, turn: Turn, mustHold: boolean): Scope[] {
  if ('to' in turn) return [entryFor(interview, scope, turn.to) ?? []].flat();
  const scopes = 'each' in turn ? entriesOf(interview, scope, turn.each).entries : [scope];
  return scopes.filter((one) =>
    mustHold ? holds(interview, one, turn.where) : judge(interview, one, turn.where) !== NO,
  );
}

// Ways share their beginnings, and a turn always follows the same earlier ones.
const reachedIn = weakMapMemoize<(interview: Interview, mustHold: boolean) => Map<Turn, Scope[]>>(() => new Map());

function follow(interview: Interview, way: Turn[], mustHold = false): Scope[] {
  const reached = reachedIn(interview, mustHold);
  let scopes = [interview.root];
  for (const turn of way) {
    scopes = reached.get(turn) ?? [...new Set(scopes.flatMap((scope) => take(interview, scope, turn, mustHold)))];
    reached.set(turn, scopes);
  }
  return scopes;
}

const isAbout = ({ question, scope }: Step, other: Scope) => scopeAsking(other, question.id) === scope;

/** A text box that is filled as things stand comes before any that only a later answer might call for. */
const PREFERENCES = [
  ...USES.slice(0, USES.indexOf('mark')).map((use) => ({ use, mustHold: true })),
  ...USES.map((use) => ({ use, mustHold: false })),
];

function closestAmong(all: BoxRead[], interview: Interview, step: Step): BoxRead[] | undefined {
  for (const { use, mustHold } of PREFERENCES) {
    const own = all.filter(
      (read) => read.use === use && follow(interview, read.way, mustHold).some((one) => isAbout(step, one)),
    );
    if (own.length > 0) return own.filter(({ paper }) => paper === own[0]?.paper);
  }
  return undefined;
}

/** The closest reads of an answer, on the first paper that has one. One that only a later answer might call for comes last. */
function closestReads(interview: Interview, step: Step): BoxRead[] {
  const all = readsByQuestion(interview.template).get(step.question.id) ?? [];
  const due = all.filter(({ paper }) => paper.forEach ?? holds(interview, interview.root, paper.showIf));
  return closestAmong(due, interview, step) ?? closestAmong(all, interview, step) ?? [];
}

const itemOrder = weakMapMemoize(() => new Intl.Collator('de', { numeric: true }));

function itemRange(items: string[]): string {
  const sorted = [...new Set(items)].sort(itemOrder().compare);
  // A word such as "Kopf" is no end of a range of numbers.
  const numbered = sorted.filter((item) => /^\d/.test(item));
  const ranged = numbered.length > 0 ? numbered : sorted;
  const range = ranged.length > 2 ? [`${ranged[0] ?? ''}–${ranged[ranged.length - 1] ?? ''}`] : ranged;
  return [...range, ...sorted.filter((item) => !ranged.includes(item))].join(', ');
}

function isVerbatim({ box, use }: BoxRead, { question }: Step): boolean {
  if (!box || use !== 'mark') return use === 'wholeText';
  // The caption of a single tick, such as "Verstorben", names one option and not the question.
  if (!('yesNo' in box)) return 'ticks' in box && box.ticks.length > 1 && ['choice', 'multi'].includes(question.type);
  return box.yesNo.every((condition) => 'equals' in condition && condition.equals === 'yes');
}

export function formPlace(interview: Interview, step: Step): FormPlace {
  const { formFieldLabel } = step.question;
  if (formFieldLabel) return { items: formFieldLabel, isVerbatim: true };
  const reads = closestReads(interview, step);
  const [first] = reads;
  if (!first) return { items: '', isVerbatim: false };
  const isDirect = USES.indexOf(first.use) <= USES.indexOf('mark');
  const named = first.use === 'mark' ? reads : [first];
  const isOneBox = isDirect && named.every(({ box }) => box === first.box);
  return {
    items:
      `${first.paper.shortName ?? first.paper.id} ${itemRange(named.flatMap(({ box }) => box?.item ?? []))}`.trim(),
    caption: isOneBox ? first.box?.caption : undefined,
    isVerbatim: isOneBox && isVerbatim(first, step),
  };
}

/** The paper, the item and its printed words: `HA 18 · IBAN`. */
export function fieldLabel(interview: Interview, step: Step): string {
  const { items, caption } = formPlace(interview, step);
  return [items, caption].filter(Boolean).join(' · ');
}

/** The items that several answers go to, paper by paper: `HA 1–4, KI 3`. */
export function itemsOf(interview: Interview, steps: readonly Step[]): string {
  const reads = steps.flatMap((step) => closestReads(interview, step));
  const ranges = [...new Set(reads.map(({ paper }) => paper))].map((paper) => {
    const items = reads.flatMap((read) => (read.paper === paper && read.box?.item) || []);
    return `${paper.shortName ?? paper.id} ${itemRange(items)}`.trim();
  });
  return [...new Set([...ranges, ...steps.flatMap(({ question }) => question.formFieldLabel ?? [])])].join(', ');
}

/** The paper's own yes/no items that an answer decides, where they are not simply that answer. */
export function itemsBehind(interview: Interview, step: Step): { label: string; ticked: boolean }[] {
  if (step.value === undefined || formPlace(interview, step).isVerbatim) return [];
  const items = new Map<string, boolean>();
  for (const { paper, box, use, wayToBox } of closestReads(interview, step)) {
    if (use !== 'mark' || !box || !('yesNo' in box)) continue;
    const scope = follow(interview, wayToBox).find((one) => isAbout(step, one));
    const verdict = scope && judge(interview, scope, box.yesNo);
    if (verdict === undefined || !isCertain(verdict)) continue;
    items.set(`${paper.shortName ?? paper.id} ${box.item} · ${box.caption}`, verdict === YES);
  }
  return [...items].map(([label, ticked]) => ({ label, ticked }));
}
