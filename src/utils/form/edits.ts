import type { Change, Waiver } from '../../interfaces/draft';
import type { Position, Step } from '../../interfaces/interview';
import type { InputReading } from '../../interfaces/reading';
import { inputText, readInput } from '../input/readInput';
import { defaultOf, joinValues, splitValues } from './items';
import { keyOf, positionOf } from './scope';

/** What the user has typed or picked on the current screen and is not saved yet. */
export interface Edit extends Position {
  text: string;
  waiver?: Waiver;
  reading: InputReading;
  shownOptions?: string[];
  /** Lines of a list of options that are ticked, with nothing chosen under them yet. */
  open?: string[];
  /** An earlier answer that is asked again. It reveals its follow-ups, but only Next saves it. */
  isRecalled?: boolean;
}

export type Edits = ReadonlyMap<string, Edit>;

export function editOf(step: Step, text: string, waiver: Waiver | undefined, today: string, language: string): Edit {
  const shownOptions = step.question.type === 'multi' ? [...(step.options ?? [])] : undefined;
  const reading = waiver ? { value: '' } : readInput(step.question, text, today, language);
  return { ...positionOf(step), text, waiver, reading, shownOptions };
}

export const withEdits = (edits: Edits, ...more: Edit[]): Edits =>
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

export const isOwnEdit = (edit: Edit | undefined): boolean => !!edit && !edit.isRecalled;

export const isUnfinished = (edit: Edit | undefined): boolean => !!edit?.reading.error || !!edit?.open?.length;
