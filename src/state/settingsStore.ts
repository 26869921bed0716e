import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/data/repository';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { StorageStore } from './storageStore';

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. Resolves to whether they were stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  repository: Repository,
  storageStore: StorageStore,
): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return storageStore.getState().runWrite('settings', () => repository.saveSettings(settings));
    },
  }));
}
