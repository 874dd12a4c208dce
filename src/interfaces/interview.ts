import type { Answer } from './draft';
import type { FormTemplate, Question, Section, Together } from './template';

/** Answers by entry id (empty for the application as a whole), then by question id. */
export type AnswerIndex = ReadonlyMap<string, ReadonlyMap<string, Answer>>;

/** The application as a whole, or one entry of a list. */
export interface Scope {
  entryId?: string;
  /** The list question this entry belongs to. */
  list?: Question;
  /** Counted from 1 within its list. */
  position: number;
  parent?: Scope;
  children: Scope[];
  /** Visible questions, and `undefined` for those that a missing answer hides for now. */
  steps: Map<string, Step | undefined>;
  /** Questions that would be asked of further entries within it, which a missing answer may yet add. */
  askedOfFutureEntries: Set<string>;
}

/** A visible question, for one entry if it repeats. */
export interface Step {
  question: Question;
  scope: Scope;
  /** Whatever is stored, valid or not. */
  stored: Answer | undefined;
  /** The valid stored value or what follows from the other answers. Empty when waived; never a default. */
  value: string | undefined;
  /** The values on offer in a choice or tick-all question. */
  options: readonly string[] | undefined;
  /** Options that a missing answer hides for now. */
  undecidedOptions: readonly string[] | undefined;
  entries: Scope[] | undefined;
}

/** Why an answer needs a check. */
export interface Doubt {
  step: Step;
  textKey: string;
  values?: Record<string, string | number>;
  /** The answer that it was compared with. */
  other?: Step;
  /** The application cannot be marked complete. */
  blocks: boolean;
  /** Nothing speaks against the answer, but the user did not give it. */
  isGuess?: boolean;
}

/** The entries that one screen asks at once. */
export interface Gathering {
  mode: Together;
  /** The first question of the group. */
  leadId: string;
  isOneQuestion: boolean;
  members: Scope[];
}

export interface Screen {
  section: Section;
  scope: Scope;
  /** Names the heading and help that several questions share. */
  sharedId: string | undefined;
  /** With a single member, the screen's scope is that member. */
  together?: Gathering;
  steps: [Step, ...Step[]];
}

/** What a template and its answers come to. Every screen and output reads this. */
export interface Interview {
  template: FormTemplate;
  /** YYYY-MM-DD, the day on which ages are counted. */
  today: string;
  root: Scope;
  entries: Map<string, Scope>;
  screens: Screen[];
}

export interface Position {
  questionId: string;
  entryId?: string;
}

/** Picks the next position from the interview as it stands after a save; none means the end. */
export type Move = (interview: Interview) => Position | undefined;
