import { useEffect, useState } from 'react';
import type { StoredDocument } from '../../interfaces/document';
import { userData } from '../../storage/appData';
import { useUserState } from './useUserState';

/** A household's documents without their content, kept up to date; undefined until read. A failure goes to the error screen. */
export function useDocuments(householdId: string): StoredDocument[] | undefined {
  const revision = useUserState((state) => state.documentsRevision);
  const [listed, setListed] = useState<{ householdId: string; documents: StoredDocument[] }>();
  useEffect(() => {
    let isCurrent = true;
    userData.documents.list(householdId).then(
      (documents) => isCurrent && setListed({ householdId, documents }),
      (error: unknown) =>
        isCurrent &&
        setListed(() => {
          throw error;
        }),
    );
    return () => void (isCurrent = false);
  }, [householdId, revision]);
  return listed?.householdId === householdId ? listed.documents : undefined;
}
