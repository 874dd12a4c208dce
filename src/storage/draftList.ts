import type { DraftWithAnswers } from '../interfaces/draft';
import type { KeyValueStore } from '../interfaces/ports';
import { indexAnswers } from '../utils/form/answers';
import { isStoreFull } from './errors';
import type { Tables } from './tables';

// Adding and deleting take several writes. The one to the draft list decides, so a stop leaves each draft whole or gone.

async function noteInTransit(tables: Tables, ids: string[]): Promise<void> {
  await tables.inTransit.write([...new Set([...(await tables.inTransit.read()), ...ids])]);
}

/** Finishes or undoes whatever adding or deleting was left halfway, and brings the list's copy up to date. */
export async function tidyUp(store: KeyValueStore, tables: Tables, alsoInTransit: string[] = []): Promise<void> {
  const inTransit = [...(await tables.inTransit.read()), ...alsoInTransit];
  const drafts = await tables.drafts.read();
  if (inTransit.length === 0) return drafts.length > 0 ? tables.drafts.write(drafts) : undefined;

  const { keys } = await store.keys();
  const listed = new Set(drafts.map(({ id }) => id));
  // The copy must not name a draft whose answers are about to go.
  await tables.drafts.write(drafts).catch(ignoreIfFull);
  for (const id of new Set(inTransit)) if (!listed.has(id)) await tables.answers(id).remove(keys);
  await tables.inTransit.remove(keys);
}

function ignoreIfFull(error: unknown): void {
  if (!isStoreFull(error)) throw error;
}

export async function addToList(tables: Tables, added: DraftWithAnswers[]): Promise<void> {
  const drafts = [...(await tables.drafts.read()), ...added.map(({ draft }) => draft)];
  if (new Set(drafts.map(({ id }) => id)).size < drafts.length) throw new Error('A draft with this id exists');
  await noteInTransit(
    tables,
    added.map(({ draft }) => draft.id),
  );
  for (const { draft, answers } of added) {
    const record = tables.answers(draft.id);
    await record.read();
    await record.write(indexAnswers(answers));
  }
  await tables.drafts.write(drafts);
}

/** Needs no free room, since deleting is the way out of a full store. */
export async function removeFromList(store: KeyValueStore, tables: Tables, id: string): Promise<void> {
  const others = (await tables.drafts.read()).filter((draft) => draft.id !== id);
  await noteInTransit(tables, [id]).catch(ignoreIfFull);
  try {
    await tables.drafts.write(others);
  } catch (error) {
    ignoreIfFull(error);
    // A shorter list fails to fit only when it is damaged or lacks its copy. Then the answers make room first.
    await tables.answers(id).remove((await store.keys()).keys);
    await tables.drafts.write(others);
  }
}
