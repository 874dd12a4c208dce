import type { Household } from '../../interfaces/household';
import { householdNamed } from '../../utils/household/householdNamed';
import { useHouseholdInView, useHouseholds } from './useHouseholds';

export const useHouseholdOf = (name = ''): Household | undefined =>
  householdNamed(name, useHouseholds(), useHouseholdInView());
