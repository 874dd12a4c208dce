import type { Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import type { Question } from '../../interfaces/template';
import { fixedOptions } from './items';

/** A line of a list of options: one option, or a group that unfolds its options when it is ticked. */
export interface Line {
  key: string;
  group?: string;
  options: string[];
}

/** One list of options that answers a question for one entry, or for several at once. */
export interface Ticks {
  steps: readonly Step[];
  /** The options that apply, for each of the steps. */
  picks: string[][];
  /** The keys of the lines and options that are ticked, also where nothing under them is yet. */
  ticked: string[];
  /** The answer is No, or "None of these", for all. */
  isNone: boolean;
}

const groupKey = (group: string) => `group:${group}`;

const questionOf = ({ steps }: Pick<Ticks, 'steps'>) => (steps[0] as Step).question;

/** What is stored for whomever nothing applies to. A choice that is put to one entry has no such answer. */
function noneValue(steps: readonly Step[]): string | undefined {
  if (questionOf({ steps }).type === 'multi') return NONE;
  return steps.length > 1 ? 'no' : undefined;
}

const groupOf = ({ optionGroups = {} }: Question, option: string) =>
  Object.keys(optionGroups).find((group) => optionGroups[group]?.includes(option));

/** What is offered to any of the steps, with each group where its first option stands. */
export function linesOf(steps: readonly Step[]): Line[] {
  const question = questionOf({ steps });
  const offered = new Set(steps.flatMap((step) => step.options ?? []));
  const options = question.optionsFrom ? [...offered] : fixedOptions(question).filter((option) => offered.has(option));
  return options.flatMap((option): Line | [] => {
    const group = groupOf(question, option);
    const together = group ? options.filter((other) => groupOf(question, other) === group) : [];
    if (!group || together.length === 1) return { key: option, options: [option] };
    return together[0] === option ? { key: groupKey(group), group, options: together } : [];
  });
}

/** `texts` is what each step shows, and `open` the lines that were ticked with nothing under them. */
export function ticksOf(steps: readonly Step[], texts: string[], open: string[] = []): Ticks {
  const none = noneValue(steps);
  const picks = texts.map((text) => text.split(',').filter((option) => option !== '' && option !== none));
  const options = [...picks.flat(), ...open];
  const groups = linesOf(steps).filter((line) => line.options.some((option) => options.includes(option)));
  const ticked = [...new Set([...options, ...groups.map(({ key }) => key)])];
  return { steps, picks, ticked, isNone: ticked.length === 0 && texts.every((text) => text === none) };
}

/** The way back from `ticksOf`. Until something applies to someone, nobody gets a No. */
export function textsOf({ steps, picks, ticked, isNone }: Ticks): { texts: string[]; open: string[] } {
  const picked = picks.flat();
  const filled = linesOf(steps).filter((line) =>
    line.options.some((option) => ticked.includes(option) && option !== line.key),
  );
  const open = ticked.filter((key) => !picked.includes(key) && !filled.some((line) => line.key === key));
  const otherwise = isNone || picked.length > 0 ? (noneValue(steps) ?? '') : '';
  const texts = steps.map(
    (step, index) => (step.options ?? []).filter((option) => picks[index]?.includes(option)).join(',') || otherwise,
  );
  return { texts, open };
}

export const offeredTo = ({ steps }: Ticks, option: string): Step[] =>
  steps.filter((step) => step.options?.includes(option));

export const tickNone = (ticks: Ticks, isNone: boolean): Ticks => ({
  ...ticks,
  picks: ticks.steps.map(() => []),
  ticked: [],
  isNone,
});

export function tickFor(ticks: Ticks, stepIndex: number, option: string, isOn: boolean): Ticks {
  const change = (picks: string[]) => (isOn ? [...picks, option] : picks.filter((other) => other !== option));
  return { ...ticks, picks: ticks.picks.map((picks, index) => (index === stepIndex ? change(picks) : picks)) };
}

/** An option that is offered to one entry only applies to it at once. */
export function tickLine(ticks: Ticks, { key, options }: Line, isOn: boolean): Ticks {
  if (!isOn) {
    const stays = (other: string) => other !== key && !options.includes(other);
    return { ...ticks, picks: ticks.picks.map((picks) => picks.filter(stays)), ticked: ticks.ticked.filter(stays) };
  }
  const before = questionOf(ticks).type === 'multi' ? ticks : tickNone(ticks, false);
  const next = { ...before, ticked: [...before.ticked, key], isNone: false };
  const [only, second] = offeredTo(ticks, key);
  return only && !second ? tickFor(next, ticks.steps.indexOf(only), key, true) : next;
}
