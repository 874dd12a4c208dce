import type { DraftWithAnswers, FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import type { Settings } from '../interfaces/settings';
import { createDocuments } from './documents';
import { addToList, MAX_DRAFTS, patchDraft, readWhole } from './draftList';
import { StoreRefusal } from './errors';
import { checkDraft, relistLostDrafts } from './recovery';
import { Session, type Setup } from './session';
import { draftIdIn, FORMAT_VERSION } from './tables';
import { adding, deleting, tidyUp } from './transit';
import { createUnsaved } from './unsaved';
import { upgrade } from './upgrade';

export type { UserState } from './session';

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

const transitOf = ({ id, householdId }: FormDraft) => ({ householdId, draftId: id });

/** All that the user has stored. A promise that resolves means it is written; `state` shows only what is written. */
export function createUserData(setup: Setup) {
  const session = new Session(setup);
  const { state, tables } = session;
  const unsaved = createUnsaved(session);
  const queued = session.queued.bind(session);

  async function findDraft(id: string): Promise<FormDraft> {
    const draft = (await tables.drafts.read()).find((one) => one.id === id);
    if (draft) return draft;
    await session.show();
    throw new StoreRefusal('draftGone');
  }

  async function deleteDrafts(isDeleted: (draft: FormDraft) => boolean): Promise<void> {
    const drafts = await tables.drafts.read();
    const deleted = drafts.filter(isDeleted);
    const others = drafts.filter((draft) => !isDeleted(draft));
    async function makeRoomFirst(): Promise<void> {
      for (const { id } of deleted) await tables.answers(id).remove(await session.storedKeys());
      await tables.drafts.read();
      await tables.drafts.writeOrHold(others);
    }
    await deleting(session, deleted.map(transitOf), () => tables.drafts.write(others), makeRoomFirst);
    unsaved.drop(({ draftId }) => deleted.some(({ id }) => id === draftId));
    await dismissDamage((key) => deleted.some(({ id }) => id === draftIdIn(key))).catch(() => undefined);
  }

  async function dismissDamage(isDismissed: (key: string) => boolean): Promise<void> {
    state.setState(({ damage }) => ({ damage: damage.filter(({ key }) => !isDismissed(key)) }));
    const damage = await tables.damage.read();
    const kept = damage.filter(({ key }) => !isDismissed(key));
    if (kept.length < damage.length)
      await (kept.length > 0 ? tables.damage.write(kept) : tables.damage.remove(['damage']));
  }

  /** Finishes a deletion of all data that was stopped, or failed, between the answers and the documents. */
  async function removeLeftovers(): Promise<void> {
    if ((await session.storedKeys()).length === 0) await setup.files.clear().catch(() => undefined);
  }

  async function noteFormat(): Promise<void> {
    await removeLeftovers();
    await tables.formatVersion.write(FORMAT_VERSION);
  }

  return {
    state,
    unsaved,
    documents: createDocuments(session),

    /** At the start, and again whenever another window has written. */
    load: () =>
      queued(async () => {
        const [found, damage] = await Promise.all([session.storedKeys(), tables.damage.read()]);
        if (damage.length > 0) state.setState({ damage });
        const keys = (await upgrade(session, found)) ? await session.storedKeys() : found;
        const settings = await tables.settings.read();
        await relistLostDrafts(session, keys);
        await tidyUp(session).catch(() => undefined);
        await session.show();
        state.setState({ settings });
      }),

    /** Looks at one draft at a time, so that the user's own work never waits long. */
    async checkDrafts(): Promise<void> {
      for (const { id } of state.getState().drafts) await queued(() => checkDraft(session, id)).catch(() => undefined);
    },

    updateSettings: (patch: Partial<Settings>) =>
      queued(async () => {
        const settings = { ...(await tables.settings.read()), ...patch };
        await noteFormat();
        await tables.settings.write(settings);
        state.setState({ settings });
      }),

    /** Adds all of the drafts or none. Their ids must be new. */
    addDrafts: (added: DraftWithAnswers[]) =>
      queued(async () => {
        const ids = [...(await tables.drafts.read()), ...added.map(({ draft }) => draft)].map(({ id }) => id);
        if (ids.length > MAX_DRAFTS) throw new StoreRefusal('tooManyDrafts', MAX_DRAFTS);
        if (new Set(ids).size < ids.length) throw new Error('A draft has this id');
        await noteFormat();
        const transits = added.map(({ draft }) => transitOf(draft));
        await adding(session, transits, () => addToList(tables, added));
      }),

    /** Its own documents go with it, and with a household's last draft all of that household's. */
    deleteDraft: (id: string) => queued(() => deleteDrafts((draft) => draft.id === id)),

    deleteHousehold: (id: string) => queued(() => deleteDrafts((draft) => draft.householdId === id)),

    readAnswers: (id: string) =>
      queued(async () => {
        await findDraft(id);
        return tables.answers(id).read();
      }),

    /** Some drafts with their answers, all as of one moment. */
    readDrafts: (isWanted: (draft: FormDraft) => boolean) => queued(() => readWhole(tables, isWanted)),

    openDraft: (draftId: string) =>
      queued(async () => {
        await findDraft(draftId);
        const answers = await tables.answers(draftId).read();
        state.setState({ open: { draftId, answers }, drafts: await tables.drafts.read() });
      }),

    updateDraft: (id: string, patch: Partial<FormDraft>) =>
      queued(async () => {
        await findDraft(id);
        state.setState({ drafts: await patchDraft(tables, id, patch) });
      }),

    updateAnswers: (draftId: string, update: DraftUpdate) =>
      queued(async () => {
        const record = tables.answers(draftId);
        // Reading damaged answers reopens their draft, so they come first.
        const before = await record.read();
        const draft = await findDraft(draftId);
        const { answers, patch, onSaved } = update(draft, before);
        async function write(): Promise<FormDraft[]> {
          if (answers !== before) {
            // Stopped halfway, a draft may be reopened for nothing, but never stays complete with changed answers.
            if (draft.status === 'complete') await patchDraft(tables, draftId, { status: 'draft' });
            await record.write(answers);
          }
          return patchDraft(tables, draftId, patch);
        }
        state.setState({ drafts: await (setup.inOneWrite?.(write) ?? write()), open: { draftId, answers } });
        onSaved?.();
      }),

    /** The answers go first. Documents that are left go with `removeLeftovers`. */
    deleteAll: () =>
      session.instead(async () => {
        // Whatever is left of format 1 would come back at the next start.
        const outcomes = await Promise.allSettled([setup.formerValues?.clear(), setup.values.clear()]);
        session.forget();
        if ((await session.storedKeys()).length === 0) {
          unsaved.drop(() => true);
          state.setState(state.getInitialState());
          await Promise.all([setup.files.clear(), setup.journal?.clear()]);
        }
        for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
      }),

    removeLeftovers: () => queued(removeLeftovers),

    dismissDamage: () => queued(() => dismissDamage(() => true)),
  };
}
