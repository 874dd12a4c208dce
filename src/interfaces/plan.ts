import * as v from 'valibot';
import { conditionsSchema } from './condition';
import type { FormDraft } from './draft';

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
  /** After its refusal, the benefit that it excludes can count back. */
  countsBack: v.optional(v.literal(true)),
});
export type PlanRule = v.InferOutput<typeof planRuleSchema>;

/** `content/plan.json`, in the order in which to apply. */
export const planFileSchema = v.strictObject({
  /** By kind of letter. */
  decisions: v.record(v.string(), v.picklist(['awarded', 'refused'])),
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
}

/** What a letter from an office has decided, on any of the forms that the office takes. */
export interface Decision {
  forms: string[];
  date: string;
  state: 'awarded' | 'refused';
}
