import { describe, expect, test } from 'vitest';
import catalog from '../../src/storage/content/catalog.json';
import { listAnswers, indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { stepKey } from '../../src/utils/form/scope';
import { newerAnswers } from '../../src/utils/household/newerAnswers';
import { write } from '../letters/support';
import { householdIds, readHousehold, runHousehold, TODAY } from '../support/households';
import { answered } from '../support/templates';

const FAMILY = 'couple-two-children';
const first = await runHousehold(FAMILY, 'jobcenter-first');
const renewal = await runHousehold(FAMILY, 'jobcenter-renewal');
const kindergeld = await runHousehold(FAMILY, 'kindergeld');

/** A run as a draft that was answered at some hour, with `values` in place of the household's. */
function draftOf({ template, index }, hour, values = {}, { today = TODAY, ...fields } = {}) {
  const updatedAt = `${TODAY}T${hour}:00:00.000Z`;
  const answers = listAnswers(answered(template, values, index)).map((answer) => ({ ...answer, updatedAt }));
  const draft = { id: hour, householdId: 'one', status: 'complete', createdAt: updatedAt, updatedAt, ...fields };
  return { draft, interview: evaluate(template, indexAnswers(answers), today) };
}

/** The same answers as if they had been typed anew, so that no entry keeps its id. */
function typedAnew(run) {
  const renamed = (id) => (id !== 'applicant' && run.interview.entries.has(id) ? `${id}Anew` : id);
  const stepOf = ({ entryId, questionId }) =>
    (run.interview.entries.get(entryId) ?? run.interview.root).steps.get(questionId);
  const answers = run.answers.map((answer) => {
    const { entries, question } = stepOf(answer) ?? {};
    const entryId = answer.entryId && renamed(answer.entryId);
    if (!entries && !question?.optionsFrom) return { ...answer, entryId };
    const value = answer.value.split(',').map(renamed).join();
    return { ...answer, entryId, value, shownOptions: answer.shownOptions?.map(renamed) };
  });
  return { ...run, index: indexAnswers(answers) };
}

const named = (own, ...others) =>
  newerAnswers(own, others).map(({ differences }) =>
    Object.fromEntries(differences.map(({ newer }) => [stepKey(newer), newer.value])),
  );

const IBAN = 'DE89370400440532013000';

describe('a draft is told', () => {
  const own = draftOf(first, '10');

  test('of a corrected IBAN, and by which draft', () => {
    const later = draftOf(kindergeld, '11', { iban: IBAN });
    expect(named(own, later)).toEqual([{ '/iban': IBAN }]);
    expect(newerAnswers(own, [later])[0].source).toBe(later.draft);
  });

  test.each([
    ['birthDate', '2017-11-04'],
    ['firstName', 'Mira'],
  ])('of a child’s %s, also where she was typed twice', (questionId, value) => {
    const later = draftOf(typedAnew(kindergeld), '11', { [`miaAnew/${questionId}`]: value });
    expect(named(own, later)).toEqual([{ [`mia/${questionId}`]: value }]);
  });

  test('of the applicant’s own birth date', () => {
    const born = first.interview.entries.get('applicant').steps.get('birthDate').value.replace(/\d\d$/, '28');
    expect(named(own, draftOf(kindergeld, '11', { 'applicant/birthDate': born }))).toEqual([
      { 'applicant/birthDate': born },
    ]);
  });

  test('of an address as one thing', () => {
    const address = { street: 'Erkstraße', houseNumber: '3', postcode: '12043' };
    expect(named(own, draftOf(renewal, '11', address))).toEqual([
      { '/street': 'Erkstraße', '/houseNumber': '3', '/postcode': '12043' },
    ]);
  });

  test('of a number that someone did not have yet', () => {
    const lacking = draftOf(first, '10', { 'emre/taxId': { value: '', waiver: 'notOwned' } });
    const taxId = first.interview.entries.get('emre').steps.get('taxId').value;
    expect(named(lacking, draftOf(first, '11'))).toEqual([{ 'emre/taxId': taxId }]);
  });

  test('of a baby, who is added on the list’s own screen', async () => {
    const [baby] = newerAnswers(own, [draftOf(await write('letter-birth'), '11')]);
    expect(baby).toMatchObject({ changes: [], needsScreen: true });
    expect(baby.differences[0].newer.entries.map(({ entryId }) => entryId)).toContain('ela');
  });

  test('of an announced move once its day has come', async () => {
    const move = await write('letter-moved', { '': { changedOn: '2027-02-01' } });
    const on = (today) => named(draftOf(first, '11', {}, { today }), draftOf(move, '10', {}, { today }));
    expect(on('2027-01-31')).toEqual([]);
    expect(on('2027-02-01')[0]).toMatchObject({ '/street': 'Erkstraße' });
  });

  test('to look at the bank’s name, of which the draft with the new IBAN says nothing', () => {
    const withBank = draftOf(kindergeld, '10', { bankName: 'Postbank' });
    expect(newerAnswers(withBank, [draftOf(first, '11', { iban: IBAN })])[0].needsScreen).toBe(true);
  });
});

describe('a draft is not told', () => {
  const corrected = (fields) => draftOf(kindergeld, '11', { iban: IBAN }, fields);

  test.each([
    ['once it is handed in', draftOf(first, '10', {}, { handedInOn: TODAY }), corrected()],
    ['of an older answer', draftOf(first, '12'), corrected()],
    ['of another household', draftOf(first, '10'), corrected({ householdId: 'other' })],
    ['of an estimate', draftOf(first, '10'), draftOf(renewal, '11', { baseRent: '700.00' }, { estimate: {} })],
    [
      'of a friend’s draft',
      draftOf(first, '10'),
      draftOf(kindergeld, '11', { iban: IBAN, 'applicant/firstName': 'Olga', 'applicant/birthDate': '1971-05-05' }),
    ],
    [
      'that its own office has been applied to since',
      draftOf(first, '10'),
      draftOf(first, '11', { 'applicant/earlierSupport': 'jobcenter' }),
    ],
    ['of a skipped detail', draftOf(first, '10', { phone: '030 123456' }), draftOf(first, '11', { phone: undefined })],
    ['of what it leaves for the paper', draftOf(first, '10', { iban: { value: '', waiver: 'onPaper' } }), corrected()],
  ])('%s', (_, own, other) => expect(named(own, other)).toEqual([]));

  test('of the old address, if it reports a coming move or has taken it in advance', async () => {
    const move = draftOf(await write('letter-moved', { '': { changedOn: '2027-02-01' } }), '10');
    const stillHere = draftOf(kindergeld, '12');
    expect(named(move, stillHere)).toEqual([]);
    expect(named(draftOf(renewal, '11', { street: 'Erkstraße' }), move, stillHere).flatMap(Object.keys)).not.toContain(
      '/street',
    );
  });

  test('again of a value that the user has declined, but of a further one', () => {
    const [{ fingerprint }] = newerAnswers(draftOf(first, '10'), [corrected()]);
    const own = draftOf(first, '10', {}, { declined: [fingerprint] });
    expect(named(own, corrected(), draftOf(renewal, '12', { iban: IBAN }))).toEqual([]);
    expect(named(own, corrected(), draftOf(kindergeld, '12', { iban: 'DE02120300000000202051' }))).toHaveLength(1);
  });

  const formsOf = (id) => catalog.forms.map((form) => form.id).filter((one) => readHousehold(id).applications?.[one]);
  test.each(householdIds().filter((id) => formsOf(id).length > 1))(
    'of anything where %s says the same in every application',
    async (id) => {
      const runs = await Promise.all(formsOf(id).map((form) => runHousehold(id, form)));
      const later = runs.flatMap((run) => [draftOf(run, '11'), draftOf(typedAnew(run), '11')]);
      expect(runs.flatMap((run) => later.flatMap((other) => named(draftOf(run, '10'), other)))).toEqual([]);
    },
  );
});
