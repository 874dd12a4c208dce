import { ignoreIfFull } from './errors';
import type { Session } from './session';
import { documentFileName, type Transit } from './tables';

// Adding and deleting take several writes, of which the one to the list decides. What is in transit is noted first,
// so that a stop leaves each draft and each document whole or gone.

async function removeDocuments(session: Session, householdId: string, transits: Transit[], keys: string[]) {
  const { tables, setup } = session;
  const list = tables.documents(householdId);
  const draftIds = (await tables.drafts.read()).filter((one) => one.householdId === householdId).map(({ id }) => id);
  if (draftIds.length === 0) {
    const hasFiles = transits.some(({ documentId }) => documentId) || keys.some((key) => isListOf(householdId, key));
    const names = hasFiles ? await setup.files.keys() : [];
    for (const name of names) if (name.startsWith(documentFileName(householdId, ''))) await setup.files.remove(name);
    return list.remove(keys);
  }
  const listed = await list.read();
  const kept = listed.filter(({ draftId }) => !draftId || draftIds.includes(draftId));
  for (const id of new Set([...listed.map((one) => one.id), ...transits.map((one) => one.documentId)])) {
    if (id && !kept.some((one) => one.id === id)) await setup.files.remove(documentFileName(householdId, id));
  }
  // Also where nothing has changed, since the list's copy must not name a file that has gone.
  if (keys.some((key) => isListOf(householdId, key))) await list.write(kept).catch(ignoreIfFull);
}

const isListOf = (householdId: string, key: string): boolean =>
  key.startsWith('documents') && key.endsWith(`:${householdId}`);

/** Finishes or undoes whatever adding or deleting was left halfway. */
export async function tidyUp(session: Session, unnoted: Transit[] = []): Promise<void> {
  const { tables } = session;
  const transits = [...(await tables.inTransit.read()), ...unnoted];
  if (transits.length === 0) return;

  const keys = await session.storedKeys();
  const listed = new Set((await tables.drafts.read()).map(({ id }) => id));
  for (const { draftId } of transits) {
    if (!draftId || listed.has(draftId)) continue;
    await tables.answers(draftId).remove(keys);
    await tables.draftCopy(draftId).remove(keys);
  }
  for (const householdId of new Set(transits.map((one) => one.householdId))) {
    const own = transits.filter((one) => one.householdId === householdId);
    await removeDocuments(session, householdId, own, keys);
  }
  await tables.inTransit.remove(keys);
}

async function note({ tables }: Session, transits: Transit[]): Promise<void> {
  await tables.inTransit.write([...(await tables.inTransit.read()), ...transits]);
}

export async function adding(session: Session, transits: Transit[], add: () => Promise<void>): Promise<void> {
  // What is added may have the id of something that is only half deleted.
  await tidyUp(session);
  await note(session, transits);
  try {
    await add();
  } finally {
    // What cannot be tidied now is tidied at the next start.
    await tidyUp(session).catch(() => undefined);
    await session.show();
  }
}

/** Needs no free room, since deleting is the way out of a full store. */
export async function deleting(
  session: Session,
  transits: Transit[],
  unlist: () => Promise<void>,
  unlistWhenFull: () => Promise<void>,
): Promise<void> {
  await note(session, transits).catch(ignoreIfFull);
  try {
    await unlist().catch(async (error: unknown) => {
      ignoreIfFull(error);
      // A full store may refuse even a shorter list.
      await unlistWhenFull();
    });
    await tidyUp(session, transits);
  } finally {
    await session.show();
  }
}
