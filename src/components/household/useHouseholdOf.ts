import type { Household } from '../../interfaces/household';
import { searchable } from '../../utils/text/searchable';
import { useHouseholdInView, useHouseholds } from './useHouseholds';

/** The household of someone who typed their name outside any draft. Undefined if that is not certain. */
export function useHouseholdOf(name = ''): Household | undefined {
  const all = useHouseholds();
  const inView = useHouseholdInView();
  if (inView && !inView.applicantName) return inView;
  const namesakes = (inView ? [inView] : all).filter(
    ({ applicantName }) => applicantName && searchable(applicantName) === searchable(name),
  );
  return namesakes.length === 1 ? namesakes[0] : undefined;
}
