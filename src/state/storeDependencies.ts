import type { Repository } from '@/data/repository';
import type { Services } from '@/services/services';

import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { StorageStore } from './storageStore';

/** What a feature's store is created from. */
export interface StoreDependencies {
  services: Services;
  repository: Repository;
  storageStore: StorageStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}
