import { getSessionsKey, SCHEMA_VERSION_KEY } from '@/data/storageKeys';
import type { KeyValueStorage } from '@/services/storage/storage';

/** Returns `storage` with the named `fault`, or unchanged when `fault` is null. */
export async function applyStorageFault(
  storage: KeyValueStorage,
  fault: string | null,
): Promise<KeyValueStorage> {
  const rejectOperation = (): Promise<never> =>
    Promise.reject(new Error(`simulated storage fault "${fault}"`));

  switch (fault) {
    case null:
      return storage;
    case 'read-failure':
      return { ...storage, getItem: rejectOperation };
    case 'write-failure':
      return { ...storage, setItem: rejectOperation, multiRemove: rejectOperation };
    case 'newer-version':
      return {
        ...storage,
        getItem: async (key) => (key === SCHEMA_VERSION_KEY ? '999' : await storage.getItem(key)),
      };
    case 'corrupt':
      await storage.setItem(getSessionsKey('2020-01'), '[{"kind":');
      return storage;
    default:
      throw new RangeError(
        `storage must be read-failure, write-failure, newer-version or corrupt, received "${fault}"`,
      );
  }
}
