import * as v from 'valibot';
import { answerSchema, type DraftWithAnswers } from '../../interfaces/draft';
import { storedDraftSchema, withHousehold } from '../codecs';
import { FORMAT_VERSION } from '../tables';

export const LARGEST_BACKUP_MB = 20;
export const LARGEST_BACKUP_BYTES = LARGEST_BACKUP_MB * 1_000_000;

/** scrypt with 2^16 takes 64 MB, which a cheap phone can spare. The `age` program's own 2^18 is the most that is opened. */
export const WORK_FACTOR = 16;
const LARGEST_WORK_FACTOR = 18;

const APP = 'antragshilfe';
const AGE_FIRST_LINE = 'age-encryption.org/v1\n';
const AGE_HEADER_BYTES = 150;

export type Problem = 'wrongPassword' | 'damaged' | 'foreign' | 'newer' | 'tooLarge' | 'failed';

/** A problem is a value, because an error loses its class on the way back from the worker. */
export type OrProblem<Result extends object> = Result | Problem;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ app: v.literal(APP), formatVersion: v.number() }),
);

const draftsSchema = v.pipe(
  v.array(v.object({ draft: v.pipe(storedDraftSchema, v.transform(withHousehold)), answers: v.array(answerSchema) })),
  // An id becomes part of an address and of a key.
  v.everyItem(({ draft, answers }) => /^[\w-]{1,64}$/.test(draft.id) && answers.every((a) => a.draftId === draft.id)),
  v.check((drafts) => new Set(drafts.map(({ draft }) => draft.id)).size === drafts.length),
);

export const encodeBackup = (drafts: DraftWithAnswers[]): string =>
  JSON.stringify({ app: APP, formatVersion: FORMAT_VERSION, drafts });

export function decodeBackup(text: string): OrProblem<DraftWithAnswers[]> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return 'foreign';
  if (envelope.output.formatVersion > FORMAT_VERSION) return 'newer';
  const drafts = v.safeParse(draftsSchema, envelope.output.drafts, { abortEarly: true });
  return drafts.success ? drafts.output : 'damaged';
}

/** What is wrong with a file, as far as that shows without the password. Its name and type do not count. */
export async function inspectFile(file: Blob): Promise<Problem | undefined> {
  if (file.size > LARGEST_BACKUP_BYTES) return 'tooLarge';
  const head = await file.slice(0, AGE_HEADER_BYTES).text();
  if (!AGE_FIRST_LINE.startsWith(head.slice(0, AGE_FIRST_LINE.length))) return 'foreign';
  if (file.size <= AGE_HEADER_BYTES) return 'damaged';
  const workFactor = /^-> scrypt \S+ (\d+)\n/.exec(head.slice(AGE_FIRST_LINE.length))?.[1];
  return workFactor && Number(workFactor) <= LARGEST_WORK_FACTOR ? undefined : 'foreign';
}
