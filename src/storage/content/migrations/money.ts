import type { Migration } from '../../../interfaces/migration';

const RENAMED: Record<string, string> = {};

export const migrateMoney: Migration = (draft) => {
  for (const [from, to] of Object.entries(RENAMED)) draft.rename(from, to);
};
