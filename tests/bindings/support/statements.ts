import { isCountry, joinValues, splitValues } from '../../../src/utils/form/items';
import { rangeOf } from '../../../src/utils/form/limits';
import { stepsOf, variantsOf } from './randomHousehold';

/** Whom an answer is about: the lists around it, and the choices by which each entry was introduced. */
export function roleOf(scope) {
  if (!scope.parent) return '';
  const own = (scope.list?.questions ?? []).filter(({ type, optionsFrom }) => type === 'choice' && !optionsFrom);
  const kind = scope.steps.get(own[0]?.id)?.value;
  const role = scope.entryId === 'applicant' ? 'applicant' : `${scope.list.id}${kind ? `(${kind})` : ''}`;
  return [roleOf(scope.parent), role].filter(Boolean).join(' > ');
}

/** What an answer states, each with the answers that would take it back. */
export function statementsOf(step, seed) {
  const { question, value, options } = step;
  const named = (option) => (question.optionsFrom ? question.id : `${question.id}=${option}`);
  const others = (all) => all.filter((other) => other !== value);
  const without = (part) => splitValues(value).filter((other) => other !== part);
  switch (question.type) {
    case 'yesno':
      return value === 'yes' ? [{ fact: named(value), instead: ['no'] }] : [];
    case 'choice':
      return [{ fact: named(value), instead: others(options) }];
    case 'multi':
      return splitValues(value).map((tick) => ({
        fact: named(tick),
        instead: without(tick).length > 0 || !question.min ? [joinValues(without(tick))] : others(options),
      }));
    case 'list': {
      const [first] = splitValues(value);
      const isNeeded = without(first).length < rangeOf(question).min;
      return first && !isNeeded ? [{ fact: question.id, instead: [joinValues(without(first))] }] : [];
    }
    default:
      return [
        {
          fact: question.id,
          instead: others(isCountry(question) ? ['DE', 'SY'] : variantsOf(step, seed)),
          isFree: true,
        },
      ];
  }
}

const isPicked = (interview, { entryId }, by) =>
  stepsOf(interview).some(({ question, value }) => by.includes(question.id) && splitValues(value).includes(entryId));

/** Whether a row of `steering.json` covers a statement. */
export function covers({ facts, of, unpicked, by }, interview, step, fact) {
  const { question, scope } = step;
  if (unpicked) {
    const entry = question.id === unpicked ? step.entries[0] : scope;
    return entry?.list?.id === unpicked && !isPicked(interview, entry, by);
  }
  const role = roleOf(scope);
  const isAbout = !of || of.some((one) => role === one || role.startsWith(`${one}(`));
  return isAbout && (facts.includes(fact) || facts.includes(question.id));
}
