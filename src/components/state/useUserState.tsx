import { createContext, use, useMemo, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '../../interfaces/settings';
import { userData } from '../../storage/appData';
import type { UserState } from '../../storage/userData';
import { usePage } from '../../ui/stack/pageContext';

const PageStore = createContext<Pick<StoreApi<UserState>, 'getState' | 'getInitialState' | 'subscribe'>>(
  userData.state,
);

/** A page that slides away keeps showing the data as it was, even if its draft has just been deleted. */
export function PageData({ children }: { children: ReactNode }) {
  const { isCurrent } = usePage();
  const store = useMemo(() => (isCurrent ? userData.state : createStore(userData.state.getState)), [isCurrent]);
  return <PageStore value={store}>{children}</PageStore>;
}

export const useUserState = <Slice,>(select: (state: UserState) => Slice): Slice => useStore(use(PageStore), select);

export const useSettings = (): Settings => useUserState((state) => state.settings);
