import { parseBackupText } from '@/data/backup';
import { loadStores } from '@/state/lifecycle';
import { createStores } from '@/state/stores';

import { FOCUS_PLAN, NOW } from './builders';
import { flushPendingWork } from './clock';
import { seedStorage, type SeedData } from './seedStorage';
import { createFakeServices, type FakeServices } from './services.fake';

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
    getFocusState: stores.focusStore.getState,
    getSessions: () => stores.sessionStore.getState().sessions,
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

/** Launches the stores and starts a session of FOCUS_PLAN. */
export async function launchRunningFocus(services = createFakeServices()) {
  const app = await launchStores({}, services);
  app.getFocusState().startFocus(FOCUS_PLAN);
  await flushPendingWork();
  return app;
}

/** Returns the sessions that the next launch over `services` has, recovered ones included. */
export async function getSessionsAfterRelaunch(services: FakeServices) {
  return (await relaunchStores(services)).getSessions();
}
