import type { FormDraft } from '../../interfaces/draft';
import { catalogEntry } from '../state/useTemplate';
import { useUserState } from '../state/useUserState';

/** The drafts that answers can be taken from, last edited first. */
export function useSources(): FormDraft[] {
  return useUserState((state) => state.drafts)
    .filter((draft) => catalogEntry(draft.templateId))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
