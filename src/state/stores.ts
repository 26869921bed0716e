import { createRepository } from '@/data/repository';
import type { Services } from '@/services/services';

import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFocusStore, type FocusStore } from './focusStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createRunStore, type RunStore } from './runStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStorageStore, type StorageStore } from './storageStore';
import { createUserDataStore, type UserDataStore } from './userDataStore';

export interface Stores {
  storageStore: StorageStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  focusStore: FocusStore;
  reminderStore: ReminderStore;
  userDataStore: UserDataStore;
  runStore: RunStore;
}

export function createStores(services: Services): Stores {
  const repository = createRepository(services.storage);
  const storageStore = createStorageStore(repository);
  const sessionStore = createSessionStore(repository, storageStore);
  const settingsStore = createSettingsStore(repository, storageStore);

  const dependencies = { services, repository, storageStore, sessionStore, settingsStore };
  const entitlementStore = createEntitlementStore(dependencies);
  const focusStore = createFocusStore(dependencies, entitlementStore);
  const reminderStore = createReminderStore(dependencies);
  const userDataStore = createUserDataStore(dependencies, focusStore, reminderStore);

  return {
    storageStore,
    sessionStore,
    settingsStore,
    entitlementStore,
    focusStore,
    reminderStore,
    userDataStore,
    runStore: createRunStore(),
  };
}
