import * as v from 'valibot';
import type { Amounts } from './amounts';
import { handInSchema } from './delivery';
import type { Paper } from './paper';
import { conditionsSchema, repeatEntries, type Condition, type Repeat } from './condition';
import { askingSchema, factSchema, type Asking, type FactDefinition } from './question';
import { letterRulesSchema } from './reply';
import { rulesSchema } from './rule';

export const BENEFITS = ['citizen', 'social', 'child'] as const;

const CHAPTERS = ['people', 'life', 'family', 'money', 'home'] as const;

/** How one screen asks all the entries of a list: who it applies to, whether it is the same for all, or each in turn. */
const togetherSchema = v.picklist(['anyone', 'same', 'each']);
export type Together = v.InferOutput<typeof togetherSchema>;

/** Questions that share a condition, repeat together or, with `screen`, share one screen. */
export interface Group<Item> extends Repeat {
  screen?: string;
  together?: Together;
  questions: Item[];
}

export type ItemFile = (Asking & Partial<FactDefinition> & { questions?: ItemFile[] }) | Group<ItemFile>;

const itemsSchema: v.GenericSchema<ItemFile[]> = v.array(
  v.lazy((input) =>
    typeof input === 'object' && input !== null && 'id' in input
      ? v.strictObject({
          ...v.partial(factSchema).entries,
          ...askingSchema.entries,
          questions: v.optional(itemsSchema),
        })
      : v.strictObject({
          ...repeatEntries,
          screen: v.optional(v.string()),
          together: v.optional(togetherSchema),
          questions: itemsSchema,
        }),
  ),
);

export const sectionFileSchema = v.strictObject({
  ...repeatEntries,
  id: v.string(),
  title: v.optional(v.string()),
  order: v.optional(v.number()),
  chapter: v.optional(v.picklist(CHAPTERS)),
  rules: rulesSchema,
  questions: itemsSchema,
});
export type SectionFile = v.InferOutput<typeof sectionFileSchema>;

/** A paper or proof that an application needs. */
export const neededSchema = v.strictObject({ ...repeatEntries, id: v.string() });
export type Needed = v.InferOutput<typeof neededSchema>;

/** People who are listed but whom the application does not cover. The first that fits a person says why. */
const leftOutSchema = v.strictObject({
  ...neededSchema.entries,
  /** The application that could cover them. */
  templateId: v.optional(v.string()),
  /** The same applicant would make it. Otherwise it is someone else's, and begins a household of its own. */
  sameApplicant: v.optional(v.literal(true)),
});
export type LeftOut = v.InferOutput<typeof leftOutSchema>;

export const templateFileSchema = v.strictObject({
  id: v.string(),
  benefit: v.optional(v.picklist(BENEFITS)),
  title: v.optional(v.string()),
  issuer: v.optional(v.string()),
  sourceId: v.optional(v.string()),
  version: v.number(),
  rules: rulesSchema,
  library: v.optional(v.array(v.string())),
  /** Named conditions by which forms that share their sections differ. */
  conditions: v.optional(v.record(v.string(), conditionsSchema)),
  sections: v.array(v.union([v.string(), sectionFileSchema])),
  papers: v.optional(v.array(v.union([v.string(), neededSchema]))),
  proofs: v.optional(v.array(v.string())),
  leftOut: v.optional(v.array(leftOutSchema)),
  edition: v.optional(v.string()),
  checkedOn: v.optional(v.string()),
  onlineSourceId: v.optional(v.string()),
  /** The question that asks when the award to be renewed ends. */
  asksAwardEndIn: v.optional(v.string()),
  handIn: v.optional(v.array(handInSchema)),
  letter: v.optional(letterRulesSchema),
  informalLetter: v.optional(v.string()),
  outcomes: v.optional(
    v.array(
      v.strictObject({
        id: v.string(),
        showIf: v.optional(conditionsSchema),
        templateId: v.optional(v.string()),
        sourceId: v.optional(v.string()),
      }),
    ),
  ),
});
export type TemplateFile = v.InferOutput<typeof templateFileSchema>;

/** A library fact together with what its template adds. */
export interface Question extends Asking, FactDefinition {
  /** Asked for each entry of a list, on the list's own screen. */
  questions?: Item[];
}

export type Item = Question | Group<Item>;

export interface Section extends Omit<SectionFile, 'questions'> {
  questions: Item[];
}

/** A template with its sections and library facts filled in. */
export interface FormTemplate extends Omit<TemplateFile, 'sections' | 'papers'> {
  sections: Section[];
  papers: Paper[];
  amounts: Amounts;
  conditions: Record<string, Condition[]>;
}
