import * as v from 'valibot';
import { conditionsSchema } from './condition';

/** In a template's `handIn`, the first entry whose conditions hold says where and how it is handed in. */
export const handInSchema = v.strictObject({
  showIf: v.optional(conditionsSchema),
  /** An office's id, or a question whose options are such ids. */
  office: v.union([v.string(), v.strictObject({ questionId: v.string() })]),
  procedure: v.string(),
  /** `awardEnd` is the answer to `asksAwardEndIn`, or the month's end once that has passed. */
  lastDay: v.optional(v.picklist(['today', 'monthEnd', 'awardEnd'])),
});
export type HandInRule = v.InferOutput<typeof handInSchema>;

const routeSchema = v.strictObject({
  /** What travels: files, sheets of paper, answers typed into the office's own form, or spoken words. */
  carries: v.picklist(['files', 'mail', 'paper', 'answers', 'speech']),
  /** It begins in the office's portal. */
  online: v.optional(v.boolean()),
});
export type DeliveryRoute = v.InferOutput<typeof routeSchema> & { id: string };

const linesSchema = v.array(v.string());

const officeSchema = v.strictObject({
  name: v.string(),
  /** The first line of the address, until the whole address is known. */
  addressee: v.string(),
  routes: v.array(v.string()),
  address: v.optional(linesSchema),
  /** An area without an address is left to the finder. */
  areas: v.optional(v.array(v.strictObject({ name: v.string(), address: v.optional(linesSchema) }))),
  finder: v.optional(v.strictObject({ url: v.string(), postcodeParameter: v.optional(v.string()) })),
  portalSourceId: v.optional(v.string()),
  /** By route: further texts `routeNotes.<id>`. */
  notes: v.optional(v.record(v.string(), v.array(v.string()))),
});
export type Office = v.InferOutput<typeof officeSchema> & { id: string };

const procedureSchema = v.strictObject({
  /** `ink`: the law asks for writing, so no drawn signature is offered or printed. */
  signature: v.picklist(['drawn', 'ink']),
  /** The routes that the law accepts, safest first. */
  routes: v.array(v.string()),
  /** Texts `routeNotes.<id>` that hold for every route. */
  notes: v.optional(v.array(v.string())),
});

export const officesFileSchema = v.strictObject({
  routes: v.record(v.string(), routeSchema),
  procedures: v.record(v.string(), procedureSchema),
  /** The procedure for proofs that follow an application. */
  laterProcedure: v.string(),
  /** The question that holds the applicant's postcode. */
  postcodeIn: v.string(),
  offices: v.record(v.string(), officeSchema),
});
export type OfficesFile = v.InferOutput<typeof officesFileSchema>;

/** Where and how one draft is handed in. */
export interface Delivery {
  office: Office;
  signature: 'drawn' | 'ink';
  /** Those that both the law and the office accept, safest first. */
  routes: DeliveryRoute[];
  notes: string[];
  lastDay?: HandInRule['lastDay'];
}
