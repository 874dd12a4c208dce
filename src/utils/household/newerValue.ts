import type { Interview, Scope, Step } from '../../interfaces/interview';
import { joinValues, splitValues } from '../form/items';
import { validValue } from '../form/storedValue';
import { givenName } from '../text/wording';
import type { DatedFact } from './announced';
import { entriesFromNowOn } from './ended';

/** Another draft's fact, with the way from that draft's entries to those of the draft that is compared. */
export interface LaterFact extends DatedFact {
  matches: ReadonlyMap<Scope, Scope>;
}

/** The options that a fact's screen offered and those that were picked, with entries under the own draft's ids. */
function picksOf({ value, matches, source: { interview, step } }: LaterFact) {
  const own = (option: string) => {
    const entry = step.question.optionsFrom && interview.entries.get(option);
    return entry ? (matches.get(entry)?.entryId ?? '') : option;
  };
  const picked = step.question.optionsFrom ? step.value : value;
  const options = step.question.type === 'multi' ? splitValues(picked) : [picked ?? ''];
  return { offered: (step.options ?? []).map(own), picked: options.map(own) };
}

/** Each option counts as it was last shown. */
function withLaterTicks({ value, options = [] }: Step, facts: LaterFact[]): string {
  let ticks = splitValues(value);
  for (const { offered, picked } of facts.filter((fact) => fact.value).map(picksOf)) {
    ticks = options.filter((option) => (offered.includes(option) ? picked : ticks).includes(option));
  }
  return joinValues(ticks);
}

/** A list as a later fact has it. Entries without names cannot be told apart, and a partial list never says all. */
function withLaterEntries(step: Step, { matches, replaces, source }: LaterFact): Step | undefined {
  const { entries = [], question } = step;
  const theirs = entriesFromNowOn(source.interview, source.step);
  // An announced change speaks only of the entries that it knew.
  const isSpokenOf = (entry: Scope) =>
    replaces === undefined || source.step.entries?.some((one) => matches.get(one) === entry);
  const gone = entries.filter((entry) => isSpokenOf(entry) && !theirs.some((one) => matches.get(one) === entry));
  const added = theirs.filter((entry) => !matches.has(entry));
  const differing = [...gone, ...added];
  if (question.partial || differing.length === 0 || !differing.every(givenName)) return undefined;
  const now = [...entries.filter((entry) => !gone.includes(entry)), ...added];
  return { ...step, entries: now, value: joinValues(now.map((entry) => givenName(entry) || (entry.entryId ?? ''))) };
}

function laterValue(step: Step, facts: LaterFact[], latest: LaterFact): string | undefined {
  if (step.question.type === 'multi') return withLaterTicks(step, facts);
  if (!step.options || !latest.value) return latest.value;
  const { offered, picked } = picksOf(latest);
  // Where the own answer was not on offer, the user had to pick another.
  return step.value && !offered.includes(step.value) ? undefined : picked[0] || undefined;
}

/**
 * A step as later facts, oldest first, would answer it; its value is empty if they left it so.
 * Undefined if they say nothing that its question can take.
 */
export function asAnsweredLater({ today }: Interview, step: Step, facts: LaterFact[]): Step | undefined {
  const latest = facts[facts.length - 1];
  if (!latest) return undefined;
  const { question, options = [] } = step;
  if (question.type === 'list') return withLaterEntries(step, latest);
  const value = laterValue(step, facts, latest);
  if (value === undefined || (value === '' && question.required)) return undefined;
  const stored = { id: '', draftId: '', questionId: question.id, value, updatedAt: latest.at };
  return value === '' || validValue(question, stored, options, today) ? { ...step, stored, value } : undefined;
}
