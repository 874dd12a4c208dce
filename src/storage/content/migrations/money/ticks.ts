import type { DatedReply, DraftEditor } from '../../../../interfaces/migration';
import { splitValues } from '../../../../utils/form/items';
import { addTicks } from '../home/ticks';

export const WORK_KINDS = ['employed', 'selfEmployed', 'volunteer'];
export const WORK_COSTS = ['otherWork', 'equipment', 'union'];

/** The kinds of income that the renewal names without an amount. */
export const UNLISTED_INCOME = ['other', 'letting', 'capital', 'taxRefund', 'platforms', 'privateClaim'];

export const LISTED_INCOME = [
  ...['kindergeld', 'wohngeld', 'parental', 'maintenance', 'maintenanceAdvance', 'kinderzuschlag', 'inKind'],
  ...['pension', 'orphansPension', 'warVictims', 'equalisation'],
  ...['unemployment', 'sickPay', 'transitional', 'shortTime', 'insolvency', 'agency'],
  ...['bafoeg', 'bab', 'trainingAllowance', 'studyGrant', 'sozialhilfe', 'basicSecurity', 'asylum', 'otherState'],
];

export const incomeKindsBut = (...unasked: string[]): string[] =>
  [...LISTED_INCOME, ...UNLISTED_INCOME, 'jobcenter'].filter((kind) => !unasked.includes(kind));

export interface FormerTicks {
  ticked: string[];
  /** The options that the old answers settle. The question is asked again if it offers any other. */
  settled: string[];
  from: DatedReply | undefined;
}

/** Adds to a tick-all answer. */
export function tick(
  draft: DraftEditor,
  questionId: string,
  entryId: string,
  { ticked, settled, from }: FormerTicks,
): void {
  if (ticked.length + settled.length === 0) return;
  addTicks(draft, questionId, entryId, { value: '', updatedAt: from?.updatedAt }, ticked, settled);
}

/** For each old option: the new one that takes its tick, then any others that it covered. */
export type Successors = Record<string, string[]>;

export function translated(from: DatedReply | undefined, successors: Successors): FormerTicks {
  const shown = from ? (from.shownOptions ?? Object.keys(successors)) : [];
  return {
    ticked: splitValues(from?.value).flatMap((option) => successors[option]?.[0] ?? []),
    settled: shown.flatMap((option) => successors[option] ?? []),
    from,
  };
}

export function renameAll(draft: DraftEditor, newIds: Record<string, string>): void {
  for (const [from, to] of Object.entries(newIds)) draft.rename(from, to);
}
