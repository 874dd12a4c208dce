import type { DraftEditor, Migration } from '../../../../interfaces/migration';
import { splitValues } from '../../../../utils/form/items';
import { everyone } from './owners';
import { incomeKindsBut, tick, translated, WORK_COSTS } from './ticks';

const WORK = { wages: ['employed'], selfEmployed: ['selfEmployed'], volunteering: ['volunteer'] };

const INCOME = {
  unemployment: ['unemployment'],
  sickPay: ['sickPay'],
  pension: ['pension'],
  parentalAllowance: ['parental'],
  studentAid: ['studyGrant'],
  otherState: ['otherState'],
  maintenance: ['maintenance'],
  maintenanceAdvance: ['maintenanceAdvance'],
  letting: ['letting'],
  other: ['other'],
};

const EXPENSES = {
  secondHome: ['secondHome'],
  meals: ['meals'],
  otherWork: WORK_COSTS,
  carInsurance: ['carInsurance'],
  riester: ['riester'],
  ownInsurance: ['health', 'care', 'statePension'],
  maintenance: ['maintenance'],
  childcare: ['childcare'],
};

function migrateIncome(draft: DraftEditor, person: string): void {
  const from = draft.take('sixMonthIncomeKinds', person);
  if (!from) return;
  const settled = incomeKindsBut('kindergeld', 'kinderzuschlag', 'wohngeld');
  tick(draft, 'workKinds', person, translated(from, WORK));
  tick(draft, 'incomeSources', person, { ...translated(from, INCOME), settled });

  // One tick stood for four benefits that share a box. Among the past income, it never reaches another application.
  const hadBasicBenefit = splitValues(from.value).includes('basicBenefit');
  draft.set('hadPastIncome', person, { value: hadBasicBenefit ? 'yes' : 'no', updatedAt: from.updatedAt });
  if (!hadBasicBenefit) return;
  draft.set('pastWorkKinds', person, []);
  draft.set('pastIncomeSources', person, ['jobcenter']);
}

/** The way to work was a tick among the expenses. It goes to the person's job, else to their other journeys. */
function migrateExpenses(draft: DraftEditor, person: string): void {
  const from = draft.take('sixMonthExpenseKinds', person);
  tick(draft, 'expenseKinds', person, translated(from, EXPENSES));

  const journey = `${person}-work`;
  const means = translated(from, { tickets: ['transit'], car: ['motor'] }).ticked;
  const isEmployed = draft.values('workKinds', person).includes('employed');
  if (isEmployed) draft.set('currentJobs', person, [journey]);
  if (isEmployed && from) draft.set('hasCommuteCosts', journey, means.length > 0 ? 'yes' : 'no');
  if (from) draft.set('otherCommutes', person, !isEmployed && means.length > 0 ? [journey] : []);
  if (means.length > 0) draft.set('commuteMeans', journey, means);
  draft.set('commuteKilometres', journey, draft.take('driveToWorkKm', person));
  draft.set('commuteDaysPerWeek', journey, draft.take('driveToWorkDays', person));
}

export const migrateKinderzuschlagMoney: Migration = (draft) => {
  for (const person of everyone(draft)) {
    migrateIncome(draft, person);
    migrateExpenses(draft, person);
  }
  draft.rename('childMaintenanceMonthly', 'childMaintenancePaid');
};
