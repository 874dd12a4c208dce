import type { DraftWithAnswers, FormDraft } from '../../interfaces/draft';
import type { UserData } from '../userData';
import type { Backup, DocumentWithContent } from './format';

/** What an import does with one draft of the file: add it, skip it, or add it beside a different one with its id. */
export interface ImportedDraft extends DraftWithAnswers {
  fate: 'new' | 'same' | 'copy';
  /** The draft on the device that is the same. */
  twinId?: string;
}

export interface ImportPlan {
  arrivals: ImportedDraft[];
  /** Those that are not on the device yet. */
  documents: DocumentWithContent[];
}

/** These make no other draft. Any other field does, also one that is added later. */
const INCIDENTAL = new Set<string>([
  'id',
  'householdId',
  'title',
  'status',
  'progress',
  'currentQuestionId',
  'currentEntryId',
  'createdAt',
  'updatedAt',
  'applicantName',
  'reviewed',
  'declined',
  'remind',
  'settledEnd',
  'settledDue',
  'gotAnswer',
] satisfies (keyof FormDraft)[]);

function substanceOf({ draft, answers }: DraftWithAnswers): string {
  const recorded = Object.entries<unknown>(draft)
    .filter(([field, value]) => !INCIDENTAL.has(field) && value !== undefined && JSON.stringify(value) !== '[]')
    .map(([field, value]) =>
      JSON.stringify([field, Array.isArray(value) ? value.map(inOrder).sort() : inOrder(value)]),
    );
  const bookkeeping = { id: undefined, draftId: undefined, updatedAt: undefined, takenOver: undefined };
  const replies = answers.map((answer) => inOrder({ ...answer, ...bookkeeping }));
  return [...recorded, ...replies].sort().join();
}

/** JSON that does not depend on the order of an object's keys. */
const inOrder = (value: unknown): string =>
  JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part) ? Object.fromEntries(Object.entries(part).sort()) : part,
  );

export async function planImport(data: UserData, { drafts, documents }: Backup): Promise<ImportPlan> {
  const ids = new Set(drafts.map(({ draft }) => draft.id));
  // A copy keeps its time of creation, by which a second import of the same file finds it.
  const times = new Set(drafts.map(({ draft }) => draft.createdAt));
  const here = await data.readDrafts(({ id, createdAt }) => ids.has(id) || times.has(createdAt));
  const namesake = (id: string) => here.find(({ draft }) => draft.id === id);

  // Two devices that each migrated a household may have named it differently.
  const householdIds = new Map<string, string>();
  for (const { draft } of drafts) {
    const known = namesake(draft.id)?.draft.householdId;
    if (known && !householdIds.has(draft.householdId)) householdIds.set(draft.householdId, known);
  }
  const atHome = <Owned extends { householdId: string }>(one: Owned): Owned => ({
    ...one,
    householdId: householdIds.get(one.householdId) ?? one.householdId,
  });

  const arrivals = drafts.map(({ draft: given, answers }): ImportedDraft => {
    const draft = atHome(given);
    const isRelated = ({ id, householdId, createdAt }: FormDraft) =>
      id === draft.id || (!ids.has(id) && householdId === draft.householdId && createdAt === draft.createdAt);
    const substance = substanceOf({ draft, answers });
    const twin = here.find((other) => isRelated(other.draft) && substanceOf(other) === substance);
    if (twin) return { draft, answers, fate: 'same', twinId: twin.draft.id };
    return { draft, answers, fate: namesake(draft.id) ? 'copy' : 'new' };
  });

  const arriving = documents.map(atHome);
  const lists = [...new Set(arriving.map(({ householdId }) => householdId))].map((id) => data.documents.list(id));
  const storedIds = new Set((await Promise.all(lists)).flat().map(({ id }) => id));
  return { arrivals, documents: arriving.filter(({ id }) => !storedIds.has(id)) };
}
