import type { Migration } from '../../../../interfaces/migration';

/** Format 1 left Anlage EKS to the user. So it stays, until they choose otherwise in the Summary. */
export const leaveEksToHand: Migration = (draft) => {
  if (!draft.templateId.startsWith('jobcenter-')) return;
  for (const person of draft.holders('workKinds')) {
    if (draft.values('workKinds', person).includes('selfEmployed')) draft.set('eksFilledBy', person, 'hand');
  }
};
