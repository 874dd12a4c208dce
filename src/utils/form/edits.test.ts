import { expect, test } from 'vitest';
import { answered, ask, interviewOf, templateOf } from '../../../tests/support/templates';
import { acceptShown, changesOf, editOf, withEdit, withoutBlankEntries } from './edits';

const TODAY = '2027-01-05';
const screenOf = (questions, values?) => interviewOf(templateOf([{ screen: 'one', questions }]), values).screens[0];
const typed = (step, text, edits = new Map()) => withEdit(edits, step, editOf(step, text, undefined, TODAY, 'de'));
const values = (edits) => changesOf(edits.values()).map(({ questionId, reply }) => [questionId, reply?.value]);

test('Next accepts a preselected No and an empty list, and nothing else', () => {
  const screen = screenOf([
    ask('a', 'yesno'),
    ask('b', 'list'),
    ask('c', 'choice', { options: ['x'] }),
    ask('d', 'multi', { options: ['x'] }),
    ask('e', 'currency'),
  ]);
  expect(values(acceptShown(screen, new Map(), TODAY, 'de'))).toEqual([
    ['a', 'no'],
    ['b', 'none'],
  ]);
});

test('invalid text changes nothing, and an emptied field removes the answer', () => {
  const [step] = screenOf([ask('rent', 'currency')], { rent: '400.00' }).steps;
  expect(values(typed(step, '-5'))).toEqual([]);
  expect(values(typed(step, ' '))).toEqual([['rent', undefined]]);
});

test('an entry that was added and left empty is not saved', () => {
  const list = ask('people', 'list', { questions: [ask('name', 'text')] });
  const screen = screenOf([list], { people: 'old,filled,blank' });
  const edits = typed(screen.steps[2], 'Mia', typed(screen.steps[0], 'old,filled,blank'));
  const saved = answered(templateOf([list]), { people: 'old' });
  expect(values(withoutBlankEntries(screen, edits, saved))).toEqual([
    ['people', 'old,filled'],
    ['name', 'Mia'],
  ]);
});
