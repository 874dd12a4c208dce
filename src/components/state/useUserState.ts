import { useStore } from 'zustand';
import type { Settings } from '../../interfaces/settings';
import { userData } from '../../storage/appData';
import type { UserState } from '../../storage/userData';

export const useUserState = <Slice>(select: (state: UserState) => Slice): Slice => useStore(userData.state, select);

export const useSettings = (): Settings => useUserState((state) => state.settings);
