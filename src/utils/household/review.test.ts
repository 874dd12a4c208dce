import { describe, expect, test } from 'vitest';
import { afterReview, knownFrom } from '../../../tests/support/inTurn';
import { ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { listAnswers } from '../form/answers';
import { evaluate } from '../form/evaluate';
import { screenAfter, screenIndexOf } from '../form/navigation';
import { keyOf, positionOf, stepKey } from '../form/scope';
import { replyTo, reviewOf, takenAnswers } from './review';

const TODAY = '2027-01-05';
const always = { lasts: 'always' };
const formWith = (...more) =>
  templateOf(
    [ask('people', 'list', { ...always, includesApplicant: true, entryName: ['name'] })],
    {
      forEach: 'people',
      questions: [ask('name', 'text', always), ask('born', 'date', { ...always, format: 'birthDate' })],
    },
    more,
  );
const form = formWith(ask('rents', 'yesno'), ask('rent', 'currency', { showIf: when('rents') }));
const family = {
  people: 'mia',
  'applicant/name': 'Ada Berg',
  'applicant/born': '1990-01-01',
  'mia/name': 'Mia Berg',
  'mia/born': '2017-04-11',
  rents: 'yes',
  rent: '500.00',
};

function begin(sources, target = form, replies = {}) {
  const answers = afterReview(knownFrom(sources), target, replies);
  const interview = evaluate(target, answers, TODAY);
  const stops = [];
  for (let screen = screenAfter(interview, -1); screen;) {
    stops.push(stepKey(screen.steps[0]));
    screen = screenAfter(interview, screenIndexOf(interview, positionOf(screen.steps[0])));
  }
  return { stops, values: Object.fromEntries(listAnswers(answers).map((answer) => [keyOf(answer), answer.value])) };
}

describe('the review', () => {
  const first = interviewOf(form, family);

  test('leaves nothing to ask if all is the same', () => expect(begin([first]).stops).toEqual([]));

  test('takes no amount or declaration unless its group is answered', () => {
    const review = reviewOf(knownFrom([first]), form, TODAY);
    const silent = { groups: {}, someoneJoined: false };
    expect(review.groups.map((group) => replyTo(group, silent))).toEqual(['same', 'same', undefined]);
    expect(takenAnswers(review, silent).filter(({ questionId }) => questionId.startsWith('rent'))).toEqual([]);
  });

  test('keeps a child of whom something changed, and asks about her', () => {
    const { stops, values } = begin([first], form, { mia: 'changed' });
    expect(stops).toEqual(['mia/name', 'mia/born']);
    expect(values).toMatchObject({ '/people': 'mia', 'mia/name': 'Mia Berg' });
  });

  test('keeps nothing of someone who moved out', () => {
    expect(JSON.stringify(begin([first], form, { mia: 'movedOut' }).values)).not.toMatch(/mia/i);
  });

  test('asks for the people when someone has joined', () => {
    expect(begin([first], form, { someoneJoined: true }).stops).toContain('/people');
  });

  test('lets the amounts of a changed group start empty', () => {
    const { stops, values } = begin([first], form, { 'section:s2': 'changed' });
    expect(stops).toEqual(['/rents', '/rent']);
    expect(values['/rent']).toBeUndefined();
  });
});

describe('what is known', () => {
  test('is the latest answer', () => {
    const drafts = [interviewOf(form, family), interviewOf(form, { ...family, rent: '640.00' })];
    expect(begin(drafts).values['/rent']).toBe('640.00');
  });

  test('is never a hidden answer, a waiver or an answer for one application only', () => {
    const asks = formWith(
      ask('rents', 'yesno'),
      ask('rent', 'currency', { showIf: when('rents') }),
      ask('number', 'text', { waivers: ['notOwned'] }),
      ask('remark', 'text', { lasts: 'never' }),
    );
    const given = { ...family, rents: 'no', number: { value: '', waiver: 'notOwned' }, remark: 'x' };
    expect([...knownFrom([interviewOf(asks, given)]).keys()].filter((key) => key.startsWith('/'))).toEqual([
      '/people',
      '/rents',
    ]);
  });

  test('of a tick-all answer reaches as far as the options shown', () => {
    const offering = (...options) => formWith(ask('income', 'multi', { options }));
    const drafts = [
      interviewOf(offering('wage', 'pension'), { ...family, income: 'wage,pension' }),
      interviewOf(offering('wage', 'rent'), { ...family, income: 'rent' }),
    ];
    expect(begin(drafts, offering('wage', 'pension'))).toMatchObject({ stops: [], values: { '/income': 'pension' } });
    expect(begin(drafts, offering('pension', 'gift')).stops).toEqual(['/income']);
  });

  test('follows a child who was typed into two drafts', () => {
    const withSchool = formWith({ forEach: 'people', questions: [ask('school', 'text', { required: false })] });
    const again = { ...family, people: 'kid', 'kid/name': 'Mia Berg', 'kid/born': '2017-04-11' };
    const drafts = [interviewOf(withSchool, { ...family, 'mia/school': 'Parkschule' }), interviewOf(form, again)];
    expect(begin(drafts, withSchool).values).toMatchObject({ '/people': 'kid', 'kid/school': 'Parkschule' });
  });

  test.each([
    ['a friend', 'Olga Tal', '1971-05-05', undefined],
    ['a mother of the same name', 'Ada Berg', '1962-01-01', undefined],
    ['the applicant under a new surname', 'Ada Tal', '1990-01-01', '500.00'],
    ['the applicant in the letters of another keyboard', 'ÂDA BERĞ', '1990-01-01', '500.00'],
    ['the applicant in another script', 'Ада', '1990-01-01', '500.00'],
    ['a friend in another script', 'Ольга', '1971-05-05', undefined],
    ['the applicant with a corrected birth date', 'Ada Berg', '1990-10-01', '500.00'],
  ])('when the last draft is about %s', (_, name, born, rent) => {
    const later = interviewOf(form, { people: 'none', 'applicant/name': name, 'applicant/born': born });
    expect(begin([interviewOf(form, family), later]).values['/rent']).toBe(rent);
  });
});
