import { createStore } from 'zustand/vanilla';
import type { DraftWithAnswers, FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import type { KeyValueStore } from '../interfaces/ports';
import type { Settings } from '../interfaces/settings';
import { listAnswers } from '../utils/form/answers';
import { addToList, removeFromList, tidyUp } from './draftList';
import { Refusal } from './errors';
import type { Damage } from './records';
import { createTables, FORMAT_VERSION } from './tables';
import { createWriteQueue, type Exclusively } from './writeQueue';

export const MAX_DRAFTS = 250;

export interface UserState {
  settings: Settings;
  drafts: FormDraft[];
  /** The answers of the draft that was last read or saved. */
  open?: { draftId: string; answers: AnswerIndex };
  damage: Damage[];
}

/** Works out new answers and draft fields from the latest stored ones. */
export type DraftUpdate = (
  draft: FormDraft,
  answers: AnswerIndex,
) => {
  answers: AnswerIndex;
  patch: Partial<FormDraft>;
  /** Runs in the same turn as the change of `state`, so that a screen renders once for both. */
  onSaved?: () => void;
};

export type UserData = ReturnType<typeof createUserData>;

/** All that the user has stored. A promise that resolves means it is written; `state` shows only what is written. */
export function createUserData(store: KeyValueStore, defaults: Settings, acrossTabs?: Exclusively) {
  const blank: UserState = { settings: defaults, drafts: [], open: undefined, damage: [] };
  const state = createStore<UserState>(() => blank);
  const queue = createWriteQueue(acrossTabs ?? ((task) => task()));
  const onDamage = (damage: Damage) => {
    console.warn(`The stored value "${damage.key}" is damaged and was set aside.`);
    state.setState((before) => ({ damage: [...before.damage, damage] }));
  };
  const freshTables = () => createTables({ store, shared: acrossTabs !== undefined, onDamage }, defaults);
  let tables = freshTables();
  let hasStarted = false;

  const queued: Exclusively = (task) =>
    queue.run(async () => {
      if ((await tables.formatVersion.read()) > FORMAT_VERSION) throw new Refusal('newerFormat');
      return task();
    });

  async function showDrafts(): Promise<void> {
    const drafts = await tables.drafts.read();
    const { draftId } = state.getState().open ?? {};
    const isListed = draftId !== undefined && drafts.some(({ id }) => id === draftId);
    state.setState({ drafts, open: isListed ? { draftId, answers: await tables.answers(draftId).read() } : undefined });
  }

  async function findDraft(id: string): Promise<FormDraft> {
    const draft = (await tables.drafts.read()).find((one) => one.id === id);
    if (draft) return draft;
    await showDrafts();
    throw new Refusal('draftGone');
  }

  async function patchDraft(id: string, patch: Partial<FormDraft>): Promise<FormDraft[]> {
    const drafts = (await tables.drafts.read()).map((draft) => (draft.id === id ? { ...draft, ...patch } : draft));
    await tables.drafts.write(drafts);
    return drafts;
  }

  async function changeList(change: Promise<void>, deleted: string[] = []): Promise<void> {
    try {
      await change;
    } finally {
      // What cannot be tidied now is tidied at the next start.
      await tidyUp(store, tables, deleted).catch(() => undefined);
      await showDrafts();
    }
  }

  return {
    state,

    /** At the start, and again whenever another window has written. */
    load: () =>
      queued(async () => {
        const [settings] = await Promise.all([tables.settings.read(), tables.drafts.read(), tables.inTransit.read()]);
        // Another window's writes arrive one by one, and would look like work that was left halfway.
        if (!hasStarted) await tidyUp(store, tables).catch(() => undefined);
        hasStarted = true;
        await showDrafts();
        state.setState({ settings });
      }),

    updateSettings: (patch: Partial<Settings>) =>
      queued(async () => {
        const settings = { ...(await tables.settings.read()), ...patch };
        await tables.formatVersion.write(FORMAT_VERSION);
        await tables.settings.write(settings);
        state.setState({ settings });
      }),

    /** Adds all of the drafts or none. Their ids must be new. */
    addDrafts: (added: DraftWithAnswers[]) =>
      queued(async () => {
        if ((await tables.drafts.read()).length + added.length > MAX_DRAFTS) throw new Refusal('tooManyDrafts');
        await tables.formatVersion.write(FORMAT_VERSION);
        await changeList(addToList(tables, added));
      }),

    deleteDraft: (id: string) => queued(() => changeList(removeFromList(store, tables, id), [id])),

    readAnswers: (id: string) =>
      queued(async () => {
        await findDraft(id);
        return tables.answers(id).read();
      }),

    /** Some drafts with their answers, all as of one moment. */
    readDrafts: (isWanted: (draft: FormDraft) => boolean) =>
      queued(async (): Promise<DraftWithAnswers[]> => {
        const whole: DraftWithAnswers[] = [];
        for (const draft of (await tables.drafts.read()).filter(isWanted)) {
          whole.push({ draft, answers: listAnswers(await tables.answers(draft.id).read()) });
        }
        return whole;
      }),

    openDraft: (draftId: string) =>
      queued(async () => {
        await findDraft(draftId);
        state.setState({
          open: { draftId, answers: await tables.answers(draftId).read() },
          drafts: await tables.drafts.read(),
        });
      }),

    updateDraft: (id: string, patch: Partial<FormDraft>) =>
      queued(async () => {
        await findDraft(id);
        state.setState({ drafts: await patchDraft(id, patch) });
      }),

    updateAnswers: (draftId: string, update: DraftUpdate) =>
      queued(async () => {
        const draft = await findDraft(draftId);
        const record = tables.answers(draftId);
        const before = await record.read();
        const { answers, patch, onSaved } = update(draft, before);
        if (answers !== before) {
          // Stopped halfway, a draft may be reopened for nothing, but never stays complete with changed answers.
          if (draft.status === 'complete') await patchDraft(draftId, { status: 'draft' });
          await record.write(answers);
        }
        state.setState({ drafts: await patchDraft(draftId, patch), open: { draftId, answers } });
        onSaved?.();
      }),

    deleteAll: () =>
      queue.runInstead(async () => {
        try {
          await store.clear();
        } finally {
          tables = freshTables();
        }
        state.setState(blank);
      }),

    dismissDamage: () => state.setState({ damage: [] }),
  };
}
