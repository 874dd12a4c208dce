import type { Reply } from './draft';

/** An answer as it is carried to another question, with the day on which it was given. */
export type DatedReply = Reply & { updatedAt?: string };

/** Edits one draft's answers, the hidden ones too. The entry id of the application as a whole is ''. */
export interface DraftEditor {
  templateId: string;
  /** YYYY-MM-DD of the draft's last change. A migration never reads the clock. */
  day: string;
  get: (questionId: string, entryId?: string) => DatedReply | undefined;
  value: (questionId: string, entryId?: string) => string | undefined;
  /** The ticked options of a tick-all answer, or the entry ids of a list. */
  values: (questionId: string, entryId?: string) => string[];
  /** The entries that have an answer to a question. */
  holders: (questionId: string) => string[];
  /** Without a reply, the answer is removed. An array is a list's entries or a tick-all answer. */
  set: (questionId: string, entryId: string, reply: DatedReply | string | string[] | undefined) => void;
  /** Removes an answer and returns it. */
  take: (questionId: string, entryId?: string) => DatedReply | undefined;
  /** Adds entries to a list, or ticks to a tick-all answer. */
  add: (questionId: string, entryId: string, ...values: string[]) => void;
  /** For every entry, and in the draft's position. `options` gives the new names of options. */
  rename: (from: string, to: string, options?: Record<string, string>) => void;
  /** Marks the answers that these questions hold for these entries once all migrations have run. */
  assume: (questionIds: string[], entryIds: string[]) => void;
  nameApplicant: (name: string) => void;
  /** Changes the keys of ticked proofs, which are `id` or `id:entryId`. */
  renameProofs: (newKeys: (key: string) => string | string[]) => void;
}

export type Migration = (draft: DraftEditor) => void;
