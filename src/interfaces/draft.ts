import * as v from 'valibot';
import { receivedSchema } from './received';

/** Stands in for a value: "I will write this on the paper" or "I do not have one". */
export const waiverSchema = v.picklist(['onPaper', 'notOwned']);
export type Waiver = v.InferOutput<typeof waiverSchema>;

export const answerSchema = v.object({
  id: v.string(),
  draftId: v.string(),
  questionId: v.string(),
  value: v.string(),
  updatedAt: v.string(),
  entryId: v.optional(v.string()),
  waiver: v.optional(waiverSchema),
  /** The options a tick-all screen showed, so that one added later is never taken for a No. */
  shownOptions: v.optional(v.array(v.string())),
  /** Given before a person was added. It is shown again, and counts once Next has accepted it. */
  reopened: v.optional(v.boolean()),
  /** Reviewed on being taken over. With an empty value, the optional field was left empty there. */
  takenOver: v.optional(v.boolean()),
  /** Made by a migration from a coarser answer. It is shown as a guess, and is no known fact until Next confirms it. */
  assumed: v.optional(v.boolean()),
});
export type Answer = v.InferOutput<typeof answerSchema>;

/** An answer without its bookkeeping. */
export type Reply = Pick<Answer, 'value' | 'waiver' | 'shownOptions' | 'takenOver'>;

/** Sets one answer, or removes it when there is no reply. */
export interface Change {
  questionId: string;
  entryId?: string;
  reply?: Reply;
}

/** One time that something went to the office. */
const sendingSchema = v.object({
  /** The purpose of its documents: the package as it went, and the receipt. */
  id: v.string(),
  on: v.string(),
  route: v.string(),
  /** The keys of the proofs that were still to follow after it. */
  owed: v.array(v.string()),
  /** Only proofs, after the application. */
  isLater: v.optional(v.boolean()),
  /** Of the answers that its package was made from. */
  answersStamp: v.optional(v.string()),
});
export type Sending = v.InferOutput<typeof sendingSchema>;

/** The application that a short letter announces, and the routes that the letter can take. */
const shortLetterSchema = v.object({ formId: v.string(), routes: v.array(v.string()) });
export type ShortLetter = v.InferOutput<typeof shortLetterSchema>;

export const draftSchema = v.object({
  id: v.string(),
  /** A household is the set of drafts that share this id. */
  householdId: v.string(),
  templateId: v.string(),
  templateVersion: v.number(),
  title: v.string(),
  status: v.picklist(['draft', 'complete']),
  currentQuestionId: v.nullable(v.string()),
  createdAt: v.string(),
  updatedAt: v.string(),
  currentEntryId: v.optional(v.string()),
  /** As of the last save, so that Home need not load every form. */
  progress: v.optional(v.number()),
  applicantName: v.optional(v.string()),
  /** It began with a review of what its household knows, so their answers are shown as hints. */
  reviewed: v.optional(v.boolean()),
  /** What was chosen on an estimate's result: the route, the outcomes that go into the plan, and the place. */
  estimate: v.optional(
    v.object({ route: v.optional(v.string()), outcomes: v.array(v.string()), place: v.optional(v.string()) }),
  ),
  /** Fingerprints of the household's newer answers, in place of which the user keeps this draft's own. */
  declined: v.optional(v.array(v.string())),
  tickedProofs: v.optional(v.array(v.string())),
  /** Where handing in was left. After a change to the answers it begins again. */
  handInStep: v.optional(
    v.object({
      step: v.picklist(['check', 'proofs', 'sign', 'send']),
      isLater: v.optional(v.boolean()),
      answersStamp: v.string(),
    }),
  ),
  handInRoute: v.optional(v.string()),
  /** The latest one of a household serves all its drafts for that office. */
  officeAddress: v.optional(v.object({ officeId: v.string(), lines: v.array(v.string()), notedAt: v.string() })),
  /** The last day that a letter from the office has set. It wins over the template's rule. */
  dueOn: v.optional(v.string()),
  sendings: v.optional(v.array(sendingSchema)),
  handedInOn: v.optional(v.string()),
  awardEndsOn: v.optional(v.string()),
  remind: v.optional(v.boolean()),
  /** The end date that the user has dealt with. Another date is due again. */
  settledEnd: v.optional(v.string()),
  /** The same for `dueOn`. */
  settledDue: v.optional(v.string()),
  /** The user has said that the office answered, so no chaser is offered. */
  gotAnswer: v.optional(v.boolean()),
  /** Makes it a letter that was received, which has no answers. */
  received: v.optional(receivedSchema),
  /** Makes it a short letter that has left the app. The application itself is another draft. */
  shortLetter: v.optional(shortLetterSchema),
  /** The letter that it answers, or the application that it chases. That wait ends once this is handed in. */
  replyTo: v.optional(v.string()),
  /** Of a letter to an office. It names its enclosures, and the notices of one change share it. */
  letterId: v.optional(v.string()),
  /** The offices that get the same notice once this one is complete. */
  furtherOffices: v.optional(v.array(v.string())),
});
export type FormDraft = v.InferOutput<typeof draftSchema>;

export interface DraftWithAnswers {
  draft: FormDraft;
  answers: Answer[];
}
