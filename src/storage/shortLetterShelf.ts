import type { FormDraft } from '../interfaces/draft';
import { departuresIn, unnotedFiles } from '../utils/handIn/departures';
import { packageShelf, type PackageShelf } from './packageShelf';
import type { UserData } from './userData';

/**
 * The shelf of a short letter. Its draft is there only while a letter has left the app or is noted; `start` stores it.
 * Its answers never change, so they need no stamp.
 */
export function shortLetterShelf(
  data: UserData,
  { id, householdId }: Pick<FormDraft, 'id' | 'householdId'>,
  start?: () => Promise<unknown>,
): PackageShelf {
  const shelf = packageShelf(data, { id, householdId }, '');
  const draft = () => data.state.getState().drafts.find((one) => one.id === id);

  async function dropIfEmpty(): Promise<void> {
    const stored = draft();
    if (!stored || stored.sendings?.length) return;
    if (departuresIn(unnotedFiles(await data.documents.list(householdId), stored)).length === 0) {
      await data.deleteDraft(id);
    }
  }

  async function withDraft<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!draft()) await start?.();
    return work().finally(dropIfEmpty);
  }

  return {
    ...shelf,
    async markLeft(departure) {
      const undo = await withDraft(() => shelf.markLeft(departure));
      return () => undo().then(dropIfEmpty);
    },
    note: (went, when) => withDraft(() => shelf.note(went, when)),
    discard: (departures) => shelf.discard(departures).then(dropIfEmpty),
    forget: (sendingId) => shelf.forget(sendingId).then(dropIfEmpty),
  };
}
