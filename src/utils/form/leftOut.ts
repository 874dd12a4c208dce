import type { Interview, Scope } from '../../interfaces/interview';
import type { LeftOut } from '../../interfaces/template';
import { scopesFor } from './conditions';

/** Each reason that applies, with the people whom it is the first to fit. */
export function leftOutOf(interview: Interview): { reason: LeftOut; people: Scope[] }[] {
  const named = new Set<Scope>();
  return (interview.template.leftOut ?? []).flatMap((reason) => {
    const people = scopesFor(interview, interview.root, reason).filter((person) => !named.has(person));
    for (const person of people) named.add(person);
    return people.length > 0 ? { reason, people } : [];
  });
}
