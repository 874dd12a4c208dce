import { v4 as uuid } from 'uuid';
import type { DraftWithAnswers, FormDraft } from '../../interfaces/draft';
import { uniqueTitle } from '../../utils/text/draftTitle';
import type { UserData } from '../userData';

/** What an import does with one draft of the file: add it, skip it, or add it beside a different one with its id. */
export interface Arrival extends DraftWithAnswers {
  fate: 'new' | 'same' | 'copy';
}

/** What was answered and recorded. The title, the place in the form and the times of edits make no other draft. */
function substanceOf({ draft, answers }: DraftWithAnswers): string {
  const { templateId, templateVersion, status, handedInOn, awardEndsOn, tickedProofs = [] } = draft;
  const replies = answers.map(({ entryId, questionId, value, waiver, shownOptions }) =>
    JSON.stringify([entryId, questionId, value, waiver, shownOptions]),
  );
  const recorded = [templateId, templateVersion, status, handedInOn, awardEndsOn, [...tickedProofs].sort()];
  return JSON.stringify(recorded) + replies.sort().join();
}

export async function planImport(data: UserData, incoming: DraftWithAnswers[]): Promise<Arrival[]> {
  const ids = new Set(incoming.map(({ draft }) => draft.id));
  // A copy keeps its time of creation, by which a second import of the same file finds it.
  const times = new Set(incoming.map(({ draft }) => draft.createdAt));
  const here = await data.readDrafts(({ id, createdAt }) => ids.has(id) || times.has(createdAt));
  return incoming.map((one) => {
    const { id, createdAt } = one.draft;
    if (!here.some(({ draft }) => draft.id === id)) return { ...one, fate: 'new' };
    const substance = substanceOf(one);
    const related = here.filter(({ draft }) => draft.id === id || draft.createdAt === createdAt);
    return { ...one, fate: related.some((other) => substanceOf(other) === substance) ? 'same' : 'copy' };
  });
}

function asCopy({ draft, answers }: DraftWithAnswers, title: string): DraftWithAnswers {
  const id = uuid();
  // The draft that is here already has the reminders.
  const copy: FormDraft = { ...draft, id, title, remind: undefined };
  return { draft: copy, answers: answers.map((answer) => ({ ...answer, id: uuid(), draftId: id })) };
}

/** Adds all that is not here yet, or nothing, and gives the number added. No stored draft changes. */
export async function importDrafts(
  data: UserData,
  incoming: DraftWithAnswers[],
  copyTitle: (title: string) => string,
): Promise<number> {
  await data.load();
  const arrivals = (await planImport(data, incoming)).filter(({ fate }) => fate !== 'same');
  const taken = data.state.getState().drafts.map(({ title }) => title);
  const added = arrivals.map(({ fate, draft, answers }) =>
    fate === 'copy'
      ? asCopy({ draft, answers }, uniqueTitle(copyTitle(draft.title), taken))
      : { draft: { ...draft, title: uniqueTitle(draft.title, taken) }, answers },
  );
  await data.addDrafts(added);
  return added.length;
}
