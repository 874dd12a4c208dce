import { APPLICANT } from '../../interfaces/condition';
import type { Interview, Scope } from '../../interfaces/interview';
import { givenName } from '../text/wording';

const nameOf = (entry: Scope) => givenName(entry).toLocaleLowerCase('de');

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
  const [name, otherName] = [nameOf(one), nameOf(other)];
  const shareAName = name.split(' ').some((part) => part && otherName.split(' ').includes(part));
  if (!born || !otherBorn) return !name || !otherName || name.split(' ')[0] === otherName.split(' ')[0];
  if (born === otherBorn) return shareAName || !name || !otherName;
  // A father and a son may share their name, but they are a generation apart.
  return name !== '' && name === otherName && Math.abs(parseInt(born) - parseInt(otherBorn)) < 12;
}

/** Tells a person who was typed into two drafts, and so has two entry ids. Undefined without name and birth date. */
export function identityOf(entry: Scope): string | undefined {
  const born = birthDateOf(entry);
  return born && nameOf(entry) ? [entry.list?.id, nameOf(entry), born].join('/') : undefined;
}
