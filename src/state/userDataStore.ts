import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FocusStore } from './focusStore';
import type { ReminderStore } from './reminderStore';
import type { StoreDependencies } from './storeDependencies';

export interface UserDataState {
  deleteAllData: () => Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

export function createUserDataStore(
  { repository }: StoreDependencies,
  _focusStore: FocusStore,
  _reminderStore: ReminderStore,
): UserDataStore {
  return createStore<UserDataState>(() => ({ deleteAllData: repository.deleteUserData }));
}
