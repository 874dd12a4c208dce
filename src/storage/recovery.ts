import type { FormDraft } from '../interfaces/draft';
import { listAnswers } from '../utils/form/answers';
import { noteDamage } from './damage';
import { keepCopy } from './draftList';
import type { Session } from './session';
import { answersKey, draftIdIn } from './tables';

async function rebuild(session: Session, id: string): Promise<FormDraft | undefined> {
  const copy = await session.tables.draftCopy(id).read();
  const answers = listAnswers(await session.tables.answers(id).read());
  if (!copy && answers.length === 0) return undefined;
  const draft = copy ?? (await import('./guessDraft')).guessDraft(id, answers, await session.setup.templates());
  if (!draft) return undefined;
  const isWhole = !session.state.getState().damage.some(({ key }) => key === answersKey(id));
  const last = answers.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt)).at(-1);
  const updatedAt = last?.updatedAt ?? draft.createdAt;
  if (draft.status === 'complete' && isWhole) return { ...draft, updatedAt, progress: 100 };
  return {
    ...draft,
    updatedAt,
    status: 'draft',
    currentQuestionId: last?.questionId ?? null,
    currentEntryId: last?.entryId,
  };
}

/** Puts back into the list each draft whose answers are still there. A list that is lost must not lose them. */
export async function relistLostDrafts(session: Session, keys: string[]): Promise<void> {
  const { tables } = session;
  const listed = await tables.drafts.read();
  const inTransit = await tables.inTransit.read();
  const known = new Set([...listed.map(({ id }) => id), ...inTransit.map(({ draftId }) => draftId)]);
  const rebuilt: FormDraft[] = [];
  for (const id of new Set(keys.map(draftIdIn))) {
    if (!id || known.has(id)) continue;
    const draft = keys.includes(answersKey(id)) && (await rebuild(session, id));
    if (draft) rebuilt.push(draft);
    else if (!keys.includes(answersKey(id)))
      await tables
        .draftCopy(id)
        .remove(keys)
        .catch(() => undefined);
  }
  if (rebuilt.length === 0) return;

  // A full store must not lock the user out.
  await noteDamage(session, 'drafts').catch(() => undefined);
  const drafts = [...listed, ...rebuilt.sort((a, b) => a.createdAt.localeCompare(b.createdAt))];
  await tables.drafts.writeOrHold(drafts);
}

/** Finds answers that are damaged or missing before the user opens them, and renews the draft's copy. */
export async function checkDraft(session: Session, id: string): Promise<void> {
  const { tables } = session;
  const answers = await tables.answers(id).read();
  const draft = (await tables.drafts.read()).find((one) => one.id === id);
  if (!draft) return;
  if (answers.size === 0 && draft.status === 'complete' && !draft.received) await noteDamage(session, answersKey(id));
  else await keepCopy(tables, draft);
}
