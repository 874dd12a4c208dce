import * as v from 'valibot';
import { documentSchema, type StoredDocument } from '../../interfaces/document';
import { answerSchema, draftSchema, type DraftWithAnswers } from '../../interfaces/draft';
import { withHousehold } from '../codecs';
import { formerDraftSchema } from '../migrations/formerDraft';
import { FORMAT_VERSION } from '../tables';

export const LARGEST_BACKUP_MB = 500;
export const LARGEST_BACKUP_BYTES = LARGEST_BACKUP_MB * 1_000_000;
/** The JSON is read in one piece. 250 drafts of a large family take a third of this. */
export const LARGEST_INDEX_BYTES = 50_000_000;

/** scrypt with 2^16 takes 64 MB, which a cheap phone can spare. The `age` program's own 2^18 is the most that is opened. */
export const WORK_FACTOR = 16;
const LARGEST_WORK_FACTOR = 18;

const APP = 'antragshilfe';
const AGE_FIRST_LINE = 'age-encryption.org/v1\n';
const AGE_HEADER_BYTES = 150;
/** JSON never holds this byte. */
const END_OF_INDEX = 0;

export type Problem = 'wrongPassword' | 'damaged' | 'foreign' | 'newer' | 'tooLarge' | 'tooManyEntries' | 'failed';

/** A problem is a value, because an error loses its class on the way back from the worker. */
export type OrProblem<Result extends object> = Result | Problem;

export interface DocumentWithContent extends StoredDocument {
  content: Blob;
}

export interface Backup {
  drafts: DraftWithAnswers[];
  documents: DocumentWithContent[];
}

export interface OpenedBackup extends Backup {
  formatVersion: number;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ app: v.literal(APP), formatVersion: v.number() }),
);

/** An id becomes part of an address, a key and a file's name. */
const isId = (id: string): boolean => /^[\w-]{1,64}$/.test(id);
const areIds = (ids: string[]): boolean => ids.every(isId) && new Set(ids).size === ids.length;
const isCount = (number: number): boolean => Number.isSafeInteger(number) && number >= 0;

const indexSchema = (formatVersion: number) =>
  v.object({
    drafts: v.array(
      v.object({
        draft: formatVersion < FORMAT_VERSION ? v.pipe(formerDraftSchema, v.transform(withHousehold)) : draftSchema,
        answers: v.array(answerSchema),
      }),
    ),
    documents: v.optional(v.array(documentSchema), []),
  });

function holdsTogether(drafts: DraftWithAnswers[], documents: StoredDocument[]): boolean {
  const hasOwner = ({ householdId, draftId }: StoredDocument) =>
    drafts.some(({ draft }) => draft.householdId === householdId && (draftId ?? draft.id) === draft.id);
  return (
    areIds(drafts.map(({ draft }) => draft.id)) &&
    areIds(documents.map(({ id }) => id)) &&
    drafts.every(({ draft, answers }) => isId(draft.householdId) && answers.every((a) => a.draftId === draft.id)) &&
    documents.every((one) => hasOwner(one) && isCount(one.size) && isCount(one.pages))
  );
}

/** JSON, and behind it the documents' bytes in the order in which it lists them. */
export function encodeBackup({ drafts, documents }: Backup): Blob {
  const listed = documents.map((one) => ({ ...one, size: one.content.size, content: undefined }));
  const index = JSON.stringify({ app: APP, formatVersion: FORMAT_VERSION, drafts, documents: listed });
  const contents = documents.map(({ content }) => content);
  return new Blob(contents.length > 0 ? [index, Uint8Array.of(END_OF_INDEX), ...contents] : [index]);
}

async function indexSize(payload: Blob): Promise<number> {
  const step = 1_000_000;
  for (let start = 0; start < Math.min(payload.size, LARGEST_INDEX_BYTES); start += step) {
    const end = new Uint8Array(await payload.slice(start, start + step).arrayBuffer()).indexOf(END_OF_INDEX);
    if (end >= 0) return start + end;
  }
  return payload.size;
}

/** Whether a payload is one that `decodeBackup` would refuse for its size. */
export const isOversized = async (payload: Blob): Promise<boolean> => (await indexSize(payload)) > LARGEST_INDEX_BYTES;

export async function decodeBackup(payload: Blob): Promise<OrProblem<OpenedBackup>> {
  const size = await indexSize(payload);
  if (size > LARGEST_INDEX_BYTES) return 'foreign';
  const envelope = v.safeParse(envelopeSchema, await payload.slice(0, size).text());
  if (!envelope.success) return 'foreign';
  const { formatVersion } = envelope.output;
  if (formatVersion > FORMAT_VERSION) return 'newer';
  const index = v.safeParse(indexSchema(formatVersion), envelope.output, { abortEarly: true });
  if (!index.success || !holdsTogether(index.output.drafts, index.output.documents)) return 'damaged';

  let end = Math.min(size + 1, payload.size);
  const documents = index.output.documents.map((one) => ({
    ...one,
    content: payload.slice(end, (end += one.size), one.type),
  }));
  return end === payload.size ? { formatVersion, drafts: index.output.drafts, documents } : 'damaged';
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
