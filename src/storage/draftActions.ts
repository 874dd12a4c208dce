import { v4 as uuid } from 'uuid';
import type { Change, FormDraft } from '../interfaces/draft';
import type { Move, Position } from '../interfaces/interview';
import type { FormTemplate } from '../interfaces/template';
import { draftDay } from '../utils/dates/draftDay';
import { applyChanges, listAnswers, onlyRepeat } from '../utils/form/answers';
import { screenAfter } from '../utils/form/navigation';
import { positionOf } from '../utils/form/scope';
import { selectChanged, selectInterview, selectMissing, selectProgress } from '../utils/form/selectors';
import { unknownAnswers } from '../utils/form/templateUpdate';
import { today } from '../utils/text/format';
import { applicantName } from '../utils/text/wording';
import { StoreRefusal } from './errors';
import { packageShelf } from './packageShelf';
import type { UserData } from './userData';

/** A draft without a position opens on its Summary. */
export const at = (position: Position | undefined): Partial<FormDraft> => ({
  currentQuestionId: position?.questionId ?? null,
  currentEntryId: position?.entryId,
});

/**
 * `changes` are answers that the draft starts with, and `extra` further fields of its own.
 * Without a `householdId` among them it begins a new household.
 */
export async function startDraft(
  data: UserData,
  template: FormTemplate,
  title: string,
  changes: Change[] = [],
  extra: Partial<FormDraft> = {},
): Promise<string> {
  const id = extra.id ?? uuid();
  const now = new Date().toISOString();
  const answers = applyChanges(template, new Map(), changes, id);
  const interview = selectInterview(template, answers, today());
  const first = screenAfter(interview, -1);
  const draft: FormDraft = {
    id,
    templateId: template.id,
    templateVersion: template.version,
    title,
    status: 'draft',
    currentQuestionId: null,
    createdAt: now,
    updatedAt: now,
    progress: selectProgress(interview),
    applicantName: applicantName(interview),
    ...at(first && positionOf(first.steps[0])),
    ...extra,
    householdId: extra.householdId ?? id,
  };
  await data.addDrafts([{ draft, answers: listAnswers(answers) }]);
  return id;
}

interface Moving {
  /** Leaves the draft's saved position as it is. */
  keepPosition?: boolean;
  onMoved?: (position: Position) => void;
}

/**
 * Saves changes, and the position that `move` picks. If that fails they are kept, and go with the next save.
 * Only a real change reopens a complete draft: what a birthday or a wrong clock does to it is shown, but never stored.
 */
export function saveAnswers(
  data: UserData,
  draftId: string,
  template: FormTemplate,
  changes: Change[],
  move?: Move,
  { keepPosition = !move, onMoved }: Moving = {},
) {
  return data.unsaved.save(draftId, changes, (allChanges) =>
    data.updateAnswers(draftId, (draft, before) => {
      const all = allChanges(before);
      const answers = selectChanged(template, before, all, draftId);
      const isEdited = answers !== before && !onlyRepeat(before, all);
      const edited: Partial<FormDraft> = isEdited
        ? { status: 'draft', updatedAt: new Date().toISOString() }
        : { status: draft.status };
      const after = { ...draft, ...edited };
      const interview = selectInterview(template, answers, draftDay(after, today()));
      const progress = after.status === 'complete' ? 100 : selectProgress(interview);
      const position = move?.(interview);
      const patch = {
        ...edited,
        progress,
        applicantName: applicantName(interview),
        ...(!keepPosition && at(position)),
      };
      const voidsPackages = isEdited && draft.handInStep !== undefined;
      function onSaved(): void {
        // They bear signatures. What cannot be removed now is never used, and goes when Hand in is opened.
        if (voidsPackages)
          void packageShelf(data, draft, '')
            .discardUnshared()
            .catch(() => undefined);
        if (position) onMoved?.(position);
      }
      return { answers, patch: voidsPackages ? { ...patch, handInStep: undefined } : patch, onSaved };
    }),
  );
}

/** Tries again to store the answers that could not be. `state.unsaved` says whether any are left. */
export async function saveWaiting(data: UserData, templateOf: (id: string) => Promise<FormTemplate>): Promise<void> {
  async function retry(id: string): Promise<void> {
    const [found] = await data.readDrafts((draft) => draft.id === id);
    if (found) await saveAnswers(data, id, await templateOf(found.draft.templateId), []);
    else data.unsaved.drop(({ draftId }) => draftId === id);
  }
  for (const id of data.state.getState().unsaved?.draftIds ?? []) await retry(id).catch(() => undefined);
}

export async function markComplete(data: UserData, draftId: string, template: FormTemplate) {
  if (data.state.getState().unsaved?.draftIds.includes(draftId)) await saveAnswers(data, draftId, template, []);
  return data.updateAnswers(draftId, (_, answers) => {
    if (selectMissing(selectInterview(template, answers, today())).length > 0) throw new StoreRefusal('incomplete');
    return { answers, patch: { status: 'complete', progress: 100, updatedAt: new Date().toISOString() } };
  });
}

/** Stores answers that the user takes from another draft. A complete draft stays so, unless they open a question. */
export async function takeAnswers(data: UserData, draft: FormDraft, template: FormTemplate, changes: Change[]) {
  await saveAnswers(data, draft.id, template, changes);
  const isWhole = selectMissing(selectInterview(template, await data.readAnswers(draft.id), today())).length === 0;
  if (draft.status === 'complete' && isWhole) await markComplete(data, draft.id, template);
}

/** Drops the answers that the newer template has no question for. */
export function acceptTemplateUpdate(data: UserData, draftId: string, template: FormTemplate) {
  return data.updateAnswers(draftId, (draft, before) => {
    const removals = unknownAnswers(template, before).map(({ questionId, entryId }) => ({ questionId, entryId }));
    const answers = applyChanges(template, before, removals, draftId);
    const progress = selectProgress(selectInterview(template, answers, today()));
    return {
      answers,
      patch: { templateVersion: template.version, progress, status: progress < 100 ? 'draft' : draft.status },
    };
  });
}
