import { describe, expect, test } from 'vitest';
import { ask, interviewOf, templateOf } from '../../../tests/support/templates';
import { applyChanges } from '../form/answers';
import { evaluate } from '../form/evaluate';
import { screenAfter } from '../form/navigation';
import { keyOf } from '../form/scope';
import { EVERYTHING, takenAnswers } from './choice';
import { offerOf } from './offer';

const fact = (id, more = {}) => ask(id, 'text', { lasts: 'always', ...more });
const optional = (id, more = {}) => fact(id, { required: false, ...more });

/** The new draft's values, and the first question of each screen that Next stops at. */
function takeOver(source, values, { target = source, ...choice } = {}) {
  const changes = takenAnswers(offerOf(interviewOf(source, values), target), { ...EVERYTHING, ...choice });
  const interview = evaluate(target, applyChanges(target, new Map(), changes, 'new'), '2027-01-05');
  const stops = interview.screens.filter((screen, index) => screenAfter(interview, index - 1) === screen);
  return {
    values: Object.fromEntries(changes.map((change) => [keyOf(change), change.reply.value])),
    stops: stops.map(({ steps }) => steps[0].question.id),
  };
}

describe('a household', () => {
  const form = templateOf(
    [fact('city')],
    [ask('people', 'list', { lasts: 'always', questions: [fact('name')] }), ask('rent', 'currency')],
  );
  const values = { city: 'Ulm', people: 'ada,bo', 'ada/name': 'Ada', 'bo/name': 'Bo', rent: '500.00' };

  test('keeps its entry ids and is asked only for the amount', () => {
    expect(takeOver(form, values)).toEqual({
      values: { '/city': 'Ulm', '/people': 'ada,bo', 'ada/name': 'Ada', 'bo/name': 'Bo' },
      stops: ['rent'],
    });
  });

  test('is asked again for a section that it left out', () => {
    const taken = takeOver(form, values, { leftOut: ['section:s0'] });
    expect(taken.values).not.toHaveProperty('/city');
    expect(taken.stops).toEqual(['city', 'rent']);
  });

  test('keeps nothing of a person who is left out, and sees every screen', () => {
    expect(takeOver(form, values, { leftOut: ['ada'] })).toEqual({
      values: { '/city': 'Ulm', '/people': 'bo', 'bo/name': 'Bo' },
      stops: ['city', 'people', 'rent'],
    });
    expect(takeOver(form, values, { leftOut: ['ada', 'bo'] }).values['/people']).toBe('none');
  });

  test('sees every screen when someone has joined', () => {
    expect(takeOver(form, values, { someoneJoined: true }).stops).toEqual(['city', 'people', 'rent']);
  });
});

describe('a screen with an optional field', () => {
  const formWith = (...more) => templateOf([{ screen: 'name', questions: [fact('name'), ...more] }]);

  test('is skipped if the field was seen and left empty', () => {
    expect(takeOver(formWith(optional('birthName')), { name: 'Ada' }).stops).toEqual([]);
  });

  test('is shown if the source never asked for it', () => {
    expect(takeOver(formWith(), { name: 'Ada' }, { target: formWith(optional('title')) }).stops).toEqual(['name']);
  });

  test('is shown if the target requires it', () => {
    const target = formWith(fact('birthName'));
    expect(takeOver(formWith(optional('birthName')), { name: 'Ada' }, { target }).stops).toEqual(['name']);
  });

  test('is shown if it is for a number that may have arrived since', () => {
    expect(takeOver(formWith(optional('number', { waivers: ['notOwned'] })), { name: 'Ada' }).stops).toEqual(['name']);
  });

  test('is shown if nothing on it was answered', () => {
    expect(takeOver(templateOf([optional('phone')]), {}).stops).toEqual(['phone']);
  });
});
