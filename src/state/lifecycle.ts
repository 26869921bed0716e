import type { Services } from '@/services/services';

import { createStores, type Stores } from './stores';

const storesByServices = new WeakMap<Services, Stores>();

/**
 * Returns the stores of `services`. They outlive the React tree, which Android unmounts whenever it
 * recreates the Activity; new stores would take a running focus session for a killed one.
 */
export function getStores(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}

/** Refreshes what can change while the app is in the background. No screen waits for it. */
export function refreshStores(stores: Stores): void {
  const { isLoaded, writeFailure, retryWrites } = stores.storageStore.getState();
  if (!isLoaded) return;
  if (writeFailure === 'retryable') void retryWrites();
  void stores.focusStore.getState().syncFocus();
  void stores.entitlementStore.getState().refreshEntitlement();
  void stores.reminderStore.getState().syncReminders();
}

/** Fills `stores` from storage. A failure is reported in the storage store's `loadFailure`. */
export async function loadStores(stores: Stores): Promise<void> {
  await stores.storageStore.getState().loadData((data) => {
    stores.sessionStore.setState({ sessions: data.sessions });
    stores.settingsStore.setState({ settings: data.settings });
    stores.entitlementStore.setState({ entitlement: data.entitlement });
    void stores.focusStore.getState().recoverFocus(data.activeFocus);
  });
  refreshStores(stores);
}
