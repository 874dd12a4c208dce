import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { FormDraft } from '../../interfaces/draft';
import type { Household } from '../../interfaces/household';
import type { Translate } from '../../interfaces/ports';
import { userData } from '../../storage/appData';
import { householdsOf } from '../../utils/household/households';
import { useUserState } from '../state/useUserState';

const opened = createStore<string | undefined>(() => undefined);

/** Narrows the app to one household, or widens it to all. */
export const openHousehold = (id: string | undefined): void => opened.setState(id, true);

/** Opens a household if there are others. */
export function bringIntoView(id: string): void {
  if (userData.state.getState().drafts.some(({ householdId }) => householdId !== id)) openHousehold(id);
}

export function useHouseholds(): Household[] {
  const drafts = useUserState((state) => state.drafts);
  return useMemo(() => householdsOf(drafts), [drafts]);
}

/** The only household, or the one that is opened. */
export function useHouseholdInView(): Household | undefined {
  const households = useHouseholds();
  const id = useStore(opened);
  return households.length === 1 ? households[0] : households.find((household) => household.id === id);
}

/** The drafts that Home may speak of, in the order in which they were begun. */
export function useDraftsInView(): FormDraft[] {
  const drafts = useUserState((state) => state.drafts);
  const id = useHouseholdInView()?.id;
  return useMemo(() => drafts.filter((draft) => id === undefined || draft.householdId === id), [drafts, id]);
}

export const householdName = (t: Translate, { applicantName }: Household): string =>
  applicantName ?? t('household.unnamed');
