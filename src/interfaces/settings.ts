import * as v from 'valibot';
import { documentSchema } from './document';

/** Raised when the notices say something new, so that everyone sees them again. */
export const DISCLAIMER_VERSION = 2;
export const TEXT_SIZES = [100, 125, 150, 200] as const;

export const settingsSchema = v.object({
  disclaimerAcceptedAt: v.nullable(v.string()),
  disclaimerVersion: v.number(),
  translateTarget: v.string(),
  /** The German wording stands under the user's own on the question screens. */
  showGerman: v.optional(v.boolean()),
  voiceEnabled: v.boolean(),
  /** Absent while the app follows the device. */
  language: v.optional(v.string()),
  dictationLanguage: v.optional(v.string(), 'de-DE'),
  voiceNoticeAccepted: v.optional(v.boolean(), false),
  translateNoticeAccepted: v.optional(v.boolean(), false),
  /** Percent. */
  textSize: v.optional(v.number(), 100),
  reduceMotion: v.optional(v.boolean(), false),
  /** When the user last made a backup of everything, or put it off, in a browser that may delete its data. */
  evictionSettledAt: v.optional(v.string()),
  /** Where a photo belongs while the camera is open, in case Android ends the app meanwhile. */
  awaitedPhoto: v.optional(v.pick(documentSchema, ['householdId', 'kind', 'purpose', 'draftId'])),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
