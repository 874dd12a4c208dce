import type { FormDraft } from '../../interfaces/draft';
import { catalog } from '../../storage/bundledContent';
import { correspondence } from '../../storage/correspondence';
import type { Applications } from '../../utils/dates/due';
import { useUserState } from '../state/useUserState';

export const applicationsOf = (drafts: readonly FormDraft[]): Applications => ({
  ...correspondence,
  forms: catalog.forms,
  drafts,
});

export const useApplications = (): Applications => applicationsOf(useUserState((state) => state.drafts));
