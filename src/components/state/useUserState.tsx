import { createContext, use, useMemo, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '../../interfaces/settings';
import { userData } from '../../storage/appData';
import type { UserState } from '../../storage/userData';
import { usePage } from '../../ui/stack/pageContext';

const Source = createContext<Pick<StoreApi<UserState>, 'getState' | 'getInitialState' | 'subscribe'>>(userData.state);

/** A page that slides away keeps showing the data as it was, even if its draft has just been deleted. */
export function PageData({ children }: { children: ReactNode }) {
  const { isCurrent } = usePage();
  const source = useMemo(() => (isCurrent ? userData.state : createStore(userData.state.getState)), [isCurrent]);
  return <Source value={source}>{children}</Source>;
}

export const useUserState = <Slice,>(select: (state: UserState) => Slice): Slice => useStore(use(Source), select);

export const useSettings = (): Settings => useUserState((state) => state.settings);
