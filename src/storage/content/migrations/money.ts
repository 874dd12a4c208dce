import type { Migration } from '../../../interfaces/migration';
import { copyTicks, retire } from './home/ticks';
import { migrateJobcenterMoney } from './money/jobcenter';
import { migrateKinderzuschlagMoney } from './money/kinderzuschlag';
import { migrateRenewalMoney } from './money/renewal';
import { migrateSozialamtAssets } from './money/sozialamtAssets';
import { migrateSozialamtIncome } from './money/sozialamtIncome';

const SOZIALAMT = [migrateSozialamtIncome, migrateSozialamtAssets];

/** In format 1, each office had a model of money of its own. */
const BY_FORM: Partial<Record<string, Migration[]>> = {
  'jobcenter-first': [migrateJobcenterMoney],
  'jobcenter-renewal': [migrateRenewalMoney],
  kinderzuschlag: [migrateKinderzuschlagMoney],
  grundsicherung: SOZIALAMT,
  lebensunterhalt: SOZIALAMT,
};

/** Where a draft goes on that stood at a question which is gone. */
const SUCCESSORS = {
  workKinds: ['renewalIncomeKinds', 'renewalJobs', 'sixMonthIncomeKinds', 'sozIncomes'],
  awaitedMoney: ['claimsOnOthers', 'sozPendingClaims', 'sozOneOffs'],
  expenseKinds: ['insurancesPaid', 'incomeBurdens', 'sixMonthExpenseKinds', 'sozDeductions'],
  expensesChanged: ['renewalExpensesChanged', 'renewalExpenses'],
  ownedAssets: ['sozAssets', 'otherProperties', 'landPlots'],
  gaveAssetsAway: ['sozGifts'],
};

export const migrateMoney: Migration = (draft) => {
  for (const migrate of BY_FORM[draft.templateId] ?? []) migrate(draft);
  copyTicks(draft, 'claimsOnOthers', 'awaitedMoney', { claim: 'claim' });
  for (const [successor, gone] of Object.entries(SUCCESSORS)) for (const id of gone) retire(draft, id, successor);
};
