import { expect, test } from 'vitest';
import { wordingFor } from '../../../scripts/content/diskContent';
import { ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { fillPapers } from './fillPapers';

const german = await wordingFor('de');
const template = templateOf([
  ask('gate', 'yesno'),
  ask('followUp', 'yesno', { showIf: when('gate') }),
  ask('taxId', 'text', { waivers: ['onPaper'] }),
  ask('accounts', 'list', { questions: [ask('balance', 'currency')] }),
]);
const fill = (box, values, form = template) =>
  fillPapers(
    interviewOf(form, values),
    [{ id: 'P', edition: 'now', boxes: [{ item: '1', caption: 'c', ...box }] }],
    german,
  )[0].boxes;

test.each([
  [{ gate: 'yes', followUp: 'yes' }, 'Ja', ['0']],
  [{ gate: 'yes', followUp: 'no' }, 'Nein', ['1']],
  [{ gate: 'no', followUp: 'yes' }, 'Nein', ['1']],
  [{ gate: 'yes' }, '', []],
  [{ followUp: 'yes' }, '', []],
])('%j marks %j', (values, value, states) => {
  const [box] = fill({ yesNo: when('followUp'), field: 'radio' }, values);
  expect([box.value, box.writes.map(({ state }) => state), box.gap]).toEqual([
    value,
    states,
    value ? undefined : 'missing',
  ]);
});

test('a negated box is not ticked on an unseen default', () => {
  expect(fill({ ticks: [{ caption: 'x', when: [{ not: when('gate')[0] }], field: 'box' }] }, {})[0].writes).toEqual([]);
});

test('a value is spread over its cells, and left for the hand if it is too long or waived', () => {
  const box = {
    text: 'taxId',
    parts: [
      { field: 'a', length: 2 },
      { field: 'b', length: 3 },
    ],
  };
  expect(fill(box, { taxId: '12345' })[0].writes).toEqual([
    { field: 'a', text: '12' },
    { field: 'b', text: '345' },
  ]);
  expect(fill(box, { taxId: '123456' })[0]).toMatchObject({ value: '123456', writes: [] });
  expect(fill(box, { taxId: { value: '', waiver: 'onPaper' } })[0]).toMatchObject({ value: '', gap: 'onPaper' });
});

test('rows beyond the printed ones are kept as surplus, and the last printed one points to them', () => {
  const table = {
    rows: 'accounts',
    capacity: 1,
    boxes: [{ item: '2', caption: 'c', text: 'balance', field: ['first'] }],
  };
  expect(fill(table, { accounts: 'a,b', 'a/balance': '1.00', 'b/balance': '2.00' })).toMatchObject([
    { row: 1, value: '1,00', writes: [{ field: 'first', text: '1,00 (weitere: siehe Beiblatt)' }] },
    { row: 2, value: '2,00', surplus: true, writes: [] },
  ]);
  expect(fill(table, { accounts: 'a', 'a/balance': '1.00' })[0].writes).toEqual([{ field: 'first', text: '1,00' }]);
});

test('a total is exact, and stays empty while a part is missing', () => {
  const box = { text: { sum: ['balance'], over: 'accounts' } };
  expect(fill(box, { accounts: 'a,b', 'a/balance': '0.10', 'b/balance': '0.20' })[0].value).toBe('0,30');
  expect(fill(box, { accounts: 'a,b', 'a/balance': '0.10' })[0]).toMatchObject({ value: '', gap: 'missing' });
});

test('a part to be written by hand stays listed beside an optional question that was left out', () => {
  const own = templateOf([ask('name', 'text', { waivers: ['onPaper'] }), ask('extra', 'yesno', { required: false })]);
  const box = { text: { join: ['name', { when: when('extra'), then: { literal: 'x' } }] } };
  expect(fill(box, { name: { value: '', waiver: 'onPaper' } }, own)[0].gap).toBe('onPaper');
});

test('a tick without a known field is not lost beside one that has a field', () => {
  const ticks = [
    { caption: 'a', when: when('gate'), field: 'box' },
    { caption: 'b', when: when('followUp') },
  ];
  expect(fill({ ticks }, { gate: 'yes', followUp: 'yes' })[0]).toMatchObject({ value: 'a, b', writes: [] });
});

test('what is asked for each entry behind an unanswered question is not taken for a No', () => {
  const own = templateOf([
    ask('accounts', 'list'),
    ask('gate', 'yesno'),
    { showIf: when('gate'), questions: [{ forEach: 'accounts', questions: [ask('joint', 'yesno')] }] },
  ]);
  const box = { yesNo: [{ some: 'accounts', where: when('joint') }], field: 'radio' };
  expect(fill(box, { accounts: 'a' }, own)[0]).toMatchObject({ value: '', gap: 'missing' });
  expect(fill(box, { accounts: 'a', gate: 'no' }, own)[0].value).toBe('Nein');
});

test('a choice that was made stands while a missing answer may yet offer another option', () => {
  const own = templateOf([
    ask('iban', 'text'),
    ask('kind', 'choice', {
      options: ['payout', 'other'],
      optionRules: { payout: { showIf: [{ questionId: 'iban', filled: true }] } },
    }),
    ask('number', 'text', { showIf: when('kind', 'other') }),
  ]);
  const box = { text: { when: when('kind', 'payout'), then: 'iban', else: 'number' } };
  expect(fill(box, { kind: 'other', number: '4711' }, own)[0]).toMatchObject({ value: '4711', gap: undefined });
});

test('each edition gets the shared boxes and its own', () => {
  const boxes = [
    { item: '1', caption: 'shared', yesNo: when('gate') },
    { item: '2', caption: 'now', edition: 'new', yesNo: when('gate') },
    { edition: 'old', boxes: [{ item: '2', caption: 'then', text: { byHand: true } }] },
  ];
  const [copy] = fillPapers(interviewOf(template, { gate: 'no' }), [{ id: 'P', edition: 'new', boxes }], german);
  expect(copy.boxes.map(({ caption }) => caption)).toEqual(['shared', 'now']);
  expect(copy.boxesIn).toMatchObject({ old: [{ caption: 'shared' }, { caption: 'then', value: '', gap: 'onPaper' }] });
});

test.each([
  [{ take: 1 }, '1,00'],
  [{ skip: 1, take: 1 }, '2,00'],
  [{ skip: 1 }, '2,00; 3,00'],
  [{ skip: 3 }, ''],
])('%j of the entries gives %j', (part, value) => {
  const answers = { accounts: 'a,b,c', 'a/balance': '1.00', 'b/balance': '2.00', 'c/balance': '3.00' };
  expect(fill({ text: { each: 'accounts', value: 'balance', with: '; ', ...part } }, answers)[0].value).toBe(value);
});
