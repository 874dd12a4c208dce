import { describe, expect, test } from 'vitest';
import { ask, interviewOf, templateOf, when } from '../../../tests/support/templates';
import { stepKey } from '../form/scope';
import { offerOf } from './offer';
import { visibleAnswers } from './visibleAnswers';

const fact = (id, more = {}) => ask(id, 'text', { lasts: 'always', ...more });

function offered(source, values, target = source) {
  const { lists, groups } = offerOf(interviewOf(source, values), target);
  return [...lists, ...groups.flatMap(({ steps }) => steps)].map(stepKey);
}

describe('an offer', () => {
  test('holds only facts that both forms let be taken over', () => {
    const source = templateOf([fact('city'), fact('phone'), ask('street', 'text'), fact('iban')]);
    const target = templateOf([fact('city'), ask('phone', 'text'), fact('street')]);
    expect(offered(source, { city: 'Ulm', phone: '1', street: 'Weg', iban: 'DE1' }, target)).toEqual(['/city']);
  });

  test('leaves out an answer that the source hides', () => {
    const form = templateOf([ask('hasAccount', 'yesno'), fact('iban', { showIf: when('hasAccount') })]);
    expect(offered(form, { hasAccount: 'no', iban: 'DE1' })).toEqual([]);
    expect(
      visibleAnswers(interviewOf(form, { hasAccount: 'no', iban: 'DE1' }))
        .get('')
        .has('iban'),
    ).toBe(false);
  });

  test('holds what the target asks after an answer still to come, but not what it hides for good', () => {
    const kind = ask('kind', 'choice', { lasts: 'always', options: ['a', 'b'] });
    const source = templateOf([kind, fact('later'), fact('never')]);
    const target = templateOf([
      kind,
      ask('gate', 'yesno'),
      fact('later', { showIf: when('gate') }),
      fact('never', { showIf: when('kind', 'b') }),
    ]);
    expect(offered(source, { kind: 'a', later: 'x', never: 'y' }, target)).toEqual(['/kind', '/later']);
  });

  test('leaves out a value that either form does not accept', () => {
    const loose = templateOf([fact('city')]);
    const strict = templateOf([fact('city', { maxLength: 3 })]);
    expect(offered(loose, { city: 'Berlin' }, strict)).toEqual([]);
    expect(offered(strict, { city: 'Berlin' }, loose)).toEqual([]);
  });

  test.each(['onPaper', 'notOwned'])('never holds the waiver %s', (waiver) => {
    const number = fact('number', { required: false, waivers: [waiver] });
    const form = templateOf([{ screen: 'both', questions: [fact('city'), number] }]);
    const values = { city: 'Ulm', number: { value: '', waiver } };
    expect(offered(form, values)).toEqual(['/city']);
    expect(offerOf(interviewOf(form, values), form).blanks).toEqual([]);
  });

  test('holds no one from a list that is asked again', () => {
    const form = templateOf([ask('relatives', 'list', { questions: [fact('name')] })]);
    expect(offered(form, { relatives: 'ada', 'ada/name': 'Ada' })).toEqual([]);
  });

  test('groups by person, and the rest by section', () => {
    const people = ask('people', 'list', { lasts: 'always', questions: [fact('name')] });
    const form = templateOf([fact('city'), people], [fact('iban'), { forEach: 'people', questions: [fact('taxId')] }]);
    const values = { city: 'Ulm', people: 'ada', 'ada/name': 'Ada', iban: 'DE1', 'ada/taxId': '1' };
    const { groups } = offerOf(interviewOf(form, values), form);
    expect(groups.map(({ steps }) => steps.map(stepKey))).toEqual([['/city'], ['ada/name', 'ada/taxId'], ['/iban']]);
  });
});
