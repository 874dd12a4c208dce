import type { Migration } from '../../../interfaces/migration';
import { migrateHealth } from './home/health';
import { migrateHistory } from './home/history';
import { migrateHousing } from './home/housing';
import { RENAMED_HOME_FACTS } from './home/renamed';

export const migrateHome: Migration = (draft) => {
  for (const [from, to] of Object.entries(RENAMED_HOME_FACTS)) draft.rename(from, to);
  migrateHealth(draft);
  migrateHistory(draft);
  migrateHousing(draft);
};
