import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { answerSchema, type Change } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import { singleCodec } from './codecs';
import { isStoreFull, StoreRefusal } from './errors';
import type { Session } from './session';

const { questionId, entryId, id, draftId, updatedAt, ...reply } = answerSchema.entries;
const saveSchema = v.object({
  id,
  draftId,
  updatedAt,
  changes: v.array(v.object({ questionId, entryId, reply: v.optional(v.object(reply)) })),
});
const saveCodec = singleCodec(v.nullable(saveSchema), null);

interface Save extends v.InferOutput<typeof saveSchema> {
  state: 'underWay' | 'failed' | 'fromClosedPage';
}

/** Since a page was closed, another window may have given a later answer. A time in the future is a wrong clock's. */
function stillWanted({ state, changes, updatedAt }: Save, answers: AnswerIndex): Change[] {
  if (state !== 'fromClosedPage') return changes;
  const now = new Date().toISOString();
  return changes.filter(({ entryId = '', questionId }) => {
    const answeredAt = answers.get(entryId)?.get(questionId)?.updatedAt ?? '';
    return answeredAt <= updatedAt || answeredAt > now;
  });
}

/**
 * Holds changed answers from the moment they are given until they are stored, however often that fails.
 * A browser also notes them in its journal, since a page that is being closed gets no time to finish a write.
 */
export function createUnsaved({ state, setup: { journal } }: Session) {
  let saves: Save[] = [];
  const waiting = (draft: string) => saves.filter((save) => save.draftId === draft && save.state !== 'underWay');

  function show(isFull = state.getState().unsaved?.isFull ?? false): void {
    const draftIds = [...new Set(saves.filter((save) => save.state !== 'underWay').map((save) => save.draftId))];
    const unsaved = draftIds.length > 0 ? { draftIds, isFull } : undefined;
    if (JSON.stringify(unsaved) !== JSON.stringify(state.getState().unsaved)) state.setState({ unsaved });
  }

  function drop(isDropped: (save: Save) => boolean): void {
    for (const save of saves.filter(isDropped)) journal?.remove({ key: save.id }).catch(() => undefined);
    saves = saves.filter((save) => !isDropped(save));
    show();
  }

  return {
    drop,

    /** `write` stores what `allChanges` gives: first those that are still waiting, then these. */
    async save(
      draft: string,
      changes: Change[],
      write: (allChanges: (stored: AnswerIndex) => Change[]) => Promise<void>,
    ) {
      const own: Save = { id: uuid(), draftId: draft, updatedAt: new Date().toISOString(), changes, state: 'underWay' };
      if (changes.length > 0) {
        saves.push(own);
        journal?.set({ key: own.id, value: saveCodec.encode(own) }).catch(() => undefined);
      }
      let earlier: Save[] = [];
      try {
        await write((stored) => {
          // A save that is still marked as under way ahead of this one has only just ended.
          const ahead = saves.includes(own) ? saves.slice(0, saves.indexOf(own)) : waiting(draft);
          earlier = ahead.filter((save) => save.draftId === draft);
          return earlier.length > 0 ? [...earlier.flatMap((save) => stillWanted(save, stored)), ...changes] : changes;
        });
        drop((save) => save === own || earlier.includes(save));
      } catch (error) {
        own.state = 'failed';
        if (error instanceof StoreRefusal && error.reason === 'draftGone') drop((save) => save.draftId === draft);
        else show(isStoreFull(error));
        throw error;
      }
    },

    /** Takes over what closed pages have left in the journal. */
    async adopt(): Promise<void> {
      if (!journal) return;
      const found: Save[] = [];
      for (const key of (await journal.keys()).keys) {
        const { value } = saveCodec.decode((await journal.get({ key })).value ?? '');
        if (!value) await journal.remove({ key });
        else if (!saves.some((save) => save.id === key)) found.push({ ...value, state: 'fromClosedPage' });
      }
      saves.unshift(...found.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt)));
      show();
    },
  };
}
