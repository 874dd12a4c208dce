import { createStore } from 'zustand/vanilla';
import type { FormDraft } from '../interfaces/draft';
import type { AnswerIndex } from '../interfaces/interview';
import type { FileStore, KeyValueStore } from '../interfaces/ports';
import type { Settings } from '../interfaces/settings';
import type { FormTemplate } from '../interfaces/template';
import { createQueue, type InTurn } from '../utils/async/queue';
import { noteDamage } from './damage';
import { StoreRefusal } from './errors';
import { createTables, FORMAT_VERSION, type Damage, type Tables } from './tables';

export interface Device {
  values: KeyValueStore;
  files: FileStore;
  /** In a browser: where format 1 kept its values. */
  formerValues?: KeyValueStore;
  /** In a browser: a store that is written at once, for answers on their way into `values`. */
  journal?: KeyValueStore;
  /** In a browser: keeps other windows out while a task runs. */
  acrossTabs?: InTurn;
  /** In a browser: stores all that a task sets in one transaction. */
  inOneWrite?: InTurn;
}

export interface Setup extends Device {
  defaults: Settings;
  /** The bundled forms, which tell what a draft was when only its answers are left. */
  templates: () => Promise<FormTemplate[]>;
}

export interface UserState {
  settings: Settings;
  drafts: FormDraft[];
  /** The answers of the draft that was last read or saved. */
  open?: { draftId: string; answers: AnswerIndex };
  damage: Damage[];
  /** Set while some drafts have answers that could not be stored yet. */
  unsaved?: { draftIds: string[]; isFull: boolean };
  /** Changes whenever a household's documents may have. */
  documentsRevision: number;
}

/** One window's access to the stores. All work goes through `queued`, one task at a time. */
export class Session {
  readonly state;
  readonly tables: Tables;
  private readonly inTurn = createQueue();
  private generation = 0;

  constructor(readonly setup: Setup) {
    this.state = createStore<UserState>(() => ({
      settings: setup.defaults,
      drafts: [],
      open: undefined,
      damage: [],
      unsaved: undefined,
      documentsRevision: 0,
    }));
    this.tables = this.freshTables();
  }

  /** Drops what is remembered of the stored values. */
  forget(): void {
    Object.assign(this.tables, this.freshTables());
  }

  private freshTables(): Tables {
    const { values, acrossTabs, defaults } = this.setup;
    const onDamage = (key: string, raw: string): Promise<void> => noteDamage(this, key, raw);
    return createTables({ store: values, shared: acrossTabs !== undefined, onDamage }, defaults);
  }

  private run<Result>(task: () => Promise<Result>): Promise<Result> {
    const queuedIn = this.generation;
    return this.inTurn(() => {
      if (queuedIn !== this.generation) throw new StoreRefusal('draftGone');
      return this.setup.acrossTabs?.(task) ?? task();
    });
  }

  queued<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.run(async () => {
      if ((await this.tables.formatVersion.read()) > FORMAT_VERSION) throw new StoreRefusal('newerFormat');
      return task();
    });
  }

  /** Cancels everything that is waiting, then runs a task. */
  instead(task: () => Promise<void>): Promise<void> {
    this.generation++;
    return this.run(task);
  }

  async storedKeys(): Promise<string[]> {
    return (await this.setup.values.keys()).keys;
  }

  /** Brings `state` up to date with the stored drafts. */
  async show(): Promise<void> {
    const drafts = await this.tables.drafts.read();
    const { open, documentsRevision } = this.state.getState();
    const draftId = drafts.find(({ id }) => id === open?.draftId)?.id;
    const answers = draftId && (await this.tables.answers(draftId).read());
    this.state.setState({
      drafts: await this.tables.drafts.read(),
      open: answers ? { draftId, answers } : undefined,
      documentsRevision: documentsRevision + 1,
    });
  }
}
