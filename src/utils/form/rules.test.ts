import { expect, test } from 'vitest';
import { ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { selectDoubts } from './doubts';
import { stepKey } from './scope';
import { selectMissing } from './selectors';

const isChild = when('relation', 'child');
const template = templateOf({
  rules: {
    beforeBirth: { at: ['wedding', 'arrival'], below: 'born' },
    childTooOld: { at: 'born', when: isChild, below: { questionId: 'born', for: 'applicant', years: 12 } },
    twice: { at: 'taxId', repeated: true },
    past: { at: 'start', below: 'today' },
    single: {
      at: 'status',
      when: [...when('status', 'single'), { some: 'people', where: when('relation', 'spouse') }],
    },
    childNeeded: { at: 'people', when: [{ not: { some: 'people', where: isChild } }], blocks: true },
  },
  questions: [
    ask('people', 'list', {
      includesApplicant: true,
      questions: [ask('relation', 'choice', { options: ['child', 'spouse'] })],
    }),
    {
      forEach: 'people',
      questions: [
        ask('born', 'date', { format: 'birthDate' }),
        ask('wedding', 'date'),
        ask('arrival', 'date', { format: 'month' }),
        ask('taxId', 'text', { format: 'taxId', waivers: ['notOwned'] }),
      ].map((question) => ({ ...question, required: false })),
    },
    ...[
      ask('status', 'choice', { options: ['single', 'married'] }),
      ask('start', 'date', { allowFuture: true }),
      ask('gross', 'currency'),
      ask('net', 'currency', { atMost: 'gross' }),
      ask('iban', 'text', { format: 'iban' }),
    ].map((question) => ({ ...question, required: false })),
  ],
});

const family = { people: 'mia,tom', 'mia/relation': 'child', 'tom/relation': 'spouse', 'applicant/born': '1990-05-20' };
const doubts = (values) =>
  selectDoubts(interviewOf(template, { ...family, ...values })).map(
    ({ step, textKey }) => `${stepKey(step)} ${textKey}`,
  );
const notOwned = { value: '', waiver: 'notOwned' };

test.each([
  [{ 'applicant/wedding': '1990-05-19' }, 'applicant/wedding rules.beforeBirth'],
  [{ 'applicant/arrival': '1990-04' }, 'applicant/arrival rules.beforeBirth'],
  [{ 'mia/born': '2002-05-19' }, 'mia/born rules.childTooOld'],
  [{ 'applicant/taxId': '86095742719', 'tom/taxId': '86095742719' }, 'tom/taxId rules.twice'],
  [{ status: 'single' }, '/status rules.single'],
  [{ start: '2027-01-04' }, '/start rules.past'],
  [{ gross: '900.00', net: '1000.00' }, '/net input.aboveAmount'],
  [{ iban: 'HALLO' }, '/iban input.notAnIban'],
])('%j is doubted', (values, doubt) => expect(doubts(values)).toEqual([doubt]));

test.each([
  { 'applicant/arrival': '1990-05' },
  { 'mia/born': '2002-05-20', 'tom/born': '1989-01-01' },
  { 'mia/born': '2002-00-00' },
  { 'applicant/taxId': notOwned, 'tom/taxId': notOwned },
  { status: 'married', start: '2027-01-05' },
  { net: '1000.00' },
])('%j is not', (values) => expect(doubts(values)).toEqual([]));

test('only a blocking rule keeps a draft from being complete, and it names the question to go to', () => {
  const missing = (values) => selectMissing(interviewOf(template, values)).map(stepKey);
  expect(missing({ people: 'none' })).toEqual(['/people']);
  expect(missing({ people: 'tom', 'tom/relation': 'spouse' })).toEqual(['/people']);
  expect(missing({ ...family, status: 'single' })).toEqual([]);
});
