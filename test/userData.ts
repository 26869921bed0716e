import { formatBackup } from '@/data/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';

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
