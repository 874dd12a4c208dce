import { expect, test } from 'vitest';
import { wordingFor } from '../../../scripts/content/diskContent';
import { ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { selectCopyText } from './summary';

const german = await wordingFor('de');

test('the copy holds headings and the visible answers, in German and as plain text', () => {
  const options = [
    { value: 'a', label: 'Allein' },
    { value: 'b', label: 'Schwanger' },
  ];
  const template = templateOf(
    [
      ask('gate', 'yesno'),
      ask('hidden', 'text', { showIf: when('gate') }),
      ask('unseen', 'yesno'),
      ask('note', 'text'),
    ],
    [ask('rent', 'currency'), ask('born', 'date'), ask('life', 'multi', { options })],
    [ask('open', 'text')],
  );
  const note = '<b>x</b> {{name}} $t(next) $&';
  const interview = interviewOf(template, {
    gate: 'no',
    hidden: 'secret',
    note,
    rent: '1200.50',
    born: '1985-03-01',
    life: 'a',
  });
  expect(selectCopyText(interview, german)).toBe(
    `Section 0\nF gate: Nein\nF note: ${note}\n\nSection 1\nF rent: 1.200,50 €\nF born: 01.03.1985\nF life: Allein`,
  );
});
