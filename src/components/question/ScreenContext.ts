import { createContext, use } from 'react';
import type { Waiver } from '../../interfaces/draft';
import type { AnswerIndex, Interview, Screen, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import type { Edits } from '../../utils/form/edits';
import type { SameFor } from '../../utils/form/sameFor';
import type { Ticks } from '../../utils/form/ticks';

/** What the fields of the current screen share. */
export interface ScreenState {
  /** With the valid edits applied. */
  interview: Interview;
  screen: Screen;
  /** The steps that have a field. */
  steps: Step[];
  edits: Edits;
  edit: (step: Step, text: string, waiver?: Waiver) => void;
  setTicks: (ticks: Ticks) => void;
  sameFor: SameFor;
  setSameFor: (sameFor: SameFor) => void;
  /** Errors wait until the user tries to go on. */
  showErrors: boolean;
  /** Set while the German wording is shown as well. */
  beside?: Wording;
  /** The answers of the draft that this one took over from. */
  earlier?: AnswerIndex;
}

export const ScreenContext = createContext<ScreenState | undefined>(undefined);

export function useScreen(): ScreenState {
  const state = use(ScreenContext);
  if (!state) throw new Error('A field needs a question screen around it');
  return state;
}

export const HEADING_ID = 'question-heading';
