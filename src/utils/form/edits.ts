import type { Change, Waiver } from '../../interfaces/draft';
import type { AnswerIndex, Position, Screen, Step } from '../../interfaces/interview';
import type { InputReading } from '../../interfaces/reading';
import { inputText, readInput } from '../input/readInput';
import { defaultOf, joinValues, splitValues } from './items';
import { keyOf, positionOf, stepKey } from './scope';

/** What the user has typed or picked on the current screen and is not saved yet. */
export interface Edit extends Position {
  text: string;
  waiver?: Waiver;
  reading: InputReading;
  shownOptions?: string[];
}

export type Edits = ReadonlyMap<string, Edit>;

export function editOf(step: Step, text: string, waiver: Waiver | undefined, today: string, language: string): Edit {
  const shownOptions = step.question.type === 'multi' ? [...(step.options ?? [])] : undefined;
  const reading = waiver ? { value: '' } : readInput(step.question, text, today, language);
  return { ...positionOf(step), text, waiver, reading, shownOptions };
}

const withEdits = (edits: Edits, ...more: Edit[]): Edits =>
  new Map([...edits, ...more.map((edit) => [keyOf(edit), edit] as const)]);

/** What a field shows: the edit, else the stored answer even if it needs correcting, else the default. */
export function shownText(step: Step, edit: Edit | undefined): string {
  if (edit) return edit.text;
  const { question, stored, options } = step;
  if (!stored) return defaultOf(question) ?? '';
  if (!options) return inputText(question, stored.value);
  const offered = splitValues(stored.value).filter((value) => options.includes(value));
  return step.value ?? (offered.length > 0 ? joinValues(offered) : (defaultOf(question) ?? ''));
}

export const shownWaiver = (step: Step, edit: Edit | undefined): Waiver | undefined => (edit ?? step.stored)?.waiver;

/** The valid edits. Invalid text is never stored, and leaves the earlier answer as it was. */
export function changesOf(edits: Iterable<Edit>): Change[] {
  return [...edits].flatMap(({ questionId, entryId, reading: { value, error }, waiver, shownOptions }) =>
    error ? [] : { questionId, entryId, reply: value || waiver ? { value, waiver, shownOptions } : undefined },
  );
}

/** Adds an edit. Where it takes entries off a list, the edits about them go too. */
export function withEdit(edits: Edits, step: Step, edit: Edit): Edits {
  const kept = splitValues(edit.text);
  const removed = step.entries ? splitValues(step.stored?.value).filter((id) => !kept.includes(id)) : [];
  return withEdits(new Map([...edits].filter(([, other]) => !removed.includes(other.entryId ?? ''))), edit);
}

/** An entry that was added and left empty is not saved, so that it never becomes an annex for nobody. */
export function withoutBlankEntries(screen: Screen, edits: Edits, answers: AnswerIndex): Edits {
  const settled = new Map(edits);
  const filled = new Set(changesOf(edits.values()).flatMap(({ entryId, reply }) => (reply && entryId) ?? []));
  for (const step of screen.steps) {
    const edit = edits.get(stepKey(step));
    if (!edit || !step.question.questions) continue;
    const stored = answers.get(edit.entryId ?? '')?.get(edit.questionId);
    const ids = splitValues(edit.text).filter((id) => filled.has(id) || splitValues(stored?.value).includes(id));
    if (ids.length > 0 || stored) settled.set(stepKey(step), { ...edit, reading: { value: joinValues(ids) } });
    else settled.delete(stepKey(step));
  }
  return settled;
}

export const invalidSteps = (screen: Screen, edits: Edits): Step[] =>
  screen.steps.filter((step) => edits.get(stepKey(step))?.reading.error);

/** Next accepts what the screen shows: a preselected No, an empty list, ticks beside a new option. */
export function acceptShown(screen: Screen, edits: Edits, today: string, language: string): Edits {
  const accepted = screen.steps.flatMap((step) => {
    if (step.value !== undefined || edits.has(stepKey(step))) return [];
    const isEmptyList = step.entries && !step.stored && !step.question.min;
    const text = isEmptyList ? joinValues([]) : step.options || !step.stored ? shownText(step, undefined) : '';
    return text ? editOf(step, text, undefined, today, language) : [];
  });
  return withEdits(edits, ...accepted);
}
