import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from './storeDependencies';

export interface ReminderState {
  /** Schedules or cancels each reminder to match the settings. Never rejects. */
  syncReminders: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(_dependencies: StoreDependencies): ReminderStore {
  return createStore<ReminderState>(() => ({ syncReminders: () => Promise.resolve() }));
}
