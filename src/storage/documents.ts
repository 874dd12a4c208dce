import { v4 as uuid } from 'uuid';
import {
  LARGEST_DOCUMENT_MB,
  LARGEST_HOUSEHOLD_MB,
  MAX_HOUSEHOLD_PAGES,
  type DocumentLabel,
  type NewDocument,
  type StoredDocument,
} from '../interfaces/document';
import { StoreRefusal } from './errors';
import type { Session } from './session';
import { documentFileName } from './tables';
import { adding, deleting } from './transit';

const MB = 1_000_000;
const sum = (numbers: number[]): number => numbers.reduce((total, one) => total + one, 0);

/** A package only repeats pages, so it does not count towards their limit. */
export function assertRoomFor(documents: StoredDocument[], morePages: number): void {
  const pages = sum(documents.filter(({ kind }) => kind !== 'package').map((one) => one.pages));
  if (pages + morePages > MAX_HOUSEHOLD_PAGES) throw new StoreRefusal('tooManyPages', MAX_HOUSEHOLD_PAGES);
}

export function assertWithinLimits(documents: StoredDocument[]): void {
  const sizes = documents.map(({ size }) => size / MB);
  if (sizes.some((size) => size > LARGEST_DOCUMENT_MB)) throw new StoreRefusal('documentTooLarge', LARGEST_DOCUMENT_MB);
  assertRoomFor(documents, 0);
  if (sum(sizes) > LARGEST_HOUSEHOLD_MB) throw new StoreRefusal('householdTooLarge', LARGEST_HOUSEHOLD_MB);
}

function describe(householdId: string, { content, id = uuid(), ...label }: NewDocument, order: number): StoredDocument {
  return {
    id,
    ...label,
    householdId,
    order: label.order ?? order,
    pages: label.pages ?? 1,
    createdAt: label.createdAt ?? new Date().toISOString(),
    type: content.type,
    size: content.size,
  };
}

/** The files of the households. Nothing of them is read at the start. */
export function createDocuments(session: Session) {
  const { files } = session.setup;
  const listOf = (householdId: string) => session.tables.documents(householdId);

  async function ownersIn(householdId: string): Promise<(document: Pick<NewDocument, 'draftId'>) => boolean> {
    const drafts = (await session.tables.drafts.read()).filter((draft) => draft.householdId === householdId);
    return ({ draftId }) => drafts.some(({ id }) => !draftId || id === draftId);
  }

  return {
    /** In their `order`. No file is read. */
    list: (householdId: string) =>
      session.queued(async () =>
        (await listOf(householdId).read()).filter(await ownersIn(householdId)).sort((a, b) => a.order - b.order),
      ),

    read: ({ householdId, id, type }: Pick<StoredDocument, 'householdId' | 'id' | 'type'>) =>
      session.queued(async () => {
        const bytes = await files.get(documentFileName(householdId, id));
        if (!bytes) throw new StoreRefusal('documentLost');
        return new Blob([bytes], { type });
      }),

    /** Adds all or none. The documents that they replace, as when a photo is retaken, go in the same step. */
    add: (householdId: string, added: NewDocument[], replacedIds: string[] = []) =>
      session.queued(async () => {
        if (!added.every(await ownersIn(householdId))) throw new StoreRefusal('draftGone');
        const before = await listOf(householdId).read();
        const next = Math.max(-1, ...before.map(({ order }) => order)) + 1;
        const arrivals = added.map((one, n) => ({ ...one, stored: describe(householdId, one, next + n) }));
        const stored = arrivals.map((one) => one.stored);
        if (stored.some(({ id }) => before.some((one) => one.id === id))) throw new Error('A document has this id');
        const after = [...before.filter(({ id }) => !replacedIds.includes(id)), ...stored];
        assertWithinLimits(after);

        const ids = [...stored.map(({ id }) => id), ...replacedIds];
        const transits = ids.map((documentId) => ({ householdId, documentId }));
        await adding(session, transits, async () => {
          for (const { stored, content } of arrivals) {
            await files.set(documentFileName(householdId, stored.id), new Uint8Array(await content.arrayBuffer()));
          }
          await listOf(householdId).write(after);
        });
        return stored;
      }),

    /** Changes the labels of several documents in one step, by id. */
    update: (householdId: string, labels: Record<string, Partial<DocumentLabel>>) =>
      session.queued(async () => {
        const before = await listOf(householdId).read();
        if (before.length > 0) await listOf(householdId).write(before.map((one) => ({ ...one, ...labels[one.id] })));
        await session.show();
      }),

    remove: (householdId: string, ids: string[]) =>
      session.queued(() => {
        const list = listOf(householdId);
        const unlist = async () => list.write((await list.read()).filter(({ id }) => !ids.includes(id)));
        const transits = ids.map((documentId) => ({ householdId, documentId }));
        return deleting(session, transits, unlist, async () => {
          for (const id of ids) await files.remove(documentFileName(householdId, id));
          await unlist();
        });
      }),
  };
}
