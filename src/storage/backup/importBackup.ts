import { v4 as uuid } from 'uuid';
import type { DraftWithAnswers } from '../../interfaces/draft';
import { uniqueTitle } from '../../utils/text/draftTitle';
import { assertWithinLimits } from '../documents';
import type { UserData } from '../userData';
import type { Backup } from './format';
import { planImport, type ImportedDraft } from './planImport';

function asCopy({ draft, answers }: DraftWithAnswers, id: string): DraftWithAnswers {
  // The draft that is here already has the reminders.
  return {
    draft: { ...draft, id, remind: undefined },
    answers: answers.map((answer) => ({ ...answer, id: uuid(), draftId: id })),
  };
}

const idOnDevice = ({ fate, draft, twinId }: ImportedDraft): string => twinId ?? (fate === 'copy' ? uuid() : draft.id);

/**
 * Adds what is not here yet, and gives the number of drafts added. Nothing stored changes. The drafts come all or none,
 * and then each household's documents likewise, so that importing the file again finishes what a failure has left.
 */
export async function importBackup(
  data: UserData,
  backup: Backup,
  copyTitle: (title: string) => string,
): Promise<number> {
  await data.load();
  const { arrivals, documents } = await planImport(data, backup);
  const households = [...new Set(documents.map(({ householdId }) => householdId))].map((id) => ({
    id,
    own: documents.filter(({ householdId }) => householdId === id),
  }));
  for (const { id, own } of households) assertWithinLimits([...(await data.documents.list(id)), ...own]);

  const ids = new Map(arrivals.map((one) => [one.draft.id, idOnDevice(one)]));
  const titles = data.state.getState().drafts.map(({ title }) => title);
  const added = arrivals
    .filter(({ fate }) => fate !== 'same')
    .map(({ fate, draft, answers }) => {
      const title = uniqueTitle(fate === 'copy' ? copyTitle(draft.title) : draft.title, titles);
      titles.push(title);
      const titled = { draft: { ...draft, title }, answers };
      return fate === 'copy' ? asCopy(titled, ids.get(draft.id) ?? uuid()) : titled;
    });
  if (added.length > 0) await data.addDrafts(added);

  for (const { id, own } of households) {
    await data.documents.add(
      id,
      own.map((one) => (one.draftId ? { ...one, draftId: ids.get(one.draftId) } : one)),
    );
  }
  return added.length;
}
