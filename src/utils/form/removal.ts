import type { Interview, Scope } from '../../interfaces/interview';
import { holds } from './conditions';
import { splitValues } from './items';
import { isWithin } from './scope';

const isPerson = (entry: Scope | undefined) => entry?.list?.includesApplicant === true;

/** The entries that an entry's answers pick. */
const picksOf = (interview: Interview, entry: Scope): Scope[] =>
  [...entry.steps.values()]
    .flatMap((step) => (step?.question.optionsFrom ? splitValues(step.value) : []))
    .flatMap((id) => interview.entries.get(id) ?? []);

/**
 * The entries of other lists that were only this person's: those that pick nobody else, such as their account, and
 * those that are there only for being picked by them, such as their absent parent.
 */
export function onlyTheirs(interview: Interview, person: Scope): Scope[] {
  if (!isPerson(person)) return [];
  const isTheirs = (scope: Scope) => isWithin(scope, person);
  const others = [interview.root, ...interview.entries.values()].filter((scope) => !isTheirs(scope));
  const pickedByOthers = new Set(others.flatMap((scope) => picksOf(interview, scope)));
  const pickedByThem = picksOf(interview, person);

  return others.filter((entry) => {
    if (!entry.list || isPerson(entry) || pickedByOthers.has(entry)) return false;
    const people = picksOf(interview, entry).filter(isPerson);
    if (people.length > 0) return people.every(isTheirs);
    const { onlyIfPicked } = entry.list;
    return (
      !!onlyIfPicked && pickedByThem.includes(entry) && (onlyIfPicked === true || holds(interview, entry, onlyIfPicked))
    );
  });
}
