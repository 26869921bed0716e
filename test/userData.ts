import { formatBackup, parseBackupText } from '@/data/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { loadStores } from '@/state/lifecycle';
import { createStores } from '@/state/stores';

import { NOW } from './builders';
import { seedStorage, type SeedData } from './seedStorage';
import { createFakeServices, type FakeServices } from './services.fake';

export function buildBackup(overrides = {}) {
  return {
    createdAt: '2027-01-08T18:30:00-05:00',
    settings: { ...DEFAULT_SETTINGS, onboarded: true },
    sessions: [],
    trials: [],
    ...overrides,
  };
}

export function buildBackupText(overrides = {}) {
  return formatBackup(buildBackup(overrides));
}

export function getSessionIds(sessions) {
  return sessions.map(({ id }) => id);
}

/** Returns the stored keys that "Delete all data" must remove. */
export function getUserKeys(storage) {
  const retainedKeys = ['fovea:schemaVersion', 'fovea:entitlement'];
  return [...storage.values.keys()].filter((key) => !retainedKeys.includes(key));
}

export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Loads new stores over `services`, as a launch does, and returns a getter for each state. */
export async function relaunchStores(services: FakeServices) {
  const stores = createStores(services);
  await loadStores(stores);
  await flushPendingWork();

  async function exportFile(action: 'shareCsv' | 'shareBackup') {
    await Promise.all([stores.userDataStore.getState()[action](), flushPendingWork()]);
    return services.sharing.exportedFiles.at(-1);
  }

  return {
    services,
    stores,
    getStorageState: stores.storageStore.getState,
    getSessionState: stores.sessionStore.getState,
    getSettingsState: stores.settingsStore.getState,
    getReminderState: stores.reminderStore.getState,
    getUserDataState: stores.userDataStore.getState,
    exportFile,
    exportBackup: async () => parseBackupText((await exportFile('shareBackup')).text).backup,
  };
}

/** Stores `seedData` and loads the stores at NOW, without rendering a screen. */
export async function launchStores(seedData: SeedData = {}, services = createFakeServices()) {
  jest.useFakeTimers({ now: NOW });
  await seedStorage(services.storage, seedData);
  return relaunchStores(services);
}
