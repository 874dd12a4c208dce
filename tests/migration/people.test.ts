import { expect, test } from 'vitest';
import { migratePeople } from '../../src/storage/content/migrations/people';
import { editDraft } from '../../src/storage/migrations/draftEditor';

/** Takes and gives values by `entry/question`; a waiver stands for its answer. */
function migrate(templateId, given) {
  const answers = Object.entries(given).map(([key, value]) => ({
    entryId: key.split('/')[0] || undefined,
    questionId: key.split('/')[1],
    value,
  }));
  const draft = { id: 'd', templateId, updatedAt: '2027-01-05T10:00:00Z' };
  const after = editDraft({ draft, answers }, [migratePeople]).answers;
  return Object.fromEntries(after.map((one) => [`${one.entryId ?? ''}/${one.questionId}`, one.waiver ?? one.value]));
}

test.each([
  ['ul. Długa 5a, 00-238 Warszawa', ['ul. Długa', '5a', '00-238', 'Warszawa']],
  ['Straße des 17. Juni 3, 10623 Berlin', ['Straße des 17. Juni', '3', '10623', 'Berlin']],
  ['irgendwo bei Izmir', ['irgendwo bei Izmir', undefined, undefined, undefined]],
])('the address line "%s" loses no word', (line, parts) => {
  const after = migrate('kindergeld', { '/otherParents': 'x', 'x/lastKnownAddress': line });
  expect(['Street', 'HouseNumber', 'Postcode', 'City'].map((part) => after[`x/otherHome${part}`])).toEqual(parts);
});

test('a former spouse left for the paper becomes a relative, with the maintenance that he pays', () => {
  const after = migrate('jobcenter-first', {
    'applicant/maritalStatus': 'divorced',
    'applicant/formerSpouse': 'onPaper',
    'applicant/spousalMaintenance': 'money',
    'applicant/spousalMaintenancePaid': '150.00',
  });
  const spouse = after['applicant/formerSpouse'];
  expect(after).toMatchObject({
    '/relatives': spouse,
    [`${spouse}/relation`]: 'formerSpouse',
    [`${spouse}/lastName`]: 'onPaper',
    [`${spouse}/spousalMaintenancePaid`]: '150.00',
  });
});

test('an absent person whom nobody has named yet is asked about, not guessed', () => {
  const after = migrate('jobcenter-first', { '/absentPeople': 'x', 'x/firstName': 'Ali' });
  expect(after).toEqual({ '/relatives': 'x', 'x/firstName': 'Ali' });
});

test('a marriage that was hidden keeps its answers and stays off Anlage 1', () => {
  const after = migrate('grundsicherung', {
    'applicant/maritalStatus': 'single',
    'applicant/sozMarriages': 'x',
    'x/sozExLastName': 'Kern',
  });
  expect(after).toMatchObject({ '/relatives': 'x', 'x/relation': 'other', 'x/lastName': 'Kern' });
});

test('a widow who had not reached her relatives is asked for her husband', () => {
  expect(migrate('grundsicherung', { 'applicant/maritalStatus': 'widowed' })['/relatives']).toBeUndefined();
});
