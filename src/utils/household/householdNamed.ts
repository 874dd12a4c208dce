import type { Household } from '../../interfaces/household';
import { hasOtherScript } from '../input/readText';
import { searchable } from '../text/searchable';

const wordsOf = (name: string) => name.split(' ').map(searchable).filter(Boolean);

/** An estimate asks for a first name at most, and keeps one in any script. */
function mayBeShortFor(known: string, name: string): boolean {
  const words = wordsOf(name);
  return hasOtherScript(known) || wordsOf(known).every((word, index) => word === words[index]);
}

/** The household of someone who typed their name outside any draft. Undefined if that is not certain. */
export function householdNamed(name: string, all: Household[], inView: Household | undefined): Household | undefined {
  const isUnnamed = inView?.drafts.every(
    ({ applicantName, estimate }) => !applicantName || (estimate && mayBeShortFor(applicantName, name)),
  );
  if (isUnnamed) return inView;
  const namesakes = (inView ? [inView] : all).filter(({ drafts }) =>
    drafts.some(({ applicantName }) => applicantName && searchable(applicantName) === searchable(name)),
  );
  return namesakes.length === 1 ? namesakes[0] : undefined;
}
