import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActiveFocus } from '@/domain/focus/records';

import type { EntitlementStore } from './entitlementStore';
import type { StoreDependencies } from './storeDependencies';

export interface FocusState {
  /** Saves the session that a killed process left in `activeFocus`. Never rejects. */
  recoverFocus: (activeFocus: ActiveFocus | null) => Promise<void>;
  /** Brings the running session up to date with the clock. Never rejects. */
  syncFocus: () => Promise<void>;
  /** Stops the running session, its sound and its notifications without saving it. Never rejects. */
  discardFocus: () => Promise<void>;
}

export type FocusStore = StoreApi<FocusState>;

export function createFocusStore(
  _dependencies: StoreDependencies,
  _entitlementStore: EntitlementStore,
): FocusStore {
  return createStore<FocusState>(() => ({
    recoverFocus: () => Promise.resolve(),
    syncFocus: () => Promise.resolve(),
    discardFocus: () => Promise.resolve(),
  }));
}
