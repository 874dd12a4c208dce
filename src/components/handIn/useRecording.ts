import { useState } from 'react';
import type { DeliveryRoute } from '../../interfaces/delivery';
import type { Departure } from '../../interfaces/package';
import type { PackageShelf } from '../../storage/packageShelf';
import { createQueue } from '../../utils/async/queue';
import { departuresIn, unnotedFiles } from '../../utils/handIn/departures';
import { saved } from '../shell/dialogs';
import { useDocuments } from '../state/useDocuments';
import { useUserState } from '../state/useUserState';
import type { Packed } from './usePackage';

export type Recording = ReturnType<typeof useRecording>;

interface Options {
  /** Only proofs are being sent. */
  isLater?: boolean;
  owed?: (went: Departure, route: DeliveryRoute) => string[];
  onNoted?: () => void;
}

/** What has left the app, and how it becomes a record. */
export function useRecording(shelf: PackageShelf, { isLater = false, owed, onNoted }: Options = {}) {
  const { draftId, householdId, answersStamp } = shelf;
  const draft = useUserState(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const documents = useDocuments(householdId);
  // With the storage full, a package leaves all the same. No other may be noted in its place.
  const [unstored, setUnstored] = useState<Departure[]>([]);
  // The undoing of a cancelled share must not overtake the next share, nor a note the share before it.
  const [inTurn] = useState(createQueue);
  const stored = documents && departuresIn(unnotedFiles(documents, draft ?? { id: draftId }));

  function describe(packed: Packed): Departure {
    const { id, output, proofKeys } = packed;
    return { id, output, proofKeys, answersStamp, isLater, inMemory: packed };
  }

  return {
    shelf,
    describe,
    /** The latest first; undefined until read. */
    departures: stored && [...unstored.filter(({ id }) => !stored.some((one) => one.id === id)), ...stored],
    /** The day that the user has already typed into the Summary. */
    notedDay: draft?.sendings?.length ? undefined : draft?.handedInOn,

    /** Called as the package is shared or saved. Returns what to call if it did not leave after all. */
    leave: (packed: Packed) => {
      const departure = { ...describe(packed), leftAt: new Date().toISOString() };
      const marked = inTurn(() => shelf.markLeft(departure)).catch(() => {
        setUnstored((now) => (now.some(({ id }) => id === packed.id) ? now : [departure, ...now]));
        return () => setUnstored((now) => now.filter((one) => one !== departure));
      });
      return () => void inTurn(() => marked.then((undo) => undo())).catch(() => undefined);
    },

    note: async (went: Departure, route: DeliveryRoute, on: string) => {
      await inTurn(() => shelf.note(went, { on, route: route.id, owed: owed?.(went, route) ?? [] }));
      setUnstored([]);
      onNoted?.();
      void saved(shelf.discardAlternatives(went));
    },
  };
}
