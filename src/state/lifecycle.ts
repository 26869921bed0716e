import type { Stores } from './stores';

/** Refreshes what can change while the app is in the background. No screen waits for it. */
export function refreshStores(stores: Stores): void {
  if (!stores.storageStore.getState().isLoaded) return;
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
