import { useEffect, useState } from 'react';
import type { HouseholdKnowledge } from '../../interfaces/household';
import { today } from '../../utils/text/format';

/** Undefined until it is read. A failure goes to the error screen, where it can be tried again. */
export function useKnowledge(householdId: string | undefined): HouseholdKnowledge | undefined {
  const [read, setRead] = useState<{ householdId: string; knowledge: HouseholdKnowledge }>();
  useEffect(() => {
    if (householdId === undefined) return;
    import('../../storage/knownFacts')
      .then(({ readKnowledge }) => readKnowledge(householdId, today()))
      .then(
        (knowledge) => setRead({ householdId, knowledge }),
        (error: unknown) =>
          setRead(() => {
            throw error;
          }),
      );
  }, [householdId]);
  return read?.householdId === householdId ? read?.knowledge : undefined;
}
