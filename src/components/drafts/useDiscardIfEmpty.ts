import { useEffect } from 'react';
import { userData } from '../../storage/appData';

/** Drafts that were started and have not been left yet. Leaving one by any way but Back keeps it. */
export const justStarted = new Set<string>();

async function discardIfEmpty(draftId: string): Promise<void> {
  const { size } = await userData.readAnswers(draftId);
  if (size === 0 && !userData.state.getState().unsaved?.draftIds.includes(draftId)) await userData.deleteDraft(draftId);
}

/** Start and then Back leaves no empty draft behind. */
export function useDiscardIfEmpty(draftId: string): void {
  useEffect(
    () => () => {
      // It waits for the questions, which save what was typed as they go. An empty draft that stays does no harm.
      if (justStarted.delete(draftId)) queueMicrotask(() => void discardIfEmpty(draftId).catch(() => undefined));
    },
    [draftId],
  );
}
