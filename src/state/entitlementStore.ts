import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/domain/entitlement';

import type { StoreDependencies } from './storeDependencies';

export interface EntitlementState {
  /** Null until the store has answered once. */
  entitlement: Entitlement | null;
  /** Asks the store for the current entitlement. Never rejects. */
  refreshEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(_dependencies: StoreDependencies): EntitlementStore {
  return createStore<EntitlementState>(() => ({
    entitlement: null,
    refreshEntitlement: () => Promise.resolve(),
  }));
}
