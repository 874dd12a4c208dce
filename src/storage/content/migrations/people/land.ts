import type { Migration } from '../../../../interfaces/migration';

/** Format 1 knew only Berlin's forms. Whoever named their district there lives in Berlin, also without a postcode. */
export const migrateLand: Migration = (draft) => {
  const district = draft.get('berlinDistrict');
  if (district?.value) draft.set('federalState', '', { value: 'berlin', updatedAt: district.updatedAt });
};
