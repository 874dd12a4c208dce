import { APPLICANT } from '../../../../interfaces/condition';
import type { DatedReply, DraftEditor, Migration } from '../../../../interfaces/migration';
import { splitValues } from '../../../../utils/form/items';
import { answerOwners, dealOut, everyone, saidTo, tickOwners, unnamed } from './owners';
import { LISTED_INCOME, renameAll, tick, UNLISTED_INCOME } from './ticks';

const by = 'renewalPerson';

const BENEFITS = {
  childBenefit: 'kindergeld',
  childSupplement: 'kinderzuschlag',
  advance: 'maintenanceAdvance',
  housingBenefit: 'wohngeld',
  other: 'otherState',
};

function migrateWork(draft: DraftEditor, kinds: DatedReply | undefined): void {
  const employed = dealOut(draft, { list: 'renewalJobs', by, to: 'currentJobs', gate: [kinds, 'wages'] });
  tickOwners(draft, 'workKinds', 'employed', employed);
  const list = 'renewalVolunteering';
  const volunteers = dealOut(draft, { list, by, to: 'volunteerRoles', gate: [kinds, 'volunteering'] });
  tickOwners(draft, 'workKinds', 'volunteer', volunteers);

  const said = saidTo(kinds, 'selfEmployed');
  const named = splitValues(draft.take('renewalSelfEmployed')?.value).filter((one) => everyone(draft).includes(one));
  const found =
    said && named.length > 0 ? { owners: named, isSettled: true, from: kinds } : unnamed(draft, said, kinds);
  tickOwners(draft, 'workKinds', 'selfEmployed', found);
}

function migrateIncome(draft: DraftEditor, from: DatedReply | undefined): void {
  draft.rename('renewalBenefitKind', 'incomeKind', BENEFITS);
  const { owners, isSettled } = dealOut(draft, {
    list: 'renewalBenefits',
    by,
    to: 'incomes',
    gate: [from, 'benefits'],
  });
  for (const person of everyone(draft)) {
    const isOwner = owners.includes(person);
    const kinds = isOwner ? draft.values('incomes', person).map((entry) => draft.value('incomeKind', entry)) : [];
    const ticked = kinds.flatMap((kind) => kind ?? []);
    const isWhole = isSettled && ticked.length === kinds.length && (!isOwner || ticked.length > 0);
    tick(draft, 'incomeSources', person, { ticked, settled: isWhole ? LISTED_INCOME : [], from });

    // Format 1 did not ask whose the other income is, and the paper does not say it.
    const other = person === APPLICANT && saidTo(from, 'other') ? ['other'] : [];
    tick(draft, 'incomeSources', person, { ticked: other, settled: from ? UNLISTED_INCOME : [], from });
  }
  draft.set('incomeSourceOther', APPLICANT, draft.take('renewalOtherIncome'));
}

export const migrateRenewalMoney: Migration = (draft) => {
  for (const entry of [...draft.values('renewalJobs'), ...draft.values('renewalBenefits')]) {
    draft.set('incomePeriod', entry, 'monthly');
  }
  const kinds = draft.take('renewalIncomeKinds');
  migrateWork(draft, kinds);
  migrateIncome(draft, kinds);

  for (const entry of draft.values('renewalExpenses')) {
    draft.set('expenseChangedOn', entry, draft.take('renewalChangedOn', entry));
  }
  const changed = draft.take('renewalExpensesChanged');
  const spenders = dealOut(draft, { list: 'renewalExpenses', by, to: 'expenseChanges', gate: [changed, 'yes'] });
  answerOwners(draft, 'expensesChanged', spenders);

  renameAll(draft, {
    renewalGrossPay: 'incomeGross',
    renewalVolunteerRole: 'volunteerRole',
    renewalVolunteerPaidOn: 'volunteerPaidOn',
    renewalBenefitName: 'incomeName',
    renewalBenefitPayer: 'incomePayer',
    renewalBenefitAmount: 'incomeNet',
    renewalExpenseKind: 'expenseChangeKind',
    renewalExpenseAmount: 'expenseChangeAmount',
  });
};
