import type { Scope } from './interview';
import type { Paper } from './paper';

/** Text for a PDF field, or a tick. A tick without a state means the field's only on-state. */
export type FieldWrite = { field: string; text: string } | { field: string; tick: true; state?: string };

export interface FilledBox {
  item: string;
  caption: string;
  /** The table row, counted from 1. */
  row?: number;
  /** What to call the row, where it is a month. */
  rowName?: string;
  /** German, as an answer sheet prints it: the text, "Ja" or "Nein", or the ticked captions. Empty if there is none. */
  value: string;
  /** The parts of the value that are money. A form prints the currency beside its box. */
  amounts?: string[];
  /** `missing`: rests on a required question that is unanswered. `onPaper`: the user writes all or part by hand. */
  gap?: 'missing' | 'onPaper';
  /** The paper's table has no room for this row, so it belongs on the overflow page. */
  surplus?: true;
  /** Empty where no field name is known: the value is then written by hand. */
  writes: FieldWrite[];
}

/** One copy of a paper. */
export interface FilledPaper {
  /** Unique within an application. */
  key: string;
  paper: Paper;
  scope: Scope;
  /** The name of the person or thing this copy is for, if the paper repeats and a name was given. */
  forName?: string;
  copyNumber: number;
  boxes: FilledBox[];
  /** By edition: the boxes for a blank of an edition that asks differently from the current one. */
  boxesIn: Record<string, FilledBox[]>;
}

export interface NeededProof {
  /** Unique within an application, and what `FormDraft.tickedProofs` holds. */
  key: string;
  id: string;
  scope: Scope;
}
