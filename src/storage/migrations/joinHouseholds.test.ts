import { expect, it } from 'vitest';
import { joinHouseholds } from './joinHouseholds';

const OLENA = ['Olena', 'Bondar', '1985-03-01'];
const MIA = ['Mia', 'Bondar', '2015-06-07'];

/** `people` are first name, last name and birth date by entry id. Drafts are as old as their ids are early. */
function draftOf(id, people, fields = {}, more = []) {
  const facts = Object.entries(people).flatMap(([entryId, values]) =>
    values.map((value, n) => ({ entryId, questionId: ['firstName', 'lastName', 'birthDate'][n], value })),
  );
  const list = { questionId: 'people', value: Object.keys(people).slice(1).join() };
  return { draft: { id, householdId: id, createdAt: id, ...fields }, answers: [list, ...facts, ...more] };
}
const householdsOf = (...given) => joinHouseholds(...given).map(({ draft }) => draft.householdId);
const listsOf = (...given) => joinHouseholds(...given).map(({ answers }) => answers[0].value);

it('joins the same applicant and what was taken over, under the oldest draft', () => {
  const drafts = [
    draftOf('c', { applicant: ['Olena', 'Married', OLENA[2]] }, { takenOverFrom: 'b' }),
    draftOf('b', { applicant: ['olena ', 'BONDAR', OLENA[2]] }),
    draftOf('a', { applicant: OLENA }),
    draftOf('d', {}, { takenOverFrom: 'deleted' }),
    draftOf('e', {}, { takenOverFrom: 'deleted' }),
  ];
  expect(householdsOf(drafts)).toEqual(['a', 'a', 'a', 'd', 'd']);
});

it('keeps apart namesakes, and applicants of whom too little is known', () => {
  const applicants = [OLENA, ['Olena', 'Bondar', '1960-03-01'], OLENA.slice(0, 2), OLENA.slice(0, 2), ['', '', ''], []];
  const ids = [...'abcdef'];
  expect(householdsOf(ids.map((id, n) => draftOf(id, { applicant: applicants[n] })))).toEqual(ids);
});

it('gives a person one id in lists, picks, the position and ticked proofs', () => {
  const fields = { currentEntryId: 'mia2', tickedProofs: ['birthCertificate:mia2', 'rent'] };
  const pick = { questionId: 'accountHolder', value: 'mia2', shownOptions: ['applicant', 'mia2'] };
  const [, later] = joinHouseholds([
    draftOf('a', { applicant: OLENA, mia: MIA }),
    draftOf('b', { applicant: OLENA, twin: ['Lea', ...MIA.slice(1)], mia2: MIA }, fields, [pick]),
  ]);
  expect(later.draft).toMatchObject({ currentEntryId: 'mia', tickedProofs: ['birthCertificate:mia', 'rent'] });
  expect(later.answers[0].value).toBe('twin,mia');
  expect(JSON.stringify(later)).not.toContain('mia2');
});

it('follows a person through a take-over in which the name changed', () => {
  const drafts = [
    draftOf('a', { applicant: OLENA, mia: MIA }),
    draftOf('b', { applicant: OLENA, mia2: MIA }),
    draftOf('c', { applicant: OLENA, mia2: ['Mia', 'Adopted', MIA[2]] }, { takenOverFrom: 'b' }),
  ];
  expect(listsOf(drafts)).toEqual(['mia', 'mia', 'mia']);
});

it('merges no two entries of one draft, and none across households', () => {
  const drafts = [
    draftOf('a', { applicant: OLENA, mia: MIA }),
    draftOf('b', { applicant: OLENA, x: MIA, y: MIA }),
    draftOf('c', { applicant: ['Ivan', 'Bondar', '1980-01-01'], z: MIA }),
  ];
  expect(listsOf(drafts)).toEqual(['mia', 'mia,y', 'z']);
});

it('joins a household that is already there, even a younger one', () => {
  const settled = [draftOf('z', { applicant: OLENA, mia: MIA }, { householdId: 'home' })];
  const drafts = [draftOf('a', { applicant: OLENA, old: MIA })];
  expect([householdsOf(drafts, settled), listsOf(drafts, settled)]).toEqual([['home'], ['mia']]);
});
