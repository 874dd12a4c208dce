import type { Answer, DraftWithAnswers, FormDraft } from '../interfaces/draft';
import { indexAnswers, listAnswers } from '../utils/form/answers';
import type { StoredRecord } from './records';
import type { Tables } from './tables';

export const MAX_DRAFTS = 250;

export async function replace<Value>(record: StoredRecord<Value>, value: Value): Promise<void> {
  await record.read();
  await record.write(value);
}

export async function readWhole(tables: Tables, isWanted: (draft: FormDraft) => boolean): Promise<DraftWithAnswers[]> {
  const answers = new Map<string, Answer[]>();
  for (const { id } of (await tables.drafts.read()).filter(isWanted)) {
    answers.set(id, listAnswers(await tables.answers(id).read()));
  }
  // Reading damaged answers reopens their draft, so the list is read again.
  const drafts = (await tables.drafts.read()).filter(({ id }) => answers.has(id));
  return drafts.map((draft) => ({ draft, answers: answers.get(draft.id) ?? [] }));
}

/** The copy leaves out what changes with every screen, so that most saves need not write it. */
export const keepCopy = (tables: Tables, draft: FormDraft): Promise<void> =>
  replace(tables.draftCopy(draft.id), {
    ...draft,
    currentQuestionId: null,
    currentEntryId: undefined,
    progress: undefined,
    updatedAt: draft.createdAt,
  });

export async function patchDraft(tables: Tables, id: string, patch: Partial<FormDraft>): Promise<FormDraft[]> {
  const drafts = (await tables.drafts.read()).map((draft) => (draft.id === id ? { ...draft, ...patch } : draft));
  const patched = drafts.find((draft) => draft.id === id);
  if (!patched) return drafts;
  await keepCopy(tables, patched);
  await tables.drafts.write(drafts);
  return drafts;
}

/** The write to the list comes last and decides, so a stop leaves all of the drafts or none. */
export async function addToList(tables: Tables, added: DraftWithAnswers[]): Promise<void> {
  const drafts = [...(await tables.drafts.read()), ...added.map(({ draft }) => draft)];
  for (const { draft, answers } of added) {
    await keepCopy(tables, draft);
    await replace(tables.answers(draft.id), indexAnswers(answers));
  }
  await tables.drafts.write(drafts);
}
