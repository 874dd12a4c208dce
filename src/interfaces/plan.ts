import * as v from 'valibot';
import { conditionsSchema, repeatEntries } from './condition';
import type { FormDraft } from './draft';
import type { LetterStart } from './reply';

/** It is offered after a refusal on one of the forms `of`, if `when` holds in any interview and `unless` in none. */
const insteadSchema = v.strictObject({
  of: v.array(v.string()),
  when: v.optional(conditionsSchema),
  unless: v.optional(conditionsSchema),
  /** The request to count back is due at the end of a month: so many after the refusal's date, or its last day to object. */
  backdating: v.strictObject({ office: v.string(), from: v.picklist(['letter', 'final']), months: v.number() }),
});

/** Its `id` is that of the estimate's outcome, and names the text `outcomes.<id>`. */
const planRuleSchema = v.strictObject({
  id: v.string(),
  templateId: v.string(),
  /** Holds in any one of the household's interviews. Forms differ in their named conditions, so it uses none. */
  when: v.optional(conditionsSchema),
  /** `when` is read only in these forms, where others do not ask enough. */
  askedIn: v.optional(v.array(v.string())),
  /** Overrules `when`, if it holds in any of them. */
  unless: v.optional(conditionsSchema),
  /** It needs an award on one of these forms. */
  follows: v.optional(v.array(v.string())),
  /** The estimate's answers say that there is such an award already. */
  awardedIf: v.optional(conditionsSchema),
  /** People in those forms who need an application of their own, unless they are in a draft of this one. */
  newcomers: v.optional(v.strictObject({ askedIn: v.array(v.string()), ...repeatEntries })),
  instead: v.optional(insteadSchema),
});
export type PlanRule = v.InferOutput<typeof planRuleSchema>;

/** `content/plan.json`, in the order in which to apply. */
export const planFileSchema = v.strictObject({
  /** By kind of letter. */
  decisions: v.record(v.string(), v.picklist(['awarded', 'refused'])),
  /** The step that follows each application made instead of a refused one. */
  backdating: v.strictObject({ id: v.string(), templateId: v.string() }),
  steps: v.array(planRuleSchema),
});
export type PlanFile = v.InferOutput<typeof planFileSchema>;

export type PlanState = 'open' | 'begun' | 'ready' | 'later' | 'handedIn' | 'awarded' | 'refused';

export interface PlanStep extends PlanRule {
  state: PlanState;
  /** The latest draft of its form. */
  draft: FormDraft | undefined;
  /** The day by which it has to arrive so that nothing is lost. */
  lastDay?: string;
  /** The form that this letter asks to count back, and what the letter is begun with. */
  backdates?: { templateId: string; start: LetterStart };
}

/** What a letter from an office has decided, on any of the forms that the office takes. */
export interface Decision {
  forms: string[];
  date: string;
  state: 'awarded' | 'refused';
  /** When it was entered in the app. */
  keptAt: string;
  /** The last day for objecting. */
  dueOn?: string;
  awardEndsOn?: string;
}
