import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EntitlementState } from './entitlementStore';
import type { FocusState } from './focusStore';
import type { ReminderState } from './reminderStore';
import type { SessionState } from './sessionStore';
import type { SettingsState } from './settingsStore';
import type { StorageState } from './storageStore';
import type { Stores } from './stores';
import type { UserDataState } from './userDataStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

export function useStorageStore<Slice>(selector: (state: StorageState) => Slice): Slice {
  return useStore(useStores().storageStore, selector);
}

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useStores().sessionStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settingsStore, selector);
}

export function useEntitlementStore<Slice>(selector: (state: EntitlementState) => Slice): Slice {
  return useStore(useStores().entitlementStore, selector);
}

export function useFocusStore<Slice>(selector: (state: FocusState) => Slice): Slice {
  return useStore(useStores().focusStore, selector);
}

export function useReminderStore<Slice>(selector: (state: ReminderState) => Slice): Slice {
  return useStore(useStores().reminderStore, selector);
}

export function useUserDataStore<Slice>(selector: (state: UserDataState) => Slice): Slice {
  return useStore(useStores().userDataStore, selector);
}
