import type { FormDraft } from './draft';
import type { Interview, Scope, Step } from './interview';

/** The drafts that are about the same people, last edited first. */
export interface Household {
  id: string;
  applicantName: string | undefined;
  drafts: [FormDraft, ...FormDraft[]];
}

/** The latest visible answer to one question about one person. It is derived from drafts and never stored. */
export interface KnownFact {
  questionId: string;
  entryId: string | undefined;
  /** The list that the entry belongs to, and the entry that holds that list. */
  owner: { questionId: string; entryId: string | undefined } | undefined;
  /** Empty for an optional question that was seen and left empty. */
  value: string;
  /** A tick-all answer is known only as far as its options were shown. */
  shownOptions: string[] | undefined;
  /** When it was last given or confirmed. */
  at: string;
  /** The day of a change that was announced and is still to come. */
  from?: string;
  /** Its entry in the latest draft that names it in full. An estimate knows first names at most. */
  namedAs?: Scope;
  /** Where it was answered, which is how it is worded. */
  source: { interview: Interview; step: Step };
}

/** By `entryId/questionId`. */
export type KnownFacts = ReadonlyMap<string, KnownFact>;

/** What is known today, and what will be once the announced changes have come true. */
export interface Knowledge {
  known: KnownFacts;
  ahead: KnownFacts;
}

export interface HouseholdKnowledge extends Knowledge {
  /** Where its applications go. */
  offices: string[];
}

export interface EvaluatedDraft {
  draft: FormDraft;
  interview: Interview;
}
