import type { KeyValueStorage } from '@/services/storage/storage';

import { RestartRequiredError } from './storageErrors';

/**
 * Prevents data loss after a failed read. AsyncStorage on iOS then drops the key from its in-memory
 * manifest: the key reads as null, and the next write of any key makes the loss permanent. Once a
 * key has been dropped, the returned storage rejects with RestartRequiredError.
 */
export function createGuardedStorage(storage: KeyValueStorage): KeyValueStorage {
  const failedKeys = new Set<string>();

  async function assertNoKeyDropped(): Promise<void> {
    for (const key of failedKeys) {
      // A key whose read fails again is still in the manifest.
      const [read] = await Promise.allSettled([storage.getItem(key)]);
      if (read.status === 'rejected') continue;
      if (read.value === null) throw new RestartRequiredError(key);
      failedKeys.delete(key);
    }
  }

  return {
    async getAllKeys() {
      await assertNoKeyDropped();
      return storage.getAllKeys();
    },
    async getItem(key) {
      if (failedKeys.has(key)) await assertNoKeyDropped();
      try {
        return await storage.getItem(key);
      } catch (error) {
        failedKeys.add(key);
        throw error;
      }
    },
    async setItem(key, value) {
      await assertNoKeyDropped();
      await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      await assertNoKeyDropped();
      await storage.multiRemove(keys);
      keys.forEach((key) => failedKeys.delete(key));
    },
  };
}
