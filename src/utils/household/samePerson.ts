import { APPLICANT } from '../../interfaces/condition';
import type { Interview, Scope } from '../../interfaces/interview';
import { hasOtherScript } from '../input/readText';
import { searchable } from '../text/searchable';
import { givenName } from '../text/wording';

const nameOf = (entry: Scope) => givenName(entry).toLocaleLowerCase('de');

/** A passport has "GULSEN ISIK" for Gülşen Işık. */
const plainNameOf = (entry: Scope) => givenName(entry).split(' ').map(searchable).join(' ');

const birthDateOf = (entry: Scope) =>
  [...entry.steps.values()].find((step) => step?.question.format === 'birthDate')?.value;

/**
 * Someone may fill in a form for a friend without saying so. One changed name or one corrected birth date is still the
 * same person, and so is an applicant of whom nothing is said.
 */
export function haveSameApplicant(a: Interview, b: Interview): boolean {
  const [one, other] = [a, b].map(({ entries }) => entries.get(APPLICANT));
  if (!one || !other) return true;
  const [born, otherBorn] = [birthDateOf(one), birthDateOf(other)];
  const [name, otherName] = [plainNameOf(one), plainNameOf(other)];
  const shareAName = name.split(' ').some((part) => part && otherName.split(' ').includes(part));
  if (!born || !otherBorn) return !name || !otherName || name.split(' ')[0] === otherName.split(' ')[0];
  // A name that was first given in another script has nothing in common with the passport's.
  const differInScript = hasOtherScript(givenName(one)) !== hasOtherScript(givenName(other));
  if (born === otherBorn) return shareAName || differInScript || !name || !otherName;
  // A father and a son may share their name, but they are a generation apart.
  return name !== '' && name === otherName && Math.abs(parseInt(born) - parseInt(otherBorn)) < 12;
}

/** Tells a person who was typed into two drafts, and so has two entry ids. Undefined without name and birth date. */
export function identityOf(entry: Scope): string | undefined {
  const born = birthDateOf(entry);
  return born && nameOf(entry) ? [entry.list?.id, nameOf(entry), born].join('/') : undefined;
}

/** Without a name or birth date, what an entry is asked first says what it is, such as its kind of income. */
const kindOf = (entry: Scope) =>
  nameOf(entry) || birthDateOf(entry) ? undefined : [...entry.steps.values()][0]?.value;

/** From the surest to the loosest: the last ones find a person whose name or birth date was corrected. */
const TELLS = [(entry: Scope) => entry.entryId, identityOf, nameOf, birthDateOf, kindOf];

/** For each scope of `other`, the one of `own` that is about the same person or thing, where only one can be. */
export function matchScopes(own: Interview, other: Interview): Map<Scope, Scope> {
  const matches = new Map<Scope, Scope>();
  function match(theirs: Scope, ours: Scope): void {
    matches.set(theirs, ours);
    const taken = new Set<Scope>();
    for (const tell of TELLS) {
      for (const entry of theirs.children.filter((child) => !matches.has(child) && tell(child))) {
        const isLike = (one: Scope) =>
          tell(one) === tell(entry) && (one.entryId === entry.entryId || one.list?.id === entry.list?.id);
        const [twin, second] = ours.children.filter((one) => !taken.has(one) && isLike(one));
        if (!twin || second || theirs.children.filter((one) => !matches.has(one) && isLike(one)).length > 1) continue;
        taken.add(twin);
        match(entry, twin);
      }
    }
  }
  match(other.root, own.root);
  return matches;
}
