import { expect, test } from 'vitest';
import { migrateHome } from '../../src/storage/content/migrations/home';
import { editDraft } from '../../src/storage/migrations/draftEditor';

/** Answers by `entry/question`, each a value or a whole reply. */
function migrate(given) {
  const answers = Object.entries(given).map(([key, reply]) => ({
    entryId: key.split('/')[0] || undefined,
    questionId: key.split('/')[1],
    ...(typeof reply === 'string' ? { value: reply } : reply),
  }));
  const after = editDraft({ draft: { id: 'd', updatedAt: '2027-01-05T10:00:00Z' }, answers }, [migrateHome]).answers;
  return Object.fromEntries(after.map((answer) => [`${answer.entryId ?? ''}/${answer.questionId}`, answer]));
}

test('"the same fund as me" becomes that fund, also where it is written on the paper', () => {
  const after = migrate({
    'applicant/healthCoverKind': 'statutory',
    'applicant/healthFundName': { value: '', waiver: 'onPaper' },
    'mia/healthCoverKind': 'withApplicant',
  });
  expect(after).toMatchObject({
    'mia/healthCoverKind': { value: 'statutory' },
    'mia/healthFundName': { waiver: 'onPaper' },
  });
});

test('the fund that an uninsured person chose is not taken for their insurer', () => {
  const after = migrate({ 'applicant/healthCoverKind': 'lapsed', 'applicant/healthFundName': 'TK' });
  expect(after['applicant/healthFundName']).toBeUndefined();
  expect(after).toMatchObject({
    'applicant/wantedHealthFund': { value: 'TK' },
    'applicant/lastInsuredStatutory': { value: 'yes' },
  });
});

test('an accident that was never asked about is not denied', () => {
  expect(migrate({ 'applicant/lifeSituation': 'none' })['applicant/needs'].shownOptions).not.toContain('injury');
});

test('a tick that was not offered gives no No', () => {
  const after = migrate({ 'tom/sozHealth': { value: 'none', shownOptions: ['diet'] } });
  expect(Object.keys(after)).toEqual(['tom/needs']);
});

test('a disability card whose mark is still open stays an open question', () => {
  const after = migrate({ 'applicant/sozHealth': 'disabilityCard' });
  expect(after['applicant/needs'].value).toBe('disability');
  expect(after['applicant/disabilityPapers'].shownOptions).not.toContain('cardG');
});

test.each([
  ['2024-02', '2024-02-29', 'socialOffice'],
  ['2023-12', '2023-12-31', 'socialOfficeLongAgo'],
])('Sozialhilfe until %s ended on %s and counts as %s', (month, day, tick) => {
  expect(migrate({ 'applicant/sozStatus': 'earlierBenefits', 'applicant/sozEarlierUntil': month })).toMatchObject({
    'applicant/supportUntil': { value: day },
    'applicant/earlierSupport': { value: tick },
  });
});
