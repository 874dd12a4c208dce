import { useEffect, useState } from 'react';
import type { KnownFacts } from '../../interfaces/household';
import { today } from '../../utils/text/format';

/** Undefined until it is read. A failure goes to the error screen, where it can be tried again. */
export function useKnownFacts(householdId: string | undefined, withoutDraft?: string): KnownFacts | undefined {
  const [read, setRead] = useState<{ householdId: string; known: KnownFacts }>();
  useEffect(() => {
    if (householdId === undefined) return;
    import('../../storage/knownFacts')
      .then(({ readKnownFacts }) => readKnownFacts(householdId, today(), withoutDraft))
      .then(
        (known) => setRead({ householdId, known }),
        (error: unknown) =>
          setRead(() => {
            throw error;
          }),
      );
  }, [householdId, withoutDraft]);
  return read?.householdId === householdId ? read?.known : undefined;
}
