import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { answered, ask, asked, interviewOf, stepsOf, templateOf, when } from '../../../tests/support/templates';
import { listAnswers } from './answers';
import { evaluate } from './evaluate';
import { missingSteps, progressOf } from './progress';

const valueOf = (interview, id) => stepsOf(interview).find((step) => step.question.id === id).value;

describe('visibility', () => {
  const template = templateOf([
    ask('partner', 'yesno'),
    ask('works', 'yesno', { showIf: when('partner') }),
    ask('employer', 'text', { showIf: when('works') }),
    ask('alone', 'text', { showIf: when('partner', 'no') }),
  ]);

  test('an unanswered yes/no counts as No, but not as answered', () => {
    expect(asked(interviewOf(template))).toEqual(['partner', 'alone']);
    expect(progressOf(interviewOf(template).screens)).toBe(0);
  });

  test('a hidden question hides its own follow-ups, and their answers return', () => {
    const values = { works: 'yes', employer: 'Bäckerei' };
    expect(asked(interviewOf(template, { ...values, partner: 'no' }))).toEqual(['partner', 'alone']);
    expect(valueOf(interviewOf(template, { ...values, partner: 'yes' }), 'employer')).toBe('Bäckerei');
  });

  test.each([
    ['2012-01-06', false],
    ['2012-01-05', true],
    ['2002-01-06', true],
    ['2002-01-05', false],
    ['2012-00-00', true],
  ])('born on %s is from 15 and under 25: %s', (born, expected) => {
    const showIf = [{ questionId: 'born', age: { from: 15, under: 25 } }];
    const ages = templateOf([ask('born', 'date', { format: 'birthDate' }), ask('youth', 'text', { showIf })]);
    expect(asked(interviewOf(ages, { born })).includes('youth')).toBe(expected);
  });

  test('visibility and progress agree with the plain rules of the specification', () => {
    const questions = fc.array(
      fc.record({
        required: fc.boolean(),
        gates: fc.array(fc.tuple(fc.nat(), fc.constantFrom('yes', 'no')), { maxLength: 2 }),
        value: fc.constantFrom('yes', 'no', undefined),
      }),
      { minLength: 1, maxLength: 60 },
    );
    fc.assert(
      fc.property(questions, (drawn) => {
        const all = drawn.map(({ required, gates, value }, index) => ({
          value,
          question: ask(`q${index}`, 'yesno', {
            required,
            showIf: index ? gates.flatMap(([gate, equals]) => when(`q${gate % index}`, equals)) : [],
          }),
        }));
        const visible = new Map();
        for (const one of all) {
          const matches = ({ questionId, equals }) =>
            visible.has(questionId) && (visible.get(questionId).value ?? 'no') === equals;
          if (one.question.showIf.every(matches)) visible.set(one.question.id, one);
        }
        const required = [...visible.values()].filter(({ question }) => question.required);
        const done = required.filter(({ value }) => value).length;

        const values = Object.fromEntries(all.map(({ question, value }) => [question.id, value]));
        const interview = interviewOf(templateOf(all.map(({ question }) => question)), values);
        expect(asked(interview)).toEqual([...visible.keys()]);
        expect(progressOf(interview.screens)).toBe(
          required.length ? Number((BigInt(done) * 100n) / BigInt(required.length)) : 100,
        );
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('29 of 50 is 58 %', () => {
    const fifty = Array.from({ length: 50 }, (_, index) => ask(`q${index}`, 'text'));
    const values = Object.fromEntries(fifty.slice(0, 29).map(({ id }) => [id, 'x']));
    expect(progressOf(interviewOf(templateOf(fifty), values).screens)).toBe(58);
  });
});

describe('stored answers that no longer fit', () => {
  test.each([
    [ask('q', 'choice', { options: ['a'] }), 'gone'],
    [ask('q', 'multi', { options: ['a'] }), 'a,gone'],
    [ask('q', 'multi', { options: ['a', 'added'] }), { value: 'none', shownOptions: ['a'] }],
    [ask('q', 'currency', { max: 10 }), '12.50'],
    [ask('q', 'text', { maxLength: 2 }), 'long'],
    [ask('q', 'date'), '2030-01-01'],
    [ask('q', 'text'), { value: '', waiver: 'onPaper' }],
  ])('%j with %j is unanswered', (question, q) => {
    expect(missingSteps(interviewOf(templateOf([question]), { q }).screens)).toHaveLength(1);
  });
});

describe('lists', () => {
  const template = templateOf(
    [ask('people', 'list', { includesApplicant: true, questions: [ask('name', 'text')] })],
    {
      forEach: 'people',
      questions: [ask('name', 'text'), ask('jobs', 'list', { questions: [ask('employer', 'text')] })],
    },
    [
      ask('owner', 'choice', { optionsFrom: { list: 'people' } }),
      ask('commute', 'text', { showIf: [{ some: 'jobs', atLeast: 2 }] }),
    ],
  );
  const family = {
    people: 'a,b,c',
    'a/name': 'A',
    'b/name': 'B',
    'c/name': 'C',
    'b/jobs': 'j',
    'j/employer': 'E',
    owner: 'b',
  };

  test('each fact is asked once for each entry', () => {
    expect(asked(interviewOf(template, { people: 'a', 'a/jobs': 'j,k' }))).toEqual([
      ...['people', 'a/name', 'applicant/name', 'applicant/jobs'],
      ...['a/jobs', 'j/employer', 'k/employer', 'owner', 'commute'],
    ]);
  });

  test('removing the second person leaves the others, and nothing about the second', () => {
    const after = listAnswers(answered(template, { people: 'a,c' }, answered(template, family)));
    expect(after.filter(({ entryId }) => entryId).map(({ entryId, value }) => [entryId, value])).toEqual([
      ['a', 'A'],
      ['c', 'C'],
    ]);
  });

  test('the only person is picked unasked, but never inherits a pick of someone who left', () => {
    expect(interviewOf(template, { people: 'none' }).root.steps.get('owner').value).toBe('applicant');
    const alone = evaluate(template, answered(template, { people: 'none' }, answered(template, family)), '2027-01-05');
    expect(valueOf(alone, 'owner')).toBeUndefined();
  });

  test('nobody is picked unasked while it is open who else there is', () => {
    expect(valueOf(interviewOf(template), 'owner')).toBeUndefined();
  });
});
