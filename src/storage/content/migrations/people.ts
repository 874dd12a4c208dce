import type { Migration } from '../../../interfaces/migration';
import { migrateLand } from './people/land';
import { migrateRelatives } from './people/relatives';
import { RENAMED_PEOPLE_FACTS, RENAMED_PROOFS } from './people/renamed';
import { migrateTicks } from './people/ticks';

export const migratePeople: Migration = (draft) => {
  for (const [from, to] of Object.entries(RENAMED_PEOPLE_FACTS)) draft.rename(from, to);
  draft.renameProofs((key) => key.replace(/^[^:]+/, (id) => RENAMED_PROOFS[id] ?? id));
  migrateRelatives(draft);
  migrateTicks(draft);
  migrateLand(draft);
};
