import { createStore } from 'zustand/vanilla';
import type { DraftWithAnswers, FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import type { KeyValueStore } from '../interfaces/ports';
import type { Settings } from '../interfaces/settings';
import { indexAnswers } from '../utils/form/answers';
import { Refusal } from './errors';
import { SET_ASIDE, type Damage } from './records';
import { answersKey, createTables, FORMAT_VERSION } from './tables';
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
) => { answers: AnswerIndex; patch: Partial<FormDraft> };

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

  const reading: Exclusively = (task) =>
    queue.run(async () => {
      if ((await tables.formatVersion.read()) > FORMAT_VERSION) throw new Refusal('newerFormat');
      return task();
    });

  const writing: Exclusively = (task) =>
    reading(async () => {
      await tables.formatVersion.write(FORMAT_VERSION);
      return task();
    });

  async function findDraft(id: string): Promise<FormDraft> {
    const drafts = await tables.drafts.read();
    const draft = drafts.find((one) => one.id === id);
    if (draft) return draft;
    state.setState({ drafts });
    throw new Refusal('draftGone');
  }

  async function patchDraft(id: string, patch: Partial<FormDraft>): Promise<FormDraft[]> {
    const drafts = (await tables.drafts.read()).map((draft) => (draft.id === id ? { ...draft, ...patch } : draft));
    await tables.drafts.write(drafts);
    return drafts;
  }

  async function sweep(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const listed = new Set((await tables.drafts.read()).map(({ id }) => id));
    const { keys } = await store.keys();
    for (const key of ids.filter((id) => !listed.has(id)).map(answersKey)) {
      const own = keys.filter((other) => other === key || other.startsWith(`${SET_ASIDE}${key}:`));
      for (const gone of own) await store.remove({ key: gone });
    }
    await store.remove({ key: 'inTransit' });
    tables = freshTables();
  }

  /** Changes which drafts exist. Stopped at any write, it leaves each of them whole or gone. */
  async function changeList(ids: string[], change: () => Promise<FormDraft[]>): Promise<void> {
    const inTransit = [...(await tables.inTransit.read()), ...ids];
    try {
      await tables.inTransit.write(inTransit);
      const drafts = await change();
      await tables.drafts.write(drafts);
      state.setState({ drafts, open: undefined });
    } finally {
      // What cannot be removed now is removed at the next start.
      await sweep(inTransit).catch(() => undefined);
    }
  }

  return {
    state,

    load: () =>
      reading(async () => {
        const [settings, drafts, inTransit] = await Promise.all([
          tables.settings.read(),
          tables.drafts.read(),
          tables.inTransit.read(),
        ]);
        await sweep(inTransit).catch(() => undefined);
        state.setState({ settings, drafts });
      }),

    updateSettings: (patch: Partial<Settings>) =>
      writing(async () => {
        const settings = { ...(await tables.settings.read()), ...patch };
        await tables.settings.write(settings);
        state.setState({ settings });
      }),

    /** Adds all of the drafts or none. Their ids must be new. */
    addDrafts: (added: DraftWithAnswers[]) =>
      writing(async () => {
        const drafts = await tables.drafts.read();
        if (drafts.length + added.length > MAX_DRAFTS) throw new Refusal('tooManyDrafts');
        const ids = added.map(({ draft }) => draft.id);
        if (drafts.some(({ id }) => ids.includes(id))) throw new Error('A draft with this id exists');
        await changeList(ids, async () => {
          for (const { draft, answers } of added) await tables.answers(draft.id).write(indexAnswers(answers));
          return [...drafts, ...added.map(({ draft }) => draft)];
        });
      }),

    deleteDraft: (id: string) =>
      writing(async () => {
        const drafts = await tables.drafts.read();
        const remove = () => changeList([id], () => Promise.resolve(drafts.filter((draft) => draft.id !== id)));
        // A full store has no room even to note the deletion, so the answers make room first.
        await remove().catch(async () => {
          await store.remove({ key: answersKey(id) });
          tables = freshTables();
          await remove();
        });
      }),

    readAnswers: (id: string) =>
      reading(async () => {
        await findDraft(id);
        return tables.answers(id).read();
      }),

    openDraft: (draftId: string) =>
      reading(async () => {
        await findDraft(draftId);
        state.setState({
          open: { draftId, answers: await tables.answers(draftId).read() },
          drafts: await tables.drafts.read(),
        });
      }),

    updateDraft: (id: string, patch: Partial<FormDraft>) =>
      writing(async () => {
        await findDraft(id);
        state.setState({ drafts: await patchDraft(id, patch) });
      }),

    updateAnswers: (draftId: string, update: DraftUpdate) =>
      writing(async () => {
        const draft = await findDraft(draftId);
        const record = tables.answers(draftId);
        const before = await record.read();
        const { answers, patch } = update(draft, before);
        if (answers !== before) {
          // Stopped halfway, a draft may be reopened for nothing, but never stays complete with changed answers.
          if (draft.status === 'complete') await patchDraft(draftId, { status: 'draft' });
          await record.write(answers);
        }
        state.setState({ drafts: await patchDraft(draftId, patch), open: { draftId, answers } });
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
