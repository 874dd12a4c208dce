import { expect, test } from 'vitest';
import { answered, ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { shortName } from '../text/names';
import { entryName } from '../text/wording';
import { chapterProgress } from './chapters';
import { evaluate } from './evaluate';
import { onlyTheirs } from './removal';
import { stepKey } from './scope';
import { acceptedText } from './screenEdits';
import { selectMissing } from './selectors';

const person = [ask('name', 'text'), ask('surname', 'text'), ask('born', 'date', { format: 'birthDate' })];
const template = templateOf(
  {
    chapter: 'people',
    questions: [
      ask('homeless', 'yesno'),
      ask('people', 'list', { includesApplicant: true, entryName: ['name', 'surname'], questions: person }),
    ],
  },
  {
    chapter: 'family',
    questions: [
      ask('relatives', 'list', { onlyIfPicked: [{ not: when('isEx')[0] }], questions: [ask('isEx', 'yesno')] }),
      {
        forEach: 'people',
        questions: [
          ask('father', 'choice', {
            optionsFrom: { list: ['people', 'relatives'], notSelf: true },
            options: ['unknown'],
          }),
        ],
      },
    ],
  },
  {
    chapter: 'money',
    questions: [
      ask('owned', 'multi', { options: ['car', 'savings'] }),
      ask('accounts', 'list', {
        about: 'people',
        questions: [ask('holders', 'multi', { optionsFrom: { list: 'people' } })],
      }),
    ],
  },
  { chapter: 'money', questions: [ask('gifts', 'yesno'), ask('rent', 'currency')] },
);

const family = {
  people: 'ben,mia',
  relatives: 'dad,ex',
  'ex/isEx': 'yes',
  'ben/father': 'dad',
  accounts: 'his,joint',
  'his/holders': 'ben',
  'joint/holders': 'applicant,ben',
};

function goesWith(entryId, values = {}) {
  const interview = interviewOf(template, { ...family, ...values });
  return onlyTheirs(interview, interview.entries.get(entryId)).map((entry) => entry.entryId);
}

test('a removed person takes what was only theirs, and nothing else', () => {
  expect(goesWith('ben')).toEqual(['dad', 'his']);
  expect(goesWith('ben', { 'mia/father': 'dad' })).toEqual(['his']);
  expect(goesWith('ben', { 'ben/father': 'ex' })).toEqual(['his']);
  expect(goesWith('ben', { 'mia/father': 'ben' })).not.toContain('mia');
  expect(goesWith('dad')).toEqual([]);
});

test('nobody is offered as their own parent', () => {
  expect(interviewOf(template, family).entries.get('ben').steps.get('father').options).toEqual([
    'applicant',
    'mia',
    'dad',
    'ex',
    'unknown',
  ]);
});

test('an added person reopens what was said about anyone, and Next can accept it again', () => {
  const said = { homeless: 'no', people: 'none', owned: 'car', accounts: 'none', gifts: 'no', rent: '400.00' };
  const open = (answers) =>
    selectMissing(evaluate(template, answers, '2027-01-05')).filter(
      ({ scope, question }) => !scope.parent && question.id !== 'relatives',
    );
  const added = answered(template, { people: 'wife' }, answered(template, said));
  expect(open(added).map((step) => [stepKey(step), acceptedText(step)])).toEqual([
    ['/owned', 'car'],
    ['/accounts', 'none'],
    ['/gifts', 'no'],
  ]);
  expect(open(answered(template, { owned: 'car', accounts: 'none', gifts: 'no' }, added))).toEqual([]);
  expect(open(answered(template, { people: 'none' }, answered(template, { ...said, people: 'wife' })))).toEqual([]);
});

test('namesakes are told apart by their year of birth, or else by a number', () => {
  const names = (name, born) => {
    const ali = (id, date) => ({ [`${id}/name`]: 'Ali', [`${id}/surname`]: 'Kaya', [`${id}/born`]: date });
    const { entries } = interviewOf(template, {
      people: 'a,b,c',
      ...ali('a', '1980-01-01'),
      ...ali('b', born),
      'c/name': 'Mia',
      'c/surname': 'Kaya',
    });
    return ['a', 'b', 'c'].map((id) => name(String, entries.get(id)));
  };
  expect(names(entryName, '2010-01-01')).toEqual(['Ali Kaya (1980)', 'Ali Kaya (2010)', 'Mia Kaya']);
  expect(names(shortName, '1980-12-01')).toEqual(['Ali Kaya (1)', 'Ali Kaya (2)', 'Mia']);
});

test('the progress on a screen does not depend on later answers, and rises from screen to screen', () => {
  const progress = (values) => {
    const interview = interviewOf(template, values);
    return interview.screens.map((screen) => chapterProgress(interview, screen).reduce((sum, part) => sum + part));
  };
  const all = progress(family);
  expect(all.slice(1).every((share, index) => share > all[index] && share < 3)).toBe(true);
  expect(progress({}).slice(0, 3)).toEqual(all.slice(0, 3));
});
