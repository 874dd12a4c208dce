import { expect, test } from 'vitest';
import { wordingFor } from '../../../scripts/content/diskContent';
import { ask, interviewOf, stepsOf, templateOf, when } from '../../../tests/support/templates';
import { contradictionOf } from './contradictions';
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

test('net above gross and a period that ends before it starts are contradictions', () => {
  const template = templateOf([
    ask('gross', 'currency'),
    ask('net', 'currency', { atMost: 'gross' }),
    ask('from', 'date'),
    ask('to', 'date', { atLeast: 'from' }),
  ]);
  const kinds = (values) => stepsOf(interviewOf(template, values)).flatMap((step) => contradictionOf(step)?.kind ?? []);
  expect(kinds({ gross: '900.00', net: '1000.00', from: '2026-05-02', to: '2026-05-01' })).toEqual(['above', 'below']);
  expect(kinds({ gross: '1000.00', net: '900.00', from: '2026-05-01', to: '2026-05-01' })).toEqual([]);
});
