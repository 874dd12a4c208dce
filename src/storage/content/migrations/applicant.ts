import { APPLICANT } from '../../../interfaces/condition';
import type { Migration } from '../../../interfaces/migration';

export const nameApplicant: Migration = (draft) =>
  draft.nameApplicant(['firstName', 'lastName'].flatMap((id) => draft.value(id, APPLICANT) || []).join(' '));
