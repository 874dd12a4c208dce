import type { DatedReply, DraftEditor, Migration } from '../../../../interfaces/migration';
import { splitValues } from '../../../../utils/form/items';
import { dealOut, everyone, tickOwners } from './owners';
import { incomeKindsBut, renameAll, tick, WORK_KINDS } from './ticks';

const INCOME = {
  housingBenefit: 'wohngeld',
  socialAssistance: 'sozialhilfe',
  childBenefit: 'kindergeld',
  childSupplement: 'kinderzuschlag',
  parentalAllowance: 'parental',
};
const BUSINESSES: Partial<Record<string, string>> = { trade: 'trade', farming: 'farming', selfEmployed: 'freelance' };

const EXPENSES = { pension: 'statePension', oldAgeSavings: 'riester', unemployment: 'unemploymentInsurance' };
const TRAVEL = ['transit', 'car', 'microCar', 'motorbike', 'moped', 'otherTravel'];
const EXPENSE_KINDS = [
  ...['equipment', 'union', 'secondHome', 'liability', 'contents', 'carInsurance', 'funeral', 'life', 'accident'],
  ...['riester', 'health', 'care', 'statePension', 'unemploymentInsurance', 'incomeTax', 'churchTax'],
];

/** The kinds of a list's entries as ticks. They settle the rest only if every entry has its kind. */
function kindsOf(draft: DraftEditor, questionId: string, entries: string[], all: string[], from: DatedReply) {
  const ticked = entries.flatMap((entry) => draft.value(questionId, entry) ?? []);
  return { ticked, settled: ticked.length === entries.length ? all : [], from };
}

/** Wages and profits were kinds of income. They become jobs and businesses. */
function migrateIncome(draft: DraftEditor, person: string): void {
  const from = draft.take('sozIncomes', person);
  if (!from) return;
  const work: string[] = [];
  for (const entry of splitValues(from.value)) {
    const kind = draft.value('incomeKind', entry) ?? '';
    const isJob = kind === 'employment';
    draft.add(isJob ? 'currentJobs' : BUSINESSES[kind] ? 'businesses' : 'incomes', person, entry);
    if (!isJob && !BUSINESSES[kind]) continue;
    work.push(isJob ? 'employed' : 'selfEmployed');
    draft.take('incomeKind', entry);
    draft.set('businessKind', entry, BUSINESSES[kind]);
    if (isJob) draft.set('employerName', entry, draft.take('incomePayer', entry));
  }
  const income = kindsOf(draft, 'incomeKind', draft.values('incomes', person), incomeKindsBut('other'), from);
  tick(draft, 'incomeSources', person, income);
  tick(draft, 'workKinds', person, { ticked: work, settled: income.settled.length > 0 ? WORK_KINDS : [], from });
}

/** Travel costs go to the person's jobs: one job for each distance, and to the last job what is left. */
function migrateTravel(draft: DraftEditor, jobs: string[], costs: string[]): void {
  const kilometres = (cost: string) => draft.value('sozCommuteKm', cost);
  const distances = [...new Set(costs.map(kilometres))].sort((a, b) => Number(a ?? 0) - Number(b ?? 0));
  for (const job of jobs) draft.set('hasCommuteCosts', job, 'no');
  if (costs.length > 0 && (jobs.length > 1 || distances.length > 1)) {
    draft.assume(['hasCommuteCosts', 'commuteKilometres', 'commuteCosts'], jobs);
  }
  distances.forEach((distance, index) => {
    const job = jobs[Math.min(index, jobs.length - 1)];
    const own = costs.filter((cost) => kilometres(cost) === distance);
    if (!job) return;
    draft.set('hasCommuteCosts', job, 'yes');
    draft.set('commuteKilometres', job, distance);
    draft.add('commuteCosts', job, ...own);
  });
  for (const cost of costs) draft.set('commuteCostKind', cost, draft.take('expenseKind', cost));
}

function migrateExpenses(draft: DraftEditor, person: string): void {
  const from = draft.take('sozDeductions', person);
  if (!from) return;
  const entries = splitValues(from.value);
  const travel = entries.filter((entry) => TRAVEL.includes(draft.value('expenseKind', entry) ?? ''));
  const others = entries.filter((entry) => !travel.includes(entry));
  migrateTravel(draft, [...draft.values('currentJobs', person), ...draft.values('businesses', person)], travel);
  if (others.length > 0) draft.set('expenses', person, others);
  tick(draft, 'expenseKinds', person, kindsOf(draft, 'expenseKind', others, EXPENSE_KINDS, from));
}

export const migrateSozialamtIncome: Migration = (draft) => {
  draft.rename('sozIncomeKind', 'incomeKind', INCOME);
  draft.rename('sozDeductionKind', 'expenseKind', EXPENSES);
  renameAll(draft, {
    sozIncomePayer: 'incomePayer',
    sozIncomeReference: 'incomeReference',
    sozIncomeAmount: 'incomeNet',
    sozIncomePeriod: 'incomePeriod',
    sozWorkActivity: 'workActivity',
    sozDeductionAmount: 'expenseAmount',
    sozAgencyBenefits: 'agencyBenefits',
    sozOtherTravel: 'commuteCostReason',
    sozClaimKind: 'claimKind',
    sozClaimDate: 'claimDate',
    sozClaimOffice: 'claimOffice',
    sozOneOffKind: 'oneOffKind',
    sozOneOffMonth: 'oneOffMonth',
    sozOneOffAmount: 'oneOffAmount',
  });
  for (const person of everyone(draft)) {
    migrateIncome(draft, person);
    migrateExpenses(draft, person);
  }
  for (const cost of draft.holders('sozCommuteKm')) draft.take('sozCommuteKm', cost);

  const by = 'sozWho';
  tickOwners(draft, 'awaitedMoney', 'applied', dealOut(draft, { list: 'sozPendingClaims', by, to: 'pendingClaims' }));
  tickOwners(draft, 'awaitedMoney', 'oneOff', dealOut(draft, { list: 'sozOneOffs', by, to: 'oneOffs' }));
};
