import type { Scope } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { givenName, scopeName } from './wording';

const firstNameOf = (entry: Scope) => entry.steps.get(entry.list?.entryName?.[0] ?? '')?.value;

/** A household member's first name, where no other has it. Anyone and anything else is named in full. */
export function shortName(t: Translate, entry: Scope): string {
  const name = entry.list?.includesApplicant && givenName(entry) && firstNameOf(entry);
  const isShared = entry.parent?.children.some((other) => other !== entry && firstNameOf(other) === name);
  return name && !isShared ? name : scopeName(t, entry);
}
